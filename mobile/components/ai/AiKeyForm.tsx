/** Chooses a provider and takes its key, which can be tested before it is saved. */
import { zodResolver } from '@hookform/resolvers/zod';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { DiscardDialog } from '@/components/feedback';
import { SegmentedControl, TextField } from '@/components/form';
import { AppText, Button, ButtonRow } from '@/components/ui';
import { Spacing } from '@/constants/Layout';
import { useSaveAiKey, useTestAiKey } from '@/hooks/summary/useAiKey';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { PROVIDER_NAMES, PROVIDERS, type AiProvider } from '@/lib/domain/summary/providers';
import { aiKeySchema, type AiKeyError } from '@/schemas/aiKey';
import { AiKeyLayout } from './AiKeyLayout';
import { KeyTestNotice } from './KeyTestNotice';

const PROVIDER_OPTIONS = PROVIDERS.map((value) => ({ value, label: PROVIDER_NAMES[value] }));

interface AiKeyFormProps {
  /** The provider of the key that is being replaced. */
  storedProvider: AiProvider | undefined;
  onSaved: () => void;
}

export function AiKeyForm({ storedProvider, onSaved }: AiKeyFormProps) {
  const { t } = useTranslation();
  const { control, handleSubmit, clearErrors } = useForm({
    resolver: zodResolver(aiKeySchema),
    defaultValues: { provider: storedProvider ?? PROVIDERS[0], apiKey: '' },
  });
  const { field: providerField } = useController({ control, name: 'provider' });
  const { field: keyField, fieldState } = useController({ control, name: 'apiKey' });
  const errorKey = fieldState.error?.message as AiKeyError | undefined;
  const providerName = PROVIDER_NAMES[providerField.value];
  const guard = useDiscardGuard(keyField.value !== '');
  const saving = useSaveAiKey();
  const testing = useTestAiKey();
  const saveKey = handleSubmit((key) => saving.mutate(key, { onSuccess: onSaved }));
  const testKey = handleSubmit((key) => {
    // The keyboard would cover the result.
    Keyboard.dismiss();
    testing.mutate(key);
  });

  /** An error or a test result holds only for the provider and key that caused it. */
  function changeField(field: { onChange: (value: string) => void }, value: string): void {
    testing.reset();
    clearErrors();
    field.onChange(value);
  }

  const footer = (
    <ButtonRow>
      <Button
        variant="secondary"
        label={t('ai.test')}
        isBusy={testing.isPending}
        onPress={() => void testKey()}
      />
      <Button label={t('common.save')} isBusy={saving.isPending} onPress={() => void saveKey()} />
    </ButtonRow>
  );

  return (
    <AiKeyLayout footer={footer}>
      <SegmentedControl
        label={t('ai.provider')}
        options={PROVIDER_OPTIONS}
        value={providerField.value}
        onChange={(value) => changeField(providerField, value)}
      />
      <View style={styles.keyField}>
        <TextField
          label={t('ai.key')}
          variant="body"
          placeholder={t('ai.keyPlaceholder')}
          value={keyField.value}
          onChangeText={(value) => changeField(keyField, value)}
          onSubmitEditing={() => void saveKey()}
          error={errorKey && t(`ai.errors.${errorKey}`, { provider: providerName })}
          secureTextEntry
          autoCapitalize="none"
          autoComplete="off"
          autoCorrect={false}
          importantForAutofill="no"
          enterKeyHint="done"
        />
        <AppText variant="hint" color="faded">
          {t(`ai.keySource.${providerField.value}`)}
        </AppText>
      </View>
      <KeyTestNotice testing={testing} />
      <DiscardDialog guard={guard} />
    </AiKeyLayout>
  );
}

const styles = StyleSheet.create({
  keyField: { gap: Spacing.sm, marginTop: Spacing.side },
});
