/** The done entries and the photos that a summary was written from. */
import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { PhotoButton } from '@/components/diary';
import { EntryTime } from '@/components/entries';
import { AppText, Icon, Rule, RuledRow, SectionLabel } from '@/components/ui';
import { Spacing } from '@/constants/Layout';
import type { DaySummary } from '@/lib/domain/diary/records';
import type { PeriodRecords } from '@/lib/domain/summary/diaryText';

interface SummarySourcesProps {
  summary: DaySummary;
  records: PeriodRecords;
}

export function SummarySources({ summary, records }: SummarySourcesProps) {
  const { t } = useTranslation();
  const entries = records.doneEntries.filter(({ id }) => summary.usedEntryIds.includes(id));
  const photos = records.photos.filter(({ id }) => summary.usedPhotoIds.includes(id));

  if (entries.length === 0 && photos.length === 0) {
    return (
      <AppText variant="note" color="faded" style={styles.note}>
        {t('summary.noSources')}
      </AppText>
    );
  }
  return (
    <>
      {entries.length > 0 && (
        <>
          <SectionLabel>{t('summary.itemsUsed')}</SectionLabel>
          <Rule />
          <View role="list" aria-label={t('summary.itemsUsed')}>
            {entries.map((entry) => (
              <RuledRow key={entry.id} role="listitem" style={styles.row}>
                <Icon icon={Check} color="faded" />
                <EntryTime entry={entry} />
                <AppText variant="entry" style={styles.title}>
                  {entry.text}
                </AppText>
              </RuledRow>
            ))}
          </View>
        </>
      )}
      {photos.length > 0 && (
        <>
          <SectionLabel>{t('summary.photos')}</SectionLabel>
          <View style={styles.photoGrid}>
            {photos.map((photo, index) => (
              <View key={photo.id} style={styles.photoCell}>
                <PhotoButton photo={photo} index={index} style={styles.photo} />
              </View>
            ))}
          </View>
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  note: { marginTop: Spacing.lg },
  row: { paddingVertical: Spacing.sm },
  title: { flex: 1 },
  photoGrid: { flexDirection: 'row', flexWrap: 'wrap', margin: -Spacing.xs },
  photoCell: { width: '50%', padding: Spacing.xs },
  photo: { aspectRatio: 10 / 7 },
});
