/** Payloads from other phones are validated and bounded. */
import { decodePayload, toSchedule } from './payload';

const BLOCK = { start: '2027-01-12T03:00:00Z', end: '2027-01-12T05:00:00Z' };
const PAYLOAD = {
  room: 'Book club',
  label: 'Mina',
  publishedAt: '2027-01-11T00:00:00Z',
  until: '2027-02-08T00:00:00Z',
  blocks: [BLOCK],
};

const encodeText = (text) => new TextEncoder().encode(text);
const encodeFields = (fields) => encodeText(JSON.stringify({ ...PAYLOAD, ...fields }));

test('a reader of a friend room drops a title that arrives', () => {
  const plaintext = encodeFields({ blocks: [{ ...BLOCK, title: 'Clinic' }] });
  expect(decodePayload(plaintext, 'friend')).toEqual(PAYLOAD);
});

test('a reader of a partner room keeps the longest title an entry can have', () => {
  const blocks = [{ ...BLOCK, title: '🎂'.repeat(500) }];
  expect(decodePayload(encodeFields({ blocks }), 'partner').blocks).toEqual(blocks);
});

test('unknown fields from a later release are ignored', () => {
  expect(decodePayload(encodeFields({ colour: 'blue' }), 'friend')).toEqual(PAYLOAD);
});

test.each([
  ['no blocks', { blocks: undefined }],
  ['a null block', { blocks: [null] }],
  ['a numeric label', { label: 7 }],
  ['an overlong label', { label: 'x'.repeat(201) }],
  ['an overlong room name', { room: 'x'.repeat(201) }],
  ['an overlong title', { blocks: [{ ...BLOCK, title: 'x'.repeat(1001) }] }],
  ['an object as a title', { blocks: [{ ...BLOCK, title: {} }] }],
  ['a block that ends before it starts', { blocks: [{ start: BLOCK.end, end: BLOCK.start }] }],
  ['a time with no zone', { blocks: [{ ...BLOCK, start: '2027-01-12T03:00:00' }] }],
  ['a date that does not exist', { until: '2027-02-30T00:00:00Z' }],
  ['a six-digit year', { until: '+275760-09-13T00:00:00Z' }],
  ['until before publishedAt', { until: '2027-01-10T00:00:00Z' }],
  ['a string for retired', { retired: 'yes' }],
])('refuses a payload with %s', (_name, fields) => {
  expect(decodePayload(encodeFields(fields), 'partner')).toBeNull();
});

test.each([
  ['only padding', encodeText('    ')],
  ['HTML', encodeText('<html></html>')],
  ['JSON null', encodeText('null')],
  ['60,000 nested arrays', encodeText('['.repeat(60_000) + ']'.repeat(60_000))],
  ['invalid UTF-8', encodeFields({}).with(10, 0xff)],
])('refuses a plaintext of %s', (_name, plaintext) => {
  expect(decodePayload(plaintext, 'partner')).toBeNull();
});

test('an until beyond 28 days is cut back, so that unlisted time is not called free', () => {
  const { until } = toSchedule({ ...PAYLOAD, until: '2099-01-01T00:00:00Z' });
  expect(until).toBe(Date.parse(PAYLOAD.until));
});

test('a label loses its line breaks, control characters and direction overrides', () => {
  expect(toSchedule({ ...PAYLOAD, label: ' \u202EMina\n\n\u0000Kim ' }).label).toBe('Mina Kim');
});
