/** A hairline across the page. */
import { View } from 'react-native';
import { Sizes } from '@/constants/Layout';
import type { ColorName } from '@/constants/Tones';
import { useTheme } from '@/contexts/ThemeContext';

export function Rule({ color = 'rule' }: { color?: ColorName }) {
  const { colors } = useTheme();
  return <View style={{ height: Sizes.hairline, backgroundColor: colors[color] }} />;
}
