/** Names the photos of a selection that were not added, and why. */
import ImageOff from 'lucide-react-native/icons/image-off';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Notice } from '@/components/feedback';
import { Spacing } from '@/constants/Layout';
import type { ImportFailure, ImportStatus } from '@/lib/services/diary/photoImporter';

interface ImportFailureNoticeProps {
  status: ImportStatus;
  onDismiss: () => void;
}

export function ImportFailureNotice({ status, onDismiss }: ImportFailureNoticeProps) {
  const { t } = useTranslation();
  const { failures, totalCount } = status;
  if (failures.length === 0) return null;

  function describeCause(cause: ImportFailure['cause']): string | null {
    const names = failures
      .filter((failure) => failure.cause === cause)
      .map(({ name, index }) => name ?? t('diary.photos.numbered', { number: index + 1 }));
    if (names.length === 0) return null;
    return t(`diary.photos.failed.${cause}`, { names: names.join(', '), count: names.length });
  }

  const addedCount = totalCount - failures.length;
  const sentences = [
    describeCause('unreadable'),
    describeCause('storage'),
    addedCount > 0 && t('diary.photos.failed.othersKept', { count: addedCount }),
  ];
  return (
    <Notice
      isAlert
      icon={ImageOff}
      message={sentences.filter(Boolean).join(' ')}
      action={{ label: t('diary.photos.failed.dismiss'), onPress: onDismiss }}
      style={styles.notice}
    />
  );
}

const styles = StyleSheet.create({
  notice: { marginTop: Spacing.md },
});
