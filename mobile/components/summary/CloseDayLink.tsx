/** The quiet way to close a day on request. */
import Moon from 'lucide-react-native/icons/moon';
import { StyleSheet } from 'react-native';
import { AppText, Icon, Touchable } from '@/components/ui';
import { Sizes, Spacing } from '@/constants/Layout';
import type { DayKey } from '@/lib/domain/days';
import { openDaySummary } from './openDaySummary';

interface CloseDayLinkProps {
  date: DayKey;
  label: string;
}

export function CloseDayLink({ date, label }: CloseDayLinkProps) {
  return (
    <Touchable onPress={() => openDaySummary(date)} style={styles.link}>
      <Icon icon={Moon} size="inline" color="accent" />
      <AppText variant="label" color="accent">
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: {
    minHeight: Sizes.touch,
    alignSelf: 'flex-start',
    flexDirection: 'row',
    alignItems: 'center',
    gap: Spacing.sm,
    marginTop: Spacing.sm,
    // The touch area already leaves space beneath the label.
    marginBottom: -Spacing.sm,
  },
});
