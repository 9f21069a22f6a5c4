/** The month grid and the month picker. */
import type { calendar as english } from '@/locales/en/calendar';
import type { Translation } from '@/locales/translation';

export const calendar: Translation<typeof english> = {
  previousMonth: '이전 달',
  nextMonth: '다음 달',
  previousYear: '이전 해',
  nextYear: '다음 해',
  chooseMonth: '다른 달로 가기',
  openMonthPicker: '{{month}}. 다른 달로 가기',
  backToToday: '오늘로 돌아가기',
  viewTogether: '함께 보기',
};
