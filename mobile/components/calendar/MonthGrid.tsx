/** A month as ruled weeks, starting on the phone's first weekday. */
import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Rule } from '@/components/ui';
import { usePlatform } from '@/hooks/usePlatform';
import { getWeekday, toMonthKey, type DayKey, type MonthKey } from '@/lib/domain/days';
import { listMonthWeeks } from '@/lib/domain/monthGrid';

interface MonthGridProps {
  month: MonthKey;
  /** Draws a column's header, given any day of that weekday and the month's days in the column. */
  renderWeekday: (sampleDay: DayKey, columnDays: DayKey[]) => ReactNode;
  renderDay: (day: DayKey) => ReactNode;
  style?: StyleProp<ViewStyle>;
}

export function MonthGrid({ month, renderWeekday, renderDay, style }: MonthGridProps) {
  const { locale } = usePlatform();
  const weeks = listMonthWeeks(month, locale.getFirstWeekday());
  const isInMonth = (day: DayKey) => toMonthKey(day) === month;
  const listColumnDays = (sampleDay: DayKey) =>
    weeks.flat().filter((day) => isInMonth(day) && getWeekday(day) === getWeekday(sampleDay));

  return (
    <View style={[styles.grow, style]}>
      <View style={styles.row}>
        {weeks[0]?.map((day) => (
          <View key={day} style={styles.column}>
            {renderWeekday(day, listColumnDays(day))}
          </View>
        ))}
      </View>
      {weeks.map((week, weekIndex) => (
        <View key={week[0]} style={styles.grow}>
          <Rule color={weekIndex === 0 ? 'faded' : 'rule'} />
          <View style={[styles.row, styles.grow]}>
            {week.map((day) => (
              <View key={day} style={styles.column}>
                {isInMonth(day) && renderDay(day)}
              </View>
            ))}
          </View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grow: { flexGrow: 1 },
  row: { flexDirection: 'row' },
  column: { flex: 1 },
});
