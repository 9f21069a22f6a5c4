/** Substring search over the `search_text` columns. A page and its count read each row once. */
import { sql, type SQL } from 'drizzle-orm';
import { addDays, type DayKey } from '@/lib/domain/days';
import type { SearchHit, SearchPage } from '@/lib/domain/diary/search';
import type { Session } from './database';
import { entryTable } from './entryStore';
import { memoTable } from './memoStore';
import { photoTable } from './photoStore';
import type { RecordTable } from './recordQueries';
import { summaryTable } from './summaryStore';

interface SearchRequest {
  /** A non-empty result of `toSearchTerm`. */
  term: string;
  lastDay: DayKey;
  /** The page ends with the day that holds this many hits in total. */
  pageSize: number;
}

interface SearchSource {
  table: RecordTable;
  listHits: (session: Session, condition: SQL) => Promise<SearchHit[]>;
}

const FIRST_PHOTO_OF_SUMMARY_DAY = sql<string | null>`(
  SELECT file_name FROM photos WHERE photos.date = day_summaries.date ORDER BY taken_at LIMIT 1
)`;

async function listSummaryHits(session: Session, condition: SQL): Promise<SearchHit[]> {
  const { date, text } = summaryTable;
  const rows = await session
    .select({ date, text, fileName: FIRST_PHOTO_OF_SUMMARY_DAY })
    .from(summaryTable)
    .where(condition);
  return rows.map((row) => ({ ...row, kind: 'summary', id: row.date }));
}

async function listMemoHits(session: Session, condition: SQL): Promise<SearchHit[]> {
  const { date, text } = memoTable;
  const rows = await session.select({ date, text }).from(memoTable).where(condition);
  return rows.map((row) => ({ ...row, kind: 'memo', id: row.date, fileName: null }));
}

async function listEntryHits(session: Session, condition: SQL): Promise<SearchHit[]> {
  const { id, date, text, startMin, endMin, done, createdAt } = entryTable;
  const rows = await session
    .select({ id, date, text, startMin, endMin, done })
    .from(entryTable)
    .where(condition)
    .orderBy(date, startMin, createdAt);
  return rows.map((row) => ({ ...row, kind: 'entry' }));
}

async function listCaptionHits(session: Session, condition: SQL): Promise<SearchHit[]> {
  const { id, date, caption, fileName, takenAt } = photoTable;
  const rows = await session
    .select({ id, date, text: caption, fileName })
    .from(photoTable)
    .where(condition)
    .orderBy(date, takenAt);
  return rows.map((row) => ({ ...row, kind: 'caption', text: row.text ?? '' }));
}

/** In the order in which a day's hits are listed. */
const SEARCH_SOURCES: SearchSource[] = [
  { table: summaryTable, listHits: listSummaryHits },
  { table: memoTable, listHits: listMemoHits },
  { table: entryTable, listHits: listEntryHits },
  { table: photoTable, listHits: listCaptionHits },
];

// `instr` has no wildcards, and unlike FTS it finds a word inside a longer one.
function containsTerm(term: string): SQL {
  return sql`instr(search_text, ${term}) > 0`;
}

/**
 * The dates of the table's latest `pageSize` hits, and the count of all its hits.
 * Written as plain SQL because this runs on each key press, where the query builder's cost shows.
 */
async function scanTable(session: Session, table: RecordTable, request: SearchRequest) {
  const { term, lastDay, pageSize } = request;
  const fromHitsUpTo = (day: DayKey) =>
    sql`FROM ${table} WHERE date <= ${day} AND ${containsTerm(term)}`;
  const dateRows = await session.values<[DayKey]>(
    sql`SELECT date ${fromHitsUpTo(lastDay)} ORDER BY date DESC LIMIT ${pageSize}`,
  );
  const dates = dateRows.flat();
  const stopDay = dates[pageSize - 1];
  if (stopDay === undefined) return { dates, hitCount: dates.length };

  // The count resumes at the day on which the limit stopped the scan.
  const [countRow] = await session.values<[number]>(sql`SELECT count(*) ${fromHitsUpTo(stopDay)}`);
  return { dates, hitCount: dates.indexOf(stopDay) + (countRow?.[0] ?? 0) };
}

export async function searchRecords(session: Session, request: SearchRequest): Promise<SearchPage> {
  const scans = [];
  for (const source of SEARCH_SOURCES) {
    scans.push({ ...source, ...(await scanTable(session, source.table, request)) });
  }
  const hitDates = scans.flatMap((scan) => scan.dates);
  const pageDays = [...new Set(hitDates.sort().reverse().slice(0, request.pageSize))];

  const hits: SearchHit[] = [];
  for (const { dates, listHits } of scans) {
    const days = pageDays.filter((day) => dates.includes(day));
    if (days.length === 0) continue;
    const condition = sql`date IN ${days} AND ${containsTerm(request.term)}`;
    hits.push(...(await listHits(session, condition)));
  }

  const remainingCount = scans.reduce((sum, scan) => sum + scan.hitCount, 0);
  const oldestDay = pageDays.at(-1);
  return {
    hits: pageDays.flatMap((day) => hits.filter((hit) => hit.date === day)),
    remainingCount,
    nextCursor: oldestDay && remainingCount > hits.length ? addDays(oldestDay, -1) : null,
  };
}
