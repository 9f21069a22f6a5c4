import { buildRoomWeek } from '@/lib/domain/rooms/roomWeek';
import { buildBlock, buildMember, buildRoom, toSeoulInstant } from '@/test/roomBuilders';
import { findRemainingChoice, listDaysWithoutSlots, listSlotGroups } from './slotGroups';

const SATURDAY = buildBlock('01-16 00:00', '01-17 00:00');
const SUNDAY = buildBlock('01-17 00:00', '01-18 00:00');

/** Only the weekend is left. The viewer, Mina, is free throughout. */
function buildWeek(junBlocks, soraBlocks = []) {
  return buildRoomWeek({
    room: buildRoom(),
    members: [
      buildMember(1, { label: 'Jun', blocks: junBlocks }),
      buildMember(2, { label: 'Sora', blocks: soraBlocks }),
    ],
    entries: [],
    busyHours: null,
    weekStart: '2027-01-11',
    now: toSeoulInstant('01-15 23:00'),
  });
}

function chooseFirstSlot(week) {
  const [{ attendance, days }] = listSlotGroups(week);
  return { attendance, slot: days[0].slots[0] };
}

it('groups the all-but-one slots by who is missing', () => {
  const groups = listSlotGroups(buildWeek([SATURDAY], [SUNDAY]));

  expect(groups).toMatchObject([
    { attendance: { absentMembers: [{ name: 'Jun' }] }, days: [{ date: '2027-01-16' }] },
    { attendance: { absentMembers: [{ name: 'Sora' }] }, days: [{ date: '2027-01-17' }] },
  ]);
});

it('does not name elapsed days among the days without slots', () => {
  expect(listDaysWithoutSlots(buildWeek([SATURDAY]))).toEqual(['2027-01-16']);
});

describe('a chosen slot after a fetch', () => {
  it('shrinks to the part that is still free', () => {
    const choice = chooseFirstSlot(buildWeek([]));
    const week = buildWeek([buildBlock('01-16 09:00', '01-16 12:00')]);

    expect(findRemainingChoice(week, choice).slot).toMatchObject({ startMin: 720, endMin: 1320 });
  });

  it('is dropped when it only remains as an all-but-one slot', () => {
    const choice = chooseFirstSlot(buildWeek([]));

    expect(findRemainingChoice(buildWeek([SATURDAY, SUNDAY]), choice)).toBeNull();
  });
});
