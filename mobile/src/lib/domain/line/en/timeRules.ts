/** The rules for English times and durations. The first rule that matches wins. */
import { MINUTES_PER_HOUR } from '@/lib/domain/days';
import { readClock, readMeridiemClock, readNamedClock } from '@/lib/domain/line/clockValues';
import { anyOf, anyWord, readNumber, regex } from '@/lib/domain/line/patterns';
import type { ClockValue, Rule } from '@/lib/domain/line/tokens';
import { APPROXIMATELY, LETTER, WORD_END } from './context';
import { NUMBER_IDIOM_WORD } from './lookAlikes';
import { COUNTS, DAY_PARTS, HOUR_NUMBERS, MINUTE_PHRASES, NAMED_HOURS } from './words';

const HOUR = regex`(\d{1,2}|${HOUR_NUMBERS.pattern})`;
const MINUTE_SEPARATORS = [':', '.'];
const MINUTE = regex`(?:[:.](\d\d)(?::\d\d)?)?`;
const O_CLOCK = ` ?o'? ?clock${WORD_END}`;
const MERIDIEM = regex`[ap](?:m|\. ?m\.?)(?!${LETTER})`;

/** What follows the hour of a clock time. */
export const CLOCK_SUFFIX = anyOf(regex`[:.]\d`, ` ?${MERIDIEM}`, O_CLOCK, '시');

const COUNT = regex`(\d{1,3}(?:\.\d{1,2})?|${COUNTS.pattern}(?= ))`;
const AFTER_COUNT = ['.', 'and', 'hours', 'minutes'];
const AND_A_HALF = '( and a half)?';
const HOURS = `${COUNT}${AND_A_HALF} ?${anyWord('h, hr, hrs, hour, hours')}${AND_A_HALF}`;
// `400m` is a distance, so `m` counts only after a preposition or the hours.
const MINUTE_UNIT = anyOf(
  ` ?${anyWord('min, mins, minute, minutes')}`,
  regex`(?<=(?:in|for|h|hrs?) ?\d{1,2})m`,
);
const MINUTES_AFTER_HOURS = regex`(?: and)? ?${COUNT}(?:${MINUTE_UNIT}|(?<=h\d\d))`;
const HOURS_OR_MINUTES = anyOf(`${HOURS}(?:${MINUTES_AFTER_HOURS})?`, `${COUNT}${MINUTE_UNIT}`);
/** Neither the end of a range, as in `2-3 hours`, nor a clock time, as in `at 3 HR meeting`. */
const LENGTH = regex`(?<!\d[~-]|\bat )${HOURS_OR_MINUTES}(?!\d)${WORD_END}`;
const NO_DURATION_WORD = anyWord(
  'before, after, early, earlier, late, later, ago, away, each, left',
);

function readTime(
  hourText: string | undefined,
  minute: number,
  meridiem?: string,
): ClockValue | null {
  const hour = readNumber(hourText, HOUR_NUMBERS);
  return meridiem
    ? readMeridiemClock(hour, minute, meridiem.startsWith('p'))
    : readClock(hourText, minute, 'marked', hour);
}

function readLength(match: RegExpExecArray): number {
  const {
    1: hours,
    2: halfBeforeUnit,
    3: halfAfterUnit,
    4: minutesAfterHours,
    5: minutesAlone,
  } = match;
  const hourCount = readNumber(hours, COUNTS) + (halfBeforeUnit || halfAfterUnit ? 0.5 : 0);
  const minuteCount = readNumber(minutesAfterHours ?? minutesAlone, COUNTS);
  return Math.round(hourCount * MINUTES_PER_HOUR + minuteCount);
}

export const ENGLISH_TIME_RULES: Rule[] = [
  {
    // 15:30pm
    afterNumeral: MINUTE_SEPARATORS,
    pattern: regex`(1[3-9]|2[0-3])[:.](\d\d) ?(?=p)${MERIDIEM}`,
    read: ({ 1: hour, 2: minute }) => readTime(hour, Number(minute)),
  },
  {
    // 3pm, 3.30 p.m., 3 o'clock pm
    firstWords: HOUR_NUMBERS.words,
    afterNumeral: [...MINUTE_SEPARATORS, 'am', 'pm', 'oclock'],
    pattern: `${HOUR}${MINUTE}(?:${O_CLOCK})? ?(${MERIDIEM})`,
    read: ({ 1: hour, 2: minute, 3: meridiem }) => readTime(hour, Number(minute ?? 0), meridiem),
  },
  {
    // 330pm
    afterNumeral: ['am', 'pm'],
    pattern: regex`(\d{1,2})(\d\d)(${MERIDIEM})`,
    read: ({ 1: hour, 2: minute, 3: meridiem }) => readTime(hour, Number(minute), meridiem),
  },
  {
    // 3 o'clock, 3ish
    firstWords: HOUR_NUMBERS.words,
    afterNumeral: [...MINUTE_SEPARATORS, 'oclock', 'ish', '-ish'],
    pattern: `${HOUR}${MINUTE}(?:${O_CLOCK}|-?ish${WORD_END})`,
    read: ({ 1: hour, 2: minute }) => readTime(hour, Number(minute ?? 0)),
  },
  {
    // half past 3
    firstWords: MINUTE_PHRASES.words,
    afterNumeral: ['past'],
    pattern: regex`(${MINUTE_PHRASES.pattern}) ${HOUR}(?:${O_CLOCK})?(?: ?(${MERIDIEM})|\b)`,
    read: ({ 1: phrase, 2: hour, 3: meridiem }) =>
      readTime(hour, readNumber(phrase, MINUTE_PHRASES), meridiem),
  },
  {
    // noon, 12 midnight
    firstWords: NAMED_HOURS.words,
    afterNumeral: [':', ...NAMED_HOURS.words],
    pattern: `(?:12(?::00)? ?)?(${NAMED_HOURS.pattern})${WORD_END}`,
    read: ({ 1: word }) => readNamedClock(readNumber(word, NAMED_HOURS)),
  },
  {
    // in the morning, at night, morning
    firstWords: ['in', 'at', ...DAY_PARTS.words],
    pattern: `(in the |at (?=ni))?(${DAY_PARTS.pattern})${WORD_END}`,
    read: ({ 1: preposition, 2: word }) => ({
      kind: 'dayPart',
      dayPart: readNumber(word, DAY_PARTS),
      position: preposition ? 'besideTime' : 'afterDate',
    }),
  },
  {
    // check in 2 hours before
    firstWords: ['in'],
    afterNumeral: AFTER_COUNT,
    pattern: `(?:in )?${LENGTH} ${NO_DURATION_WORD}${WORD_END}`,
    read: () => null,
  },
  {
    // in 30 min
    firstWords: ['in'],
    pattern: `in ?(?:${APPROXIMATELY} )?${LENGTH}(?: from now)?`,
    read: (match) => ({ kind: 'offset', minutes: readLength(match) }),
  },
  {
    // an hour from now
    firstWords: COUNTS.words,
    afterNumeral: AFTER_COUNT,
    pattern: `${LENGTH} from now${WORD_END}`,
    read: (match) => ({ kind: 'offset', minutes: readLength(match) }),
  },
  {
    // for an hour and a half, 90 min
    firstWords: ['for'],
    afterNumeral: AFTER_COUNT,
    pattern: `(?:for ?(?:${APPROXIMATELY} )?)?${LENGTH}`,
    read: (match) => ({
      kind: 'duration',
      minutes: readLength(match),
      isMarked: match[0].startsWith('for'),
    }),
  },
  {
    // at three
    firstWords: HOUR_NUMBERS.words,
    pattern: `(?<=at )${HOUR}${WORD_END}(?![ -]${NUMBER_IDIOM_WORD}${WORD_END})`,
    read: ({ 1: hour }) => readClock(hour, 0, 'bare', readNumber(hour, HOUR_NUMBERS)),
  },
];
