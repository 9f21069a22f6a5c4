// The fixtures were written by release 1.0. Every later release must open them: never regenerate them.
import { copyFileSync, readFileSync } from 'node:fs';
import { unzipSync } from 'fflate';
import { listPendingLeaves } from '@/lib/db/pendingLeaveStore';
import { importZip, loadDiary } from '@/test/backupPhones';
import expectedDiary from '@/test/fixtures/version-1/diary.json';
import secureStore from '@/test/fixtures/version-1/secure-store.json';
import { listSlotLabels } from '@/test/roomPhones';
import { startTestPhone, stopTestPhones } from '@/test/testPhone';

const BACKUP_PATH = require.resolve('@/test/fixtures/version-1/backup.zip');
const DATABASE_PATH = require.resolve('@/test/fixtures/version-1/galpi.db');
let phone;

afterEach(stopTestPhones);

describe('a version 1 backup', () => {
  beforeEach(async () => {
    phone = await startTestPhone();
    await importZip(phone, BACKUP_PATH);
  });

  it('restores its diary', async () => {
    expect(await loadDiary(phone)).toMatchObject(expectedDiary);
  });

  it.each(['p1.jpg', 'p2.jpg'])('restores the photo file %s', async (fileName) => {
    const expected = unzipSync(readFileSync(BACKUP_PATH))[`photos/${fileName}`];

    expect((await loadDiary(phone)).files[fileName]).toEqual(Buffer.from(expected));
  });

  it('restores its settings', () => {
    expect(phone.services.context.settings.getSettings()).toMatchObject({
      paperTone: 'sepia',
      typeface: 'serifB',
      summaryHour: 22,
      holidayCountry: 'KR',
    });
  });
});

describe('a version 1 database', () => {
  beforeEach(async () => {
    phone = await startTestPhone(({ databaseFile, rooms, secretStore }) => {
      copyFileSync(DATABASE_PATH, databaseFile.path);
      for (const [key, value] of Object.entries(secureStore)) secretStore.values.set(key, value);
      rooms.network.setConnected(false);
    });
  });

  it('keeps its diary', async () => {
    expect(await loadDiary(phone)).toMatchObject(expectedDiary);
  });

  it("keeps its room, with the other member's busy time", async () => {
    const [room] = await phone.services.rooms.listRooms();

    expect(await listSlotLabels(phone, room.id, '2027-01-14')).toEqual(['9 am–12 pm', '2–10 pm']);
  });

  it('keeps its pending leave', async () => {
    const leaves = await phone.services.context.database.read(listPendingLeaves);

    expect(leaves).toMatchObject([{ roomName: 'Old room' }]);
  });

  it('migrates to the schema of a new database', async () => {
    const readSchema = ({ services }) =>
      services.context.database.read((session) =>
        session.values('SELECT sql FROM sqlite_schema ORDER BY name'),
      );

    expect(await readSchema(phone)).toEqual(await readSchema(await startTestPhone()));
  });
});
