/** Short messages above the tab bar. */
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';
import { UNDO_WINDOW_MS } from '@/lib/domain/entries';
import { usePlatform } from './usePlatform';

export interface ToastAction {
  label: string;
  onPress: () => void;
}

const MIN_READING_TIME_MS = 4000;
const READING_MS_PER_CHARACTER = 70;

function showToast(message: string, action?: ToastAction): void {
  const readingTimeMs = Math.max(MIN_READING_TIME_MS, message.length * READING_MS_PER_CHARACTER);
  const visibilityTime = action ? UNDO_WINDOW_MS : readingTimeMs;
  Toast.show({ type: 'message', text1: message, props: { action }, visibilityTime });
  AccessibilityInfo.announceForAccessibility(message);
}

export function useToast() {
  const { t } = useTranslation();
  const { logger } = usePlatform();

  return useMemo(() => {
    const showSaveError = () => showToast(t('common.saveFailed'));

    /** For a write with no mutation of its own, such as one that outlives its screen. */
    function reportWriteFailure(write: Promise<unknown>): void {
      write.catch((error: unknown) => {
        logger.logError('write', error);
        showSaveError();
      });
    }

    function showUndoToast(message: string, undo: () => Promise<unknown>): void {
      showToast(message, { label: t('common.undo'), onPress: () => reportWriteFailure(undo()) });
    }

    return { showToast, showSaveError, showUndoToast, reportWriteFailure };
  }, [t, logger]);
}
