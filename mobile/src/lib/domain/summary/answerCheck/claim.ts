/** The times and counts that a text states, in a form that can be looked up in a set. */

export type Fact =
  /** A minute of the day at which an entry starts or ends. */
  | `time:${number}`
  /** An entry's length in minutes. */
  | `duration:${number}`
  /** The minutes between two times of the day. */
  | `interval:${number}`
  | `dayPart:${string}`
  | `entryCount:${number}`
  /** A count of some of the entries, as in "two more things". */
  | `entrySubtotal:${number}`
  /** How many entries share a word, as in "two meetings". */
  | `repetitionCount:${number}`
  | `titleNumber:${number}`
  | `photoCount:${number}`
  | 'hasPhotos'
  | 'titleMentionsPhotos';

/** The possible readings of one phrase. It is supported when any of them is a fact. */
export type Claim = Fact[];

type Groups = Partial<Record<string, string>>;

export interface ClaimRule {
  pattern: RegExp;
  /** In `sentence`, whatever an earlier rule has read is replaced by `CONSUMED_TEXT`. */
  readClaim: (groups: Groups, sentence: string) => Claim;
}

/** `pattern` matches text from `normalizeNumerals`. */
export function defineClaimRule(pattern: string, readClaim: ClaimRule['readClaim']): ClaimRule {
  return { pattern: new RegExp(pattern, 'g'), readClaim };
}

/** Replaces text that a rule has read, so that no later rule reads it again. */
export const CONSUMED_TEXT = ' § ';

export const FUNCTION_WORD =
  "(?:and|or|but|then|to|until|till|for|with|in|on|at|of|from|by|as|so|before|after|when|while|i|i'd|we|it|there|the|a|an|my|was|were|came|today|sharp|too)";

/** Matches where no English noun follows, so that a number before it counts nothing. */
export const PHRASE_END = `(?= ?(?:$|[,;:)§-](?![a-z]))| ${FUNCTION_WORD}\\b)`;
