/** Conditional fetches, with writes through one instance and reads through another. */
import { countRelayConnections, expireRow } from '../../test/databaseState';
import { createEnvelope, createMember, createMembers } from '../../test/members';
import { deleteBlob, getRoom, joinMembers, putBlob } from '../../test/relayClient';
import { startRelayInstance, startRelayProcess } from '../../test/relayProcess';
import { queryDatabase } from '../../test/testDatabase';
import { waitUntil } from '../../test/waitUntil';

describe('a fetch with If-None-Match', () => {
  let writer;
  let reader;
  beforeAll(async () => {
    writer = await startRelayProcess();
    reader = await startRelayInstance(writer.databaseUrl);
  });
  afterAll(async () => {
    await reader.terminate();
    await writer.stop();
  });

  let first;
  let second;
  let etag;
  beforeEach(async () => {
    [first, second] = createMembers(2);
    await joinMembers(writer, [first, second]);
    etag = (await getRoom(writer, first.roomId)).headers.etag;
  });

  function refetchRoom(ifNoneMatch = etag) {
    return getRoom(reader, first.roomId).set('If-None-Match', ifNoneMatch);
  }

  it('answers 304 with the ETag and no body while nothing has changed', async () => {
    await refetchRoom().expect(304, '').expect('ETag', etag);
  });

  it('answers 304 under the Cache-Control header that fetch() adds', async () => {
    await refetchRoom().set('Cache-Control', 'no-cache').expect(304);
  });

  it('answers 304 to an ETag that a compressing proxy has weakened', async () => {
    await refetchRoom(`W/${etag}`).expect(304);
  });

  it('answers 304 to a list that includes the ETag', async () => {
    await refetchRoom(`"other", ${etag}`).expect(304);
  });

  it('answers 304 after a refused upload', async () => {
    await putBlob(writer, first, createEnvelope(1)).expect(409);
    await refetchRoom().expect(304);
  });

  it.each([
    ['an upload', () => putBlob(writer, first, createEnvelope(2)), 2],
    ['a join', () => putBlob(writer, createMember(first.roomId)), 3],
    ['a leave', () => deleteBlob(writer, first), 1],
    ['an expiry', () => expireRow(writer.databaseUrl, first), 1],
  ])('answers 200 with a new, valid ETag after %s', async (_name, changeRoom, blobCount) => {
    await changeRoom();
    const response = await refetchRoom().expect(200);
    expect(response.body.blobs).toHaveLength(blobCount);
    await refetchRoom(response.headers.etag).expect(304);
  });

  it('answers 200 when an expired blob is replaced under the same sequence number', async () => {
    await expireRow(writer.databaseUrl, first);
    await putBlob(writer, first, createEnvelope(1)).expect(204);
    await refetchRoom().expect(200);
  });

  it('answers 200 when the same bytes move to another member', async () => {
    const envelope = createEnvelope(2);
    await deleteBlob(writer, second);
    await putBlob(writer, first, envelope);
    const { headers } = await getRoom(writer, first.roomId);
    await deleteBlob(writer, first);
    await putBlob(writer, createMember(first.roomId), envelope);
    await refetchRoom(headers.etag).expect(200);
  });

  it('answers 404 once no blob is live', async () => {
    await deleteBlob(writer, first);
    await expireRow(writer.databaseUrl, second);
    await refetchRoom().expect(404);
    await refetchRoom('*').expect(404);
  });
});

describe("reads of PostgreSQL's out-of-line blob storage", () => {
  const member = createMember();
  let relay;
  let etag;
  beforeAll(async () => {
    relay = await startRelayProcess();
    await putBlob(relay, member);
    etag = (await getRoom(relay, member.roomId)).headers.etag;
    await relay.terminate();
  });
  afterAll(() => relay.stop());

  async function countBlockReads() {
    // A connection's statistics are complete once it has closed.
    await waitUntil(async () => (await countRelayConnections(relay.databaseUrl)) === 0);
    const [{ count }] = await queryDatabase(
      relay.databaseUrl,
      `select (toast_blks_read + toast_blks_hit)::int as count
       from pg_statio_user_tables where relname = 'room_members'`,
    );
    return count;
  }

  it.each([
    [304, false],
    [200, true],
  ])('occur for status %i: %s', async (status, readsBlobs) => {
    const initialCount = await countBlockReads();
    const instance = await startRelayInstance(relay.databaseUrl);
    const ifNoneMatch = status === 304 ? etag : '"other"';
    const response = await getRoom(instance, member.roomId).set('If-None-Match', ifNoneMatch);
    await instance.terminate();

    expect(response.status).toBe(status);
    expect((await countBlockReads()) > initialCount).toBe(readsBlobs);
  });
});
