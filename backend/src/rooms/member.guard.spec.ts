/** Ids and tokens over HTTP. */
import fc from 'fast-check';
import request from 'supertest';
import { createEnvelope, createMember, createRoomId, getMemberPath } from '../../test/members';
import { deleteBlob, fetchEnvelope, getRoom, putBlob } from '../../test/relayClient';
import { startRelayProcess } from '../../test/relayProcess';
import { openUpload } from '../../test/streamingUpload';

const member = createMember();
const otherMember = createMember(member.roomId);
const storedEnvelope = createEnvelope(1);

let relay;
beforeAll(async () => {
  relay = await startRelayProcess();
  await putBlob(relay, member, storedEnvelope);
  await putBlob(relay, otherMember);
});
afterAll(() => relay.stop());

describe.each([
  ["another member's token", `Bearer ${otherMember.token}`],
  ['the member id as the token', `Bearer ${member.memberId}`],
  ['both ids as the token', `Bearer ${member.roomId}${member.memberId}`],
  ['a truncated token', `Bearer ${member.token.slice(0, -2)}`],
  ['a token with a suffix', `Bearer ${member.token}zz`],
  ['an upper-case token', `Bearer ${member.token.toUpperCase()}`],
  ['another scheme', `Basic ${member.token}`],
  ['no scheme', member.token],
  ['no token', 'Bearer'],
  ['an empty header', ''],
])('with %s', (_name, authorization) => {
  it('answers 401 to an upload and keeps the blob', async () => {
    await putBlob(relay, member, createEnvelope(2)).set('Authorization', authorization).expect(401);
    expect(await fetchEnvelope(relay, member)).toEqual(storedEnvelope);
  });

  it('answers 401 to a delete and keeps the blob', async () => {
    await deleteBlob(relay, member).set('Authorization', authorization).expect(401);
    expect(await fetchEnvelope(relay, member)).toEqual(storedEnvelope);
  });
});

it.each(['put', 'delete'])('answers 401 to a %s with no Authorization header', async (method) => {
  const response = await request(relay.url)[method](getMemberPath(member));
  expect(response).toMatchObject({ status: 401, headers: { 'www-authenticate': 'Bearer' } });
});

it('answers 401 to a member id and token from another room', async () => {
  await putBlob(relay, { ...member, roomId: createRoomId() }).expect(401);
});

it('answers 401 before the body is sent', async () => {
  const upload = openUpload(relay, { ...member, token: otherMember.token });
  expect(await upload.status).toBe(401);
  upload.request.destroy();
});

it('accepts the scheme in any letter case', async () => {
  const newcomer = createMember();
  await putBlob(relay, newcomer).set('Authorization', `bearer ${newcomer.token}`).expect(204);
});

describe.each([
  ['too short', 'ab'.repeat(15)],
  ['too long', 'ab'.repeat(17)],
  ['very long', 'ab'.repeat(4000)],
  ['upper case', 'AB'.repeat(16)],
  ['not hex', 'zz'.repeat(16)],
  ['followed by a line break', `${'ab'.repeat(16)}%0A`],
  ['a NUL byte', '%00'],
  ['malformed percent-encoding', '%E0%A4%A'],
])('an id that is %s', (_name, id) => {
  it('gets 400 as a room id', async () => {
    await getRoom(relay, id).expect(400);
    await putBlob(relay, { ...member, roomId: id }).expect(400);
    await deleteBlob(relay, { ...member, roomId: id }).expect(400);
  });

  it('gets 400 as a member id', async () => {
    await putBlob(relay, { ...member, memberId: id }).expect(400);
    await deleteBlob(relay, { ...member, memberId: id }).expect(400);
  });
});

it('answers 4xx when one part of a write is arbitrary text', async () => {
  const pathSegment = fc.string({ unit: 'binary', minLength: 1 }).map(encodeURIComponent);
  const replacement = fc.oneof(
    fc.record({ roomId: pathSegment }),
    fc.record({ memberId: pathSegment }),
    fc.record({ token: fc.string() }),
  );
  await fc.assert(
    fc.asyncProperty(fc.constantFrom(putBlob, deleteBlob), replacement, async (sendWrite, part) => {
      const { status } = await sendWrite(relay, { ...member, ...part });
      expect([400, 401, 404]).toContain(status);
    }),
    { seed: 20270108, numRuns: 200 },
  );
});
