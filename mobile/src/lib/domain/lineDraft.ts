/** Turns a parsed line into the entry that it would save. */
import { DEFAULT_ALARM_OFFSET, type EntryDraft } from './entries';
import type { ParsedLine } from './line';

export function toEntryDraft(
  { title, date, startMin, endMin }: ParsedLine,
  excludedFromShare: boolean,
): EntryDraft {
  const alarmOffsetMin = startMin === null ? null : DEFAULT_ALARM_OFFSET;
  return { text: title, date, startMin, endMin, alarmOffsetMin, done: false, excludedFromShare };
}
