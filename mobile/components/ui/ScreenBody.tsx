/** Scrolling content above a pinned footer. The focused field scrolls clear of both footer and keyboard. */
import { useState, type ReactNode } from 'react';
import { StyleSheet, View, type ScrollViewProps } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { Spacing } from '@/constants/Layout';
import type { ColorName } from '@/constants/Tones';
import { useTheme } from '@/contexts/ThemeContext';
import { FooterHeightReporter } from './FooterHeightReporter';

interface ScreenBodyProps {
  children: ReactNode;
  background: ColorName;
  bottomInset: number;
  footer?: ReactNode;
  isScrollable?: boolean;
  refreshControl?: ScrollViewProps['refreshControl'];
}

export function ScreenBody({
  children,
  background,
  bottomInset,
  footer,
  isScrollable = true,
  refreshControl,
}: ScreenBodyProps) {
  const { colors } = useTheme();
  const [footerHeight, setFooterHeight] = useState(0);
  return (
    <View style={[styles.fill, { paddingBottom: bottomInset }]}>
      {isScrollable ? (
        <KeyboardAwareScrollView
          bottomOffset={footerHeight + Spacing.section}
          keyboardShouldPersistTaps="handled"
          refreshControl={refreshControl}
          style={styles.fill}
          contentContainerStyle={styles.content}
        >
          {children}
        </KeyboardAwareScrollView>
      ) : (
        <View style={styles.fill}>{children}</View>
      )}
      {footer && (
        <KeyboardStickyView
          offset={{ opened: bottomInset }}
          onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
          style={[styles.footer, { backgroundColor: colors[background] }]}
        >
          {footer}
          <FooterHeightReporter height={footerHeight} />
        </KeyboardStickyView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { flexGrow: 1, paddingHorizontal: Spacing.side, paddingBottom: Spacing.lg },
  footer: { gap: Spacing.sm, paddingHorizontal: Spacing.side, paddingVertical: Spacing.md },
});
