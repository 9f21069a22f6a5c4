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
import { interceptStorageSteps, simulateKillAtEachStep } from '@/test/faultInjection';
import { createSharedRoom, listUploads } from '@/test/roomPhones';
import { startTestPhone, stopTestPhones } from '@/test/testPhone';

const OLD_DIARY = { ...buildDiary('old'), busyHours: null };
const NEW_DIARY = buildDiary('new');

// The files are the database and two photos.
const OLD_STATE = {
  diary: OLD_DIARY,
  paperTone: 'cream',
  alarmTitles: ['old clinic'],
  isPaused: false,
  fileCount: 3,
};
const NEW_STATE = {
  diary: NEW_DIARY,
  paperTone: 'night',
  alarmTitles: ['new clinic'],
  isPaused: true,
  fileCount: 3,
};

let source;
let zipPath;

beforeEach(async () => {
  source = await startTestPhone();
  await storeDiary(source, NEW_DIARY);
  await source.services.context.settings.updateSettings({ paperTone: 'night' });
  zipPath = await exportZip(source);
});
afterEach(stopTestPhones);

/** A partner room receives titles, which show whose diary an upload came from. */
async function startSharingPhone() {
  const phone = await startTestPhone();
  await storeDiary(phone, OLD_DIARY);
  return { phone, room: await createSharedRoom(phone, { kind: 'partner' }) };
}

async function readState(phone, room) {
  await waitUntilIdle(phone);
  return {
    diary: await loadDiary(phone),
    paperTone: phone.services.context.settings.getSettings().paperTone,
    alarmTitles: phone.platform.alarms.pending.map((alarm) => alarm.title),
    isPaused: (await phone.services.rooms.getRoom(room.roomId)).state === 'paused',
    fileCount: listStoredFiles(phone).length,
  };
}

function expectNewDiaryUnpublished(phone, room) {
  expect(JSON.stringify(listUploads(phone, room.code))).not.toContain('new clinic');
}

/** Imports on a disk that is full after `allowedStepCount` writes. */
async function importUntilDiskFull(phone, allowedStepCount) {
  let stepCount = 0;
  let failedStep = null;
  const stopIntercepting = interceptStorageSteps(phone, ({ name, needsSpace }) => {
    if (!needsSpace) return;
    stepCount += 1;
    if (stepCount <= allowedStepCount) return;
    failedStep ??= name;
    throw new Error('ENOSPC');
  });
  const [{ status }] = await Promise.allSettled([importZip(phone, zipPath)]);
  await waitUntilIdle(phone);
  stopIntercepting();
  return { failedStep, isImported: status === 'fulfilled' };
}

it('the disk fills at any step of an import: the old diary or the new one, whole and unpublished', async () => {
  const failedSteps = [];
  for (;;) {
    const { phone, room } = await startSharingPhone();

    const { failedStep, isImported } = await importUntilDiskFull(phone, failedSteps.length);

    const expectedState = isImported ? NEW_STATE : OLD_STATE;
    expect(await loadDiary(phone)).toEqual(expectedState.diary);
    await phone.restart();
    expect(await readState(phone, room)).toEqual(expectedState);
    expectNewDiaryUnpublished(phone, room);
    if (failedStep === null) break;
    failedSteps.push(failedStep);
  }
  expect(failedSteps).toEqual(
    expect.arrayContaining(['copyFile', 'openWriter', 'append', 'COMMIT', 'setItem']),
  );
});

it('the app is killed at any step of an import: the old diary or the new one, whole and unpublished', async () => {
  const { phone, room } = await startSharingPhone();

  const restartedPhones = await simulateKillAtEachStep(phone, () => importZip(phone, zipPath));

  const states = [];
  for (const restartedPhone of restartedPhones) {
    states.push(await readState(restartedPhone, room));
    expect([OLD_STATE, NEW_STATE]).toContainEqual(states.at(-1));
    expectNewDiaryUnpublished(restartedPhone, room);
  }
  expect([states.at(0), states.at(-1)]).toEqual([OLD_STATE, NEW_STATE]);
});

describe("SQLite's own SQLITE_FULL during the transaction", () => {
  const LARGE_DIARY = { ...NEW_DIARY, memos: [{ date: '2027-01-10', text: 'x'.repeat(100_000) }] };
  let phone;

  function setMaxPageCount(pageCount) {
    return phone.services.context.database.read((session) =>
      session.run(`PRAGMA max_page_count = ${pageCount}`),
    );
  }

  beforeEach(async () => {
    ({ phone } = await startSharingPhone());
    await storeDiary(source, LARGE_DIARY);
    await stageZip(phone, await exportZip(source));
    // SQLite raises a lower limit to the file's current size.
    await setMaxPageCount(1);
  });

  it('keeps the old diary', async () => {
    await expect(phone.services.backup.commitImport()).rejects.toHaveProperty(
      'code',
      'SQLITE_FULL',
    );
    await phone.services.backup.discardImport();

    expect(await loadDiary(phone)).toEqual(OLD_DIARY);
  });

  it('allows another attempt once there is space', async () => {
    await expect(phone.services.backup.commitImport()).rejects.toHaveProperty(
      'code',
      'SQLITE_FULL',
    );
    await setMaxPageCount(10_000);

    await phone.services.backup.commitImport();

    expect(await loadDiary(phone)).toEqual(LARGE_DIARY);
  });
});
