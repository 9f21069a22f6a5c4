/** One member's block: whose it is, when, and its title if the room shares titles. */
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MemberAvatar } from '@/components/rooms/MemberAvatar';
import { AppText, RuledRow } from '@/components/ui';
import { formatBlockTime, formatMemberName } from '@/locales/roomLabels';
import type { DayItem } from './daySections';

export function DayItemRow({ item }: { item: DayItem }) {
  const { t, i18n } = useTranslation();
  const { member, title, isUnknown } = item;
  const name = formatMemberName(member, t);
  const time = formatBlockTime(item, i18n);
  const status = t(isUnknown ? 'rooms.day.unknown' : 'rooms.busy');
  return (
    <RuledRow accessible>
      <MemberAvatar member={member} isOutlined={!member.isCounted} />
      <View style={styles.texts}>
        <AppText variant={title === null ? 'body' : 'entry'}>{title ?? name}</AppText>
        <AppText variant="hint" color="faded">
          {`${time} · ${title === null ? status : name}`}
        </AppText>
      </View>
    </RuledRow>
  );
}

const styles = StyleSheet.create({
  texts: { flex: 1, paddingVertical: 6 },
});
