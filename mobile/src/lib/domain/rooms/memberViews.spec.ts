/** Names, initials and flags in the list of members. */
import { DAY_MS } from '@/lib/domain/days';
import { buildMember, buildRoom, NOW } from '@/test/roomBuilders';
import { listMemberViews } from './memberViews';

function listViews(labels) {
  const members = labels.map((label, index) => buildMember(index + 1, { label }));
  return listMemberViews(buildRoom({ label: 'Mina' }), members, NOW);
}

test('lists the viewer first, then the present members by colour', () => {
  const members = [buildMember(3), buildMember(2, null, { isPresent: false }), buildMember(1)];
  const views = listMemberViews(buildRoom(), members, NOW);
  expect(views.map((view) => view.id)).toEqual(['self', 'member-1', 'member-3']);
});

test('numbers equal names, whatever their case, and a name that imitates a numbered one', () => {
  const names = listViews(['mina', 'Mina (2)']).map((view) => view.name);
  expect(names).toEqual(['Mina', 'mina (2)', 'Mina (2) (2)']);
});

test('gives each member a distinct initial of whole characters', () => {
  const initials = listViews(['mark', '소라', '🐱 cat', '']).map((view) => view.initial);
  expect(initials).toEqual(['M', 'M2', '소', '🐱', '?']);
});

test.each([
  [
    'is not flagged just under three days',
    { publishedAt: NOW - 3 * DAY_MS + 1 },
    { isStale: false },
  ],
  ['is flagged after three days', { publishedAt: NOW - 3 * DAY_MS }, { isStale: true }],
  ['is withdrawn when until equals publishedAt', { until: NOW }, { sharing: 'withdrawn' }],
  ['has no name when unreadable', null, { sharing: 'unreadable', name: null }],
])('a member %s', (_name, schedule, expected) => {
  expect(listMemberViews(null, [buildMember(1, schedule)], NOW)).toMatchObject([expected]);
});
