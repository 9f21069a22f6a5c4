/** The relay while PostgreSQL is stopped, unreachable or losing connections. */
import request from 'supertest';
import { startDatabaseProxy } from '../../test/databaseProxy';
import {
  countBlockedConnections,
  countRelayConnections,
  terminateRelayConnections,
} from '../../test/databaseState';
import { createMember, createRoomId } from '../../test/members';
import { countStatuses, deleteBlob, fetchEnvelope, getRoom, putBlob } from '../../test/relayClient';
import { startRelayInstance, startRelayProcess } from '../../test/relayProcess';
import { startUploadLoad } from '../../test/uploadLoad';
import { waitUntil } from '../../test/waitUntil';
import { connectToDatabase } from './client';

const RESPONSE_TIMEOUT_MS = 5000;
const POOL_SIZE = 10;

let directRelay;
let databaseUrl;
let proxy;
let relay;
let lockHolder;
let load;
beforeAll(async () => {
  directRelay = await startRelayProcess();
  databaseUrl = directRelay.databaseUrl;
});
beforeEach(async () => {
  proxy = await startDatabaseProxy(databaseUrl);
  relay = await startRelayInstance(proxy.url);
  lockHolder = await connectToDatabase(databaseUrl);
});
afterEach(async () => {
  await load?.stop();
  await lockHolder.end();
  await relay.terminate();
  await proxy.close();
});
afterAll(() => directRelay.stop());

/** Blocks one fetch on each pooled connection; a leaked connection would leave one queued. */
async function expectWholePoolUsable() {
  await lockHolder.query('begin; lock table room_members');
  const responses = Promise.all(
    Array.from({ length: POOL_SIZE }, () => getRoom(relay, createRoomId())),
  );
  await waitUntil(async () => (await countBlockedConnections(databaseUrl)) >= POOL_SIZE);
  await lockHolder.query('rollback');
  expect(countStatuses(await responses)).toEqual({ 404: POOL_SIZE });
}

it.each([
  ['is stopped', () => proxy.refuseConnections()],
  ['stops answering', () => proxy.dropTraffic()],
  ['has its connections cut', () => proxy.cutConnections()],
  ['terminates its connections', () => terminateRelayConnections(databaseUrl)],
])('loses no upload or connection when PostgreSQL %s under load', async (_name, injectFault) => {
  load = startUploadLoad(relay, { clientCount: 2 * POOL_SIZE, timeoutMs: RESPONSE_TIMEOUT_MS });
  await waitUntil(() => load.countStatus(204) >= 50);
  await waitUntil(async () => {
    await injectFault();
    return load.countStatus(503) >= 2 * POOL_SIZE;
  });
  proxy.restoreTraffic();
  const storedCount = load.countStatus(204);
  await waitUntil(() => load.countStatus(204) >= storedCount + 50);
  const uploads = await load.stop();

  expect(Object.keys(countStatuses(uploads))).toEqual(['204', '503']);
  for (const { member, sequence } of uploads.filter(({ status }) => status === 204)) {
    const envelope = await fetchEnvelope(relay, member);
    expect(Number(envelope?.readBigUInt64BE(1))).toBeGreaterThanOrEqual(sequence);
  }
  await expectWholePoolUsable();
  expect(await countRelayConnections(databaseUrl, `state like 'idle in transaction%'`)).toBe(0);
});

describe.each([
  ['is stopped', () => proxy.refuseConnections()],
  ['does not answer', () => proxy.dropTraffic()],
])('while PostgreSQL %s', (_name, injectFault) => {
  beforeEach(async () => {
    await request(relay.url).get('/health/ready');
    injectFault();
  });

  it('answers 503 on the room routes and readiness within 5 seconds', async () => {
    const member = createMember();
    const requests = [
      getRoom(relay, member.roomId),
      putBlob(relay, member),
      deleteBlob(relay, member),
      request(relay.url).get('/health/ready'),
    ];
    const responses = await Promise.all(requests.map((test) => test.timeout(RESPONSE_TIMEOUT_MS)));
    expect(countStatuses(responses)).toEqual({ 503: 4 });
  });

  it('answers 200 on liveness', async () => {
    await request(relay.url).get('/health').expect(200);
  });

  it('shuts down cleanly', async () => {
    expect(await relay.terminate()).toBe(0);
  });
});

it('starts without PostgreSQL and becomes ready when it returns', async () => {
  await relay.terminate();
  proxy.refuseConnections();
  relay = await startRelayInstance(proxy.url);
  await request(relay.url).get('/health/ready').expect(503);
  proxy.restoreTraffic();
  await request(relay.url).get('/health/ready').expect(200);
});

it('releases a room lock that a partitioned instance holds', async () => {
  const member = createMember();
  await lockHolder.query('begin; lock table room_members');
  const leaveStatus = deleteBlob(relay, member).then(({ status }) => status);
  // The marker is inserted after the room lock has been taken.
  const isInsertBlocked = `wait_event_type = 'Lock' and query like 'insert%'`;
  await waitUntil(async () => (await countRelayConnections(databaseUrl, isInsertBlocked)) > 0);

  proxy.dropTraffic();
  await lockHolder.query('rollback');

  expect(await leaveStatus).toBe(503);
  await putBlob(directRelay, createMember(member.roomId)).expect(204);
});
