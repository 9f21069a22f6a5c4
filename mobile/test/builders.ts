/** Valid records with defaults, so that a test names only the fields that matter to it. */
import type { Entry, EntryDraft } from '@/lib/domain/entries';

let entryCount = 0;

/** An all-day entry on 11 January 2027. A `startMin` adds the default alarm. */
export function buildDraft(fields: Partial<EntryDraft> = {}): EntryDraft {
  const startMin = fields.startMin ?? null;
  return {
    text: 'Dentist',
    date: '2027-01-11',
    startMin,
    endMin: null,
    alarmOffsetMin: startMin === null ? null : 0,
    done: false,
    excludedFromShare: false,
    ...fields,
  };
}

export function buildEntry(fields: Partial<Entry> = {}): Entry {
  entryCount += 1;
  return {
    id: `id-${entryCount}`,
    doneAt: null,
    createdAt: 0,
    updatedAt: 0,
    ...buildDraft(fields),
  };
}
