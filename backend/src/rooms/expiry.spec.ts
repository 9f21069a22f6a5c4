/** Expiry of blobs and leave markers, 35 days after their last write. */
import { backdateRow, expireRow, listStoredMemberIds } from '../../test/databaseState';
import { createEnvelope, createMember, createMembers } from '../../test/members';
import { deleteBlob, fetchEnvelope, getRoom, joinMembers, putBlob } from '../../test/relayClient';
import { startRelayInstance, startRelayProcess } from '../../test/relayProcess';
import { queryDatabase } from '../../test/testDatabase';
import { waitUntil } from '../../test/waitUntil';

const HOUR_BEFORE_EXPIRY = `${35 * 24 - 1} hours`;

let relay;
let member;
beforeAll(async () => {
  relay = await startRelayProcess();
});
beforeEach(async () => {
  await queryDatabase(relay.databaseUrl, 'delete from room_members');
  member = createMember();
  await putBlob(relay, member, createEnvelope(5));
});
afterAll(() => relay.stop());

describe('a blob', () => {
  it('is served until 35 days after its upload, and no longer', async () => {
    await backdateRow(relay.databaseUrl, member, HOUR_BEFORE_EXPIRY);
    await getRoom(relay, member.roomId).expect(200);
    await backdateRow(relay.databaseUrl, member, '1 hour');
    await getRoom(relay, member.roomId).expect(404);
  });

  it('is renewed by an upload', async () => {
    await backdateRow(relay.databaseUrl, member, HOUR_BEFORE_EXPIRY);
    await putBlob(relay, member, createEnvelope(6));
    await backdateRow(relay.databaseUrl, member, HOUR_BEFORE_EXPIRY);
    await getRoom(relay, member.roomId).expect(200);
  });

  it.each([
    ['a fetch', () => getRoom(relay, member.roomId)],
    ['a refused upload', () => putBlob(relay, member, createEnvelope(5))],
    ["another member's upload", () => putBlob(relay, createMember(member.roomId))],
  ])('is not renewed by %s', async (_name, sendRequest) => {
    await backdateRow(relay.databaseUrl, member, HOUR_BEFORE_EXPIRY);
    await sendRequest();
    await backdateRow(relay.databaseUrl, member, '1 hour');
    expect(await fetchEnvelope(relay, member)).toBeUndefined();
  });
});

describe('an expired blob', () => {
  beforeEach(() => expireRow(relay.databaseUrl, member));

  it('does not refuse a lower sequence number', async () => {
    await putBlob(relay, member, createEnvelope(1)).expect(204);
  });

  it('does not count toward the cap', async () => {
    await joinMembers(relay, createMembers(11, member.roomId));
    await putBlob(relay, createMember(member.roomId)).expect(204);
  });

  it('makes its member a newcomer to a full room', async () => {
    await joinMembers(relay, createMembers(12, member.roomId));
    await putBlob(relay, member, createEnvelope(6)).expect(403);
  });
});

describe('a leave marker', () => {
  it('refuses uploads until 35 days after the delete, and no longer', async () => {
    await backdateRow(relay.databaseUrl, member, HOUR_BEFORE_EXPIRY);
    await deleteBlob(relay, member);
    await backdateRow(relay.databaseUrl, member, HOUR_BEFORE_EXPIRY);
    await putBlob(relay, member).expect(410);
    await backdateRow(relay.databaseUrl, member, '1 hour');
    await putBlob(relay, member).expect(204);
  });
});

describe('the deletion job', () => {
  function waitForRowCount(count) {
    return waitUntil(async () => (await listStoredMemberIds(relay.databaseUrl)).length <= count);
  }

  it('deletes expired blobs and markers at start, and keeps live ones', async () => {
    const [expiredBlob, expiredMarker, liveMarker] = createMembers(3);
    await putBlob(relay, expiredBlob);
    await deleteBlob(relay, expiredMarker);
    await deleteBlob(relay, liveMarker);
    await expireRow(relay.databaseUrl, expiredBlob);
    await expireRow(relay.databaseUrl, expiredMarker);

    const instance = await startRelayInstance(relay.databaseUrl);
    await waitForRowCount(2).finally(instance.terminate);

    const storedIds = await listStoredMemberIds(relay.databaseUrl);
    expect(storedIds.sort()).toEqual([member.memberId, liveMarker.memberId].sort());
  });

  it('deletes a backlog of many batches on two instances at once', async () => {
    await queryDatabase(
      relay.databaseUrl,
      `insert into room_members (room_id, member_id, expires_at)
       select int4send(number), int4send(number), now() from generate_series(1, 2500) as number`,
    );

    const instances = await Promise.all([
      startRelayInstance(relay.databaseUrl),
      startRelayInstance(relay.databaseUrl),
    ]);
    await waitForRowCount(1).finally(() =>
      Promise.all(instances.map(({ terminate }) => terminate())),
    );

    expect(await listStoredMemberIds(relay.databaseUrl)).toEqual([member.memberId]);
  });
});
