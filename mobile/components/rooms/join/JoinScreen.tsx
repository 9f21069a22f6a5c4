/** Joining a room: first its code, then the room that the code leads to. */
import { useInviteLookup } from '@/hooks/rooms/useJoinRoom';
import { useRoomList } from '@/hooks/rooms/useRooms';
import { CodeStep } from './CodeStep';
import { OfferStep } from './OfferStep';

interface JoinScreenProps {
  /** The room whose retired code the new one replaces. */
  retiredRoomId?: string;
}

export function JoinScreen({ retiredRoomId }: JoinScreenProps) {
  const lookup = useInviteLookup();
  const { data: rooms = [] } = useRoomList();
  if (lookup.data?.outcome !== 'found') return <CodeStep lookup={lookup} />;

  const { offer } = lookup.data;
  const retiredRoom = rooms.find(({ id, state }) => id === retiredRoomId && state === 'retired');
  const defaultLabel = offer.previousLabel ?? (retiredRoom ?? rooms.at(-1))?.label ?? '';
  return <OfferStep offer={offer} defaultLabel={defaultLabel} retiredRoom={retiredRoom} />;
}
