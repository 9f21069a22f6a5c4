/** Lists the claims of a text by applying every rule to each sentence. */
import { CONSUMED_TEXT, type Claim } from './claim';
import { COUNT_RULES } from './countRules';
import { DAY_PART_RULE, TIME_RULES } from './timeRules';

const RULES = [...TIME_RULES, ...COUNT_RULES, DAY_PART_RULE];
const SENTENCE_END = /[.!?](?: |$)/;

function listSentenceClaims(sentence: string): Claim[] {
  const claims: Claim[] = [];
  let unreadText = sentence;
  for (const { pattern, readClaim } of RULES) {
    for (const match of unreadText.matchAll(pattern)) {
      claims.push(readClaim(match.groups ?? {}, unreadText));
    }
    unreadText = unreadText.replace(pattern, CONSUMED_TEXT);
  }
  return claims;
}

/** `text` comes from `normalizeNumerals`. */
export function listClaims(text: string): Claim[] {
  return text.split(SENTENCE_END).flatMap(listSentenceClaims);
}
