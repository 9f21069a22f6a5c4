/** Encodes and validates `data.json`. */
import { z } from 'zod';
import type { Diary, RecordKind } from '@/lib/domain/backup/diary';
import { assertCountWithin, MAX_RECORDS_PER_KIND } from '@/lib/domain/backup/limits';
import { BackupError } from '@/lib/domain/backup/problems';
import * as schemas from '@/schemas/backup';
import type { Checkpoint } from './checkpoint';

export interface BackupData {
  exportedAt: number;
  settings: schemas.BackupSettings;
  /** Photos whose files the exporting phone could not read. Their records are kept. */
  missingPhotoFiles: string[];
  diary: Diary;
}

export function encodeDataFile({ diary, ...metadata }: BackupData): Uint8Array {
  const header = { format: schemas.BACKUP_FORMAT, schemaVersion: schemas.BACKUP_SCHEMA_VERSION };
  return new TextEncoder().encode(JSON.stringify({ ...header, ...metadata, ...diary }));
}

async function parseJson(chunks: Uint8Array[], checkpoint: Checkpoint): Promise<unknown> {
  // Without `fatal`, text in another encoding would be restored as replacement characters.
  const decoder = new TextDecoder('utf-8', { fatal: true });
  try {
    const parts: string[] = [];
    for (const chunk of chunks) {
      parts.push(decoder.decode(chunk, { stream: true }));
      await checkpoint();
    }
    parts.push(decoder.decode());
    return JSON.parse(parts.join(''));
  } catch (error) {
    throw new BackupError({ reason: 'invalidJson' }, { cause: error });
  }
}

function parseValue<Value>(schema: z.ZodType<Value>, input: unknown, path: PropertyKey[]): Value {
  const result = schema.safeParse(input);
  if (result.success) return result.data;
  const fieldPath = z.core.toDotPath([...path, ...(result.error.issues[0]?.path ?? [])]);
  throw new BackupError({ reason: 'invalidField', fieldPath });
}

function assertSupportedFormat(json: unknown): void {
  if (!schemas.backupHeaderSchema.pick({ format: true }).safeParse(json).success) {
    throw new BackupError({ reason: 'notBackup' });
  }
  const { schemaVersion } = parseValue(schemas.backupHeaderSchema, json, []);
  if (schemaVersion > schemas.BACKUP_SCHEMA_VERSION) {
    throw new BackupError({ reason: 'newerSchema' });
  }
}

export async function parseDataFile(
  chunks: Uint8Array[],
  checkpoint: Checkpoint,
): Promise<BackupData> {
  const json = await parseJson(chunks, checkpoint);
  assertSupportedFormat(json);
  const envelope = parseValue(schemas.backupEnvelopeSchema, json, []);

  async function parseRecords<Row>(
    kind: RecordKind,
    schema: z.ZodType<Row>,
    uniqueFields: (keyof Row)[],
  ): Promise<Row[]> {
    assertCountWithin(envelope[kind].length, MAX_RECORDS_PER_KIND);
    const uniqueIndexes = uniqueFields.map((field) => ({ field, values: new Set<unknown>() }));
    const rows: Row[] = [];
    for (const [index, input] of envelope[kind].entries()) {
      const row = parseValue(schema, input, [kind, index]);
      for (const { field, values } of uniqueIndexes) {
        if (values.has(row[field])) {
          const fieldPath = z.core.toDotPath([kind, index, field]);
          throw new BackupError({ reason: 'duplicateField', fieldPath });
        }
        values.add(row[field]);
      }
      rows.push(row);
      await checkpoint();
    }
    return rows;
  }

  const { exportedAt, settings, missingPhotoFiles, busyHours } = envelope;
  const diary: Diary = {
    entries: await parseRecords('entries', schemas.entryRecordSchema, ['id']),
    photos: await parseRecords('photos', schemas.photoRecordSchema, ['id', 'fileName']),
    summaries: await parseRecords('summaries', schemas.summaryRecordSchema, ['date']),
    memos: await parseRecords('memos', schemas.memoRecordSchema, ['date']),
    retrospectives: await parseRecords('retrospectives', schemas.retrospectiveRecordSchema, [
      'id',
      'month',
    ]),
    busyHours,
  };
  return { exportedAt, settings, missingPhotoFiles, diary };
}
