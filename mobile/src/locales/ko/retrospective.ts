/** The monthly retrospective. */
import type { retrospective as english } from '@/locales/en/retrospective';
import type { Translation } from '@/locales/translation';

export const retrospective: Translation<typeof english> = {
  title: '월간 회고',
  // No particle after a title depends on its last letter, which may not be Hangul.
  template: {
    quiet: '기록 없이 조용히 지나간 달이에요.',
    noneDone_other: '{{month}}에는 일정 {{count}}개를 적었어요.',
    someDone: '{{month}}에는 일정 {{count}}개를 적고 {{doneCount}}개를 마쳤어요.',
    allDone_other: '{{month}}에는 일정 {{count}}개를 적고 빠짐없이 마쳤어요.',
    busiestWeekday: '가장 바쁜 요일은 {{weekday}}이었어요.',
    routine: '꾸준히 {{timesDone}}번 한 ‘{{title}}’도 빼놓을 수 없어요.',
    occasions: '{{items}} 같은 일이 있었어요.',
    quotedTitle: '‘{{title}}’',
    titleSeparator: ', ',
  },
  inProgress: '{{year}} · 지금까지',
  counts: {
    entries_other: '일정',
    done_other: '마친 일',
    photos_other: '사진',
  },
  prose: '이달의 이야기',
  text: '회고 내용',
  busiestWeekday: '가장 바쁜 요일',
  evenWeek: '따로 없었어요',
  weekdayCount_other: '{{weekday}}: {{count}}개',
  highlights: '이달에 마친 일',
  routines: '꾸준히 한 일',
  days: {
    title: '하루하루',
    done: '마친 일',
    photos: '사진을 남긴 날',
    description: '일을 마친 날 {{doneDayCount}}일, 사진을 남긴 날 {{photoDayCount}}일',
  },
  timesDone: '{{timesDone}}번',
  photos: '이달의 사진',
  saved: '회고를 저장했어요.',
  delete: '회고 삭제',
  noRecords: '이달의 일정과 사진이 여기에 모여요.\n직접 몇 줄 적어 둘 수도 있어요.',
  future: {
    title: '아직 오지 않은 달이에요',
    body: '회고는 지나온 날을 돌아보는 글이에요. 그달이 시작되면 볼 수 있어요.',
  },
};
