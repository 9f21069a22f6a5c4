/** Fictional friends and their diaries. The first three leave a few evenings free in common. */
import { getWeekday, listDays, MINUTES_PER_HOUR, toDayKey } from '@/lib/domain/days';
import type { Entry } from '@/lib/domain/entries';
import type { Language } from '@/lib/domain/language';
import { SHARED_DAY_COUNT } from '@/lib/domain/rooms/room';
import { buildEntry } from '@/test/builders';

type LocalizedText = Record<Language, string>;

const TITLES = {
  work: { en: 'Work', ko: '근무' },
  shift: { en: 'Café shift', ko: '카페 알바' },
  lecture: { en: 'Lecture', ko: '수업' },
  meeting: { en: 'Client meeting', ko: '거래처 미팅' },
  lunch: { en: 'Lunch with Mum', ko: '엄마랑 점심' },
  swim: { en: 'Swimming', ko: '수영' },
  pottery: { en: 'Pottery class', ko: '도예 수업' },
  hike: { en: 'Hiking', ko: '등산' },
  choir: { en: 'Choir practice', ko: '합창 연습' },
} satisfies Record<string, LocalizedText>;

/** Sunday is weekday 0. */
type Routine = [title: keyof typeof TITLES, weekdays: number[], startHour: number, endHour: number];

export interface SampleFriend {
  name: LocalizedText;
  routines: Routine[];
}

function buildFriend(en: string, ko: string, ...routines: Routine[]): SampleFriend {
  return { name: { en, ko }, routines };
}

export const SAMPLE_FRIENDS = [
  buildFriend(
    'Jun',
    '준',
    ['work', [1, 2, 3, 4, 5], 9, 12],
    ['meeting', [1, 4], 14, 18],
    ['swim', [2], 17, 19],
    ['hike', [0], 9, 15],
  ),
  buildFriend(
    'Sora',
    '소라',
    ['shift', [1, 3, 5, 6], 11, 14],
    ['pottery', [1, 3], 18, 22],
    ['choir', [4, 6], 19, 21.5],
  ),
  buildFriend('Hana', '하나', ['lecture', [2, 4], 10, 13], ['swim', [1, 3], 19.5, 21]),
  buildFriend('Doyun', '도윤', ['work', [1, 2, 3, 4, 5], 9, 18]),
  buildFriend('Eunji', '은지', ['shift', [0, 6], 9, 13], ['lunch', [3], 12, 13.5]),
  buildFriend('Yuna', '유나', ['lecture', [1, 3, 5], 13, 16], ['choir', [4], 19, 21]),
  buildFriend('Taeho', '태호', ['work', [1, 3], 22, 30], ['hike', [6], 8, 14]),
  buildFriend('Bomi', '보미', ['meeting', [2, 5], 15, 16.5], ['pottery', [2], 19, 21]),
  buildFriend('Jiho', '지호', ['swim', [1, 3, 5], 7, 8], ['lunch', [0], 12, 14]),
  buildFriend('Narae', '나래', ['work', [2, 3, 4], 10, 19]),
  buildFriend('Woojin', '우진', ['shift', [5], 17, 22], ['lecture', [1, 2], 9, 12]),
];

export const SAMPLE_ROOMS = {
  friend: { name: { en: 'Old friends', ko: '오랜 친구들' }, friendCount: 3 },
  partner: { name: { en: 'Us two', ko: '우리 둘' }, friendCount: 1 },
};

export function listFriendEntries(friend: SampleFriend, language: Language, now: number): Entry[] {
  return listDays(toDayKey(now), SHARED_DAY_COUNT + 1).flatMap((date) =>
    friend.routines
      .filter(([, weekdays]) => weekdays.includes(getWeekday(date)))
      .map(([title, , startHour, endHour]) =>
        buildEntry({
          text: TITLES[title][language],
          date,
          startMin: startHour * MINUTES_PER_HOUR,
          endMin: endHour * MINUTES_PER_HOUR,
        }),
      ),
  );
}
