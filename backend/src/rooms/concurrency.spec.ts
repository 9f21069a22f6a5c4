/** Races between requests that reach one database through two instances. */
import { countBlockedConnections, expireRow } from '../../test/databaseState';
import { createEnvelope, createMember, createMembers, createRoomId } from '../../test/members';
import {
  countStatuses,
  deleteBlob,
  fetchEnvelope,
  getRoom,
  joinMembers,
  putBlob,
} from '../../test/relayClient';
import { startRelayInstance, startRelayProcess } from '../../test/relayProcess';
import { openUpload } from '../../test/streamingUpload';
import { waitUntil } from '../../test/waitUntil';
import { connectToDatabase } from '../database/client';

let first;
let second;
beforeAll(async () => {
  first = await startRelayProcess();
  second = await startRelayInstance(first.databaseUrl);
});
afterAll(async () => {
  await second.terminate();
  await first.stop();
});

function selectInstance(index) {
  return index % 2 === 0 ? first : second;
}

it('leaves exactly 12 members after 50 simultaneous joins', async () => {
  const roomId = createRoomId();
  const members = createMembers(50, roomId);

  const responses = await Promise.all(
    members.map((member, index) => putBlob(selectInstance(index), member)),
  );

  expect(countStatuses(responses)).toEqual({ 204: 12, 403: 38 });
  const admittedMembers = members.filter((_member, index) => responses[index].status === 204);
  const { body } = await getRoom(second, roomId);
  expect(body.blobs.map(({ memberId }) => memberId)).toEqual(
    admittedMembers.map(({ memberId }) => memberId).sort(),
  );
});

it('gives the last slot to exactly one of 20 simultaneous newcomers', async () => {
  const roomId = createRoomId();
  await joinMembers(first, createMembers(11, roomId));
  const responses = await Promise.all(
    createMembers(20, roomId).map((member, index) => putBlob(selectInstance(index), member)),
  );
  expect(countStatuses(responses)).toEqual({ 204: 1, 403: 19 });
});

it('does not reassign the slot of a blob that expires while its renewal is uncommitted', async () => {
  const members = createMembers(12);
  const [member] = members;
  await joinMembers(first, members);
  await expireRow(first.databaseUrl, member);
  const renewal = await connectToDatabase(first.databaseUrl);
  await renewal.query('begin');
  await renewal.query(
    `update room_members set expires_at = now() + interval '1 day' where member_id = decode($1, 'hex')`,
    [member.memberId],
  );

  const joinStatus = putBlob(second, createMember(member.roomId)).then(({ status }) => status);
  await waitUntil(async () => (await countBlockedConnections(first.databaseUrl)) === 1);
  await renewal.query('commit');
  await renewal.end();

  expect(await joinStatus).toBe(403);
});

it('keeps the newest of 30 racing uploads', async () => {
  const member = createMember();
  // 7 and 30 are coprime, so this is a fixed permutation of 0 to 29.
  const sequences = Array.from({ length: 30 }, (_, index) => (index * 7) % 30);
  const envelopes = sequences.map((sequence) => createEnvelope(sequence));

  const responses = await Promise.all(
    envelopes.map((envelope, index) => putBlob(selectInstance(index), member, envelope)),
  );

  const newestIndex = sequences.indexOf(29);
  expect(Object.keys(countStatuses(responses))).toEqual(['204', '409']);
  expect(responses[newestIndex].status).toBe(204);
  expect(await fetchEnvelope(first, member)).toEqual(envelopes[newestIndex]);
});

it('keeps the newer when two uploads are in flight and the older arrives last', async () => {
  const member = createMember();
  const newerEnvelope = createEnvelope(2);
  const olderUpload = openUpload(first, member);
  await putBlob(second, member, newerEnvelope).expect(204);

  olderUpload.request.end(createEnvelope(1));

  expect(await olderUpload.status).toBe(409);
  expect(await fetchEnvelope(first, member)).toEqual(newerEnvelope);
});

it('stores exactly one of simultaneous uploads with the same sequence number', async () => {
  const member = createMember();
  const envelopes = Array.from({ length: 10 }, () => createEnvelope(1));

  const responses = await Promise.all(
    envelopes.map((envelope, index) => putBlob(selectInstance(index), member, envelope)),
  );

  expect(countStatuses(responses)).toEqual({ 204: 1, 409: 9 });
  const storedIndex = responses.findIndex(({ status }) => status === 204);
  expect(await fetchEnvelope(first, member)).toEqual(envelopes[storedIndex]);
});

it('leaves no blob when uploads race with the delete', async () => {
  const roomId = createRoomId();
  for (const member of createMembers(20, roomId)) {
    await Promise.all([
      putBlob(first, member, createEnvelope(1)),
      deleteBlob(second, member).expect(204),
      putBlob(first, member, createEnvelope(2)),
    ]);
  }
  await getRoom(first, roomId).expect(404);
});
