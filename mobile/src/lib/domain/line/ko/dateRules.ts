/** The rules for Korean dates. The first rule that matches wins. */
import { splitDayKey, type DayKey } from '@/lib/domain/days';
import {
  readDayInMonth,
  readDayOffset,
  readDayOfMonth,
  readFullDate,
  readMonthDay,
  readMonthOffset,
  readWeekday,
} from '@/lib/domain/line/dateValues';
import {
  anyOf,
  anyWord,
  combineWords,
  DIGITS,
  listWords,
  readNumber,
  regex,
} from '@/lib/domain/line/patterns';
import { DAY_PART, type DateValue, type Rule } from '@/lib/domain/line/tokens';
import { LATER, WORD_END } from './context';
import {
  DAY_COUNT_WORD,
  JOINED_DAY_COUNT_SUFFIX,
  LOOK_ALIKE_WORDS,
  VERB_ENDING,
  VERB_OBJECT,
} from './lookAlikes';
import {
  DAY_COUNTS,
  DAY_OFFSETS,
  DAY_UNITS,
  MONTH_OFFSETS,
  MONTH_UNITS,
  NATIVE_NUMBERS,
  WEEK_OFFSETS,
  WEEKDAYS,
  YEAR_OFFSETS,
} from './words';

const COUNT = regex`(?<!\d[~-])(\d{1,3}|${NATIVE_NUMBERS.pattern}) ?`;
const DAY = regex`(\d{1,2})(?:일| 일${WORD_END}|(?=[~-]\d{1,2}일))`;
const MONTH_AND_DAY = regex`(\d{1,2}) ?월 ?${DAY}`;
const WEEKDAY = `(${WEEKDAYS.pattern})`;
const WEEKDAY_SUFFIXES = '요일, 욜';
const WEEKDAY_SUFFIX = anyWord(WEEKDAY_SUFFIXES);
const COMING_WORDS = '오는, 돌아오는';

// `세금 낼 것`, `학교에 낼 서류`
const VERB_FORM = anyOf(
  `낼 ?${VERB_ENDING}${WORD_END}`,
  '낼 ?수 ?[있없]',
  `(?<=(?:에|${VERB_OBJECT}[을를]?) )낼 (?=${VERB_OBJECT}|준비)`,
);

// `2박 3일`, `주 5일`, `2~3일`
const DAY_COUNT_PREFIX = regex`\d ?박 ?|(?<![가-힣]|[번음난담] )[주총] ?|\d[~-]`;
// `3일차`, `3일 동안`, `3일 전`, `1일 3회`, `1일 1커밋`
const DAY_COUNT_SUFFIX = anyOf(
  `(?!전까지)${JOINED_DAY_COUNT_SUFFIX}${WORD_END}`,
  ` ?${DAY_COUNT_WORD}${WORD_END}`,
  ` [전치](?!까지)${WORD_END}`,
  regex` ?\d[회정알끼식]${WORD_END}`,
  regex`(?<=\b1일) ?1(?!시)[가-힣]`,
);

/** A one-syllable number joined to 일, 년 or 개월 is omitted: `네일` and `한일` are other words. */
function listCountedUnits(units: string[]): string[] {
  return combineWords(NATIVE_NUMBERS.words, units).filter((word) => !/^.[일년개]/.test(word));
}

function readWeekdayLabel({ 1: weekday }: RegExpExecArray, today: DayKey): DateValue {
  const { date } = readWeekday(today, readNumber(weekday, WEEKDAYS));
  return { kind: 'date', date, form: 'weekdayLabel' };
}

export const KOREAN_DATE_RULES: Rule[] = [
  { firstWords: listWords(LOOK_ALIKE_WORDS), pattern: anyWord(LOOK_ALIKE_WORDS), read: () => null },
  { firstWords: ['낼'], pattern: VERB_FORM, read: () => null },
  {
    // 내일
    firstWords: DAY_OFFSETS.words,
    pattern: DAY_OFFSETS.pattern,
    read: ({ 0: word }, today) => readDayOffset(today, readNumber(word, DAY_OFFSETS)),
  },
  {
    firstWords: ['어젯밤'],
    pattern: '어젯밤',
    read: (_, today) => ({
      ...readDayOffset(today, -1),
      dayPart: DAY_PART.nightFromSix,
      staysInTitle: 'withoutTime',
    }),
  },
  {
    // 금요일, 오는 금욜
    firstWords: [
      ...combineWords(WEEKDAYS.words, listWords(WEEKDAY_SUFFIXES)),
      ...listWords(COMING_WORDS),
    ],
    pattern: `(?:^${anyWord(COMING_WORDS)} ?)?${WEEKDAY}${WEEKDAY_SUFFIX}`,
    read: ({ 1: weekday }, today) => readWeekday(today, readNumber(weekday, WEEKDAYS)),
  },
  {
    // 다음 주 금요일, 담주 금. A lone 일 means work more often than Sunday.
    firstWords: WEEK_OFFSETS.words,
    pattern: `(${WEEK_OFFSETS.pattern}) ?${WEEKDAY}(?:${WEEKDAY_SUFFIX}|(?<=주 ?[^일])${WORD_END})`,
    read: ({ 1: week, 2: weekday }, today) =>
      readWeekday(today, readNumber(weekday, WEEKDAYS), WEEK_OFFSETS.getValue(week)),
  },
  {
    // (화)
    firstWords: combineWords(['(', '['], WEEKDAYS.words),
    pattern: regex`[(\[] ?${WEEKDAY} ?[)\]]`,
    read: readWeekdayLabel,
  },
  {
    // 3월 5일
    afterNumeral: ['월'],
    pattern: MONTH_AND_DAY,
    read: ({ 1: month, 2: day }, today) => readMonthDay(today, Number(month), Number(day)),
  },
  {
    // The 화 of `1/12 화 3시`
    firstWords: combineWords(WEEKDAYS.words, [...DIGITS, '오전', '오후']),
    pattern: regex`(?<=(?:/\d{1,2}|\d일) )${WEEKDAY}(?= \d{1,2}[시:]| 오[전후])`,
    read: readWeekdayLabel,
  },
  {
    // 2027년 3월 5일
    afterNumeral: ['년'],
    pattern: regex`(\d{4}|\d{2}) ?년 ?${MONTH_AND_DAY}`,
    read: ({ 1: year, 2: month, 3: day }) => readFullDate(Number(year), Number(month), Number(day)),
  },
  {
    // 내년 3월 5일
    firstWords: YEAR_OFFSETS.words,
    pattern: `(${YEAR_OFFSETS.pattern}) ?${MONTH_AND_DAY}`,
    read: ({ 1: yearWord, 2: month, 3: day }, today) => {
      const year = splitDayKey(today).year + readNumber(yearWord, YEAR_OFFSETS);
      return readFullDate(year, Number(month), Number(day));
    },
  },
  {
    // 다음 달 3일
    firstWords: MONTH_OFFSETS.words,
    pattern: `(${MONTH_OFFSETS.pattern}) ?${DAY}`,
    read: ({ 1: month, 2: day }, today) =>
      readDayInMonth(today, readNumber(month, MONTH_OFFSETS), Number(day)),
  },
  {
    // 2주 뒤 금요일
    afterNumeral: ['주'],
    pattern: regex`(\d{1,2}) ?주일?${LATER} ?${WEEKDAY}${WEEKDAY_SUFFIX}`,
    read: ({ 1: weekCount, 2: weekday }, today) =>
      readWeekday(today, readNumber(weekday, WEEKDAYS), Number(weekCount)),
  },
  {
    // 3일 후, 두 주 뒤
    firstWords: listCountedUnits(DAY_UNITS.words),
    afterNumeral: DAY_UNITS.words,
    pattern: `${COUNT}(${DAY_UNITS.pattern})${LATER}`,
    read: ({ 1: count, 2: unit }, today) =>
      readDayOffset(today, readNumber(count, NATIVE_NUMBERS) * readNumber(unit, DAY_UNITS)),
  },
  {
    // 이틀 후
    firstWords: DAY_COUNTS.words,
    pattern: `(${DAY_COUNTS.pattern})${LATER}`,
    read: ({ 1: count }, today) => readDayOffset(today, readNumber(count, DAY_COUNTS)),
  },
  {
    // 한 달 뒤
    firstWords: listCountedUnits(MONTH_UNITS.words),
    afterNumeral: MONTH_UNITS.words,
    pattern: `${COUNT}(${MONTH_UNITS.pattern})${LATER}`,
    read: ({ 1: count, 2: unit }, today) =>
      readMonthOffset(today, readNumber(count, NATIVE_NUMBERS) * readNumber(unit, MONTH_UNITS)),
  },
  {
    // 12일
    afterNumeral: ['일'],
    pattern: regex`(?<!${DAY_COUNT_PREFIX})(\d{1,2})일(?!${DAY_COUNT_SUFFIX})`,
    read: ({ 1: day }, today) => readDayOfMonth(today, Number(day)),
  },
];
