/** Joining a room, and each way in which it can fail. */
import { randomBytes } from 'node:crypto';
import { formatInviteCode } from '@/lib/domain/rooms/inviteCode';
import { expect, test } from './support/relayFixtures';
import * as steps from './support/roomSteps';

function generateUnusedCode() {
  return formatInviteCode({ kind: 'friend', roomKey: new Uint8Array(randomBytes(32)) });
}

test('backing out sends nothing and keeps no key', async ({ launchRelayPhone }) => {
  const [mina, jun] = await Promise.all([launchRelayPhone(), launchRelayPhone()]);
  const { code } = await steps.arrangeRoom(mina);
  await steps.openJoinScreen(jun);
  await steps.submitCode(jun, code);
  await steps.submitLabel(jun, 'Jun');

  await jun.getButton('Close').click();
  await jun.getButton('Back').click();
  await jun.getButton('Discard').click();

  await expect(jun.page.getByText('Pass on its code')).toBeVisible();
  expect(jun.requests.map((request) => request.method())).toEqual(['GET']);
  expect(await jun.page.evaluate(() => Object.keys(localStorage).join())).not.toMatch(/roomKey/);
});

test('a code for a room that the phone is in opens that room', async ({ phone }) => {
  const { code } = await steps.arrangeRoom(phone);
  await steps.openJoinScreen(phone);

  await steps.submitCode(phone, code.toLowerCase().replaceAll('-', ' \n'));

  await expect(steps.getMemberChips(phone)).toHaveText([/Mina \(you\)/]);
});

test('a denied camera points to the settings, and works once it is allowed', async ({ phone }) => {
  await steps.openJoinScreen(phone);
  await steps.startScan(phone, 'dismiss');
  await expect(phone.page.getByRole('alert')).toContainText('isn’t allowed to use the camera');

  phone.page.once('dialog', (dialog) => dialog.accept());
  await phone.getButton('Open settings').click();
  await phone.getButton('Scan a QR code').click();

  await expect(phone.getButton('Stop scanning')).toBeVisible();
});

test('text without one valid code gets its own message, with no request', async ({
  launchRelayPhone,
}) => {
  const phone = await launchRelayPhone();
  await steps.openJoinScreen(phone);

  for (const [text, expectedMessage] of [
    ['See you on Friday!', 'There’s no invite code in this'],
    [generateUnusedCode().slice(0, -1), 'This code is damaged'],
    [`${generateUnusedCode()} ${generateUnusedCode()}`, 'There’s more than one code in this'],
  ]) {
    await steps.submitCode(phone, text);
    await expect(phone.page.getByRole('alert')).toHaveText(expectedMessage);
  }
  expect(phone.requests).toEqual([]);
});

test('each failure of the relay gets its own message', async ({ launchRelayPhone, relay }) => {
  const phone = await launchRelayPhone();
  await steps.openJoinScreen(phone);

  for (const [handleRoute, expectedMessage] of [
    [(route) => route.continue(), 'Room not found'],
    [(route) => route.fulfill({ status: 503 }), 'The server is having trouble'],
    [(route) => route.fulfill({ status: 400 }), 'Room not found'],
    [(route) => route.abort(), 'The server can’t be reached'],
    [() => {}, 'The server took too long to answer'],
  ]) {
    await phone.page.route(`${relay.url}/**`, handleRoute);
    await steps.submitCode(phone, generateUnusedCode());
    await expect(phone.page.getByRole('alert')).toHaveText(expectedMessage);
  }
});

test('a lookup that failed offline can be repeated without the code again', async ({ phone }) => {
  const code = await phone.page.evaluate(() => window.galpi.createSampleRoom('friend'));
  await steps.setNetworkConnected(phone, false);
  await steps.openJoinScreen(phone);
  await steps.submitCode(phone, code);
  await expect(phone.page.getByRole('alert')).toHaveText('You’re offline');

  await steps.setNetworkConnected(phone, true);
  await phone.getButton('Find the room').click();

  await expect(phone.page.getByRole('heading', { name: 'Old friends' })).toBeVisible();
});

test('a room of 12 is refused as full', async ({ launchRelayPhone }) => {
  const [mina, newcomer] = await Promise.all([launchRelayPhone(), launchRelayPhone()]);
  const { roomId, code } = await steps.arrangeRoom(mina);
  await steps.addSampleFriends(mina, roomId, 11);
  await steps.openJoinScreen(newcomer);

  await steps.submitCode(newcomer, code);

  await expect(newcomer.page.getByRole('alert')).toHaveText('This room is full');
});
