/** One contract for `RoomRelay`: the HTTP adapter on the real relay, and the table stand-in. */
import { randomBytes } from 'node:crypto';
import { expect, test } from '@playwright/test';
import { DAY_MS } from '@/lib/domain/days';
import { deriveRoomId } from '@/lib/domain/rooms/keys';
import { createHttpRelay } from '@/lib/platform/rooms/httpRelay';
import { createManualClock } from '@/test/doubles/device';
import { createTableRelay } from '@/test/doubles/tableRelay';
import { sealAsMember, toMemberBlob } from '@/test/roomBuilders';
import { startRelayProcess } from '@backend/test/relayProcess';
import { queryDatabase } from '@backend/test/testDatabase';

async function startRealRelay() {
  const { url, databaseUrl, stop } = await startRelayProcess();
  const sql = 'update room_members set expires_at = expires_at - make_interval(days => $1)';
  const advanceDays = (dayCount) => queryDatabase(databaseUrl, sql, [dayCount]);
  return { relay: createHttpRelay(url), advanceDays, stop };
}

async function startStandIn() {
  const clock = createManualClock(0);
  const advanceDays = (dayCount) => clock.advanceBy(dayCount * DAY_MS);
  return { relay: createTableRelay(new Map(), clock), advanceDays, stop: () => {} };
}

function expectStatus(request, status) {
  return expect(request).rejects.toMatchObject({ name: 'RelayStatusError', status });
}

for (const [name, startServer] of [
  ['HTTP adapter', startRealRelay],
  ['table stand-in', startStandIn],
]) {
  test.describe(`RoomRelay contract: ${name}`, () => {
    // In one worker, so that the relay starts once.
    test.describe.configure({ mode: 'default' });
    let server;
    let invite;

    test.beforeAll(async () => {
      server = await startServer();
    });
    test.afterAll(() => server.stop());
    test.beforeEach(() => {
      invite = { kind: 'friend', roomKey: randomBytes(32) };
    });

    const buildUpload = (memberIndex, sequence = 1, byteCount = 10) =>
      sealAsMember(invite, randomBytes(byteCount), { memberIndex, sequence });
    const putBlob = ({ roomId, memberId, ciphertext, memberSecret }) =>
      server.relay.putBlob(roomId, memberId, ciphertext, memberSecret);
    const deleteBlob = ({ roomId, memberId, memberSecret }) =>
      server.relay.deleteBlob(roomId, memberId, memberSecret);
    const getBlobs = (etag) => server.relay.getBlobs(deriveRoomId(invite), etag);

    async function fillRoom(byteCount) {
      for (let index = 1; index <= 12; index += 1) await putBlob(buildUpload(index, 1, byteCount));
    }

    test('serves a member’s latest blob byte for byte', async () => {
      const latest = buildUpload(1, 2 ** 53 - 1);
      await putBlob(buildUpload(1, 1));
      await putBlob(latest);
      expect((await getBlobs()).blobs).toEqual([toMemberBlob(latest)]);
    });

    test('serves twelve blobs of the largest size', async () => {
      await fillRoom(100_000);
      expect((await getBlobs()).blobs).toHaveLength(12);
    });

    test('answers 404 for a room with no blob', () => expectStatus(getBlobs(), 404));

    test('answers 400 for a malformed room id', () =>
      expectStatus(server.relay.getBlobs('x'), 400));

    test('answers notModified for the current ETag', async () => {
      await putBlob(buildUpload(1));
      const { etag } = await getBlobs();
      expect(await getBlobs(etag)).toBe('notModified');
    });

    for (const [change, applyChange] of [
      ['an upload', () => putBlob(buildUpload(1, 2))],
      ['a join', () => putBlob(buildUpload(3))],
      ['a leave', () => deleteBlob(buildUpload(2))],
    ]) {
      test(`changes the ETag after ${change}`, async () => {
        await putBlob(buildUpload(1));
        await putBlob(buildUpload(2));
        const { etag } = await getBlobs();
        await applyChange();
        expect(await getBlobs(etag)).toHaveProperty('blobs');
      });
    }

    test('answers 409 unless the sequence number is above the stored one', async () => {
      await putBlob(buildUpload(1, 5));
      await expectStatus(putBlob(buildUpload(1, 5)), 409);
      await expectStatus(putBlob(buildUpload(1, 4)), 409);
    });

    test('answers 401 for another member’s secret', async () => {
      const upload = { ...buildUpload(1), memberSecret: buildUpload(2).memberSecret };
      await expectStatus(putBlob(upload), 401);
      await expectStatus(deleteBlob(upload), 401);
    });

    for (const [defect, alterEnvelope, status] of [
      ['an unknown version', (envelope) => envelope.with(0, 2), 400],
      ['an unpadded size', (envelope) => envelope.subarray(0, 4000), 400],
      ['more than 128 KiB', () => new Uint8Array(128 * 1024 + 1), 413],
    ]) {
      test(`answers ${status} for an envelope with ${defect}`, async () => {
        const upload = buildUpload(1);
        const ciphertext = alterEnvelope(upload.ciphertext);
        await expectStatus(putBlob({ ...upload, ciphertext }), status);
      });
    }

    test('a full room refuses only a newcomer', async () => {
      await fillRoom();
      await expectStatus(putBlob(buildUpload(13)), 403);
      await expect(putBlob(buildUpload(12, 2))).resolves.toBeUndefined();
    });

    test('a member who left does not count toward the twelve', async () => {
      await fillRoom();
      await deleteBlob(buildUpload(1));
      await expect(putBlob(buildUpload(13))).resolves.toBeUndefined();
    });

    test('a delete removes the blob and can be repeated', async () => {
      await putBlob(buildUpload(1));
      await deleteBlob(buildUpload(1));
      await deleteBlob(buildUpload(1));
      await expectStatus(getBlobs(), 404);
    });

    test('answers 410 after a delete, even when nothing was stored', async () => {
      await deleteBlob(buildUpload(1));
      await expectStatus(putBlob(buildUpload(1)), 410);
    });

    test('a blob expires 35 days after its last write', async () => {
      const recent = buildUpload(2);
      await putBlob(buildUpload(1));
      await server.advanceDays(1);
      await putBlob(recent);
      await server.advanceDays(34);
      expect((await getBlobs()).blobs).toEqual([toMemberBlob(recent)]);
    });
  });
}
