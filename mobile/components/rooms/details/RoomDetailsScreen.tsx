/** A room's members, what the owner shares with it, and the ways out of it. */
import { useRouter } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FormRow } from '@/components/form';
import { SharePreviewSheet } from '@/components/rooms/preview/SharePreviewSheet';
import { PageTitle, Rule, Screen, SectionLabel, TopBar } from '@/components/ui';
import { useRoomSync } from '@/hooks/rooms/useRoomSync';
import { MAX_MEMBERS } from '@/lib/domain/rooms/room';
import type { RoomView } from '@/lib/domain/rooms/roomView';
import { formatSharingStatus } from '@/locales/roomLabels';
import { LeaveDialog, StartOverDialog } from './ExitDialogs';
import { MemberRow } from './MemberRow';

export function RoomDetailsScreen({ room }: { room: RoomView }) {
  const { t } = useTranslation();
  const router = useRouter();
  const [modal, setModal] = useState<'preview' | 'startOver' | 'leave' | null>(null);
  const closeModal = () => setModal(null);
  const isActive = room.state === 'active';
  useRoomSync(room.id);

  return (
    <>
      <Screen header={<TopBar />}>
        <PageTitle overline={t(`rooms.kinds.${room.kind}.summary`)} title={room.name} />

        <SectionLabel>
          {t('rooms.details.members', { memberCount: room.members.length, limit: MAX_MEMBERS })}
        </SectionLabel>
        <Rule />
        {room.members.map((member) => (
          <MemberRow key={member.id} roomId={room.id} member={member} />
        ))}
        {room.canInvite && (
          <FormRow
            label={t('rooms.invite.open')}
            onPress={() => router.navigate(`/rooms/${room.id}/invite`)}
          />
        )}

        <SectionLabel>{t('rooms.details.sharing')}</SectionLabel>
        <Rule />
        <FormRow
          label={t('rooms.details.preview')}
          hint={formatSharingStatus(room, t)}
          onPress={isActive ? () => setModal('preview') : undefined}
        />
        {isActive && (
          <FormRow
            label={t('rooms.startOver.action')}
            hint={t('rooms.startOver.hint')}
            onPress={() => setModal('startOver')}
          />
        )}
        <FormRow
          label={t('rooms.leave.action')}
          labelColor="danger"
          onPress={() => setModal('leave')}
        />
      </Screen>
      {modal === 'preview' && isActive && (
        <SharePreviewSheet
          roomId={room.id}
          isSharing
          onConfirmed={closeModal}
          onClose={closeModal}
        />
      )}
      {modal === 'startOver' && <StartOverDialog room={room} onClose={closeModal} />}
      {modal === 'leave' && <LeaveDialog room={room} onClose={closeModal} />}
    </>
  );
}
