/** The month grid and its parts. */
export { CalendarScreen } from './CalendarScreen';
export { DayNumber } from './DayNumber';
export { MonthGrid } from './MonthGrid';
export { MonthPickerSheet } from './MonthPickerSheet';
export { WeekdayLabel } from './WeekdayLabel';
