/** How the typed line reads, and the flip for a guessed am or pm. */
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Chip } from '@/components/ui';
import { useCurrentMinute } from '@/hooks/useClock';
import { getPendingAlarmTime } from '@/lib/domain/alarms/alarmPlan';
import { formatClockTime, NOON_MIN, toDayKey } from '@/lib/domain/days';
import type { EntryDraft } from '@/lib/domain/entries';
import { formatDayAndTime } from '@/locales/dayLabels';

interface ReadingChipsProps {
  draft: EntryDraft;
  onOpen: () => void;
  /** Omitted when the line itself settles am or pm. */
  onFlipMeridiem?: () => void;
}

export function ReadingChips({ draft, onOpen, onFlipMeridiem }: ReadingChipsProps) {
  const { t, i18n } = useTranslation();
  const now = useCurrentMinute();

  function describeDraft(): string {
    const when = formatDayAndTime(draft, toDayKey(now), i18n);
    if (draft.startMin === null) return t('entries.chip.allDay', { when });
    if (getPendingAlarmTime(draft, now) === null) return t('entries.chip.withoutAlarm', { when });
    return t('entries.chip.withAlarm', { when, time: formatClockTime(draft.startMin) });
  }

  const summary = describeDraft();
  const isMorning = draft.startMin !== null && draft.startMin < NOON_MIN;
  return (
    <View style={styles.chips}>
      <Chip label={summary} accessibleName={t('entries.chip.open', { summary })} onPress={onOpen} />
      {onFlipMeridiem && (
        <Chip
          variant="outlined"
          label={t(isMorning ? 'entries.chip.flipToPm' : 'entries.chip.flipToAm')}
          onPress={onFlipMeridiem}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { flexShrink: 1, flexDirection: 'row', flexWrap: 'wrap', columnGap: 6 },
});
