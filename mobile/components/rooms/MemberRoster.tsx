/** Who is in a room, by name. */
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, Rule, SectionLabel } from '@/components/ui';
import { Spacing } from '@/constants/Layout';
import type { MemberView } from '@/lib/domain/rooms/memberViews';
import { formatMemberName } from '@/locales/roomLabels';
import { MemberAvatar } from './MemberAvatar';

export function MemberRoster({ members }: { members: readonly MemberView[] }) {
  const { t } = useTranslation();
  return (
    <View>
      <View style={styles.heading}>
        <SectionLabel>{t('rooms.members.title')}</SectionLabel>
        <AppText variant="label" color="faded">
          {t('rooms.members.count', { count: members.length })}
        </AppText>
      </View>
      <Rule />
      <View role="list" aria-label={t('rooms.members.title')} style={styles.members}>
        {members.map((member) => (
          <View key={member.id} role="listitem" style={styles.member}>
            <MemberAvatar member={member} />
            <AppText style={styles.name}>{formatMemberName(member, t)}</AppText>
          </View>
        ))}
      </View>
      <Rule />
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'baseline', justifyContent: 'space-between' },
  members: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: Spacing.xl,
    rowGap: Spacing.md,
    paddingVertical: Spacing.md,
  },
  member: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: Spacing.sm },
  name: { flexShrink: 1 },
});
