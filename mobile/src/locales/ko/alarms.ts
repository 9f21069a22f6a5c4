/** Notifications and the permission banner. */
import type { alarms as english } from '@/locales/en/alarms';
import type { Translation } from '@/locales/translation';

export const alarms: Translation<typeof english> = {
  channelName: '일정 알림',
  startsNow: '지금 · {{time}}',
  startsSoon: '{{minutes}}분 뒤 · {{time}}',
  refillTitle: '알림을 계속 받으려면 갈피를 열어 주세요',
  refillBody: '알림은 한 번에 60개까지 예약돼요. 갈피를 열면 다음 알림이 예약돼요.',
  blocked: '알림이 꺼져 있어서 울리지 않아요. 일정은 그대로 저장돼요.',
};
