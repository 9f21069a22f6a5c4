/** The rules for English dates. The first rule that matches wins. */
import type { DayKey } from '@/lib/domain/days';
import {
  readDayInMonth,
  readDayOffset,
  readDayOfMonth,
  readFullDate,
  readMonthDay,
  readMonthOffset,
  readWeekday,
} from '@/lib/domain/line/dateValues';
import { anyOf, anyWord, listWords, readNumber, regex } from '@/lib/domain/line/patterns';
import { DAY_PART, type DateValue, type Rule } from '@/lib/domain/line/tokens';
import { ENGLISH_CONTEXT, WORD_END, WORD_START } from './context';
import {
  AMBIGUOUS_RANKED_NOUN,
  RANKED_NOUN,
  STREET_WORD,
  VERB_AFTER_MAY,
  WEEKDAY_LOOK_ALIKES,
  WORD_BEFORE_HOMONYM,
} from './lookAlikes';
import { CLOCK_SUFFIX } from './timeRules';
import {
  COUNTS,
  DAY_OFFSETS,
  DAY_PARTS,
  DAY_UNITS,
  MONTH_UNITS,
  MONTHS,
  PERIOD_OFFSETS,
  WEEKDAYS,
} from './words';

const PERIOD = `(${PERIOD_OFFSETS.pattern})`;
// The full stop of an abbreviation goes with it.
const WEEKDAY = regex`(${WEEKDAYS.pattern})${WORD_END}(?:(?<!day)\.)?`;
const HOMONYMS = 'sun, sat, wed';

const ORDINAL_SUFFIXES = ['st', 'nd', 'rd', 'th'];
const ORDINAL_SUFFIX = anyOf(...ORDINAL_SUFFIXES);
/** Asserts that the number before it is neither a clock time nor a count. */
const NUMBER_END = regex`(?!\d|,\d{3}\b|(?:[~-]\d+)?${CLOCK_SUFFIX}|(?!-)${ENGLISH_CONTEXT.numberUnit})`;
const MONTH = `(${MONTHS.pattern})`;
const YEAR = regex`(?:\.? ?,? ?((?:19|20|21)\d\d)${NUMBER_END})?`;
const DAY = regex`(\d{1,2})(?:${ORDINAL_SUFFIX}${WORD_END}|${NUMBER_END})`;
// `buy 2 march tickets`
const NO_COUNTED_HOMONYM = regex`(?!(?=\d+ (?:march|may) )(?<=${ENGLISH_CONTEXT.numberLabel}))`;
const DAY_BEFORE_MONTH = regex`(?:the )?${NO_COUNTED_HOMONYM}(\d{1,2})${ORDINAL_SUFFIX}?`;
// `at 5 may be late`
const NO_AUXILIARY_MAY = `(?!may ${VERB_AFTER_MAY}${WORD_END})`;
// In `at 3 March 5` the day follows the month.
const NO_FOLLOWING_DAY = regex`(?! \d{1,2}${anyOf(
  `${ORDINAL_SUFFIX}(?! ${anyOf(RANKED_NOUN, AMBIGUOUS_RANKED_NOUN)})`,
  regex`${NUMBER_END}(?! ?(?:[~-]|to) ?\d|${ENGLISH_CONTEXT.countedNoun})`,
)})`;
const MONTH_AFTER_DAY = `(?: of |[ -])?${NO_AUXILIARY_MAY}${MONTH}${WORD_END}${NO_FOLLOWING_DAY}`;
const ORDINAL_DAY = regex`(\d{1,2})${ORDINAL_SUFFIX}${WORD_END}`;
const NO_RANKED_NOUN = `(?!${anyOf(
  `[ -]${anyOf(RANKED_NOUN, STREET_WORD)}`,
  regex`(?<!\b(?:on|by) the \w+)[ -]${AMBIGUOUS_RANKED_NOUN}(?! past)`,
)}${WORD_END})`;

const WORD_BEFORE_ORDINAL_DAY = `${WORD_START}${anyOf('on', 'by', 'due', WEEKDAYS.pattern)},? `;

const WHOLE_COUNT = regex`(\d{1,3}|(?!half|a half)${COUNTS.pattern})`;
const COUNTED_PERIOD = `${WHOLE_COUNT} ?(${DAY_UNITS.pattern}|${MONTH_UNITS.pattern})`;
const FROM_NOW = ' from (?:now|today)';

function readNamedMonthDate(
  today: DayKey,
  monthName: string | undefined,
  day: string | undefined,
  year: string | undefined,
): DateValue | null {
  const month = readNumber(monthName, MONTHS);
  return year
    ? readFullDate(Number(year), month, Number(day))
    : readMonthDay(today, month, Number(day));
}

function readCountedPeriod(
  { 1: countText, 2: unit }: RegExpExecArray,
  today: DayKey,
): DateValue | null {
  const count = readNumber(countText, COUNTS);
  const daysPerUnit = DAY_UNITS.getValue(unit);
  return daysPerUnit
    ? readDayOffset(today, count * daysPerUnit)
    : readMonthOffset(today, count * readNumber(unit, MONTH_UNITS));
}

export const ENGLISH_DATE_RULES: Rule[] = [
  {
    firstWords: listWords(WEEKDAY_LOOK_ALIKES),
    pattern: `${anyWord(WEEKDAY_LOOK_ALIKES)}${WORD_END}`,
    read: () => null,
  },
  {
    // in the sun, we sat
    firstWords: listWords(HOMONYMS),
    pattern: `(?<=${WORD_START}${WORD_BEFORE_HOMONYM} )${anyWord(HOMONYMS)}`,
    read: () => null,
  },
  {
    // tomorrow, the day after tomorrow
    firstWords: ['the', ...DAY_OFFSETS.words],
    pattern: `(?:the (?=day))?(${DAY_OFFSETS.pattern})${WORD_END}`,
    read: ({ 1: word }, today) => readDayOffset(today, readNumber(word, DAY_OFFSETS)),
  },
  {
    firstWords: ['tonight', 'tonite'],
    pattern: `toni(?:ght|te)${WORD_END}`,
    read: (_, today) => ({ ...readDayOffset(today, 0), dayPart: DAY_PART.nightFromFive }),
  },
  {
    // this morning, last night
    firstWords: ['this', 'last'],
    pattern: `${PERIOD} (${DAY_PARTS.pattern})${WORD_END}`,
    read: ({ 1: period, 2: dayPart }, today) => ({
      ...readDayOffset(today, readNumber(period, PERIOD_OFFSETS)),
      dayPart: readNumber(dayPart, DAY_PARTS),
      staysInTitle: 'withoutTime',
    }),
  },
  {
    // friday, this coming friday, friday next week
    firstWords: ['this', 'coming', ...WEEKDAYS.words],
    pattern: `(?:(?:this )?coming )?${WEEKDAY}(?:(?: of)? ${PERIOD} week${WORD_END})?`,
    read: ({ 1: weekday, 2: week }, today) =>
      readWeekday(today, readNumber(weekday, WEEKDAYS), PERIOD_OFFSETS.getValue(week)),
  },
  {
    // next friday, next week on friday
    firstWords: PERIOD_OFFSETS.words,
    pattern: `${PERIOD} (?:week,? (?:on )?)?${WEEKDAY}`,
    read: ({ 1: week, 2: weekday }, today) =>
      readWeekday(today, readNumber(weekday, WEEKDAYS), PERIOD_OFFSETS.getValue(week)),
  },
  {
    // Mar 5, March the 5th, 2027
    firstWords: MONTHS.words,
    pattern: regex`${MONTH}\.? ?(?:the )?${DAY}${YEAR}`,
    read: ({ 1: month, 2: day, 3: year }, today) => readNamedMonthDate(today, month, day, year),
  },
  {
    // 5 March, the 5th of March 2027
    firstWords: ['the'],
    afterNumeral: [...ORDINAL_SUFFIXES, ...MONTHS.words, 'of', '-'],
    pattern: `${DAY_BEFORE_MONTH}${MONTH_AFTER_DAY}${YEAR}`,
    read: ({ 1: day, 2: month, 3: year }, today) => readNamedMonthDate(today, month, day, year),
  },
  {
    // 5-7 March
    afterNumeral: [...ORDINAL_SUFFIXES, '-', '~'],
    pattern: `${DAY_BEFORE_MONTH}[~-]${DAY_BEFORE_MONTH}${MONTH_AFTER_DAY}${YEAR}`,
    read: ({ 1: firstDay, 3: month, 4: year }, today) => {
      const value = readNamedMonthDate(today, month, firstDay, year);
      return value && { ...value, staysInTitle: 'always' };
    },
  },
  {
    // the 3rd of next month
    firstWords: ['the'],
    afterNumeral: ORDINAL_SUFFIXES,
    pattern: `(?:the )?${ORDINAL_DAY}(?: of)? ${PERIOD} month${WORD_END}`,
    read: ({ 1: day, 2: month }, today) =>
      readDayInMonth(today, readNumber(month, PERIOD_OFFSETS), Number(day)),
  },
  {
    // the 12th, on 12th, fri 12th
    firstWords: ['the'],
    afterNumeral: ORDINAL_SUFFIXES,
    pattern: `(?:the |(?<=${WORD_BEFORE_ORDINAL_DAY}))${ORDINAL_DAY}${NO_RANKED_NOUN}`,
    read: ({ 1: day }, today) => readDayOfMonth(today, Number(day)),
  },
  {
    // in 3 days, in a month
    firstWords: ['in'],
    pattern: `in ?${COUNTED_PERIOD}(?:${FROM_NOW}|'?s? time)?${WORD_END}`,
    read: readCountedPeriod,
  },
  {
    // 2 weeks from now
    firstWords: COUNTS.words,
    afterNumeral: [...DAY_UNITS.words, ...MONTH_UNITS.words],
    pattern: `${COUNTED_PERIOD}${FROM_NOW}${WORD_END}`,
    read: readCountedPeriod,
  },
];
