/** A room. There is no watching without sharing: until it is confirmed, it opens Share Preview. */
import { useRouter } from 'expo-router';
import { useState } from 'react';
import { SharePreviewSheet } from '@/components/rooms/preview/SharePreviewSheet';
import type { RoomView } from '@/lib/domain/rooms/roomView';
import { ActiveRoom } from './ActiveRoom';
import { InactiveRoom } from './InactiveRoom';

export function RoomScreen({ room }: { room: RoomView }) {
  const router = useRouter();
  const { state } = room;
  const isUnconfirmed = state === 'draft' || state === 'paused';
  const [isPreviewOpen, setIsPreviewOpen] = useState(isUnconfirmed);
  const openPreview = () => setIsPreviewOpen(true);
  const closePreview = () => setIsPreviewOpen(false);

  function handleConfirmed(): void {
    closePreview();
    const isNewRoom = state === 'draft' && room.members.length === 1;
    if (isNewRoom) router.navigate(`/rooms/${room.id}/invite`);
  }

  return (
    <>
      {state === 'active' ? (
        <ActiveRoom room={room} onOpenPreview={openPreview} />
      ) : (
        <InactiveRoom room={room} state={state} onOpenPreview={openPreview} />
      )}
      {isPreviewOpen && (isUnconfirmed || state === 'active') && (
        <SharePreviewSheet
          roomId={room.id}
          isSharing={state === 'active'}
          onConfirmed={handleConfirmed}
          onClose={closePreview}
        />
      )}
    </>
  );
}
