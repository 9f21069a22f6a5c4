/** A multiline input that saves as it is typed, and says so when it could not. */
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { DiscardDialog, Notice } from '@/components/feedback';
import { FieldError, PlainInput } from '@/components/form';
import type { PlainInputProps } from '@/components/form/PlainInput';
import { AppText } from '@/components/ui';
import { Spacing } from '@/constants/Layout';
import { useAutosavedText } from '@/hooks/diary/useAutosavedText';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';

interface AutosavedInputProps extends PlainInputProps {
  storedText: string;
  /** Read on mount only: key this component by the record that it edits. */
  saveText: (text: string) => Promise<void>;
  maxLength: number;
}

export function AutosavedInput({ storedText, saveText, ...plainInputProps }: AutosavedInputProps) {
  const { t } = useTranslation();
  const { status, retrySave, inputProps } = useAutosavedText(storedText, saveText);
  const guard = useDiscardGuard(status === 'failed');
  const { maxLength } = plainInputProps;
  const isFull = inputProps.value.length >= maxLength;

  return (
    <View>
      <PlainInput multiline textAlignVertical="top" {...plainInputProps} {...inputProps} />
      {isFull && <FieldError message={t('diary.autosave.full', { maxLength })} />}
      {status === 'failed' ? (
        <Notice
          isAlert
          message={t('diary.autosave.failed')}
          action={{ label: t('common.retry'), onPress: retrySave }}
          style={styles.notice}
        />
      ) : (
        <AppText variant="hint" color="faded" style={styles.status}>
          {/* The space keeps the line's height, so that the first save moves nothing. */}
          {status === 'saved' ? t('diary.autosave.saved') : ' '}
        </AppText>
      )}
      <DiscardDialog guard={guard} />
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { marginVertical: Spacing.sm },
  status: { textAlign: 'right' },
});
