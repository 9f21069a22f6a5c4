/** What the tables of day summaries and retrospectives share. */
import { integer, text } from 'drizzle-orm/sqlite-core';
import type { Session } from './database';

/** A `period` is a day key or a month key. */
export interface TextStore<Text> {
  findText: (session: Session, period: string) => Promise<Text | null>;
  /** Inserts or replaces the period's text, and clears `needs_review`. */
  putText: (session: Session, text: Text) => Promise<void>;
  deleteText: (session: Session, period: string) => Promise<void>;
  listPeriodsToReview: (session: Session) => Promise<string[]>;
}

/** Triggers on `entries` and `photos` set `needs_review`. Neither column is part of a backup. */
export function defineReviewColumns() {
  return {
    sourceHashes: text('source_hashes', { mode: 'json' }).$type<number[]>(),
    needsReview: integer('needs_review', { mode: 'boolean' }).notNull().default(false),
  };
}
