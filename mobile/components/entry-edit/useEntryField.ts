/** Typed access to Entry Edit's form from its fields. */
import { useController, useWatch } from 'react-hook-form';
import type { EntryDraft } from '@/lib/domain/entries';
import { fromFormValues, type EntryFormValues } from '@/schemas/entryForm';

export function useEntryField<Name extends keyof EntryFormValues>(name: Name) {
  // Several fields decide whether the end is valid, so a change to any of them checks it again.
  const { field, fieldState } = useController<EntryFormValues, Name>({
    name,
    rules: { deps: 'endMin' },
  });
  const setValue: (value: EntryFormValues[Name]) => void = field.onChange;
  return { value: field.value, setValue, errorKey: fieldState.error?.message };
}

/** The entry as it would be saved now. It may not be valid. */
export function useEditedDraft(): EntryDraft {
  return useWatch({ compute: fromFormValues });
}
