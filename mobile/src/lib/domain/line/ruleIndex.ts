/** The rules of both languages, compiled and indexed by the text that they can start with. */
import { LETTER } from './en/context';
import { ENGLISH_DATE_RULES } from './en/dateRules';
import { ENGLISH_TIME_RULES } from './en/timeRules';
import { KOREAN_DATE_RULES } from './ko/dateRules';
import { KOREAN_TIME_RULES } from './ko/timeRules';
import { BARE_NUMBER_RULES, NUMERIC_RULES } from './numericRules';
import { anyOf, regex } from './patterns';
import type { Rule } from './tokens';

interface CompiledRule {
  pattern: RegExp;
  read: Rule['read'];
}

type RuleIndex = Map<string, CompiledRule[]>;

const RULES = [
  ...KOREAN_DATE_RULES,
  ...KOREAN_TIME_RULES,
  ...ENGLISH_DATE_RULES,
  ...ENGLISH_TIME_RULES,
  ...NUMERIC_RULES,
];

const ANY_NUMERAL_RULES = BARE_NUMBER_RULES.map(compileRule);

const LATIN_WORD = /^[a-z]+/;

function compileRule({ pattern, read }: Rule): CompiledRule {
  return { pattern: new RegExp(pattern, 'y'), read };
}

/** A Latin word is indexed whole, and any other by its first two characters. */
function toWordKey(word: string): string {
  return LATIN_WORD.exec(word)?.[0] ?? word.slice(0, 2);
}

function addToIndex(index: RuleIndex, keys: string[], rule: CompiledRule): void {
  for (const key of new Set(keys)) index.set(key, [...(index.get(key) ?? []), rule]);
}

function indexRules(): { byWord: RuleIndex; byCharacterAfterNumeral: RuleIndex } {
  const byWord: RuleIndex = new Map();
  const byCharacterAfterNumeral: RuleIndex = new Map();
  for (const rule of RULES) {
    const { firstWords = [], afterNumeral = [] } = rule;
    const compiledRule = compileRule(rule);
    addToIndex(byWord, firstWords.map(toWordKey), compiledRule);
    addToIndex(
      byCharacterAfterNumeral,
      afterNumeral.map((word) => word.charAt(0)),
      compiledRule,
    );
  }
  for (const rules of byCharacterAfterNumeral.values()) rules.push(...ANY_NUMERAL_RULES);
  return { byWord, byCharacterAfterNumeral };
}

function buildCharacterClass(keys: string[], index: number): string {
  return `[${[...new Set(keys.map((key) => key.charAt(index)))].join('')}]`;
}

/** The pattern starts with one character class, which an interpreter rejects fastest. */
function buildCandidatePattern(wordKeys: string[]): string {
  const latinKeys = wordKeys.filter((key) => LATIN_WORD.test(key));
  const otherKeys = wordKeys.filter((key) => !LATIN_WORD.test(key));
  const singleKeys = otherKeys.filter((key) => key.length === 1);
  const spacedKeys = otherKeys.filter((key) => key.endsWith(' '));
  const pairKeys = otherKeys.filter((key) => key.trim().length === 2);

  const firstCharacter = buildCharacterClass([...'0123456789', ...wordKeys], 0);
  const restOfNumeral = regex`(?<=\d)\d*(?= ?(.?))`;
  // The first letter is already consumed, so the key is matched from one character back.
  const latinKey = `(?<!${LETTER}|#)${anyOf(...latinKeys)}(?!${LETTER})`;
  const restOfLatinWord = `(?<=(?=${latinKey})[a-z])[a-z]*`;
  const restOfOtherKey = anyOf(
    `(?<=${buildCharacterClass(singleKeys, 0)})`,
    buildCharacterClass(pairKeys, 1),
    ` (?<=${buildCharacterClass(spacedKeys, 0)} )`,
  );
  return firstCharacter + anyOf(restOfNumeral, `(?<![a-z])${restOfOtherKey}`, restOfLatinWord);
}

const RULE_INDEXES = indexRules();
const NO_RULES: CompiledRule[] = [];

/** Matches what may be a word key, or a numeral with the character after it in group 1. */
export const CANDIDATE_PATTERN = buildCandidatePattern([...RULE_INDEXES.byWord.keys()]);

/** The rules to try at a match of `CANDIDATE_PATTERN`, in order. */
export function getRules({ 0: key, 1: afterNumeral }: RegExpExecArray): CompiledRule[] {
  return afterNumeral === undefined
    ? (RULE_INDEXES.byWord.get(key) ?? NO_RULES)
    : (RULE_INDEXES.byCharacterAfterNumeral.get(afterNumeral) ?? ANY_NUMERAL_RULES);
}
