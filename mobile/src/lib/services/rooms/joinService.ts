/** Looks up an invite. Until Share Preview is confirmed, its key is held in memory only. */
import { findRoom } from '@/lib/db/roomStore';
import { parseInviteCode } from '@/lib/domain/rooms/inviteCode';
import { deriveRoomId, type Invite } from '@/lib/domain/rooms/keys';
import {
  findRetiredBy,
  findRoomName,
  listMemberUpdates,
  type Member,
} from '@/lib/domain/rooms/members';
import { listMemberViews } from '@/lib/domain/rooms/memberViews';
import { MAX_MEMBERS, type Room } from '@/lib/domain/rooms/room';
import type { InviteLookup, JoinOffer, JoinProblem } from '@/lib/domain/rooms/roomView';
import { RELAY_STATUS, RelayStatusError } from '@/lib/ports/rooms';
import { joinRoomFormSchema } from '@/schemas/roomForms';
import { generateMembership, type Membership } from './membershipService';
import { classifyFailure, isRelayError } from './relayFailures';
import type { RoomContext } from './roomContext';

export interface PendingJoin extends Membership {
  members: Member[];
}

interface FoundRoom {
  offer: JoinOffer;
  roomKey: Uint8Array;
  members: Member[];
  fetchedAt: number;
}

function reportProblem(problem: JoinProblem): InviteLookup {
  return { outcome: 'failed', problem };
}

export function createJoinService({ credentialStore, database, platform }: RoomContext) {
  // Replaced as a whole, so that a lookup which finishes after `cancelJoin` keeps no key.
  let attempt: { found?: FoundRoom; pendingJoin?: PendingJoin } = {};

  function cancelJoin(): void {
    attempt = {};
  }

  async function fetchMembers(invite: Invite, roomId: string): Promise<Member[] | JoinProblem> {
    const { relay, network } = platform.rooms;
    if (!relay) return 'noRelay';
    try {
      const snapshot = await relay.getBlobs(roomId);
      if (snapshot === 'notModified') return 'unreachable';
      return listMemberUpdates([], snapshot.blobs, { ...invite, roomId });
    } catch (error) {
      if (!isRelayError(error)) throw error;
      const isClientError =
        error instanceof RelayStatusError && error.status < RELAY_STATUS.serverError;
      return isClientError ? 'notFound' : classifyFailure(error, network);
    }
  }

  function describeRoom(invite: Invite, members: Member[], stored: Room | null): InviteLookup {
    const retiredBy = findRetiredBy(members);
    if (retiredBy !== null) return { outcome: 'retired', retiredBy };
    const others = members.filter((member) => member.id !== stored?.memberId);
    if (others.length >= MAX_MEMBERS) return reportProblem('full');
    const name = findRoomName(members);
    if (name === null) return reportProblem('unreadable');
    const offer = {
      roomId: deriveRoomId(invite),
      name,
      kind: invite.kind,
      members: listMemberViews(null, others, platform.clock.now()),
      previousLabel: stored?.label ?? null,
    };
    return { outcome: 'found', offer };
  }

  /** `text` is a scanned code or a pasted message. Text without a valid code makes no request. */
  async function lookUpInvite(text: string): Promise<InviteLookup> {
    cancelJoin();
    const ownAttempt = attempt;
    const invite = parseInviteCode(text);
    if ('problem' in invite) return reportProblem(invite.problem);

    const roomId = deriveRoomId(invite);
    const stored = await database.read((session) => findRoom(session, roomId));
    if (stored && stored.retiredBy !== null) {
      return { outcome: 'retired', retiredBy: stored.retiredBy };
    }
    if (stored && (await credentialStore.findCredentials(stored.memberId))) {
      return { outcome: 'alreadyJoined', roomId };
    }

    const fetched = await fetchMembers(invite, roomId);
    if (typeof fetched === 'string') return reportProblem(fetched);
    const lookup = describeRoom(invite, fetched, stored);
    if (lookup.outcome === 'found') {
      // The owner's copy from before a lost key no longer follows their entries.
      const members = fetched.map((member) => ({
        ...member,
        isCounted: member.id !== stored?.memberId,
      }));
      const fetchedAt = platform.clock.now();
      ownAttempt.found = { offer: lookup.offer, roomKey: invite.roomKey, members, fetchedAt };
    }
    return lookup;
  }

  /** Names the owner in the room that was last found, after which Share Preview accepts its id. */
  function prepareJoin(form: { label: string }): void {
    if (!attempt.found) throw new Error('prepareJoin requires a lookup with outcome "found"');
    const { offer, roomKey, members, fetchedAt } = attempt.found;
    const identity = { ...offer, ...joinRoomFormSchema.parse(form) };
    const { room, credentials } = generateMembership(platform, identity, roomKey);
    attempt.pendingJoin = { room: { ...room, fetchedAt }, credentials, members };
  }

  function findPendingJoin(roomId: string): PendingJoin | null {
    return attempt.pendingJoin?.room.id === roomId ? attempt.pendingJoin : null;
  }

  return { lookUpInvite, prepareJoin, cancelJoin, findPendingJoin };
}

export type JoinService = ReturnType<typeof createJoinService>;
