/** One day of the calendar: its number, its holiday, and the first titles of its entries. */
import { router } from 'expo-router';
import { memo, type ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, Touchable } from '@/components/ui';
import { MAX_COMPACT_FONT_SCALE, Radii, Spacing } from '@/constants/Layout';
import { useTheme } from '@/contexts/ThemeContext';
import { useFormatDate } from '@/hooks/useFormatDate';
import type { DayKey } from '@/lib/domain/days';
import type { Entry } from '@/lib/domain/entries';
import { DayNumber } from './DayNumber';

const MAX_TITLE_COUNT = 3;

interface DayCellProps {
  day: DayKey;
  isToday: boolean;
  entries: Entry[] | undefined;
  holidayName: string | undefined;
}

function CellLine({ style, ...textProps }: ComponentProps<typeof AppText>) {
  return (
    <AppText
      variant="cell"
      color="faded"
      numberOfLines={1}
      maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
      style={[styles.line, style]}
      {...textProps}
    />
  );
}

export const DayCell = memo(function DayCell({
  day,
  isToday,
  entries = [],
  holidayName,
}: DayCellProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const formatDate = useFormatDate();
  const shownEntries = entries.slice(0, MAX_TITLE_COUNT);
  const overflowText = entries.length > MAX_TITLE_COUNT && `+${entries.length - MAX_TITLE_COUNT}`;
  const nameParts = [
    formatDate(day, 'weekdayMonthDay'),
    isToday && t('common.today'),
    holidayName,
    ...shownEntries.map((entry) => entry.text),
    overflowText,
  ];

  return (
    <Touchable
      aria-label={nameParts.filter(Boolean).join(', ')}
      onPress={() => router.navigate(`/day/${day}`)}
      style={styles.cell}
    >
      <DayNumber day={day} mark={isToday ? 'accent' : undefined} />
      <View>
        {holidayName !== undefined && (
          <CellLine style={[styles.holiday, { backgroundColor: colors.wash }]}>
            {holidayName}
          </CellLine>
        )}
        {shownEntries.map((entry) => (
          <CellLine key={entry.id} color={entry.done ? 'faded' : 'ink'}>
            {entry.text}
          </CellLine>
        ))}
        {overflowText && <CellLine>{overflowText}</CellLine>}
      </View>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  // Room for the number and four lines, so that every week is equally tall.
  cell: { flexGrow: 1, minHeight: 94, gap: 2, paddingTop: Spacing.xs, paddingHorizontal: 1 },
  line: { textAlign: 'center' },
  holiday: { paddingHorizontal: 2, borderRadius: Radii.mark, overflow: 'hidden' },
});
