/** A member in full, with when they last published. The row counts them in or out. */
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CheckboxMark } from '@/components/form';
import { MemberAvatar } from '@/components/rooms/MemberAvatar';
import { AppText, RuledRow } from '@/components/ui';
import { useRoomPreferences } from '@/hooks/rooms/useRoomPreferences';
import { useCurrentMinute } from '@/hooks/useClock';
import type { MemberView } from '@/lib/domain/rooms/memberViews';
import { formatMemberFreshness, formatMemberName } from '@/locales/roomLabels';

export function MemberRow({ roomId, member }: { roomId: string; member: MemberView }) {
  const { t } = useTranslation();
  const now = useCurrentMinute();
  const { setMemberCounted } = useRoomPreferences(roomId);
  const freshness = formatMemberFreshness(member, now, t);
  const isShared = member.sharing === 'shared';
  return (
    <RuledRow
      role="checkbox"
      aria-checked={member.isCounted}
      onPress={() => setMemberCounted(member.id, !member.isCounted)}
    >
      <MemberAvatar member={member} isOutlined={!member.isCounted} />
      <View style={styles.texts}>
        <AppText>{formatMemberName(member, t)}</AppText>
        <AppText variant="hint" color={isShared && !member.isStale ? 'faded' : 'danger'}>
          {isShared ? t('rooms.list.updated', { age: freshness }) : freshness}
        </AppText>
      </View>
      <AppText variant="note" color="faded">
        {t(member.isCounted ? 'rooms.members.counted' : 'rooms.members.notCounted')}
      </AppText>
      <CheckboxMark isChecked={member.isCounted} />
    </RuledRow>
  );
}

const styles = StyleSheet.create({
  texts: { flex: 1, paddingVertical: 6 },
});
