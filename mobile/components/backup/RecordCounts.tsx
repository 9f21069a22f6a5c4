/** Ruled rows with the number of records of each kind, for one diary or for two side by side. */
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, Rule, RuledRow } from '@/components/ui';
import { Sizes, Spacing } from '@/constants/Layout';
import { useLanguage } from '@/hooks/useFormatDate';
import { RECORD_KINDS, type RecordCounts } from '@/lib/domain/backup/diary';

interface RecordCountComparisonProps {
  currentCounts: RecordCounts;
  backupCounts: RecordCounts;
}

export function RecordCountList({ label, counts }: { label: string; counts: RecordCounts }) {
  const { t } = useTranslation();
  const language = useLanguage();
  return (
    <View>
      <AppText role="heading" variant="label" color="faded" style={styles.label}>
        {label}
      </AppText>
      <Rule />
      {RECORD_KINDS.map((kind) => (
        <RuledRow key={kind} accessible style={styles.row}>
          <AppText style={styles.kind}>{t(`backup.kinds.${kind}`)}</AppText>
          <AppText color="faded">{counts[kind].toLocaleString(language)}</AppText>
        </RuledRow>
      ))}
    </View>
  );
}

export function RecordCountComparison({ currentCounts, backupCounts }: RecordCountComparisonProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const rows = RECORD_KINDS.map((kind) => ({
    kind: t(`backup.kinds.${kind}`),
    current: currentCounts[kind].toLocaleString(language),
    backup: backupCounts[kind].toLocaleString(language),
  }));
  return (
    <View>
      <View aria-hidden style={styles.header}>
        <AppText variant="label" color="faded" style={styles.count}>
          {t('backup.review.currentColumn')}
        </AppText>
        <AppText variant="label" style={styles.count}>
          {t('backup.review.backupColumn')}
        </AppText>
      </View>
      <Rule />
      {rows.map((row) => (
        <RuledRow
          key={row.kind}
          accessible
          role="group"
          aria-label={t('backup.review.row', row)}
          style={styles.row}
        >
          <AppText style={styles.kind}>{row.kind}</AppText>
          <AppText color="faded" style={styles.count}>
            {row.current}
          </AppText>
          <AppText variant="button" style={styles.count}>
            {row.backup}
          </AppText>
        </RuledRow>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'flex-end',
    paddingVertical: Spacing.sm,
  },
  label: { paddingVertical: Spacing.sm },
  row: { minHeight: Sizes.touch, gap: 0 },
  kind: { flex: 1 },
  count: { width: '25%', textAlign: 'right' },
});
