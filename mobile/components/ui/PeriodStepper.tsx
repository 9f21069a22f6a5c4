/** A week, month or year between two arrows. */
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet, View } from 'react-native';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

interface PeriodStepperProps {
  label: string;
  previousLabel: string;
  nextLabel: string;
  isFirst?: boolean;
  isLast?: boolean;
  onStep: (step: -1 | 1) => void;
}

export function PeriodStepper({
  label,
  previousLabel,
  nextLabel,
  isFirst,
  isLast,
  onStep,
}: PeriodStepperProps) {
  return (
    <View style={styles.stepper}>
      <IconButton
        icon={ChevronLeft}
        size="row"
        label={previousLabel}
        isDisabled={isFirst}
        onPress={() => onStep(-1)}
      />
      <AppText aria-live="polite" variant="entry" style={styles.label}>
        {label}
      </AppText>
      <IconButton
        icon={ChevronRight}
        size="row"
        label={nextLabel}
        isDisabled={isLast}
        onPress={() => onStep(1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center' },
  label: { minWidth: 136, flexShrink: 1, textAlign: 'center' },
});
