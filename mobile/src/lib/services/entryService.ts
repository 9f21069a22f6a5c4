/** Reads and changes entries. Alarms, rooms and widgets follow through the change bus. */
import type { Session } from '@/lib/db/database';
import { isDiaryEmpty } from '@/lib/db/diaryPresence';
import * as entryStore from '@/lib/db/entryStore';
import type { DayKey, DayRange } from '@/lib/domain/days';
import type { Entry, EntryDraft } from '@/lib/domain/entries';
import { entryDraftSchema } from '@/schemas/entry';
import type { ServiceContext } from './context';

export interface SaveEntryRequest {
  /** The entry to update; omitted for a new one. */
  id?: string;
  draft: EntryDraft;
  /** Other days that each get an undone copy. */
  copyDates?: readonly DayKey[];
}

export interface SaveEntryResult {
  entry: Entry;
  copies: Entry[];
}

export function createEntryService({ database, platform }: ServiceContext) {
  function buildEntry(draft: EntryDraft): Entry {
    const now = platform.clock.now();
    const id = platform.random.generateId();
    return { ...draft, id, doneAt: draft.done ? now : null, createdAt: now, updatedAt: now };
  }

  async function insertEntry(session: Session, draft: EntryDraft): Promise<Entry> {
    const entry = buildEntry(draft);
    await entryStore.insertEntries(session, [entry]);
    return entry;
  }

  async function patchEntry(
    session: Session,
    id: string,
    patch: Partial<EntryDraft>,
  ): Promise<Entry> {
    const stored = await entryStore.findEntry(session, id);
    if (!stored) throw new Error(`No entry has id ${id}`);
    const now = platform.clock.now();
    const patched = { ...stored, ...patch };
    const entry = {
      ...patched,
      doneAt: patched.done ? (stored.doneAt ?? now) : null,
      updatedAt: now,
    };
    await entryStore.updateEntry(session, entry);
    return entry;
  }

  /** Saves the entry and its copies in one transaction. */
  async function saveEntry({
    id,
    draft,
    copyDates = [],
  }: SaveEntryRequest): Promise<SaveEntryResult> {
    const validDraft = entryDraftSchema.parse(draft);
    const copies = copyDates
      .filter((date) => date !== validDraft.date)
      .map((date) => buildEntry({ ...validDraft, date, done: false }));
    return database.write(['entries'], async (session) => {
      const entry = await (id === undefined
        ? insertEntry(session, validDraft)
        : patchEntry(session, id, validDraft));
      await entryStore.insertEntries(session, copies);
      return { entry, copies };
    });
  }

  return {
    saveEntry,
    findEntry: (id: string) => database.read((session) => entryStore.findEntry(session, id)),
    listEntries: (range: DayRange) =>
      database.read((session) => entryStore.listEntries(session, range)),
    isDiaryEmpty: () => database.read(isDiaryEmpty),
    setEntryDone: (id: string, done: boolean) =>
      database.write(['entries'], (session) => patchEntry(session, id, { done })),
    /** Returns the deleted entries, which `restoreEntries` puts back unchanged. */
    deleteEntries: (ids: readonly string[]) =>
      database.write(['entries'], (session) => entryStore.deleteEntries(session, ids)),
    restoreEntries: (entries: readonly Entry[]) =>
      database.write(['entries'], (session) => entryStore.insertEntries(session, entries)),
  };
}
