/** Situations that have gone wrong in similar apps. */
import { DAY_MS, MINUTE_MS } from '@/lib/domain/days';
import { RelayTransportError } from '@/lib/ports/rooms';
import { NOW } from '@/test/roomBuilders';
import {
  createSharedRoom,
  failRequests,
  fetchMemberNames,
  joinRoom,
  listSlotLabels,
  listUploads,
  startPhonePair,
  suspendNextRequest,
} from '@/test/roomPhones';
import { stopTestPhones } from '@/test/testPhone';

const TUESDAY = '2027-01-12';
const LUNCH = { date: TUESDAY, startMin: 720, endMin: 840 };
const isUpload = (request) => request.method === 'PUT';

let mina;
let jun;

beforeEach(async () => {
  jest.useFakeTimers({ now: NOW });
  ({ mina, jun } = await startPhonePair());
});
afterEach(stopTestPhones);

test('usual busy hours of Monday 19:00–20:00 in New York: Seoul sees Tuesday 9:00, then 8:00', async () => {
  jest.setSystemTime(Date.parse('2027-03-08T12:00:00Z'));
  setTimeZone('America/New_York');
  await mina.services.rooms.saveBusyHours({ weekdays: [1], startMin: 1140, endMin: 1200 });
  const { roomId, code } = await createSharedRoom(mina);
  await mina.services.rooms.confirmSharing(roomId, { includedRowIds: [], includesBusyHours: true });
  await mina.services.rooms.waitUntilIdle();

  setTimeZone('Asia/Seoul');
  await joinRoom(jun, code, 'Jun');
  const firstWeek = await jun.services.rooms.getRoomWeek(roomId, '2027-03-08');
  const secondWeek = await jun.services.rooms.getRoomWeek(roomId, '2027-03-15');

  expect(firstWeek.days[1].blocks).toMatchObject([{ startMin: 540, endMin: 600 }]);
  expect(secondWeek.days[1].blocks).toMatchObject([{ startMin: 480, endMin: 540 }]);
});

test('a member last published 27 days ago: the day after tomorrow is unknown, not free', async () => {
  jest.setSystemTime(NOW - 27 * DAY_MS);
  const { roomId, code } = await createSharedRoom(mina);
  jest.setSystemTime(NOW);
  await joinRoom(jun, code, 'Jun');

  const week = await jun.services.rooms.getRoomWeek(roomId, '2027-01-11');

  expect(week.days[2]).toMatchObject({
    slots: [],
    lanes: [{ unknown: null }, { unknown: { startMin: 540, endMin: 1320 } }],
  });
  expect(week.unknownMembers).toMatchObject([
    { member: { name: 'Mina', isStale: true }, knownUntil: NOW + DAY_MS },
  ]);
});

test('an entry is excluded while offline, and the app is closed: the next launch withdraws it', async () => {
  const entry = await mina.addEntry(LUNCH);
  const { code } = await createSharedRoom(mina);
  failRequests(mina, 'GET', new RelayTransportError('network'));
  await mina.services.entries.saveEntry({
    id: entry.id,
    draft: { ...entry, excludedFromShare: true },
  });
  await mina.services.rooms.waitUntilIdle();
  expect(listUploads(mina, code)).toHaveLength(1);

  mina.platform.rooms.interceptor = null;
  await mina.restart();
  await mina.services.rooms.waitUntilIdle();

  expect(listUploads(mina, code).at(-1).blocks).toEqual([]);
});

test('two uploads are in flight and the older arrives last: the relay keeps the newer', async () => {
  const lunch = await mina.addEntry(LUNCH);
  const dinner = await mina.addEntry({ date: TUESDAY, startMin: 1140 });
  const { roomId, code } = await createSharedRoom(mina);
  const suspension = suspendNextRequest(mina, isUpload);
  await mina.services.entries.deleteEntries([lunch.id]);
  const sendOlderUpload = await suspension;
  await mina.restart();
  await mina.services.entries.deleteEntries([dinner.id]);
  await mina.services.rooms.waitUntilIdle();

  await sendOlderUpload();

  await joinRoom(jun, code, 'Jun');
  expect(await listSlotLabels(jun, roomId, TUESDAY)).toEqual(['9 am–10 pm']);
});

test('a member leaves while an upload is in flight: the blob stays gone', async () => {
  const entry = await mina.addEntry(LUNCH);
  const { roomId, code } = await createSharedRoom(mina);
  await joinRoom(jun, code, 'Jun');
  const suspension = suspendNextRequest(mina, isUpload);
  await mina.services.entries.deleteEntries([entry.id]);
  const sendUpload = await suspension;

  await mina.services.rooms.leaveRoom(roomId);
  await mina.services.rooms.waitUntilIdle();
  await sendUpload();

  expect(await fetchMemberNames(jun, roomId)).toEqual(['Jun']);
  expect(await mina.services.rooms.listRooms()).toEqual([]);
});

test.each([
  ['the relay hangs', 'timeout', 'timeout'],
  ['a Wi-Fi login page answers 200 with HTML', 'invalidResponse', 'unreachable'],
])('%s: the last blocks stay, with their "last updated" time', async (_name, reason, failure) => {
  await mina.addEntry(LUNCH);
  const { roomId, code } = await createSharedRoom(mina);
  await joinRoom(jun, code, 'Jun');
  jest.setSystemTime(NOW + 20 * MINUTE_MS);
  failRequests(jun, 'GET', new RelayTransportError(reason));

  await jun.services.rooms.refreshRoom(roomId);

  expect(await jun.services.rooms.getRoom(roomId)).toMatchObject({ failure, fetchedAt: NOW });
  expect(await listSlotLabels(jun, roomId, TUESDAY)).toEqual(['9 am–12 pm', '2–10 pm']);
});

test('two members choose the same name: both are shown and can be told apart', async () => {
  const { roomId, code } = await createSharedRoom(mina, { label: 'Mina' });
  await joinRoom(jun, code, 'Mina');

  expect((await jun.services.rooms.getRoom(roomId)).members).toMatchObject([
    { name: 'Mina', initial: 'M', colorIndex: 0, isSelf: true },
    { name: 'Mina (2)', initial: 'M2', colorIndex: 1, isSelf: false },
  ]);
});

describe('a room’s key is missing from the secure store', () => {
  let room;

  beforeEach(async () => {
    room = await createSharedRoom(mina);
    await joinRoom(jun, room.code, 'Jun');
    jun.platform.secretStore.values.clear();
    await jun.restart();
  });

  test('the room asks for its code', async () => {
    const view = await jun.services.rooms.getRoom(room.roomId);
    expect(view).toMatchObject({ state: 'keyMissing', canInvite: false });
  });

  test('the code offers a join that replaces the old membership', async () => {
    const lookup = await jun.services.rooms.lookUpInvite(room.code);
    expect(lookup).toMatchObject({ outcome: 'found', offer: { previousLabel: 'Jun' } });
  });

  test('it joins afresh, and the old copy stays but is counted out', async () => {
    await joinRoom(jun, room.code, 'Jun');

    const { state, members } = await jun.services.rooms.getRoom(room.roomId);
    expect(state).toBe('active');
    expect(members).toMatchObject([
      { name: 'Jun', isCounted: true },
      { name: 'Mina', isCounted: true },
      { name: 'Jun (2)', isCounted: false },
    ]);
  });

  test('it can still be left', async () => {
    expect(await jun.services.rooms.leaveAllRooms()).toEqual({ unreachedRoomNames: [] });
  });
});

test('an entry runs 2:30–3:00 in New York on 14 March: a 30-minute block, and readable', async () => {
  jest.setSystemTime(Date.parse('2027-03-10T12:00:00Z'));
  setTimeZone('America/New_York');
  await mina.addEntry({ date: '2027-03-14', startMin: 150, endMin: 180 });
  const { roomId, code } = await createSharedRoom(mina);
  await joinRoom(jun, code, 'Jun');

  const week = await jun.services.rooms.getRoomWeek(roomId, '2027-03-08');

  expect(week.days[6].blocks).toMatchObject([
    { startMin: 210, endMin: 240, member: { sharing: 'shared' } },
  ]);
});
