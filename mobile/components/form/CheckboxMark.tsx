/** The drawn box of a checkbox. The control around it supplies the role and the touch area. */
import Check from 'lucide-react-native/icons/check';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/ui';
import { Radii, Sizes } from '@/constants/Layout';
import { useTheme } from '@/contexts/ThemeContext';

export function CheckboxMark({ isChecked }: { isChecked: boolean }) {
  const { colors } = useTheme();
  const colorStyle = isChecked
    ? { borderColor: colors.rule, backgroundColor: colors.wash }
    : { borderColor: colors.faded };
  return (
    <View style={[styles.box, colorStyle]}>{isChecked && <Icon icon={Check} size="inline" />}</View>
  );
}

const styles = StyleSheet.create({
  box: {
    width: Sizes.checkbox,
    height: Sizes.checkbox,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: Radii.checkbox,
    borderWidth: Sizes.hairline,
  },
});
