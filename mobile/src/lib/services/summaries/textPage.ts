/** Reads a period's saved text together with the records that it describes. */
import type { Session } from '@/lib/db/database';
import { listEntries } from '@/lib/db/entryStore';
import { listPhotos } from '@/lib/db/photoStore';
import {
  compareSources,
  type DiaryText,
  type PeriodRecords,
  type SourceChange,
} from '@/lib/domain/summary/diaryText';
import type { TextKind } from './textKinds';

export interface TextPage<Text extends DiaryText> {
  period: string;
  records: PeriodRecords;
  saved: Text | null;
  /** The no-key text for `records`. */
  template: Text;
}

export async function readTextPage<Text extends DiaryText>(
  session: Session,
  kind: TextKind<Text>,
  period: string,
): Promise<TextPage<Text>> {
  const range = kind.getRange(period);
  const entries = await listEntries(session, range);
  const photos = await listPhotos(session, range);
  const records = { entries, doneEntries: entries.filter((entry) => entry.done), photos };
  const saved = await kind.store.findText(session, period);
  return { period, records, saved, template: kind.buildTemplate(period, records) };
}

/** How the page's sources differ from those that `text` was written from. */
export function getSourceChange<Text extends DiaryText>(
  kind: TextKind<Text>,
  text: Text,
  { records, template }: TextPage<Text>,
): SourceChange {
  return text.sourceHashes && template.sourceHashes
    ? compareSources(text.sourceHashes, template.sourceHashes)
    : kind.compareImported(text, records);
}
