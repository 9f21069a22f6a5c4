/** Regenerate and Edit. Regenerate asks first when the owner wrote the text. */
import PenLine from 'lucide-react-native/icons/pen-line';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { QuestionDialog } from '@/components/feedback';
import { Button } from '@/components/ui';
import { Spacing } from '@/constants/Layout';
import type { TextEditor } from '@/hooks/summary/useTextEditor';

export function RewriteButtons({ editor }: { editor: TextEditor }) {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  const { shownText, isWaitingForModel } = editor;

  function regenerateText(): void {
    setIsConfirming(false);
    editor.regenerateText();
  }

  if (editor.typedText !== null) return null;
  return (
    <>
      <View style={styles.row}>
        <Button
          variant="secondary"
          icon={RefreshCw}
          label={t('summary.regenerate')}
          isBusy={isWaitingForModel}
          onPress={shownText.editedByUser ? () => setIsConfirming(true) : regenerateText}
          style={styles.button}
        />
        <Button
          variant="secondary"
          icon={PenLine}
          label={t('common.edit')}
          isDisabled={isWaitingForModel}
          onPress={() => editor.changeTypedText(shownText.text)}
          style={styles.button}
        />
      </View>
      {isConfirming && (
        <QuestionDialog
          title={t('summary.replace.title')}
          body={t('summary.replace.body')}
          confirmLabel={t('summary.replace.confirm')}
          cancelLabel={t('summary.replace.cancel')}
          isDestructive
          onConfirm={regenerateText}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  // Wraps, because with large text "Regenerate" is wider than half of a narrow screen.
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: Spacing.sm },
  button: { flexGrow: 1, minWidth: '48.5%', paddingHorizontal: Spacing.sm },
});
