/** CORS, security headers and the OpenAPI document. */
import request from 'supertest';
import { createMember, createRoomId, getMemberPath } from '../../test/members';
import { getRoom } from '../../test/relayClient';
import { startRelayInstance, startRelayProcess } from '../../test/relayProcess';

const ORIGINS = ['http://localhost:8081', 'http://127.0.0.1:8081'];

let relay;
let corsRelay;
beforeAll(async () => {
  relay = await startRelayProcess();
  corsRelay = await startRelayInstance(relay.databaseUrl, { CORS_ORIGINS: ORIGINS.join(',') });
});
afterAll(async () => {
  await corsRelay.terminate();
  await relay.stop();
});

describe('CORS', () => {
  it('allows no origin by default', async () => {
    const { headers } = await getRoom(relay, createRoomId()).set('Origin', ORIGINS[0]);
    expect(headers).not.toHaveProperty('access-control-allow-origin');
  });

  it('does not allow an unlisted origin', async () => {
    const { headers } = await getRoom(corsRelay, createRoomId()).set('Origin', 'http://localhost');
    expect(headers).not.toHaveProperty('access-control-allow-origin');
  });

  it.each(ORIGINS)('lets %s read ETag and Retry-After, also on an error', async (origin) => {
    await getRoom(corsRelay, createRoomId())
      .set('Origin', origin)
      .expect(404)
      .expect('Access-Control-Allow-Origin', origin)
      .expect('Access-Control-Expose-Headers', 'ETag,Retry-After');
  });

  it('allows the methods and headers of the room routes in a preflight', async () => {
    const headerNames = 'authorization,content-type,if-none-match';
    await request(corsRelay.url)
      .options(getMemberPath(createMember()))
      .set('Origin', ORIGINS[0])
      .set('Access-Control-Request-Method', 'PUT')
      .set('Access-Control-Request-Headers', headerNames)
      .expect(204)
      .expect('Access-Control-Allow-Methods', 'GET,PUT,DELETE')
      .expect('Access-Control-Allow-Headers', headerNames);
  });
});

it('sends security headers', async () => {
  const { headers } = await request(relay.url).get('/health');
  expect(headers).toHaveProperty('x-content-type-options', 'nosniff');
  expect(headers).toHaveProperty('strict-transport-security');
  expect(headers).not.toHaveProperty('x-powered-by');
});

it('has no route that lists rooms', async () => {
  await request(relay.url).get('/v1/rooms').expect(404).expect('Content-Type', /json/);
});

describe('the OpenAPI document', () => {
  const MEMBER_PATH = '/v1/rooms/{roomId}/members/{memberId}';

  it.each([
    ['get', '/v1/rooms/{roomId}', [200, 304, 400, 404, 429, 503]],
    ['put', MEMBER_PATH, [204, 400, 401, 403, 409, 410, 413, 429, 503]],
    ['delete', MEMBER_PATH, [204, 400, 401, 429, 503]],
    ['get', '/health', [200]],
    ['get', '/health/ready', [200, 429, 503]],
  ])('lists the statuses of %s %s', async (method, path, statuses) => {
    const { body } = await request(relay.url).get('/openapi.json');
    expect(Object.keys(body.paths[path][method].responses).map(Number)).toEqual(statuses);
  });

  it('describes the parameters, token and body of an upload', async () => {
    const { body } = await request(relay.url).get('/openapi.json');
    const { parameters, security, requestBody } = body.paths[MEMBER_PATH].put;
    expect(parameters.map(({ name }) => name).sort()).toEqual(['memberId', 'roomId']);
    expect(security).toEqual([{ bearer: [] }]);
    expect(Object.keys(requestBody.content)).toEqual(['application/octet-stream']);
  });
});
