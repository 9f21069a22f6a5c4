/** A closed day's summary on its page. It opens Day Summary. */
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText, Card, Touchable } from '@/components/ui';
import { Spacing } from '@/constants/Layout';
import type { DaySummary } from '@/lib/domain/diary/records';
import { openDaySummary } from './openDaySummary';

export function SavedSummaryCard({ summary: { date, text } }: { summary: DaySummary }) {
  const { t } = useTranslation();
  return (
    <Touchable
      aria-label={t('summary.openSaved', { text })}
      onPress={() => openDaySummary(date)}
      style={styles.touchArea}
    >
      <Card hasRibbon style={styles.card}>
        <AppText variant="label" color="faded">
          {t('summary.title')}
        </AppText>
        <AppText variant="entry" style={styles.text}>
          {text}
        </AppText>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  touchArea: { marginTop: Spacing.side },
  card: { gap: Spacing.sm },
  text: { lineHeight: 28 },
});
