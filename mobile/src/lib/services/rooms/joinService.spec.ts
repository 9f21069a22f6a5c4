/** Looking up an invite and joining by it. */
import { formatInviteCode } from '@/lib/domain/rooms/inviteCode';
import { RelayStatusError, RelayTransportError } from '@/lib/ports/rooms';
import { NOW, requireInvite, sealAsMember } from '@/test/roomBuilders';
import {
  clearRequests,
  createSharedRoom,
  failRequests,
  fetchMemberNames,
  joinRoom,
  listRequestMethods,
  listSlotLabels,
  startPhonePair,
  suspendNextRequest,
} from '@/test/roomPhones';
import { stopTestPhones } from '@/test/testPhone';

let mina;
let jun;
let server;
let roomId;
let code;

beforeEach(async () => {
  jest.useFakeTimers({ now: NOW });
  ({ mina, jun, server } = await startPhonePair());
  ({ roomId, code } = await createSharedRoom(mina, { kind: 'partner', name: '우리 둘' }));
});
afterEach(stopTestPhones);

async function addUnreadableMembers(memberCount) {
  for (let memberIndex = 1; memberIndex <= memberCount; memberIndex += 1) {
    const upload = sealAsMember(requireInvite(code), Uint8Array.of(0), { memberIndex });
    await server.putBlob(roomId, upload.memberId, upload.ciphertext, upload.memberSecret);
  }
}

async function expectProblem(text, problem) {
  expect(await jun.services.rooms.lookUpInvite(text)).toEqual({ outcome: 'failed', problem });
}

test('a lookup shows the room’s name, its kind and who is in it', async () => {
  expect(await jun.services.rooms.lookUpInvite(`Join me: ${code}`)).toMatchObject({
    outcome: 'found',
    offer: { roomId, name: '우리 둘', kind: 'partner', members: [{ name: 'Mina' }] },
  });
});

describe('with Share Preview open', () => {
  beforeEach(async () => {
    await jun.services.rooms.lookUpInvite(code);
    jun.services.rooms.prepareJoin({ label: ' Jun ' });
  });

  test('the preview names the room and the member', async () => {
    const preview = await jun.services.rooms.getSharePreview(roomId);
    expect(preview).toMatchObject({ name: '우리 둘', label: 'Jun', kind: 'partner' });
  });

  test('nothing is sent or stored yet', async () => {
    await jun.services.rooms.requestRun();
    expect(listRequestMethods(jun)).toEqual(['GET']);
    expect(jun.platform.secretStore.values.size).toBe(0);
    expect(await jun.services.rooms.listRooms()).toEqual([]);
  });

  test('backing out keeps no key', async () => {
    jun.services.rooms.cancelJoin();
    await expect(jun.services.rooms.confirmSharing(roomId)).rejects.toThrow('No room');
  });

  test('Confirm pressed twice joins once, also when the first upload overtakes the second press', async () => {
    const { rooms } = jun.services;
    const { setItem } = jun.platform.secretStore;
    jun.platform.secretStore.setItem = (key, value) =>
      new Promise((resolve) => setTimeout(resolve, 100)).then(() => setItem(key, value));

    const confirmations = [rooms.confirmSharing(roomId), rooms.confirmSharing(roomId)];
    await Promise.all([...confirmations, jest.advanceTimersByTimeAsync(1000)]);

    expect(await fetchMemberNames(mina, roomId)).toEqual(['Mina', 'Jun']);
  });

  test('a room that fills before Confirm is shown as full', async () => {
    await addUnreadableMembers(11);
    await jun.services.rooms.confirmSharing(roomId);
    await jun.services.rooms.waitUntilIdle();
    expect(await jun.services.rooms.getRoom(roomId)).toMatchObject({ state: 'full' });
  });
});

test('backing out during the lookup keeps no key', async () => {
  const suspension = suspendNextRequest(jun, () => true);
  const lookup = jun.services.rooms.lookUpInvite(code);
  const sendRequest = await suspension;
  jun.services.rooms.cancelJoin();
  await sendRequest();
  await lookup;
  expect(() => jun.services.rooms.prepareJoin({ label: 'Jun' })).toThrow('requires a lookup');
});

test('a code for a room that the phone is in opens that room, with no request', async () => {
  clearRequests(mina);
  const lookup = await mina.services.rooms.lookUpInvite(code);
  expect(lookup).toEqual({ outcome: 'alreadyJoined', roomId });
  expect(listRequestMethods(mina)).toEqual([]);
});

test('a damaged code makes no request', async () => {
  await expectProblem(code.slice(0, -3), 'damagedCode');
  expect(listRequestMethods(jun)).toEqual([]);
});

test('a code whose kind was changed finds no room', () =>
  expectProblem(formatInviteCode({ ...requireInvite(code), kind: 'friend' }), 'notFound'));

test.each([
  [new RelayStatusError(400), 'notFound'],
  [new RelayStatusError(429), 'notFound'],
  [new RelayStatusError(503), 'serverError'],
  [new RelayTransportError('timeout'), 'timeout'],
  [new RelayTransportError('invalidResponse'), 'unreachable'],
])('%p is reported as %s', async (error, problem) => {
  failRequests(jun, 'GET', error);
  await expectProblem(code, problem);
});

test('a phone without a network says so', async () => {
  jun.platform.rooms.network.setConnected(false);
  await expectProblem(code, 'offline');
});

test('a build with no relay address says so', async () => {
  jun.platform.rooms.relay = null;
  await jun.restart();
  expect(jun.services.rooms.hasRelay).toBe(false);
  await expectProblem(code, 'noRelay');
});

test('a room of twelve is full', async () => {
  await addUnreadableMembers(11);
  await expectProblem(code, 'full');
});

test('a room in which no blob can be read is not offered', async () => {
  await addUnreadableMembers(1);
  await mina.services.rooms.leaveAllRooms();
  await expectProblem(code, 'unreadable');
});

test('an unreadable member leaves no free time until counted out', async () => {
  await addUnreadableMembers(1);
  await joinRoom(jun, code, 'Jun');
  expect(await listSlotLabels(jun, roomId, '2027-01-12')).toEqual([]);

  const { members } = await jun.services.rooms.getRoom(roomId);
  const unreadableMember = members.find(({ sharing }) => sharing === 'unreadable');
  await jun.services.rooms.setMemberCounted(roomId, unreadableMember.id, false);
  expect(await listSlotLabels(jun, roomId, '2027-01-12')).toEqual(['9 am–10 pm']);
});
