/** The start and end of the usual busy hours. A night shift ends on the next day. */
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FieldError, SwitchRow, TimeRow } from '@/components/form';
import { MINUTES_PER_DAY } from '@/lib/domain/days';
import type { WeeklyPattern } from '@/lib/domain/rooms/busyHours';

export function HoursFields() {
  const { t } = useTranslation();
  const start = useController<WeeklyPattern, 'startMin'>({
    name: 'startMin',
    rules: { deps: 'endMin' },
  });
  const end = useController<WeeklyPattern, 'endMin'>({ name: 'endMin' });
  const endMinuteOfDay = end.field.value % MINUTES_PER_DAY;
  const endsNextDay = end.field.value >= MINUTES_PER_DAY;

  function setEnd(minuteOfDay: number, isNextDay: boolean): void {
    end.field.onChange(isNextDay ? minuteOfDay + MINUTES_PER_DAY : minuteOfDay);
  }

  return (
    <>
      <TimeRow
        label={t('entries.edit.start')}
        value={start.field.value}
        onChange={start.field.onChange}
      />
      <TimeRow
        label={t('entries.edit.end')}
        value={endMinuteOfDay}
        onChange={(minuteOfDay) => setEnd(minuteOfDay, endsNextDay)}
      />
      <FieldError message={end.fieldState.error && t('entries.errors.endBeforeStart')} />
      <SwitchRow
        label={t('entries.edit.endsNextDay')}
        isOn={endsNextDay}
        onChange={(isNextDay) => setEnd(endMinuteOfDay, isNextDay)}
      />
    </>
  );
}
