/** Leaving a room, starting it over, and coming back to one that stopped sharing. */
import { queryDatabase } from '@backend/test/testDatabase';
import { expect, test } from './support/relayFixtures';
import * as steps from './support/roomSteps';

async function startOver(phone) {
  await steps.openRoom(phone);
  await phone.getButton('Members and settings').click();
  await phone.getButton(/^Start over with a new code/).click();
  await phone.getButton('Start over').click();
  await steps.getConfirmButton(phone).click();
  return phone.page.getByTestId('invite-code').textContent();
}

test('leaving offline removes the room at once, and the member once back online', async ({
  bookClub: { mina, jun },
}) => {
  await steps.setNetworkConnected(jun, false);
  await steps.openRoom(jun);

  await steps.leaveOpenRoom(jun);

  await expect(jun.page.getByText('Pass on its code')).toBeVisible();
  await steps.openRoom(mina);
  await expect(steps.getMemberChips(mina)).toHaveText([/Mina/, /Jun/]);
  await steps.setNetworkConnected(jun, true);
  await expect(steps.getMemberChips(mina)).toHaveText([/Mina/]);
});

test('starting over tells the others, whose old room gives way to the new one', async ({
  bookClub: { mina, jun, code },
}) => {
  await steps.openRoom(jun);

  const newCode = await startOver(mina);

  expect(newCode).not.toBe(code);
  await expect(jun.page.getByText('Mina retired this code')).toBeVisible();
  await jun.getButton('Join with the new code').click();
  await steps.submitCode(jun, newCode);
  await jun.getButton('See what will be shared').click();
  await steps.getConfirmButton(jun).click();
  await expect(steps.getMemberChips(jun)).toHaveText([/Jun \(you\)/, /Mina/]);
  await steps.goBack(jun);
  await expect(jun.page.getByText('1 room')).toBeVisible();
});

test('a retired code tells a newcomer who retired it', async ({ launchRelayPhone }) => {
  const [mina, newcomer] = await Promise.all([launchRelayPhone(), launchRelayPhone()]);
  const { code } = await steps.arrangeRoom(mina);
  await startOver(mina);
  await mina.page.evaluate(() => window.galpi.services.rooms.waitUntilIdle());
  await steps.openJoinScreen(newcomer);

  await steps.submitCode(newcomer, code);

  await expect(newcomer.page.getByRole('alert')).toHaveText('Mina retired this code');
});

test('a room that fills up during Share Preview can be joined once someone leaves', async ({
  launchRelayPhone,
}) => {
  const [mina, newcomer] = await Promise.all([launchRelayPhone(), launchRelayPhone()]);
  const { roomId, code } = await steps.arrangeRoom(mina);
  await steps.openJoinScreen(newcomer);
  await steps.submitCode(newcomer, code);
  await steps.submitLabel(newcomer, 'Ara');
  await steps.addSampleFriends(mina, roomId, 11);
  await steps.getConfirmButton(newcomer).click();
  await expect(newcomer.page.getByText('This room is full')).toBeVisible();

  await mina.page.evaluate((id) => window.galpi.actAsSampleFriend(id, 'leave'), roomId);
  await newcomer.getButton('Join again').click();
  await steps.getConfirmButton(newcomer).click();

  await expect(steps.getMemberChips(newcomer).first()).toHaveAccessibleName('Ara (you), just now');
});

test('a member whom the relay has marked as left is offered to join again', async ({
  bookClub: { jun },
  relay,
}) => {
  const upload = jun.requests.find((request) => request.method() === 'PUT');
  await queryDatabase(
    relay.databaseUrl,
    "update room_members set ciphertext = null, sequence = null where member_id = decode($1, 'hex')",
    [upload.url().split('/').at(-1)],
  );
  await steps.openRoom(jun);
  await expect(jun.page.getByText('You’re no longer in this room')).toBeVisible();

  await jun.getButton('Join again').click();
  await steps.getConfirmButton(jun).click();

  await expect(steps.getMemberChips(jun).first()).toHaveAccessibleName('Jun (you), just now');
});

test('a paused member is unknown to the others until Share Preview is confirmed', async ({
  bookClub: { mina, jun },
}) => {
  await jun.runSql("UPDATE rooms SET status = 'paused'");
  await jun.openApp();
  await steps.openRoom(mina);
  await expect(mina.page.getByText('Jun isn’t sharing right now')).toBeVisible();
  await expect(mina.page.getByText('No common free time this week')).toBeVisible();

  await steps.openRoom(jun);
  await steps.getConfirmButton(jun).click();

  await expect(mina.page.getByRole('heading', { name: 'Everyone is free' })).toBeVisible();
});
