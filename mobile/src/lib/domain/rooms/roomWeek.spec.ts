/** The week on the room screen: unknown time, "all but one" and the viewer's conflicts. */
import { buildEntry } from '@/test/builders';
import { buildBlock, buildMember, buildRoom, NOW, toSeoulInstant } from '@/test/roomBuilders';
import { buildRoomWeek, getWeekBounds } from './roomWeek';

const BUSY_ALL_WEEK = { blocks: [buildBlock('01-11 00:00', '01-18 00:00')] };
const TUESDAY_INDEX = 1;

function buildWeek({ members = [], entries = [], room = {}, busyHours = null }) {
  return buildRoomWeek({
    room: buildRoom(room),
    members,
    entries: entries.map((fields) => buildEntry({ date: '2027-01-12', ...fields })),
    busyHours,
    weekStart: '2027-01-11',
    now: NOW,
  });
}

const listAllButOneSlots = (week) => week.days.flatMap((day) => day.allButOneSlots);

test('the weeks run from this one to the one in which the shared period ends', () => {
  expect(getWeekBounds(toSeoulInstant('01-17 23:00'))).toEqual({
    first: '2027-01-11',
    last: '2027-02-08',
  });
});

test('only today has a past part', () => {
  const [monday, tuesday] = buildWeek({}).days;
  expect([monday.past, tuesday.past]).toEqual([{ startMin: 540, endMin: 600 }, null]);
});

test('the viewer’s usual busy hours are not free', () => {
  const busyHours = { weekdays: [2], startMin: 540, endMin: 1080, skippedDates: [] };
  const { slots } = buildWeek({ busyHours }).days[TUESDAY_INDEX];
  expect(slots).toMatchObject([{ startMin: 1080, endMin: 1320 }]);
});

describe('unknown time', () => {
  const friday = toSeoulInstant('01-15 12:00');

  test.each([
    ['an unreadable blob', null],
    ['a withdrawal', { until: NOW }],
    ['a schedule from a clock that runs days ahead', { publishedAt: friday }],
  ])('%s leaves no slot, and its member is named', (_name, schedule) => {
    expect(buildWeek({ members: [buildMember(1, schedule)] })).toMatchObject({
      hasSlots: false,
      unknownMembers: [{ member: { id: 'member-1' }, knownUntil: null }],
    });
  });

  test('counting the member out brings the slots back', () => {
    const members = [buildMember(1, null, { isCounted: false })];
    expect(buildWeek({ members })).toMatchObject({ hasSlots: true, unknownMembers: [] });
  });

  test('an until after the week’s last hour names nobody', () => {
    const members = [buildMember(1, { until: toSeoulInstant('01-17 22:00') })];
    expect(buildWeek({ members }).unknownMembers).toEqual([]);
  });
});

test('nothing is offered when nobody is counted', () => {
  expect(buildWeek({ room: { isSelfCounted: false } }).hasSlots).toBe(false);
});

describe('all but one', () => {
  test('names who is missing from each time', () => {
    const members = [
      buildMember(1, { label: 'Jun', blocks: [buildBlock('01-11 00:00', '01-17 19:00')] }),
      buildMember(2, { label: 'Sora', blocks: [buildBlock('01-11 12:00', '01-18 00:00')] }),
    ];
    expect(listAllButOneSlots(buildWeek({ members }))).toMatchObject([
      { date: '2027-01-11', startMin: 600, endMin: 720, missingMember: { name: 'Jun' } },
      { date: '2027-01-17', startMin: 1140, endMin: 1320, missingMember: { name: 'Sora' } },
    ]);
  });

  test('is not offered while a time suits everyone', () => {
    const members = [buildMember(1), buildMember(2)];
    expect(listAllButOneSlots(buildWeek({ members }))).toEqual([]);
  });

  test('is not offered for two counted members', () => {
    const members = [buildMember(1, BUSY_ALL_WEEK), buildMember(2, {}, { isCounted: false })];
    expect(listAllButOneSlots(buildWeek({ members }))).toEqual([]);
  });
});

describe('the viewer’s unsent entries', () => {
  function listTuesdayConflicts(entry) {
    const lunch = { text: 'Lunch', startMin: 720 };
    const { slots } = buildWeek({ entries: [lunch, entry] }).days[TUESDAY_INDEX];
    return slots.map((slot) => slot.conflicts.map((conflict) => conflict.text));
  }

  test('an excluded entry marks only the slot that it collides with', () => {
    const entry = { text: 'Present', startMin: 900, excludedFromShare: true };
    expect(listTuesdayConflicts(entry)).toEqual([[], ['Present']]);
  });

  test('an all-day entry marks every slot of its day', () => {
    expect(listTuesdayConflicts({ text: 'Trip' })).toEqual([['Trip'], ['Trip']]);
  });

  test('an all-day entry marks no slot of another day', () => {
    expect(listTuesdayConflicts({ date: '2027-01-13' })).toEqual([[], []]);
  });
});
