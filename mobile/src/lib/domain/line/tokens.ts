/** What the rules of each language find in a line, and the resolver combines. */
import type { DayKey } from '@/lib/domain/days';

/** `end` is exclusive. */
export interface Span {
  start: number;
  end: number;
}

/** A part of the day is the first hour of the 12-hour window in which it puts a clock time. */
export const DAY_PART = {
  am: 0,
  daytime: 8,
  pm: 12,
  evening: 13,
  nightFromFive: 17,
  nightFromSix: 18,
} as const;

export interface DateValue {
  kind: 'date';
  date: DayKey;
  /** A `weekdayLabel`, such as `(화)`, counts only beside another date or a time. */
  form: 'numeric' | 'relative' | 'dayOfMonth' | 'weekday' | 'weekdayLabel';
  /** Set by a word such as `tonight`. */
  dayPart?: number;
  /** For words that say more than the entry can hold, such as `Mar 5-7` or `this morning`. */
  staysInTitle?: 'always' | 'withoutTime';
}

export interface ClockValue {
  kind: 'clock';
  /** On the 24-hour clock when `hourCycle` is not `ambiguous`. */
  hour: number;
  /** Negative for `quarter to`. */
  minute: number;
  /** `explicit` has a written am or pm, or is noon or midnight. */
  hourCycle: 'ambiguous' | 'h24' | 'explicit';
  /** A `bare` number is a time only after `at` or in a range. */
  form: 'marked' | 'named' | 'bare';
}

interface DayPartValue {
  kind: 'dayPart';
  dayPart: number;
  /** Where it must stand to be read. `afterDate` must also be beside the time. */
  position: 'beforeTime' | 'besideTime' | 'afterDate';
}

interface DurationValue {
  kind: 'duration';
  minutes: number;
  /** True with a word such as `for` or `동안`. */
  isMarked: boolean;
}

/** A time counted from now. */
interface OffsetValue {
  kind: 'offset';
  minutes: number;
}

type TokenValue = DateValue | ClockValue | DayPartValue | DurationValue | OffsetValue;
export type Token = TokenValue & Span;
export type DateToken = DateValue & Span;
export type ClockToken = ClockValue & Span;
export type DurationToken = DurationValue & Span;
export type OffsetToken = OffsetValue & Span;

/** The scanner tries `pattern` only where `firstWords` or `afterNumeral` allows it to start. */
export interface Rule {
  /** The words that a match can start with. Korean phrases are listed in each spacing. */
  firstWords?: string[];
  /** For a match that starts with a numeral, the words or signs that can follow the numeral. */
  afterNumeral?: string[];
  pattern: string;
  /**
   * Returns null to leave the whole match in the title, unread by later rules.
   * Groups are destructured by number, which an interpreter does faster than array destructuring.
   */
  read: (match: RegExpExecArray, today: DayKey) => TokenValue | null;
}

/** Patterns for the text before, between and after two clock times that make them a range. */
export interface RangeForm {
  before?: string;
  between: string;
  after?: string;
  /** True when a bare number cannot be the start. */
  needsMarkedStart?: boolean;
  /** True when `between` spans words of the title. */
  isDetached?: boolean;
}

export interface ScannedLine {
  /** The cleaned line, in the case and width in which it was typed. */
  typedText: string;
  /** The folded line, index for index. */
  text: string;
  tokens: Token[];
  /** Subsets of `tokens`: the dates, the durations and the first offset. */
  dateTokens: DateToken[];
  durationTokens: DurationToken[];
  offsetToken: OffsetToken | null;
  now: number;
  today: DayKey;
  defaultDate: DayKey;
}
