/** The `photos` table, and the directory that holds its files. */
import { between, eq, getTableColumns } from 'drizzle-orm';
import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import type { DayRange } from '@/lib/domain/days';
import type { Photo } from '@/lib/domain/diary/records';
import { toSearchText } from '@/lib/domain/text';
import type { FilePath } from '@/lib/ports/storage';
import { getAppState } from './appStateStore';
import { insertInBatches } from './batches';
import type { Session } from './database';

/** Holds the current photo directory and, during an import, the staged one. */
export const PHOTO_ROOT = 'documents/photos';
export const THUMBNAIL_ROOT = 'cache/thumbnails';

export const photoTable = sqliteTable('photos', {
  id: text('id').primaryKey(),
  date: text('date').notNull(),
  searchText: text('search_text').notNull(),
  fileName: text('file_name').notNull(),
  takenAt: integer('taken_at').notNull(),
  caption: text('caption'),
});

const { searchText, ...photoColumns } = getTableColumns(photoTable);

function toCaptionColumns(caption: string | null) {
  return { caption, searchText: toSearchText(caption ?? '') };
}

/** An import switches the directory in the same transaction that replaces the rows. */
export async function getPhotoDirectory(session: Session): Promise<FilePath> {
  const directoryName = (await getAppState(session, 'photoDirectory')) ?? 'initial';
  return `${PHOTO_ROOT}/${directoryName}`;
}

/** Named after `photoDirectory`, so that a restored photo never gets an earlier diary's thumbnail. */
export function getThumbnailDirectory(photoDirectory: FilePath): FilePath {
  return `${THUMBNAIL_ROOT}${photoDirectory.slice(PHOTO_ROOT.length)}`;
}

export async function listPhotos(session: Session, { from, to }: DayRange): Promise<Photo[]> {
  return session
    .select(photoColumns)
    .from(photoTable)
    .where(between(photoTable.date, from, to))
    .orderBy(photoTable.date, photoTable.takenAt);
}

export function insertPhotos(session: Session, photos: readonly Photo[]): Promise<void> {
  return insertInBatches(photos, (batch) =>
    session
      .insert(photoTable)
      .values(batch.map((photo) => ({ ...photo, ...toCaptionColumns(photo.caption) }))),
  );
}

export async function updateCaption(
  session: Session,
  id: string,
  caption: string | null,
): Promise<void> {
  await session.update(photoTable).set(toCaptionColumns(caption)).where(eq(photoTable.id, id));
}

export async function deletePhoto(session: Session, id: string): Promise<void> {
  await session.delete(photoTable).where(eq(photoTable.id, id));
}
