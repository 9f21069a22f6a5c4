/** One entry on the day's page: a checkbox, and the rest of the row opens Entry Edit. */
import { router } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';
import Lock from 'lucide-react-native/icons/lock';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { CheckboxMark } from '@/components/form';
import { AppText, Icon, RuledRow, Touchable } from '@/components/ui';
import { Sizes, Spacing } from '@/constants/Layout';
import type { Entry } from '@/lib/domain/entries';
import { formatEntryTime } from '@/locales/formats';
import { EntryTime } from './EntryTime';

interface EntryRowProps {
  entry: Entry;
  hasPendingAlarm: boolean;
  onToggleDone: (entry: Entry) => void;
}

export const EntryRow = memo(function EntryRow({
  entry,
  hasPendingAlarm,
  onToggleDone,
}: EntryRowProps) {
  const { t } = useTranslation();
  const color = entry.done ? 'faded' : 'ink';
  const nameParts = [formatEntryTime(entry, t), entry.text];
  if (hasPendingAlarm) nameParts.push(t('entries.row.hasAlarm'));
  if (entry.excludedFromShare) nameParts.push(t('entries.row.isPrivate'));

  return (
    <RuledRow role="listitem" style={styles.row}>
      <Touchable
        role="checkbox"
        aria-checked={entry.done}
        aria-label={t('entries.row.toggleDone', { text: entry.text })}
        onPress={() => onToggleDone(entry)}
        style={styles.checkbox}
      >
        <CheckboxMark isChecked={entry.done} />
      </Touchable>
      <Touchable
        aria-label={nameParts.join(', ')}
        onPress={() => router.navigate({ pathname: '/entry/[id]', params: { id: entry.id } })}
        style={styles.details}
      >
        <EntryTime entry={entry} color={color} />
        <AppText variant="entry" color={color} numberOfLines={3} style={styles.text}>
          {entry.text}
        </AppText>
        {hasPendingAlarm && <Icon icon={Bell} size="inline" color="faded" />}
        {entry.excludedFromShare && <Icon icon={Lock} size="inline" color="faded" />}
      </Touchable>
    </RuledRow>
  );
});

const styles = StyleSheet.create({
  row: { gap: 0, alignItems: 'stretch' },
  // The touch area reaches into the margin, so that the box lines up with the page's edge.
  checkbox: {
    width: Sizes.touch,
    marginLeft: (Sizes.checkbox - Sizes.touch) / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  details: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: Spacing.sm,
    paddingVertical: Spacing.sm,
  },
  text: { flex: 1 },
});
