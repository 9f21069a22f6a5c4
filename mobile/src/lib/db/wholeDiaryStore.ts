/** Reads, counts and replaces all of the diary's tables together. */
import { gt } from 'drizzle-orm';
import type { Diary, RecordCounts } from '@/lib/domain/backup/diary';
import type { DayRange } from '@/lib/domain/days';
import { findBusyHours, replaceBusyHours } from './busyHoursStore';
import type { Session } from './database';
import { entryTable, insertEntries, listEntries } from './entryStore';
import { insertMemos, listMemos, memoTable } from './memoStore';
import { insertPhotos, listPhotos, photoTable } from './photoStore';
import { insertRetrospectives, listRetrospectives, retrospectiveTable } from './retrospectiveStore';
import { insertSummaries, listSummaries, summaryTable } from './summaryStore';

const UNBOUNDED_RANGE: DayRange = { from: '0000-01-01', to: '9999-12-31' };

export async function readDiary(session: Session): Promise<Diary> {
  return {
    entries: await listEntries(session, UNBOUNDED_RANGE),
    photos: await listPhotos(session, UNBOUNDED_RANGE),
    summaries: await listSummaries(session, UNBOUNDED_RANGE),
    memos: await listMemos(session, UNBOUNDED_RANGE),
    retrospectives: await listRetrospectives(session),
    busyHours: await findBusyHours(session),
  };
}

/**
 * Summaries and retrospectives are absent while entries and photos change, because a trigger would
 * otherwise flag them to be rewritten.
 */
export async function replaceDiary(session: Session, diary: Diary): Promise<void> {
  for (const table of [summaryTable, retrospectiveTable, entryTable, photoTable, memoTable]) {
    await session.delete(table);
  }
  await insertEntries(session, diary.entries);
  await insertPhotos(session, diary.photos);
  await insertSummaries(session, diary.summaries);
  await insertMemos(session, diary.memos);
  await insertRetrospectives(session, diary.retrospectives);
  await replaceBusyHours(session, diary.busyHours);
}

export async function countStoredRecords(session: Session): Promise<RecordCounts> {
  return {
    entries: await session.$count(entryTable),
    photos: await session.$count(photoTable),
    summaries: await session.$count(summaryTable),
    memos: await session.$count(memoTable),
    retrospectives: await session.$count(retrospectiveTable),
  };
}

export async function countEntriesUpdatedAfter(session: Session, instant: number): Promise<number> {
  return session.$count(entryTable, gt(entryTable.updatedAt, instant));
}
