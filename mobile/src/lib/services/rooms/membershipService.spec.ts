/** Creating, leaving and starting over. */
import { listPendingLeaves } from '@/lib/db/pendingLeaveStore';
import { listMembers } from '@/lib/db/roomMemberStore';
import { RelayStatusError } from '@/lib/ports/rooms';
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

const FORM = { kind: 'friend', name: 'Book club', label: 'Mina' };
const WITHDRAWAL = {
  room: 'Book club',
  publishedAt: '2027-01-11T01:00:00Z',
  until: '2027-01-11T01:00:00Z',
  blocks: [],
};

let mina;
let jun;

beforeEach(async () => {
  jest.useFakeTimers({ now: NOW });
  ({ mina, jun } = await startPhonePair());
});
afterEach(stopTestPhones);

async function reconnectAfterRestart(phone) {
  await phone.restart();
  phone.platform.rooms.network.setConnected(true);
  await phone.services.rooms.waitUntilIdle();
}

describe('a new room', () => {
  test('makes no request as a draft, even when it is opened and left', async () => {
    const { rooms } = mina.services;
    const roomId = await rooms.createRoom(FORM);
    await rooms.refreshRoom(roomId);
    await rooms.leaveRoom(roomId);
    await rooms.waitUntilIdle();
    expect(listRequestMethods(mina)).toEqual([]);
  });

  test('has an invite only once the first upload has succeeded', async () => {
    mina.platform.rooms.network.setConnected(false);
    const roomId = await mina.services.rooms.createRoom(FORM);
    await mina.services.rooms.confirmSharing(roomId);
    await mina.services.rooms.waitUntilIdle();
    expect(await mina.services.rooms.getInviteCode(roomId)).toBeNull();

    await reconnectAfterRestart(mina);
    expect(await mina.services.rooms.getInviteCode(roomId)).toMatch(/^GALPI(-[0-9A-Z]{8}){7}$/);
  });

  test('that could not be stored leaves no key after the next launch', async () => {
    mina.platform.databaseFile.beforeStatement = (sql) => {
      if (sql.startsWith('insert into "rooms"')) throw new Error('SQLITE_FULL');
    };
    await expect(mina.services.rooms.createRoom(FORM)).rejects.toThrow('SQLITE_FULL');
    await mina.restart();
    await mina.services.rooms.waitUntilIdle();
    expect(mina.platform.secretStore.values.size).toBe(0);
  });
});

describe('in a room of two', () => {
  let roomId;
  let code;

  beforeEach(async () => {
    ({ roomId, code } = await createSharedRoom(mina, FORM));
    await joinRoom(jun, code, 'Jun');
  });

  async function expectNoRoomData(phone) {
    const { database } = phone.services.context;
    expect(await phone.services.rooms.listRooms()).toEqual([]);
    expect(await database.read((session) => listMembers(session, roomId))).toEqual([]);
    expect(await database.read(listPendingLeaves)).toEqual([]);
    expect([...phone.platform.secretStore.values]).toEqual([]);
    expect(phone.platform.logger.loggedErrors).toEqual([]);
  }

  test('leaving deletes the blob, the secrets and the local data', async () => {
    await jun.services.rooms.leaveRoom(roomId);
    await jun.services.rooms.waitUntilIdle();
    expect(await fetchMemberNames(mina, roomId)).toEqual(['Mina']);
    await expectNoRoomData(jun);
  });

  describe('leaving while offline', () => {
    beforeEach(async () => {
      jun.platform.rooms.network.setConnected(false);
      await jun.services.rooms.leaveRoom(roomId);
      await jun.services.rooms.waitUntilIdle();
    });

    test('removes the room and its key at once', async () => {
      expect(await jun.services.rooms.listRooms()).toEqual([]);
      const secretKeys = await jun.services.context.secrets.listSecretKeys();
      expect(secretKeys).toEqual([expect.stringContaining('memberSecret')]);
    });

    test('deletes the blob after a restart', async () => {
      await reconnectAfterRestart(jun);
      expect(await fetchMemberNames(mina, roomId)).toEqual(['Mina']);
      await expectNoRoomData(jun);
    });
  });

  test('a late delete does not remove a later membership of the same room', async () => {
    failRequests(jun, 'DELETE', new RelayStatusError(503));
    await jun.services.rooms.leaveRoom(roomId);
    await joinRoom(jun, code, 'Jun again');

    jun.platform.rooms.interceptor = null;
    await jun.services.rooms.requestRun();

    expect(await fetchMemberNames(mina, roomId)).toEqual(['Mina', 'Jun again']);
    expect(await jun.services.rooms.getRoom(roomId)).toMatchObject({ state: 'active' });
  });

  test('a fetch from before leaving does not write into a later membership', async () => {
    const suspension = suspendNextRequest(mina, () => true);
    const staleRefresh = mina.services.rooms.refreshRoom(roomId);
    const sendStaleFetch = await suspension;
    await mina.services.rooms.leaveAllRooms();
    await joinRoom(mina, code, 'Mina again');

    await sendStaleFetch();
    await staleRefresh;

    const { members } = await mina.services.rooms.getRoom(roomId);
    expect(members.map((member) => member.name)).toEqual(['Mina again', 'Jun']);
  });

  test('leaving all rooms names those that were not reached, and can be retried', async () => {
    await createSharedRoom(jun, { name: 'Family' });
    jun.platform.rooms.interceptor = (request, send) =>
      request.roomId === roomId ? Promise.reject(new RelayStatusError(503)) : send();
    expect(await jun.services.rooms.leaveAllRooms()).toEqual({ unreachedRoomNames: ['Book club'] });

    jun.platform.rooms.interceptor = null;
    expect(await jun.services.rooms.leaveAllRooms()).toEqual({ unreachedRoomNames: [] });
    await expectNoRoomData(jun);
  });

  test.each(['GET', 'PUT'])('a %s in flight writes nothing back after a wipe', async (method) => {
    const suspension = suspendNextRequest(jun, (request) => request.method === method);
    await jun.addEntry({ startMin: 900 });
    const sendRequest = await suspension;
    await jun.services.context.database.recreate();
    jun.platform.secretStore.values.clear();
    clearRequests(jun);

    await sendRequest();
    await jest.advanceTimersByTimeAsync(60_000);

    await expectNoRoomData(jun);
    expect(listRequestMethods(jun)).toEqual([]);
  });

  describe('starting over', () => {
    async function startOver() {
      const newRoomId = await mina.services.rooms.startOver(roomId);
      await mina.services.rooms.waitUntilIdle();
      return newRoomId;
    }

    test('replaces the room with a draft of the same name and kind', async () => {
      const newRoomId = await startOver();
      expect(newRoomId).not.toBe(roomId);
      const rooms = await mina.services.rooms.listRooms();
      expect(rooms).toMatchObject([{ ...FORM, id: newRoomId, state: 'draft' }]);
    });

    test('leaves a retired withdrawal in the old room, also when begun offline', async () => {
      mina.platform.rooms.network.setConnected(false);
      await startOver();
      await reconnectAfterRestart(mina);
      expect(listUploads(mina, code).at(-1)).toEqual({
        ...WITHDRAWAL,
        label: 'Mina',
        retired: true,
      });
    });

    test('keeps only the new room’s secrets', async () => {
      await startOver();
      expect(await mina.services.context.secrets.listSecretKeys()).toHaveLength(2);
    });

    test('makes another phone withdraw instead of publishing its next change', async () => {
      await startOver();
      clearRequests(jun);
      await jun.addEntry({ startMin: 900 });
      await jest.advanceTimersByTimeAsync(60_000);

      expect(listUploads(jun, code)).toEqual([{ ...WITHDRAWAL, label: 'Jun' }]);
      const room = await jun.services.rooms.getRoom(roomId);
      expect(room).toMatchObject({ state: 'retired', retiredBy: 'Mina', canInvite: false });
    });

    test('cannot be undone on another phone by confirming an open Share Preview', async () => {
      await startOver();
      await jun.services.rooms.refreshRoom(roomId);
      await jun.services.rooms.waitUntilIdle();
      clearRequests(jun);

      await jun.services.rooms.confirmSharing(roomId);
      await jun.services.rooms.waitUntilIdle();

      expect(listRequestMethods(jun)).toEqual([]);
    });

    test('tells a newcomer with the old code who retired it', async () => {
      await jun.services.rooms.leaveAllRooms();
      await startOver();
      const lookup = await jun.services.rooms.lookUpInvite(code);
      expect(lookup).toEqual({ outcome: 'retired', retiredBy: 'Mina' });
    });
  });
});
