/** A tour of a room whose schedules are missing, and of the states in which it does not share. */
import * as steps from '@dev/e2e/support/roomSteps';
import { addOwnEntries, arrangeSampleRoom, ROOM_TEXTS } from './roomsSample';
import type { Tour } from './tour';

export const tourRoomStates: Tour = async (phone, inspectScreen) => {
  const { page, t } = phone;
  const texts = ROOM_TEXTS[phone.language];
  await addOwnEntries(phone);
  await phone.setTime('2026-12-17T15:00:00+09:00');
  const { roomId } = await arrangeSampleRoom(phone, 'friend');
  await steps.addSampleFriends(phone, roomId, 1);
  await phone.setTime('2027-01-11T10:00:00+09:00');
  await steps.addSampleFriends(phone, roomId, 1);
  const largeRoom = await steps.arrangeRoom(phone, { name: texts.longRoom, label: texts.label });
  await steps.addSampleFriends(phone, largeRoom.roomId, 8);
  await page.evaluate((identity) => window.galpi.services.rooms.createRoom(identity), {
    kind: 'partner' as const,
    name: texts.partnerRoom,
    label: texts.label,
  });
  await steps.openRoomList(phone);
  await page.getByText(t('rooms.states.draft.status')).waitFor();
  await inspectScreen('list');

  await steps.openListedRoom(phone, texts.friendRoom);
  await page.getByTestId('unknown-time').first().waitFor();
  await inspectScreen('stale-member');

  await page.evaluate((id) => window.galpi.actAsSampleFriend(id, 'corrupt'), roomId);
  await page.getByText(t('rooms.slots.none')).waitFor();
  await page.getByRole('button', { name: t('rooms.status.lastUpdated', { when: '' }) }).hover();
  await inspectScreen('all-but-one');

  await steps.setNetworkConnected(phone, false);
  await phone.addEntries([{ date: '2027-01-12', startMin: 1140 }]);
  await page.getByText(t('rooms.notices.changeWaiting')).hover();
  await inspectScreen('offline');

  await steps.setNetworkConnected(phone, true);
  await page.evaluate((id) => window.galpi.actAsSampleFriend(id, 'retire'), roomId);
  await phone.getButton(t('rooms.states.retired.action')).waitFor();
  await inspectScreen('retired');

  await phone.runSql(`UPDATE rooms SET status = 'full' WHERE id = '${largeRoom.roomId}'`);
  await steps.goBack(phone);
  await steps.openListedRoom(phone, texts.longRoom);
  await phone.getButton(t('rooms.states.full.action')).waitFor();
  await inspectScreen('full');

  await steps.clearSecureStore(phone);
  await steps.openRoom(phone, texts.longRoom);
  await phone.getButton(t('rooms.states.keyMissing.action')).waitFor();
  await inspectScreen('key-missing');

  await phone.openApp('/rooms/unknown');
  await phone.getButton(t('rooms.gone.action')).waitFor();
  await inspectScreen('gone');
};
