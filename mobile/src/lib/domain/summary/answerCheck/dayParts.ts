/** Parts of the day. Their hours overlap, because people disagree on where one ends. */
import { MINUTES_PER_DAY, MINUTES_PER_HOUR } from '@/lib/domain/days';

interface DayPart {
  name: string;
  words: string[];
  fromHour: number;
  /** Exclusive; above 24 when the part runs past midnight. */
  toHour: number;
  /** Matches a title that places its entry in this part without a time. */
  titlePattern: RegExp;
}

export const DAY_PARTS: DayPart[] = [
  { name: 'dawn', words: ['새벽'], fromHour: 0, toHour: 8, titlePattern: /새벽|일출|해돋이/ },
  {
    name: 'morning',
    words: ['am', 'morning', '오전', '아침'],
    fromHour: 0,
    toHour: 12,
    titlePattern: /morning|breakfast|brunch|sunrise|오전|아침|새벽|조식|조조|출근/,
  },
  { name: 'daytime', words: ['낮'], fromHour: 9, toHour: 18, titlePattern: /낮|점심|오후/ },
  {
    name: 'afternoon',
    words: ['afternoon'],
    fromHour: 12,
    toHour: 19,
    titlePattern: /afternoon|lunch|오후|점심/,
  },
  { name: 'pm', words: ['pm', '오후'], fromHour: 12, toHour: 24, titlePattern: /오후|점심|저녁/ },
  {
    name: 'evening',
    words: ['evening', '저녁'],
    fromHour: 16,
    toHour: 24,
    titlePattern: /evening|dinner|supper|night|sunset|저녁|밤|퇴근|회식/,
  },
  {
    name: 'night',
    words: ['night', 'tonight', '밤'],
    fromHour: 18,
    toHour: 29,
    titlePattern: /night|밤|야식|야근|심야/,
  },
];

export function findDayPart(word: string | undefined): DayPart | undefined {
  return DAY_PARTS.find(({ words }) => word !== undefined && words.includes(word));
}

export function isInDayPart(minuteOfDay: number, { fromHour, toHour }: DayPart): boolean {
  return [minuteOfDay, minuteOfDay + MINUTES_PER_DAY].some(
    (minute) => minute >= fromHour * MINUTES_PER_HOUR && minute < toHour * MINUTES_PER_HOUR,
  );
}
