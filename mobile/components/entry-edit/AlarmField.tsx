/** The alarm's offset, with when it will ring. */
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SegmentedControl } from '@/components/form';
import { AppText, Rule } from '@/components/ui';
import { Spacing } from '@/constants/Layout';
import { useCurrentMinute } from '@/hooks/useClock';
import { getPendingAlarmTime } from '@/lib/domain/alarms/alarmPlan';
import { formatClockTime, getMinuteOfDay } from '@/lib/domain/days';
import { ALARM_OFFSETS } from '@/lib/domain/entries';
import { useEditedDraft, useEntryField } from './useEntryField';

export function AlarmField() {
  const { t } = useTranslation();
  const now = useCurrentMinute();
  const draft = useEditedDraft();
  const offset = useEntryField('alarmOffsetMin');
  if (draft.startMin === null) return null;

  const options = [
    { value: null, label: t('entries.edit.alarmNone') },
    ...ALARM_OFFSETS.map((minutes) => ({
      value: minutes,
      label:
        minutes === 0
          ? t('entries.edit.alarmAtStart')
          : t('entries.edit.alarmMinutes', { minutes }),
    })),
  ];

  function describeAlarm(): string {
    if (offset.value === null) return '';
    const fireAt = getPendingAlarmTime(draft, now);
    if (fireAt === null)
      return t(draft.done ? 'entries.edit.alarmDone' : 'entries.edit.alarmPassed');
    const time = formatClockTime(getMinuteOfDay(fireAt));
    if (offset.value === 0) return t('entries.edit.alarmAt', { time });
    return t('entries.edit.alarmBefore', { time, minutes: offset.value });
  }

  return (
    <View style={styles.field}>
      <View style={styles.labels}>
        <AppText>{t('entries.edit.alarm')}</AppText>
        <AppText variant="note" color="faded">
          {describeAlarm()}
        </AppText>
      </View>
      <SegmentedControl
        label={t('entries.edit.alarm')}
        options={options}
        value={offset.value}
        onChange={offset.setValue}
      />
      <Rule />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: Spacing.md, paddingTop: Spacing.md + 2 },
  labels: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: Spacing.sm,
  },
});
