/** A month on which several days can be chosen. */
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { DayNumber, MonthGrid, WeekdayLabel } from '@/components/calendar';
import { AppText, Button, PeriodStepper, Sheet, Touchable } from '@/components/ui';
import { Sizes } from '@/constants/Layout';
import { useFormatDate } from '@/hooks/useFormatDate';
import { addMonths, toMonthKey, type DayKey } from '@/lib/domain/days';

interface CopyDaysSheetProps {
  entryDate: DayKey;
  dates: DayKey[];
  onChange: (dates: DayKey[]) => void;
  onClose: () => void;
}

export function CopyDaysSheet({ entryDate, dates, onChange, onClose }: CopyDaysSheetProps) {
  const { t } = useTranslation();
  const formatDate = useFormatDate();
  const [month, setMonth] = useState(toMonthKey(entryDate));

  /** Chooses all of `days`, or clears them when all are chosen already. */
  function toggleDays(days: DayKey[]): void {
    const unchosenDays = days.filter((day) => !dates.includes(day));
    onChange(
      unchosenDays.length > 0
        ? [...dates, ...unchosenDays]
        : dates.filter((date) => !days.includes(date)),
    );
  }

  function renderWeekday(sampleDay: DayKey, columnDays: DayKey[]) {
    return (
      <Touchable
        aria-label={t('entries.copy.everyWeekday', { weekday: formatDate(sampleDay, 'weekday') })}
        onPress={() => toggleDays(columnDays.filter((day) => day > entryDate))}
        style={styles.cell}
      >
        <WeekdayLabel day={sampleDay} />
      </Touchable>
    );
  }

  function renderDay(day: DayKey) {
    const isEntryDate = day === entryDate;
    const isChosen = dates.includes(day);
    const chosenMark = isChosen ? 'accent' : undefined;
    return (
      <Touchable
        role="checkbox"
        aria-checked={isChosen || isEntryDate}
        aria-label={formatDate(day, 'full')}
        disabled={isEntryDate}
        onPress={() => toggleDays([day])}
        style={styles.cell}
      >
        <DayNumber day={day} mark={isEntryDate ? 'wash' : chosenMark} />
      </Touchable>
    );
  }

  const confirmLabel =
    dates.length > 0 ? t('entries.copy.confirm', { count: dates.length }) : t('common.done');
  return (
    <Sheet
      title={t('entries.copy.title')}
      onClose={onClose}
      footer={<Button label={confirmLabel} onPress={onClose} />}
    >
      <AppText variant="note" color="faded">
        {t('entries.copy.hint')}
      </AppText>
      <PeriodStepper
        label={formatDate(month, 'yearMonth')}
        previousLabel={t('calendar.previousMonth')}
        nextLabel={t('calendar.nextMonth')}
        onStep={(step) => setMonth(addMonths(month, step))}
      />
      <MonthGrid
        month={month}
        renderWeekday={renderWeekday}
        renderDay={renderDay}
        style={styles.grid}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  // Tall enough for six weeks, so that the arrows stay under the thumb from month to month.
  grid: { minHeight: 7 * (Sizes.touch + Sizes.hairline) },
  cell: { flexGrow: 1, minHeight: Sizes.touch, alignItems: 'center', justifyContent: 'center' },
});
