import { execFileSync } from 'node:child_process';
import { existsSync, readFileSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { unzipSync } from 'fflate';
import {
  buildDiary,
  exportZip,
  getPhotoDirectoryPath,
  importZip,
  listStoredFiles,
  loadDiary,
  storeDiary,
  waitUntilIdle,
} from '@/test/backupPhones';
import { interceptStorageSteps } from '@/test/faultInjection';
import { createSharedRoom } from '@/test/roomPhones';
import { startTestPhone, stopTestPhones } from '@/test/testPhone';

const DIARY = buildDiary('mine');
let phone;
let backup;

beforeEach(async () => {
  phone = await startTestPhone();
  backup = phone.services.backup;
  await storeDiary(phone, DIARY);
});
afterEach(stopTestPhones);

const getLastExportAt = () => phone.services.context.settings.getSettings().lastExportAt;
const listZipFiles = () => listStoredFiles(phone).filter((path) => path.endsWith('.zip'));
const listEntryNames = (zipPath) => Object.keys(unzipSync(readFileSync(zipPath))).sort();

describe('the zip', () => {
  it('is accepted by unzip -t', async () => {
    const output = execFileSync('unzip', ['-t', await exportZip(phone)], { encoding: 'utf8' });

    expect(output).toContain('No errors detected');
  });

  it('holds data.json and the photo files', async () => {
    expect(listEntryNames(await exportZip(phone))).toEqual([
      'data.json',
      'photos/p1.jpg',
      'photos/p2.jpg',
    ]);
  });

  it('omits a photo that was deleted before the export, even if its file remains', async () => {
    await storeDiary(phone, { ...DIARY, photos: DIARY.photos.slice(1) });

    expect(listEntryNames(await exportZip(phone))).toEqual(['data.json', 'photos/p2.jpg']);
  });

  it('holds no key, no secret and no room', async () => {
    const { roomId } = await createSharedRoom(phone, { name: 'Book club' });
    await phone.services.context.secrets.setSecret('galpi.test', 'sk-secret-value');
    const confidentialValues = [roomId, 'Book club', ...phone.platform.secretStore.values.values()];

    const zip = readFileSync(await exportZip(phone));

    expect(confidentialValues.filter((value) => zip.includes(value))).toEqual([]);
  });

  it('is named after the local day', async () => {
    phone.platform.clock.setTime(Date.parse('2027-01-12T00:30:00+09:00'));

    expect((await backup.exportBackup()).fileName).toBe('galpi-backup-2027-01-12.zip');
  });

  it.each(['1970-01-02', '2150-01-01'])('is written when the clock reads %s', async (day) => {
    phone.platform.clock.setTime(Date.parse(day));

    expect(listEntryNames(await exportZip(phone))).toContain('data.json');
  });

  it('replaces the previous export', async () => {
    await backup.exportBackup();
    phone.platform.clock.setTime(Date.parse('2027-02-01T10:00:00+09:00'));

    const { path } = await backup.exportBackup();

    expect(listZipFiles()).toEqual([path]);
  });

  it('is removed by the next launch', async () => {
    await backup.exportBackup();

    await phone.restart();
    await waitUntilIdle(phone);

    expect(listZipFiles()).toEqual([]);
  });

  it('is withheld when the import would refuse it', async () => {
    await storeDiary(phone, { ...DIARY, memos: [{ date: '2027-02-30', text: 'memo' }] });

    await expect(backup.exportBackup()).rejects.toMatchObject({
      problem: { fieldPath: 'memos[0].date' },
    });
    expect(listZipFiles()).toEqual([]);
  });
});

describe('a missing photo file', () => {
  beforeEach(async () => rmSync(join(await getPhotoDirectoryPath(phone), 'p1.jpg')));

  it('is counted in the result', async () => {
    expect((await backup.exportBackup()).missingPhotoCount).toBe(1);
  });

  it('leaves everything else restorable, its caption included', async () => {
    const target = await startTestPhone();

    await importZip(target, await exportZip(phone));

    expect(await loadDiary(target)).toEqual({
      ...DIARY,
      files: { 'p2.jpg': DIARY.files['p2.jpg'] },
    });
  });
});

describe('while exporting', () => {
  it('reports progress after each photo', async () => {
    const onProgress = jest.fn();

    await backup.exportBackup({ onProgress });

    expect(onProgress.mock.calls.flat()).toEqual([
      { completedCount: 1, totalCount: 2 },
      { completedCount: 2, totalCount: 2 },
    ]);
  });

  it('keeps the screen awake until the end', async () => {
    const wakeStates = [];

    await backup.exportBackup({
      onProgress: () => wakeStates.push(phone.platform.backup.isKeptAwake),
    });

    expect([...wakeStates, phone.platform.backup.isKeptAwake]).toEqual([true, true, false]);
  });

  it('stops on cancel and leaves no file', async () => {
    const controller = new AbortController();
    const onProgress = jest.fn(() => controller.abort());

    expect(await backup.exportBackup({ signal: controller.signal, onProgress })).toBeNull();
    expect(onProgress).toHaveBeenCalledTimes(1);
    expect(listZipFiles()).toEqual([]);
  });

  it('fails on a full disk and leaves no file', async () => {
    interceptStorageSteps(phone, ({ name }) => {
      if (name === 'append') throw new Error('ENOSPC');
    });

    await expect(backup.exportBackup()).rejects.toThrow('ENOSPC');
    expect(listZipFiles()).toEqual([]);
  });
});

describe('shareBackup', () => {
  it('hands the zip to the share sheet and keeps it for the receiver', async () => {
    const exported = await backup.exportBackup();

    await backup.shareBackup(exported);

    expect(phone.platform.backup.sharedPaths).toEqual([exported.path]);
    expect(existsSync(join(phone.directory, exported.path))).toBe(true);
  });

  it('records the time of the export', async () => {
    await backup.shareBackup(await backup.exportBackup());

    expect(getLastExportAt()).toBe(phone.platform.clock.now());
  });

  it('records no export when the share sheet fails to open', async () => {
    phone.platform.backup.shareZip = () => Promise.reject(new Error('No activity'));

    await expect(backup.shareBackup(await backup.exportBackup())).rejects.toThrow('No activity');
    expect(getLastExportAt()).toBeNull();
  });
});
