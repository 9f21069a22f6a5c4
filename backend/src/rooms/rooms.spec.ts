/** The room routes over HTTP: uploads, fetches, leaving and the member cap. */
import { createEnvelope, createMember, createMembers, createRoomId, KIB } from '../../test/members';
import { deleteBlob, fetchEnvelope, getRoom, joinMembers, putBlob } from '../../test/relayClient';
import { startRelayProcess } from '../../test/relayProcess';
import { queryDatabase } from '../../test/testDatabase';

let relay;
beforeAll(async () => {
  relay = await startRelayProcess();
});
afterAll(() => relay.stop());

describe('uploading', () => {
  it('accepts a member id that was derived with libsodium', async () => {
    const member = {
      roomId: 'b416975b4207dbad2705d2c0f9e5bb5c',
      memberId: '4db9953d2ee1cca42fda5e0ccb9ffeb4',
      token: '202122232425262728292a2b2c2d2e2f303132333435363738393a3b3c3d3e3f',
    };
    await putBlob(relay, member, createEnvelope(1799625600000)).expect(204, '');
  });

  it.each([4, 8, 16, 32, 64, 128])('stores a %i KiB envelope byte for byte', async (sizeKib) => {
    const member = createMember();
    const envelope = createEnvelope(1, sizeKib * KIB);
    await putBlob(relay, member, envelope).expect(204);
    expect(envelope.equals(await fetchEnvelope(relay, member))).toBe(true);
  });

  it.each([
    [0, 1],
    [2 ** 32 - 1, 2 ** 32],
    [2 ** 53 - 2, 2 ** 53 - 1],
  ])('replaces sequence %i with sequence %i', async (storedSequence, nextSequence) => {
    const member = createMember();
    const envelope = createEnvelope(nextSequence);
    await putBlob(relay, member, createEnvelope(storedSequence)).expect(204);
    await putBlob(relay, member, envelope).expect(204);
    expect(await fetchEnvelope(relay, member)).toEqual(envelope);
  });

  it.each([4, 5])('answers 409 to sequence %i and keeps sequence 5', async (sequence) => {
    const member = createMember();
    const envelope = createEnvelope(5);
    await putBlob(relay, member, envelope).expect(204);
    await putBlob(relay, member, createEnvelope(sequence)).expect(409);
    expect(await fetchEnvelope(relay, member)).toEqual(envelope);
  });

  it('keeps a separate sequence for each member', async () => {
    const [first, second] = createMembers(2);
    await putBlob(relay, first, createEnvelope(9)).expect(204);
    await putBlob(relay, second, createEnvelope(1)).expect(204);
  });
});

describe('fetching', () => {
  it('returns the member id and ciphertext of each blob in that room only', async () => {
    const roomId = createRoomId();
    const members = createMembers(3, roomId);
    const envelope = createEnvelope();
    for (const member of [...members, createMember()]) await putBlob(relay, member, envelope);

    const response = await getRoom(relay, roomId).expect(200).expect('Content-Type', /json/);

    const memberIds = members.map(({ memberId }) => memberId).sort();
    const ciphertext = envelope.toString('base64');
    expect(response.body).toEqual({
      blobs: memberIds.map((memberId) => ({ memberId, ciphertext })),
    });
  });

  it('answers 404 for an unknown room', async () => {
    await getRoom(relay, createRoomId()).expect(404);
  });

  it('forbids caching of a missing room and of its blobs', async () => {
    const member = createMember();
    await getRoom(relay, member.roomId).expect(404).expect('Cache-Control', 'no-store');
    await putBlob(relay, member);
    await getRoom(relay, member.roomId).expect(200).expect('Cache-Control', 'no-store');
  });
});

describe('leaving', () => {
  it("removes only that member's blob", async () => {
    const [leaver, other] = createMembers(2);
    await joinMembers(relay, [leaver, other]);
    await deleteBlob(relay, leaver).expect(204, '');
    const { body } = await getRoom(relay, other.roomId);
    expect(body.blobs).toMatchObject([{ memberId: other.memberId }]);
  });

  it('answers 404 once the last member has left', async () => {
    const member = createMember();
    await putBlob(relay, member).expect(204);
    await deleteBlob(relay, member);
    await getRoom(relay, member.roomId).expect(404);
  });

  it('keeps nothing of the envelope in the marker', async () => {
    const member = createMember();
    await putBlob(relay, member).expect(204);
    await deleteBlob(relay, member);
    const rows = await queryDatabase(
      relay.databaseUrl,
      `select sequence, ciphertext, digest from room_members where member_id = decode($1, 'hex')`,
      [member.memberId],
    );
    expect(rows).toEqual([{ sequence: null, ciphertext: null, digest: null }]);
  });

  it('answers 204 when repeated', async () => {
    const member = createMember();
    await putBlob(relay, member);
    await deleteBlob(relay, member).expect(204);
    await deleteBlob(relay, member).expect(204);
  });

  it.each([4, 6])('refuses a late upload of sequence %i with 410', async (sequence) => {
    const member = createMember();
    await putBlob(relay, member, createEnvelope(5)).expect(204);
    await deleteBlob(relay, member);
    await putBlob(relay, member, createEnvelope(sequence)).expect(410);
    expect(await fetchEnvelope(relay, member)).toBeUndefined();
  });

  it('refuses a first upload that arrives after the delete', async () => {
    const member = createMember();
    await deleteBlob(relay, member).expect(204);
    await putBlob(relay, member).expect(410);
  });
});

describe('a room with 12 members', () => {
  let roomId;
  let member;
  beforeEach(async () => {
    roomId = createRoomId();
    member = createMember(roomId);
    await joinMembers(relay, [member, ...createMembers(11, roomId)]);
  });

  it('refuses a newcomer with 403', async () => {
    const newcomer = createMember(roomId);
    await putBlob(relay, newcomer).expect(403);
    expect(await fetchEnvelope(relay, newcomer)).toBeUndefined();
  });

  it("accepts a member's next upload", async () => {
    await putBlob(relay, member, createEnvelope(2)).expect(204);
  });

  it("answers a member's stale upload with 409, not 403", async () => {
    await putBlob(relay, member, createEnvelope(1)).expect(409);
  });

  it('admits exactly one newcomer after a member leaves', async () => {
    await deleteBlob(relay, member);
    await putBlob(relay, createMember(roomId)).expect(204);
    await putBlob(relay, createMember(roomId)).expect(403);
  });

  it('answers a former member with 410, not 403', async () => {
    await deleteBlob(relay, member);
    await putBlob(relay, createMember(roomId)).expect(204);
    await putBlob(relay, member, createEnvelope(2)).expect(410);
  });

  it('stays full after a non-member leaves', async () => {
    await deleteBlob(relay, createMember(roomId)).expect(204);
    await putBlob(relay, createMember(roomId)).expect(403);
  });
});
