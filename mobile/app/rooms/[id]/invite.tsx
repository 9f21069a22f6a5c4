/** A room's invite. */
import { useLocalSearchParams } from 'expo-router';
import { InviteScreen, RoomLoader } from '@/components/rooms';

export default function InviteRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <RoomLoader key={id} roomId={id} screen={InviteScreen} />;
}
