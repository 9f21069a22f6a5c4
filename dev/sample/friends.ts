/** Acts as the sample friends' phones: their blobs go through the app's own sealing. */
import { sha256 } from '@noble/hashes/sha2.js';
import { concatBytes, utf8ToBytes } from '@noble/hashes/utils.js';
import { getNextSequence, NONCE_BYTES } from '@/lib/domain/rooms/envelope';
import { formatInviteCode } from '@/lib/domain/rooms/inviteCode';
import { deriveMemberId, deriveRoomId, SECRET_BYTES, type Invite } from '@/lib/domain/rooms/keys';
import { readBlobSequence, type MemberBlob } from '@/lib/domain/rooms/memberBlob';
import { sealSchedule } from '@/lib/domain/rooms/payload';
import { MAX_MEMBERS, type RoomKind, type Schedule } from '@/lib/domain/rooms/room';
import { secureRandom } from '@/lib/platform/device';
import type { Services } from '@/lib/services';
import { buildFirstUpload, requireInvite } from '@/test/roomBuilders';
import { browserLocale, devClock } from '../stand-ins/device';
import { devRelay } from '../stand-ins/rooms';
import { listFriendEntries, SAMPLE_FRIENDS, SAMPLE_ROOMS } from './friendsData';

export type FriendAction = 'publish' | 'withdraw' | 'retire' | 'corrupt' | 'leave';

interface SampleRoom extends Invite {
  name: string;
}

/** A secret derived from the name lets the panel act as the same friend after a reload. */
function listFriends(room: SampleRoom, blobs: MemberBlob[]) {
  const roomId = deriveRoomId(room);
  return SAMPLE_FRIENDS.map((friend) => {
    const memberSecret = sha256(concatBytes(room.roomKey, utf8ToBytes(friend.name.en)));
    const memberId = deriveMemberId(roomId, memberSecret);
    const blob = blobs.find((candidate) => candidate.memberId === memberId);
    return { ...friend, room, roomId, memberId, memberSecret, blob };
  });
}

type Friend = ReturnType<typeof listFriends>[number];

function buildFriendSchedule(friend: Friend, action: Exclude<FriendAction, 'leave'>): Schedule {
  const statuses = {
    publish: 'active',
    corrupt: 'active',
    withdraw: 'paused',
    retire: 'retiring',
  } as const;
  const language = browserLocale.getLanguage();
  const now = devClock.now();
  const { kind, name } = friend.room;
  const room = { kind, name, label: friend.name[language], status: statuses[action] };
  return buildFirstUpload(room, listFriendEntries(friend, language, now), now).schedule;
}

async function performAction(friend: Friend, action: FriendAction): Promise<void> {
  const { room, roomId, memberId, memberSecret, blob } = friend;
  if (action === 'leave') return devRelay.deleteBlob(roomId, memberId, memberSecret);
  const roomKey = action === 'corrupt' ? secureRandom.generateBytes(SECRET_BYTES) : room.roomKey;
  const lastSequence = (blob && readBlobSequence(blob)) ?? 0;
  const envelope = sealSchedule(
    buildFriendSchedule(friend, action),
    { kind: room.kind, roomKey, roomId, memberId },
    {
      sequence: getNextSequence(lastSequence, devClock.now()),
      nonce: secureRandom.generateBytes(NONCE_BYTES),
    },
  );
  await devRelay.putBlob(roomId, memberId, envelope, memberSecret);
}

async function fetchFriends({ rooms }: Services, roomId: string) {
  const room = await rooms.getRoom(roomId);
  const code = await rooms.getInviteCode(roomId);
  if (!room || !code) throw new Error('The room has no invite code before its first upload');
  const snapshot = await devRelay.getBlobs(roomId);
  const blobs = snapshot === 'notModified' ? [] : snapshot.blobs;
  return {
    friends: listFriends({ ...requireInvite(code), name: room.name }, blobs),
    vacancyCount: MAX_MEMBERS - blobs.length,
  };
}

/** Adds up to `friendCount` friends, stopping when the room is full. */
export async function addSampleFriends(
  services: Services,
  roomId: string,
  friendCount: number,
): Promise<void> {
  const { friends, vacancyCount } = await fetchFriends(services, roomId);
  const newcomers = friends.filter((friend) => !friend.blob);
  for (const friend of newcomers.slice(0, Math.min(friendCount, vacancyCount))) {
    await performAction(friend, 'publish');
  }
  await services.rooms.refreshRoom(roomId);
}

/** Acts as the room's last friend in the order of `SAMPLE_FRIENDS`. */
export async function actAsSampleFriend(
  services: Services,
  roomId: string,
  action: FriendAction,
): Promise<void> {
  const { friends } = await fetchFriends(services, roomId);
  const friend = friends.findLast(({ blob }) => blob);
  if (!friend) throw new Error('The room has no sample friend');
  await performAction(friend, action);
  await services.rooms.refreshRoom(roomId);
}

/** Returns the invite code of a new room that has only sample friends in it. */
export async function createSampleRoom(kind: RoomKind): Promise<string> {
  const { name, friendCount } = SAMPLE_ROOMS[kind];
  const roomKey = secureRandom.generateBytes(SECRET_BYTES);
  const room = { kind, roomKey, name: name[browserLocale.getLanguage()] };
  for (const friend of listFriends(room, []).slice(0, friendCount)) {
    await performAction(friend, 'publish');
  }
  return formatInviteCode(room);
}
