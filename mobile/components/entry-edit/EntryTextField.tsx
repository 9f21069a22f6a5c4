/** The entry's text, in large type. */
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { TextField } from '@/components/form';
import { Sizes, Spacing } from '@/constants/Layout';
import { MAX_LINE_LENGTH } from '@/lib/domain/entries';
import { useEntryField } from './useEntryField';

export function EntryTextField() {
  const { t } = useTranslation();
  const { value, setValue, errorKey } = useEntryField('text');
  const errorMessage =
    errorKey === 'textTooLong'
      ? t('entries.errors.textTooLong', { limit: MAX_LINE_LENGTH })
      : t('entries.errors.textRequired');
  return (
    <TextField
      label={t('entries.edit.text')}
      isLabelHidden
      variant="title"
      placeholder={t('entries.edit.textPlaceholder')}
      value={value}
      onChangeText={setValue}
      error={errorKey && errorMessage}
      autoFocus={value === ''}
      multiline
      scrollEnabled={false}
      blurOnSubmit
      enterKeyHint="done"
      autoComplete="off"
      style={styles.input}
    />
  );
}

const styles = StyleSheet.create({
  input: { minHeight: Sizes.row, marginTop: Spacing.sm, paddingVertical: 10 },
});
