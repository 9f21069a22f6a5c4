/** A decorative lucide icon in the app's stroke, sizes and colours. */
import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
import { ICON_STROKE_WIDTH, IconSizes } from '@/constants/Layout';
import type { ColorName } from '@/constants/Tones';
import { useTheme } from '@/contexts/ThemeContext';

interface IconProps {
  icon: LucideIcon;
  size?: keyof typeof IconSizes;
  color?: ColorName;
}

export function Icon({ icon: Glyph, size = 'row', color = 'ink' }: IconProps) {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Glyph size={IconSizes[size]} color={colors[color]} strokeWidth={ICON_STROKE_WIDTH} />
    </View>
  );
}
