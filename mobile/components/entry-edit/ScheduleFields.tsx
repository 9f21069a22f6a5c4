/** The entry's date, start, end and all-day switch. */
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { DateRow, FieldError, SwitchRow, TimeRow } from '@/components/form';
import { IconButton } from '@/components/ui';
import { IconSizes, Sizes } from '@/constants/Layout';
import { MINUTES_PER_DAY, MINUTES_PER_HOUR } from '@/lib/domain/days';
import { useEntryField } from './useEntryField';

function TimeFields() {
  const { t } = useTranslation();
  const start = useEntryField('startMin');
  const end = useEntryField('endMin');
  const endsNextDay = useEntryField('endsNextDay');
  const hasEnd = end.value !== null;

  return (
    <>
      <TimeRow label={t('entries.edit.start')} value={start.value} onChange={start.setValue} />
      <View style={styles.endRow}>
        <TimeRow
          label={t('entries.edit.end')}
          value={end.value ?? (start.value + MINUTES_PER_HOUR) % MINUTES_PER_DAY}
          emptyText={hasEnd ? undefined : t('entries.edit.noEnd')}
          accessory={hasEnd ? <View style={styles.clearButtonSpace} /> : undefined}
          onChange={end.setValue}
        />
        {/* A sibling of the row, because a screen reader cannot reach a button inside a button. */}
        {hasEnd && (
          <IconButton
            icon={X}
            size="row"
            color="faded"
            label={t('entries.edit.clearEnd')}
            onPress={() => end.setValue(null)}
            style={styles.clearButton}
          />
        )}
      </View>
      <FieldError message={end.errorKey && t('entries.errors.endBeforeStart')} />
      {hasEnd && (
        <SwitchRow
          label={t('entries.edit.endsNextDay')}
          isOn={endsNextDay.value}
          onChange={endsNextDay.setValue}
        />
      )}
    </>
  );
}

export function ScheduleFields() {
  const { t } = useTranslation();
  const date = useEntryField('date');
  const allDay = useEntryField('allDay');
  return (
    <>
      <DateRow label={t('entries.edit.date')} value={date.value} onChange={date.setValue} />
      {!allDay.value && <TimeFields />}
      <SwitchRow label={t('common.allDay')} isOn={allDay.value} onChange={allDay.setValue} />
    </>
  );
}

const styles = StyleSheet.create({
  endRow: { justifyContent: 'center' },
  clearButtonSpace: { width: IconSizes.row },
  clearButton: { position: 'absolute', right: (IconSizes.row - Sizes.touch) / 2 },
});
