/** The calendar's title, its ways to change month, and the way into View Together. */
import { useRouter } from 'expo-router';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, Icon, IconButton, Overline, PillButton, Touchable } from '@/components/ui';
import { Spacing } from '@/constants/Layout';
import { useFormatDate } from '@/hooks/useFormatDate';
import { addMonths, type MonthKey } from '@/lib/domain/days';
import { MonthPickerSheet } from './MonthPickerSheet';

interface CalendarHeaderProps {
  month: MonthKey;
  onMonthChange: (month: MonthKey) => void;
}

export function CalendarHeader({ month, onMonthChange }: CalendarHeaderProps) {
  const { t } = useTranslation();
  const router = useRouter();
  const formatDate = useFormatDate();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  return (
    <View style={styles.header}>
      <View style={styles.navigation}>
        <Touchable
          aria-label={t('calendar.openMonthPicker', { month: formatDate(month, 'yearMonth') })}
          onPress={() => setIsPickerOpen(true)}
          style={styles.title}
        >
          <View style={styles.year}>
            <Overline>{formatDate(month, 'year')}</Overline>
            <Icon icon={ChevronDown} size="inline" color="faded" />
          </View>
          <AppText variant="display">{formatDate(month, 'monthShort')}</AppText>
        </Touchable>
        <IconButton
          icon={ChevronLeft}
          size="row"
          color="faded"
          label={t('calendar.previousMonth')}
          onPress={() => onMonthChange(addMonths(month, -1))}
        />
        <IconButton
          icon={ChevronRight}
          size="row"
          color="faded"
          label={t('calendar.nextMonth')}
          onPress={() => onMonthChange(addMonths(month, 1))}
        />
      </View>
      <PillButton
        icon={Users}
        label={t('calendar.viewTogether')}
        onPress={() => router.navigate('/rooms')}
      />
      {isPickerOpen && (
        <MonthPickerSheet
          title={t('calendar.chooseMonth')}
          selectedMonth={month}
          onSelect={onMonthChange}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    rowGap: Spacing.sm,
    paddingTop: Spacing.md,
    paddingBottom: Spacing.md,
  },
  navigation: { flexDirection: 'row', alignItems: 'flex-end' },
  // As wide as the widest month, so that the arrows stay under the thumb.
  title: { minWidth: 80, gap: Spacing.xs },
  year: { flexDirection: 'row', alignItems: 'center', gap: 2 },
});
