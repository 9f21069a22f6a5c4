/** A room's invite as a QR code and as text. It appears once the first upload has succeeded. */
import Copy from 'lucide-react-native/icons/copy';
import Eye from 'lucide-react-native/icons/eye';
import Share from 'lucide-react-native/icons/share';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Notice, PageMessage, QueryFallback } from '@/components/feedback';
import { InvitationCard } from '@/components/rooms/InvitationCard';
import { MemberRoster } from '@/components/rooms/MemberRoster';
import { Button, ButtonRow, Screen, TopBar } from '@/components/ui';
import { Spacing } from '@/constants/Layout';
import { useInviteCode } from '@/hooks/rooms/useRooms';
import { useRoomSync, type RoomRefresh } from '@/hooks/rooms/useRoomSync';
import { useCopyText, useShareText } from '@/hooks/rooms/useTextTransfer';
import type { RoomView } from '@/lib/domain/rooms/roomView';
import { InviteCode } from './InviteCode';

function InviteActions({ roomName, code }: { roomName: string; code: string }) {
  const { t } = useTranslation();
  const copyText = useCopyText();
  const shareText = useShareText();
  return (
    <ButtonRow>
      <Button
        variant="secondary"
        icon={Copy}
        label={t('rooms.invite.copy')}
        onPress={() => copyText(code)}
      />
      <Button
        icon={Share}
        label={t('rooms.invite.share')}
        onPress={() => shareText(`${t('rooms.invite.message', { roomName })}\n\n${code}`)}
      />
    </ButtonRow>
  );
}

function ReadyInvite({ room }: { room: RoomView }) {
  const { t } = useTranslation();
  const query = useInviteCode(room.id);
  const code = query.data;
  return (
    <Screen
      header={<TopBar title={t('rooms.invite.title')} />}
      footer={code ? <InviteActions roomName={room.name} code={code} /> : null}
    >
      <InvitationCard name={room.name} kind={room.kind}>
        {code ? <InviteCode code={code} /> : <QueryFallback query={query} />}
      </InvitationCard>
      <Notice icon={Eye} message={t('rooms.invite.warning')} style={styles.warning} />
      <MemberRoster members={room.members} />
    </Screen>
  );
}

function PendingInvite({ room, isRefreshing, refreshRoom }: { room: RoomView } & RoomRefresh) {
  const { t } = useTranslation();
  if (room.state !== 'active' && room.state !== 'draft') {
    return (
      <PageMessage title={t('rooms.invite.closed.title')} body={t('rooms.invite.closed.body')} />
    );
  }
  if (room.failure === null) {
    return (
      <PageMessage title={t('rooms.invite.opening.title')} body={t('rooms.invite.opening.body')} />
    );
  }
  return (
    <PageMessage
      title={t('rooms.invite.delayed.title')}
      body={`${t(`rooms.failures.${room.failure}`)} ${t('rooms.invite.delayed.body')}`}
    >
      <Button
        variant="secondary"
        label={t('common.retry')}
        isBusy={isRefreshing}
        onPress={refreshRoom}
      />
    </PageMessage>
  );
}

export function InviteScreen({ room }: { room: RoomView }) {
  const { t } = useTranslation();
  const refresh = useRoomSync(room.id);
  if (room.canInvite) return <ReadyInvite room={room} />;
  return (
    <Screen header={<TopBar title={t('rooms.invite.title')} />}>
      <PendingInvite room={room} {...refresh} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  warning: { marginTop: Spacing.md },
});
