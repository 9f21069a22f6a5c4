/** A member's envelope as the relay serves it. */
import { base64 } from '@scure/base';
import { openEnvelope, readSequence, type EnvelopeContext } from './envelope';

/** Encodes the version byte and the sequence number. */
const BASE64_HEADER_LENGTH = 12;

export interface MemberBlob {
  memberId: string;
  /** Base64, decoded on demand: most blobs of a fetch are unchanged. */
  ciphertext: string;
}

function decodeBase64(text: string): Uint8Array | null {
  try {
    return base64.decode(text);
  } catch {
    return null;
  }
}

/** The sequence number, not yet authenticated; null for an invalid header. */
export function readBlobSequence({ ciphertext }: MemberBlob): number | null {
  const header = decodeBase64(ciphertext.slice(0, BASE64_HEADER_LENGTH));
  return header && readSequence(header);
}

/** The padded plaintext, or null when the blob is malformed or fails authentication. */
export function openBlob(
  { memberId, ciphertext }: MemberBlob,
  { roomKey, roomId }: Omit<EnvelopeContext, 'memberId'>,
): Uint8Array | null {
  const envelope = decodeBase64(ciphertext);
  return envelope && openEnvelope(envelope, { roomKey, roomId, memberId });
}
