/** The drawn track and thumb of a switch. The control around it supplies the role and the touch area. */
import { StyleSheet, View } from 'react-native';
import { Radii, Sizes } from '@/constants/Layout';
import { useTheme } from '@/contexts/ThemeContext';

const DIMENSIONS = {
  regular: { width: 40, height: 24, onThumb: 18, offThumb: 14 },
  small: { width: 26, height: 16, onThumb: 12, offThumb: 10 },
};

interface SwitchMarkProps {
  isOn: boolean;
  size?: keyof typeof DIMENSIONS;
}

export function SwitchMark({ isOn, size = 'regular' }: SwitchMarkProps) {
  const { colors } = useTheme();
  const { width, height, onThumb, offThumb } = DIMENSIONS[size];
  const thumbSize = isOn ? onThumb : offThumb;
  const padding = (height - thumbSize) / 2 - Sizes.hairline;
  const trackColors = isOn
    ? { borderColor: colors.ink, backgroundColor: colors.ink }
    : { borderColor: colors.faded };
  const thumbColor = isOn ? colors.sheet : colors.faded;
  return (
    <View style={[styles.track, isOn && styles.trackOn, { width, height, padding }, trackColors]}>
      <View
        style={[styles.thumb, { width: thumbSize, height: thumbSize, backgroundColor: thumbColor }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { borderRadius: Radii.pill, borderWidth: Sizes.hairline },
  trackOn: { alignItems: 'flex-end' },
  thumb: { borderRadius: Radii.pill },
});
