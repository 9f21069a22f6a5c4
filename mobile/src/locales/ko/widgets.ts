/** The home-screen widgets. */
import type { widgets as english } from '@/locales/en/widgets';
import type { Translation } from '@/locales/translation';

export const widgets: Translation<typeof english> = {
  empty: '오늘은 일정이 없어요.',
  doneEntry: '{{text}} (완료)',
  moreEntries: '외 {{count}}개',
  notice: '갈피를 열면 오늘 일정이 보여요.',
};
