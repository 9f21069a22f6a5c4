/** View Together's first screen: the owner's rooms, and the two ways into a new one. */
import { useRouter } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import ScanLine from 'lucide-react-native/icons/scan-line';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Notice, PrivacyNote, QueryFallback } from '@/components/feedback';
import { AppText, Button, PageTitle, Rule, Screen, TopBar } from '@/components/ui';
import { Spacing } from '@/constants/Layout';
import { useHasRelay, useRoomList } from '@/hooks/rooms/useRooms';
import { FirstRoomSteps } from './FirstRoomSteps';
import { RoomRow } from './RoomRow';

export function RoomListScreen() {
  const { t } = useTranslation();
  const router = useRouter();
  const hasRelay = useHasRelay();
  const query = useRoomList();
  const rooms = query.data;

  const footer = hasRelay && (
    <>
      <Button
        icon={Plus}
        label={t('rooms.list.create')}
        onPress={() => router.navigate('/rooms/new')}
      />
      <Button
        variant="secondary"
        icon={ScanLine}
        label={t('rooms.list.join')}
        onPress={() => router.navigate('/rooms/join')}
      />
    </>
  );

  return (
    <Screen header={<TopBar />} footer={footer}>
      <PageTitle
        overline={
          rooms?.length ? t('rooms.list.count', { count: rooms.length }) : t('rooms.list.overline')
        }
        title={t('rooms.list.title')}
      />
      <AppText color="faded" style={styles.introduction}>
        {t('rooms.list.introduction')}
      </AppText>
      {!hasRelay && <Notice message={t('rooms.noRelay')} style={styles.notice} />}
      <Rule />
      {!rooms && <QueryFallback query={query} />}
      {rooms?.length === 0 && hasRelay && <FirstRoomSteps />}
      {rooms?.map((room) => (
        <RoomRow key={room.id} room={room} />
      ))}
      <PrivacyNote>{t('rooms.list.privacy')}</PrivacyNote>
    </Screen>
  );
}

const styles = StyleSheet.create({
  introduction: { maxWidth: 280, marginBottom: Spacing.side },
  notice: { marginBottom: Spacing.side },
});
