/** The number of a day, optionally on a filled circle. */
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui';
import { MAX_COMPACT_FONT_SCALE, Radii } from '@/constants/Layout';
import { useTheme } from '@/contexts/ThemeContext';
import { splitDayKey, type DayKey } from '@/lib/domain/days';

interface DayNumberProps {
  day: DayKey;
  mark?: 'accent' | 'wash';
}

export function DayNumber({ day, mark }: DayNumberProps) {
  const { colors } = useTheme();
  // Android drops the radius of a flattened view that later gains a background.
  return (
    <View collapsable={false} style={[styles.circle, mark && { backgroundColor: colors[mark] }]}>
      <AppText
        variant="entry"
        color={mark === 'accent' ? 'onAccent' : 'ink'}
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
      >
        {splitDayKey(day).dayOfMonth}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    minWidth: 28,
    minHeight: 28,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: Radii.pill,
  },
});
