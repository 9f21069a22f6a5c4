/** The busiest weekday, above a bar of stacked lines for each of the seven. */
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { WeekdayLabel } from '@/components/calendar';
import { AppText } from '@/components/ui';
import { MAX_COMPACT_FONT_SCALE, Radii, Spacing } from '@/constants/Layout';
import { useTheme } from '@/contexts/ThemeContext';
import { useFormatDate } from '@/hooks/useFormatDate';
import { usePlatform } from '@/hooks/usePlatform';
import { DAYS_PER_WEEK, getWeekday, type DayKey } from '@/lib/domain/days';
import { listMonthWeeks } from '@/lib/domain/monthGrid';
import { countByWeekday, listBusiestWeekdays } from '@/lib/domain/retrospective/monthStats';
import type { MonthProps } from './monthProps';

/** Up to this count, each line is one entry. Above it, all bars are scaled down. */
const MAX_LINE_COUNT = 18;

interface WeekdayBarProps {
  day: DayKey;
  count: number;
  maxCount: number;
}

function WeekdayBar({ day, count, maxCount }: WeekdayBarProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const formatDate = useFormatDate();
  const isBusiest = count === maxCount;
  const color = isBusiest ? 'accent' : 'faded';
  const lineCount = Math.ceil((count * Math.min(maxCount, MAX_LINE_COUNT)) / maxCount);

  return (
    <View
      accessible
      role="img"
      aria-label={t('retrospective.weekdayCount', { weekday: formatDate(day, 'weekday'), count })}
      style={styles.column}
    >
      <AppText variant="excerpt" color={color} maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
        {count}
      </AppText>
      <View style={[styles.bar, !isBusiest && styles.mutedBar]}>
        {Array.from({ length: lineCount }, (_, index) => (
          <View key={index} style={[styles.line, { backgroundColor: colors[color] }]} />
        ))}
      </View>
      <WeekdayLabel day={day} />
    </View>
  );
}

export function WeekdayChart({ month, records: { entries } }: MonthProps) {
  const { t } = useTranslation();
  const formatDate = useFormatDate();
  const [week = []] = listMonthWeeks(month, usePlatform().locale.getFirstWeekday());
  const counts = countByWeekday(entries);
  const busiestWeekdays = listBusiestWeekdays(entries);
  const busiestNames = week
    .filter((day) => busiestWeekdays.includes(getWeekday(day)))
    .map((day) => formatDate(day, busiestWeekdays.length > 2 ? 'weekdayShort' : 'weekday'));

  return (
    <>
      <AppText variant="title" style={styles.title}>
        {busiestNames.length === DAYS_PER_WEEK
          ? t('retrospective.evenWeek')
          : busiestNames.join(' · ')}
      </AppText>
      <View style={styles.chart}>
        {week.map((day) => (
          <WeekdayBar
            key={day}
            day={day}
            count={counts[getWeekday(day)] ?? 0}
            maxCount={Math.max(...counts)}
          />
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  title: { textAlign: 'center' },
  chart: { flexDirection: 'row', alignItems: 'flex-end', marginTop: Spacing.md },
  column: { flex: 1, alignItems: 'center' },
  bar: { width: '56%', gap: 3, marginTop: Spacing.xs },
  mutedBar: { opacity: 0.45 },
  line: { height: 2, borderRadius: Radii.pill },
});
