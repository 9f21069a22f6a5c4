/** The encrypted, padded container of one member's payload. See docs/protocol.md. */
import { xchacha20poly1305 } from '@noble/ciphers/chacha.js';
import { concatBytes, hexToBytes } from '@noble/hashes/utils.js';

const VERSION = 0x01;
const SEQUENCE_OFFSET = 1;
const NONCE_OFFSET = 9;
export const NONCE_BYTES = 24;
const CIPHERTEXT_OFFSET = NONCE_OFFSET + NONCE_BYTES;
const TAG_BYTES = 16;
const OVERHEAD_BYTES = CIPHERTEXT_OFFSET + TAG_BYTES;
const PADDING_BYTE = 0x20;

const ENVELOPE_SIZES = [4, 8, 16, 32, 64, 128].map((kibibytes) => kibibytes * 1024);
export const MAX_ENVELOPE_BYTES = Math.max(...ENVELOPE_SIZES);
export const MAX_PLAINTEXT_BYTES = MAX_ENVELOPE_BYTES - OVERHEAD_BYTES;

/** An envelope opens only with the key, room and member that it was sealed for. */
export interface EnvelopeContext {
  roomKey: Uint8Array;
  roomId: string;
  memberId: string;
}

export interface EnvelopeHeader {
  sequence: number;
  nonce: Uint8Array;
}

export function getNextSequence(lastSequence: number, now: number): number {
  return Math.max(lastSequence + 1, Math.floor(now));
}

function createCipher(envelope: Uint8Array, { roomKey, roomId, memberId }: EnvelopeContext) {
  const nonce = envelope.slice(NONCE_OFFSET, CIPHERTEXT_OFFSET);
  const additionalData = concatBytes(
    envelope.subarray(0, NONCE_OFFSET),
    hexToBytes(roomId),
    hexToBytes(memberId),
  );
  return xchacha20poly1305(roomKey, nonce, additionalData);
}

export function sealEnvelope(
  plaintext: Uint8Array,
  context: EnvelopeContext,
  { sequence, nonce }: EnvelopeHeader,
): Uint8Array {
  const size = ENVELOPE_SIZES.find((candidate) => candidate >= plaintext.length + OVERHEAD_BYTES);
  if (size === undefined) {
    throw new RangeError(`Plaintext of ${plaintext.length} bytes exceeds ${MAX_PLAINTEXT_BYTES}`);
  }
  const paddedPlaintext = new Uint8Array(size - OVERHEAD_BYTES).fill(PADDING_BYTE);
  paddedPlaintext.set(plaintext);

  const envelope = new Uint8Array(size);
  envelope[0] = VERSION;
  new DataView(envelope.buffer).setBigUint64(SEQUENCE_OFFSET, BigInt(sequence));
  envelope.set(nonce, NONCE_OFFSET);
  envelope.set(createCipher(envelope, context).encrypt(paddedPlaintext), CIPHERTEXT_OFFSET);
  return envelope;
}

export function hasValidSize(envelope: Uint8Array): boolean {
  return ENVELOPE_SIZES.includes(envelope.length);
}

/** Reads the first 9 bytes only, unauthenticated. Null for an invalid version or number. */
export function readSequence(envelope: Uint8Array): number | null {
  if (envelope.length < NONCE_OFFSET || envelope[0] !== VERSION) return null;
  const view = new DataView(envelope.buffer, envelope.byteOffset);
  const sequence = Number(view.getBigUint64(SEQUENCE_OFFSET));
  return Number.isSafeInteger(sequence) ? sequence : null;
}

/** The padded plaintext, or null when the envelope is malformed or fails authentication. */
export function openEnvelope(envelope: Uint8Array, context: EnvelopeContext): Uint8Array | null {
  if (!hasValidSize(envelope) || readSequence(envelope) === null) return null;
  const cipher = createCipher(envelope, context);
  try {
    // Copied to offset 0: the cipher processes aligned input by words instead of by bytes.
    return cipher.decrypt(envelope.slice(CIPHERTEXT_OFFSET));
  } catch {
    return null;
  }
}
