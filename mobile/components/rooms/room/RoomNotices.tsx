/** What the owner should know before trusting the week below. */
import CloudOff from 'lucide-react-native/icons/cloud-off';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Notice } from '@/components/feedback';
import { Spacing } from '@/constants/Layout';
import { useToday } from '@/hooks/useClock';
import type { RelayFailure, RoomView } from '@/lib/domain/rooms/roomView';
import { formatLastUpdated } from '@/locales/roomLabels';

interface RoomNoticesProps {
  room: RoomView;
  onOpenPreview: () => void;
  onOpenInvite: () => void;
}

export function RoomNotices({ room, onOpenPreview, onOpenInvite }: RoomNoticesProps) {
  const { t, i18n } = useTranslation();
  const today = useToday();

  function describeFailure(failure: RelayFailure): string {
    return [
      t(`rooms.failures.${failure}`),
      `${formatLastUpdated(room.fetchedAt, today, i18n)}.`,
      t(room.hasUnsentChange ? 'rooms.notices.changeWaiting' : 'rooms.notices.retrying'),
    ].join(' ');
  }

  return (
    <>
      {room.failure && (
        <Notice
          isAlert
          icon={CloudOff}
          message={describeFailure(room.failure)}
          style={styles.notice}
        />
      )}
      {room.isTooLarge && (
        <Notice
          isAlert
          icon={TriangleAlert}
          message={t('rooms.notices.tooLarge')}
          action={{ label: t('rooms.notices.tooLargeAction'), onPress: onOpenPreview }}
          style={styles.notice}
        />
      )}
      {room.members.length === 1 && room.canInvite && (
        <Notice
          icon={UserPlus}
          message={t('rooms.notices.alone')}
          action={{ label: t('rooms.notices.aloneAction'), onPress: onOpenInvite }}
          style={styles.notice}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  notice: { marginTop: Spacing.sm },
});
