/** Tours of the room screen: its sheets, and its overlay from 3 members to 12. */
import type { Phone } from '@dev/e2e/support/Phone';
import * as steps from '@dev/e2e/support/roomSteps';
import { addOwnEntries, arrangeSampleRoom, ROOM_TEXTS } from './roomsSample';
import type { Tour } from './tour';

async function openRoomOfThree(phone: Phone): Promise<string> {
  await addOwnEntries(phone);
  const { roomId } = await arrangeSampleRoom(phone, 'friend');
  await steps.addSampleFriends(phone, roomId, 2);
  await steps.openRoom(phone, ROOM_TEXTS[phone.language].friendRoom);
  await steps.getDayColumn(phone, '2027-01-11').waitFor();
  return roomId;
}

async function inspectAndCloseSheet(phone: Phone, inspect: () => Promise<void>): Promise<void> {
  const closeButton = phone.getButton(phone.t('common.close'));
  await closeButton.click({ trial: true });
  await inspect();
  await closeButton.click();
}

export const tourRoom: Tour = async (phone, inspectScreen) => {
  const { page, t } = phone;
  await openRoomOfThree(phone);
  await inspectScreen('week');

  await steps.getDayColumn(phone, '2027-01-14').click();
  await inspectAndCloseSheet(phone, () => inspectScreen('day'));

  await page.getByRole('button', { name: t('rooms.filters.hours') }).click();
  await inspectAndCloseSheet(phone, () => inspectScreen('hours'));

  await page.getByRole('button', { name: t('rooms.slots.conflict') }).click();
  await inspectAndCloseSheet(phone, () => inspectScreen('slot'));

  await steps.getMemberChips(phone).last().click();
  await page.getByRole('checkbox', { checked: false }).waitFor();
  await inspectScreen('counted-out');

  await phone.getButton(t('rooms.details.open')).click();
  await phone.getButton(t('rooms.leave.action')).waitFor();
  await inspectScreen('details');

  await page.getByRole('button', { name: t('rooms.startOver.action') }).click();
  await page.getByText(t('rooms.startOver.body')).waitFor();
  await inspectScreen('start-over');
  await phone.getButton(t('common.cancel')).click();

  await phone.getButton(t('rooms.leave.action')).click();
  await page.getByText(t('rooms.leave.body.shared')).waitFor();
  await inspectScreen('leave');
};

export const tourRoomSizes: Tour = async (phone, inspectScreen) => {
  const { t } = phone;
  const roomId = await openRoomOfThree(phone);
  const chips = steps.getMemberChips(phone);
  for (const memberCount of [4, 6, 12]) {
    await steps.addSampleFriends(phone, roomId, memberCount - (await chips.count()));
    await chips.nth(memberCount - 1).waitFor();
    await inspectScreen(`${memberCount}-members`);
  }

  await chips.nth(1).click({ delay: 1000 });
  await phone.getButton(t('rooms.grid.clearHighlight')).waitFor();
  await inspectScreen('one-of-12');
};
