/** A borderless text input in the theme's type and colours. */
import type { Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { Sizes } from '@/constants/Layout';
import type { TextVariant } from '@/constants/Type';
import { useTheme } from '@/contexts/ThemeContext';

export interface PlainInputProps extends TextInputProps {
  /** The accessible name. */
  label: string;
  variant?: TextVariant;
  ref?: Ref<TextInput>;
}

export function PlainInput({ label, variant = 'entry', style, ...inputProps }: PlainInputProps) {
  const { colors, typeScale, isNight } = useTheme();
  // iOS misplaces the text of a single-line input that has a line height.
  const { lineHeight, ...font } = typeScale[variant];
  return (
    <TextInput
      aria-label={label}
      placeholderTextColor={colors.faded}
      cursorColor={colors.accent}
      selectionHandleColor={colors.accent}
      keyboardAppearance={isNight ? 'dark' : 'light'}
      style={[
        styles.input,
        font,
        inputProps.multiline && { lineHeight },
        { color: colors.ink },
        style,
      ]}
      {...inputProps}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    minHeight: Sizes.touch,
    minWidth: 0,
    padding: 0,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
