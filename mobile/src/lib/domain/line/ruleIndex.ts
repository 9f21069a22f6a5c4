/** The rules of both languages, compiled and indexed by the text that they can start with. */
import { LETTER } from './en/context';
import { ENGLISH_DATE_RULES } from './en/dateRules';
import { ENGLISH_TIME_RULES } from './en/timeRules';
import { KOREAN_DATE_RULES } from './ko/dateRules';
import { KOREAN_TIME_RULES } from './ko/timeRules';
import { BARE_NUMBER_RULE, NUMERIC_RULES } from './numericRules';
import { anyByInitial, anyOf, DIGITS, regex } from './patterns';
import type { Rule } from './tokens';

interface CompiledRule {
  wordKeys: Set<string>;
  /** The characters that can follow the numeral at the start of a match. */
  numeralKeys: Set<string>;
  pattern: RegExp;
  read: Rule['read'];
}

type RuleIndex = Map<string, CompiledRule[]>;

const LATIN_WORD = /^[a-z]+/;

const RULES = [
  ...KOREAN_DATE_RULES,
  ...KOREAN_TIME_RULES,
  ...ENGLISH_DATE_RULES,
  ...ENGLISH_TIME_RULES,
  ...NUMERIC_RULES,
].map(compileRule);

const ANY_NUMERAL_RULES = [compileRule(BARE_NUMBER_RULE)];

/** A Latin phrase is indexed by its first word, and any other phrase whole. */
function toWordKey(phrase: string): string {
  return LATIN_WORD.exec(phrase)?.[0] ?? phrase;
}

function compileRule({ firstWords = [], afterNumeral = [], pattern, read }: Rule): CompiledRule {
  return {
    wordKeys: new Set(firstWords.map(toWordKey)),
    numeralKeys: new Set(afterNumeral.map((word) => word.charAt(0))),
    pattern: new RegExp(pattern, 'y'),
    read,
  };
}

function indexRules(getKeys: (rule: CompiledRule) => Set<string>): RuleIndex {
  const index: RuleIndex = new Map();
  for (const rule of RULES) {
    for (const key of getKeys(rule)) index.set(key, [...(index.get(key) ?? []), rule]);
  }
  return index;
}

/** Korean is matched without word boundaries, so the rules for `낼` also apply at `낼모레`. */
function addPrefixRules(index: RuleIndex): void {
  for (const [key, rules] of index) {
    if (LATIN_WORD.test(key)) continue;
    for (let length = 1; length < key.length; length++) {
      const prefixRules = index.get(key.slice(0, length));
      if (!prefixRules) continue;
      rules.push(...prefixRules.filter((rule) => !rules.includes(rule)));
      rules.sort((first, second) => RULES.indexOf(first) - RULES.indexOf(second));
    }
  }
}

function buildCharacterClass(keys: string[], index: number): string {
  return `[${[...new Set(keys.map((key) => key.charAt(index)))].join('')}]`;
}

/** Character classes, which an interpreter tests fastest, reject most text before the keys. */
function buildCandidatePattern(wordKeys: string[]): string {
  const latinKeys = wordKeys.filter((key) => LATIN_WORD.test(key));
  const otherKeys = wordKeys.filter((key) => !LATIN_WORD.test(key));
  const singleKeys = otherKeys.filter((key) => key.length === 1);
  const unspacedKeys = otherKeys.map((key) => key.replace(' ', ''));

  const firstCharacter = buildCharacterClass([...DIGITS, ...wordKeys], 0);
  const restOfNumeral = regex`(?<=\d)\d*(?= ?(.?))(?:[.:/]\d+|,\d{3})*`;
  const notInsideLatinWord = `(?<!(?:${LETTER}|#)[a-z])`;
  const mayStartKey = anyOf(
    `(?= ?${buildCharacterClass(unspacedKeys, 1)})`,
    `(?<=${buildCharacterClass([...singleKeys, ...latinKeys], 0)})`,
  );
  const key = anyOf(
    `(?![a-z])${anyByInitial(otherKeys)}`,
    `(?=[a-z])${anyByInitial(latinKeys)}(?!${LETTER})`,
  );
  // The first character is already consumed, so the key is matched from one character back.
  const captureKey = `(?<=(?=(${key})).)`;
  return firstCharacter + anyOf(restOfNumeral, notInsideLatinWord + mayStartKey + captureKey);
}

const RULES_BY_WORD = indexRules(({ wordKeys }) => wordKeys);
addPrefixRules(RULES_BY_WORD);

const RULES_AFTER_NUMERAL = indexRules(({ numeralKeys }) => numeralKeys);
for (const rules of RULES_AFTER_NUMERAL.values()) rules.push(...ANY_NUMERAL_RULES);

/**
 * Matches what to skip if no rule applies: a whole numeral, so that the `5` of `1.5` starts nothing,
 * or a word key's first character. Group 1 is the character after the first digits; 2 is the key.
 */
export const CANDIDATE_PATTERN = buildCandidatePattern([...RULES_BY_WORD.keys()]);

/** The rules to try at a match of `CANDIDATE_PATTERN`, in order. */
export function getRules({ 1: numeralKey, 2: wordKey = '' }: RegExpExecArray): CompiledRule[] {
  return numeralKey === undefined
    ? (RULES_BY_WORD.get(wordKey) ?? [])
    : (RULES_AFTER_NUMERAL.get(numeralKey) ?? ANY_NUMERAL_RULES);
}
