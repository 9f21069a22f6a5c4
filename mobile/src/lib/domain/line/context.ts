/** Questions about the text around a token, answered for both languages at once. */
import { ENGLISH_CONTEXT as ENGLISH } from './en/context';
import { KOREAN_CONTEXT as KOREAN } from './ko/context';
import {
  anyOf,
  createBackwardSkip,
  createBackwardTest,
  createForwardSkip,
  createForwardTest,
  regex,
} from './patterns';
import type { Span } from './tokens';

const TRAILING_WORDS = anyOf(KOREAN.trailingWords, ENGLISH.trailingWords, '~');

/** Skips the prepositions that attach a date or a time to the title. */
export const skipLeadingWords = createBackwardSkip(anyOf(ENGLISH.leadingWords, '~'));

/** Skips the particles that attach a date or a time to the title. */
export const skipTrailingWords = createForwardSkip(TRAILING_WORDS);

/** `at 3`, `@3` */
export const hasTimeMarkerBefore = createBackwardTest(ENGLISH.timeMarker);

/** `pages 10`, `$5` */
export const hasLabelBefore = createBackwardTest(
  anyOf('[$€£₩#+=]', KOREAN.numberLabel, ENGLISH.numberLabel),
);

/** `3 people` */
export const hasCountedNounAfter = createForwardTest(ENGLISH.countedNoun);

/** `5 Main St` */
export const hasStreetNameAfter = createForwardTest(ENGLISH.streetName);

const skipGap = createForwardSkip(
  regex`${TRAILING_WORDS}?[ ,.()\[\]-]{0,4}(?:of |${ENGLISH.leadingWords})?`,
);
const hasClosingParticleBefore = createBackwardTest(KOREAN.closingParticle);
const hasTimeAfter = createForwardTest(KOREAN.timeStart);
const isBetweenSyllables = createForwardTest('(?<=[가-힣])[가-힣]');

/** True for the 낼 of `보낼`, but not for the 내일 of `병원내일3시` or `엄마랑내일`. */
export function isInsideKoreanWord(text: string, start: number, end: number): boolean {
  if (!isBetweenSyllables(text, start)) return false;
  const followsParticle = end - start > 1 && hasClosingParticleBefore(text, start);
  return !followsParticle && !hasTimeAfter(text, end);
}

/** True when only punctuation and attaching words stand between `first` and the later `second`. */
export function isAdjacent(text: string, first: Span, second: Span): boolean {
  if (second.start === first.end + 1 && text[first.end] === ' ') return true;
  return skipGap(text, first.end) >= second.start;
}
