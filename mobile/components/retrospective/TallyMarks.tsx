/** A count drawn as tally marks in groups of five. It is decorative. */
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { ICON_STROKE_WIDTH, Spacing } from '@/constants/Layout';
import { useTheme } from '@/contexts/ThemeContext';

/** Slightly uneven, as if drawn by hand. */
const STROKE_PATHS = [
  'M4.4 2L4 16',
  'M9 1.5L9.2 15.5',
  'M14.2 2.2L13.8 16.4',
  'M19 1.6L19 15.8',
  'M1 13L22 4.5',
];

export function TallyMarks({ count }: { count: number }) {
  const { colors } = useTheme();
  const groupCount = Math.ceil(count / STROKE_PATHS.length);
  return (
    <View aria-hidden style={styles.groups}>
      {Array.from({ length: groupCount }, (_, index) => (
        <Svg key={index} width={23} height={18}>
          <Path
            d={STROKE_PATHS.slice(0, count - index * STROKE_PATHS.length).join('')}
            stroke={colors.accent}
            strokeWidth={ICON_STROKE_WIDTH}
            strokeLinecap="round"
          />
        </Svg>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  groups: { maxWidth: '36%', flexDirection: 'row', flexWrap: 'wrap', gap: Spacing.xs },
});
