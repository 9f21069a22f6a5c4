/** Text in one of the type scale's variants and one of the tone's colours. */
import { Text, type TextProps } from 'react-native';
import type { ColorName } from '@/constants/Tones';
import type { TextVariant } from '@/constants/Type';
import { useTheme } from '@/contexts/ThemeContext';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
}

export function AppText({ variant = 'body', color = 'ink', style, ...textProps }: AppTextProps) {
  const { colors, typeScale } = useTheme();
  return (
    <Text
      lineBreakStrategyIOS="hangul-word"
      style={[typeScale[variant], { color: colors[color] }, style]}
      {...textProps}
    />
  );
}
