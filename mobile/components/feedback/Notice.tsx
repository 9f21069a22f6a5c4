/** A line of information on a washed strip, with an optional action beneath it. */
import type { LucideIcon } from 'lucide-react-native';
import Info from 'lucide-react-native/icons/info';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { AppText, Icon, Touchable } from '@/components/ui';
import { Radii, Sizes, Spacing } from '@/constants/Layout';
import { useTheme } from '@/contexts/ThemeContext';
import { useIosAnnouncement } from '@/hooks/useIosAnnouncement';

interface NoticeProps {
  message: string;
  icon?: LucideIcon;
  /** Announces the message to screen readers when it appears. */
  isAlert?: boolean;
  action?: { label: string; onPress: () => void };
  style?: StyleProp<ViewStyle>;
}

export function Notice({ message, icon = Info, isAlert = false, action, style }: NoticeProps) {
  const { colors } = useTheme();
  useIosAnnouncement(isAlert ? message : undefined);
  return (
    <View
      role={isAlert ? 'alert' : undefined}
      aria-live={isAlert ? 'polite' : undefined}
      style={[styles.strip, { backgroundColor: colors.wash }, style]}
    >
      <View style={styles.icon}>
        <Icon icon={icon} size="inline" />
      </View>
      <View style={styles.content}>
        <AppText variant="note">{message}</AppText>
        {action && (
          <Touchable onPress={action.onPress} style={styles.action}>
            <AppText variant="label" color="accent">
              {action.label}
            </AppText>
          </Touchable>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  strip: {
    flexDirection: 'row',
    gap: Spacing.sm,
    paddingHorizontal: Spacing.lg,
    paddingVertical: Spacing.md,
    borderRadius: Radii.card,
  },
  icon: { paddingTop: 2.5 },
  content: { flex: 1 },
  action: {
    minHeight: Sizes.touch,
    justifyContent: 'center',
    marginTop: -Spacing.xs,
    marginBottom: -Spacing.md,
  },
});
