/** The row that chooses the other days to which the entry is copied on saving. */
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FormRow } from '@/components/form';
import type { DayKey } from '@/lib/domain/days';
import { CopyDaysSheet } from './CopyDaysSheet';
import { useEditedDraft } from './useEntryField';

interface CopyDaysRowProps {
  dates: DayKey[];
  onChange: (dates: DayKey[]) => void;
}

export function CopyDaysRow({ dates, onChange }: CopyDaysRowProps) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const entryDate = useEditedDraft().date;
  // The entry may have been moved onto one of the chosen days.
  const otherDates = dates.filter((date) => date !== entryDate);
  return (
    <>
      <FormRow
        label={t('entries.copy.title')}
        value={
          otherDates.length > 0
            ? t('entries.copy.dayCount', { count: otherDates.length })
            : undefined
        }
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <CopyDaysSheet
          entryDate={entryDate}
          dates={otherDates}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
