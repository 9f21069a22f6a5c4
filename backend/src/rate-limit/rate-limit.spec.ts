/** The rate limit over HTTP. */
import request from 'supertest';
import { createMember, createRoomId } from '../../test/members';
import { deleteBlob, getRoom, putBlob } from '../../test/relayClient';
import { startRelayInstance, startRelayProcess } from '../../test/relayProcess';

let defaultRelay;
beforeAll(async () => {
  defaultRelay = await startRelayProcess({ RATE_LIMIT_PER_MINUTE: '' });
});
afterAll(() => defaultRelay.stop());

function getRoomAs(relay, forwardedFor) {
  return getRoom(relay, createRoomId()).set('X-Forwarded-For', forwardedFor);
}

it('answers request 601 of a minute with 429 and Retry-After by default', async () => {
  for (let count = 0; count < 600; count += 1) await getRoom(defaultRelay, 'x').expect(400);
  const { headers } = await getRoom(defaultRelay, createRoomId()).expect(429);
  expect(Number(headers['retry-after'])).toBeGreaterThanOrEqual(1);
  expect(Number(headers['retry-after'])).toBeLessThanOrEqual(60);
});

describe('with a limit of 1 and no trusted proxy', () => {
  let relay;
  beforeAll(async () => {
    relay = await startRelayInstance(defaultRelay.databaseUrl, { RATE_LIMIT_PER_MINUTE: '1' });
    await getRoom(relay, createRoomId());
  });
  afterAll(() => relay.terminate());

  it('shares one budget among the routes', async () => {
    await putBlob(relay, createMember()).expect(429);
    await deleteBlob(relay, createMember()).expect(429);
    await request(relay.url).get('/health/ready').expect(429);
  });

  it('ignores X-Forwarded-For', async () => {
    await getRoomAs(relay, '203.0.113.1').expect(429);
  });

  it('does not limit the liveness probe', async () => {
    await request(relay.url).get('/health').expect(200, { status: 'ok' });
  });
});

describe('with a limit of 1 behind one trusted proxy', () => {
  let relay;
  beforeAll(async () => {
    relay = await startRelayInstance(defaultRelay.databaseUrl, {
      RATE_LIMIT_PER_MINUTE: '1',
      TRUST_PROXY: '1',
    });
  });
  afterAll(() => relay.terminate());

  it.each([
    ['two IPv4 addresses', '203.0.113.1', '203.0.113.2'],
    ['two IPv4-mapped addresses', '::ffff:203.0.113.3', '::ffff:203.0.113.4'],
    ['two IPv6 /64 prefixes', '2001:db8:0:1::1', '2001:db8:0:2::1'],
  ])('gives separate budgets to %s', async (_name, firstAddress, secondAddress) => {
    await getRoomAs(relay, firstAddress).expect(404);
    await getRoomAs(relay, secondAddress).expect(404);
  });

  it.each([
    ['addresses in one IPv6 /64 prefix', '2001:db8:0:3::1', '2001:db8:0:3:ffff::2'],
    ['an IPv4 address and its mapped form', '203.0.113.5', '::ffff:203.0.113.5'],
    ['a client that prepends another address', '203.0.113.6', '198.51.100.1, 203.0.113.6'],
  ])('gives one budget to %s', async (_name, firstAddress, secondAddress) => {
    await getRoomAs(relay, firstAddress).expect(404);
    await getRoomAs(relay, secondAddress).expect(429);
  });
});
