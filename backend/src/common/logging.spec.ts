/** What the relay writes to its logs. */
import { DrizzleQueryError } from 'drizzle-orm';
import { createEnvelope, createMember, KIB } from '../../test/members';
import { deleteBlob, getRoom, putBlob } from '../../test/relayClient';
import { startRelayProcess } from '../../test/relayProcess';
import { queryDatabase } from '../../test/testDatabase';
import { getErrorCode, getStackFrames } from './logging';

describe('the output after successful, refused and failed requests', () => {
  const FORWARDED_ADDRESS = '203.0.113.77';
  const BODY_TEXT = 'private!';
  const member = createMember();
  let relay;

  function uploadEnvelope(uploader, sequence, size = 4 * KIB) {
    const envelope = createEnvelope(sequence, size).fill(BODY_TEXT, 9);
    return putBlob(relay, uploader, envelope).set('X-Forwarded-For', FORWARDED_ADDRESS);
  }

  beforeAll(async () => {
    relay = await startRelayProcess({ TRUST_PROXY: '1', RATE_LIMIT_PER_MINUTE: '6' });
    await uploadEnvelope(member, 1).expect(204);
    await uploadEnvelope(member, 1).expect(409);
    await uploadEnvelope(member, 2, 256 * KIB).expect(413);
    await uploadEnvelope({ ...member, token: `${member.token}00` }, 2).expect(401);
    await getRoom(relay, member.roomId).expect(200);
    await getRoom(relay, `${member.roomId}%E0%A4%A`).expect(400);
    await getRoom(relay, `${member.roomId}/unknown`).expect(404);
    // PostgreSQL quotes the failing row in this error, and Drizzle quotes the parameters.
    await queryDatabase(relay.databaseUrl, 'alter table room_members add check (sequence < 2)');
    await uploadEnvelope(member, 2).expect(503);
    await deleteBlob(relay, member).expect(204);
    await uploadEnvelope(member, 3).expect(410);
    await uploadEnvelope(member, 4).expect(429);
    await relay.terminate();
  });
  afterAll(() => relay.stop());

  it.each([
    ['room id', member.roomId.slice(0, 16)],
    ['member id', member.memberId.slice(0, 16)],
    ['token', member.token.slice(0, 16)],
    ['body as text', BODY_TEXT],
    ['body as hex', Buffer.from(BODY_TEXT).toString('hex')],
    ['forwarded address', FORWARDED_ADDRESS],
    ['socket address', '127.0.0.1'],
  ])('holds no %s', (_name, value) => {
    expect(relay.getOutput()).not.toContain(value);
  });

  it('is JSON lines for the start, the SQLSTATE of the failure and the shutdown', () => {
    const lines = relay
      .getOutput()
      .trim()
      .split('\n')
      .map((line) => JSON.parse(line));
    const messages = lines.map(({ message }) => message);
    expect(messages.slice(-3)).toEqual([
      expect.stringMatching(/^Listening on port \d+$/),
      'Database unavailable (23514)',
      'Shutting down after the requests under way',
    ]);
  });
});

describe('an unexpected error', () => {
  const error = new DrizzleQueryError('select $1', ['x\n    at private'], new TypeError('private'));

  it('is named by its root cause', () => {
    expect(getErrorCode(error)).toBe('TypeError');
  });

  it('has its stack logged without any line of its message', () => {
    const stack = getStackFrames(error).join('\n');
    expect(stack).toContain('logging.spec.ts');
    expect(stack).not.toContain('private');
  });
});
