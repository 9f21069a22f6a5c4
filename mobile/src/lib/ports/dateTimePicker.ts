/** The system's date and time picker. It is open for as long as it is mounted. */
import type { ComponentType } from 'react';

export interface DateTimePickerProps {
  mode: 'date' | 'time';
  title: string;
  initialValue: Date;
  onConfirm: (value: Date) => void;
  onDismiss: () => void;
}

export type DateTimePicker = ComponentType<DateTimePickerProps>;
