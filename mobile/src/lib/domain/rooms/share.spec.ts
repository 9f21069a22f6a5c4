/** Which entries become blocks. */
import fc from 'fast-check';
import { addDays } from '@/lib/domain/days';
import { buildEntry } from '@/test/builders';
import { buildBlock, buildRoom, NOW, toSeoulInstant } from '@/test/roomBuilders';
import { buildShare } from './share';
import { toBusyInterval } from './shareRows';

function listBlocks(drafts, { room = {}, busyHours = null, now = NOW } = {}) {
  const entries = drafts.map(buildEntry);
  return buildShare({ room: buildRoom(room), entries, busyHours, now }).schedule.blocks;
}

test.each([
  ['has no end', { startMin: 900 }, '01-11 15:00', '01-11 16:00'],
  ['is under way', { startMin: 570, endMin: 601 }, '01-11 09:30', '01-11 10:01'],
  ['ends on the next day', { startMin: 1380, endMin: 1500 }, '01-11 23:00', '01-12 01:00'],
  ['is already ticked', { startMin: 900, done: true }, '01-11 15:00', '01-11 16:00'],
  [
    'began yesterday',
    { date: '2027-01-10', startMin: 1320, endMin: 2100 },
    '01-10 22:00',
    '01-11 11:00',
  ],
  ['starts just before until', { date: '2027-02-08', startMin: 599 }, '02-08 09:59', '02-08 10:59'],
])('sends an entry that %s', (_name, draft, start, end) => {
  expect(listBlocks([draft])).toEqual([buildBlock(start, end)]);
});

test.each([
  ['is all-day', {}],
  ['is excluded', { startMin: 900, excludedFromShare: true }],
  ['ends now', { startMin: 540, endMin: 600 }],
  ['starts at until', { date: '2027-02-08', startMin: 600 }],
])('does not send an entry that %s', (_name, draft) => {
  expect(listBlocks([draft])).toEqual([]);
});

test('overlapping entries stay separate blocks, in order of time', () => {
  expect(listBlocks([{ startMin: 930 }, { startMin: 900 }, { startMin: 900 }])).toEqual([
    buildBlock('01-11 15:00', '01-11 16:00'),
    buildBlock('01-11 15:00', '01-11 16:00'),
    buildBlock('01-11 15:30', '01-11 16:30'),
  ]);
});

test('a partner room gets the title', () => {
  expect(listBlocks([{ text: '병원', startMin: 900 }], { room: { kind: 'partner' } })).toEqual([
    buildBlock('01-11 15:00', '01-11 16:00', '병원'),
  ]);
});

test('a clock set back does not send what had ended at the last Confirm', () => {
  const options = { room: { confirmedAt: NOW }, now: toSeoulInstant('01-04 10:00') };
  expect(listBlocks([{ date: '2027-01-06', startMin: 900 }], options)).toEqual([]);
});

describe('usual busy hours', () => {
  const busyHours = { weekdays: [3], startMin: 540, endMin: 1080, skippedDates: ['2027-01-20'] };

  test('give one untitled block for each day that is not skipped', () => {
    expect(listBlocks([], { room: { kind: 'partner' }, busyHours })).toEqual([
      buildBlock('01-13 09:00', '01-13 18:00'),
      buildBlock('01-27 09:00', '01-27 18:00'),
      buildBlock('02-03 09:00', '02-03 18:00'),
    ]);
  });

  test('include a night shift that began yesterday', () => {
    const nightShift = { weekdays: [0], startMin: 1320, endMin: 2100, skippedDates: [] };
    const [firstBlock] = listBlocks([], { busyHours: nightShift });
    expect(firstBlock).toEqual(buildBlock('01-10 22:00', '01-11 11:00'));
  });
});

test.each([
  ['America/New_York', '2027-03-14'],
  ['America/New_York', '2027-11-07'],
  ['America/Santiago', '2027-09-05'],
  ['Australia/Lord_Howe', '2027-10-03'],
])('a block always ends after it starts in %s around %s', (zone, transitionDay) => {
  setTimeZone(zone);
  const dates = fc.constantFrom(addDays(transitionDay, -1), transitionDay);
  const startMinutes = fc.oneof(fc.nat(240), fc.integer({ min: 1320, max: 1439 }));
  fc.assert(
    fc.property(dates, startMinutes, fc.integer({ min: 1, max: 240 }), (date, startMin, length) => {
      const { start, end } = toBusyInterval(date, startMin, startMin + length);
      expect(end).toBeGreaterThan(start);
    }),
    { seed: 3, numRuns: 500 },
  );
});
