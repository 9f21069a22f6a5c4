/** Tours of the two ways into a room: creating it and joining it. */
import * as steps from '@dev/e2e/support/roomSteps';
import { addOwnEntries, arrangeSampleRoom, ROOM_TEXTS } from './roomsSample';
import type { Tour } from './tour';

export const tourCreate: Tour = async (phone, inspectScreen) => {
  const { page, t } = phone;
  const texts = ROOM_TEXTS[phone.language];
  await addOwnEntries(phone);
  await steps.openRoomList(phone);
  await page.getByText(t('rooms.list.steps.create.title')).waitFor();
  await inspectScreen('no-rooms');

  await phone.getButton(t('rooms.list.create')).click();
  await steps.getNameInput(phone, 'name').fill(texts.friendRoom);
  await steps.submitLabel(phone, '');
  await page.getByText(t('rooms.errors.labelRequired')).waitFor();
  await inspectScreen('form');

  await steps.submitLabel(phone, texts.label);
  await steps.getConfirmButton(phone).click({ trial: true });
  await inspectScreen('preview');

  await page.getByRole('button', { name: t('rooms.busyHours.add') }).click();
  await page.getByText(t('rooms.busyHours.notShared')).waitFor();
  await inspectScreen('busy-hours');

  await phone.getButton(t('common.save')).click();
  await steps.getConfirmButton(phone).click({ trial: true });
  await inspectScreen('preview-with-busy-hours');

  await steps.setNetworkConnected(phone, false);
  await steps.getConfirmButton(phone).click();
  await page.getByText(t('rooms.invite.delayed.title')).waitFor();
  await inspectScreen('invite-offline');

  await steps.setNetworkConnected(phone, true);
  await phone.getButton(t('rooms.invite.copy')).waitFor();
  await inspectScreen('invite');

  await steps.goBack(phone);
  await steps.getDayColumn(phone, '2027-01-11').waitFor();
  await inspectScreen('alone');
};

export const tourJoin: Tour = async (phone, inspectScreen) => {
  const { page, t } = phone;
  const texts = ROOM_TEXTS[phone.language];
  await addOwnEntries(phone);
  await arrangeSampleRoom(phone, 'friend');
  const code = await page.evaluate(() => window.galpi.createSampleRoom('partner'));
  await steps.openJoinScreen(phone);
  await phone.getButton(t('rooms.join.scan')).waitFor();
  await inspectScreen('code');

  await steps.startScan(phone, 'dismiss');
  await steps.submitCode(phone, code.slice(0, -3));
  await page.getByText(t('rooms.join.problems.damagedCode.title')).waitFor();
  await inspectScreen('camera-denied-and-damaged-code');

  await steps.startScan(phone, 'accept');
  await phone.getButton(t('rooms.join.stopScan')).waitFor();
  await inspectScreen('scanning');

  await steps.submitCode(phone, code);
  await steps.getNameInput(phone, 'label').waitFor();
  await inspectScreen('offer');

  await steps.submitLabel(phone, texts.label);
  await page.getByRole('switch', { name: texts.privateEntry }).click();
  await page.getByText(t('rooms.preview.pending')).waitFor();
  await inspectScreen('partner-preview');

  await steps.getConfirmButton(phone).click();
  await steps.getDayColumn(phone, '2027-01-11').waitFor();
  await inspectScreen('partner-room');

  await page.getByRole('tab', { name: t('rooms.tabs.plans') }).click();
  await inspectScreen('partner-plans');

  await steps.goBack(phone, 2);
  await phone.openTab('today');
  await phone.getLineInput().fill(texts.line);
  await page.getByRole('switch').waitFor();
  await inspectScreen('sharing-notice');
};
