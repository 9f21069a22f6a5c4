/** A ruled row with a label at the left and a value or control at the right. */
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View, type AccessibilityProps } from 'react-native';
import { AppText, Icon, RuledRow } from '@/components/ui';
import { Spacing } from '@/constants/Layout';
import type { ColorName } from '@/constants/Tones';

interface FormRowProps extends AccessibilityProps {
  label: string;
  labelColor?: ColorName;
  hint?: string;
  value?: string;
  valueColor?: ColorName;
  /** Replaces the chevron that a pressable row shows. */
  accessory?: ReactNode;
  onPress?: () => void;
}

export function FormRow({
  label,
  labelColor,
  hint,
  value,
  valueColor,
  accessory,
  ...rowProps
}: FormRowProps) {
  return (
    <RuledRow style={styles.row} {...rowProps}>
      <View style={styles.labels}>
        <AppText color={labelColor}>{label}</AppText>
        {hint !== undefined && (
          <AppText variant="hint" color="faded">
            {hint}
          </AppText>
        )}
      </View>
      {value !== undefined && (
        <AppText color={valueColor} style={styles.value}>
          {value}
        </AppText>
      )}
      {accessory ?? (rowProps.onPress && <Icon icon={ChevronRight} color="faded" />)}
    </RuledRow>
  );
}

const styles = StyleSheet.create({
  row: { gap: Spacing.sm, paddingVertical: 6 },
  labels: { flex: 1, minWidth: '30%' },
  value: { flexShrink: 1, textAlign: 'right' },
});
