/** A bottom sheet that is open for as long as it is mounted. */
import { useEffect, useRef, type ReactNode } from 'react';
import { Modal, Platform, StyleSheet, View } from 'react-native';
import ActionSheet, { ScrollView, type ActionSheetRef } from 'react-native-actions-sheet';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useReducedMotion } from 'react-native-reanimated';
import { Radii, Spacing } from '@/constants/Layout';
import { useTheme } from '@/contexts/ThemeContext';
import { SheetHeader, type SheetHeaderProps } from './SheetHeader';

// On iOS, a modal route can open only after a dismissal that is animated.
const MODAL_ANIMATION = Platform.OS === 'ios' ? 'fade' : 'none';

interface SheetProps extends SheetHeaderProps {
  children: ReactNode;
  footer?: ReactNode;
  /** False when the content is a list that scrolls by itself; it then gets no side padding. */
  isScrollable?: boolean;
}

export function Sheet({
  children,
  footer,
  isScrollable = true,
  onClose,
  ...headerProps
}: SheetProps) {
  const { colors } = useTheme();
  const isMotionReduced = useReducedMotion();
  const sheetRef = useRef<ActionSheetRef>(null);

  useEffect(() => sheetRef.current?.show(), []);

  const closeSheet = () => sheetRef.current?.hide();

  // The library's own modal takes no accessible name. On Android a modal needs its own gesture root.
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={headerProps.title}
      animationType={MODAL_ANIMATION}
      onRequestClose={closeSheet}
    >
      <GestureHandlerRootView style={styles.root}>
        <ActionSheet
          isModal={false}
          // The library's back handler outlives an unmounted sheet and would swallow the next press.
          closeOnPressBack={false}
          ref={sheetRef}
          onClose={onClose}
          animated={!isMotionReduced}
          gestureEnabled
          drawUnderStatusBar={false}
          backdropProps={{ accessible: false, focusable: false }}
          disableElevation
          overlayColor={colors.scrim}
          defaultOverlayOpacity={1}
          containerStyle={{ ...styles.sheet, backgroundColor: colors.sheet }}
          CustomHeaderComponent={<SheetHeader {...headerProps} onClose={closeSheet} />}
        >
          {isScrollable ? (
            <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
              {children}
            </ScrollView>
          ) : (
            children
          )}
          {footer && <View style={styles.footer}>{footer}</View>}
        </ActionSheet>
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  // Keeps a tall sheet off the top edge where there is no inset. The backdrop overflows the margin.
  root: { flex: 1, marginTop: Spacing.lg },
  sheet: { borderTopLeftRadius: Radii.sheet, borderTopRightRadius: Radii.sheet },
  content: { paddingHorizontal: Spacing.side, paddingBottom: Spacing.lg },
  footer: { gap: Spacing.sm, paddingHorizontal: Spacing.side, paddingVertical: Spacing.md },
});
