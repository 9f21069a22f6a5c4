/** Creating a room, inviting to it and joining it. */
import type { roomInvites as english } from '@/locales/en/roomInvites';
import type { Translation } from '@/locales/translation';

export const roomInvites: Translation<typeof english> = {
  openPreview: '공유할 내용 확인하기',
  nothingSentYet: '다음 단계에서 확인하기 전에는 아무것도 보내지 않아요.',
  kinds: {
    friend: {
      name: '친구',
      description: '바쁜 시간만 보이고 제목은 보이지 않아요.',
      example: '오후 2–4시 · 바쁨',
      summary: '바쁜 시간만 공유하는 친구 방',
    },
    partner: {
      name: '연인',
      description: '시간과 제목이 함께 보여요.',
      example: '오후 2–4시 · 치과',
      summary: '시간과 제목을 공유하는 연인 방',
    },
  },
  fields: {
    name: { label: '방 이름', placeholder: '어떤 모임인가요?' },
    label: { label: '내 이름', placeholder: '다른 사람에게 보일 이름' },
  },
  create: { title: '새 방', kind: '누구와 함께 보나요?' },
  invite: {
    title: '초대하기',
    open: '초대하기',
    qrCode: '초대 QR 코드',
    code: '초대 코드',
    warning: '이 코드가 있으면 누구나 이 방을 볼 수 있어요.',
    copy: '복사',
    share: '보내기',
    message:
      '“{{roomName}}” 방에서 시간을 맞춰 봐요. 이 메시지를 복사한 뒤 갈피에서 달력 › 함께 보기 › 코드로 참여하기를 열어 주세요.',
    opening: {
      title: '방을 여는 중이에요…',
      body: '내 일정을 보내고 나면 초대장이 여기에 나와요.',
    },
    delayed: {
      title: '초대장이 아직 준비되지 않았어요',
      body: '방은 이 휴대폰에 저장되어 있어요. 내 일정을 보내는 대로 초대장이 나와요.',
    },
    closed: {
      title: '지금은 초대할 수 없는 방이에요',
      body: '방으로 돌아가면 이유와 해결 방법을 볼 수 있어요.',
    },
  },
  join: {
    title: '방에 참여하기',
    introduction:
      '멤버의 휴대폰에 뜬 QR 코드를 찍거나, 받은 초대장을 붙여 넣어 주세요. 메시지를 통째로 붙여도 돼요.',
    scan: 'QR 코드 찍기',
    stopScan: '카메라 끄기',
    paste: '초대장 붙여넣기',
    find: '방 찾기',
    privacy: '방을 찾을 때 내 이름이나 일정은 보내지 않아요.',
    cameraDenied:
      '카메라 권한이 꺼져 있어요. 휴대폰 설정에서 허용하거나 초대장을 붙여 넣어 주세요.',
    cameraFailed: '카메라를 켜지 못했어요. 다시 시도하거나 초대장을 붙여 넣어 주세요.',
    partnerWarning: '이 방에서는 내가 공유한 일정의 제목을 모두가 볼 수 있어요.',
    oldCopy:
      '새 멤버로 참여해요. 전에 공유한 일정은 만료될 때까지 최대 {{dayCount}}일 동안 방에 남아요.',
    askForNewCode: '방을 다시 시작했어요. 새 코드를 받아 주세요.',
    localFailure: '이 휴대폰에서 코드를 확인하지 못했어요. 보낸 내용은 없어요. 다시 시도해 주세요.',
    problems: {
      noCode: {
        title: '초대 코드가 들어 있지 않아요',
        advice: '코드는 GALPI-로 시작하고 영문과 숫자 일곱 묶음이 이어져요.',
      },
      damagedCode: {
        title: '코드가 손상됐어요',
        advice: '일부가 빠졌거나 잘못 적혔어요. 코드 전체를 다시 복사해 주세요.',
      },
      multipleCodes: {
        title: '코드가 여러 개 들어 있어요',
        advice: '참여할 방의 코드 하나만 남겨 주세요.',
      },
      notFound: {
        title: '방을 찾을 수 없어요',
        advice: '모두 나갔거나 만료된 방일 수 있어요. 멤버에게 방을 열어 달라고 해 보세요.',
      },
      full: {
        title: '방이 가득 찼어요',
        advice: '한 방에는 {{limit}}명까지 들어가요. 자리가 나면 참여할 수 있어요.',
      },
      unreadable: {
        title: '방의 내용을 읽을 수 없어요',
        advice: '갈피를 업데이트하거나 멤버에게 방을 열어 달라고 한 뒤 다시 시도해 주세요.',
      },
      offline: {
        title: '인터넷에 연결되어 있지 않아요',
        advice: '코드는 그대로 있어요. 연결한 뒤 다시 시도해 주세요.',
      },
      unreachable: {
        title: '서버에 연결할 수 없어요',
        advice: '로그인이 필요한 와이파이라면 먼저 로그인한 뒤 다시 시도해 주세요.',
      },
      timeout: {
        title: '서버의 응답이 너무 늦어요',
        advice: '코드는 그대로 있어요. 연결 상태를 확인하고 다시 시도해 주세요.',
      },
      serverError: {
        title: '서버에 문제가 생겼어요',
        advice: '코드에는 문제가 없어요. 잠시 뒤에 다시 시도해 주세요.',
      },
      noRelay: {
        title: '이 버전에는 중계 서버 주소가 없어요',
        advice: '방에는 참여할 수 없지만 다른 기능은 그대로 쓸 수 있어요.',
      },
    },
  },
};
