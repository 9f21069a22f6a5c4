/** Rewrites English and Korean number words as digits, so that claim rules read digits only. */
import { defineLexicon, regex, type Lexicon } from '@/lib/domain/line/patterns';

/** Gives each synonym list the value `first + index * step`. */
function defineSequence(synonymLists: string, first: number, step = 1): Lexicon {
  const rows = synonymLists
    .split(' ')
    .map((words, index) => [words, first + index * step] as const);
  return defineLexicon(Object.fromEntries(rows));
}

const ONES = defineSequence('one two three four five six seven eight nine', 1);
const TEENS = defineSequence(
  'ten eleven twelve thirteen fourteen fifteen sixteen seventeen eighteen nineteen',
  10,
);
const TENS = defineSequence('twenty thirty forty fifty sixty seventy eighty ninety', 20, 10);
/** "First" and "second" mostly order a story and count nothing. */
const ORDINALS = defineSequence('third fourth fifth sixth seventh eighth ninth tenth', 3);
const DAY_COUNTS = defineSequence('이틀 사흘 나흘 닷새 엿새', 2);
const NATIVE_ONES = defineSequence('한,하나 두,둘 세,셋,석 네,넷,넉 다섯 여섯 일곱 여덟 아홉', 1);
const NATIVE_TENS = defineSequence('열 스물,스무 서른 마흔 쉰 예순 일흔 여든 아흔', 10, 10);
const SINO_ONES = defineSequence('일 이 삼 사 오 육 칠 팔 구', 1);
const SINO_TENS = defineSequence('십 이십 삼십 사십 오십 육십 칠십 팔십 구십', 10, 10);
const LEXICONS = [ONES, TEENS, TENS, NATIVE_ONES, NATIVE_TENS, SINO_ONES, SINO_TENS];

/** Matches where a Korean word ends or continues with a particle. */
export const KOREAN_WORD_END =
  '(?=[^가-힣]|$|[을를이가은는도의에엔과와만씩째나로쯤경께간뿐였입인]|으로|부터|까지|정도|정각|동안|무렵|밖에|예요)';

const COUNTER = `(?:시간|시|시반|장|컷|가지|개|건|번|차례|명|잔|권|편|곳|군데|바퀴|그릇|마리|곡|끼)${KOREAN_WORD_END}`;
const SINO_COUNTER = `(?:분|킬로미터|킬로|페이지)${KOREAN_WORD_END}`;
const HOUR_WORD = `(?:${ONES.pattern}|ten|eleven|twelve)`;
const MINUTE_WORDS = `(?:${TENS.pattern}(?:[ -]${ONES.pattern})?|${TEENS.pattern})`;

function sumWords(...words: (string | undefined)[]): number {
  const values = words.flatMap((word) => LEXICONS.map((lexicon) => lexicon.getValue(word) ?? 0));
  return values.reduce((sum, value) => sum + value, 0);
}

/** `rewrite` receives the first two capture groups. */
function defineRewrite(
  pattern: string,
  rewrite: (first: string, second: string) => string | number,
) {
  const expression = new RegExp(pattern, 'g');
  return (text: string) =>
    text.replace(expression, (_, first: unknown, second: unknown) =>
      String(rewrite(readGroup(first), readGroup(second))),
    );
}

/** `replace` passes undefined for an unmatched group, and the match's offset after the last group. */
function readGroup(argument: unknown): string {
  return typeof argument === 'string' ? argument : '';
}

/** Applied in order. */
const REWRITES = [
  // Idioms that state no number.
  defineRewrite(
    regex`\b(?:one[ -](?:by|on|to)[ -]one|one \w+ (?:after|at a)|two of us)\b`,
    () => '',
  ),
  // 함께 한 시간 is "time spent together"; without its first space it holds no numeral.
  defineRewrite('(?<=함께|같이) 한(?= 시간)', () => '한'),

  defineRewrite(regex`\b(?:twice|a couple of times)\b`, () => '2 times'),
  defineRewrite(regex`\ba (?:couple|pair) of\b`, () => 2),
  defineRewrite(regex`\b(half )?a dozen\b`, (half) => (half ? 6 : 12)),
  defineRewrite(regex`\ba single\b`, () => 1),
  defineRewrite(regex`\b(${ORDINALS.pattern})(?= )`, (word) => `${ORDINALS.getValue(word)}th`),
  defineRewrite(regex`\bzero\b`, () => 0),
  defineRewrite(regex`\b(?:half an |half[ -])hour\b`, () => '30 minutes'),
  defineRewrite(regex`\ban(?= hour\b)|\ba(?= hundred\b)`, () => 1),
  defineRewrite(
    regex`\b(${HOUR_WORD})[ -]oh?[ -](${ONES.pattern})\b`,
    (hour, minute) => `${hour}:0${sumWords(minute)}`,
  ),
  defineRewrite(
    regex`\b(${HOUR_WORD})[ -](?=${MINUTE_WORDS}\b)(?!${MINUTE_WORDS}[ -]minute)`,
    (hour) => `${hour}:`,
  ),
  defineRewrite(regex`\b(${TENS.pattern})(?:[ -](${ONES.pattern}))?\b`, sumWords),
  defineRewrite(regex`\b(${TEENS.pattern}|${ONES.pattern})\b`, (word) => sumWords(word)),
  defineRewrite(
    regex`\b(\d) hundred(?: (?:and )?(\d\d?)\b)?`,
    (hundreds, rest) => Number(hundreds) * 100 + Number(rest),
  ),
  defineRewrite(regex`(?<=\d),(?=\d{3}\b)`, () => ''),

  defineRewrite(`(${DAY_COUNTS.pattern})`, (word) => `${DAY_COUNTS.getValue(word)}일`),
  defineRewrite('(?<![가-힣])반 ?시간', () => '30분'),
  defineRewrite(`(?<![가-힣])백(?= ?${COUNTER})`, () => 100),
  // Most Korean numerals are also ordinary words (한 일, 열쇠, 이 분), so they need a counter.
  defineRewrite(`(?<![가-힣])(${NATIVE_TENS.pattern}) ?(${NATIVE_ONES.pattern})`, sumWords),
  defineRewrite(
    `(?<![가-힣])(?!쉰 시간)(${NATIVE_TENS.pattern}|${NATIVE_ONES.pattern})(?= ?${COUNTER})`,
    (word) => sumWords(word),
  ),
  defineRewrite(
    `(?<![가-힣])(다섯|여섯|일곱|여덟|아홉|[두세](?= (?!사람|손|눈|발))|둘(?= 다|[을은.,]|$)|(?:하나(?![씩도])|셋|넷)${KOREAN_WORD_END})`,
    (word) => sumWords(word),
  ),
  defineRewrite(
    `(?<![가-힣])(${SINO_TENS.pattern})(${SINO_ONES.pattern})?(?= ?${SINO_COUNTER})`,
    sumWords,
  ),
  defineRewrite(
    `(?<![가-힣])(?!이 분|이 페이지)(${SINO_ONES.pattern})(?= ?${SINO_COUNTER})`,
    (word) => sumWords(word),
  ),
];

/** Also folds letter case, character width, dashes, spaces and the dots of `a.m.`. */
export function normalizeNumerals(text: string): string {
  const foldedText = text
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[‐-―−~〜]/g, '-')
    .replace(/[‘’]/g, "'")
    .replace(/(?<![a-z])([ap])\. ?m\b\.?/g, '$1m')
    .replace(/\s+/g, ' ');
  return REWRITES.reduce((rewrittenText, rewrite) => rewrite(rewrittenText), foldedText);
}
