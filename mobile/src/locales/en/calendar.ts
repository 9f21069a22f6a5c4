/** The month grid and the month picker. */
export const calendar = {
  previousMonth: 'Previous month',
  nextMonth: 'Next month',
  previousYear: 'Previous year',
  nextYear: 'Next year',
  chooseMonth: 'Go to a month',
  openMonthPicker: '{{month}}. Go to another month',
  backToToday: 'Back to today',
  viewTogether: 'View Together',
};
