import { listDaySections } from './daySections';

const JUN = { id: 'jun' };
const LUNCH = { member: JUN, title: null, startMin: 720, endMin: 840 };
const CALL = { member: JUN, title: null, startMin: 885, endMin: 900 };
const DAY = { blocks: [LUNCH, CALL], lanes: [{ member: JUN, unknown: null }], past: null };

it('lists the blocks of the pressed hour before the others', () => {
  expect(listDaySections(DAY, 850)).toEqual([
    { hour: { startMin: 840, endMin: 900 }, items: [CALL] },
    { hour: null, items: [LUNCH] },
  ]);
});

it('lists a member whose time is unknown in the pressed hour', () => {
  const lanes = [{ member: JUN, unknown: { startMin: 1080, endMin: 1320 } }];

  const [{ items }] = listDaySections({ ...DAY, lanes }, 1140);

  expect(items).toMatchObject([{ member: JUN, isUnknown: true }]);
});

it('selects no hour for a time that has elapsed', () => {
  const sections = listDaySections({ ...DAY, past: { startMin: 540, endMin: 660 } }, 600);

  expect(sections).toEqual([{ hour: null, items: [LUNCH, CALL] }]);
});
