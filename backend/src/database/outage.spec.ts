/** The relay while PostgreSQL is stopped, unreachable or losing connections. */
import request from 'supertest';
import { startDatabaseProxy } from '../../test/databaseProxy';
import {
  countBlockedConnections,
  countRelayConnections,
  terminateRelayConnections,
} from '../../test/databaseState';
import { createEnvelope, createMember, createRoomId } from '../../test/members';
import { countStatuses, deleteBlob, fetchEnvelope, getRoom, putBlob } from '../../test/relayClient';
import { startRelayInstance, startRelayProcess } from '../../test/relayProcess';
import { connectToDatabase } from '../../test/testDatabase';
import { waitUntil } from '../../test/waitUntil';

const RESPONSE_TIMEOUT_MS = 5000;
const POOL_SIZE = 10;

let directRelay;
let databaseUrl;
let proxy;
let relay;
beforeAll(async () => {
  directRelay = await startRelayProcess();
  databaseUrl = directRelay.databaseUrl;
});
beforeEach(async () => {
  proxy = await startDatabaseProxy(databaseUrl);
  relay = await startRelayInstance(proxy.url);
});
afterEach(async () => {
  await relay.terminate();
  await proxy.close();
});
afterAll(() => directRelay.stop());

/** Keeps twice as many joins and uploads in flight as the pool has connections. */
function startLoad() {
  const uploads = [];
  let isRunning = true;

  async function runClient() {
    while (isRunning) {
      const member = createMember();
      for (const sequence of [1, 2]) {
        const status = await putBlob(relay, member, createEnvelope(sequence))
          .timeout(RESPONSE_TIMEOUT_MS)
          .then(
            (response) => response.status,
            (error) => error.message,
          );
        uploads.push({ member, sequence, status });
      }
    }
  }
  const clients = Array.from({ length: 2 * POOL_SIZE }, runClient);

  return {
    countStatus: (status) => countStatuses(uploads)[status] ?? 0,
    async stop() {
      isRunning = false;
      await Promise.all(clients);
      return uploads;
    },
  };
}

/** Blocks one fetch on each pooled connection; a leaked connection would leave one queued. */
async function expectWholePoolUsable() {
  const lockHolder = await connectToDatabase(databaseUrl);
  await lockHolder.query('begin; lock table room_members');
  const responses = Promise.all(
    Array.from({ length: POOL_SIZE }, () => getRoom(relay, createRoomId())),
  );
  await waitUntil(async () => (await countBlockedConnections(databaseUrl)) >= POOL_SIZE).finally(
    () => lockHolder.end(),
  );
  expect(countStatuses(await responses)).toEqual({ 404: POOL_SIZE });
}

it.each([
  ['is stopped', () => proxy.refuseConnections()],
  ['stops answering', () => proxy.dropTraffic()],
  ['has its connections cut', () => proxy.cutConnections()],
  ['terminates its connections', () => terminateRelayConnections(databaseUrl)],
])('loses no upload or connection when PostgreSQL %s under load', async (_name, injectFault) => {
  const load = startLoad();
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
  const lockHolder = await connectToDatabase(databaseUrl);
  await lockHolder.query('begin; lock table room_members');
  const leaveStatus = deleteBlob(relay, member).then(({ status }) => status);
  // The marker is inserted after the room lock has been taken.
  const isInsertBlocked = `wait_event_type = 'Lock' and query like 'insert%'`;
  await waitUntil(async () => (await countRelayConnections(databaseUrl, isInsertBlocked)) > 0);

  proxy.dropTraffic();
  await lockHolder.end();

  expect(await leaveStatus).toBe(503);
  await putBlob(directRelay, createMember(member.roomId)).expect(204);
});
