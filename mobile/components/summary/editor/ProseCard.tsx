/** The text of a summary or retrospective on ruled paper, where it is also edited. */
import type { TFunction } from 'i18next';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { DiscardDialog, Notice } from '@/components/feedback';
import { PlainInput } from '@/components/form';
import { AppText, Card } from '@/components/ui';
import { Spacing } from '@/constants/Layout';
import { useTheme } from '@/contexts/ThemeContext';
import type { TextEditor } from '@/hooks/summary/useTextEditor';
import { RuledPaper } from './RuledPaper';

interface ProseCardProps {
  editor: TextEditor;
  /** The accessible name of the input. */
  label: string;
}

function describeStatus(editor: TextEditor, t: TFunction): string {
  const { source, editedByUser } = editor.shownText;
  if (editor.isWaitingForModel) return t('summary.status.generating');
  if (editor.typedText !== null) return t('summary.status.editing');
  if (editedByUser) return t('summary.status.edited');
  return t(`summary.status.${editor.isSaved ? 'saved' : 'draft'}.${source}`);
}

export function ProseCard({ editor, label }: ProseCardProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [inputHeight, setInputHeight] = useState(0);
  const { typedText, sourceChange } = editor;

  return (
    <>
      <Card style={[styles.card, typedText !== null && { borderColor: colors.ink }]}>
        <RuledPaper>
          {typedText === null ? (
            <AppText selectable variant="prose" color={editor.isWaitingForModel ? 'faded' : 'ink'}>
              {editor.shownText.text}
            </AppText>
          ) : (
            <PlainInput
              label={label}
              variant="prose"
              value={typedText}
              onChangeText={editor.changeTypedText}
              onContentSizeChange={(event) => setInputHeight(event.nativeEvent.contentSize.height)}
              multiline
              autoFocus
              scrollEnabled={false}
              style={[styles.input, { minHeight: inputHeight }]}
            />
          )}
        </RuledPaper>
        <AppText aria-live="polite" variant="hint" color="faded">
          {describeStatus(editor, t)}
        </AppText>
      </Card>
      {sourceChange !== 'none' && (
        <Notice message={t(`summary.sourceChange.${sourceChange}`)} style={styles.notice} />
      )}
      <DiscardDialog guard={editor.guard} />
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: Spacing.md, paddingTop: Spacing.md, paddingBottom: Spacing.lg },
  input: { position: 'relative', textAlignVertical: 'top' },
  notice: { marginTop: Spacing.sm },
});
