/** Test phones that share one relay, and the steps that their owners take. */
import { openEnvelope } from '@/lib/domain/rooms/envelope';
import { deriveRoomId } from '@/lib/domain/rooms/keys';
import type { RoomIdentity } from '@/lib/domain/rooms/room';
import { formatTimeRange } from '@/lib/domain/rooms/timeLabels';
import { getWeekStart, MONDAY, type DayKey } from '@/lib/domain/days';
import type { RoomRelay } from '@/lib/ports/rooms';
import { createRoomDoubles, type RelayRequest } from './doubles/rooms';
import { createTableRelay, type BlobRow } from './doubles/tableRelay';
import { requireInvite } from './roomBuilders';
import { startTestPhone, type TestPhone } from './testPhone';

export interface SharedRoom {
  roomId: string;
  code: string;
}

export function startPhoneOnRelay(server: RoomRelay): Promise<TestPhone> {
  return startTestPhone((platform) => {
    platform.rooms = createRoomDoubles(server);
  });
}

/** Two phones on one relay. Every clock reads `Date`, so Jest's fake timers drive them all. */
export async function startPhonePair() {
  const blobTable = new Map<string, BlobRow[]>();
  const clock = { now: () => Date.now() };
  const server = createTableRelay(blobTable, clock);
  const startPhone = () =>
    startTestPhone((platform) => {
      platform.clock.now = clock.now;
      platform.rooms = createRoomDoubles(server);
    });
  return { blobTable, server, mina: await startPhone(), jun: await startPhone() };
}

/** Creates a room, confirms its Share Preview and waits for the upload. */
export async function createSharedRoom(
  { services: { rooms } }: TestPhone,
  fields: Partial<RoomIdentity> = {},
): Promise<SharedRoom> {
  const roomId = await rooms.createRoom({
    kind: 'friend',
    name: 'Book club',
    label: 'Mina',
    ...fields,
  });
  await rooms.confirmSharing(roomId);
  await rooms.waitUntilIdle();
  const code = await rooms.getInviteCode(roomId);
  if (code === null) throw new Error('The first upload failed');
  return { roomId, code };
}

/** Joins by `code`, confirms Share Preview and waits for the upload. */
export async function joinRoom(
  { services: { rooms } }: TestPhone,
  code: string,
  label: string,
): Promise<void> {
  const lookup = await rooms.lookUpInvite(code);
  if (lookup.outcome !== 'found') throw new Error(`Lookup gave ${JSON.stringify(lookup)}`);
  rooms.prepareJoin({ label });
  await rooms.confirmSharing(lookup.offer.roomId);
  await rooms.waitUntilIdle();
}

/** The JSON of each upload that `phone` attempted, read without a schema that could strip keys. */
export function listUploads(phone: TestPhone, code: string): unknown[] {
  const invite = requireInvite(code);
  return phone.platform.rooms.requests.flatMap(({ roomId, memberId, ciphertext }) => {
    if (roomId !== deriveRoomId(invite) || !memberId || !ciphertext) return [];
    const plaintext = openEnvelope(ciphertext, { ...invite, roomId, memberId });
    if (!plaintext) throw new Error('An upload failed authentication');
    return JSON.parse(new TextDecoder().decode(plaintext)) as unknown;
  });
}

/** The English labels of the slots that the room screen shows on `date`. */
export async function listSlotLabels(
  phone: TestPhone,
  roomId: string,
  date: DayKey,
): Promise<string[]> {
  const week = await phone.services.rooms.getRoomWeek(roomId, getWeekStart(date, MONDAY));
  const day = week?.days.find((candidate) => candidate.date === date);
  if (!day) throw new Error(`The room has no day ${date}`);
  return day.slots.map((slot) => formatTimeRange(slot, 'en'));
}

export function listRequestMethods(phone: TestPhone): string[] {
  return phone.platform.rooms.requests.map((request) => request.method);
}

export function clearRequests(phone: TestPhone): void {
  phone.platform.rooms.requests.length = 0;
}

/** Fetches the room, and returns the names on its member chips. */
export async function fetchMemberNames({ services: { rooms } }: TestPhone, roomId: string) {
  await rooms.refreshRoom(roomId);
  return (await rooms.getRoom(roomId))?.members.map((member) => member.name);
}

/** Makes every request of `phone` with `method` reject with `error`. */
export function failRequests(phone: TestPhone, method: RelayRequest['method'], error: Error): void {
  phone.platform.rooms.interceptor = (request, send) =>
    request.method === method ? Promise.reject(error) : send();
}

/**
 * Suspends the next matching request before it reaches the relay. Resolves once it is suspended,
 * with a function that sends it and waits for the relay's answer.
 */
export function suspendNextRequest(
  phone: TestPhone,
  isMatch: (request: RelayRequest) => boolean,
): Promise<() => Promise<void>> {
  return new Promise((onSuspended) => {
    phone.platform.rooms.interceptor = (request, send) => {
      if (!isMatch(request)) return send();
      phone.platform.rooms.interceptor = null;
      return new Promise((resolve, reject) => onSuspended(() => send().then(resolve, reject)));
    };
  });
}
