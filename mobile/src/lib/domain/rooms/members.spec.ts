/** How a fetch updates the stored members. */
import { buildMember, buildSchedule, sealAsMember, toMemberBlob } from '@/test/roomBuilders';
import { openEnvelope } from './envelope';
import { deriveRoomId } from './keys';
import { findRoomName, listMemberUpdates } from './members';
import { encodePayload } from './payload';

// The real function, wrapped to count its calls.
jest.mock('./envelope', () => {
  const envelope = jest.requireActual('./envelope');
  return { ...envelope, openEnvelope: jest.fn(envelope.openEnvelope) };
});

const INVITE = { kind: 'friend', roomKey: new Uint8Array(32).fill(9) };
const ACCESS = { ...INVITE, roomId: deriveRoomId(INVITE) };

function buildBlob(memberIndex, sequence, label = 'Jun') {
  const plaintext = encodePayload(buildSchedule({ label }), INVITE.kind);
  return toMemberBlob(sealAsMember(INVITE, plaintext, { memberIndex, sequence }));
}

function corruptBlob({ memberId, ciphertext }) {
  return {
    memberId,
    ciphertext: ciphertext.slice(0, 100) + 'A'.repeat(40) + ciphertext.slice(140),
  };
}

/** The stored members after each list of blobs has been fetched in turn. */
function applyFetches(...fetches) {
  const members = new Map();
  for (const blobs of fetches) {
    const updates = listMemberUpdates([...members.values()], blobs, ACCESS);
    for (const member of updates) members.set(member.id, member);
  }
  return [...members.values()];
}

test('an unchanged blob is not decrypted again', () => {
  const unchangedBlob = buildBlob(1, 5);
  const changedBlob = buildBlob(2, 6);
  const members = applyFetches([unchangedBlob, buildBlob(2, 5)]);
  openEnvelope.mockClear();

  listMemberUpdates(members, [unchangedBlob, changedBlob], ACCESS);

  const openedIds = openEnvelope.mock.calls.map(([, context]) => context.memberId);
  expect(openedIds).toEqual([changedBlob.memberId]);
});

test('a blob older than the last one seen is ignored', () => {
  const [member] = applyFetches([buildBlob(1, 6, 'New')], [buildBlob(1, 5, 'Old')]);
  expect(member.header.label).toBe('New');
});

test('an old blob replayed after its member has gone shows no schedule', () => {
  const [member] = applyFetches([buildBlob(1, 6)], [], [buildBlob(1, 5)]);
  expect(member).toMatchObject({ header: null, blocks: [] });
});

test('a blob that was missing from one fetch is read again when it returns', () => {
  const blob = buildBlob(1, 6);
  const [member] = applyFetches([blob], [], [blob]);
  expect(member).toMatchObject({ isPresent: true, header: { label: 'Jun' } });
});

test.each([
  ['fails authentication', corruptBlob(buildBlob(1, 6))],
  ['is not base64', { ...buildBlob(1, 6), ciphertext: '<html>' }],
  ['is empty', { ...buildBlob(1, 6), ciphertext: '' }],
  ['holds no payload', toMemberBlob(sealAsMember(INVITE, Uint8Array.of(1), { sequence: 6 }))],
])('a newer blob that %s makes its member unreadable', (_name, blob) => {
  const [member] = applyFetches([buildBlob(1, 5)], [blob]);
  expect(member).toMatchObject({ isPresent: true, header: null });
});

test('a forged high sequence number does not block the member’s later blobs', () => {
  const forgedBlob = corruptBlob(buildBlob(1, 2 ** 52));
  const [member] = applyFetches([buildBlob(1, 5)], [forgedBlob], [buildBlob(1, 6, 'New')]);
  expect(member.header.label).toBe('New');
});

test('members keep their colour when one leaves, and a newcomer takes the free one', () => {
  const stayingBlob = buildBlob(2, 1, 'Sora');
  const members = applyFetches(
    [buildBlob(1, 1), stayingBlob],
    [stayingBlob, buildBlob(3, 1, 'Hana')],
  );
  expect(members.filter((member) => member.isPresent)).toMatchObject([
    { header: { label: 'Sora' }, colorIndex: 2 },
    { header: { label: 'Hana' }, colorIndex: 1 },
  ]);
});

test('the room’s name is the one that most members send', () => {
  const members = ['Renamed', 'Book club', 'Book club'].map((room, index) =>
    buildMember(index, { room }),
  );
  expect(findRoomName(members)).toBe('Book club');
});
