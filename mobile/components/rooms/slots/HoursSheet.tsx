/** Sets the hours window, from a preset or half an hour at a time. Each change applies at once. */
import Check from 'lucide-react-native/icons/check';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FormRow } from '@/components/form';
import { Button, Icon, Rule, SectionLabel, Sheet } from '@/components/ui';
import { useLanguage } from '@/hooks/useFormatDate';
import { MINUTES_PER_DAY, MINUTES_PER_HOUR } from '@/lib/domain/days';
import type { MinuteRange } from '@/lib/domain/rooms/intervals';
import { DEFAULT_SLOT_PREFERENCES } from '@/lib/domain/rooms/room';
import { formatTimeRange } from '@/lib/domain/rooms/timeLabels';
import { RangeSteppers } from './RangeSteppers';

const WHOLE_DAY = { startMin: 0, endMin: MINUTES_PER_DAY };
const PRESETS = [
  { name: 'anyTime', ...DEFAULT_SLOT_PREFERENCES.window },
  { name: 'lunch', startMin: 11 * MINUTES_PER_HOUR, endMin: 14 * MINUTES_PER_HOUR },
  { name: 'afternoon', startMin: 13 * MINUTES_PER_HOUR, endMin: 18 * MINUTES_PER_HOUR },
  { name: 'evening', startMin: 18 * MINUTES_PER_HOUR, endMin: 22 * MINUTES_PER_HOUR },
] as const;

interface HoursSheetProps {
  initialWindow: MinuteRange;
  onChange: (window: MinuteRange) => void;
  onClose: () => void;
}

export function HoursSheet({ initialWindow, onChange, onClose }: HoursSheetProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  // Held here too, so that quick taps do not step from a value that is still being stored.
  const [window, setWindow] = useState(initialWindow);

  function changeWindow(nextWindow: MinuteRange): void {
    setWindow(nextWindow);
    onChange(nextWindow);
  }

  return (
    <Sheet
      title={t('rooms.filters.hours')}
      footer={<Button label={t('common.done')} onPress={onClose} />}
      onClose={onClose}
    >
      <Rule />
      {PRESETS.map(({ name, ...range }) => {
        const isSelected = range.startMin === window.startMin && range.endMin === window.endMin;
        return (
          <FormRow
            key={name}
            role="radio"
            aria-checked={isSelected}
            label={t(`rooms.filters.presets.${name}`)}
            hint={formatTimeRange(range, language)}
            accessory={isSelected && <Icon icon={Check} color="accent" />}
            onPress={() => changeWindow(range)}
          />
        );
      })}
      <SectionLabel>{t('rooms.filters.custom')}</SectionLabel>
      <RangeSteppers range={window} bounds={WHOLE_DAY} onChange={changeWindow} />
    </Sheet>
  );
}
