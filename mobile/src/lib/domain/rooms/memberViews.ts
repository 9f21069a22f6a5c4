/** How members are listed: their order, colours, distinct names and freshness. */
import { DAY_MS } from '@/lib/domain/days';
import { toSearchText } from '@/lib/domain/text';
import { SELF_COLOR_INDEX, type MemberSummary } from './members';
import { MAX_MEMBERS, type Room } from './room';

const STALE_AFTER_MS = 3 * DAY_MS;
const UNKNOWN_INITIAL = '?';

export interface MemberView {
  id: string;
  /** Unique in the room: a second Mina is `Mina (2)`. Null when no name could be read. */
  name: string | null;
  /** Unique in the room, so that colour is never the only sign: `M`, `M2`, `?`. */
  initial: string;
  /** Below `MAX_MEMBERS`, and constant while the member stays. */
  colorIndex: number;
  isSelf: boolean;
  isCounted: boolean;
  /** All the time of a `withdrawn` or `unreadable` member is unknown. */
  sharing: 'shared' | 'withdrawn' | 'unreadable';
  publishedAt: number | null;
  /** The member has not published for three days. */
  isStale: boolean;
}

type MemberFacts = Omit<MemberView, 'initial' | 'isStale'>;

function describeSelf(room: Room): MemberFacts {
  return {
    id: room.memberId,
    name: room.label,
    colorIndex: SELF_COLOR_INDEX,
    isSelf: true,
    isCounted: room.isSelfCounted,
    sharing: room.lastUpload?.content === 'schedule' ? 'shared' : 'withdrawn',
    publishedAt: room.lastUpload?.publishedAt ?? null,
  };
}

function getSharing({ header }: MemberSummary): MemberView['sharing'] {
  if (!header) return 'unreadable';
  return header.until > header.publishedAt ? 'shared' : 'withdrawn';
}

function describeOther(member: MemberSummary): MemberFacts {
  return {
    id: member.id,
    name: member.header?.label || null,
    colorIndex: member.colorIndex % MAX_MEMBERS,
    isSelf: false,
    isCounted: member.isCounted,
    sharing: getSharing(member),
    publishedAt: member.header?.publishedAt ?? null,
  };
}

/** Returns a function that numbers each text it has returned before, in any letter case. */
function createDeduplicator(addOrdinal: (text: string, ordinal: number) => string) {
  const usedTexts = new Set<string>();
  return (text: string): string => {
    let candidate = text;
    for (let ordinal = 2; usedTexts.has(toSearchText(candidate)); ordinal += 1) {
      candidate = addOrdinal(text, ordinal);
    }
    usedTexts.add(toSearchText(candidate));
    return candidate;
  };
}

function getInitial(name: string | null): string {
  const [initial = UNKNOWN_INITIAL] = Array.from(name?.toUpperCase() ?? '');
  return initial;
}

/** The viewer first, then the others by colour. `room` is null before the viewer has joined. */
export function listMemberViews(
  room: Room | null,
  members: readonly MemberSummary[],
  now: number,
): MemberView[] {
  const others = members
    .filter((member) => member.isPresent)
    .sort((left, right) => left.colorIndex - right.colorIndex)
    .map(describeOther);
  const toUniqueName = createDeduplicator((name, ordinal) => `${name} (${ordinal})`);
  const toUniqueInitial = createDeduplicator((initial, ordinal) => `${initial}${ordinal}`);

  return (room ? [describeSelf(room), ...others] : others).map((member) => ({
    ...member,
    name: member.name === null ? null : toUniqueName(member.name),
    initial: toUniqueInitial(getInitial(member.name)),
    isStale: member.publishedAt !== null && now - member.publishedAt >= STALE_AFTER_MS,
  }));
}
