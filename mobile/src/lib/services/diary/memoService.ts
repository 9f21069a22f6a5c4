/** Reads and saves a day's memo. */
import * as memoStore from '@/lib/db/memoStore';
import type { DayKey } from '@/lib/domain/days';
import { assertMaxLength, MAX_MEMO_LENGTH } from '@/lib/domain/diary/limits';
import type { ServiceContext } from '@/lib/services/context';

export function createMemoService({ database }: ServiceContext) {
  /** Empty for a day with no memo. */
  async function getMemoText(date: DayKey): Promise<string> {
    const range = { from: date, to: date };
    const [memo] = await database.read((session) => memoStore.listMemos(session, range));
    return memo?.text ?? '';
  }

  /** A blank `text` deletes the memo. */
  async function saveMemo(date: DayKey, text: string): Promise<void> {
    assertMaxLength('memo', text, MAX_MEMO_LENGTH);
    await database.write(['memos'], (session) =>
      text.trim() === ''
        ? memoStore.deleteMemo(session, date)
        : memoStore.upsertMemo(session, { date, text }),
    );
  }

  return { getMemoText, saveMemo };
}
