/** The base of every control: it has a role and shows that it is pressed. */
import {
  Platform,
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { PRESSED_OPACITY } from '@/constants/Layout';

interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

export function Touchable({ role = 'button', style, ...pressableProps }: TouchableProps) {
  // iOS has no trait for a tab, so VoiceOver would not call it a control.
  const nativeRole = role === 'tab' && Platform.OS === 'ios' ? 'button' : role;
  return (
    <Pressable
      role={nativeRole}
      style={({ pressed }) => [style, pressed && styles.pressed]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: PRESSED_OPACITY },
});
