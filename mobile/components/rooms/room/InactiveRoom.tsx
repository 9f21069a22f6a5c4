/** A room that is not sharing: why, and the one step that brings it back. */
import { useRouter } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PageMessage } from '@/components/feedback';
import { LeaveDialog } from '@/components/rooms/details/ExitDialogs';
import { Button, Screen, TopBar } from '@/components/ui';
import { useRejoinRoom } from '@/hooks/rooms/useMembership';
import { MAX_MEMBERS, RELAY_RETENTION_DAYS } from '@/lib/domain/rooms/room';
import type { RoomState, RoomView } from '@/lib/domain/rooms/roomView';

interface InactiveRoomProps {
  room: RoomView;
  state: Exclude<RoomState, 'active'>;
  onOpenPreview: () => void;
}

export function InactiveRoom({ room, state, onOpenPreview }: InactiveRoomProps) {
  const { t } = useTranslation();
  const router = useRouter();
  const rejoining = useRejoinRoom();
  const [isLeaving, setIsLeaving] = useState(false);

  const rejoinRoom = () => rejoining.mutate(room.id, { onSuccess: onOpenPreview });
  const actions: Record<typeof state, () => void> = {
    draft: onOpenPreview,
    paused: onOpenPreview,
    full: rejoinRoom,
    removed: rejoinRoom,
    retired: () => router.navigate({ pathname: '/rooms/join', params: { retiredRoomId: room.id } }),
    keyMissing: () => router.navigate('/rooms/join'),
  };

  const footer = (
    <>
      <Button
        label={t(`rooms.states.${state}.action`)}
        isBusy={rejoining.isPending}
        onPress={actions[state]}
      />
      <Button variant="danger" label={t('rooms.leave.action')} onPress={() => setIsLeaving(true)} />
    </>
  );

  return (
    <Screen header={<TopBar title={room.name} />} footer={footer}>
      <PageMessage
        title={t(`rooms.states.${state}.title`, {
          name: room.retiredBy || t('rooms.members.unnamed'),
        })}
        body={t(`rooms.states.${state}.body`, {
          limit: MAX_MEMBERS,
          dayCount: RELAY_RETENTION_DAYS,
        })}
      />
      {isLeaving && <LeaveDialog room={room} onClose={() => setIsLeaving(false)} />}
    </Screen>
  );
}
