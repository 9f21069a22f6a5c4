/** Random histories of one room, compared with an in-memory model. */
import fc from 'fast-check';
import { expireRow } from '../../test/databaseState';
import { createEnvelope, createMembers, createRoomId } from '../../test/members';
import { deleteBlob, getRoom, putBlob } from '../../test/relayClient';
import { startRelayProcess } from '../../test/relayProcess';

const MEMBER_COUNT = 16;
const MARKER = 'marker';

let relay;
beforeAll(async () => {
  relay = await startRelayProcess();
});
afterAll(() => relay.stop());

function listExpectedBlobs(rows) {
  return [...rows.keys()]
    .filter((memberId) => rows.get(memberId) !== MARKER)
    .sort()
    .map((memberId) => ({ memberId, ciphertext: rows.get(memberId).ciphertext }));
}

function getExpectedUploadStatus(rows, memberId, sequence) {
  const row = rows.get(memberId);
  if (row === MARKER) return 410;
  if (row) return sequence > row.sequence ? 204 : 409;
  return listExpectedBlobs(rows).length < 12 ? 204 : 403;
}

const ACTIONS = {
  async upload(rows, member, sequence) {
    const envelope = createEnvelope(sequence);
    const status = getExpectedUploadStatus(rows, member.memberId, sequence);
    await putBlob(relay, member, envelope).expect(status);
    if (status === 204) {
      rows.set(member.memberId, { sequence, ciphertext: envelope.toString('base64') });
    }
    return status;
  },
  async leave(rows, member) {
    await deleteBlob(relay, member).expect(204);
    rows.set(member.memberId, MARKER);
  },
  async expire(rows, member) {
    await expireRow(relay.databaseUrl, member);
    rows.delete(member.memberId);
  },
};

// Each history starts with 11 joins, so that the random steps reach the cap.
const INITIAL_STEPS = Array.from({ length: 11 }, (_, memberIndex) => ({
  action: 'upload',
  memberIndex,
  sequence: 1,
}));

const stepArbitrary = fc.record({
  action: fc.oneof(
    { arbitrary: fc.constant('upload'), weight: 3 },
    { arbitrary: fc.constantFrom('leave', 'expire'), weight: 1 },
  ),
  memberIndex: fc.nat(MEMBER_COUNT - 1),
  sequence: fc.nat(4),
});

it('gives a polling client the statuses and blobs of the model', async () => {
  const seenStatuses = new Set();
  await fc.assert(
    fc.asyncProperty(fc.array(stepArbitrary, { minLength: 20, maxLength: 30 }), async (steps) => {
      const roomId = createRoomId();
      const members = createMembers(MEMBER_COUNT, roomId);
      const rows = new Map();
      let cache = { etag: '', blobs: [] };

      for (const { action, memberIndex, sequence } of [...INITIAL_STEPS, ...steps]) {
        seenStatuses.add(await ACTIONS[action](rows, members[memberIndex], sequence));
        const { status, headers, body } = await getRoom(relay, roomId).set(
          'If-None-Match',
          cache.etag,
        );
        if (status !== 304) cache = { etag: headers.etag ?? '', blobs: body.blobs ?? [] };
        expect(cache.blobs).toEqual(listExpectedBlobs(rows));
      }
    }),
    { seed: 20270108, numRuns: 12 },
  );
  expect([...seenStatuses]).toEqual(expect.arrayContaining([204, 403, 409, 410]));
});
