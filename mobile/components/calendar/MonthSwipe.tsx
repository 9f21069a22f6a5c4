/** Lets a horizontal swipe turn its content to the previous or next month. */
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { MOTION_DURATION_MS } from '@/constants/Layout';

const ACTIVATION_DISTANCE = 16;
const TURN_DISTANCE = 56;
const TURN_VELOCITY = 500;
/** The content follows the finger at this fraction of its distance. */
const DRAG_RATIO = 0.3;
const ENTRY_OFFSET = 32;

interface MonthSwipeProps {
  onStep: (step: -1 | 1) => void;
  children: ReactNode;
}

export function MonthSwipe({ onStep, children }: MonthSwipeProps) {
  const offset = useSharedValue(0);
  const offsetStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));

  const pan = Gesture.Pan()
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onUpdate(({ translationX }) => offset.set(translationX * DRAG_RATIO))
    .onEnd(({ translationX, velocityX }) => {
      const settle = withTiming(0, { duration: MOTION_DURATION_MS });
      if (Math.abs(translationX) < TURN_DISTANCE && Math.abs(velocityX) < TURN_VELOCITY) {
        offset.set(settle);
        return;
      }
      const step = translationX < 0 ? 1 : -1;
      scheduleOnRN(onStep, step);
      offset.set(withSequence(withTiming(step * ENTRY_OFFSET, { duration: 0 }), settle));
    });

  return (
    <GestureDetector gesture={pan} touchAction="pan-y">
      <Animated.View style={[styles.content, offsetStyle]}>{children}</Animated.View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
});
