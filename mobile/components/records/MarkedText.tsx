/** A passage whose matches are bold, underlined and in the accent colour. */
import type { ComponentProps } from 'react';
import { Text, type TextStyle } from 'react-native';
import { AppText } from '@/components/ui';
import { useTheme } from '@/contexts/ThemeContext';
import type { TextSegment } from '@/lib/domain/diary/excerpt';

interface MarkedTextProps extends ComponentProps<typeof AppText> {
  segments: TextSegment[];
}

export function MarkedText({ segments, ...textProps }: MarkedTextProps) {
  const { colors, typeScale } = useTheme();
  const matchStyle: TextStyle = {
    fontFamily: typeScale.heading.fontFamily,
    color: colors.accent,
    backgroundColor: colors.wash,
    textDecorationLine: 'underline',
  };
  return (
    <AppText numberOfLines={3} {...textProps}>
      {segments.map(({ text, isMatch }, index) => (
        <Text key={index} style={isMatch && matchStyle}>
          {text}
        </Text>
      ))}
    </AppText>
  );
}
