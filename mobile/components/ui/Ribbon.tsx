/** The bookmark ribbon, Galpi's only ornament. */
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useTheme } from '@/contexts/ThemeContext';

interface RibbonProps {
  width?: number;
  height?: number;
}

export function Ribbon({ width = 10, height = 16 }: RibbonProps) {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Svg width={width} height={height} viewBox="0 0 10 16" preserveAspectRatio="none">
        <Path d="M0 0H10V16L5 12L0 16Z" fill={colors.accent} />
      </Svg>
    </View>
  );
}
