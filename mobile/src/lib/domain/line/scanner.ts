/** Finds the tokens of a folded line in one pass, trying each rule only where it can start. */
import type { DayKey } from '@/lib/domain/days';
import { isInsideKoreanWord } from './context';
import { LETTER, WORD_START } from './en/context';
import { ENGLISH_DATE_RULES } from './en/dateRules';
import { ENGLISH_TIME_RULES } from './en/timeRules';
import { KOREAN_DATE_RULES } from './ko/dateRules';
import { KOREAN_TIME_RULES } from './ko/timeRules';
import { BARE_NUMBER_RULES, NUMERIC_RULES } from './numericRules';
import { anyOf, regex } from './patterns';
import type { Rule, Token } from './tokens';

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

/** Matches what may be a word key, or a numeral with the character after it in group 1. */
function compileCandidatePattern(wordKeys: string[]): RegExp {
  const keys = wordKeys.filter((key) => !LATIN_WORD.test(key));
  const latinKeys = wordKeys.filter((key) => LATIN_WORD.test(key));
  const pairs = keys.filter((key) => key.length === 2);
  const singles = keys.filter((key) => key.length === 1);
  const pattern = anyOf(
    regex`\d+(?= ?(.?))`,
    `(?=[a-z])(?<!#)${WORD_START}${anyOf(...latinKeys)}(?!${LETTER})`,
    buildCharacterClass(singles, 0),
    buildCharacterClass(pairs, 0) + buildCharacterClass(pairs, 1),
  );
  return new RegExp(pattern, 'g');
}

const { byWord: RULES_BY_WORD, byCharacterAfterNumeral: RULES_BY_CHARACTER_AFTER_NUMERAL } =
  indexRules();
const CANDIDATE = compileCandidatePattern([...RULES_BY_WORD.keys()]);
const NO_RULES: CompiledRule[] = [];

export function scanTokens(text: string, today: DayKey): Token[] {
  const tokens: Token[] = [];
  let lastTokenEnd = 0;
  CANDIDATE.lastIndex = 0;
  for (let candidate = CANDIDATE.exec(text); candidate; candidate = CANDIDATE.exec(text)) {
    const { 0: word, 1: afterNumeral, index: start } = candidate;
    const isWord = afterNumeral === undefined;
    const rules = isWord
      ? (RULES_BY_WORD.get(word) ?? NO_RULES)
      : (RULES_BY_CHARACTER_AFTER_NUMERAL.get(afterNumeral) ?? ANY_NUMERAL_RULES);

    let nextIndex = start + 1;
    for (let ruleIndex = 0, rule = rules[0]; rule; rule = rules[++ruleIndex]) {
      const { pattern } = rule;
      pattern.lastIndex = start;
      const match = pattern.exec(text);
      const end = pattern.lastIndex;
      if (!match || end === start) continue;
      if (isWord && start !== lastTokenEnd && isInsideKoreanWord(text, start, end)) break;
      const value = rule.read(match, today);
      if (value) {
        tokens.push(Object.assign(value, { start, end }));
        lastTokenEnd = end;
      }
      nextIndex = end;
      break;
    }
    CANDIDATE.lastIndex = nextIndex;
  }
  return tokens;
}
