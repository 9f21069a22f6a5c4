/** Save, with Cancel beside it during an edit, beneath the reason why a save failed. */
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { DiscardDialog } from '@/components/feedback';
import { FieldError } from '@/components/form';
import { Button, ButtonRow } from '@/components/ui';
import type { TextEditor } from '@/hooks/summary/useTextEditor';
import { MAX_DIARY_TEXT_LENGTH } from '@/schemas/diaryText';

interface SaveButtonsProps {
  editor: TextEditor;
  onSaved: () => void;
}

export function SaveButtons({ editor, onSaved }: SaveButtonsProps) {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  const { errorKey } = editor;

  function discardEdit(): void {
    setIsConfirming(false);
    editor.changeTypedText(null);
  }

  return (
    <>
      <FieldError
        message={errorKey && t(`summary.errors.${errorKey}`, { limit: MAX_DIARY_TEXT_LENGTH })}
      />
      {editor.hasSaveFailed && <FieldError message={t('common.saveFailed')} />}
      <ButtonRow>
        {editor.typedText !== null && (
          <Button
            variant="secondary"
            label={t('common.cancel')}
            onPress={editor.hasTypedChanges ? () => setIsConfirming(true) : discardEdit}
          />
        )}
        <Button
          label={t('common.save')}
          isBusy={editor.isSaving}
          isDisabled={editor.isWaitingForModel}
          onPress={() => editor.saveText(onSaved)}
        />
      </ButtonRow>
      <DiscardDialog
        guard={{
          ...editor.guard,
          isConfirming,
          confirmDiscard: discardEdit,
          cancelDiscard: () => setIsConfirming(false),
        }}
      />
    </>
  );
}
