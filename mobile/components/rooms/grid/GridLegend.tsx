/** Explains the density columns, or names the member whose lane is drawn over them. */
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MemberAvatar } from '@/components/rooms/MemberAvatar';
import { AppText, IconButton } from '@/components/ui';
import { Sizes, Spacing } from '@/constants/Layout';
import type { MemberView } from '@/lib/domain/rooms/memberViews';
import { formatMemberName } from '@/locales/roomLabels';

interface GridLegendProps {
  highlightedMember: MemberView | undefined;
  onClearHighlight: () => void;
}

export function GridLegend({ highlightedMember, onClearHighlight }: GridLegendProps) {
  const { t } = useTranslation();
  return (
    <View style={styles.legend}>
      {highlightedMember ? (
        <>
          <MemberAvatar member={highlightedMember} />
          <AppText variant="note" style={styles.text}>
            {t('rooms.grid.highlighted', { name: formatMemberName(highlightedMember, t) })}
          </AppText>
          <IconButton
            icon={X}
            size="row"
            label={t('rooms.grid.clearHighlight')}
            onPress={onClearHighlight}
            style={styles.clearButton}
          />
        </>
      ) : (
        <AppText variant="hint" color="faded" style={styles.text}>
          {t('rooms.grid.densityHint')}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: {
    minHeight: Sizes.touch,
    flexDirection: 'row',
    alignItems: 'center',
    gap: Spacing.sm,
    marginTop: Spacing.sm,
    marginBottom: -Spacing.md,
  },
  text: { flex: 1 },
  clearButton: { marginRight: -Spacing.md },
});
