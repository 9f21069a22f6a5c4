/** Whether the owner has recorded anything at all. */
import type { Session } from './database';
import { entryTable } from './entryStore';
import { memoTable } from './memoStore';
import { photoTable } from './photoStore';
import { summaryTable } from './summaryStore';

export async function isDiaryEmpty(session: Session): Promise<boolean> {
  for (const table of [entryTable, photoTable, summaryTable, memoTable]) {
    const rows = await session.select({ date: table.date }).from(table).limit(1);
    if (rows.length > 0) return false;
  }
  return true;
}
