/** The rules for Korean times and durations. The first rule that matches wins. */
import { MINUTES_PER_HOUR } from '@/lib/domain/days';
import { readClock, readNamedClock } from '@/lib/domain/line/clockValues';
import { anyOf, anyWord, combineWords, readNumber, regex } from '@/lib/domain/line/patterns';
import type { Rule } from '@/lib/domain/line/tokens';
import { buildSuffix, LATER, WORD_END } from './context';
import { DAY_PARTS, MINUTE_NUMBERS, NAMED_HOURS, NATIVE_NUMBERS } from './words';

const HALF_HOUR_MINUTES = MINUTES_PER_HOUR / 2;

const HALF = `(${buildSuffix('반')})`;
// `2분기` is a quarter of the year.
const MINUTE_UNIT = regex` ?분(?!(?<=\b[1-4]분)기)`;

const HOUR = regex`(\d{1,2}|${NATIVE_NUMBERS.pattern})`;
const HOUR_UNIT = anyOf(buildSuffix('시'), ' 시(?=반)');
// `3시 90분` is a start and a duration, and `3시30` omits the unit.
const MINUTE = anyOf(
  regex` ?(?!90)(\d{1,2}|${MINUTE_NUMBERS.pattern})${MINUTE_UNIT}(?! ?동안)`,
  regex`([0-5]\d)(?![\da-z:/.])${WORD_END}`,
);

const ALWAYS_OPEN_WORD =
  anyWord(`편의점, 마트, 약국, 카페, 헬스장, 빨래방, 찜질방, 사우나, 동물병원,
  식당, 국밥, 해장국, 영업, 운영`);
const NOT_ALWAYS_OPEN = `(?!24(?<![~-]24)시간? ?${ALWAYS_OPEN_WORD})`;

const LENGTH_START = {
  firstWords: [
    ...combineWords(NATIVE_NUMBERS.words, ['시간']),
    ...combineWords(MINUTE_NUMBERS.words, ['분']),
  ],
  afterNumeral: ['시간', '분'],
};
const HOURS = regex`(\d{1,3}(?:\.\d)?|${NATIVE_NUMBERS.pattern}) ?시간${HALF}?`;
const MINUTES = regex`(\d{1,3}|${MINUTE_NUMBERS.pattern})${MINUTE_UNIT}`;
/** Hours, minutes or both, unless they end a range such as `2~3시간`. */
const LENGTH = regex`(?<!\d[~-])${NOT_ALWAYS_OPEN}(?:${HOURS})?(?: ?${MINUTES})?(?<=[간반분])(?: ?(?:쯤|정도|가량))?`;
const DURATION_MARKER = anyOf(' ?동안', `[간만]${WORD_END}`);
const NO_DURATION_WORD = anyOf(
  ` ?${anyWord('마다, 간격, 거리, 짜리, 씩, 일찍, 늦게, 먼저, 이내, 이상, 이후, 안에, 단위, 지각, 연장')}`,
  ` ?전${WORD_END}`,
);

function readLength({ 1: hours, 2: half, 3: minutes }: RegExpExecArray): number {
  return (
    Math.round(readNumber(hours, NATIVE_NUMBERS) * MINUTES_PER_HOUR) +
    (half ? HALF_HOUR_MINUTES : 0) +
    readNumber(minutes, MINUTE_NUMBERS)
  );
}

export const KOREAN_TIME_RULES: Rule[] = [
  {
    // 3시, 세시 반, 3시 20분
    firstWords: combineWords(NATIVE_NUMBERS.words, ['시']),
    afterNumeral: ['시'],
    pattern: `${NOT_ALWAYS_OPEN}${HOUR}${HOUR_UNIT}(?:${HALF}|${MINUTE})?`,
    read: ({ 1: hour, 2: half, 3: minuteWithUnit, 4: minuteWithoutUnit }) => {
      const minute = half
        ? HALF_HOUR_MINUTES
        : readNumber(minuteWithUnit ?? minuteWithoutUnit, MINUTE_NUMBERS);
      return readClock(hour, minute, 'marked', readNumber(hour, NATIVE_NUMBERS));
    },
  },
  {
    // 정오
    firstWords: NAMED_HOURS.words,
    pattern: NAMED_HOURS.pattern,
    read: ({ 0: word }) => readNamedClock(readNumber(word, NAMED_HOURS)),
  },
  {
    // 오후
    firstWords: DAY_PARTS.words,
    pattern: DAY_PARTS.pattern,
    read: ({ 0: word }) => ({
      kind: 'dayPart',
      dayPart: readNumber(word, DAY_PARTS),
      position: 'beforeTime',
    }),
  },
  {
    // 30분 뒤
    ...LENGTH_START,
    pattern: `${LENGTH}${LATER}`,
    read: (match) => ({ kind: 'offset', minutes: readLength(match) }),
  },
  { ...LENGTH_START, pattern: `${LENGTH}${NO_DURATION_WORD}`, read: () => null },
  {
    // 1시간 반 동안
    ...LENGTH_START,
    pattern: `${LENGTH}(${DURATION_MARKER})?`,
    read: (match) => ({
      kind: 'duration',
      minutes: readLength(match),
      isMarked: match.at(-1) !== undefined,
    }),
  },
];
