/** Patterns for the English text around a date or a time. */
import { anyOf, anyWord, regex } from '@/lib/domain/line/patterns';
import type { RangeForm } from '@/lib/domain/line/tokens';
import {
  AMBIGUOUS_UNIT,
  COUNTED_NOUN,
  NUMBER_LABEL,
  RATIO_LABEL,
  STREET_WORD,
  UNIT,
} from './lookAlikes';
import { NAMED_HOURS } from './words';

export const LETTER = '[a-zÀ-ɏ_]';
export const WORD_START = `(?<!${LETTER})`;
/** A possessive, a file name or an address such as `monday.com` continues the word. */
export const WORD_END = `(?!${LETTER}|['.@][a-z])`;

// A lookbehind runs right to left, so this rejects other text before a long word list is tried.
const AFTER_LETTER = '(?<=[a-z])';

export const APPROXIMATELY = anyWord('around, about, approx');

// In `stop by tomorrow` and `put the oven on tomorrow` the preposition belongs to the verb.
const PHRASAL_VERB = anyOf(
  anyWord('stop by, drop by, come by, swing by, pop by, log on, try on'),
  '(?:put|turn|switch) (?:[a-z]+ ){0,2}on(?= to| tmr| in )',
);
const PREPOSITION = anyWord('at, on, from, to, until, till, til, by, for, around, between');
const UNTIL = anyWord("until, till, til, 'til");

// `weeks 2-4`, but not `in 3 weeks 2-4`
const PERIOD_LABEL = regex`(?<!in \w{1,6} |next |this )(?:weeks?|days) `;
const STREET_NAME = `(?: (?!${PREPOSITION} |in |near )[a-z]+){1,2} ${STREET_WORD}`;

const RANGE_FORMS: RangeForm[] = [
  { between: ` ?${anyOf('to', 'through', 'thru', UNTIL)} ?(?:${APPROXIMATELY} )?` },
  { before: 'between ', between: ' ?(?:and|&) ?' },
  { between: ` [^,()]+ ${UNTIL} `, isDetached: true },
];

function buildHint(wordList: string): string {
  return `${WORD_START}${anyWord(wordList)}(?!${LETTER})`;
}

export const ENGLISH_CONTEXT = {
  leadingWords: anyOf(
    `${WORD_START}${PREPOSITION}(?<!${PHRASAL_VERB})${AFTER_LETTER} ?(?:${APPROXIMATELY} |~)?`,
    regex`${WORD_START}${APPROXIMATELY} (?=\d)`,
    '@ ?',
  ),
  trailingWords: `(?:[ -]?ish| sharp)${WORD_END}`,
  rangeForms: RANGE_FORMS,
  // One or two letters joined to a number make a code, such as `B2`.
  numberLabel:
    WORD_START +
    anyOf(regex`${NUMBER_LABEL}${AFTER_LETTER}\.? ?`, PERIOD_LABEL, '(?!at|to)[a-z]{1,2}'),
  numberUnit: anyOf(regex`(?!to ?\d|-${NAMED_HOURS.pattern})-?[a-z]`, ` ${UNIT}${WORD_END}`),
  countedNoun: ` ${anyOf(COUNTED_NOUN, AMBIGUOUS_UNIT)}${WORD_END}`,
  streetName: `${STREET_NAME}${WORD_END}`,
  ratioLabel: `${WORD_START}${RATIO_LABEL}${AFTER_LETTER} ?`,
  fractionUnit: ` ?${anyOf(UNIT, AMBIGUOUS_UNIT)}${WORD_END}`,
  eveningWord: buildHint('dinner, drinks, supper, evening, night'),
  morningWord: buildHint('breakfast, wake, wakeup, morning'),
  /** Needs the date after it to make sense: `every monday`. */
  datePrefix: `${WORD_START}(?:every|every other|each) `,
  /** Before a bare number, makes it a time. */
  timeMarker: anyOf(`${WORD_START}(?<!look(?:ing|ed)? )at ?(?:${APPROXIMATELY} |~)?`, '@ ?'),
};
