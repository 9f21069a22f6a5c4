/** Ids against values made with libsodium. */
import { hexToBytes } from '@noble/hashes/utils.js';
import vectors from '@/test/fixtures/room-vectors.json';
import { deriveMemberId, deriveRoomId } from './keys';

test.each(vectors)('derives the room id of the $kind vector', ({ kind, roomKey, roomId }) => {
  expect(deriveRoomId({ kind, roomKey: hexToBytes(roomKey) })).toBe(roomId);
});

test.each(vectors)('derives the member id of the $kind vector', (vector) => {
  expect(deriveMemberId(vector.roomId, hexToBytes(vector.memberSecret))).toBe(vector.memberId);
});

test('the key of a friend room leads to another room when it is called a partner room', () => {
  const [friend] = vectors;
  const roomKey = hexToBytes(friend.roomKey);
  expect(deriveRoomId({ kind: 'partner', roomKey })).not.toBe(friend.roomId);
});
