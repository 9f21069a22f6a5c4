/** The steps that an owner takes in View Together, and shortcuts that arrange a room for a test. */
import { expect, type Locator } from '@playwright/test';
import type { DayKey } from '@/lib/domain/days';
import type { RoomIdentity } from '@/lib/domain/rooms/room';
import { formatDate } from '@/locales/formats';
import type { Phone } from './Phone';

export interface SharedRoom {
  roomId: string;
  code: string;
}

const DEFAULT_ROOM: RoomIdentity = { kind: 'friend', name: 'Book club', label: 'Mina' };

export function getSheet({ page }: Phone): Locator {
  return page.getByRole('dialog').last();
}

export function getMemberChips({ page, t }: Phone): Locator {
  return page.getByRole('group', { name: t('rooms.members.chips') }).getByRole('checkbox');
}

export function getSlots({ page, language }: Phone, date: DayKey): Locator {
  const name = formatDate(date, 'weekdayDay', language);
  return page.getByRole('group', { name, exact: true }).getByRole('button');
}

export function getDayColumn(phone: Phone, date: DayKey): Locator {
  const day = formatDate(date, 'weekdayMonthDay', phone.language);
  return phone.getButton(phone.t('rooms.grid.openDay', { day }));
}

export function getNameInput({ page, t }: Phone, field: 'name' | 'label'): Locator {
  return page.getByRole('textbox', { name: t(`rooms.fields.${field}.label`) });
}

export async function openRoomList(phone: Phone): Promise<void> {
  await phone.openTab('calendar');
  await phone.getButton(phone.t('calendar.viewTogether')).click();
}

/** From the room list. */
export async function openListedRoom(phone: Phone, name = DEFAULT_ROOM.name): Promise<void> {
  await phone.page.getByRole('button', { name: `${name},` }).click();
}

/** From any tab. */
export async function openRoom(phone: Phone, name?: string): Promise<void> {
  await openRoomList(phone);
  await openListedRoom(phone, name);
}

export async function openJoinScreen(phone: Phone): Promise<void> {
  await openRoomList(phone);
  await phone.getButton(phone.t('rooms.list.join')).click();
}

export async function goBack(phone: Phone, screenCount = 1): Promise<void> {
  for (let count = 0; count < screenCount; count += 1) {
    const url = phone.page.url();
    await phone.getButton(phone.t('common.back')).click();
    await expect(phone.page).not.toHaveURL(url);
  }
}

/** Fills in the owner's name, and goes on to Share Preview. */
export async function submitLabel(phone: Phone, label: string): Promise<void> {
  await getNameInput(phone, 'label').fill(label);
  await phone.getButton(phone.t('rooms.openPreview')).click();
}

/** From the room list, as far as Share Preview. */
export async function submitNewRoom(phone: Phone, fields: Partial<RoomIdentity> = {}) {
  const { page, t } = phone;
  const { kind, name, label } = { ...DEFAULT_ROOM, ...fields };
  await phone.getButton(t('rooms.list.create')).click();
  await page.getByRole('radio', { name: t(`rooms.kinds.${kind}.description`) }).click();
  await getNameInput(phone, 'name').fill(name);
  await submitLabel(phone, label);
}

/** On the join screen: types `text` and looks it up. */
export async function submitCode(phone: Phone, text: string): Promise<void> {
  await phone.page.getByRole('textbox', { name: phone.t('rooms.invite.code') }).fill(text);
  await phone.getButton(phone.t('rooms.join.find')).click();
}

export function getConfirmButton(phone: Phone): Locator {
  return getSheet(phone).getByRole('button', { name: /^Share \d|^Start sharing|공유.*하기$/ });
}

/** Answers the camera stand-in's permission prompt. */
export async function startScan(phone: Phone, answer: 'accept' | 'dismiss'): Promise<void> {
  phone.page.once('dialog', (dialog) => void dialog[answer]());
  await phone.getButton(phone.t('rooms.join.scan')).click();
}

/** From the room screen. */
export async function leaveOpenRoom(phone: Phone): Promise<void> {
  for (const key of ['details.open', 'leave.action', 'leave.confirm'] as const) {
    await phone.getButton(phone.t(`rooms.${key}`)).click();
  }
}

/** `time` is `HH:mm`. */
export async function pickTime(phone: Phone, rowName: RegExp, time: string): Promise<void> {
  await phone.getButton(rowName).click();
  await phone.page.locator('input[type=time]').fill(time);
  await phone.getButton(phone.t('common.done')).click();
}

export function setNetworkConnected({ page }: Phone, isConnected: boolean): Promise<void> {
  return page.evaluate((value) => window.galpi.setNetworkConnected(value), isConnected);
}

export function addSampleFriends({ page }: Phone, roomId: string, count: number): Promise<void> {
  return page.evaluate((args) => window.galpi.addSampleFriends(args.roomId, args.count), {
    roomId,
    count,
  });
}

/** Creates and publishes a room through the services. */
export function arrangeRoom(phone: Phone, fields: Partial<RoomIdentity> = {}): Promise<SharedRoom> {
  return phone.page.evaluate(
    async (identity) => {
      const { rooms } = window.galpi.services;
      const roomId = await rooms.createRoom(identity);
      await rooms.confirmSharing(roomId);
      await rooms.waitUntilIdle();
      const code = await rooms.getInviteCode(roomId);
      if (code === null) throw new Error('The first upload failed');
      return { roomId, code };
    },
    { ...DEFAULT_ROOM, ...fields },
  );
}

/** Joins and publishes through the services. */
export function arrangeMembership(phone: Phone, code: string, label: string): Promise<void> {
  return phone.page.evaluate(
    async (form) => {
      const { rooms } = window.galpi.services;
      const lookup = await rooms.lookUpInvite(form.code);
      if (lookup.outcome !== 'found') throw new Error(`Lookup gave ${JSON.stringify(lookup)}`);
      rooms.prepareJoin(form);
      await rooms.confirmSharing(lookup.offer.roomId);
      await rooms.waitUntilIdle();
    },
    { code, label },
  );
}

/** Empties the secure store's stand-in, as a restore onto another phone does, and relaunches. */
export async function clearSecureStore(phone: Phone): Promise<void> {
  await phone.page.evaluate(() => {
    const keys = Object.keys(localStorage).filter((key) => key.startsWith('galpi-dev.secret.'));
    for (const key of keys) localStorage.removeItem(key);
  });
  await phone.openApp();
}
