/** A route drawn as a tall sheet over the screen that opened it. */
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Directions, Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Radii, Spacing } from '@/constants/Layout';
import { useTheme } from '@/contexts/ThemeContext';
import { useGoBack } from '@/hooks/useGoBack';
import { ScreenBody } from './ScreenBody';
import { SheetHeader } from './SheetHeader';

interface ModalScreenProps {
  title: string;
  children: ReactNode;
  footer?: ReactNode;
}

export function ModalScreen({ title, children, footer }: ModalScreenProps) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const goBack = useGoBack();
  const flingDown = Gesture.Fling().direction(Directions.DOWN).runOnJS(true).onStart(goBack);
  const paddingTop = Math.max(insets.top, Spacing.side) + Spacing.sm;

  return (
    <View style={[styles.scrim, { backgroundColor: colors.scrim, paddingTop }]}>
      <View
        role="dialog"
        aria-modal
        aria-label={title}
        style={[styles.sheet, { backgroundColor: colors.sheet }]}
      >
        <GestureDetector gesture={flingDown}>
          <View collapsable={false}>
            <SheetHeader title={title} onClose={goBack} />
          </View>
        </GestureDetector>
        <ScreenBody background="sheet" bottomInset={insets.bottom} footer={footer}>
          {children}
        </ScreenBody>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1 },
  sheet: { flex: 1, borderTopLeftRadius: Radii.sheet, borderTopRightRadius: Radii.sheet },
});
