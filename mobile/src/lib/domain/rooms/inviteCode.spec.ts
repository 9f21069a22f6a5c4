/** Invite codes as people paste them. */
import { hexToBytes } from '@noble/hashes/utils.js';
import fc from 'fast-check';
import vectors from '@/test/fixtures/room-vectors.json';
import { formatInviteCode, parseInviteCode } from './inviteCode';

const [friend, partner] = vectors;
const CODE = friend.invite;
const INVITE = { kind: 'friend', roomKey: hexToBytes(friend.roomKey) };

test.each(vectors)('formats the $kind vector', ({ kind, roomKey, invite }) => {
  expect(formatInviteCode({ kind, roomKey: hexToBytes(roomKey) })).toBe(invite);
});

test('any invite survives formatting and parsing', () => {
  const invites = fc.record({
    kind: fc.constantFrom('friend', 'partner'),
    roomKey: fc.uint8Array({ minLength: 32, maxLength: 32 }),
  });
  fc.assert(
    fc.property(invites, (invite) => {
      expect(parseInviteCode(formatInviteCode(invite))).toEqual(invite);
    }),
    { seed: 1 },
  );
});

test.each([
  ['lower case', CODE.toLowerCase()],
  ['spaces for dashes', CODE.replaceAll('-', ' ')],
  ['no dashes', CODE.replaceAll('-', '')],
  ['en dashes', CODE.replaceAll('-', '–')],
  ['line breaks inside groups', CODE.replace(/.{10}/g, '$&\r\n')],
  ['quoted lines', CODE.replace(/.{20}/g, '$&\n> ')],
  ['zero-width spaces', CODE.replaceAll('-', '-\u200B')],
  ['full-width letters', CODE.replace('GALPI', 'ＧＡＬＰＩ')],
  ['O for 0 and l for 1', CODE.replaceAll('0', 'O').replaceAll('1', 'l')],
  ['an English message', `Get Galpi and join us on Galpi: ${CODE} see you at 7`],
  ['a Korean message', `[민아] [오후 3:12] 갈피 초대 코드예요${CODE}로 들어와!`],
  ['the same code twice', `${CODE}\n${CODE}`],
  ['a damaged copy before it', `${CODE.slice(0, 30)}... sorry: ${CODE}`],
])('finds a code with %s', (_name, text) => {
  expect(parseInviteCode(text)).toEqual(INVITE);
});

test.each([
  ['an empty text', '', 'noCode'],
  ['a sentence about the app', 'Do you have Galpi installed already? See you at 7', 'noCode'],
  ['another QR code', 'https://example.com/menu', 'noCode'],
  ['a code cut short', CODE.slice(0, -1), 'damagedCode'],
  ['a missing group', CODE.replace('-1450P30D', ''), 'damagedCode'],
  ['a letter outside the alphabet', CODE.replace('P30D', 'U30D'), 'damagedCode'],
  ['a changed kind', CODE.replace('GALPI-04', 'GALPI-08'), 'damagedCode'],
  ['two different codes', `${CODE} or ${partner.invite}`, 'multipleCodes'],
])('refuses %s', (_name, text, problem) => {
  expect(parseInviteCode(text)).toEqual({ problem });
});

test('refuses a typo in any one character', () => {
  const digits = CODE.slice('GALPI'.length).replaceAll('-', '');
  for (let index = 0; index < digits.length; index += 1) {
    const typo = digits[index] === '7' ? '8' : '7';
    const text = `GALPI-${digits.slice(0, index)}${typo}${digits.slice(index + 1)}`;
    expect(parseInviteCode(text)).toEqual({ problem: 'damagedCode' });
  }
});
