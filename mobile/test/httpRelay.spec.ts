/** The HTTP adapter against a misbehaving server. It runs in plain Node to have real sockets. */
import { once } from 'node:events';
import { createServer } from 'node:http';
import { inspect } from 'node:util';
import { createHttpRelay } from '@/lib/platform/rooms/httpRelay';

const ROOM_ID = 'a'.repeat(32);
const MEMBER_ID = 'b'.repeat(32);
const MEMBER_SECRET = new Uint8Array(32).fill(0xcd);
const BLOB = { memberId: MEMBER_ID, ciphertext: 'AQ==' };

let server;

async function startServer(handleRequest) {
  server = createServer(handleRequest).listen(0, '127.0.0.1');
  await once(server, 'listening');
  return createHttpRelay(`http://127.0.0.1:${server.address().port}`);
}

function serveResponse(status, body = '', headers = {}) {
  return startServer((_request, response) => response.writeHead(status, headers).end(body));
}

const REQUESTS = {
  fetch: (relay) => relay.getBlobs(ROOM_ID),
  upload: (relay) => relay.putBlob(ROOM_ID, MEMBER_ID, new Uint8Array(4096), MEMBER_SECRET),
  delete: (relay) => relay.deleteBlob(ROOM_ID, MEMBER_ID, MEMBER_SECRET),
};

afterEach(() => {
  jest.useRealTimers();
  server.closeAllConnections();
  server.close();
});

test.each(Object.keys(REQUESTS))(
  'a Wi-Fi login page that answers 200 with HTML fails the %s',
  async (name) => {
    const relay = await serveResponse(200, '<html>Sign in</html>', { 'Content-Type': 'text/html' });
    await expect(REQUESTS[name](relay)).rejects.toMatchObject({ reason: 'invalidResponse' });
  },
);

test.each([
  ['never answers', () => {}],
  ['never ends its answer', (_request, response) => response.writeHead(200).write('{')],
])('a relay that %s times out at 10 s', async (_name, handleRequest) => {
  const relay = await startServer(handleRequest);
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'] });
  const handleFailure = jest.fn();
  const request = REQUESTS.fetch(relay).catch(handleFailure);
  await once(server, 'request');

  await jest.advanceTimersByTimeAsync(9999);
  expect(handleFailure).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);
  await request;
  expect(handleFailure).toHaveBeenCalledWith(expect.objectContaining({ reason: 'timeout' }));
});

const THIRTEEN_BLOBS = [...'0123456789abc'].map((digit) => ({
  ...BLOB,
  memberId: digit.repeat(32),
}));

test.each([
  ['no list of blobs', undefined],
  ['thirteen blobs', THIRTEEN_BLOBS],
  ['one member twice', [BLOB, BLOB]],
  ['a malformed member id', [{ ...BLOB, memberId: '../x' }]],
  ['a blob over 128 KiB', [{ ...BLOB, ciphertext: 'A'.repeat(180_000) }]],
])('refuses an answer with %s', async (_name, blobs) => {
  const relay = await serveResponse(200, JSON.stringify({ blobs }));
  await expect(REQUESTS.fetch(relay)).rejects.toMatchObject({ reason: 'invalidResponse' });
});

test('refuses valid JSON that is larger than a full room', async () => {
  const relay = await serveResponse(200, JSON.stringify({ blobs: [BLOB] }).padEnd(3_000_000));
  await expect(REQUESTS.fetch(relay)).rejects.toMatchObject({ name: 'RelayTransportError' });
});

test('refuses a 304 to a request that sent no ETag', async () => {
  const relay = await serveResponse(304);
  await expect(REQUESTS.fetch(relay)).rejects.toMatchObject({ reason: 'invalidResponse' });
});

test('drops an ETag that is too long to store', async () => {
  const relay = await serveResponse(200, JSON.stringify({ blobs: [BLOB] }), {
    ETag: 'x'.repeat(201),
  });
  expect(await REQUESTS.fetch(relay)).toEqual({ blobs: [BLOB], etag: null });
});

test.each([
  ['42', 42_000],
  ['soon', null],
])('reads Retry-After: %s as %p', async (header, retryAfterMs) => {
  const relay = await serveResponse(429, '', { 'Retry-After': header });
  await expect(REQUESTS.fetch(relay)).rejects.toMatchObject({ status: 429, retryAfterMs });
});

test('a dropped connection gives an error that holds neither the secret nor an id', async () => {
  const relay = await startServer((request) => request.socket.destroy());
  const error = await REQUESTS.upload(relay).catch((reason) => reason);
  expect(error.reason).toBe('network');
  expect(inspect(error, { depth: null, showHidden: true })).not.toMatch(/cdcdcdcd|a{32}|b{32}/);
});
