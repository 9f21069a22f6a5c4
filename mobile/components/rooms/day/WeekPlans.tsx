/** A partner room's titled entries, day by day. */
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { FormRow } from '@/components/form';
import { AppText, RuledRow } from '@/components/ui';
import type { RoomDay } from '@/lib/domain/rooms/roomWeek';
import { DayItemRow } from './DayItemRow';
import { DayRow } from './DayRow';
import type { DaySelection } from './daySections';

/** The rest of a longer day is left to its sheet, whose list is virtualised. */
const MAX_PLANS_PER_DAY = 6;

interface WeekPlansProps {
  days: readonly RoomDay[];
  onSelectDay: (selection: DaySelection) => void;
}

export const WeekPlans = memo(function WeekPlans({ days, onSelectDay }: WeekPlansProps) {
  const { t } = useTranslation();
  const plannedDays = days
    .map(({ date, blocks }) => ({ date, plans: blocks.filter(({ title }) => title !== null) }))
    .filter(({ plans }) => plans.length > 0);
  return (
    <View>
      {plannedDays.length === 0 && (
        <RuledRow>
          <AppText color="faded">{t('rooms.plans.empty')}</AppText>
        </RuledRow>
      )}
      {plannedDays.map(({ date, plans }) => (
        <DayRow key={date} date={date} contentStyle={styles.plans}>
          {plans.slice(0, MAX_PLANS_PER_DAY).map((plan, index) => (
            <DayItemRow key={index} item={plan} />
          ))}
          {plans.length > MAX_PLANS_PER_DAY && (
            <FormRow
              label={t('rooms.plans.more', { planCount: plans.length - MAX_PLANS_PER_DAY })}
              labelColor="faded"
              onPress={() => onSelectDay({ date })}
            />
          )}
        </DayRow>
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  // The last plan's rule lies on the day's own.
  plans: { marginBottom: -1 },
});
