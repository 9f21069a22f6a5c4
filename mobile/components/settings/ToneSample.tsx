/** A miniature page in one paper tone. */
import { StyleSheet, View } from 'react-native';
import { Ribbon } from '@/components/ui';
import { Spacing } from '@/constants/Layout';
import { Tones } from '@/constants/Tones';
import { ThemeProvider } from '@/contexts/ThemeContext';
import type { PaperTone } from '@/schemas/settings';

export function ToneSample({ paperTone }: { paperTone: PaperTone }) {
  const { paper, ink, rule } = Tones[paperTone];
  return (
    <View style={[styles.page, { backgroundColor: paper }]}>
      <View style={[styles.line, { width: '54%', backgroundColor: ink }]} />
      <View style={[styles.line, { backgroundColor: rule }]} />
      <View style={[styles.line, { width: '76%', backgroundColor: rule }]} />
      <View style={styles.ribbon}>
        <ThemeProvider paperTone={paperTone} typeface="sans">
          <Ribbon />
        </ThemeProvider>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, gap: Spacing.sm, paddingTop: 21, paddingHorizontal: 11 },
  line: { height: 2 },
  ribbon: { position: 'absolute', top: 0, right: 11 },
});
