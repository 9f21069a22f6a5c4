/** Rules a line under each line of the prose text or input that it holds. */
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui';
import { Sizes } from '@/constants/Layout';
import { useTheme } from '@/contexts/ThemeContext';

export function RuledPaper({ children }: { children: ReactNode }) {
  const { colors, typeScale } = useTheme();
  const [height, setHeight] = useState(0);
  const [lineHeight, setLineHeight] = useState(typeScale.prose.lineHeight);
  // A screen that is hidden behind another one measures 0.
  const lineCount = lineHeight > 0 ? Math.round(height / lineHeight) : 0;

  return (
    <View onLayout={(event) => setHeight(event.nativeEvent.layout.height)}>
      <View aria-hidden style={StyleSheet.absoluteFill}>
        {/* Measured, because Android scales large text non-linearly. */}
        <AppText
          variant="prose"
          onLayout={(event) => setLineHeight(event.nativeEvent.layout.height)}
          style={styles.sampleLine}
        >
          {'\u00A0'}
        </AppText>
        {Array.from({ length: lineCount }, (_, index) => (
          <View key={index} style={[styles.line, { borderBottomColor: colors.rule }]} />
        ))}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  sampleLine: { position: 'absolute' },
  line: { flex: 1, borderBottomWidth: Sizes.hairline },
});
