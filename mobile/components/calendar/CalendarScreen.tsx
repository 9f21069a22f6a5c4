/** The Calendar tab: a month with its entries written in the cells. */
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { QueryFallback } from '@/components/feedback';
import { Chip, Screen } from '@/components/ui';
import { useToday } from '@/hooks/useClock';
import { useMonthEntries } from '@/hooks/useEntries';
import { useHolidayLookup } from '@/hooks/useHolidays';
import { addMonths, toMonthKey, type MonthKey } from '@/lib/domain/days';
import { CalendarHeader } from './CalendarHeader';
import { DayCell } from './DayCell';
import { MonthGrid } from './MonthGrid';
import { MonthSwipe } from './MonthSwipe';
import { WeekdayLabel } from './WeekdayLabel';

export function CalendarScreen() {
  const { t } = useTranslation();
  const today = useToday();
  const getHolidayName = useHolidayLookup();
  // Null follows today's month, also when the app stays open into the next one.
  const [chosenMonth, setChosenMonth] = useState<MonthKey | null>(null);
  const currentMonth = toMonthKey(today);
  const month = chosenMonth ?? currentMonth;
  const query = useMonthEntries(month);

  const showMonth = (nextMonth: MonthKey) =>
    setChosenMonth(nextMonth === currentMonth ? null : nextMonth);

  const footer = month !== currentMonth && (
    <View style={styles.backToToday}>
      <Chip
        variant="outlined"
        label={t('calendar.backToToday')}
        onPress={() => setChosenMonth(null)}
      />
    </View>
  );

  return (
    <Screen isTab footer={footer}>
      <CalendarHeader month={month} onMonthChange={showMonth} />
      {query.isError ? (
        <QueryFallback query={query} />
      ) : (
        <MonthSwipe onStep={(step) => showMonth(addMonths(month, step))}>
          <MonthGrid
            month={month}
            renderWeekday={(day) => <WeekdayLabel day={day} />}
            renderDay={(day) => (
              <DayCell
                day={day}
                isToday={day === today}
                entries={query.data?.[day]}
                holidayName={getHolidayName(day)}
              />
            )}
          />
        </MonthSwipe>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  backToToday: { alignItems: 'center', marginVertical: -10 },
});
