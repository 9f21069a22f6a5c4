/** Finds the tokens of a folded line in one pass, trying each rule only where it can start. */
import type { DayKey } from '@/lib/domain/days';
import { isInsideKoreanWord } from './context';
import { normalizeLine } from './normalize';
import { CANDIDATE_PATTERN, getRules } from './ruleIndex';
import type { ScannedLine, Token } from './tokens';

const CANDIDATE = new RegExp(CANDIDATE_PATTERN, 'g');

function addToken(line: ScannedLine, token: Token): void {
  line.tokens.push(token);
  if (token.kind === 'date') line.dateTokens.push(token);
  else if (token.kind === 'duration') line.durationTokens.push(token);
  else if (token.kind === 'offset') line.offsetToken ??= token;
}

/** Applies the first rule that matches at `candidate`. Returns the end of its match, if any. */
function readToken(line: ScannedLine, candidate: RegExpExecArray): number | null {
  const { text } = line;
  const start = candidate.index;
  const rules = getRules(candidate);
  for (let index = 0, rule = rules[0]; rule; rule = rules[++index]) {
    const { pattern } = rule;
    pattern.lastIndex = start;
    const match = pattern.exec(text);
    const end = pattern.lastIndex;
    if (!match || end === start) continue;

    const startsWord = start === 0 || text[start - 1] === ' ' || start === line.tokens.at(-1)?.end;
    if (!startsWord && isInsideKoreanWord(text, start, end)) break;
    const value = rule.read(match, line.today);
    if (value) addToken(line, Object.assign(value, { start, end }));
    return end;
  }
  return null;
}

export function scanLine(
  typedLine: string,
  now: number,
  today: DayKey,
  defaultDate: DayKey,
): ScannedLine {
  const { typedText, text } = normalizeLine(typedLine);
  const line: ScannedLine = {
    typedText,
    text,
    tokens: [],
    dateTokens: [],
    durationTokens: [],
    offsetToken: null,
    now,
    today,
    defaultDate,
  };
  CANDIDATE.lastIndex = 0;
  for (let candidate = CANDIDATE.exec(text); candidate; candidate = CANDIDATE.exec(text)) {
    const matchEnd = readToken(line, candidate);
    if (matchEnd !== null) CANDIDATE.lastIndex = matchEnd;
  }
  return line;
}
