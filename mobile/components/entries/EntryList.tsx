/** A day's entries in time order. */
import { StyleSheet, View } from 'react-native';
import { QueryFallback } from '@/components/feedback';
import { AppText, RuledRow } from '@/components/ui';
import { Spacing } from '@/constants/Layout';
import { useCurrentMinute } from '@/hooks/useClock';
import { useDayEntries } from '@/hooks/useEntries';
import { useToggleEntryDone } from '@/hooks/useEntryActions';
import { getPendingAlarmTime } from '@/lib/domain/alarms/alarmPlan';
import type { DayKey } from '@/lib/domain/days';
import { EntryRow } from './EntryRow';

interface EntryListProps {
  date: DayKey;
  emptyText: string;
}

export function EntryList({ date, emptyText }: EntryListProps) {
  const query = useDayEntries(date);
  const now = useCurrentMinute();
  const toggleDone = useToggleEntryDone();

  if (!query.isSuccess) return <QueryFallback query={query} />;
  if (query.data.length === 0) {
    return (
      <RuledRow style={styles.emptyRow}>
        <AppText variant="note" color="faded">
          {emptyText}
        </AppText>
      </RuledRow>
    );
  }
  return (
    <View role="list">
      {query.data.map((entry) => (
        <EntryRow
          key={entry.id}
          entry={entry}
          hasPendingAlarm={getPendingAlarmTime(entry, now) !== null}
          onToggleDone={toggleDone}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  emptyRow: { paddingVertical: Spacing.md },
});
