/** The owner, rooms and entries that the tours of View Together show. */
import type { Phone } from '@dev/e2e/support/Phone';
import { arrangeRoom, type SharedRoom } from '@dev/e2e/support/roomSteps';

export const ROOM_TEXTS = {
  en: {
    label: 'Mina',
    friendRoom: 'Old friends',
    partnerRoom: 'Us two',
    longRoom: 'Thursday night board games 🎲 and pizza',
    line: 'Dinner tomorrow 7pm',
    entries: ['Team meeting', 'Clinic', 'Dentist', 'Workshop', 'Pottery class'],
    privateEntry: 'Buy Jun’s present',
    allDayEntry: 'Return library books',
    laterEntry: 'Concert',
  },
  ko: {
    label: '미나',
    friendRoom: '오랜 친구들',
    partnerRoom: '우리 둘',
    longRoom: '목요일 밤마다 모이는 보드게임 🎲 그리고 피자 모임',
    line: '내일 저녁 7시 약속',
    entries: ['팀 회의', '병원', '치과', '워크숍', '도예 수업'],
    privateEntry: '준 선물 사기',
    allDayEntry: '도서관 책 반납',
    laterEntry: '콘서트',
  },
};

export async function addOwnEntries(phone: Phone): Promise<void> {
  const { entries, privateEntry, allDayEntry, laterEntry } = ROOM_TEXTS[phone.language];
  await phone.addEntries([
    { text: entries[0], startMin: 840 },
    { text: entries[1], date: '2027-01-12', startMin: 900 },
    { text: entries[2], date: '2027-01-13', startMin: 840, endMin: 960 },
    { text: entries[3], date: '2027-01-14', startMin: 600, endMin: 1020 },
    { text: entries[4], date: '2027-01-14', startMin: 1110, endMin: 1260 },
    { text: privateEntry, date: '2027-01-16', startMin: 900, excludedFromShare: true },
    { text: allDayEntry, date: '2027-01-19' },
    { text: laterEntry, date: '2027-03-05', startMin: 1320, endMin: 1470 },
  ]);
}

export function arrangeSampleRoom(phone: Phone, kind: 'friend' | 'partner'): Promise<SharedRoom> {
  const texts = ROOM_TEXTS[phone.language];
  return arrangeRoom(phone, { kind, name: texts[`${kind}Room`], label: texts.label });
}
