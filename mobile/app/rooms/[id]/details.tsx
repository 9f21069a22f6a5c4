/** A room's members and settings. */
import { useLocalSearchParams } from 'expo-router';
import { RoomDetailsScreen, RoomLoader } from '@/components/rooms';

export default function RoomDetailsRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <RoomLoader key={id} roomId={id} screen={RoomDetailsScreen} />;
}
