/** View Together: the words that its screens share, and each screen's own. */
import type { rooms as english } from '@/locales/en/rooms';
import type { Translation } from '@/locales/translation';
import { roomInvites } from './roomInvites';
import { roomSharing } from './roomSharing';
import { roomWeek } from './roomWeek';

export const rooms: Translation<typeof english> = {
  ...roomInvites,
  ...roomSharing,
  ...roomWeek,
  noRelay:
    '이 버전의 갈피에는 중계 서버 주소가 없어서 방을 만들거나 참여할 수 없어요. 다른 기능은 그대로 쓸 수 있어요.',
  list: {
    title: '함께 보기',
    overline: '친구와, 연인과',
    count_other: '방 {{count}}개',
    introduction: '서로의 한 주를 겹쳐 보고\n모두 되는 시간을 찾아요.',
    updated: '{{age}} 업데이트',
    privacy: '공유하기 전에 보낼 내용을 그대로 보여 드려요.',
    create: '방 만들기',
    join: '코드로 참여하기',
    steps: {
      create: { title: '방을 만들어요', body: '친구에게는 바쁜 시간만 보여요.' },
      invite: { title: '코드를 건네요', body: 'QR 코드나 메시지로요. 가입은 필요 없어요.' },
      choose: { title: '시간을 골라요', body: '모두 되는 시간을 갈피가 찾아 드려요.' },
    },
  },
  members: {
    title: '멤버',
    count_other: '{{count}}명',
    self: '{{name}} (나)',
    unnamed: '알 수 없는 멤버',
    withdrawn: '공유 멈춤',
    unreadable: '읽을 수 없음',
    waiting: '전송 대기',
    stale: '오래된 일정일 수 있어요',
    chips: '시간을 맞춰 볼 사람',
    counted: '포함',
    notCounted: '제외',
  },
  age: {
    justNow: '방금',
    minutes: '{{minutes}}분 전',
    hours: '{{hours}}시간 전',
    yesterday: '어제',
    days: '{{days}}일 전',
  },
  failures: {
    offline: '인터넷에 연결되어 있지 않아요.',
    unreachable: '서버에 연결할 수 없어요.',
    timeout: '서버가 응답하지 않아요.',
    rateLimited: '서버에 요청이 몰리고 있어요.',
    serverError: '서버에 문제가 생겼어요.',
  },
  states: {
    draft: {
      status: '아직 공유 전이에요',
      title: '아직 공유 전이에요',
      body: '아무것도 보내지 않았어요. 보낼 내용을 확인하고 공유하면 방이 열려요.',
      action: '공유할 내용 확인하기',
    },
    paused: {
      status: '공유를 잠시 멈췄어요',
      title: '공유를 잠시 멈췄어요',
      body: '백업을 복원하면 확인하지 않은 일정이 나가지 않도록 모든 방의 공유를 멈춰요. 다시 공유할 때까지 내 시간은 알 수 없음으로 보여요.',
      action: '공유할 내용 확인하기',
    },
    retired: {
      status: '코드가 폐기됐어요',
      title: '{{name}} 님이 이 코드를 폐기했어요',
      body: '새 코드로 방을 다시 시작해서 여기서는 더 이상 공유하지 않아요. 새 코드를 받아 다시 참여해 주세요. 내 일정은 그대로 있어요.',
      action: '새 코드로 참여하기',
    },
    full: {
      status: '방이 가득 찼어요',
      title: '방이 가득 찼어요',
      body: '이미 {{limit}}명이 있어서 내 일정이 올라가지 않았어요. 자리가 나면 다시 참여할 수 있어요.',
      action: '다시 참여하기',
    },
    removed: {
      status: '참여가 끝난 방이에요',
      title: '이 방에서 나간 상태예요',
      body: '서버에 방을 나간 것으로 기록되어 있어서 아무것도 공유하지 않아요. 내 일정은 그대로 있어요.',
      action: '다시 참여하기',
    },
    keyMissing: {
      status: '코드가 다시 필요해요',
      title: '초대 코드가 다시 필요해요',
      body: '이 휴대폰에 방의 키가 남아 있지 않아요. 멤버에게 초대 코드를 받아 새로 참여해 주세요. 전에 공유한 일정은 만료될 때까지 최대 {{dayCount}}일 동안 방에 남아요. 내 일정은 그대로 있어요.',
      action: '코드 입력하기',
    },
  },
  gone: {
    title: '이 휴대폰에 없는 방이에요',
    body: '이미 나간 방일 수 있어요. 내 일정은 그대로 있어요.',
    action: '방 목록 보기',
  },
  details: {
    open: '멤버와 설정',
    members: '멤버 · {{memberCount}}/{{limit}}명',
    sharing: '내 설정',
    preview: '내가 공유하는 내용',
  },
  leave: {
    action: '방 나가기',
    title: '“{{name}}” 방에서 나갈까요?',
    confirm: '나가기',
    body: {
      shared:
        '공유한 일정은 인터넷에 연결되는 대로 방에서 지워져요. 내 일정은 그대로 남아요. 다시 들어오려면 초대 코드가 필요해요.',
      draft: '이 방에 보낸 내용은 없어요. 내 일정은 그대로 남아요.',
      keyMissing:
        '방의 키가 없어서 전에 공유한 일정이 만료될 때까지 남을 수 있어요. 내 일정은 그대로 남아요.',
    },
  },
  startOver: {
    action: '새 코드로 다시 시작',
    hint: '코드가 새어 나갔거나 내보낼 사람이 있을 때',
    title: '새 코드로 다시 시작할까요?',
    body: '같은 이름의 새 방을 만들어요. 함께할 사람만 다시 초대해 주세요. 예전 방에 공유한 내 일정은 지워지고, 다른 멤버의 일정도 각자의 휴대폰이 연결되는 대로 지워져요.',
    confirm: '다시 시작',
  },
  transfer: {
    copied: '복사했어요. 대화방에 붙여 넣어 보세요.',
    copyFailed: '복사하지 못했어요. 다시 시도해 주세요.',
    shareFailed: '공유 창을 열지 못했어요. 코드를 복사해서 보내 주세요.',
    nothingToPaste: '붙여 넣을 내용이 없어요. 초대장을 복사하고 붙여넣기를 허용해 주세요.',
  },
  errors: {
    nameRequired: '방 이름을 적어 주세요.',
    nameTooLong: '방 이름은 {{limit}}자까지 쓸 수 있어요.',
    labelRequired: '다른 사람에게 보일 이름을 적어 주세요.',
    labelTooLong: '이름은 {{limit}}자까지 쓸 수 있어요.',
    weekdayRequired: '요일을 하나 이상 골라 주세요.',
  },
};
