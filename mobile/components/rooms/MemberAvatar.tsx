/** A member's initial on their colour. It is decorative: the name is always given too. */
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui';
import { Radii, Sizes } from '@/constants/Layout';
import { Tones } from '@/constants/Tones';
import { FontFamilies } from '@/constants/Type';
import { useTheme } from '@/contexts/ThemeContext';
import { useMemberColor } from '@/hooks/rooms/useMemberColor';
import type { MemberView } from '@/lib/domain/rooms/memberViews';

interface MemberAvatarProps {
  member: MemberView;
  /** Marks a member who is counted out. */
  isOutlined?: boolean;
}

export function MemberAvatar({ member, isOutlined = false }: MemberAvatarProps) {
  const { colors, isNight } = useTheme();
  const memberColor = useMemberColor()(member);
  // The sepia and grey papers are too dark for 4.5:1 on every member colour.
  const colorOnFill = isNight ? colors.paper : Tones.cream.sheet;
  return (
    <View
      aria-hidden
      style={[
        styles.circle,
        { borderColor: memberColor },
        !isOutlined && { backgroundColor: memberColor },
      ]}
    >
      <AppText
        variant="tab"
        allowFontScaling={false}
        style={[styles.initial, { color: isOutlined ? colors.faded : colorOnFill }]}
      >
        {member.initial}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    width: Sizes.avatar,
    height: Sizes.avatar,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: Radii.pill,
    borderWidth: Sizes.hairline,
  },
  initial: { fontFamily: FontFamilies.sans.bold },
});
