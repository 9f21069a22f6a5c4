/** The month as a calendar of dots: larger for more done, and bookmarked on a day with photos. */
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { WeekdayLabel } from '@/components/calendar';
import { AppText, Ribbon } from '@/components/ui';
import { MAX_COMPACT_FONT_SCALE, Radii, Spacing } from '@/constants/Layout';
import { useTheme } from '@/contexts/ThemeContext';
import { usePlatform } from '@/hooks/usePlatform';
import { splitDayKey, toMonthKey, type DayKey } from '@/lib/domain/days';
import { groupByDate, listMonthWeeks } from '@/lib/domain/monthGrid';
import type { MonthProps } from './monthProps';

const MAX_DOT_SIZE = 36;
const MIN_DOT_SIZE = 18;
const LEGEND_DOT_SIZE = 14;
const PHOTO_MARK_SIZE = { width: 6, height: 10 };

interface DayDotProps {
  day: DayKey;
  /** The day's done entries as a fraction of the fullest day's. */
  doneRatio: number;
  hasPhotos: boolean;
}

function Dot({ size }: { size: number }) {
  const { colors } = useTheme();
  return (
    <View style={[styles.dot, { width: size, height: size, backgroundColor: colors.accent }]} />
  );
}

function DayDot({ day, doneRatio, hasPhotos }: DayDotProps) {
  return (
    <View style={styles.day}>
      {doneRatio > 0 && <Dot size={MIN_DOT_SIZE + (MAX_DOT_SIZE - MIN_DOT_SIZE) * doneRatio} />}
      <AppText
        variant="excerpt"
        color={doneRatio > 0 ? 'ink' : 'faded'}
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        style={styles.dayOfMonth}
      >
        {splitDayKey(day).dayOfMonth}
      </AppText>
      {hasPhotos && (
        <View style={styles.photoMark}>
          <Ribbon {...PHOTO_MARK_SIZE} />
        </View>
      )}
    </View>
  );
}

function Legend() {
  const { t } = useTranslation();
  return (
    <View style={styles.legend}>
      <Dot size={LEGEND_DOT_SIZE} />
      <AppText variant="hint" color="faded" style={styles.firstLegendLabel}>
        {t('retrospective.days.done')}
      </AppText>
      <Ribbon {...PHOTO_MARK_SIZE} />
      <AppText variant="hint" color="faded">
        {t('retrospective.days.photos')}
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
                <DayDot
                  day={day}
                  doneRatio={countDone(day) / maxDoneCount}
                  hasPhotos={day in photosByDate}
                />
              )}
            </View>
          ))}
        </View>
      ))}
      <Legend />
    </View>
  );
}

const styles = StyleSheet.create({
  week: { flexDirection: 'row', marginBottom: Spacing.xs },
  cell: { flex: 1, alignItems: 'center' },
  day: {
    width: MAX_DOT_SIZE,
    height: MAX_DOT_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  dot: { borderRadius: Radii.pill, opacity: 0.18 },
  dayOfMonth: { position: 'absolute' },
  photoMark: { position: 'absolute', top: 1, right: 2 },
  legend: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    marginTop: Spacing.md,
  },
  firstLegendLabel: { marginRight: Spacing.lg },
});
