/** Form rows that open the system's date or time picker. */
import { useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { useFormatDate } from '@/hooks/useFormatDate';
import { usePlatform } from '@/hooks/usePlatform';
import {
  formatClockTime,
  getMinuteOfDay,
  NOON_MIN,
  toDayKey,
  toInstant,
  type DayKey,
} from '@/lib/domain/days';
import { FormRow } from './FormRow';

// The picker deals in dates. No zone changes its offset on this day, so every clock time exists.
const TIME_PICKER_DAY = '2025-01-15';

interface PickerRowProps {
  mode: 'date' | 'time';
  label: string;
  valueText: string;
  isEmpty?: boolean;
  initialInstant: number;
  accessory?: ReactNode;
  onPick: (instant: number) => void;
}

interface DateRowProps {
  label: string;
  value: DayKey;
  onChange: (date: DayKey) => void;
}

interface TimeRowProps {
  label: string;
  /** Minutes after midnight; the picker opens on it. */
  value: number;
  /** Shown in place of `value` while the field is not set. */
  emptyText?: string;
  accessory?: ReactNode;
  onChange: (minuteOfDay: number) => void;
}

function PickerRow({
  mode,
  label,
  valueText,
  isEmpty,
  initialInstant,
  accessory,
  onPick,
}: PickerRowProps) {
  const { DateTimePicker } = usePlatform();
  const [isOpen, setIsOpen] = useState(false);

  function openPicker(): void {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  function confirmValue(value: Date): void {
    setIsOpen(false);
    onPick(value.getTime());
  }

  return (
    <>
      <FormRow
        label={label}
        value={valueText}
        valueColor={isEmpty ? 'faded' : 'ink'}
        accessory={accessory}
        onPress={openPicker}
      />
      {isOpen && (
        <DateTimePicker
          mode={mode}
          title={label}
          initialValue={new Date(initialInstant)}
          onConfirm={confirmValue}
          onDismiss={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

export function DateRow({ label, value, onChange }: DateRowProps) {
  const formatDate = useFormatDate();
  return (
    <PickerRow
      mode="date"
      label={label}
      valueText={formatDate(value, 'full')}
      initialInstant={toInstant(value, NOON_MIN)}
      onPick={(instant) => onChange(toDayKey(instant))}
    />
  );
}

export function TimeRow({ value, emptyText, onChange, ...rowProps }: TimeRowProps) {
  return (
    <PickerRow
      mode="time"
      valueText={emptyText ?? formatClockTime(value)}
      isEmpty={emptyText !== undefined}
      initialInstant={toInstant(TIME_PICKER_DAY, value)}
      onPick={(instant) => onChange(getMinuteOfDay(instant))}
      {...rowProps}
    />
  );
}
