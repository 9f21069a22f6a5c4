/** Photos, the memo and memories. */
import type { diary as english } from '@/locales/en/diary';
import type { Translation } from '@/locales/translation';

export const diary: Translation<typeof english> = {
  photos: {
    title: '사진',
    add: '사진 추가',
    addShort: '추가',
    adding: '사진 {{total}}장 중 {{number}}번째 추가 중',
    numbered: '사진 {{number}}',
    position: '{{number}} / {{total}}',
    pickerFailed: '앨범에서 사진을 가져오지 못했어요. 사라진 기록은 없어요. 다시 시도해 주세요.',
    failed: {
      unreadable_other: '{{names}} 파일을 읽지 못했어요. 앨범에서 열리는지 확인해 주세요.',
      storage_other:
        '{{names}} 파일을 저장하지 못했어요. 휴대폰의 남은 공간을 확인하고 다시 추가해 주세요.',
      count_other: '사진 {{count}}장을 추가하지 못했어요.',
      dismiss: '확인',
      show: '이유 보기',
      othersKept_other: '나머지 {{count}}장은 추가했어요.',
    },
  },
  viewer: {
    previous: '이전 사진',
    next: '다음 사진',
    caption: '사진 설명',
    captionPlaceholder: '사진에 한마디 남기기…',
    delete: '사진 삭제',
    deleteTitle: '이 사진을 삭제할까요?',
    deleteBody: '사진과 설명이 일기에서 지워지고 되돌릴 수 없어요. 앨범의 원본은 그대로 남아요.',
    deleteFailed: '사진을 삭제하지 못했어요. 사진은 일기에 그대로 있어요. 다시 시도해 주세요.',
    emptyTitle: '이날은 사진이 없어요',
    emptyBody: '이전 화면에서 사진을 추가할 수 있어요.',
    unreadable: '사진 파일을 열 수 없어요. 사진을 다시 추가하거나 백업에서 복원해 주세요.',
  },
  memo: {
    title: '메모',
    placeholder: '기억하고 싶은 일을 적어 보세요…',
  },
  autosave: {
    saved: '저장됨',
    failed:
      '아직 저장하지 못했어요. 쓴 글은 여기 그대로 있어요. 휴대폰의 남은 공간을 확인해 주세요.',
    failedOnLeave: '마지막에 쓴 글을 저장하지 못했어요.',
    full: '{{maxLength, number}}자까지 쓸 수 있어요. 넘는 부분은 들어가지 않았어요.',
  },
  memories: {
    yearAgo: '1년 전 오늘',
    monthAgo: '한 달 전 오늘',
  },
  counts: {
    planned: '일정 {{count}}개',
    done: '{{entryCount}}개 중 {{doneCount}}개 완료',
    photos_other: '사진 {{count}}장',
  },
};
