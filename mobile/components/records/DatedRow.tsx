/** A row of Records: the day's number in the margin, and the whole row opens that day. */
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, Rule, Touchable } from '@/components/ui';
import { MAX_COMPACT_FONT_SCALE, Sizes, Spacing } from '@/constants/Layout';
import { openDay } from '@/hooks/diary/navigation';
import { useFormatDate } from '@/hooks/useFormatDate';
import { splitDayKey, type DayKey } from '@/lib/domain/days';

const DATE_COLUMN_WIDTH = 48;

interface DatedRowProps {
  date: DayKey;
  /** What a screen reader says after the date. Empty parts are skipped. */
  nameParts: (string | undefined)[];
  /** The rows of one day share its number and its closing rule. */
  isFirstOfDay?: boolean;
  isLastOfDay?: boolean;
  children: ReactNode;
}

export function DatedRow({
  date,
  nameParts,
  isFirstOfDay = true,
  isLastOfDay = true,
  children,
}: DatedRowProps) {
  const formatDate = useFormatDate();
  const name = [formatDate(date, 'full'), ...nameParts].filter(Boolean).join(', ');

  return (
    <View>
      <Touchable aria-label={name} onPress={() => openDay(date)} style={styles.row}>
        <View style={styles.date}>
          {isFirstOfDay && (
            <>
              <AppText variant="entry" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
                {splitDayKey(date).dayOfMonth}
              </AppText>
              <AppText variant="tab" color="faded" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
                {formatDate(date, 'weekdayShort')}
              </AppText>
            </>
          )}
        </View>
        <View style={styles.content}>{children}</View>
      </Touchable>
      <View style={!isLastOfDay && styles.innerRule}>
        <Rule />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: Sizes.row - Sizes.hairline, flexDirection: 'row' },
  date: { width: DATE_COLUMN_WIDTH, paddingTop: Spacing.sm, paddingBottom: Spacing.xs },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: Spacing.md,
    paddingVertical: Spacing.md,
  },
  innerRule: { paddingLeft: DATE_COLUMN_WIDTH },
});
