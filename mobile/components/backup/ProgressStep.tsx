/** A running export or import check, with its progress through the photos and Cancel. */
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { AppText, Button, Card } from '@/components/ui';
import { Radii, Spacing } from '@/constants/Layout';
import { useTheme } from '@/contexts/ThemeContext';
import type { PhotoProgress } from '@/lib/services/backup/job';
import { BackupStep } from './BackupStep';

interface ProgressStepProps {
  title: string;
  body: string;
  /** Null until the first photo is done. */
  progress: PhotoProgress | null;
  onCancel: () => void;
}

export function ProgressStep({ title, body, progress, onCancel }: ProgressStepProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const percent = progress ? Math.floor((100 * progress.completedCount) / progress.totalCount) : 0;
  return (
    <BackupStep
      title={title}
      body={body}
      footer={<Button variant="secondary" label={t('common.cancel')} onPress={onCancel} />}
    >
      <Card style={styles.card}>
        <View style={styles.status}>
          <AppText style={styles.label}>
            {progress
              ? t('backup.progress.photos', { ...progress })
              : t('backup.progress.starting')}
          </AppText>
          <ActivityIndicator aria-hidden color={colors.faded} />
        </View>
        <View
          accessible
          role="progressbar"
          aria-label={title}
          aria-valuemin={0}
          aria-valuemax={100}
          aria-valuenow={percent}
          style={[styles.track, { backgroundColor: colors.rule }]}
        >
          <View style={[styles.fill, { width: `${percent}%`, backgroundColor: colors.accent }]} />
        </View>
      </Card>
    </BackupStep>
  );
}

const styles = StyleSheet.create({
  card: { gap: Spacing.md },
  status: { flexDirection: 'row', alignItems: 'center', gap: Spacing.sm },
  label: { flex: 1, fontVariant: ['tabular-nums'] },
  track: { height: 4, overflow: 'hidden', borderRadius: Radii.lane },
  fill: { flex: 1 },
});
