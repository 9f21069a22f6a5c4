/** The room's last line: when it was fetched, and what the owner shares. Both can be pressed. */
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, Icon, Touchable } from '@/components/ui';
import { Sizes, Spacing } from '@/constants/Layout';
import type { RoomRefresh } from '@/hooks/rooms/useRoomSync';
import { useToday } from '@/hooks/useClock';
import type { RoomView } from '@/lib/domain/rooms/roomView';
import { formatLastUpdated, formatSharingStatus } from '@/locales/roomLabels';

interface RoomStatusLineProps extends RoomRefresh {
  room: RoomView;
  onOpenPreview: () => void;
}

export function RoomStatusLine({
  room,
  isRefreshing,
  refreshRoom,
  onOpenPreview,
}: RoomStatusLineProps) {
  const { t, i18n } = useTranslation();
  const lastUpdated = formatLastUpdated(room.fetchedAt, useToday(), i18n);
  return (
    <View style={styles.line}>
      <Touchable
        aria-label={t('rooms.status.refresh', { lastUpdated })}
        aria-busy={isRefreshing}
        onPress={refreshRoom}
        style={styles.button}
      >
        <Icon icon={RefreshCw} size="inline" color="faded" />
        <AppText variant="hint" color="faded">
          {isRefreshing ? t('rooms.status.refreshing') : lastUpdated}
        </AppText>
      </Touchable>
      <Touchable onPress={onOpenPreview} style={styles.button}>
        <AppText variant="hint">{formatSharingStatus(room, t)}</AppText>
        <Icon icon={ChevronRight} size="inline" color="faded" />
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: Spacing.sm,
    marginTop: 'auto',
    marginBottom: -Spacing.md,
  },
  button: { minHeight: Sizes.touch, flexDirection: 'row', alignItems: 'center', gap: 6 },
});
