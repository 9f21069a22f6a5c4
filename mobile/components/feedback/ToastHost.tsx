/** Draws the toasts of `useToast` above the tab bar, the keyboard and a screen's pinned buttons. */
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';
import { AppText, Touchable } from '@/components/ui';
import { Radii, Sizes, Spacing } from '@/constants/Layout';
import { useFooterHeight } from '@/contexts/FooterHeightContext';
import { useTheme } from '@/contexts/ThemeContext';
import { usePlatform } from '@/hooks/usePlatform';
import type { ToastAction } from '@/hooks/useToast';

type ToastMessageProps = ToastConfigParams<{ action?: ToastAction }>;

function ToastMessage({ text1, props: { action }, hide }: ToastMessageProps) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardState((state) => state.height);
  const [footerHeight] = useFooterHeight();
  const defaultOffset = Math.max(keyboardHeight, insets.bottom + Sizes.tabBar) + Spacing.side;
  const footerOffset = Math.max(keyboardHeight, insets.bottom) + footerHeight;
  const marginBottom = Math.max(defaultOffset, footerOffset);

  function runAction(): void {
    hide();
    action?.onPress();
  }

  return (
    <View role="status" style={[styles.toast, { backgroundColor: colors.ink, marginBottom }]}>
      <AppText variant="note" color="paper" style={styles.message}>
        {text1}
      </AppText>
      {action && (
        <Touchable onPress={runAction} style={styles.action}>
          <AppText variant="button" color="paper">
            {action.label}
          </AppText>
        </Touchable>
      )}
    </View>
  );
}

const TOAST_CONFIG: ToastConfig = {
  // The library keeps a hidden toast mounted, where a screen reader could still press its action.
  message: (params: ToastMessageProps) => params.isVisible && <ToastMessage {...params} />,
};

export function ToastHost() {
  const { lifecycle } = usePlatform();
  // Timers stop in the background, and an Undo must not outlast its window.
  useEffect(() => lifecycle.onBackground(() => Toast.hide()), [lifecycle]);

  return (
    <Toast
      config={TOAST_CONFIG}
      type="message"
      position="bottom"
      bottomOffset={0}
      avoidKeyboard={false}
    />
  );
}

const styles = StyleSheet.create({
  toast: {
    alignSelf: 'stretch',
    minHeight: Sizes.touch,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    alignItems: 'center',
    marginHorizontal: Spacing.lg,
    borderRadius: Radii.button,
  },
  // An action that leaves the message less than `flexBasis` wraps beneath it.
  message: {
    flexGrow: 1,
    flexBasis: '55%',
    paddingHorizontal: Spacing.lg,
    paddingVertical: Spacing.md,
  },
  action: {
    minHeight: Sizes.touch,
    justifyContent: 'center',
    paddingLeft: Spacing.xs,
    paddingRight: Spacing.lg,
  },
});
