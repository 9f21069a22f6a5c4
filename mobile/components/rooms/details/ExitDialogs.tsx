/** The questions before leaving a room and before starting it over. */
import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { QuestionDialog } from '@/components/feedback';
import { useLeaveRoom, useStartOver } from '@/hooks/rooms/useMembership';
import type { RoomView } from '@/lib/domain/rooms/roomView';

interface ExitDialogProps {
  room: RoomView;
  onClose: () => void;
}

export function LeaveDialog({ room, onClose }: ExitDialogProps) {
  const { t } = useTranslation();
  const router = useRouter();
  const leaving = useLeaveRoom();
  const { state } = room;
  const situation = state === 'draft' || state === 'keyMissing' ? state : 'shared';
  return (
    <QuestionDialog
      title={t('rooms.leave.title', { name: room.name })}
      body={t(`rooms.leave.body.${situation}`)}
      confirmLabel={t('rooms.leave.confirm')}
      isDestructive
      isBusy={leaving.isPending}
      onConfirm={() =>
        leaving.mutate(room.id, { onSuccess: () => router.dismissTo('/rooms'), onSettled: onClose })
      }
      onCancel={onClose}
    />
  );
}

export function StartOverDialog({ room, onClose }: ExitDialogProps) {
  const { t } = useTranslation();
  const router = useRouter();
  const startingOver = useStartOver();
  const openNewRoom = (newRoomId: string) => router.dismissTo(`/rooms/${newRoomId}`);
  return (
    <QuestionDialog
      title={t('rooms.startOver.title')}
      body={t('rooms.startOver.body')}
      confirmLabel={t('rooms.startOver.confirm')}
      isDestructive
      isBusy={startingOver.isPending}
      onConfirm={() => startingOver.mutate(room.id, { onSuccess: openNewRoom, onSettled: onClose })}
      onCancel={onClose}
    />
  );
}
