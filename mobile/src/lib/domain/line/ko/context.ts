/** Patterns for the Korean text around a date or a time. */
import { anyOf, anyWord, regex } from '@/lib/domain/line/patterns';
import type { RangeForm } from '@/lib/domain/line/tokens';
import {
  ADDRESS_LABEL,
  COUNTER_LOOK_ALIKE,
  FRACTION_UNIT,
  HINT_LOOK_ALIKE,
  JOINED_COUNTER,
  NUMBER_LABEL,
  RATIO_LABEL,
  SPACED_COUNTER,
  SUFFIX_LOOK_ALIKE,
  WORD_AFTER_SUFFIX,
} from './lookAlikes';
import { DAY_PARTS, NATIVE_NUMBERS } from './words';

/** Particles that are read even when the title follows without a space. */
const CLEAR_PARTICLE = anyWord('에, 에는, 부터, 까지, 쯤, 즈음, 정각, 사이');
/** Particles that start many other words, so they count only at the end of a word. */
const FINAL_PARTICLE = anyWord('경, 동안, 에서, 부턴, 까진, 무렵');
/** Particles that are also words, so they count only when joined and at the end of a word. */
const JOINED_PARTICLE = anyWord('은, 는, 도, 엔, 날, 께, 로, 으로, 의');
const CASE_PARTICLE = anyWord(
  `이, 가, 을, 를, 만, 씩, 이서, 이랑, 랑, 이나, 이후, 전, 입니다, 이다, 이야`,
);

const WORD_START = '(?<![가-힣])';
const NO_SYLLABLE = '(?![가-힣])';
const NO_LOOK_ALIKE = `(?!(?=${SUFFIX_LOOK_ALIKE})(?!.${WORD_AFTER_SUFFIX}))`;
const OTHER_PARTICLE = anyOf(FINAL_PARTICLE, JOINED_PARTICLE, CASE_PARTICLE);

/** Asserts that only particles remain of the current word. */
export const WORD_END = `(?=${NO_SYLLABLE}|${CLEAR_PARTICLE}|${OTHER_PARTICLE}(?:${NO_SYLLABLE}|에))`;

/** Matches `suffix` as its own word, or joined to the text before it unless it starts a look-alike. */
export function buildSuffix(suffix: string): string {
  return anyOf(` ${suffix}${WORD_END}`, `(?=${suffix})${NO_LOOK_ALIKE}${suffix}`);
}

export const LATER = buildSuffix(anyWord('후, 뒤, 있다가'));

const PARTICLE = anyOf(
  ` ?${FINAL_PARTICLE}${WORD_END}`,
  buildSuffix(CLEAR_PARTICLE),
  `${JOINED_PARTICLE}${WORD_END}`,
);

const APPROXIMATELY = '(?: ?[쯤경])?';

const RANGE_FORMS: RangeForm[] = [
  { between: `${APPROXIMATELY} ?(?:에서)?부터 ?(?:[~-] ?)?` },
  // `3시에서 5시로` moves an appointment.
  { between: `${APPROXIMATELY} ?에서 ?`, after: `(?!으?로${NO_SYLLABLE})` },
  {
    between: `${anyWord('와, 과, 랑, 이랑, 하고')}? ?`,
    after: ' ?(?:사이|까지)',
    needsMarkedStart: true,
  },
  { between: ' ?부터 [^,()]+ ', after: ' ?까지', isDetached: true },
];

function buildHint(wordList: string): string {
  return `${WORD_START}(?!${HINT_LOOK_ALIKE})${anyWord(wordList)}`;
}

export const KOREAN_CONTEXT = {
  trailingWords: `${PARTICLE}{1,3}`,
  rangeForms: RANGE_FORMS,
  numberLabel: anyOf(`${NUMBER_LABEL} ?`, regex`${ADDRESS_LABEL} ?(?=\d+-)`),
  numberUnit: anyOf(
    `(?!${COUNTER_LOOK_ALIKE}|부터)${anyOf(JOINED_COUNTER, SPACED_COUNTER)}`,
    ` ${SPACED_COUNTER}${WORD_END}`,
  ),
  ratioLabel: `${RATIO_LABEL} ?`,
  fractionUnit: ` ?${FRACTION_UNIT}${WORD_END}`,
  eveningWord: anyOf(buildHint('저녁, 회식, 팀회식, 술, 야식'), `${buildHint('밤')}${WORD_END}`),
  morningWord: buildHint('아침, 기상, 조식, 새벽'),
  /** Needs the date before it to make sense: `월요일마다`, `어제자`. */
  dateSuffix: anyOf(' ?마다', `자${WORD_END}`),
  /** Ends a word, so that a date word may follow without a space. */
  closingParticle: anyWord('부터, 에서, 에, 는, 랑, 한테'),
  /** The start of a time, which shows that the word joined to it is a date word or a day part. */
  timeStart: regex`${DAY_PARTS.pattern}?(?:\d{1,2}[시:~-]|${NATIVE_NUMBERS.pattern}시)`,
};
