/** What the screens know about a room and about an invite. Neither holds a key. */
import type { InviteCodeProblem } from './inviteCode';
import type { MemberView } from './memberViews';
import type { Room, RoomIdentity, RoomKind, RoomStatus } from './room';

/** `unreachable` includes an answer that is not the relay's, such as a Wi-Fi login page. */
export type RelayFailure = 'offline' | 'unreachable' | 'timeout' | 'rateLimited' | 'serverError';

/** `keyMissing`: the secure store has lost the key, so the room needs its invite code again. */
export type RoomState = Exclude<RoomStatus, 'retiring'> | 'keyMissing';

export interface RoomView
  extends RoomIdentity, Pick<Room, 'id' | 'retiredBy' | 'sharesBusyHours' | 'slotPreferences'> {
  state: RoomState;
  members: MemberView[];
  sharedCount: number;
  /** True once the first upload has succeeded, for as long as the code is of use. */
  canInvite: boolean;
  /** The "last updated" time. */
  fetchedAt: number | null;
  hasUnsentChange: boolean;
  /** The blocks exceed the largest envelope, so the room gets a withdrawal instead. */
  isTooLarge: boolean;
  /** Why the last request failed; null after a success. */
  failure: RelayFailure | null;
}

export interface JoinOffer {
  roomId: string;
  name: string;
  kind: RoomKind;
  members: MemberView[];
  /** The owner's name in a membership that this join replaces, as after a lost key. */
  previousLabel: string | null;
}

/** `unreadable`: the room exists, but none of its blobs can be opened. */
export type JoinProblem =
  | InviteCodeProblem
  | Exclude<RelayFailure, 'rateLimited'>
  | 'noRelay'
  | 'notFound'
  | 'full'
  | 'unreadable';

export type InviteLookup =
  | { outcome: 'found'; offer: JoinOffer }
  | { outcome: 'alreadyJoined'; roomId: string }
  | { outcome: 'retired'; retiredBy: string }
  | { outcome: 'failed'; problem: JoinProblem };
