/** Finds the tokens of a folded line in one pass, trying each rule only where it can start. */
import type { DayKey } from '@/lib/domain/days';
import { isInsideKoreanWord } from './context';
import { CANDIDATE_PATTERN, getRules } from './ruleIndex';
import type { Token } from './tokens';

const CANDIDATE = new RegExp(CANDIDATE_PATTERN, 'g');

/** Appends the token of the first rule that matches at `candidate`. Returns where to scan next. */
function readToken(
  text: string,
  candidate: RegExpExecArray,
  today: DayKey,
  tokens: Token[],
): number {
  const start = candidate.index;
  const rules = getRules(candidate);
  for (let index = 0, rule = rules[0]; rule; rule = rules[++index]) {
    rule.pattern.lastIndex = start;
    const match = rule.pattern.exec(text);
    const end = rule.pattern.lastIndex;
    if (!match || end === start) continue;

    const startsWord = start === 0 || text[start - 1] === ' ' || start === tokens.at(-1)?.end;
    if (!startsWord && isInsideKoreanWord(text, start, end)) break;
    const value = rule.read(match, today);
    if (value) tokens.push(Object.assign(value, { start, end }));
    return end;
  }
  return start + 1;
}

export function scanTokens(text: string, today: DayKey): Token[] {
  const tokens: Token[] = [];
  CANDIDATE.lastIndex = 0;
  for (let candidate = CANDIDATE.exec(text); candidate; candidate = CANDIDATE.exec(text)) {
    CANDIDATE.lastIndex = readToken(text, candidate, today, tokens);
  }
  return tokens;
}
