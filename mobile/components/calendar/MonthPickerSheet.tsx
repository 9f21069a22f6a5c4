/** Picks any month of any year. */
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, PeriodStepper, Sheet, Touchable } from '@/components/ui';
import { Radii, Sizes, Spacing } from '@/constants/Layout';
import { useTheme } from '@/contexts/ThemeContext';
import { useFormatDate } from '@/hooks/useFormatDate';
import {
  addMonths,
  getMonthRange,
  MAX_YEAR,
  MIN_YEAR,
  splitDayKey,
  type MonthKey,
} from '@/lib/domain/days';

const MONTHS_PER_YEAR = 12;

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
  const { colors } = useTheme();
  const formatDate = useFormatDate();
  const [year, setYear] = useState(splitDayKey(getMonthRange(selectedMonth).from).year);
  const january = `${year}-01`;
  const months = Array.from({ length: MONTHS_PER_YEAR }, (_, index) => addMonths(january, index));

  function selectMonth(month: MonthKey): void {
    onClose();
    onSelect(month);
  }

  return (
    <Sheet title={title} onClose={onClose}>
      <PeriodStepper
        label={formatDate(january, 'year')}
        previousLabel={t('calendar.previousYear')}
        nextLabel={t('calendar.nextYear')}
        isFirst={year <= MIN_YEAR}
        isLast={months.includes(lastMonth)}
        onStep={(step) => setYear(year + step)}
      />
      <View style={styles.months}>
        {months.map((month) => (
          <View key={month} style={styles.slot}>
            <Touchable
              role="radio"
              aria-checked={month === selectedMonth}
              aria-label={formatDate(month, 'yearMonth')}
              disabled={month > lastMonth}
              onPress={() => selectMonth(month)}
              style={[
                styles.month,
                { borderColor: colors.rule },
                month === selectedMonth && {
                  backgroundColor: colors.wash,
                  borderColor: colors.ink,
                },
              ]}
            >
              <AppText variant="entry" color={month > lastMonth ? 'rule' : 'ink'}>
                {formatDate(month, 'monthShort')}
              </AppText>
            </Touchable>
          </View>
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  months: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    marginHorizontal: -Spacing.xs,
    marginTop: Spacing.sm,
  },
  slot: { width: '25%', minHeight: Sizes.row + Spacing.sm, padding: Spacing.xs },
  month: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: Radii.control,
    borderWidth: Sizes.hairline,
  },
});
