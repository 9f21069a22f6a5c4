import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { DEFAULT_SETTINGS } from '@/schemas/settings';
import {
  buildDiary,
  EMPTY_DIARY,
  exportZip,
  listStoredFiles,
  loadDiary,
  stageZip,
  storeDiary,
  waitUntilIdle,
} from '@/test/backupPhones';
import { interceptStorageSteps, simulateKillAtEachStep } from '@/test/faultInjection';
import { createSharedRoom } from '@/test/roomPhones';
import { startTestPhone, stopTestPhones } from '@/test/testPhone';

const MARKER = 'marzipan';
const ROOM_NAME = `${MARKER} club`;
let phone;
let backup;
let room;

/** Puts `MARKER` in every file and store that the app writes to. */
beforeEach(async () => {
  phone = await startTestPhone();
  backup = phone.services.backup;
  await storeDiary(phone, buildDiary(MARKER));
  room = await createSharedRoom(phone, { kind: 'partner', name: ROOM_NAME, label: MARKER });
  await phone.services.context.secrets.setSecret('galpi.test', `${MARKER}-key`);
  await phone.services.context.settings.updateSettings({ paperTone: 'night' });
  await stageZip(phone, await exportZip(phone));
  for (const path of ['cache/ImagePicker/picked.jpg', 'cache/cropped.jpg']) {
    mkdirSync(dirname(join(phone.directory, path)), { recursive: true });
    writeFileSync(join(phone.directory, path), MARKER);
  }
  await waitUntilIdle(phone);
});
afterEach(stopTestPhones);

/** The files and stores that contain `MARKER`. */
function findTraces(scannedPhone) {
  const { alarms, secretStore, settingsStore, widgets } = scannedPhone.platform;
  const stores = {
    alarms: alarms.pending,
    secrets: [...secretStore.values],
    settings: [...settingsStore.values],
    widgets,
  };
  return [
    ...listStoredFiles(scannedPhone).filter((path) =>
      readFileSync(join(scannedPhone.directory, path)).includes(MARKER),
    ),
    ...Object.keys(stores).filter((name) => JSON.stringify(stores[name]).includes(MARKER)),
  ];
}

async function expectAsNew(wipedPhone) {
  await waitUntilIdle(wipedPhone);
  expect(findTraces(wipedPhone)).toEqual([]);
  expect(listStoredFiles(wipedPhone)).toEqual(['galpi.db']);
  expect(wipedPhone.platform.secretStore.values.size).toBe(0);
  expect(wipedPhone.platform.settingsStore.values.size).toBe(0);
  expect(wipedPhone.services.context.settings.getSettings()).toEqual(DEFAULT_SETTINGS);
  expect(await loadDiary(wipedPhone)).toEqual(EMPTY_DIARY);
}

describe('deleteAllData', () => {
  it("leaves none of the owner's words in any file or store", async () => {
    expect(findTraces(phone)).toEqual(expect.arrayContaining(['galpi.db', 'alarms', 'secrets']));

    await backup.deleteAllData();

    await expectAsNew(phone);
  });

  it('leaves the rooms', async () => {
    await backup.deleteAllData();

    await expect(phone.platform.rooms.relay.getBlobs(room.roomId)).rejects.toMatchObject({
      status: 404,
    });
  });

  it('removes delivered notifications', async () => {
    await backup.deleteAllData();

    expect(phone.platform.alarms.calls).toContain('removeAll');
  });

  it('clears the image caches', async () => {
    await backup.deleteAllData();

    expect(phone.platform.backup.imageCacheClearCount).toBe(1);
  });

  it('keeps what is written afterwards', async () => {
    await backup.deleteAllData();
    const entry = await phone.addEntry();

    await phone.restart();

    expect((await loadDiary(phone)).entries).toEqual([entry]);
  });
});

describe('with a room that cannot be reached', () => {
  let result;
  beforeEach(async () => {
    phone.platform.rooms.network.setConnected(false);
    result = await backup.deleteAllData();
  });

  it('names the room and keeps the diary', async () => {
    expect(result).toEqual({ unreachedRoomNames: [ROOM_NAME] });
    expect(await loadDiary(phone)).toEqual(buildDiary(MARKER));
  });

  it('deletes on a retry with a network', async () => {
    phone.platform.rooms.network.setConnected(true);

    await backup.deleteAllData();

    await expectAsNew(phone);
  });

  it('deletes anyway on request', async () => {
    await backup.deleteLocalData();

    await expectAsNew(phone);
  });
});

describe('an interrupted wipe', () => {
  it('is finished by the launch after a kill at any step, or has deleted nothing', async () => {
    const restartedPhones = await simulateKillAtEachStep(phone, backup.deleteLocalData);

    const diaries = await Promise.all(restartedPhones.map(loadDiary));
    const firstWipedIndex = diaries.findIndex((diary) => diary.entries.length === 0);
    expect(firstWipedIndex).toBeGreaterThan(0);
    for (const diary of diaries.slice(0, firstWipedIndex))
      expect(diary).toEqual(buildDiary(MARKER));
    for (const wipedPhone of restartedPhones.slice(firstWipedIndex)) await expectAsNew(wipedPhone);
  });

  it('succeeds on a disk that is full until files are removed', async () => {
    await backup.discardImport();
    let isDiskFull = true;
    interceptStorageSteps(phone, ({ name, needsSpace }) => {
      if (name === 'remove') isDiskFull = false;
      if (isDiskFull && needsSpace) throw new Error('ENOSPC');
    });

    await backup.deleteLocalData();

    await expectAsNew(phone);
  });

  it('reports a failed step after attempting the others', async () => {
    phone.platform.secretStore.removeItem = () => Promise.reject(new Error('Keychain is locked'));

    await expect(backup.deleteLocalData()).rejects.toThrow('remove secrets');

    await waitUntilIdle(phone);
    expect(findTraces(phone)).toEqual(['secrets']);
  });

  it('does not erase later entries at the launch after a reported failure', async () => {
    jest.spyOn(phone.platform.databaseFile, 'delete').mockRejectedValueOnce(new Error('In use'));
    await expect(backup.deleteLocalData()).rejects.toThrow('recreate database');
    const entry = await phone.addEntry();

    await phone.restart();

    expect((await loadDiary(phone)).entries).toContainEqual(entry);
  });
});
