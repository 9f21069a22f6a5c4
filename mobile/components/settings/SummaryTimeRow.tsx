/** The Settings row for the hour from which Today offers to close the day. */
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ChoiceGrid, FormRow } from '@/components/form';
import { AppText, Sheet } from '@/components/ui';
import { useSettings, useUpdateSettings } from '@/hooks/useSettings';
import { formatClockTime, MINUTES_PER_DAY, MINUTES_PER_HOUR } from '@/lib/domain/days';

const HOUR_OPTIONS = Array.from({ length: MINUTES_PER_DAY / MINUTES_PER_HOUR }, (_, hour) => ({
  value: hour,
  label: formatClockTime(hour * MINUTES_PER_HOUR),
}));

export function SummaryTimeRow() {
  const { t } = useTranslation();
  const { summaryHour } = useSettings();
  const { mutate: updateSettings } = useUpdateSettings();
  const [isOpen, setIsOpen] = useState(false);
  const label = t('settings.summaryTime');

  function chooseHour(hour: number): void {
    updateSettings({ summaryHour: hour });
    setIsOpen(false);
  }

  return (
    <>
      <FormRow
        label={label}
        value={HOUR_OPTIONS[summaryHour]?.label}
        valueColor="faded"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={label} onClose={() => setIsOpen(false)}>
          <AppText variant="note" color="faded">
            {t('settings.summaryTimeHint')}
          </AppText>
          <ChoiceGrid
            label={label}
            options={HOUR_OPTIONS}
            value={summaryHour}
            onChange={chooseHour}
          />
        </Sheet>
      )}
    </>
  );
}
