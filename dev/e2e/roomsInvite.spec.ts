/** Creating a room and passing its code on. */
import jsQR from 'jsqr';
import sharp from 'sharp';
import { PAPER_TONES } from '@/schemas/settings';
import { expect, test } from './support/relayFixtures';
import * as steps from './support/roomSteps';

async function openInvite(phone) {
  const room = await steps.arrangeRoom(phone);
  await steps.openRoom(phone);
  await phone.getButton('Invite someone').click();
  return room;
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
