import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { unzipSync, zipSync } from 'fflate';
import {
  buildDiary,
  EMPTY_DIARY,
  exportZip,
  importZip,
  loadDiary,
  storeDiary,
  waitUntilIdle,
} from '@/test/backupPhones';
import { startTestPhone, stopTestPhones } from '@/test/testPhone';

const DIARY = buildDiary('new');
let source;
let target;

beforeEach(async () => {
  source = await startTestPhone();
  target = await startTestPhone();
  await storeDiary(source, DIARY);
  await storeDiary(target, buildDiary('old'));
});
afterEach(stopTestPhones);

async function restoreZip(zipPath) {
  await importZip(target, zipPath);
  return loadDiary(target);
}

describe('round trip', () => {
  it('restores every field, done, excludedFromShare, captions and hand edits included', async () => {
    expect(await restoreZip(await exportZip(source))).toEqual(DIARY);
  });

  it('schedules the alarms again', async () => {
    await importZip(target, await exportZip(source));
    await waitUntilIdle(target);

    expect(target.platform.alarms.pending).toMatchObject([
      { title: 'new clinic', fireAt: Date.parse('2027-01-12T14:30:00+09:00') },
    ]);
  });

  it('restores the plain settings', async () => {
    const settings = {
      paperTone: 'night',
      typeface: 'sans',
      summaryHour: 23,
      holidayCountry: 'GB',
    };
    await source.services.context.settings.updateSettings(settings);

    await importZip(target, await exportZip(source));

    expect(target.services.context.settings.getSettings()).toMatchObject(settings);
  });

  it('restores an empty diary', async () => {
    await storeDiary(source, EMPTY_DIARY);

    expect(await restoreZip(await exportZip(source))).toEqual(EMPTY_DIARY);
  });

  it('restores a backup of a restored diary', async () => {
    await importZip(target, await exportZip(source));

    expect(await restoreZip(await exportZip(target))).toEqual(DIARY);
  });

  it.each(['50 4B 07 08', '50 4B 03 04', '50 4B 01 02', '50 4B 05 06', '50 4B 06 07'])(
    'restores byte for byte when a photo holds the bytes %s',
    async (signature) => {
      const content = Buffer.from(
        `ffd8${signature.replaceAll(' ', '')}${'00'.repeat(60)}ffd9`,
        'hex',
      );
      await storeDiary(source, { ...DIARY, files: { 'p1.jpg': content } });

      const { files } = await restoreZip(await exportZip(source));

      expect(files['p1.jpg']).toEqual(content);
    },
  );

  it.each([0, 1, 65_535, 65_536, 65_537, 262_144, 262_145, 1_000_000])(
    'restores a photo of %i bytes, at any chunk boundary',
    async (byteCount) => {
      const content = Buffer.alloc(byteCount, 'seven b');
      await storeDiary(source, { ...DIARY, files: { 'p1.jpg': content } });

      const { files } = await restoreZip(await exportZip(source));

      expect(files['p1.jpg'].equals(content)).toBe(true);
    },
  );
});

describe('the zip was unpacked and zipped again', () => {
  async function repackWithInfoZip(flags) {
    const directory = join(source.directory, 'unpacked');
    mkdirSync(directory);
    execFileSync('unzip', ['-q', await exportZip(source), '-d', join(directory, 'backup')]);
    execFileSync('zip', ['-q', ...flags, 'repacked.zip', 'backup'], { cwd: directory });
    return join(directory, 'repacked.zip');
  }

  async function repackEntries(mapEntry) {
    const entries = Object.entries(unzipSync(readFileSync(await exportZip(source))));
    const zipPath = join(source.directory, 'repacked.zip');
    writeFileSync(zipPath, zipSync(Object.fromEntries(entries.flatMap(mapEntry))));
    return zipPath;
  }

  it.each([
    ['zip -r', ['-r']],
    ['zip -r with Zip64 records', ['-r', '-fz']],
    ['zip -r with data descriptors', ['-r', '-fd']],
  ])('by %s: restores the same', async (_name, flags) => {
    expect(await restoreZip(await repackWithInfoZip(flags))).toEqual(DIARY);
  });

  it('by zip -r: restores a photo that is deflated across many chunks', async () => {
    const content = Buffer.from(Array.from({ length: 200_000 }, (_, index) => index ** 2).join());
    await storeDiary(source, { ...DIARY, files: { 'p1.jpg': content } });

    const { files } = await restoreZip(await repackWithInfoZip(['-r']));

    expect(files['p1.jpg'].equals(content)).toBe(true);
  });

  it('by macOS (deflated, inside one folder, with __MACOSX): restores the same', async () => {
    const root = '갈피 백업'.normalize('NFD');
    const zipPath = await repackEntries(([name, content]) => [
      [`${root}/`, new Uint8Array()],
      [`${root}/.DS_Store`, new Uint8Array(8)],
      [`${root}/${name}`, content],
      [`__MACOSX/${root}/${name.replace(/[^/]+$/, '._$&')}`, new Uint8Array(8)],
    ]);

    expect(await restoreZip(zipPath)).toEqual(DIARY);
  });

  it('by Windows (deflated, with backslashes and Thumbs.db): restores the same', async () => {
    const zipPath = await repackEntries(([name, content]) => [
      [`backup (1)\\${name.replace('/', '\\')}`, content],
      ['backup (1)\\photos\\Thumbs.db', new Uint8Array(8)],
    ]);

    expect(await restoreZip(zipPath)).toEqual(DIARY);
  });

  it('after an editor saved data.json with a BOM, indentation and CRLF: restores the same', async () => {
    const zipPath = await repackEntries(([name, content]) => {
      if (name !== 'data.json') return [[name, content]];
      const indented = JSON.stringify(JSON.parse(Buffer.from(content).toString()), null, 2);
      return [[name, new Uint8Array(Buffer.from(`\uFEFF${indented.replaceAll('\n', '\r\n')}`))]];
    });

    expect(await restoreZip(zipPath)).toEqual(DIARY);
  });
});
