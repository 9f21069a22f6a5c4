/** The room screen: its week, its slots and its state. */
import type { roomWeek as english } from '@/locales/en/roomWeek';
import type { Translation } from '@/locales/translation';

export const roomWeek: Translation<typeof english> = {
  week: { previous: '이전 주', next: '다음 주', dayOfMonth: '{{day}}일' },
  grid: {
    hour: '{{hour}}시',
    openDay: '{{day}}: 누가 바쁜지 보기',
    densityHint: '진할수록 바쁜 사람이 많아요. 시간을 누르거나 이름을 길게 누르면 누군지 보여요.',
    highlighted: '{{name}}의 바쁜 시간',
    clearHighlight: '다시 모두 보기',
  },
  day: {
    wholeDay: '바쁜 사람',
    otherTimes: '그 밖의 시간',
    nobodyBusy: '바쁜 사람이 없어요.',
    passed: '이미 지난 날이에요.',
    unknown: '알 수 없음',
  },
  tabs: { freeTimes: '되는 시간', plans: '날짜별 일정' },
  plans: {
    empty: '이 주에는 공유된 일정이 없어요.',
    more: '{{planCount}}개 더 보기',
  },
  filters: {
    length: '최소 길이',
    lengths: { '30': '30분', '60': '1시간', '120': '2시간' },
    hours: '찾아볼 시간대',
    presets: { anyTime: '아무 때나', lunch: '점심', afternoon: '오후', evening: '저녁' },
    custom: '직접 정하기',
  },
  range: {
    start: { label: '시작', earlier: '시작을 30분 앞당기기', later: '시작을 30분 늦추기' },
    end: { label: '끝', earlier: '끝을 30분 앞당기기', later: '끝을 30분 늦추기' },
  },
  slots: {
    everyone: '모두 되는 시간',
    everyoneBut: '{{names}} 빼고 되는 시간',
    onlyYou: '내가 되는 시간',
    noneOn: '{{days}}요일은 없어요',
    none: '이 주에는 모두 되는 시간이 없어요',
    noneAdvice: '다른 주나 다른 시간대, 더 짧은 길이로 찾아보세요.',
    nobodyCounted: '모두 빠져 있어요. 이름을 눌러 다시 넣어 주세요.',
    conflict: '나만 보는 일정과 겹쳐요',
    add: '내 일정에 추가',
    copy: '문구 복사',
    chatText: '{{day}} {{time}} · {{roomName}}',
    chatHint: '복사한 한 줄을 갈피에 붙여 넣으면 다른 사람도 같은 일정을 만들 수 있어요.',
    added: '내 일정에 추가했어요',
  },
  missing: {
    after:
      '{{name}} 님의 일정은 {{day}} {{time}}까지만 알 수 있어요. 빗금 친 시간은 추천하지 않아요.',
    allWeek: {
      shared: '{{name}} 님의 이 주 일정을 아직 받지 못했어요. 상대가 갈피를 열면 채워져요.',
      withdrawn: '{{name}} 님이 공유를 멈춰서 언제 되는지 알 수 없어요.',
      unreadable: '한 멤버의 일정을 읽지 못해서 언제 되는지 알 수 없어요.',
    },
    several: '빗금 친 시간에는 {{names}} 님의 일정을 알 수 없어요.',
    stale: '{{names}} 님의 일정이 사흘 이상 업데이트되지 않았어요. 새 일정이 빠져 있을 수 있어요.',
    skip: '{{name}} 님 빼고 찾기',
    skipThem: '빼고 찾기',
  },
  notices: {
    retrying: '계속 다시 시도하고 있어요.',
    changeWaiting: '바꾼 내용은 저장했고, 연결되면 보내요.',
    tooLarge:
      '한 방에 담기에는 일정이 너무 많아서 아무것도 공유하지 못했어요. 내 시간은 알 수 없음으로 보여요.',
    tooLargeAction: '공유할 일정 줄이기',
    alone: '아직 나 혼자예요. 누군가 참여하면 여기에 보여요.',
    aloneAction: '초대장 보기',
  },
  status: {
    lastUpdated: '마지막 업데이트 {{when}}',
    neverUpdated: '아직 업데이트 전',
    refresh: '{{lastUpdated}}. 새로 고침',
    refreshing: '업데이트 중…',
    waiting: '바꾼 내용 전송 대기 중',
    tooLarge: '일정이 너무 많아요',
    nothingToShare: '공유할 바쁜 시간 없음',
    sharing: {
      friend_other: '바쁜 시간 {{count}}개 공유 중',
      partner_other: '일정 {{count}}개 제목까지 공유 중',
    },
  },
};
