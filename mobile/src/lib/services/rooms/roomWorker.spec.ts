/** How a room reacts to each answer of the relay. */
import { listRooms, updateRoom } from '@/lib/db/roomStore';
import { MINUTE_MS } from '@/lib/domain/days';
import { readSequence } from '@/lib/domain/rooms/envelope';
import { RelayStatusError, RelayTransportError } from '@/lib/ports/rooms';
import { NOW } from '@/test/roomBuilders';
import {
  clearRequests,
  createSharedRoom,
  failRequests,
  fetchMemberNames,
  joinRoom,
  listRequestMethods,
  listUploads,
  startPhonePair,
  suspendNextRequest,
} from '@/test/roomPhones';
import { stopTestPhones } from '@/test/testPhone';

let mina;
let jun;
let blobTable;
let room;
let lunch;

beforeEach(async () => {
  jest.useFakeTimers({ now: NOW });
  ({ mina, jun, blobTable } = await startPhonePair());
  lunch = await mina.addEntry({ date: '2027-01-12', startMin: 720 });
  room = await createSharedRoom(mina);
  await joinRoom(jun, room.code, 'Jun');
  await mina.services.rooms.refreshRoom(room.roomId);
  clearRequests(mina);
});
afterEach(stopTestPhones);

const getRoom = () => mina.services.rooms.getRoom(room.roomId);
const refreshRoom = () => mina.services.rooms.refreshRoom(room.roomId);

async function deleteLunch() {
  await mina.services.entries.deleteEntries([lunch.id]);
  await mina.services.rooms.waitUntilIdle();
}

describe('offline', () => {
  beforeEach(async () => {
    mina.platform.rooms.network.setConnected(false);
    await deleteLunch();
  });

  test('an unsent change survives a restart, and the room says that it is waiting', async () => {
    await mina.restart();
    await mina.services.rooms.waitUntilIdle();
    expect(await getRoom()).toMatchObject({ hasUnsentChange: true, failure: 'offline' });
  });

  test('the change is sent when the network returns', async () => {
    mina.platform.rooms.network.setConnected(true);
    await mina.services.rooms.waitUntilIdle();
    expect(listUploads(mina, room.code)).toMatchObject([{ blocks: [] }]);
    expect(await getRoom()).toMatchObject({ hasUnsentChange: false, failure: null });
  });
});

describe('after a 5xx', () => {
  beforeEach(async () => {
    failRequests(mina, 'PUT', new RelayStatusError(503));
    await deleteLunch();
  });

  const listEnvelopes = () =>
    mina.platform.rooms.requests.flatMap(({ ciphertext }) => (ciphertext ? [ciphertext] : []));

  test('the room reports a server error', async () => {
    expect(await getRoom()).toMatchObject({ state: 'active', failure: 'serverError' });
  });

  test('retries back off from 5 seconds to 5 minutes', async () => {
    await jest.advanceTimersByTimeAsync(16 * MINUTE_MS);
    const [, ...retries] = listEnvelopes();
    const elapsedSeconds = retries.map((envelope) => (readSequence(envelope) - NOW) / 1000);
    expect(elapsedSeconds).toEqual([5, 15, 35, 75, 155, 315, 615, 915]);
  });

  test('each retry is sealed with a fresh nonce', async () => {
    await jest.advanceTimersByTimeAsync(5000);
    const [firstNonce, secondNonce] = listEnvelopes().map((envelope) => envelope.slice(9, 33));
    expect(secondNonce).toHaveLength(24);
    expect(secondNonce).not.toEqual(firstNonce);
  });
});

test('after a 429 no request is made until Retry-After has passed', async () => {
  failRequests(mina, 'GET', new RelayStatusError(429, 42_000));
  await refreshRoom();
  mina.platform.rooms.interceptor = null;
  clearRequests(mina);

  await deleteLunch();
  await refreshRoom();
  await jest.advanceTimersByTimeAsync(41_999);
  expect(listRequestMethods(mina)).toEqual([]);
  expect(await getRoom()).toMatchObject({ failure: 'rateLimited' });

  await jest.advanceTimersByTimeAsync(1);
  expect(listRequestMethods(mina)).toEqual(['GET', 'PUT']);
});

test('on 409 it fetches and goes above the stored number', async () => {
  const storedSequence = blobTable.get(room.roomId)[0].sequence;
  // The database was rolled back and the clock set back; the stored ETag hides it from the fetch.
  await mina.services.context.database.write([], async (session) => {
    const [{ memberId }] = await listRooms(session);
    await updateRoom(session, memberId, { sequence: 1 });
  });
  jest.setSystemTime(NOW - MINUTE_MS);

  await deleteLunch();

  expect(listRequestMethods(mina)).toEqual(['GET', 'PUT', 'GET', 'PUT']);
  expect(blobTable.get(room.roomId).at(-1).sequence).toBe(storedSequence + 1);
});

test('an unauthenticated sequence number on the member’s own blob is not adopted', async () => {
  const [ownRow, otherRow] = blobTable.get(room.roomId);
  const envelope = Buffer.from(ownRow.ciphertext, 'base64');
  envelope.writeBigUInt64BE(2n ** 53n - 2n, 1);
  blobTable.set(room.roomId, [otherRow, { ...ownRow, ciphertext: envelope.toString('base64') }]);

  await refreshRoom();

  expect(readSequence(mina.platform.rooms.requests.at(-1).ciphertext)).toBe(ownRow.sequence + 1);
});

test('a relay that always answers 409 causes no request loop', async () => {
  failRequests(mina, 'PUT', new RelayStatusError(409));
  await deleteLunch();
  expect(listRequestMethods(mina)).toEqual(['GET', 'PUT', 'GET', 'PUT']);
});

describe.each([
  [403, 'full'],
  [410, 'removed'],
])('after a %i', (status, state) => {
  beforeEach(async () => {
    failRequests(mina, 'PUT', new RelayStatusError(status));
    await deleteLunch();
    mina.platform.rooms.interceptor = null;
    clearRequests(mina);
  });

  test('the room stops making requests', async () => {
    await mina.restart();
    await refreshRoom();
    await jest.advanceTimersByTimeAsync(10 * MINUTE_MS);
    expect(listRequestMethods(mina)).toEqual([]);
    expect(await getRoom()).toMatchObject({ state, canInvite: false });
  });

  test('joining again uploads nothing before Share Preview is confirmed', async () => {
    await mina.services.rooms.rejoinRoom(room.roomId);
    await mina.services.rooms.waitUntilIdle();
    expect(listUploads(mina, room.code)).toEqual([]);
  });

  test('joining again replaces the old member', async () => {
    const [oldMember] = (await getRoom()).members;
    await mina.services.rooms.rejoinRoom(room.roomId);
    await mina.services.rooms.confirmSharing(room.roomId);
    await mina.services.rooms.waitUntilIdle();

    expect((await getRoom()).members[0].id).not.toBe(oldMember.id);
    expect(await fetchMemberNames(jun, room.roomId)).toEqual(['Jun', 'Mina']);
  });
});

test('a member who gets 404 publishes again', async () => {
  blobTable.clear();
  await refreshRoom();
  expect(listUploads(mina, room.code)).toMatchObject([{ blocks: [{}] }]);
});

test('a 404 from a proxy without its relay keeps the members and their "last updated" time', async () => {
  jest.setSystemTime(NOW + MINUTE_MS);
  mina.platform.rooms.interceptor = () => Promise.reject(new RelayStatusError(404));
  expect(await fetchMemberNames(mina, room.roomId)).toEqual(['Mina', 'Jun']);
  expect(await getRoom()).toMatchObject({ failure: 'serverError', fetchedAt: NOW });
});

test('a member whose blob alone is missing publishes again', async () => {
  blobTable.set(room.roomId, blobTable.get(room.roomId).slice(1));
  await refreshRoom();
  expect(await fetchMemberNames(jun, room.roomId)).toEqual(['Jun', 'Mina']);
});

test('a relay restored from a backup gets the current schedule again', async () => {
  const backupRows = blobTable.get(room.roomId);
  await deleteLunch();
  blobTable.set(room.roomId, backupRows);
  await refreshRoom();
  expect(listUploads(mina, room.code)).toMatchObject([{ blocks: [] }, { blocks: [] }]);
});

test('a change is reverted on the relay even if the answer to its upload was lost', async () => {
  mina.platform.rooms.interceptor = async (request, send) => {
    const result = await send();
    if (request.method === 'PUT') throw new RelayTransportError('timeout');
    return result;
  };
  await deleteLunch();
  mina.platform.rooms.interceptor = null;

  await mina.services.entries.restoreEntries([lunch]);
  await mina.services.rooms.waitUntilIdle();

  expect(listUploads(mina, room.code)).toMatchObject([{ blocks: [] }, { blocks: [{}] }]);
});

test('a room that hangs does not hold up another', async () => {
  const otherRoom = await createSharedRoom(mina, { name: 'Family' });
  const suspension = suspendNextRequest(mina, ({ roomId }) => roomId === room.roomId);

  await mina.services.entries.deleteEntries([lunch.id]);
  await suspension;
  await jest.advanceTimersByTimeAsync(0);

  expect(listUploads(mina, otherRoom.code).at(-1).blocks).toEqual([]);
});

test('nothing is sent until the sequence number is stored', async () => {
  mina.platform.databaseFile.beforeStatement = (sql) => {
    if (sql.startsWith('update "rooms" set "sequence"')) throw new Error('SQLITE_FULL');
  };
  await deleteLunch();
  expect(listUploads(mina, room.code)).toEqual([]);

  mina.platform.databaseFile.beforeStatement = undefined;
  await jest.advanceTimersByTimeAsync(5000);
  expect(listUploads(mina, room.code)).toHaveLength(1);
});
