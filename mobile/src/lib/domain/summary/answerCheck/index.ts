/** Checks a model's answer against what the model was told. */
import type { AiFailureReason } from '@/lib/domain/summary/providers';
import { diaryTextSchema } from '@/schemas/diaryText';
import { CONSUMED_TEXT } from './claim';
import { listClaims } from './claimReader';
import { collectFacts, type Evidence } from './facts';
import { normalizeNumerals } from './numerals';

export type { Evidence } from './facts';

/** A refusal in words, which a provider reports as a normal answer. */
const REFUSAL_PATTERN =
  /^(?:i'm sorry|i am sorry|sorry,|i apologi[sz]e\b|as an ai|i (?:can't|cannot|am unable to) (?:help|assist|write)|죄송(?:합니다|하지만|해요))/;
const TIME_FACT_PATTERN = /^(?:time|duration|dayPart):/;
const REGEX_SYNTAX = /[\\^$.*+?()[\]{}|]/g;

/** In "at 7-Eleven" the number belongs to the title, whatever words the model puts around it. */
function maskNumberedTitles(answer: string, { doneEntries }: Evidence): string {
  return doneEntries
    .map((entry) => normalizeNumerals(entry.text))
    .filter((title) => /\d/.test(title) && /\D/.test(title))
    .sort((first, second) => second.length - first.length)
    .map((title) => new RegExp(`(?<!\\d:?)${title.replace(REGEX_SYNTAX, '\\$&')}(?!:?\\d)`, 'g'))
    .reduce((maskedAnswer, pattern) => maskedAnswer.replace(pattern, CONSUMED_TEXT), answer);
}

/** Returns null when every time and count in `answer` follows from `evidence`. */
export function findAnswerFault(answer: string, evidence: Evidence): AiFailureReason | null {
  if (!diaryTextSchema.safeParse(answer).success) return 'invalidResponse';
  const normalizedAnswer = normalizeNumerals(answer);
  if (REFUSAL_PATTERN.test(normalizedAnswer)) return 'refused';

  const facts = collectFacts(evidence);
  const unsupportedClaim = listClaims(maskNumberedTitles(normalizedAnswer, evidence)).find(
    (claim) => !claim.some((fact) => facts.has(fact)),
  );
  if (!unsupportedClaim) return null;
  // An impossible time, such as "15:00 in the morning", has no reading.
  const [reading = 'time:'] = unsupportedClaim;
  return TIME_FACT_PATTERN.test(reading) ? 'unsupportedTime' : 'unsupportedCount';
}
