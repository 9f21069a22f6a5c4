/** Steps that the tests of summaries and retrospectives share. */
import { randomUUID } from 'node:crypto';
import { insertPhotos } from '@/lib/db/photoStore';
import type { Photo } from '@/lib/domain/diary/records';
import type { Entry } from '@/lib/domain/entries';
import type { DiaryText, PeriodRecords } from '@/lib/domain/summary/diaryText';
import type { TextService } from '@/lib/services/summaries/textService';
import { buildEntry } from './builders';
import type { TestPhone } from './testPhone';

function buildPhoto(date: string): Photo {
  const id = randomUUID();
  return { id, date, fileName: `${id}.jpg`, takenAt: 0, caption: null };
}

export function buildRecords(
  entryFields: Partial<Entry>[],
  photoDates: string[] = [],
): PeriodRecords {
  const entries = entryFields.map((fields) => buildEntry(fields));
  const doneEntries = entries.filter((entry) => entry.done);
  return { entries, doneEntries, photos: photoDates.map(buildPhoto) };
}

export async function addPhotoRow({ services }: TestPhone, date: string): Promise<Photo> {
  const photo = buildPhoto(date);
  await services.context.database.write(['photos'], (session) => insertPhotos(session, [photo]));
  return photo;
}

/** Stores a Claude key, and makes Claude reply with `answer`. */
export async function setModelAnswer(phone: TestPhone, answer: string): Promise<void> {
  await phone.services.summaries.aiKey.saveKey({ provider: 'claude', apiKey: 'test-key' });
  phone.platform.summarizers.claude.setAnswer(answer);
}

export async function generateAndSave<Text extends DiaryText>(
  service: TextService<Text>,
  period: string,
): Promise<void> {
  const { draft, failure } = await service.generateText(period);
  if (failure) throw new Error(`generateText failed with reason ${failure.reason}`);
  await service.saveDraft(period, draft);
}
