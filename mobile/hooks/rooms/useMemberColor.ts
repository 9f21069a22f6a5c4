/** The fill that stands for each member in the current tone. */
import { MemberColors } from '@/constants/Tones';
import { useTheme } from '@/contexts/ThemeContext';
import type { MemberView } from '@/lib/domain/rooms/memberViews';

export function useMemberColor(): (member: MemberView) => string {
  const { colors, isNight } = useTheme();
  const palette = MemberColors[isNight ? 'night' : 'light'];
  return ({ colorIndex }) => palette[colorIndex] ?? colors.faded;
}
