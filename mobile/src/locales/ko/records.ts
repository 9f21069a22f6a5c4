/** The Records tab and its search. */
import type { records as english } from '@/locales/en/records';
import type { Translation } from '@/locales/translation';

export const records: Translation<typeof english> = {
  retrospective: '월간 회고',
  chooseMonth: '돌아볼 달 고르기',
  previewFailed: '미리 볼 수 없지만 기록은 그대로예요. 눌러서 열어 보세요.',
  empty: {
    title: '아직 돌아볼 날이 없어요',
    body: '한 줄, 사진, 메모를 남긴 날이 최근 순으로 여기에 모여요.',
    action: '오늘 한 줄 적기',
  },
  search: {
    label: '기록 검색',
    placeholder: '지난 기록 찾기…',
    clear: '검색어 지우기',
    hitCount_other: '{{count, number}}건',
    nothingFound: '‘{{query}}’ 검색 결과가 없어요',
    nothingFoundHint:
      '일정, 하루 요약, 메모, 사진 설명을 모두 찾아봤어요. 더 짧은 말로 찾아보세요.',
    kinds: { summary: '하루 요약', memo: '메모', caption: '사진 설명' },
  },
};
