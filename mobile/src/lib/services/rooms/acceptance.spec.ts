/** View Together from end to end, with separate phones on one relay. */
import { createTableRelay } from '@/test/doubles/tableRelay';
import {
  createSharedRoom,
  joinRoom,
  listSlotLabels,
  listUploads,
  startPhoneOnRelay,
} from '@/test/roomPhones';
import { stopTestPhones } from '@/test/testPhone';

let mina;
let jun;

beforeEach(async () => {
  const server = createTableRelay(new Map(), Date);
  mina = await startPhoneOnRelay(server);
  jun = await startPhoneOnRelay(server);
});
afterEach(stopTestPhones);

test('acceptance check 10: Friend room sends busy times only', async () => {
  await mina.addEntry({ text: 'Clinic', date: '2027-01-12', startMin: 720, endMin: 840 });
  await mina.addEntry({ text: 'Present', startMin: 900, excludedFromShare: true });

  const { code } = await createSharedRoom(mina, { kind: 'friend' });

  expect(listUploads(mina, code)).toEqual([
    {
      room: 'Book club',
      label: 'Mina',
      publishedAt: '2027-01-11T01:00:00Z',
      until: '2027-02-08T01:00:00Z',
      blocks: [{ start: '2027-01-12T03:00:00Z', end: '2027-01-12T05:00:00Z' }],
    },
  ]);
});

test('acceptance check 11: Common free slot', async () => {
  await mina.addEntry({ date: '2027-01-12', startMin: 720, endMin: 840 });
  await jun.addEntry({ date: '2027-01-12', startMin: 960, endMin: 1080 });
  const { roomId, code } = await createSharedRoom(mina);
  await joinRoom(jun, code, 'Jun');

  await mina.services.rooms.refreshRoom(roomId);

  const expectedLabels = ['9 am–12 pm', '2–4 pm', '6–10 pm'];
  expect(await listSlotLabels(mina, roomId, '2027-01-12')).toEqual(expectedLabels);
  expect(await listSlotLabels(jun, roomId, '2027-01-12')).toEqual(expectedLabels);
});
