/** Creating a room, passing its code on, and joining with it. */
import { randomBytes } from 'node:crypto';
import jsQR from 'jsqr';
import sharp from 'sharp';
import { formatInviteCode } from '@/lib/domain/rooms/inviteCode';
import { PAPER_TONES } from '@/schemas/settings';
import { expect, test } from './support/relayFixtures';
import * as steps from './support/roomSteps';

function generateUnusedCode() {
  return formatInviteCode({ kind: 'friend', roomKey: new Uint8Array(randomBytes(32)) });
}

async function openInvite(phone) {
  const room = await steps.arrangeRoom(phone);
  await steps.openRoom(phone);
  await phone.getButton('Invite someone').click();
  return room;
}

function createSampleRoom(phone) {
  return phone.page.evaluate(() => window.galpi.createSampleRoom('friend'));
}

test.describe('creating', () => {
  test('a room whose preview is closed stays a draft and sends nothing', async ({
    launchRelayPhone,
  }) => {
    const phone = await launchRelayPhone();
    await steps.openRoomList(phone);
    await steps.submitNewRoom(phone);
    await phone.getButton('Close').click();
    await steps.goBack(phone);

    await phone.getButton('Book club, 1 person, You aren’t sharing yet').click();

    await expect(steps.getSheet(phone)).toContainText('What friends will see');
    expect(phone.requests).toEqual([]);
  });

  test('the form names each field that it refuses', async ({ phone }) => {
    await steps.openRoomList(phone);

    await steps.submitNewRoom(phone, { name: '   ', label: 'M'.repeat(21) });

    await expect(phone.page.getByRole('alert')).toHaveText([
      'Give the room a name.',
      'Your name holds up to 20 characters.',
    ]);
  });

  test('going back asks before a typed name is lost', async ({ phone }) => {
    await steps.openRoomList(phone);
    await phone.getButton('Create a room').click();
    await steps.getNameInput(phone, 'name').fill('Book club');

    await phone.getButton('Back').click();
    await phone.getButton('Keep editing').click();

    await expect(steps.getNameInput(phone, 'name')).toHaveValue('Book club');
  });

  test('the invite appears only once the first upload has succeeded', async ({ phone }) => {
    await steps.setNetworkConnected(phone, false);
    await steps.openRoomList(phone);
    await steps.submitNewRoom(phone);
    await steps.getConfirmButton(phone).click();
    await expect(phone.page.getByText('The invite isn’t ready yet')).toBeVisible();
    await expect(phone.page.getByTestId('invite-code')).toBeHidden();

    await steps.setNetworkConnected(phone, true);

    await expect(phone.page.getByTestId('invite-code')).toHaveText(/^GALPI(-\w{8}){7}$/);
  });
});

test.describe('inviting', () => {
  for (const paperTone of PAPER_TONES) {
    test(`the QR code drawn in the ${paperTone} tone decodes and joins the room`, async ({
      launchRelayPhone,
    }) => {
      const [mina, jun] = await Promise.all([
        launchRelayPhone({ width: 320, settings: { paperTone } }),
        launchRelayPhone(),
      ]);
      const { code } = await openInvite(mina);
      await mina.page.getByRole('img', { name: 'QR code of the invite' }).waitFor();
      const screenshot = await mina.page.screenshot();

      const image = sharp(screenshot).ensureAlpha().raw();
      const { data, info } = await image.toBuffer({ resolveWithObject: true });
      const options = { inversionAttempts: 'dontInvert' };
      expect(jsQR(new Uint8ClampedArray(data), info.width, info.height, options)?.data).toBe(code);

      await steps.openJoinScreen(jun);
      await steps.startScan(jun, 'accept');
      await jun.page
        .getByLabel('Picture of a QR code')
        .setInputFiles({ name: 'invite.png', mimeType: 'image/png', buffer: screenshot });
      await steps.submitLabel(jun, 'Jun');
      await steps.getConfirmButton(jun).click();
      await expect(mina.page.getByRole('listitem')).toHaveText([/Mina \(you\)/, /Jun/]);
    });
  }

  test('Copy puts the code alone on the clipboard', async ({ phone }) => {
    const { code } = await openInvite(phone);

    await phone.getButton('Copy').click();

    await expect(phone.page.getByRole('status')).toContainText('Copied');
    expect(await phone.page.evaluate(() => navigator.clipboard.readText())).toBe(code);
  });

  test('the shared message, pasted whole, finds the room', async ({ launchRelayPhone }) => {
    const [mina, jun] = await Promise.all([launchRelayPhone(), launchRelayPhone()]);
    await openInvite(mina);
    const shareSheet = mina.page.waitForEvent('dialog').then(async (dialog) => {
      await dialog.dismiss();
      return dialog.defaultValue();
    });
    await mina.getButton('Share').click();
    await jun.page.evaluate((text) => navigator.clipboard.writeText(text), await shareSheet);

    await steps.openJoinScreen(jun);
    await jun.getButton('Paste the invite').click();

    await expect(jun.page.getByRole('heading', { name: 'Book club' })).toBeVisible();
    await expect(jun.page.getByText('Friend room · busy times only')).toBeVisible();
    await expect(jun.page.getByRole('listitem')).toHaveText([/Mina$/]);
  });
});

test.describe('joining', () => {
  test('backing out sends nothing and keeps no key', async ({ launchRelayPhone }) => {
    const [mina, jun] = await Promise.all([launchRelayPhone(), launchRelayPhone()]);
    const { code } = await steps.arrangeRoom(mina);
    await steps.openJoinScreen(jun);
    await steps.submitCode(jun, code);
    await steps.submitLabel(jun, 'Jun');

    await jun.getButton('Close').click();
    await jun.getButton('Back').click();
    await jun.getButton('Discard').click();

    await expect(jun.page.getByText('Make a room')).toBeVisible();
    expect(jun.requests.map((request) => request.method())).toEqual(['GET']);
    expect(await jun.page.evaluate(() => Object.keys(localStorage).join())).not.toMatch(/roomKey/);
  });

  test('a code for a room that the phone is in opens that room', async ({ phone }) => {
    const { code } = await steps.arrangeRoom(phone);
    await steps.openJoinScreen(phone);

    await steps.submitCode(phone, code.toLowerCase().replaceAll('-', ' \n'));

    await expect(steps.getMemberChips(phone)).toHaveText([/Mina \(you\)/]);
  });

  test('a denied camera points to the settings, and works once it is allowed', async ({
    phone,
  }) => {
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
    const code = await createSampleRoom(phone);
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
});
