/** The top-bar button that deletes a saved text, after a question. */
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { QuestionDialog } from '@/components/feedback';
import { IconButton } from '@/components/ui';

interface DeleteTextButtonProps {
  label: string;
  onDelete: () => void;
}

export function DeleteTextButton({ label, onDelete }: DeleteTextButtonProps) {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);

  function confirmDelete(): void {
    setIsConfirming(false);
    onDelete();
  }

  return (
    <>
      <IconButton
        icon={Trash}
        size="row"
        color="faded"
        label={label}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <QuestionDialog
          title={t('summary.delete.title')}
          body={t('summary.delete.body')}
          confirmLabel={t('common.delete')}
          isDestructive
          onConfirm={confirmDelete}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
