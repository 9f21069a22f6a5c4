/** Chooses one of a few short options laid side by side. */
import { StyleSheet, View } from 'react-native';
import { AppText, Touchable } from '@/components/ui';
import { MAX_COMPACT_FONT_SCALE, Radii, Sizes, Spacing } from '@/constants/Layout';
import { useTheme } from '@/contexts/ThemeContext';
import type { ChoiceProps } from './choice';

export function SegmentedControl<Value>({ label, options, value, onChange }: ChoiceProps<Value>) {
  const { colors } = useTheme();
  const selectedStyle = { backgroundColor: colors.sheet, borderColor: colors.faded };
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, { backgroundColor: colors.wash }]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.touchArea, option.label.includes(' ') && styles.shrinkable]}
          >
            <View style={[styles.segment, isSelected && selectedStyle]}>
              <AppText
                variant="label"
                color={isSelected ? 'ink' : 'faded'}
                maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
                style={styles.label}
              >
                {option.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', borderRadius: Radii.control },
  touchArea: {
    flexGrow: 1,
    minHeight: Sizes.touch,
    minWidth: Sizes.touch,
    padding: 3,
  },
  // Only a label of several words can wrap; a single word would break between its letters.
  shrinkable: { flexShrink: 1 },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: Spacing.xs / 2,
    borderRadius: Radii.control - 2,
    borderWidth: Sizes.hairline,
    borderColor: 'transparent',
  },
  label: { textAlign: 'center' },
});
