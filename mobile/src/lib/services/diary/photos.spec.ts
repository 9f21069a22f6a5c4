import { readdirSync, readFileSync } from 'node:fs';
import { setAppState } from '@/lib/db/appStateStore';
import { THUMBNAIL_ROOT } from '@/lib/db/photoStore';
import { startTestPhone, stopTestPhones } from '@/test/testPhone';

const DATE = '2027-01-09';

let phone;

const getDiary = () => phone.services.diary;
const listPhotos = () => getDiary().photos.listPhotos({ from: DATE, to: DATE });
const readContent = (uri) => readFileSync(new URL(uri), 'utf8');
const toLibraryFiles = (contents) =>
  contents.map((content, index) => ({ name: `IMG_${index}.HEIC`, content }));

function listStoredFiles() {
  return readdirSync(phone.directory, { recursive: true })
    .filter((path) => path.endsWith('.jpg'))
    .sort();
}

async function importPhotos(...contents) {
  phone.platform.photos.nextSelection = toLibraryFiles(contents);
  await getDiary().photoImporter.importFromPicker(DATE);
  return listPhotos();
}

async function writeFile(path, content) {
  const writer = await phone.platform.files.openWriter(path);
  await writer.append(Buffer.from(content));
  await writer.close();
}

/** Copies into `rootName` write a partial file and then fail. */
function simulateFullDisk(rootName) {
  const { copyFile } = phone.platform.files;
  phone.platform.files.copyFile = async (sourceUri, destination) => {
    if (!destination.startsWith(rootName)) return copyFile(sourceUri, destination);
    await writeFile(destination, 'partial');
    throw new Error('ENOSPC');
  };
}

beforeEach(async () => {
  phone = await startTestPhone();
});
afterEach(stopTestPhones);

describe('importing', () => {
  it('stores the photos in the order in which they were picked', async () => {
    const photos = await importPhotos('c', 'a', 'b');

    const uris = photos.map((photo) => getDiary().photos.resolvePhotoUri(photo.fileName));
    expect((await Promise.all(uris)).map(readContent)).toEqual(['c', 'a', 'b']);
  });

  it('writes one durable file and one cached thumbnail', async () => {
    const [{ id }] = await importPhotos('a');

    expect(listStoredFiles()).toEqual([
      `cache/thumbnails/initial/${id}.jpg`,
      `documents/photos/initial/${id}.jpg`,
    ]);
  });

  it('reports the progress after each photo', async () => {
    const { getStatus, subscribeToStatus } = getDiary().photoImporter;
    const finishedCounts = [];
    subscribeToStatus(() => finishedCounts.push(getStatus(DATE).finishedCount));

    await importPhotos('a', 'b');

    expect(finishedCounts).toEqual([0, 1, 2]);
  });

  it('names one unreadable picture and keeps the others', async () => {
    expect(await importPhotos('a', '', 'c')).toHaveLength(2);

    expect(getDiary().photoImporter.getStatus(DATE).failures).toEqual([
      { name: 'IMG_1.HEIC', index: 1, cause: 'unreadable' },
    ]);
  });

  it('deletes every temporary copy, also of an unreadable picture', async () => {
    await importPhotos('a', '');

    expect(phone.platform.photos.temporaryUris.size).toBe(0);
  });

  it('adds nothing when the picker is cancelled', async () => {
    expect(await importPhotos()).toEqual([]);
  });

  it('leaves no row and no partial file when the disk is full', async () => {
    simulateFullDisk('documents');

    expect(await importPhotos('a')).toEqual([]);
    expect(listStoredFiles()).toEqual([]);
    expect(getDiary().photoImporter.getStatus(DATE).failures).toMatchObject([{ cause: 'storage' }]);
  });

  it('removes the file when its row cannot be written', async () => {
    phone.platform.databaseFile.beforeStatement = (sql) => {
      if (sql.startsWith('insert into "photos"')) throw new Error('SQLITE_FULL');
    };

    await importPhotos('a');

    expect(listStoredFiles()).toEqual([]);
  });

  it('adds a selection to its day after Android destroyed the activity behind the picker', async () => {
    await new Promise((resolve) => {
      phone.platform.photos.pickPhotos = () => new Promise(() => resolve());
      getDiary().photoImporter.importFromPicker(DATE);
    });
    phone.platform.photos.pendingSelection = toLibraryFiles(['a', 'b']);

    await phone.restart();
    await getDiary().waitUntilIdle();

    expect(await listPhotos()).toHaveLength(2);
  });
});

describe('captions', () => {
  it.each([
    [' First snow ', 'First snow'],
    ['  ', null],
  ])('stores %j as %j', async (text, expected) => {
    const [{ id }] = await importPhotos('a');

    await getDiary().photos.saveCaption(id, text);

    expect(await listPhotos()).toMatchObject([{ caption: expected }]);
  });
});

describe('deleting', () => {
  it('removes the row, the file and the thumbnail of that photo only', async () => {
    const [deleted, kept] = await importPhotos('a', 'b');

    await getDiary().photos.deletePhoto(deleted);

    expect(await listPhotos()).toEqual([kept]);
    expect(listStoredFiles()).toEqual(Array(2).fill(expect.stringContaining(kept.id)));
  });
});

describe('thumbnails', () => {
  const resolveThumbnail = (photo, signal) =>
    getDiary().photos.resolveThumbnailUri(photo.fileName, signal);
  const clearCache = () => phone.platform.files.remove(THUMBNAIL_ROOT);

  async function switchPhotoDirectory({ fileName }, content) {
    await writeFile(`documents/photos/restored/${fileName}`, content);
    await phone.services.context.database.write(['photos'], (session) =>
      setAppState(session, 'photoDirectory', 'restored'),
    );
  }

  it('rebuilds one that the system has cleared', async () => {
    const [photo] = await importPhotos('a');
    await clearCache();

    const uri = await resolveThumbnail(photo);

    expect(uri).toContain(THUMBNAIL_ROOT);
    expect(readContent(uri)).toBe('a');
  });

  it('encodes each missing one once, and one at a time', async () => {
    const photos = await importPhotos('a', 'b', 'c');
    await clearCache();
    const { encodeJpeg } = phone.platform.photos;
    const concurrencyLevels = [];
    let activeCount = 0;
    phone.platform.photos.encodeJpeg = (uri) => {
      concurrencyLevels.push(++activeCount);
      return encodeJpeg(uri).finally(() => activeCount--);
    };

    await Promise.all([...photos, ...photos].map((photo) => resolveThumbnail(photo)));

    expect(concurrencyLevels).toEqual([1, 1, 1]);
  });

  it('skips one whose request was aborted', async () => {
    const [photo] = await importPhotos('a');
    await clearCache();

    await resolveThumbnail(photo, AbortSignal.abort());

    expect(await phone.platform.files.exists(THUMBNAIL_ROOT)).toBe(false);
  });

  it('falls back to the photo when the cache cannot be written', async () => {
    simulateFullDisk('cache');
    const [photo] = await importPhotos('a');

    expect(readContent(await resolveThumbnail(photo))).toBe('a');
  });

  it('is not stale after a restore that reuses the file name', async () => {
    const [photo] = await importPhotos('old');

    await switchPhotoDirectory(photo, 'new');

    expect(readContent(await resolveThumbnail(photo))).toBe('new');
  });

  it('removes those of a diary that a restore replaced', async () => {
    const [photo] = await importPhotos('old');

    await switchPhotoDirectory(photo, 'new');
    await getDiary().waitUntilIdle();

    expect(await phone.platform.files.listDirectory(THUMBNAIL_ROOT)).toEqual([]);
  });
});
