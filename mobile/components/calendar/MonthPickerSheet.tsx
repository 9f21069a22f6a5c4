/** Picks any month of any year. */
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ChoiceGrid } from '@/components/form';
import { PeriodStepper, Sheet } from '@/components/ui';
import { useFormatDate } from '@/hooks/useFormatDate';
import {
  addMonths,
  getMonthRange,
  MAX_YEAR,
  MIN_YEAR,
  MONTHS_PER_YEAR,
  splitDayKey,
  type MonthKey,
} from '@/lib/domain/days';

interface MonthPickerSheetProps {
  title: string;
  selectedMonth: MonthKey;
  /** Later months are disabled. */
  lastMonth?: MonthKey;
  onSelect: (month: MonthKey) => void;
  onClose: () => void;
}

export function MonthPickerSheet({
  title,
  selectedMonth,
  lastMonth = `${MAX_YEAR}-12`,
  onSelect,
  onClose,
}: MonthPickerSheetProps) {
  const { t } = useTranslation();
  const formatDate = useFormatDate();
  const [year, setYear] = useState(splitDayKey(getMonthRange(selectedMonth).from).year);
  const january = `${year}-01`;
  const months = Array.from({ length: MONTHS_PER_YEAR }, (_, index) => addMonths(january, index));
  const yearLabel = formatDate(january, 'year');
  const options = months.map((month) => ({
    value: month,
    label: formatDate(month, 'monthShort'),
    accessibleName: formatDate(month, 'yearMonth'),
    isDisabled: month > lastMonth,
  }));

  function selectMonth(month: MonthKey): void {
    onClose();
    onSelect(month);
  }

  return (
    <Sheet title={title} onClose={onClose}>
      <PeriodStepper
        label={yearLabel}
        previousLabel={t('calendar.previousYear')}
        nextLabel={t('calendar.nextYear')}
        isFirst={year <= MIN_YEAR}
        isLast={months.includes(lastMonth)}
        onStep={(step) => setYear(year + step)}
      />
      <ChoiceGrid
        label={yearLabel}
        options={options}
        value={selectedMonth}
        onChange={selectMonth}
      />
    </Sheet>
  );
}
