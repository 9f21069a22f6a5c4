/** Reads a room for one of its screens, and stands in while it loads or once it is gone. */
import { useRouter } from 'expo-router';
import type { ComponentType } from 'react';
import { useTranslation } from 'react-i18next';
import { PageMessage, QueryFallback } from '@/components/feedback';
import { Button, Screen, TopBar } from '@/components/ui';
import { useRoom } from '@/hooks/rooms/useRooms';
import type { RoomView } from '@/lib/domain/rooms/roomView';

interface RoomLoaderProps {
  roomId: string;
  screen: ComponentType<{ room: RoomView }>;
}

export function RoomLoader({ roomId, screen: LoadedScreen }: RoomLoaderProps) {
  const { t } = useTranslation();
  const router = useRouter();
  const query = useRoom(roomId);
  if (query.data) return <LoadedScreen room={query.data} />;
  return (
    <Screen header={<TopBar />}>
      {query.data === null ? (
        <PageMessage title={t('rooms.gone.title')} body={t('rooms.gone.body')}>
          <Button label={t('rooms.gone.action')} onPress={() => router.dismissTo('/rooms')} />
        </PageMessage>
      ) : (
        <QueryFallback query={query} />
      )}
    </Screen>
  );
}
