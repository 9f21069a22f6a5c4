/** The month as a calendar of dots: larger for more done, and ringed on a day with photos. */
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { WeekdayLabel } from '@/components/calendar';
import { AppText } from '@/components/ui';
import { MAX_COMPACT_FONT_SCALE, Radii, Sizes, Spacing } from '@/constants/Layout';
import { useTheme } from '@/contexts/ThemeContext';
import { usePlatform } from '@/hooks/usePlatform';
import { splitDayKey, toMonthKey, type DayKey } from '@/lib/domain/days';
import { groupByDate, listMonthWeeks } from '@/lib/domain/monthGrid';
import type { MonthProps } from './monthProps';

const RING_SIZE = 26;
const MAX_DOT_SIZE = 16;
const MIN_DOT_SIZE = 4;

interface DayDotProps {
  /** The day's done entries as a fraction of the fullest day's. */
  doneRatio: number;
  hasPhotos: boolean;
}

function DayDot({ doneRatio, hasPhotos }: DayDotProps) {
  const { colors } = useTheme();
  // Even, so that the dot is centred on whole pixels.
  const size = MIN_DOT_SIZE + 2 * Math.ceil(((MAX_DOT_SIZE - MIN_DOT_SIZE) * doneRatio) / 2);
  const backgroundColor = doneRatio > 0 ? colors.faded : colors.rule;
  return (
    <View style={[styles.ring, hasPhotos && { borderColor: colors.accent }]}>
      <View style={[styles.dot, { width: size, height: size, backgroundColor }]} />
    </View>
  );
}

function LegendItem({ label, ...dotProps }: DayDotProps & { label: string }) {
  return (
    <View style={styles.legendItem}>
      <DayDot {...dotProps} />
      <AppText variant="hint" color="faded">
        {label}
      </AppText>
    </View>
  );
}

export function DayDotChart({ month, records }: MonthProps) {
  const { t } = useTranslation();
  const weeks = listMonthWeeks(month, usePlatform().locale.getFirstWeekday());
  const doneByDate = groupByDate(records.doneEntries);
  const photosByDate = groupByDate(records.photos);
  const countDone = (day: DayKey) => doneByDate[day]?.length ?? 0;
  const maxDoneCount = Math.max(1, ...weeks.flat().map(countDone));
  const description = t('retrospective.days.description', {
    doneDayCount: Object.keys(doneByDate).length,
    photoDayCount: Object.keys(photosByDate).length,
  });

  return (
    <View accessible role="img" aria-label={description}>
      <View style={styles.week}>
        {weeks[0]?.map((day) => (
          <View key={day} style={styles.cell}>
            <WeekdayLabel day={day} />
          </View>
        ))}
      </View>
      {weeks.map((week) => (
        <View key={week[0]} style={styles.week}>
          {week.map((day) => (
            <View key={day} style={styles.cell}>
              {toMonthKey(day) === month && (
                <>
                  <DayDot
                    doneRatio={countDone(day) / maxDoneCount}
                    hasPhotos={day in photosByDate}
                  />
                  <AppText
                    variant="cell"
                    color="faded"
                    maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
                  >
                    {splitDayKey(day).dayOfMonth}
                  </AppText>
                </>
              )}
            </View>
          ))}
        </View>
      ))}
      <View style={styles.legend}>
        <LegendItem label={t('retrospective.days.done')} doneRatio={0.5} hasPhotos={false} />
        <LegendItem label={t('retrospective.days.photos')} doneRatio={0} hasPhotos />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  week: { flexDirection: 'row', marginBottom: Spacing.xs },
  cell: { flex: 1, alignItems: 'center' },
  ring: {
    width: RING_SIZE,
    height: RING_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: Radii.pill,
    borderWidth: Sizes.hairline,
    borderColor: 'transparent',
  },
  dot: { borderRadius: Radii.pill },
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: Spacing.side,
    marginTop: Spacing.md,
  },
  legendItem: { flexDirection: 'row', alignItems: 'center', gap: 6 },
});
