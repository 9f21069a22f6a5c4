/** When a phone publishes, and what. */
import { insertEntries } from '@/lib/db/entryStore';
import { pauseAllRooms } from '@/lib/db/roomStore';
import { DAY_MS, MINUTE_MS } from '@/lib/domain/days';
import { UNDO_WINDOW_MS } from '@/lib/domain/entries';
import { ADDITION_DELAY_MS } from '@/lib/domain/rooms/uploadPlan';
import { buildEntry } from '@/test/builders';
import { NOW } from '@/test/roomBuilders';
import {
  clearRequests,
  createSharedRoom,
  listRequestMethods,
  listUploads,
  startPhonePair,
  suspendNextRequest,
} from '@/test/roomPhones';
import { stopTestPhones } from '@/test/testPhone';

const DINNER = { text: 'Dinner', date: '2027-01-12', startMin: 1140 };

let mina;
let room;
let lunch;

beforeEach(async () => {
  jest.useFakeTimers({ now: NOW });
  ({ mina } = await startPhonePair());
  lunch = await mina.addEntry({ text: 'Lunch', date: '2027-01-12', startMin: 720 });
  room = await createSharedRoom(mina, { kind: 'partner' });
  await jest.advanceTimersByTimeAsync(MINUTE_MS);
  clearRequests(mina);
});
afterEach(stopTestPhones);

/** For each upload so far, the titles of its blocks, or `withdrawal`. */
async function listSentTitles() {
  await mina.services.rooms.waitUntilIdle();
  return listUploads(mina, room.code).map(({ blocks, publishedAt, until }) =>
    until === publishedAt && blocks.length === 0 ? 'withdrawal' : blocks.map(({ title }) => title),
  );
}

const getRoom = () => mina.services.rooms.getRoom(room.roomId);
const deleteEntry = ({ id }) => mina.services.entries.deleteEntries([id]);

describe('an addition', () => {
  test('waits until its Undo has passed', async () => {
    await mina.addEntry(DINNER);
    await jest.advanceTimersByTimeAsync(UNDO_WINDOW_MS);
    expect(await listSentTitles()).toEqual([]);
    expect(await getRoom()).toMatchObject({ hasUnsentChange: true });

    await jest.advanceTimersByTimeAsync(ADDITION_DELAY_MS - UNDO_WINDOW_MS);
    expect(await listSentTitles()).toEqual([['Lunch', 'Dinner']]);
    expect(await getRoom()).toMatchObject({ hasUnsentChange: false, sharedCount: 2 });
  });

  test('that is undone causes no request', async () => {
    const dinner = await mina.addEntry(DINNER);
    await jest.advanceTimersByTimeAsync(UNDO_WINDOW_MS);
    await deleteEntry(dinner);
    await jest.advanceTimersByTimeAsync(MINUTE_MS);
    expect(listRequestMethods(mina)).toEqual([]);
  });

  test('neither delays a removal nor goes along with it', async () => {
    await mina.addEntry(DINNER);
    await deleteEntry(lunch);
    expect(await listSentTitles()).toEqual([[]]);

    await jest.advanceTimersByTimeAsync(ADDITION_DELAY_MS);
    expect(await listSentTitles()).toEqual([[], ['Dinner']]);
  });

  test('does not go along with an earlier one', async () => {
    await mina.addEntry(DINNER);
    await jest.advanceTimersByTimeAsync(UNDO_WINDOW_MS);
    await mina.addEntry({ ...DINNER, text: 'Film', startMin: 1260 });
    await jest.advanceTimersByTimeAsync(ADDITION_DELAY_MS);
    expect(await listSentTitles()).toEqual([
      ['Lunch', 'Dinner'],
      ['Lunch', 'Dinner', 'Film'],
    ]);
  });

  test.each([
    ['a restart', () => mina.restart()],
    ['going to the background', () => mina.platform.lifecycle.enterBackground()],
  ])('goes at once after %s, which ends its Undo', async (_name, endUndo) => {
    await mina.addEntry(DINNER);
    await endUndo();
    expect(await listSentTitles()).toEqual([['Lunch', 'Dinner']]);
  });

  test('still waits for its Undo after the clock was set back', async () => {
    jest.setSystemTime(NOW - 10 * MINUTE_MS);
    await mina.addEntry(DINNER);
    expect(await listSentTitles()).toEqual([]);

    await jest.advanceTimersByTimeAsync(ADDITION_DELAY_MS);
    expect(await listSentTitles()).toEqual([['Lunch', 'Dinner']]);
    expect(await getRoom()).toMatchObject({ hasUnsentChange: false });
  });
});

test('a removal goes at once, after a fetch', async () => {
  await deleteEntry(lunch);
  expect(await listSentTitles()).toEqual([[]]);
  expect(listRequestMethods(mina)).toEqual(['GET', 'PUT']);
});

test('a renamed entry loses its old title at once, but stays busy', async () => {
  await mina.services.entries.saveEntry({ id: lunch.id, draft: { ...lunch, text: 'Brunch' } });
  await jest.advanceTimersByTimeAsync(ADDITION_DELAY_MS);
  expect(await listSentTitles()).toEqual([[undefined], ['Brunch']]);
});

test.each([
  ['ticking an entry', () => mina.services.entries.setEntryDone(lunch.id, true)],
  ['an all-day entry', () => mina.addEntry()],
  ['a private entry', () => mina.addEntry({ ...DINNER, excludedFromShare: true })],
  ['an entry beyond 28 days', () => mina.addEntry({ ...DINNER, date: '2027-03-01' })],
])('%s causes no request', async (_name, applyChange) => {
  await applyChange();
  await jest.advanceTimersByTimeAsync(MINUTE_MS);
  expect(listRequestMethods(mina)).toEqual([]);
});

describe('opening the app', () => {
  function openAppAt(instant) {
    jest.setSystemTime(instant);
    mina.platform.lifecycle.enterForeground();
  }

  test.each([
    [60, []],
    [61, [['Lunch']]],
  ])('%i minutes after the last upload sends %j', async (minuteCount, expected) => {
    openAppAt(NOW + minuteCount * MINUTE_MS);
    expect(await listSentTitles()).toEqual(expected);
  });

  test('sends a later entry when its time comes', async () => {
    await mina.addEntry({ ...DINNER, date: '2027-02-10' });
    openAppAt(NOW + 3 * DAY_MS);
    expect(await listSentTitles()).toEqual([['Dinner']]);
  });

  test('in another time zone moves the blocks with the owner', async () => {
    setTimeZone('Europe/London');
    openAppAt(Date.now());
    await mina.services.rooms.waitUntilIdle();
    expect(listUploads(mina, room.code)[0].blocks[0].start).toBe('2027-01-12T12:00:00Z');
  });
});

describe('a payload that does not fit', () => {
  const longEntries = Array.from({ length: 90 }, () =>
    buildEntry({ ...DINNER, text: '가'.repeat(500) }),
  );

  beforeEach(() => mina.services.entries.restoreEntries(longEntries));

  test('is replaced by one withdrawal', async () => {
    await mina.services.rooms.refreshRoom(room.roomId);
    expect(await listSentTitles()).toEqual(['withdrawal']);
  });

  test('is reported in the room and in Share Preview', async () => {
    const preview = await mina.services.rooms.getSharePreview(room.roomId);
    expect([await getRoom(), preview]).toMatchObject([{ isTooLarge: true }, { isTooLarge: true }]);
  });

  test('is sent again once it fits', async () => {
    await mina.services.rooms.waitUntilIdle();
    await mina.services.entries.deleteEntries(longEntries.map(({ id }) => id));
    expect(await listSentTitles()).toEqual(['withdrawal', ['Lunch']]);
  });
});

describe('a room paused by an import', () => {
  function importDiary() {
    return mina.services.context.database.write(['entries', 'rooms'], async (session) => {
      await insertEntries(session, [buildEntry({ ...DINNER, text: 'Imported' })]);
      await pauseAllRooms(session);
    });
  }

  test('sends a withdrawal and nothing more', async () => {
    await importDiary();
    await jest.advanceTimersByTimeAsync(120 * MINUTE_MS);
    await mina.restart();
    await mina.services.rooms.refreshRoom(room.roomId);
    expect(await listSentTitles()).toEqual(['withdrawal']);
  });

  test('shares again once Share Preview is confirmed', async () => {
    await importDiary();
    await mina.services.rooms.waitUntilIdle();
    await mina.services.rooms.confirmSharing(room.roomId);
    expect(await listSentTitles()).toEqual(['withdrawal', ['Lunch', 'Imported']]);
  });

  test.each([
    ['GET', ['withdrawal']],
    ['PUT', [[], 'withdrawal']],
  ])('never sends the new diary when a %s was in flight', async (method, expected) => {
    const suspension = suspendNextRequest(mina, (request) => request.method === method);
    await deleteEntry(lunch);
    const sendRequest = await suspension;
    await importDiary();
    await sendRequest();
    expect(await listSentTitles()).toEqual(expected);
    expect(await getRoom()).toMatchObject({ state: 'paused' });
  });
});
