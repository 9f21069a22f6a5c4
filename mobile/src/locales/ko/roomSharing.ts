/** Share Preview, the usual busy hours, and the sharing notice beside an entry. */
import type { roomSharing as english } from '@/locales/en/roomSharing';
import type { Translation } from '@/locales/translation';

export const roomSharing: Translation<typeof english> = {
  busy: '바쁨',
  preview: {
    friend: {
      title: '친구에게 보이는 내용',
      content: '바쁜 시간만',
      titles: '제목은 이 휴대폰에만 남아요.',
      confirm_other: '바쁜 시간 {{count}}개 공유하기',
    },
    partner: {
      title: '연인에게 보이는 내용',
      content: '시간과 제목을',
      titles: '코드가 있는 사람은 누구나 읽을 수 있어요.',
      confirm_other: '일정 {{count}}개를 제목과 함께 공유하기',
    },
    statement:
      ' 앞으로 {{dayCount}}일 치 보내요. 내 이름 “{{label}}”, 방 이름 “{{name}}”, 보낸 시각도 함께 가요.',
    confirmEmpty: '공유 시작하기',
    empty: '앞으로 {{dayCount}}일 동안 시간이 정해진 일정이 없어서 한가한 것으로 보여요.',
    futureEntries: '앞으로 적는 일정도 공유돼요. 적을 때 한 번만 누르면 나만 볼 수 있어요.',
    notSent: '보내지 않음',
    onlyYouSee: '나만 보는 제목: {{text}}',
    pending: '공유하기를 누르면 보내요.',
    alsoBusyOnly: '{{rooms}} 방에도 제목 없이 가요.',
    alsoWithTitle: '{{rooms}} 방에는 제목과 함께 가요.',
    later: '나중에',
    laterHint: '아직 보내지 않아요. {{dayCount}}일 안으로 다가오면 보내요.',
    allDayCount_other: '종일 일정 {{count}}개',
    excludedCount_other: '나만 보는 일정 {{count}}개',
    countSeparator: '와 ',
    lookFree_other: '{{entries}}는 보내지 않아요. 그 시간에는 한가한 것으로 보여요.',
    tooLarge: '한 방에 담기에는 일정이 너무 많아요. 몇 개를 끄면 나머지를 공유할 수 있어요.',
  },
  busyHours: {
    title: '늘 바쁜 시간',
    add: '늘 바쁜 시간 추가',
    hint: '회사나 학교 시간을 매일 적지 않아도 돼요',
    edit: '늘 바쁜 시간 고치기, {{pattern}}',
    share: '늘 바쁜 시간 공유',
    introduction:
      '회사나 학교처럼 매주 같은 때에 바쁜 시간을 정해 두세요. 제목 없이 바쁨으로만 보여요.',
    days: '요일',
    notShared: '방마다 공유할 내용을 확인하기 전에는 보내지 않아요.',
    sharedWith: '저장하면 바뀐 시간을 {{rooms}} 방에 보내요.',
  },
  notice: {
    notShared: '나만 보기',
    busyOnly: {
      label: '공유됨',
      now: '꺼 두면 제목 없이 바쁜 시간으로 공유돼요',
      later: '꺼 두면 {{dayCount}}일 전부터 제목 없이 바쁜 시간으로 공유돼요',
    },
    withTitle: {
      label: '제목까지 공유됨',
      now: '꺼 두면 공유돼요. 연인 방에는 제목도 보여요',
      later: '꺼 두면 {{dayCount}}일 전부터 공유돼요. 연인 방에는 제목도 보여요',
    },
  },
};
