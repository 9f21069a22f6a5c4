/** The time column of an entry's row: its start, with its end beneath. */
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui';
import { formatClockTime, formatEndTime } from '@/lib/domain/days';
import type { EntryDraft } from '@/lib/domain/entries';

interface EntryTimeProps {
  entry: Pick<EntryDraft, 'startMin' | 'endMin'>;
  color?: 'ink' | 'faded';
}

export function EntryTime({ entry: { startMin, endMin }, color }: EntryTimeProps) {
  const { t } = useTranslation();
  return (
    <View style={styles.column}>
      <AppText variant="label" color={color}>
        {startMin === null ? t('common.allDay') : formatClockTime(startMin)}
      </AppText>
      {endMin !== null && (
        <AppText variant="tab" color="faded">
          –{formatEndTime(endMin)}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  column: { minWidth: 46 },
});
