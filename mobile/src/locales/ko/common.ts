/** Words shared by every screen. */
import type { common as english } from '@/locales/en/common';
import type { Translation } from '@/locales/translation';

export const common: Translation<typeof english> = {
  appName: '갈피',
  tabs: { today: '오늘', calendar: '달력', records: '기록', settings: '설정' },
  today: '오늘',
  allDay: '종일',
  nextDayTime: '다음 날 {{time}}',
  back: '뒤로',
  close: '닫기',
  cancel: '취소',
  done: '완료',
  save: '저장',
  edit: '고치기',
  delete: '삭제',
  undo: '되돌리기',
  retry: '다시 시도',
  loading: '불러오는 중',
  openSettings: '설정 열기',
  saveFailed:
    '저장하지 못했어요. 사라진 내용은 없어요. 휴대폰의 남은 공간을 확인하고 다시 시도해 주세요.',
  loadFailed: {
    title: '페이지를 열지 못했어요',
    body: '지금은 불러올 수 없어요. 사라진 기록은 없어요.',
  },
  discard: {
    title: '쓰던 내용을 버릴까요?',
    body: '아직 저장하지 않아서 지금 나가면 사라져요.',
    confirm: '버리기',
    cancel: '계속 쓰기',
  },
  crash: {
    title: '문제가 생겼어요',
    body: '오류가 나서 갈피가 잠시 멈췄어요. 저장한 기록은 모두 이 휴대폰에 그대로 있어요.',
  },
  newerDatabase: {
    title: '갈피를 업데이트해 주세요',
    body: '이 일기는 더 새로운 버전의 갈피에서 쓴 거예요. 바뀌거나 사라진 기록은 없어요. 최신 버전을 설치하면 바로 열려요.',
  },
  notFound: {
    title: '없는 페이지예요',
    body: '오래되었거나 잘못된 링크일 수 있어요. 기록은 그대로 있어요.',
    action: '오늘로 가기',
  },
};
