/** Chooses one of many short options, laid out in four columns. */
import { StyleSheet, View } from 'react-native';
import { AppText, Touchable } from '@/components/ui';
import { MAX_COMPACT_FONT_SCALE, Radii, Sizes, Spacing } from '@/constants/Layout';
import { useTheme } from '@/contexts/ThemeContext';
import type { ChoiceProps } from './choice';

interface ChoiceGridProps<Value> extends ChoiceProps<Value> {
  /** `accessibleName` replaces an abbreviated `label` for screen readers. */
  options: readonly {
    value: Value;
    label: string;
    accessibleName?: string;
    isDisabled?: boolean;
  }[];
}

export function ChoiceGrid<Value>({ label, options, value, onChange }: ChoiceGridProps<Value>) {
  const { colors } = useTheme();
  const selectedStyle = { backgroundColor: colors.wash, borderColor: colors.ink };
  return (
    <View role="radiogroup" aria-label={label} style={styles.grid}>
      {options.map((option) => (
        <View key={option.label} style={styles.cell}>
          <Touchable
            role="radio"
            aria-checked={option.value === value}
            aria-label={option.accessibleName}
            disabled={option.isDisabled}
            onPress={() => onChange(option.value)}
            style={[
              styles.option,
              { borderColor: colors.rule },
              option.value === value && selectedStyle,
            ]}
          >
            <AppText
              variant="excerpt"
              color={option.isDisabled ? 'rule' : 'ink'}
              maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
            >
              {option.label}
            </AppText>
          </Touchable>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    marginHorizontal: -Spacing.xs,
    marginTop: Spacing.md,
  },
  cell: { width: '25%', padding: Spacing.xs },
  option: {
    minHeight: Sizes.touch,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: Radii.control,
    borderWidth: Sizes.hairline,
  },
});
