/** Queries for rooms. They read the database only; `useRoomSync` does the fetching. */
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useServices } from '@/contexts/ServicesContext';
import { useCurrentMinute } from '@/hooks/useClock';
import type { ChangeTopic } from '@/lib/db/changes';
import type { DayKey } from '@/lib/domain/days';
import type { PendingChoices } from '@/lib/domain/rooms/sharePreview';

const SHARE_TOPICS = ['rooms', 'entries', 'busyHours'] as const;
const WEEK_TOPICS = [...SHARE_TOPICS, 'roomMembers'] as const;
const STATUS_TOPICS = [...WEEK_TOPICS, 'roomSync'] as const;

/** Only a selected result is structurally shared across query keys, which memoised rows rely on. */
function keepUnchangedReferences<Data>(data: Data): Data {
  return data;
}

/** For a result that depends on the time: it is read again each minute, with no loading state. */
function useMinuteQuery<Data>(
  key: readonly unknown[],
  topics: readonly ChangeTopic[],
  queryFn: () => Promise<Data>,
) {
  return useQuery({
    queryKey: ['rooms', ...key, useCurrentMinute()],
    queryFn,
    placeholderData: keepPreviousData,
    select: keepUnchangedReferences<Data>,
    meta: { topics },
  });
}

export function useHasRelay(): boolean {
  return useServices().rooms.hasRelay;
}

/** Behind an open room, the list is not read again for each of that room's polls. */
export function useRoomList() {
  const topics = useIsFocused() ? STATUS_TOPICS : WEEK_TOPICS;
  return useMinuteQuery(['list', topics], topics, useServices().rooms.listRooms);
}

export function useRoom(roomId: string) {
  const { rooms } = useServices();
  return useMinuteQuery(['room', roomId], STATUS_TOPICS, () => rooms.getRoom(roomId));
}

export function useRoomWeek(roomId: string, weekStart: DayKey) {
  const { rooms } = useServices();
  return useMinuteQuery(['week', roomId, weekStart], WEEK_TOPICS, () =>
    rooms.getRoomWeek(roomId, weekStart),
  );
}

export function useSharePreview(roomId: string, choices: PendingChoices) {
  const { rooms } = useServices();
  return useMinuteQuery(['preview', roomId, choices], SHARE_TOPICS, () =>
    rooms.getSharePreview(roomId, choices),
  );
}

/** The code holds the room key, so it leaves the cache with its screen. */
export function useInviteCode(roomId: string) {
  const { rooms } = useServices();
  return useQuery({
    queryKey: ['rooms', 'inviteCode', roomId],
    queryFn: () => rooms.getInviteCode(roomId),
    gcTime: 0,
    meta: { topics: ['rooms'] },
  });
}

/** The rooms that are sharing now. */
export function useRecipients() {
  return useQuery({
    queryKey: ['rooms', 'recipients'],
    queryFn: useServices().rooms.listRecipients,
    meta: { topics: ['rooms'] },
  });
}
