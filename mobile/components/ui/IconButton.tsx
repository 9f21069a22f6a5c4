/** An icon with a 44 px touch area and an accessible name. */
import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { Sizes, type IconSizes } from '@/constants/Layout';
import type { ColorName } from '@/constants/Tones';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: LucideIcon;
  label: string;
  onPress: () => void;
  size?: keyof typeof IconSizes;
  color?: ColorName;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function IconButton({
  icon,
  label,
  onPress,
  size = 'bar',
  color,
  isDisabled,
  style,
}: IconButtonProps) {
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      disabled={isDisabled}
      style={[styles.button, style]}
    >
      <Icon icon={icon} size={size} color={isDisabled ? 'rule' : color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: Sizes.touch,
    height: Sizes.touch,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
