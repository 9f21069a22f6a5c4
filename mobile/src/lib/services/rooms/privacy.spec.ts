/** What leaves the phone is what the owner was shown, and secrets stay in the secure store. */
import { readFileSync } from 'node:fs';
import { inspect } from 'node:util';
import fc from 'fast-check';
import { addDays, DAY_MS, toDayKey } from '@/lib/domain/days';
import { buildEntry } from '@/test/builders';
import { NOW } from '@/test/roomBuilders';
import { createSharedRoom, joinRoom, listUploads, startPhonePair } from '@/test/roomPhones';
import { startTestPhone, stopTestPhones } from '@/test/testPhone';

afterEach(stopTestPhones);

const lengths = fc.integer({ min: 1, max: 1439 });

const diaries = fc.record({
  zone: fc.constantFrom('Asia/Seoul', 'America/New_York', 'Asia/Kathmandu'),
  now: fc.integer({ min: NOW, max: NOW + 365 * DAY_MS }),
  entries: fc.array(
    fc.record({
      text: fc.constantFrom('병원', 'Dinner "at" 8 \\ 🎂', '<b>title</b>'),
      dayOffset: fc.integer({ min: -2, max: 31 }),
      startMin: fc.option(fc.nat(1439)),
      lengthMin: fc.option(lengths),
      excludedFromShare: fc.boolean(),
    }),
    { maxLength: 40, size: 'max' },
  ),
  pattern: fc
    .tuple(fc.subarray([0, 1, 2, 3, 4, 5, 6], { minLength: 1 }), fc.nat(1439), lengths)
    .map(([weekdays, startMin, length]) => ({ weekdays, startMin, endMin: startMin + length })),
  includesBusyHours: fc.boolean(),
  toggledRowIndexes: fc.uniqueArray(fc.nat(30)),
});

const listRows = (preview) => preview.days.flatMap((day) => day.rows);

/** Writes the diary, toggles rows in Share Preview and confirms. */
async function shareDiary(kind, diary) {
  setTimeZone(diary.zone);
  const phone = await startTestPhone((platform) => platform.clock.setTime(diary.now));
  const { entries, rooms } = phone.services;
  await entries.restoreEntries(
    diary.entries.map(({ dayOffset, lengthMin, ...fields }) => {
      const hasEnd = fields.startMin !== null && lengthMin !== null;
      const endMin = hasEnd ? fields.startMin + lengthMin : null;
      return buildEntry({ ...fields, date: addDays(toDayKey(diary.now), dayOffset), endMin });
    }),
  );
  await rooms.saveBusyHours(diary.pattern);
  const roomId = await rooms.createRoom({ kind, name: 'Book club', label: 'Mina' });

  const choices = { includedRowIds: [], includesBusyHours: diary.includesBusyHours };
  const rows = listRows(await rooms.getSharePreview(roomId, choices));
  for (const row of rows.filter((_row, index) => diary.toggledRowIndexes.includes(index))) {
    if (row.isShared) await rooms.excludeRow(row.id);
    else choices.includedRowIds.push(row.id);
  }
  const preview = await rooms.getSharePreview(roomId, choices);
  await rooms.confirmSharing(roomId, choices);
  await rooms.waitUntilIdle();

  const uploads = listUploads(phone, await rooms.getInviteCode(roomId));
  await stopTestPhones();
  return { preview, uploads };
}

test('for any entries, the rows that Share Preview shows as sent are exactly the upload', async () => {
  const formatInstant = (instant) => new Date(instant).toISOString().replace('.000Z', 'Z');
  await fc.assert(
    fc.asyncProperty(fc.constantFrom('friend', 'partner'), diaries, async (kind, diary) => {
      const { preview, uploads } = await shareDiary(kind, diary);
      const sharedRows = listRows(preview).filter((row) => row.isShared);
      expect(uploads).toEqual([
        {
          room: preview.name,
          label: preview.label,
          publishedAt: formatInstant(preview.publishedAt),
          until: formatInstant(preview.publishedAt + 28 * DAY_MS),
          blocks: sharedRows.map(({ block }) => ({
            start: formatInstant(block.start),
            end: formatInstant(block.end),
            title: block.title,
          })),
        },
      ]);
    }),
    { seed: 5, numRuns: 60 },
  );
});

test('for any entries, a friend payload never holds a title', async () => {
  await fc.assert(
    fc.asyncProperty(diaries, async (diary) => {
      const { uploads } = await shareDiary('friend', diary);
      expect(JSON.stringify(uploads[0])).not.toMatch(/title|병원|Dinner/);
    }),
    { seed: 6, numRuns: 30 },
  );
});

describe('after creating, joining and a failed database write', () => {
  let phones;
  let secretEncodings;

  beforeEach(async () => {
    jest.useFakeTimers({ now: NOW });
    const { mina, jun } = await startPhonePair();
    phones = [mina, jun];
    await mina.addEntry({ text: 'Fertility clinic', startMin: 900 });
    const { roomId, code } = await createSharedRoom(mina, { kind: 'partner', label: 'Mina Kim' });
    await joinRoom(jun, code, 'Jun Park');
    mina.platform.databaseFile.beforeStatement = (sql) => {
      if (sql.startsWith('insert into "room_members"')) throw new Error('SQLITE_FULL');
    };
    await mina.services.rooms.refreshRoom(roomId);

    const secrets = phones
      .flatMap((phone) => [...phone.platform.secretStore.values.values()])
      .filter((value) => /^[0-9a-f]{64}$/.test(value))
      .map((hex) => Buffer.from(hex, 'hex'));
    if (secrets.length !== 4) throw new Error(`Expected 4 secrets, found ${secrets.length}`);
    secretEncodings = [
      code,
      ...secrets.flatMap((bytes) => [bytes, bytes.toString('hex'), bytes.toString('base64')]),
    ];
  });
  afterEach(() => jest.useRealTimers());

  const findMatches = (content, values) => values.filter((value) => content.includes(value));

  test('no key or secret is in SQLite or in the settings', () => {
    for (const { platform } of phones) {
      const settings = Buffer.from(JSON.stringify([...platform.settingsStore.values]));
      const content = Buffer.concat([readFileSync(platform.databaseFile.path), settings]);
      expect(findMatches(content, [...secretEncodings, 'Book club'])).toEqual(['Book club']);
    }
  });

  test('no key, secret or name is in the log', () => {
    const errors = phones.flatMap((phone) => phone.platform.logger.loggedErrors);
    const log = Buffer.from(inspect(errors, { depth: null }));
    expect(findMatches(log, [...secretEncodings, 'Jun Park', 'SQLITE_FULL'])).toEqual([
      'SQLITE_FULL',
    ]);
  });

  test('no upload holds a key, a secret, a name or a title in the clear', () => {
    const requests = phones.flatMap((phone) => phone.platform.rooms.requests);
    const uploads = requests.filter(({ method }) => method === 'PUT');
    const content = Buffer.concat(uploads.map((upload) => upload.ciphertext));
    const texts = ['Book club', 'Mina Kim', 'Jun Park', 'Fertility clinic'];
    expect(uploads).toHaveLength(2);
    expect(findMatches(content, [...secretEncodings, ...texts])).toEqual([]);
  });
});
