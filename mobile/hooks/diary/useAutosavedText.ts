/** The state of a text field that has no Save button. */
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { usePlatform } from '@/hooks/usePlatform';
import { useToast } from '@/hooks/useToast';
import { createAutosaver } from '@/lib/services/diary/autosaver';

type SaveStatus = 'unchanged' | 'saved' | 'failed';

/** `saveText` is read on mount only: key the component by the record that it edits. */
export function useAutosavedText(storedText: string, saveText: (text: string) => Promise<void>) {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const { lifecycle, logger } = usePlatform();
  const [draft, setDraft] = useState<string | null>(null);
  const [isEditing, setIsEditing] = useState(false);
  const [status, setStatus] = useState<SaveStatus>('unchanged');
  const [autosaver] = useState(() =>
    createAutosaver({
      saveText,
      onSaved: () => setStatus('saved'),
      onFailed(error) {
        logger.logError('autosave', error);
        setStatus('failed');
      },
    }),
  );

  // Once the draft is stored, the field follows the database again.
  if (!isEditing && draft === storedText) setDraft(null);

  const saveAfterUnmount = useEffectEvent(async function saveOrOfferRetry() {
    if (await autosaver.flush()) return;
    const retryAction = { label: t('common.retry'), onPress: () => void saveOrOfferRetry() };
    showToast(t('diary.autosave.failedOnLeave'), retryAction);
  });

  useEffect(() => lifecycle.onBackground(() => void autosaver.flush()), [autosaver, lifecycle]);
  useEffect(() => () => void saveAfterUnmount(), []);

  return {
    status,
    retrySave: () => void autosaver.flush(),
    inputProps: {
      value: draft ?? storedText,
      onChangeText(text: string) {
        setIsEditing(true);
        setDraft(text);
        autosaver.scheduleSave(text);
      },
      onBlur() {
        setIsEditing(false);
        void autosaver.flush();
      },
    },
  };
}
