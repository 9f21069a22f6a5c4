/** Free slots against worked cases and a brute-force answer. */
import fc from 'fast-check';
import { listDays, MINUTE_MS, toInstant } from '@/lib/domain/days';
import { readJsonLines } from '@/test/readFixture';
import { findFreeSlots } from './freeSlots';
import { formatTimeRange } from './timeLabels';

const toClockSlot = ({ date, startMin, endMin }) => ({ date, startMin, endMin });

test.each(readJsonLines('free-slots.jsonl'))('$name', (row) => {
  setTimeZone(row.zone);
  const members = row.members.map(({ until, blocks }) => ({
    until: Date.parse(until),
    blocks: blocks.map(({ start, end }) => ({ start: Date.parse(start), end: Date.parse(end) })),
  }));

  const slots = findFreeSlots(members, {
    weekStart: row.week,
    window: { startMin: row.window[0], endMin: row.window[1] },
    minLengthMin: row.minLength,
    now: Date.parse(row.now),
  });

  expect(
    slots.map((slot) => ({ ...toClockSlot(slot), label: formatTimeRange(slot, 'en') })),
  ).toEqual(row.slots);
});

/** Tests each half hour against every block, and joins the free ones. */
function findSlotsByBruteForce(members, { weekStart, window, minLengthMin, now }) {
  const slots = [];
  for (const date of listDays(weekStart, 7)) {
    for (let minute = window.startMin; minute < window.endMin; minute += 30) {
      const [start, end] = [toInstant(date, minute), toInstant(date, minute + 30)];
      const isBusy = (block) => Math.max(block.start, start) < Math.min(block.end, end);
      const isFree = members.every(({ until, blocks }) => end <= until && !blocks.some(isBusy));
      if (start < now || !isFree) continue;
      const lastSlot = slots.at(-1);
      if (lastSlot?.date === date && lastSlot.endMin === minute) lastSlot.endMin += 30;
      else slots.push({ date, startMin: minute, endMin: minute + 30 });
    }
  }
  return slots.filter(({ startMin, endMin }) => endMin - startMin >= minLengthMin);
}

test.each([
  ['Asia/Seoul', '2027-01-11', 0],
  ['Asia/Kathmandu', '2027-01-11', 0],
  ['America/New_York', '2027-03-08', 180],
  ['America/New_York', '2027-11-01', 120],
])('free slots equal a brute-force answer in %s, week of %s', (zone, weekStart, earliestMin) => {
  setTimeZone(zone);
  const generateInstants = (minDay, maxDay) =>
    fc
      .tuple(fc.integer({ min: minDay * 288, max: maxDay * 288 }), fc.constantFrom(0, 0, 1000))
      .map(([step, offsetMs]) => toInstant(weekStart, step * 5) + offsetMs);
  const blocks = fc
    .tuple(generateInstants(-1, 8), fc.nat(120))
    .map(([start, stepCount]) => ({ start, end: start + stepCount * 5 * MINUTE_MS }));
  const members = fc.array(
    fc.record({ until: generateInstants(3, 20), blocks: fc.array(blocks) }),
    {
      minLength: 1,
      maxLength: 5,
    },
  );
  const queries = fc.record({
    weekStart: fc.constant(weekStart),
    window: fc.record({
      startMin: fc.nat(20).map((step) => earliestMin + step * 30),
      endMin: fc.nat(20).map((step) => 1440 - step * 30),
    }),
    minLengthMin: fc.constantFrom(30, 60, 120),
    now: generateInstants(-2, 4),
  });

  fc.assert(
    fc.property(members, queries, (room, query) => {
      expect(findFreeSlots(room, query).map(toClockSlot)).toEqual(
        findSlotsByBruteForce(room, query),
      );
    }),
    { seed: 4, numRuns: 200, unbiased: true },
  );
});

describe('in the night when New York changes its clocks', () => {
  function listSundayLabels(weekStart, window, minLengthMin, blocks = []) {
    setTimeZone('America/New_York');
    const now = toInstant(weekStart, 6 * 1440);
    const query = { weekStart, window, minLengthMin, now };
    const slots = findFreeSlots([{ until: Infinity, blocks }], query);
    return slots.map((slot) => formatTimeRange(slot, 'en'));
  }

  test('the skipped hour does not count toward the minimum length', () => {
    expect(listSundayLabels('2027-03-08', { startMin: 60, endMin: 180 }, 120)).toEqual([]);
  });

  test('a window that starts in the skipped hour starts when the clock jumps', () => {
    expect(listSundayLabels('2027-03-08', { startMin: 150, endMin: 300 }, 30)).toEqual(['3–5 am']);
  });

  test('a gap from 1:30 to the second 1:00 is not offered', () => {
    const blocks = [
      { start: Date.parse('2027-11-07T04:00:00Z'), end: Date.parse('2027-11-07T05:30:00Z') },
      { start: Date.parse('2027-11-07T06:00:00Z'), end: Date.parse('2027-11-07T09:00:00Z') },
    ];
    expect(listSundayLabels('2027-11-01', { startMin: 0, endMin: 240 }, 30, blocks)).toEqual([]);
  });
});
