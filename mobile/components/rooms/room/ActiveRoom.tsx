/** A room that is sharing: its week and its state of synchronisation. */
import { useRouter } from 'expo-router';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useTranslation } from 'react-i18next';
import { RefreshControl } from 'react-native';
import { QueryFallback } from '@/components/feedback';
import { IconButton, PeriodStepper, Screen, TopBar } from '@/components/ui';
import { useTheme } from '@/contexts/ThemeContext';
import { useRoomWeek } from '@/hooks/rooms/useRooms';
import { useRoomSync } from '@/hooks/rooms/useRoomSync';
import { useWeekNavigation } from '@/hooks/rooms/useWeekNavigation';
import type { RoomView } from '@/lib/domain/rooms/roomView';
import { formatWeekRange } from '@/locales/roomLabels';
import { RoomNotices } from './RoomNotices';
import { RoomStatusLine } from './RoomStatusLine';
import { WeekView } from './WeekView';

interface ActiveRoomProps {
  room: RoomView;
  onOpenPreview: () => void;
}

export function ActiveRoom({ room, onOpenPreview }: ActiveRoomProps) {
  const { t, i18n } = useTranslation();
  const { colors } = useTheme();
  const router = useRouter();
  const refresh = useRoomSync(room.id);
  const { weekStart, isFirst, isLast, stepWeek } = useWeekNavigation();
  const weekQuery = useRoomWeek(room.id, weekStart);
  const openInvite = () => router.navigate(`/rooms/${room.id}/invite`);

  const header = (
    <TopBar title={room.name}>
      <IconButton icon={UserPlus} label={t('rooms.invite.open')} onPress={openInvite} />
      <IconButton
        icon={Ellipsis}
        label={t('rooms.details.open')}
        onPress={() => router.navigate(`/rooms/${room.id}/details`)}
      />
    </TopBar>
  );
  const refreshControl = (
    <RefreshControl
      refreshing={refresh.isRefreshing}
      onRefresh={refresh.refreshRoom}
      tintColor={colors.faded}
      colors={[colors.accent]}
      progressBackgroundColor={colors.sheet}
    />
  );

  return (
    <Screen header={header} refreshControl={refreshControl}>
      <RoomNotices room={room} onOpenPreview={onOpenPreview} onOpenInvite={openInvite} />
      <PeriodStepper
        label={formatWeekRange(weekStart, i18n)}
        previousLabel={t('rooms.week.previous')}
        nextLabel={t('rooms.week.next')}
        isFirst={isFirst}
        isLast={isLast}
        onStep={stepWeek}
      />
      {weekQuery.data ? (
        <WeekView room={room} week={weekQuery.data} />
      ) : (
        <QueryFallback query={weekQuery} />
      )}
      <RoomStatusLine room={room} onOpenPreview={onOpenPreview} {...refresh} />
    </Screen>
  );
}
