/** One room in the list: who is in it, what the owner shares and how fresh it is. */
import { useRouter } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MemberAvatar } from '@/components/rooms/MemberAvatar';
import { AppText, Icon, RuledRow } from '@/components/ui';
import { Spacing } from '@/constants/Layout';
import { useCurrentMinute } from '@/hooks/useClock';
import type { MemberView } from '@/lib/domain/rooms/memberViews';
import type { RoomView } from '@/lib/domain/rooms/roomView';
import { formatAge, formatSharingStatus } from '@/locales/roomLabels';

const MAX_AVATAR_COUNT = 5;

function AvatarRow({ members }: { members: readonly MemberView[] }) {
  const visibleCount = members.length > MAX_AVATAR_COUNT ? MAX_AVATAR_COUNT - 1 : members.length;
  return (
    <View style={styles.avatars}>
      {members.slice(0, visibleCount).map((member) => (
        <MemberAvatar key={member.id} member={member} />
      ))}
      {members.length > visibleCount && (
        <AppText variant="label" color="faded">{` +${members.length - visibleCount}`}</AppText>
      )}
    </View>
  );
}

export function RoomRow({ room }: { room: RoomView }) {
  const { t } = useTranslation();
  const router = useRouter();
  const now = useCurrentMinute();
  const isActive = room.state === 'active';
  const status = formatSharingStatus(room, t);
  const memberCount = t('rooms.members.count', { count: room.members.length });
  const freshness =
    isActive && room.fetchedAt !== null
      ? t('rooms.list.updated', { age: formatAge(room.fetchedAt, now, t) })
      : null;

  return (
    <RuledRow
      aria-label={[room.name, memberCount, status, freshness].filter(Boolean).join(', ')}
      onPress={() => router.navigate(`/rooms/${room.id}`)}
      style={styles.row}
    >
      <View style={styles.content}>
        <View style={styles.line}>
          <AppText variant="heading" style={styles.text}>
            {room.name}
          </AppText>
          <AvatarRow members={room.members} />
        </View>
        <View style={styles.line}>
          <AppText
            variant="note"
            color={isActive && !room.isTooLarge ? 'faded' : 'accent'}
            style={styles.text}
          >
            {status}
          </AppText>
          {freshness !== null && (
            <AppText variant="note" color="faded">
              {freshness}
            </AppText>
          )}
        </View>
      </View>
      <Icon icon={ChevronRight} color="faded" />
    </RuledRow>
  );
}

const styles = StyleSheet.create({
  row: { gap: Spacing.xs, paddingVertical: Spacing.side },
  content: { flex: 1, gap: Spacing.sm },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: Spacing.sm,
    rowGap: Spacing.xs,
  },
  text: { flexShrink: 1 },
  avatars: { flexDirection: 'row', alignItems: 'center', gap: 3 },
});
