/** A room's week and its free slots. */
import { useLocalSearchParams } from 'expo-router';
import { RoomLoader, RoomScreen } from '@/components/rooms';

export default function RoomRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <RoomLoader key={id} roomId={id} screen={RoomScreen} />;
}
