/** Questions about the text around a token, answered for both languages at once. */
import { ENGLISH_CONTEXT as ENGLISH } from './en/context';
import { KOREAN_CONTEXT as KOREAN } from './ko/context';
import {
  anyOf,
  compileBackward,
  compileForward,
  matchesAt,
  regex,
  skipBackward,
  skipForward,
} from './patterns';
import type { Span } from './tokens';

const LEADING_WORDS = compileBackward(anyOf(ENGLISH.leadingWords, '~'));
const TRAILING_WORDS = compileForward(anyOf(KOREAN.trailingWords, ENGLISH.trailingWords, '~'));
const GAP = compileForward(
  regex`(?:${TRAILING_WORDS.source})?[ ,.()\[\]-]{0,4}(?:of |${ENGLISH.leadingWords})?`,
);

const TIME_MARKER = compileBackward(ENGLISH.timeMarker);
const NUMBER_LABEL = compileBackward(anyOf('[$€£₩#+=]', KOREAN.numberLabel, ENGLISH.numberLabel));
const NUMBER_UNIT = compileForward(anyOf('[%°$€+=]', KOREAN.numberUnit, ENGLISH.numberUnit));
const STREET_NAME = compileForward(ENGLISH.streetName);

const CLOSING_PARTICLE = compileBackward(KOREAN.closingParticle);
const TIME_START = compileForward(KOREAN.timeStart);

const EVENING_WORD = new RegExp(anyOf(KOREAN.eveningWord, ENGLISH.eveningWord));
const MORNING_WORD = new RegExp(anyOf(KOREAN.morningWord, ENGLISH.morningWord));

export function isHangulAt(text: string, index: number): boolean {
  const character = text.charAt(index);
  return character >= '가' && character <= '힣';
}

/** True for the 낼 of `보낼`, but not for the 내일 of `병원내일3시` or `엄마랑내일`. */
export function isInsideKoreanWord(text: string, start: number, end: number): boolean {
  if (!isHangulAt(text, start - 1) || !isHangulAt(text, start)) return false;
  const followsParticle = end - start > 1 && matchesAt(CLOSING_PARTICLE, text, start);
  return !followsParticle && !matchesAt(TIME_START, text, end);
}

/** Widens `span` over the prepositions and particles that attach it to the title. */
export function includeAttachingWords(text: string, { start, end }: Span): Span {
  return {
    start: skipBackward(LEADING_WORDS, text, start),
    end: skipForward(TRAILING_WORDS, text, end),
  };
}

/** True when only punctuation and attaching words stand between `first` and the later `second`. */
export function isAdjacent(text: string, first: Span, second: Span): boolean {
  return skipForward(GAP, text, first.end) >= second.start;
}

/** `at 3`, `@3` */
export function hasTimeMarker(text: string, number: Span): boolean {
  return matchesAt(TIME_MARKER, text, number.start);
}

/** `pages 10`, `$5` */
export function hasLabel(text: string, number: Span): boolean {
  return matchesAt(NUMBER_LABEL, text, number.start);
}

/** `3명`, `3 people` */
export function hasUnit(text: string, number: Span): boolean {
  return matchesAt(NUMBER_UNIT, text, number.end);
}

/** `5 Main St` */
export function isHouseNumber(text: string, number: Span): boolean {
  return matchesAt(STREET_NAME, text, number.end);
}

export function hasEveningWord(foldedTitle: string): boolean {
  return EVENING_WORD.test(foldedTitle);
}

export function hasMorningWord(foldedTitle: string): boolean {
  return MORNING_WORD.test(foldedTitle);
}
