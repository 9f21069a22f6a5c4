/** A ruled row with a day at its left and that day's content beside it. */
import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { AppText, RuledRow } from '@/components/ui';
import { Sizes, Spacing } from '@/constants/Layout';
import { useToday } from '@/hooks/useClock';
import { useFormatDate } from '@/hooks/useFormatDate';
import type { DayKey } from '@/lib/domain/days';

interface DayRowProps {
  date: DayKey;
  contentStyle: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function DayRow({ date, contentStyle, children }: DayRowProps) {
  const label = useFormatDate()(date, 'weekdayDay');
  const isToday = useToday() === date;
  return (
    <RuledRow role="group" aria-label={label} style={styles.row}>
      <View style={styles.day}>
        <AppText variant="entry" color={isToday ? 'accent' : 'ink'}>
          {label}
        </AppText>
      </View>
      <View style={[styles.content, contentStyle]}>{children}</View>
    </RuledRow>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-start', gap: Spacing.xs },
  day: { minWidth: 74, minHeight: Sizes.row - Sizes.hairline, justifyContent: 'center' },
  content: { flex: 1 },
});
