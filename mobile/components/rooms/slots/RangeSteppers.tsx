/** Moves the ends of a time range by half hours. The range stays within `bounds` and never empties. */
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText, IconButton, Rule, RuledRow } from '@/components/ui';
import { Spacing } from '@/constants/Layout';
import { useLanguage } from '@/hooks/useFormatDate';
import { SLOT_STEP_MIN } from '@/lib/domain/rooms/freeSlots';
import type { MinuteRange } from '@/lib/domain/rooms/intervals';
import { formatSpokenTime } from '@/lib/domain/rooms/timeLabels';

interface RangeSteppersProps {
  range: MinuteRange;
  bounds: MinuteRange;
  onChange: (range: MinuteRange) => void;
}

interface TimeStepperProps {
  edge: 'start' | 'end';
  value: number;
  min: number;
  max: number;
  onChange: (minute: number) => void;
}

function TimeStepper({ edge, value, min, max, onChange }: TimeStepperProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  return (
    <RuledRow style={styles.row}>
      <AppText style={styles.label}>{t(`rooms.range.${edge}.label`)}</AppText>
      <IconButton
        icon={Minus}
        size="row"
        label={t(`rooms.range.${edge}.earlier`)}
        isDisabled={value <= min}
        onPress={() => onChange(value - SLOT_STEP_MIN)}
      />
      <AppText aria-live="polite" style={styles.value}>
        {formatSpokenTime(value, language)}
      </AppText>
      <IconButton
        icon={Plus}
        size="row"
        label={t(`rooms.range.${edge}.later`)}
        isDisabled={value >= max}
        onPress={() => onChange(value + SLOT_STEP_MIN)}
        style={styles.lastButton}
      />
    </RuledRow>
  );
}

export function RangeSteppers({ range, bounds, onChange }: RangeSteppersProps) {
  const { startMin, endMin } = range;
  return (
    <>
      <Rule />
      <TimeStepper
        edge="start"
        value={startMin}
        min={bounds.startMin}
        max={endMin - SLOT_STEP_MIN}
        onChange={(minute) => onChange({ startMin: minute, endMin })}
      />
      <TimeStepper
        edge="end"
        value={endMin}
        min={startMin + SLOT_STEP_MIN}
        max={bounds.endMin}
        onChange={(minute) => onChange({ startMin, endMin: minute })}
      />
    </>
  );
}

const styles = StyleSheet.create({
  row: { gap: 0 },
  label: { flex: 1 },
  value: { minWidth: 104, textAlign: 'center' },
  lastButton: { marginRight: -Spacing.md },
});
