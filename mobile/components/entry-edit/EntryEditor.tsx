/** Entry Edit: every field of a stored or new entry, with save, delete and copy. */
import { zodResolver } from '@hookform/resolvers/zod';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { DiscardDialog } from '@/components/feedback';
import { FieldError } from '@/components/form';
import { Button, ModalScreen } from '@/components/ui';
import { Spacing } from '@/constants/Layout';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useDeleteEntry, useSaveEntry } from '@/hooks/useEntryActions';
import type { DayKey } from '@/lib/domain/days';
import type { EntryDraft } from '@/lib/domain/entries';
import { entryFormSchema, toFormValues } from '@/schemas/entryForm';
import { AlarmField } from './AlarmField';
import { CopyDaysRow } from './CopyDaysRow';
import { EntryTextField } from './EntryTextField';
import { ScheduleFields } from './ScheduleFields';
import { StatusFields } from './StatusFields';

interface EntryEditorProps {
  draft: EntryDraft;
  /** The stored entry being edited; omitted for a new one. */
  entryId?: string;
  onSaved?: () => void;
}

export function EntryEditor({ draft, entryId, onSaved }: EntryEditorProps) {
  const { t } = useTranslation();
  const form = useForm({
    resolver: zodResolver(entryFormSchema),
    defaultValues: toFormValues(draft),
    mode: 'onChange',
  });
  const [copyDates, setCopyDates] = useState<DayKey[]>([]);
  const guard = useDiscardGuard(form.formState.isDirty || copyDates.length > 0);
  const saving = useSaveEntry();
  const deleting = useDeleteEntry();

  function finishSave(): void {
    onSaved?.();
    guard.leaveScreen();
  }

  const submitForm = form.handleSubmit((validDraft) =>
    saving.mutate({ id: entryId, draft: validDraft, copyDates }, { onSuccess: finishSave }),
  );

  const footer = (
    <>
      {(saving.isError || deleting.isError) && <FieldError message={t('common.saveFailed')} />}
      <View style={styles.actions}>
        {entryId !== undefined && (
          <Button
            variant="danger"
            icon={Trash}
            label={t('common.delete')}
            isBusy={deleting.isPending || deleting.isSuccess}
            onPress={() => deleting.mutate(entryId, { onSuccess: guard.leaveScreen })}
            style={styles.deleteButton}
          />
        )}
        {/* Busy until the screen has closed, so that a second tap cannot save twice. */}
        <Button
          label={t('common.save')}
          isBusy={saving.isPending || saving.isSuccess}
          onPress={() => void submitForm()}
          style={styles.saveButton}
        />
      </View>
    </>
  );

  return (
    <FormProvider {...form}>
      <ModalScreen
        title={t(entryId === undefined ? 'entries.edit.newTitle' : 'entries.edit.title')}
        footer={footer}
      >
        <EntryTextField />
        <ScheduleFields />
        <AlarmField />
        <StatusFields copyDates={copyDates} />
        <CopyDaysRow dates={copyDates} onChange={setCopyDates} />
        <DiscardDialog guard={guard} />
      </ModalScreen>
    </FormProvider>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', gap: Spacing.sm },
  deleteButton: { minWidth: 120 },
  saveButton: { flex: 1 },
});
