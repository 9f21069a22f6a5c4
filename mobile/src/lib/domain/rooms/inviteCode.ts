/** Writes an invite code, and finds one in pasted or scanned text. */
import { equalBytes } from '@noble/ciphers/utils.js';
import { concatBytes } from '@noble/hashes/utils.js';
import { base32crockford } from '@scure/base';
import {
  deriveInviteChecksum,
  KIND_BYTES,
  SECRET_BYTES,
  serializeInvite,
  type Invite,
} from './keys';
import { ROOM_KINDS } from './room';

const GROUP_PATTERN = /.{8}/g;
const SEPARATOR_PATTERN = /[^0-9A-Z]/g;
// A lookahead, so that the app's name earlier in a message does not consume the code after it.
const CANDIDATE_PATTERN = /GALPI(?=([0-9A-TV-Z]{56}))/g;
// A first group with a digit in it tells a damaged code from a sentence about Galpi.
const CODE_START_PATTERN = /GALPI[^0-9A-Z]*(?=[A-Z]{0,7}\d)[0-9A-Z]{4}/;

export type InviteCodeProblem = 'noCode' | 'damagedCode' | 'multipleCodes';

export function formatInviteCode(invite: Invite): string {
  const bytes = concatBytes(serializeInvite(invite), deriveInviteChecksum(invite));
  return `GALPI${base32crockford.encode(bytes).replace(GROUP_PATTERN, '-$&')}`;
}

function decodeInvite(digits: string): Invite | null {
  const bytes = base32crockford.decode(digits);
  const kind = ROOM_KINDS.find((candidate) => KIND_BYTES[candidate] === bytes[0]);
  if (!kind) return null;
  const invite = { kind, roomKey: bytes.slice(1, 1 + SECRET_BYTES) };
  return equalBytes(deriveInviteChecksum(invite), bytes.subarray(1 + SECRET_BYTES)) ? invite : null;
}

/** Ignores letter case, surrounding text and whatever separates the code's characters. */
export function parseInviteCode(text: string): Invite | { problem: InviteCodeProblem } {
  const upperCaseText = text.normalize('NFKC').toUpperCase();
  const candidates = upperCaseText.replace(SEPARATOR_PATTERN, '').matchAll(CANDIDATE_PATTERN);
  const [invite, ...others] = [...candidates].flatMap(
    ([, digits = '']) => decodeInvite(digits) ?? [],
  );
  if (!invite)
    return { problem: CODE_START_PATTERN.test(upperCaseText) ? 'damagedCode' : 'noCode' };
  const isAmbiguous = others.some(({ roomKey }) => !equalBytes(roomKey, invite.roomKey));
  return isAmbiguous ? { problem: 'multipleCodes' } : invite;
}
