/** Chooses one of a few options by its sample. The choice is marked by an outline and a tick. */
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ChoiceProps } from '@/components/form/choice';
import { AppText, Icon, Touchable } from '@/components/ui';
import { MAX_COMPACT_FONT_SCALE, Radii, Sizes, Spacing } from '@/constants/Layout';
import { useTheme } from '@/contexts/ThemeContext';

interface SampleChoiceProps<Value> extends ChoiceProps<Value> {
  renderSample: (value: Value) => ReactNode;
}

export function SampleChoice<Value>({
  label,
  options,
  value,
  onChange,
  renderSample,
}: SampleChoiceProps<Value>) {
  const { colors } = useTheme();
  return (
    <View style={styles.section}>
      <AppText role="heading" variant="label" color="faded">
        {label}
      </AppText>
      <View role="radiogroup" aria-label={label} style={styles.options}>
        {options.map((option) => {
          const isSelected = option.value === value;
          const borderColor = isSelected ? colors.ink : colors.rule;
          return (
            <Touchable
              key={option.label}
              role="radio"
              aria-label={option.label}
              aria-checked={isSelected}
              onPress={() => onChange(option.value)}
              style={styles.option}
            >
              <View aria-hidden style={[styles.frame, { borderColor }]}>
                {renderSample(option.value)}
              </View>
              <View style={styles.caption}>
                {isSelected && <Icon icon={Check} size="inline" />}
                <AppText
                  variant="hint"
                  color={isSelected ? 'ink' : 'faded'}
                  maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
                  style={styles.name}
                >
                  {option.label}
                </AppText>
              </View>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: Spacing.sm, paddingTop: 10, paddingBottom: Spacing.sm },
  options: { flexDirection: 'row', gap: Spacing.md },
  option: { flex: 1, gap: Spacing.sm },
  frame: {
    height: 60,
    overflow: 'hidden',
    borderRadius: Radii.control,
    borderWidth: Sizes.hairline,
  },
  // The tick moves below a name that needs the whole width.
  caption: {
    flexDirection: 'row',
    flexWrap: 'wrap-reverse',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: Spacing.xs,
  },
  name: { flexShrink: 1, textAlign: 'center' },
});
