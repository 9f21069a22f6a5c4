/** Fetching while the room is on screen. */
import { MINUTE_MS } from '@/lib/domain/days';
import { NOW } from '@/test/roomBuilders';
import {
  clearRequests,
  createSharedRoom,
  joinRoom,
  listRequestMethods,
  listSlotLabels,
  startPhonePair,
  suspendNextRequest,
} from '@/test/roomPhones';
import { stopTestPhones } from '@/test/testPhone';

let mina;
let jun;
let roomId;
let stopWatching;

beforeEach(async () => {
  jest.useFakeTimers({ now: NOW });
  ({ mina, jun } = await startPhonePair());
  const room = await createSharedRoom(mina);
  roomId = room.roomId;
  await joinRoom(jun, room.code, 'Jun');
  clearRequests(mina);
  stopWatching = mina.services.rooms.watchRoom(roomId);
  await jest.advanceTimersByTimeAsync(0);
});
afterEach(stopTestPhones);

test('fetches on opening, then every 5 seconds with the ETag', async () => {
  await jest.advanceTimersByTimeAsync(10_000);
  expect(mina.platform.rooms.requests).toMatchObject([
    { method: 'GET' },
    { method: 'GET', etag: expect.any(String) },
    { method: 'GET', etag: expect.any(String) },
  ]);
});

test('an unchanged room moves "last updated" and announces nothing else', async () => {
  const handleChange = jest.fn();
  mina.services.context.changes.subscribeToAll(handleChange);
  await jest.advanceTimersByTimeAsync(5000);
  expect(handleChange.mock.calls.flat(2)).toEqual(['roomSync']);
  expect(await mina.services.rooms.getRoom(roomId)).toMatchObject({ fetchedAt: NOW + 5000 });
});

test('an entry added on one phone changes the other’s slots with no tap', async () => {
  await jest.advanceTimersByTimeAsync(1000);
  await jun.addEntry({ date: '2027-01-12', startMin: 540, endMin: 1080 });
  await jest.advanceTimersByTimeAsync(12_000);
  expect(await listSlotLabels(mina, roomId, '2027-01-12')).toEqual(['6–10 pm']);
});

test('stops when the room is closed', async () => {
  stopWatching();
  mina.platform.lifecycle.enterForeground();
  await jest.advanceTimersByTimeAsync(MINUTE_MS);
  expect(listRequestMethods(mina)).toEqual(['GET']);
});

test('a failure stays reported after the room is closed, until a fetch succeeds', async () => {
  mina.platform.rooms.network.setConnected(false);
  await jest.advanceTimersByTimeAsync(5000);
  stopWatching();
  await jest.advanceTimersByTimeAsync(MINUTE_MS);
  expect(await mina.services.rooms.getRoom(roomId)).toMatchObject({ failure: 'offline' });
});

test('pauses in the background and fetches on return', async () => {
  mina.platform.lifecycle.enterBackground();
  await jest.advanceTimersByTimeAsync(MINUTE_MS);
  mina.platform.lifecycle.enterForeground();
  await jest.advanceTimersByTimeAsync(0);
  expect(listRequestMethods(mina)).toEqual(['GET', 'GET']);
});

test('polls do not queue up behind a request that hangs', async () => {
  const suspension = suspendNextRequest(mina, () => true);
  await jest.advanceTimersByTimeAsync(14_000);
  const sendRequest = await suspension;
  await sendRequest();
  await mina.services.rooms.waitUntilIdle();
  expect(listRequestMethods(mina)).toEqual(['GET', 'GET']);
});

test('stopping the services clears the poll, retry and Undo timers', async () => {
  mina.platform.rooms.network.setConnected(false);
  await jest.advanceTimersByTimeAsync(5000);
  await jun.addEntry({ startMin: 900 });
  await jun.services.rooms.waitUntilIdle();
  expect(jest.getTimerCount()).toBeGreaterThanOrEqual(3);

  await stopTestPhones();

  expect(jest.getTimerCount()).toBe(0);
});
