/** Share Preview and its toggles. */
import { NO_PENDING_CHOICES } from '@/lib/domain/rooms/sharePreview';
import { NOW } from '@/test/roomBuilders';
import { createSharedRoom, listUploads, startPhonePair } from '@/test/roomPhones';
import { stopTestPhones } from '@/test/testPhone';

let mina;
let rooms;
let friendRoom;
let partnerRoom;

beforeEach(async () => {
  jest.useFakeTimers({ now: NOW });
  ({ mina } = await startPhonePair());
  ({ rooms } = mina.services);
  await mina.addEntry({ text: 'Clinic', date: '2027-01-12', startMin: 900 });
  await mina.addEntry({
    text: 'Present',
    date: '2027-01-16',
    startMin: 660,
    excludedFromShare: true,
  });
  friendRoom = await createSharedRoom(mina);
  partnerRoom = await createSharedRoom(mina, { kind: 'partner', name: 'Us two' });
  await jest.advanceTimersByTimeAsync(60_000);
});
afterEach(stopTestPhones);

const includeRow = ({ id }) => ({ ...NO_PENDING_CHOICES, includedRowIds: [id] });

async function findRow(entryText, choices) {
  const { days } = await rooms.getSharePreview(friendRoom.roomId, choices);
  return days.flatMap((day) => day.rows).find((row) => row.entryText === entryText);
}

/** The number of blocks in the last upload to each room. */
async function countSentBlocks() {
  await rooms.waitUntilIdle();
  const countBlocks = ({ code }) => listUploads(mina, code).at(-1).blocks.length;
  return { friend: countBlocks(friendRoom), partner: countBlocks(partnerRoom) };
}

test('groups the rows by day, lists later entries and counts what is not sent', async () => {
  await mina.addEntry({ text: 'Night bus', date: '2027-01-12', startMin: 1380, endMin: 1500 });
  await mina.addEntry({ text: 'Ended', startMin: 480 });
  await mina.addEntry({ text: 'Groceries' });
  await mina.addEntry({ text: 'Yesterday', date: '2027-01-10' });
  await mina.addEntry({ text: 'Wedding', date: '2029-05-05', startMin: 720 });

  expect(await rooms.getSharePreview(friendRoom.roomId)).toMatchObject({
    name: 'Book club',
    label: 'Mina',
    publishedAt: Date.now(),
    days: [
      {
        date: '2027-01-12',
        rows: [
          { startMin: 900, endMin: 960 },
          { startMin: 1380, endMin: 1500 },
        ],
      },
      { date: '2027-01-16', rows: [{ entryText: 'Present', isShared: false }] },
    ],
    laterDays: [{ date: '2029-05-05', rows: [{ entryText: 'Wedding', isShared: true }] }],
    sharedCount: 2,
    excludedCount: 1,
    allDayCount: 1,
  });
});

test('switching a row off acts at once, in every room', async () => {
  await rooms.excludeRow((await findRow('Clinic')).id);
  expect(await countSentBlocks()).toEqual({ friend: 0, partner: 0 });
});

describe('switching a row on', () => {
  test('names the other rooms that will get it, and whether with its title', async () => {
    expect(await findRow('Present', includeRow(await findRow('Present')))).toMatchObject({
      isShared: true,
      otherRecipients: [{ roomName: 'Us two', withTitle: true }],
    });
  });

  test('waits for Confirm', async () => {
    const choices = includeRow(await findRow('Present'));
    await rooms.getSharePreview(friendRoom.roomId, choices);
    await jest.advanceTimersByTimeAsync(60_000);
    expect(await countSentBlocks()).toEqual({ friend: 1, partner: 1 });

    await rooms.confirmSharing(friendRoom.roomId, choices);
    await jest.advanceTimersByTimeAsync(60_000);
    expect(await countSentBlocks()).toEqual({ friend: 2, partner: 2 });
  });
});

describe('usual busy hours', () => {
  const WEDNESDAYS = { weekdays: [3], startMin: 540, endMin: 1080 };

  beforeEach(async () => {
    await rooms.saveBusyHours(WEDNESDAYS);
    await rooms.confirmSharing(friendRoom.roomId, { includedRowIds: [], includesBusyHours: true });
    await rooms.waitUntilIdle();
  });

  test('go only to the room in which they are switched on', async () => {
    expect(await countSentBlocks()).toEqual({ friend: 5, partner: 1 });
  });

  test('skip a day whose row is switched off, also after the hours are edited', async () => {
    await rooms.excludeRow((await findRow(null)).id);
    await rooms.saveBusyHours({ ...WEDNESDAYS, endMin: 1020 });
    expect(await rooms.getBusyHours()).toMatchObject({ skippedDates: ['2027-01-13'] });
    expect(await countSentBlocks()).toMatchObject({ friend: 4 });
  });

  test('get a skipped day back by Confirm', async () => {
    const row = await findRow(null);
    await rooms.excludeRow(row.id);
    await rooms.waitUntilIdle();
    await rooms.confirmSharing(friendRoom.roomId, includeRow(row));
    expect(await countSentBlocks()).toMatchObject({ friend: 5 });
  });

  test('are withdrawn at once when switched off', async () => {
    await rooms.stopSharingBusyHours(friendRoom.roomId);
    expect(await countSentBlocks()).toMatchObject({ friend: 1 });
  });

  test('that are deleted and entered anew start in no room', async () => {
    await rooms.deleteBusyHours();
    await rooms.saveBusyHours(WEDNESDAYS);
    expect(await countSentBlocks()).toEqual({ friend: 1, partner: 1 });
  });
});
