/** Shutdown on SIGTERM. */
import { once } from 'node:events';
import { Agent } from 'node:http';
import request from 'supertest';
import { countBlockedConnections, listStoredMemberIds } from '../../test/databaseState';
import { createEnvelope, createMember } from '../../test/members';
import { putBlob } from '../../test/relayClient';
import { startRelayProcess } from '../../test/relayProcess';
import { openUpload } from '../../test/streamingUpload';
import { waitUntil } from '../../test/waitUntil';
import { connectToDatabase } from '../database/client';

let relay;
beforeEach(async () => {
  relay = await startRelayProcess();
});
afterEach(() => relay.stop());

function waitForShutdownStart() {
  return waitUntil(() => relay.getOutput().includes('Shutting down'));
}

/** Resolves once the relay has received the headers. */
async function openAcceptedUpload(member) {
  const upload = openUpload(relay, member, { Expect: '100-continue' });
  await once(upload.request, 'continue');
  return upload;
}

it('stores an upload whose body arrives after the signal', async () => {
  const member = createMember();
  const upload = await openAcceptedUpload(member);

  const exitCode = relay.terminate();
  await waitForShutdownStart();
  upload.request.end(createEnvelope());

  expect(await upload.status).toBe(204);
  expect(await exitCode).toBe(0);
  expect(await listStoredMemberIds(relay.databaseUrl)).toEqual([member.memberId]);
  expect(relay.getOutput()).not.toContain('Drain timeout');
});

it('answers a request that is waiting for the database', async () => {
  const member = createMember();
  await putBlob(relay, member);
  const lockHolder = await connectToDatabase(relay.databaseUrl);
  await lockHolder.query('begin; select from room_members for update');
  const status = putBlob(relay, member, createEnvelope(2)).then((response) => response.status);
  await waitUntil(async () => (await countBlockedConnections(relay.databaseUrl)) > 0);

  const exitCode = relay.terminate();
  await waitForShutdownStart();
  await lockHolder.end();

  expect(await status).toBe(204);
  expect(await exitCode).toBe(0);
});

it('is not delayed by clients that keep reusing their connections', async () => {
  const agent = new Agent({ keepAlive: true });
  let responseCount = 0;
  async function pollUntilRefused() {
    while (true) {
      await request(relay.url).get('/health/ready').agent(agent);
      responseCount += 1;
    }
  }
  const clients = Promise.allSettled(Array.from({ length: 20 }, pollUntilRefused));
  await waitUntil(() => responseCount >= 100);

  await relay.terminate();
  await clients;

  expect(relay.getOutput()).not.toContain('Drain timeout');
});

it('closes a stalled upload after the drain timeout', async () => {
  const upload = await openAcceptedUpload(createMember());
  const exitCode = relay.terminate();
  await expect(upload.status).rejects.toThrow('socket hang up');
  expect(await exitCode).toBe(0);
  expect(relay.getOutput()).toContain('Drain timeout');
});
