/** The card that invites the owner to close a day once its summary time has come. */
import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText, Button, Card } from '@/components/ui';
import { Spacing } from '@/constants/Layout';
import type { SummaryPage } from '@/hooks/summary/useTextPages';
import { hasSources, type PeriodRecords } from '@/lib/domain/summary/diaryText';
import { openDaySummary } from './openDaySummary';

interface CloseDayCardProps {
  day: 'today' | 'yesterday';
  page: SummaryPage;
}

function describeCounts({ doneEntries, photos }: PeriodRecords, t: TFunction): string {
  return [
    doneEntries.length > 0 && t('summary.close.doneCount', { count: doneEntries.length }),
    photos.length > 0 && t('summary.close.photoCount', { count: photos.length }),
  ]
    .filter(Boolean)
    .join(t('summary.close.countSeparator'));
}

export function CloseDayCard({ day, page: { period, records } }: CloseDayCardProps) {
  const { t } = useTranslation();
  return (
    <Card hasRibbon style={styles.card}>
      <AppText role="heading" variant="title" style={styles.title}>
        {t(`summary.close.${day}.title`)}
      </AppText>
      <AppText variant="note" color="faded">
        {hasSources(records)
          ? t(`summary.close.${day}.invitation`, { counts: describeCounts(records, t) })
          : t('summary.close.quiet')}
      </AppText>
      <Button
        label={t(`summary.close.${day}.action`)}
        onPress={() => openDaySummary(period)}
        style={styles.button}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: Spacing.xs, marginTop: Spacing.side },
  title: { marginRight: Spacing.side },
  button: { marginTop: Spacing.md },
});
