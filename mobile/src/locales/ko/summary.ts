/** Closing the day, Day Summary, and the editor that the retrospective shares. */
import type { summary as english } from '@/locales/en/summary';
import type { Translation } from '@/locales/translation';

export const summary: Translation<typeof english> = {
  title: '하루 요약',
  template: {
    quiet: '기록 없이 조용히 지나간 하루예요.',
    done: '한 일: {{items}}.',
    photos_other: '사진 {{count}}장을 남겼어요.',
  },
  close: {
    today: {
      title: '하루 마무리',
      invitation: '{{counts}}.\n오늘 하루를 몇 줄로 남겨 보세요.',
      action: '오늘 요약 쓰기',
    },
    yesterday: {
      title: '어제 마무리',
      invitation: '{{counts}}.\n어제 하루를 몇 줄로 남겨 보세요.',
      action: '어제 요약 쓰기',
    },
    doneCount_other: '마친 일 {{count}}개',
    photoCount_other: '남긴 사진 {{count}}장',
    countSeparator: ', ',
    quiet: '마친 일도, 남긴 사진도 없어요.\n조용한 하루도 한 줄로 남길 수 있어요.',
  },
  openSaved: '하루 요약: {{text}}',
  itemsUsed: '요약에 담은 일',
  photos: '사진',
  noSources: '요약은 마친 일과 남긴 사진으로만 만들어요.',
  saved: '요약을 저장했어요.',
  future: {
    title: '아직 오지 않은 날이에요',
    body: '요약에는 있었던 일만 적어요. 그날이 되면 쓸 수 있어요.',
  },
  text: '요약 내용',
  regenerate: '다시 쓰기',
  upToDate: '기록이 그대로라 새로 쓸 내용이 없어요.',
  status: {
    generating: 'AI가 문장을 다듬고 있어요…',
    editing: '고치는 중',
    draft: {
      template: '초안 · 이 휴대폰에서 썼어요',
      ai: '초안 · AI가 다듬었어요',
    },
    saved: {
      template: '저장됨 · 이 휴대폰에서 썼어요',
      ai: '저장됨 · AI가 다듬었어요',
    },
    edited: '저장됨 · 직접 고쳤어요',
  },
  sourceChange: {
    added: '이 글을 쓴 뒤에 마친 일이나 사진이 늘었어요.',
    retracted: '이 글을 쓴 뒤에 일정이나 사진이 바뀌었어요. 글은 그대로 두었어요.',
  },
  replace: {
    title: '직접 고친 글을 바꿀까요?',
    body: '다시 쓰면 직접 고친 내용 대신 기록을 바탕으로 새 글을 써요.',
    confirm: '바꾸기',
    cancel: '그대로 두기',
  },
  delete: {
    action: '요약 삭제',
    title: '이 글을 삭제할까요?',
    body: '일정과 사진은 그대로 남아요.',
  },
  errors: {
    textRequired: '내용을 적어 주세요. 취소하면 원래 글이 그대로 남아요.',
    textTooLong: '{{limit}}자까지 쓸 수 있어요.',
  },
};
