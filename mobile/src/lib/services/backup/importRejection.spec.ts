import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import fc from 'fast-check';
import { unzipSync, zipSync } from 'fflate';
import { MAX_DATA_BYTES, MAX_PHOTO_BYTES, MAX_RECORDS_PER_KIND } from '@/lib/domain/backup/limits';
import { BackupError } from '@/lib/domain/backup/problems';
import {
  buildDiary,
  exportZip,
  importZip,
  listStoredFiles,
  loadDiary,
  storeDiary,
} from '@/test/backupPhones';
import { startTestPhone, stopTestPhones } from '@/test/testPhone';
import { CENTRAL_HEADER } from './zip/records';

const OLD_DIARY = buildDiary('old');
const NEW_DIARY = buildDiary('new');
let validZip;
let phone;

beforeAll(async () => {
  const source = await startTestPhone();
  await storeDiary(source, NEW_DIARY);
  validZip = readFileSync(await exportZip(source));
});
beforeEach(async () => {
  phone = await startTestPhone();
  await storeDiary(phone, OLD_DIARY);
});
afterEach(stopTestPhones);

function importBytes(zip) {
  writeFileSync(join(phone.directory, 'input.zip'), zip);
  return importZip(phone, join(phone.directory, 'input.zip'));
}

/** Asserts that nothing changes, and that the error names the cause. */
async function expectRejection(zip, problem) {
  const initialFiles = listStoredFiles(phone);
  await expect(importBytes(zip)).rejects.toHaveProperty('problem', problem);
  expect(await loadDiary(phone)).toEqual(OLD_DIARY);
  expect(listStoredFiles(phone)).toEqual([...initialFiles, 'input.zip']);
}

/** Adds or replaces files in the valid zip; null removes one. */
function replaceFiles(replacements) {
  const files = Object.entries({ ...unzipSync(validZip), ...replacements })
    .filter(([, content]) => content !== null)
    .map(([name, content]) => [name, new Uint8Array(Buffer.from(content))]);
  return Buffer.from(zipSync(Object.fromEntries(files)));
}

function readDataText() {
  return Buffer.from(unzipSync(validZip)['data.json']).toString();
}

function replaceField(fieldPath, value) {
  const data = JSON.parse(readDataText());
  const keys = fieldPath.match(/\w+/g);
  const parent = keys.slice(0, -1).reduce((object, key) => object[key], data);
  parent[keys.at(-1)] = value;
  return replaceFiles({ 'data.json': JSON.stringify(data) });
}

function patchCentralHeader(zip, entryName, field, value) {
  const patched = Buffer.from(zip);
  const headerOffset = patched.lastIndexOf(entryName) - CENTRAL_HEADER.length;
  const byteCount = field === 'flags' || field === 'method' ? 2 : 4;
  patched.writeUIntLE(value, headerOffset + CENTRAL_HEADER[field], byteCount);
  return patched;
}

function flipByte(zip, offset, mask = 0xff) {
  const flipped = Buffer.from(zip);
  flipped[offset] ^= mask;
  return flipped;
}

describe('the zip', () => {
  it.each([0, 100, -200, -1])('is cut short at offset %i', async (offset) => {
    await expectRejection(validZip.subarray(0, offset), { reason: 'truncated' });
  });

  it.each([
    ['photos/p2.jpg', 'second photo'],
    ['data.json', 'clinic'],
  ])('has a flipped byte in %s', async (fileName, content) => {
    await expectRejection(flipByte(validZip, validZip.indexOf(content), 1), {
      reason: 'corruptFile',
      fileName,
    });
  });

  it('has a flipped byte anywhere: it is refused, or restores the same', async () => {
    const zips = [validZip, replaceFiles({})];
    await fc.assert(
      fc.asyncProperty(
        fc.constantFrom(...zips),
        fc.nat(),
        fc.integer({ min: 1, max: 255 }),
        async (zip, offset, mask) => {
          await storeDiary(phone, OLD_DIARY);

          const error = await importBytes(flipByte(zip, offset % zip.length, mask)).catch(
            (caught) => caught,
          );

          expect(await loadDiary(phone)).toEqual(
            error instanceof BackupError ? OLD_DIARY : NEW_DIARY,
          );
        },
      ),
      { seed: 6, numRuns: 200, unbiased: true },
    );
  });

  it('lacks a photo', async () => {
    await expectRejection(replaceFiles({ 'photos/p2.jpg': null }), {
      reason: 'missingPhoto',
      fileName: 'p2.jpg',
    });
  });

  it.each(['../x', 'photos/../../x', '..\\x', '/x', 'C:\\x'])('names %s', async (fileName) => {
    await expectRejection(replaceFiles({ [fileName]: 'x' }), { reason: 'unsafeName', fileName });
  });

  it('has a newer schema', async () => {
    const data = JSON.stringify({ format: 'galpi-backup', schemaVersion: 2 });

    await expectRejection(replaceFiles({ 'data.json': data }), { reason: 'newerSchema' });
  });

  it('is some other kind of file', async () => {
    await expectRejection(readDataText(), { reason: 'notZip' });
  });

  it('has no data.json', async () => {
    await expectRejection(replaceFiles({ 'data.json': null }), { reason: 'notBackup' });
  });

  it('holds two backups', async () => {
    await expectRejection(replaceFiles({ 'older/data.json': readDataText() }), {
      reason: 'multipleBackups',
    });
  });

  it('holds two files with one path', async () => {
    await expectRejection(replaceFiles({ 'photos\\p1.jpg': 'x' }), { reason: 'corruptDirectory' });
  });

  it('inflates to more than its declared size', async () => {
    const zip = replaceFiles({ 'photos/p2.jpg': Buffer.alloc(1_000_000) });

    await expectRejection(patchCentralHeader(zip, 'photos/p2.jpg', 'size', 10), {
      reason: 'corruptFile',
      fileName: 'photos/p2.jpg',
    });
  });

  it.each([
    ['has a password', 'data.json', 'flags', 1, { reason: 'encrypted' }],
    ['uses Deflate64', 'photos/p2.jpg', 'method', 9, { reason: 'unsupportedCompression' }],
    ['points past its end', 'photos/p2.jpg', 'headerOffset', 1e9, { reason: 'corruptDirectory' }],
    [
      'declares an oversized data.json',
      'data.json',
      'size',
      MAX_DATA_BYTES + 1,
      { reason: 'tooLarge', maxBytes: MAX_DATA_BYTES },
    ],
    [
      'declares an oversized photo',
      'photos/p2.jpg',
      'size',
      MAX_PHOTO_BYTES + 1,
      { reason: 'tooLarge', maxBytes: MAX_PHOTO_BYTES },
    ],
  ])('%s', async (_name, entryName, field, value, problem) => {
    await expectRejection(patchCentralHeader(validZip, entryName, field, value), problem);
  });
});

describe('data.json', () => {
  it.each(['{"notes":[]}', '[]', 'null'])("is another app's: %s", async (json) => {
    await expectRejection(replaceFiles({ 'data.json': json }), { reason: 'notBackup' });
  });

  it('is not JSON', async () => {
    await expectRejection(replaceFiles({ 'data.json': readDataText().slice(0, -1) }), {
      reason: 'invalidJson',
    });
  });

  it('is not UTF-8', async () => {
    const text = readDataText().replace(/[^ -~]/g, 'é');

    await expectRejection(replaceFiles({ 'data.json': Buffer.from(text, 'latin1') }), {
      reason: 'invalidJson',
    });
  });

  it('has too many records', async () => {
    const zip = replaceField('memos', Array(MAX_RECORDS_PER_KIND + 1).fill(0));

    await expectRejection(zip, { reason: 'tooManyItems', maxCount: MAX_RECORDS_PER_KIND });
  });

  it.each([
    ['schemaVersion', '1'],
    ['memos', undefined],
    ['settings.paperTone', 'pink'],
    ['entries[0].date', '2027-02-30'],
    ['entries[0].alarmOffsetMin', 10],
    ['entries[1].endMin', 900],
    ['entries[2].excludedFromShare', undefined],
    ['photos[1].fileName', '../galpi.db'],
    ['photos[1].fileName', '..'],
    ['retrospectives[0].month', '2026-13'],
    ['busyHours.endMin', 0],
  ])('has an invalid %s: %p', async (fieldPath, value) => {
    await expectRejection(replaceField(fieldPath, value), { reason: 'invalidField', fieldPath });
  });

  it.each([
    ['entries[2].id', 'e1'],
    ['photos[1].fileName', 'p1.jpg'],
  ])('repeats a value at %s', async (fieldPath, value) => {
    await expectRejection(replaceField(fieldPath, value), { reason: 'duplicateField', fieldPath });
  });

  it('cannot redirect a stored key by naming an aiProvider', async () => {
    const { settings } = phone.services.context;
    await settings.updateSettings({ aiProvider: 'claude' });

    await importBytes(replaceField('settings.aiProvider', 'gemini'));

    expect(settings.getSettings().aiProvider).toBe('claude');
  });
});
