/** A page of paper that stays clear of the status bar, the home bar and the keyboard. */
import type { ReactNode } from 'react';
import { StyleSheet, View, type ScrollViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Spacing } from '@/constants/Layout';
import { useTheme } from '@/contexts/ThemeContext';
import { ScreenBody } from './ScreenBody';

interface ScreenProps {
  children: ReactNode;
  /** A `TopBar`. Tab screens have none. */
  header?: ReactNode;
  /** Buttons pinned to the bottom; they rise with the keyboard. Only for a screen in the root stack. */
  footer?: ReactNode;
  /** A tab screen leaves the bottom inset to the tab bar. */
  isTab?: boolean;
  /** False when the content is a list that scrolls by itself; it then gets no side padding. */
  isScrollable?: boolean;
  refreshControl?: ScrollViewProps['refreshControl'];
}

export function Screen({ header, isTab = false, ...bodyProps }: ScreenProps) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <View
      style={[
        styles.screen,
        { backgroundColor: colors.paper, paddingTop: Math.max(insets.top, Spacing.sm) },
      ]}
    >
      {header}
      <ScreenBody background="paper" bottomInset={isTab ? 0 : insets.bottom} {...bodyProps} />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
});
