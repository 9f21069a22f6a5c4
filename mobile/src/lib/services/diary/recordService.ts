/** Reads the diary back: the list of days, search, and memories. */
import type { Session } from '@/lib/db/database';
import { listEntries } from '@/lib/db/entryStore';
import { listMemos } from '@/lib/db/memoStore';
import { listPhotos } from '@/lib/db/photoStore';
import { listRecordedDays } from '@/lib/db/recordQueries';
import { searchRecords } from '@/lib/db/searchQueries';
import { listSummaries } from '@/lib/db/summaryStore';
import { LAST_DAY, type DayKey, type DayRange } from '@/lib/domain/days';
import { buildDayPreview, type DayPreview } from '@/lib/domain/diary/dayPreview';
import { toSearchTerm } from '@/lib/domain/diary/excerpt';
import { assertMaxLength, MAX_SEARCH_LENGTH } from '@/lib/domain/diary/limits';
import { getMemoryDate, isMemorable, MEMORY_KINDS, type Memory } from '@/lib/domain/diary/memories';
import type { SearchPage } from '@/lib/domain/diary/search';
import type { ServiceContext } from '@/lib/services/context';

const DAYS_PER_PAGE = 28;
const HITS_PER_PAGE = 25;

interface DayPage {
  /** Newest first. */
  days: DayKey[];
  /** The `lastDay` of the following page, or null on the last page. */
  nextCursor: DayKey | null;
}

async function readDayPreviews(session: Session, range: DayRange): Promise<DayPreview[]> {
  const entries = await listEntries(session, range);
  const photos = await listPhotos(session, range);
  const summaries = await listSummaries(session, range);
  const memos = await listMemos(session, range);
  const dates = new Set([entries, photos, summaries, memos].flat().map((record) => record.date));

  return [...dates].map((date) => {
    const isOnDate = (record: { date: DayKey }) => record.date === date;
    return buildDayPreview(date, {
      entries: entries.filter(isOnDate),
      photos: photos.filter(isOnDate),
      summary: summaries.find(isOnDate),
      memo: memos.find(isOnDate),
    });
  });
}

export function createRecordService({ database }: ServiceContext) {
  async function listDayPage(lastDay: DayKey): Promise<DayPage> {
    const days = await database.read((session) =>
      listRecordedDays(session, lastDay, DAYS_PER_PAGE + 1),
    );
    return { days: days.slice(0, DAYS_PER_PAGE), nextCursor: days[DAYS_PER_PAGE] ?? null };
  }

  /** One preview for each day in `range` that holds a record, in no particular order. */
  function listDayPreviews(range: DayRange): Promise<DayPreview[]> {
    return database.read((session) => readDayPreviews(session, range));
  }

  /** `query` is the text as typed. Without `lastDay`, days to come are searched too. */
  async function searchDiary(query: string, lastDay: DayKey = LAST_DAY): Promise<SearchPage> {
    assertMaxLength('query', query, MAX_SEARCH_LENGTH);
    const term = toSearchTerm(query);
    if (term === '') return { hits: [], remainingCount: 0, nextCursor: null };
    const request = { term, lastDay, pageSize: HITS_PER_PAGE };
    return database.read((session) => searchRecords(session, request));
  }

  async function listMemories(today: DayKey): Promise<Memory[]> {
    const memories: Memory[] = [];
    for (const kind of MEMORY_KINDS) {
      const date = getMemoryDate(today, kind);
      const [preview] = await listDayPreviews({ from: date, to: date });
      if (preview && isMemorable(preview)) memories.push({ kind, preview });
    }
    return memories;
  }

  return { listDayPage, listDayPreviews, searchDiary, listMemories };
}
