/** The dev panel's sample friends, on the relay stand-in. */
import { expect, test } from './support/fixtures';

const PANEL_WINDOW_WIDTH = 1000;

let phone;

test.beforeEach(async ({ launchPhone }) => {
  phone = await launchPhone({ width: PANEL_WINDOW_WIDTH });
  await phone.getButton('Get a friend room code').click();
  const result = phone.page.getByLabel('Result');
  await expect(result).toHaveText(/^GALPI-/);
  await phone.page.evaluate(
    async (code) => {
      const { rooms } = window.galpi.services;
      const { offer } = await rooms.lookUpInvite(code);
      rooms.prepareJoin({ label: 'Mina' });
      await rooms.confirmSharing(offer.roomId);
      await rooms.waitUntilIdle();
    },
    await result.textContent(),
  );
});

function fetchRoom() {
  return phone.page.evaluate(async () => {
    const { rooms } = window.galpi.services;
    const [{ id }] = await rooms.listRooms();
    await rooms.refreshRoom(id);
    return rooms.getRoom(id);
  });
}

test('a sample room keeps its friends over a reload', async () => {
  await phone.openApp();
  const { members } = await fetchRoom();
  expect(members.map((member) => member.name)).toEqual(['Mina', 'Jun', 'Sora', 'Hana']);
});

test('sample friends fill a room to twelve members', async () => {
  await phone.getButton('Fill to 12').click();
  await expect.poll(async () => (await fetchRoom()).members).toHaveLength(12);
});

test('a sample friend can retire the code', async () => {
  await phone.getButton('Starts over').click();
  await expect.poll(fetchRoom).toMatchObject({ state: 'retired', retiredBy: 'Hana' });
});

test('a cut network stays cut over a reload', async () => {
  await phone.page.getByLabel('Cut the network').check();
  await phone.openApp();
  expect(await fetchRoom()).toMatchObject({ failure: 'offline' });
});
