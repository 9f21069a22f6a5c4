/** The notice on an entry that is being written. */
import { buildDraft } from '@/test/builders';
import { buildRoom, NOW } from '@/test/roomBuilders';
import { getShareNotice, listRecipients } from './shareNotice';

function getNotice(draft, rooms, copyDates) {
  const recipients = listRecipients(rooms.map(buildRoom));
  return getShareNotice(buildDraft({ startMin: 900, ...draft }), recipients, NOW, copyDates);
}

test.each([
  ['busy time only for friend rooms', {}, [{}], {}],
  ['the title when any room is a partner room', {}, [{}, { kind: 'partner' }], { withTitle: true }],
  ['no title for a paused partner room', {}, [{}, { kind: 'partner', status: 'paused' }], {}],
  ['that an excluded entry is private', { excludedFromShare: true }, [{}], { isShared: false }],
  ['that a distant entry is sent later', { date: '2027-06-01' }, [{}], { isLater: true }],
])('announces %s', (_name, draft, rooms, expected) => {
  const defaults = { isShared: true, withTitle: false, isLater: false };
  expect(getNotice(draft, rooms)).toEqual({ ...defaults, ...expected });
});

test.each([
  ['no room is active', {}, [{ status: 'draft' }, { status: 'retired' }]],
  ['the entry is all-day', { startMin: null }, [{}]],
  ['the entry has ended', { startMin: 540 }, [{}]],
])('gives no notice when %s', (_name, draft, rooms) => {
  expect(getNotice(draft, rooms)).toBeNull();
});

test('announces an entry that has ended when it is copied to a coming day', () => {
  expect(getNotice({ startMin: 540 }, [{}], ['2027-01-18'])).toMatchObject({ isShared: true });
});
