/** What is remembered for each room. */
import { NOW } from '@/test/roomBuilders';
import { createSharedRoom, joinRoom, listSlotLabels, startPhonePair } from '@/test/roomPhones';
import { stopTestPhones } from '@/test/testPhone';

const TUESDAY = '2027-01-12';

let mina;
let jun;
let roomId;

beforeEach(async () => {
  jest.useFakeTimers({ now: NOW });
  ({ mina, jun } = await startPhonePair());
  await mina.addEntry({ date: TUESDAY, startMin: 720, endMin: 840 });
  await jun.addEntry({ date: TUESDAY, startMin: 900, endMin: 1080 });
  const room = await createSharedRoom(mina);
  roomId = room.roomId;
  await joinRoom(jun, room.code, 'Jun');
});
afterEach(stopTestPhones);

async function countMemberOut(name) {
  const { members } = await jun.services.rooms.getRoom(roomId);
  const { id } = members.find((member) => member.name === name);
  await jun.services.rooms.setMemberCounted(roomId, id, false);
}

test('the minimum length and the hours window survive a restart', async () => {
  await jun.services.rooms.setSlotPreferences(roomId, { minLengthMin: 120 });
  await jun.services.rooms.setSlotPreferences(roomId, { window: { startMin: 720, endMin: 1440 } });
  await jun.restart();
  expect(await listSlotLabels(jun, roomId, TUESDAY)).toEqual(['6 pm–12 am']);
});

test('the hours window of one room leaves another unchanged', async () => {
  const otherRoom = await createSharedRoom(jun);
  await jun.services.rooms.setSlotPreferences(roomId, { window: { startMin: 720, endMin: 1440 } });
  expect(await listSlotLabels(jun, otherRoom.roomId, TUESDAY)).toEqual(['9 am–3 pm', '6–10 pm']);
});

test('a window that ends before it starts is refused', async () => {
  const window = { startMin: 720, endMin: 600 };
  await expect(jun.services.rooms.setSlotPreferences(roomId, { window })).rejects.toThrow(
    'endBeforeStart',
  );
});

test('a member stays counted out after they publish again and the app restarts', async () => {
  await countMemberOut('Mina');
  await mina.addEntry({ date: TUESDAY, startMin: 1200 });
  await jest.advanceTimersByTimeAsync(60_000);
  await jun.restart();
  await jun.services.rooms.refreshRoom(roomId);
  expect(await listSlotLabels(jun, roomId, TUESDAY)).toEqual(['9 am–3 pm', '6–10 pm']);
});

test('the viewer can count themselves out', async () => {
  await countMemberOut('Jun');
  expect(await listSlotLabels(jun, roomId, TUESDAY)).toEqual(['9 am–12 pm', '2–10 pm']);
});

test('the viewer’s own blocks come from the database, also offline', async () => {
  jun.platform.rooms.network.setConnected(false);
  await jun.addEntry({ date: TUESDAY, startMin: 540, endMin: 900 });
  expect(await listSlotLabels(jun, roomId, TUESDAY)).toEqual(['6–10 pm']);
});
