/** Reads clock times, durations and parts of the day, in English and Korean. */
import { MINUTES_PER_DAY, MINUTES_PER_HOUR, NOON_MIN } from '@/lib/domain/days';
import { regex } from '@/lib/domain/line/patterns';
import { defineClaimRule, PHRASE_END, type Claim, type ClaimRule, type Fact } from './claim';
import { findDayPart, isInDayPart } from './dayParts';
import { KOREAN_WORD_END } from './numerals';

const HOUR = regex`(?<![\d:.])(?<hour>2[0-4]|[01]?\d)(?!\d)`;
const AMOUNT = regex`(?<![\d.])(?<amount>\d+(?:\.\d+)?)`;
const KOREAN_DAY_PART = '(?<![가-힣])(?<prefix>새벽|오전|아침|낮|오후|저녁|밤)';
const PREFIX = `(?:${KOREAN_DAY_PART} ?)?`;
const SUFFIX = regex` ?(?:in the |this |that |at )?(?<suffix>am|pm|morning|afternoon|evening|(?:to)?night)\b`;
/** In "9:00 morning run" the word belongs to a title, not to the time. */
const OPTIONAL_SUFFIX = `(?:(?! (?:morning|afternoon|evening|night))${SUFFIX})?`;
const TIME_PREPOSITION = regex`\b(?:at|by|until|till|from|before|after|between|around)(?: about)? `;
const KOREAN_MINUTES = regex`(?: ?(?<half>반)${KOREAN_WORD_END}| ?(?<minute>\d\d?) ?분)`;
const RELATIVE = `(?<relative> (?:later|earlier|after|before|apart)| ?(?:뒤|후|전)${KOREAN_WORD_END})?`;
const MINUTE_WORDS: Partial<Record<string, number>> = { quarter: 15, half: 30 };

type TimeGroups = Partial<Record<'hour' | 'minute' | 'half' | 'prefix' | 'suffix', string>>;

function readMinutes({ minute = '0', half }: TimeGroups): number {
  return half ? MINUTES_PER_HOUR / 2 : (MINUTE_WORDS[minute] ?? Number(minute));
}

/** An hour from 1 to 12 has both readings, unless a part of the day or a leading zero selects one. */
function readTime(groups: TimeGroups, offsetMin = readMinutes(groups)): Claim {
  const { hour = '', prefix, suffix } = groups;
  const dayPart = findDayPart(suffix ?? prefix);
  const hourMin = Number(hour) * MINUTES_PER_HOUR;
  const is24Hour = hourMin > NOON_MIN || (hour.startsWith('0') && !dayPart);
  return (is24Hour ? [hourMin] : [hourMin, hourMin + NOON_MIN])
    .filter((minute) => !dayPart || isInDayPart(minute % MINUTES_PER_DAY, dayPart))
    .map((minute): Fact => `time:${(minute + offsetMin + MINUTES_PER_DAY) % MINUTES_PER_DAY}`);
}

/** With no preposition, the number may belong to a title: "read chapter 3 in the morning". */
function readTimeOrTitleNumber(groups: TimeGroups): Claim {
  return [...readTime(groups), `titleNumber:${Number(groups.hour)}`];
}

function readDuration(durationMin: number, relativeWord: string | undefined): Claim {
  const duration: Fact = `duration:${durationMin}`;
  return relativeWord ? [duration, `interval:${durationMin}`] : [duration];
}

/** Applied in order: a longer phrase comes before the phrases that it contains. */
export const TIME_RULES: ClaimRule[] = [
  // half past 3, 10 minutes past 9
  defineClaimRule(
    regex`\b(?<minute>half|quarter|\d\d?)(?: minutes?)?[ -](?:past|after) ${HOUR}(?!:)${OPTIONAL_SUFFIX}`,
    (groups) => readTime(groups),
  ),
  // quarter to 4, at 10 to 5
  defineClaimRule(
    regex`\b(?<minute>quarter|(?<=\b(?:at|by|until|around) )(?:5|10|20|25))(?: minutes)? to ${HOUR}(?!:)${OPTIONAL_SUFFIX}`,
    (groups) => readTime(groups, -readMinutes(groups)),
  ),
  // The start of 2-4 pm and of 2-4시
  defineClaimRule(
    regex`${PREFIX}${HOUR} ?(?:-|to) ?(?=[\d:]{1,5} ?(?:[ap]m\b|시(?!간)))`,
    (groups) => readTime(groups),
  ),
  // 오후 3시 반, 3시 10분 전
  defineClaimRule(
    `${PREFIX}${HOUR} ?시(?!간)(?:${KOREAN_MINUTES}(?<before> ?전${KOREAN_WORD_END})?|${KOREAN_WORD_END})`,
    (groups) => [
      ...readTime(groups),
      ...(groups.before ? readTime(groups, -readMinutes(groups)) : []),
    ],
  ),
  // 15:00, 3:30 pm, 3.30 pm
  defineClaimRule(
    regex`${PREFIX}${HOUR}(?::|\.(?=\d\d ?[ap]m\b)|(?<=${TIME_PREPOSITION}\d\d?)\.)(?<minute>\d\d)(?!\d)${OPTIONAL_SUFFIX}`,
    (groups) => readTime(groups),
  ),
  // 3 pm, 3 o'clock in the afternoon
  defineClaimRule(regex`${HOUR}(?: ?o'? ?clock|(?= ?[ap]m\b))${OPTIONAL_SUFFIX}`, (groups) =>
    readTime(groups),
  ),
  // 2 and a half hours, 1 hour 30 minutes
  defineClaimRule(
    regex`${AMOUNT}(?<half> and a half)?[ -]?(?:hours?|hrs?|h)\b(?:(?<trailingHalf> and a half)|(?: and)? (?<minute>\d\d?) ?min(?:ute)?s?\b)?${RELATIVE}`,
    ({ amount, half, trailingHalf, minute, relative }) =>
      readDuration(
        Number(amount) * MINUTES_PER_HOUR + readMinutes({ minute, half: half ?? trailingHalf }),
        relative,
      ),
  ),
  defineClaimRule(`${AMOUNT} ?시간${KOREAN_MINUTES}?${RELATIVE}`, (groups) =>
    readDuration(Number(groups.amount) * MINUTES_PER_HOUR + readMinutes(groups), groups.relative),
  ),
  defineClaimRule(regex`${AMOUNT}[ -]?(?:min(?:ute)?s?\b|분(?!기))${RELATIVE}`, (groups) =>
    readDuration(Number(groups.amount), groups.relative),
  ),
  // The end of from 2 to 4, and of between 2 and 4
  defineClaimRule(
    regex`(?<=(?:from \d\d?|§ ?) to |between (?:\d\d?| § ?) and )${HOUR}(?:${SUFFIX}|${PHRASE_END})`,
    (groups) => readTime(groups),
  ),
  // at 3, at 7 in the evening
  defineClaimRule(`${TIME_PREPOSITION}${HOUR}(?:${SUFFIX}|(?! of)${PHRASE_END})`, (groups) =>
    readTime(groups),
  ),
  // Either end of 12-1
  defineClaimRule(regex`(?:(?<=\d-)|(?=\d\d?-\d))${HOUR}`, readTimeOrTitleNumber),
  // 3 in the morning
  defineClaimRule(`${HOUR}(?= (?:in the|this|at) )(?=${SUFFIX})`, (groups) => [
    ...readTimeOrTitleNumber(groups),
    `entrySubtotal:${Number(groups.hour)}`,
  ]),
  // "Before noon" is true of any morning, so it states no time.
  defineClaimRule(
    regex`(?:12 )?(?<!(?:before|after|by|past|towards?) )(?:\b(?:(?<noon>noon)|midnight)\b|(?:(?<koreanNoon>정오)|자정)(?![이을가를]? ?(?:전|이전|넘|지나|가까)))`,
    ({ noon, koreanNoon }) => [`time:${(noon ?? koreanNoon) ? NOON_MIN : 0}`],
  ),
];

/** Applied last, because the other rules use a part of the day as context. */
export const DAY_PART_RULE = defineClaimRule(
  regex`(?:\b(?:in the|this|at) |\b(?=tonight))(?<suffix>morning|afternoon|evening|(?:to)?night)\b|${KOREAN_DAY_PART}(?=[에엔]|부터)`,
  ({ prefix, suffix }) => [`dayPart:${findDayPart(suffix ?? prefix)?.name}`],
);
