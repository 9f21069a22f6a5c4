/** One day of the overlay. */
import { buildBlock, toSeoulInstant } from '@/test/roomBuilders';
import { layOutDay } from './dayLayout';

const WINDOW = { startMin: 540, endMin: 1320 };
const JUN = { id: 'jun', isCounted: true };
const SORA = { id: 'sora', isCounted: true };

function layOutTuesday(...members) {
  const defaults = { member: JUN, until: Infinity, blocks: [] };
  const availabilities = members.map((fields) => ({ ...defaults, ...fields }));
  return layOutDay(availabilities, '2027-01-12', WINDOW);
}

test('a block from the night before is listed from midnight and drawn from the window’s start', () => {
  const day = layOutTuesday({ blocks: [buildBlock('01-11 22:00', '01-12 10:00', 'Night shift')] });
  expect(day.blocks).toEqual([{ member: JUN, title: 'Night shift', startMin: 0, endMin: 600 }]);
  expect(day.lanes[0].bars).toEqual([{ startMin: 540, endMin: 600 }]);
});

test('overlapping blocks form one bar, and touching ones stay apart', () => {
  const blocks = [
    buildBlock('01-12 14:00', '01-12 15:00'),
    buildBlock('01-12 10:00', '01-12 14:00'),
    buildBlock('01-12 11:00', '01-12 12:00'),
  ];
  expect(layOutTuesday({ blocks }).lanes[0].bars).toEqual([
    { startMin: 600, endMin: 840 },
    { startMin: 840, endMin: 900 },
  ]);
});

test('two thousand blocks on one day are drawn as their busy stretches', () => {
  const noon = toSeoulInstant('01-12 12:00');
  const tinyBlocks = Array.from({ length: 2000 }, (_, index) => {
    const start = noon + index * 3600;
    return { start, end: start + 1000 };
  });
  const { blocks } = layOutTuesday({
    blocks: [...tinyBlocks, buildBlock('01-12 18:00', '01-12 19:00')],
  });
  expect(blocks).toMatchObject([
    { startMin: 720, endMin: 839 },
    { startMin: 1080, endMin: 1140 },
  ]);
});

test.each([
  ['01-11 12:00', WINDOW],
  ['01-12 15:00', { startMin: 900, endMin: 1320 }],
  ['01-12 22:00', null],
])('an until of %s hatches %j', (until, expected) => {
  expect(layOutTuesday({ until: toSeoulInstant(until) }).lanes[0].unknown).toEqual(expected);
});

test('bands say who is busy or unknown in each stretch of half hours', () => {
  const { bands } = layOutTuesday(
    { blocks: [buildBlock('01-12 10:10', '01-12 12:00')], until: toSeoulInstant('01-12 21:00') },
    { member: SORA, blocks: [buildBlock('01-12 11:00', '01-12 12:00')] },
  );
  expect(bands).toEqual([
    { startMin: 600, endMin: 660, busyMembers: [JUN], unknownMembers: [] },
    { startMin: 660, endMin: 720, busyMembers: [JUN, SORA], unknownMembers: [] },
    { startMin: 1260, endMin: 1320, busyMembers: [], unknownMembers: [JUN] },
  ]);
});

test('a member who is counted out darkens no band', () => {
  const member = { ...JUN, isCounted: false };
  const blocks = [buildBlock('01-12 10:00', '01-12 12:00')];
  expect(layOutTuesday({ member, blocks }).bands).toEqual([]);
});

test('a block across the repeated hour keeps its length', () => {
  setTimeZone('America/New_York');
  const start = Date.parse('2027-11-07T01:45:00-04:00');
  const end = Date.parse('2027-11-07T01:15:00-05:00');
  const members = [{ member: JUN, until: Infinity, blocks: [{ start, end }] }];
  const { blocks } = layOutDay(members, '2027-11-07', WINDOW);
  expect(blocks).toMatchObject([{ startMin: 105, endMin: 135 }]);
});
