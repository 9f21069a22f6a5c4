/** A member and when they last published. It is checked while the member is counted. */
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MemberAvatar } from '@/components/rooms/MemberAvatar';
import { AppText, Icon, Touchable } from '@/components/ui';
import { Sizes, Spacing } from '@/constants/Layout';
import { FontFamilies } from '@/constants/Type';
import { useTheme } from '@/contexts/ThemeContext';
import { useCurrentMinute } from '@/hooks/useClock';
import type { MemberView } from '@/lib/domain/rooms/memberViews';
import { formatMemberFreshness, formatMemberName } from '@/locales/roomLabels';

interface MemberChipProps {
  member: MemberView;
  /** The member is the viewer, and has a change that is not sent yet. */
  isWaiting: boolean;
  onPress: () => void;
  onLongPress?: () => void;
}

export function MemberChip({ member, isWaiting, ...pressHandlers }: MemberChipProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const now = useCurrentMinute();
  const { isCounted, isStale, sharing } = member;
  const name = formatMemberName(member, t);
  const freshness = isWaiting ? t('rooms.members.waiting') : formatMemberFreshness(member, now, t);
  const isFlagged = !isWaiting && (isStale || sharing !== 'shared');
  return (
    <Touchable
      role="checkbox"
      aria-checked={isCounted}
      aria-label={[name, freshness, isStale && t('rooms.members.stale')].filter(Boolean).join(', ')}
      style={[
        styles.chip,
        isCounted
          ? { backgroundColor: colors.sheet, borderColor: colors.rule }
          : [styles.countedOut, { borderColor: colors.faded }],
      ]}
      {...pressHandlers}
    >
      <MemberAvatar member={member} isOutlined={!isCounted} />
      <View style={styles.texts}>
        <AppText variant="label" color={isCounted ? 'ink' : 'faded'} numberOfLines={2}>
          {name}
        </AppText>
        <View style={styles.status}>
          {isFlagged && <Icon icon={TriangleAlert} size="inline" color="danger" />}
          <AppText variant="tab" color={isFlagged ? 'danger' : 'faded'} style={styles.freshness}>
            {freshness}
          </AppText>
        </View>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    minHeight: Sizes.touch,
    maxWidth: 240,
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingLeft: Spacing.sm,
    paddingRight: Spacing.sm + 2,
    borderRadius: Sizes.touch / 2,
    borderWidth: Sizes.hairline,
  },
  countedOut: { borderStyle: 'dashed' },
  texts: { flexShrink: 1, paddingVertical: 2 },
  status: { flexDirection: 'row', gap: 2 },
  freshness: { flexShrink: 1, fontFamily: FontFamilies.sans.regular },
});
