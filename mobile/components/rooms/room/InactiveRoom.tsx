/** A room that is not sharing: why, and the one step that brings it back. */
import { useRouter } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PageMessage } from '@/components/feedback';
import { LeaveDialog, StartOverDialog } from '@/components/rooms/details/ExitDialogs';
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
  const [dialog, setDialog] = useState<'startOver' | 'leave' | null>(null);
  const closeDialog = () => setDialog(null);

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
      {state === 'paused' && (
        <Button
          variant="secondary"
          label={t('rooms.startOver.action')}
          onPress={() => setDialog('startOver')}
        />
      )}
      <Button variant="danger" label={t('rooms.leave.action')} onPress={() => setDialog('leave')} />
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
      {dialog === 'startOver' && <StartOverDialog room={room} onClose={closeDialog} />}
      {dialog === 'leave' && <LeaveDialog room={room} onClose={closeDialog} />}
    </Screen>
  );
}
