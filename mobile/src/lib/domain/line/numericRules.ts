/** The rules for dates and times written in digits alone. The first rule that matches wins. */
import { readClock } from './clockValues';
import { readFullDate, readMonthDay } from './dateValues';
import { ENGLISH_CONTEXT } from './en/context';
import { KOREAN_CONTEXT, WORD_END as KOREAN_WORD_END } from './ko/context';
import { WEEKDAYS as KOREAN_WEEKDAYS } from './ko/words';
import { anyOf, regex } from './patterns';
import type { Rule } from './tokens';

const NUMBER = regex`(\d{1,2})`;
const NUMBER_END = regex`(?![.:/]?\d|,\d{3}|%)`;
const NO_RATIO_LABEL = `(?<!${anyOf(KOREAN_CONTEXT.ratioLabel, ENGLISH_CONTEXT.ratioLabel)})`;
const NO_UNIT = `(?!${anyOf('[°$€+=]', KOREAN_CONTEXT.numberUnit, ENGLISH_CONTEXT.numberUnit)})`;
const COMMON_FRACTION = regex`\b(?:1/[2-8]|2/[345]|3/[458]|4/[45])`;
const FRACTION_UNIT = anyOf(KOREAN_CONTEXT.fractionUnit, ENGLISH_CONTEXT.fractionUnit);
const NO_FRACTION_UNIT = `(?!(?<=${COMMON_FRACTION})${FRACTION_UNIT})`;

export const NUMERIC_RULES: Rule[] = [
  {
    firstWords: ['http', 'https', 'www'],
    pattern: regex`(?:https?://|www\.)\S+`,
    read: () => null,
  },
  {
    // 15:00, 15:00:00, 15:00시
    afterNumeral: [':'],
    pattern: regex`${NO_RATIO_LABEL}${NUMBER}:(\d\d)(?::\d\d)?(?![.:]?\d)(?:[시분]${KOREAN_WORD_END})?`,
    read: ({ 1: hour, 2: minute }) => readClock(hour, Number(minute), 'marked'),
  },
  {
    // 3/5, 3/5일
    afterNumeral: ['/'],
    pattern: regex`${NO_RATIO_LABEL}${NUMBER}/${NUMBER}${NUMBER_END}${NO_FRACTION_UNIT}(?:일${KOREAN_WORD_END})?`,
    read: ({ 1: month, 2: day }, today) => readMonthDay(today, Number(month), Number(day)),
  },
  {
    // 2027-03-05, 2027/3/5, 2027. 3. 5., and the date of 2027-03-05T14:00
    afterNumeral: ['-', '/', '.'],
    pattern: regex`(?=\d{4})${NO_RATIO_LABEL}(\d{4})([-/.]) ?${NUMBER}\2 ?${NUMBER}(?!\2?\d)(?:t(?=\d)|\.)?`,
    read: ({ 1: year, 3: month, 4: day }) => readFullDate(Number(year), Number(month), Number(day)),
  },
  {
    // 3/5/2027, 3-5-2027, 3/5/27
    afterNumeral: ['-', '/'],
    pattern: regex`${NUMBER}([-/])${NUMBER}\2(\d{4}|(?<=/)[2-9]\d)(?!\2?\d)`,
    read: ({ 1: month, 3: day, 4: year }) => readFullDate(Number(year), Number(month), Number(day)),
  },
  {
    // 3.5(금): only the weekday tells it from a decimal.
    afterNumeral: ['.'],
    pattern: regex`${NUMBER}\. ?${NUMBER}\.?(?= ?\(${KOREAN_WEEKDAYS.pattern}\))`,
    read: ({ 1: month, 2: day }, today) => readMonthDay(today, Number(month), Number(day)),
  },
  {
    // Phone numbers and codes: 02-12-3456
    afterNumeral: ['-'],
    pattern: regex`\d+(?:-\d+){2,}(?![\d:])`,
    read: () => null,
  },
];

/** Tried at every numeral that no other rule matches: 3 and 3.30, but not 3명 or 3 people. */
export const BARE_NUMBER_RULE: Rule = {
  pattern: regex`${NUMBER}(?:\.(\d\d))?${NUMBER_END}${NO_UNIT}`,
  read: ({ 1: hour, 2: minute }) => readClock(hour, Number(minute ?? 0), 'bare'),
};
