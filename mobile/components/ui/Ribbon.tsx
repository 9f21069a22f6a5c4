/** The bookmark ribbon, Galpi's only ornament. */
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { RIBBON_PATH } from '@/constants/Ribbon';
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
        <Path d={RIBBON_PATH} fill={colors.accent} />
      </Svg>
    </View>
  );
}
