/** Joining a room. The invite code holds the room's key, so it is never a route parameter. */
import { useLocalSearchParams } from 'expo-router';
import { JoinScreen } from '@/components/rooms';

export default function JoinRoute() {
  const { retiredRoomId } = useLocalSearchParams<{ retiredRoomId?: string }>();
  return <JoinScreen retiredRoomId={retiredRoomId} />;
}
