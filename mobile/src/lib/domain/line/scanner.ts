/** Finds the tokens of a folded line in one pass, trying each rule only where it can start. */
import type { DayKey } from '@/lib/domain/days';
import { isInsideKoreanWord } from './context';
import { LETTER } from './en/context';
import { ENGLISH_DATE_RULES } from './en/dateRules';
import { ENGLISH_TIME_RULES } from './en/timeRules';
import { KOREAN_DATE_RULES } from './ko/dateRules';
import { KOREAN_TIME_RULES } from './ko/timeRules';
import { NUMERIC_RULES } from './numericRules';
import { anyOf, compileForward, regex } from './patterns';
import { NUMERAL, type Rule, type Token } from './tokens';

interface CompiledRule {
  pattern: RegExp;
  read: Rule['read'];
}

const RULES = [
  ...KOREAN_DATE_RULES,
  ...KOREAN_TIME_RULES,
  ...ENGLISH_DATE_RULES,
  ...ENGLISH_TIME_RULES,
  ...NUMERIC_RULES,
];

/** A numeral, a whole Latin word, or else the first character. */
function toIndexKey(word: string): string {
  if (/^\d/.test(word)) return NUMERAL;
  return /^[a-z]+/.exec(word)?.[0] ?? word.charAt(0);
}

function indexRules(rules: Rule[]): Map<string, CompiledRule[]> {
  const rulesByKey = new Map<string, CompiledRule[]>();
  for (const { firstWords, pattern, read } of rules) {
    const compiledRule = { pattern: compileForward(pattern), read };
    for (const key of new Set(firstWords.map(toIndexKey))) {
      rulesByKey.set(key, [...(rulesByKey.get(key) ?? []), compiledRule]);
    }
  }
  return rulesByKey;
}

const RULES_BY_KEY = indexRules(RULES);
const FIRST_CHARACTERS = [...RULES_BY_KEY.keys()].filter((key) => /\W/.test(key)).join('');
const CANDIDATE = new RegExp(
  anyOf(regex`(\d+(?:[.:/]\d+|,\d{3})*)`, `#?${LETTER}+`, `[${FIRST_CHARACTERS}]`),
  'g',
);

export function scanTokens(text: string, today: DayKey): Token[] {
  const tokens: Token[] = [];
  let previousEnd = 0;
  CANDIDATE.lastIndex = 0;
  for (let candidate = CANDIDATE.exec(text); candidate; candidate = CANDIDATE.exec(text)) {
    const start = candidate.index;
    for (const { pattern, read } of RULES_BY_KEY.get(candidate[1] ? NUMERAL : candidate[0]) ?? []) {
      pattern.lastIndex = start;
      const match = pattern.exec(text);
      if (!match?.[0]) continue;
      const end = pattern.lastIndex;
      if (start !== previousEnd && isInsideKoreanWord(text, start, end)) break;
      const value = read(match, today);
      if (value) {
        tokens.push({ ...value, start, end });
        previousEnd = end;
      }
      CANDIDATE.lastIndex = end;
      break;
    }
  }
  return tokens;
}
