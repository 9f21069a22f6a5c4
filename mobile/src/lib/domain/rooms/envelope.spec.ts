/** Envelopes against values made with libsodium, and against tampering. */
import { hexToBytes } from '@noble/hashes/utils.js';
import { base64 } from '@scure/base';
import fc from 'fast-check';
import vectors from '@/test/fixtures/room-vectors.json';
import { getNextSequence, openEnvelope, readSequence, sealEnvelope } from './envelope';
import { sealSchedule, toSchedule } from './payload';

function getContext({ kind, roomKey, roomId, memberId }) {
  return { kind, roomKey: hexToBytes(roomKey), roomId, memberId };
}

const [friend, partner] = vectors;
const CONTEXT = getContext(friend);
const HEADER = { sequence: 1, nonce: new Uint8Array(24) };

describe.each(vectors)('the $kind vector', (vector) => {
  test('is sealed byte for byte', () => {
    const schedule = toSchedule(JSON.parse(vector.plaintext));
    const header = { sequence: vector.seq, nonce: hexToBytes(vector.nonce) };
    expect(base64.encode(sealSchedule(schedule, getContext(vector), header))).toBe(vector.envelope);
  });

  test('opens to its plaintext and trailing spaces', () => {
    const plaintext = openEnvelope(base64.decode(vector.envelope), getContext(vector));
    expect(new TextDecoder().decode(plaintext).replace(/ +$/, '')).toBe(vector.plaintext);
  });
});

test.each([
  [0, 4096],
  [4047, 4096],
  [4048, 8192],
  [65_488, 131_072],
  [131_023, 131_072],
])('pads %i bytes to an envelope of %i', (byteCount, size) => {
  expect(sealEnvelope(new Uint8Array(byteCount), CONTEXT, HEADER)).toHaveLength(size);
});

test('refuses to seal more than the largest envelope holds', () => {
  expect(() => sealEnvelope(new Uint8Array(131_024), CONTEXT, HEADER)).toThrow('exceeds 131023');
});

test('any flipped byte is refused', () => {
  const envelope = base64.decode(friend.envelope);
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 255 }), (mask) => {
      const acceptedIndexes = [...envelope.keys()].filter((index) =>
        openEnvelope(envelope.with(index, envelope[index] ^ mask), CONTEXT),
      );
      expect(acceptedIndexes).toEqual([]);
    }),
    { seed: 2, numRuns: 4 },
  );
});

test.each(['roomKey', 'roomId', 'memberId'])('does not open with another %s', (field) => {
  const context = { ...CONTEXT, [field]: getContext(partner)[field] };
  expect(openEnvelope(base64.decode(friend.envelope), context)).toBeNull();
});

test.each([0, 8, 49, 4095])('does not open when cut to %i bytes', (byteCount) => {
  expect(openEnvelope(base64.decode(friend.envelope).slice(0, byteCount), CONTEXT)).toBeNull();
});

test.each([
  [2 ** 53 - 1, 2 ** 53 - 1],
  [2 ** 53, null],
])('reads the sequence number %d as %p', (sequence, expected) => {
  const envelope = sealEnvelope(new Uint8Array(0), CONTEXT, { ...HEADER, sequence });
  expect(readSequence(envelope)).toBe(expected);
});

test.each([
  ['the time', 5, 1000, 1000],
  ['the last one plus 1 when the clock is behind', 2000, 1000, 2001],
])('the next sequence number is %s', (_name, lastSequence, now, expected) => {
  expect(getNextSequence(lastSequence, now)).toBe(expected);
});
