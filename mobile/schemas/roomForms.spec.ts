/** The rules of View Together's forms. */
import { busyHoursSchema, createRoomFormSchema } from './roomForms';

const FORM = { kind: 'friend', name: 'Book club', label: 'Mina' };
const BUSY_HOURS = { weekdays: [1], startMin: 1320, endMin: 1800, skippedDates: ['2027-01-11'] };

const listMessages = (result) => result.error?.issues.map((issue) => issue.message);

test('a pasted name is trimmed, composed and put on one line', () => {
  const name = ' 오랜\n친구들 '.normalize('NFD');
  expect(createRoomFormSchema.parse({ ...FORM, name }).name).toBe('오랜 친구들');
});

test.each([
  [{ name: ' \u200B ' }, ['nameRequired']],
  [{ name: 'x'.repeat(41) }, ['nameTooLong']],
  [{ label: '\u3164' }, ['labelRequired']],
  [{ label: '가'.repeat(21) }, ['labelTooLong']],
  [{ label: '🐱'.repeat(20) }, undefined],
])('a room form with %j gives %j', (fields, messages) => {
  expect(listMessages(createRoomFormSchema.safeParse({ ...FORM, ...fields }))).toEqual(messages);
});

test.each([
  [{}, undefined],
  [{ weekdays: [] }, ['weekdayRequired']],
  [{ endMin: 1320 }, ['endBeforeStart']],
  [{ skippedDates: ['2027-02-30'] }, ['invalidDate']],
])('a night shift with %j gives %j', (fields, messages) => {
  expect(listMessages(busyHoursSchema.safeParse({ ...BUSY_HOURS, ...fields }))).toEqual(messages);
});
