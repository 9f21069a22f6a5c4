import { rmSync } from 'node:fs';
import {
  buildDiary,
  exportZip,
  importZip,
  listStoredFiles,
  loadDiary,
  stageZip,
  storeDiary,
  waitUntilIdle,
} from '@/test/backupPhones';
import { createSharedRoom, listUploads } from '@/test/roomPhones';
import { startTestPhone, stopTestPhones } from '@/test/testPhone';

const OLD_DIARY = buildDiary('old');
const NEW_DIARY = buildDiary('new');
let phone;
let zipPath;

beforeEach(async () => {
  const source = await startTestPhone();
  await storeDiary(source, NEW_DIARY);
  await source.services.context.settings.updateSettings({
    paperTone: 'night',
    aiProvider: 'gemini',
  });
  zipPath = await exportZip(source);
  phone = await startTestPhone();
  await storeDiary(phone, OLD_DIARY);
});
afterEach(stopTestPhones);

const getSettings = () => phone.services.context.settings.getSettings();

describe('stageImport', () => {
  it('describes the backup beside what it will replace', async () => {
    const exportedAt = phone.platform.clock.now();
    phone.platform.clock.advanceBy(1000);
    await phone.addEntry();
    await createSharedRoom(phone);

    expect(await stageZip(phone, zipPath)).toEqual({
      exportedAt,
      backupCounts: { entries: 3, photos: 2, summaries: 1, memos: 1, retrospectives: 1 },
      currentCounts: { entries: 4, photos: 2, summaries: 1, memos: 1, retrospectives: 1 },
      newerEntryCount: 1,
      missingPhotoCount: 0,
      activeRoomCount: 1,
    });
  });

  it('does not change the diary', async () => {
    await stageZip(phone, zipPath);

    expect(await loadDiary(phone)).toEqual(OLD_DIARY);
  });

  it('leaves no file when cancelled', async () => {
    const initialFiles = listStoredFiles(phone);
    const controller = new AbortController();

    const preview = await stageZip(phone, zipPath, {
      signal: controller.signal,
      onProgress: () => controller.abort(),
    });

    expect(preview).toBeNull();
    expect(listStoredFiles(phone)).toEqual(initialFiles);
  });
});

describe('discardImport', () => {
  it('leaves no file, also of an import that was staged earlier', async () => {
    const initialFiles = listStoredFiles(phone);
    await stageZip(phone, zipPath);
    await stageZip(phone, zipPath);

    await phone.services.backup.discardImport();

    expect(listStoredFiles(phone)).toEqual(initialFiles);
  });

  it('makes a later commit fail', async () => {
    await stageZip(phone, zipPath);
    await phone.services.backup.discardImport();

    await expect(phone.services.backup.commitImport()).rejects.toThrow('staged import');
  });

  it('does not affect a commit that is under way', async () => {
    await stageZip(phone, zipPath);

    await Promise.all([
      phone.services.backup.commitImport(),
      phone.services.backup.discardImport(),
    ]);

    expect(await loadDiary(phone)).toEqual(NEW_DIARY);
  });
});

describe('commitImport', () => {
  it('does not need the picked file any more', async () => {
    await stageZip(phone, zipPath);
    rmSync(zipPath);

    await phone.services.backup.commitImport();

    expect(await loadDiary(phone)).toEqual(NEW_DIARY);
  });

  it('succeeds for both of two simultaneous calls', async () => {
    const { commitImport } = phone.services.backup;
    await stageZip(phone, zipPath);

    await Promise.all([commitImport(), commitImport()]);

    expect(await loadDiary(phone)).toEqual(NEW_DIARY);
  });

  it('does not cause a restored summary to be rewritten', async () => {
    const summaries = [{ ...OLD_DIARY.summaries[0], source: 'template', editedByUser: false }];
    await storeDiary(phone, { ...OLD_DIARY, summaries });

    await importZip(phone, await exportZip(phone));
    await waitUntilIdle(phone);

    expect((await loadDiary(phone)).summaries).toEqual(summaries);
  });

  it('removes the replaced photos and the copy of the zip', async () => {
    await importZip(phone, zipPath);

    expect(listStoredFiles(phone)).toEqual([
      expect.stringMatching(/^documents\/photos\/[\da-f-]{36}\/p1\.jpg$/),
      expect.stringMatching(/^documents\/photos\/[\da-f-]{36}\/p2\.jpg$/),
      'galpi.db',
    ]);
  });

  it("keeps the provider of the phone's own key", async () => {
    await phone.services.context.settings.updateSettings({ aiProvider: 'claude' });

    await importZip(phone, zipPath);

    expect(getSettings().aiProvider).toBe('claude');
  });

  it("takes the backup's time as that of the last export", async () => {
    const exportedAt = phone.platform.clock.now();
    phone.platform.clock.advanceBy(1000);

    await importZip(phone, zipPath);

    expect(getSettings().lastExportAt).toBe(exportedAt);
  });

  it('applies the settings only once', async () => {
    await importZip(phone, zipPath);
    await phone.services.context.settings.updateSettings({ paperTone: 'sepia' });

    await phone.restart();

    expect(getSettings().paperTone).toBe('sepia');
  });
});

describe('rooms after an import', () => {
  let room;
  beforeEach(async () => {
    room = await createSharedRoom(phone, { kind: 'partner' });
    phone.platform.rooms.requests.length = 0;
  });

  it('sends one withdrawal and nothing more', async () => {
    await importZip(phone, zipPath);
    await waitUntilIdle(phone);
    await phone.addEntry({ startMin: 900 });
    await phone.restart();
    await waitUntilIdle(phone);

    const [withdrawal, ...laterUploads] = listUploads(phone, room.code);
    expect(withdrawal).toMatchObject({ blocks: [], until: withdrawal.publishedAt });
    expect(laterUploads).toEqual([]);
  });

  it('publishes the new diary once Share Preview is confirmed', async () => {
    await importZip(phone, zipPath);

    await phone.services.rooms.confirmSharing(room.roomId);
    await waitUntilIdle(phone);

    expect(listUploads(phone, room.code).at(-1).blocks).toMatchObject([{ title: 'new clinic' }]);
  });

  it('still completes a pending leave', async () => {
    phone.platform.rooms.network.setConnected(false);
    await phone.services.rooms.leaveRoom(room.roomId);
    await importZip(phone, zipPath);
    await waitUntilIdle(phone);

    phone.platform.rooms.network.setConnected(true);
    await waitUntilIdle(phone);

    await expect(phone.platform.rooms.relay.getBlobs(room.roomId)).rejects.toMatchObject({
      status: 404,
    });
  });
});
