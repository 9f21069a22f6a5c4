/** The short name of a day's weekday, above a column of the month. */
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/ui';
import { MAX_COMPACT_FONT_SCALE, Spacing } from '@/constants/Layout';
import { useFormatDate } from '@/hooks/useFormatDate';
import type { DayKey } from '@/lib/domain/days';

export function WeekdayLabel({ day }: { day: DayKey }) {
  const formatDate = useFormatDate();
  return (
    <AppText
      variant="tab"
      color="faded"
      maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
      style={styles.label}
    >
      {formatDate(day, 'weekdayShort')}
    </AppText>
  );
}

const styles = StyleSheet.create({
  label: { paddingVertical: Spacing.sm, textAlign: 'center' },
});
