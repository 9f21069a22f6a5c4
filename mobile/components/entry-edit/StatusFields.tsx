/** Whether the entry is done, and whether rooms may see it. */
import { useTranslation } from 'react-i18next';
import { CheckboxMark, FormRow, SwitchRow } from '@/components/form';
import { useSharingHint } from '@/hooks/rooms/useSharingHint';
import type { DayKey } from '@/lib/domain/days';
import { useEditedDraft, useEntryField } from './useEntryField';

export function StatusFields({ copyDates }: { copyDates: readonly DayKey[] }) {
  const { t } = useTranslation();
  const done = useEntryField('done');
  const excluded = useEntryField('excludedFromShare');
  const sharingHint = useSharingHint(useEditedDraft(), copyDates);
  return (
    <>
      <FormRow
        role="checkbox"
        aria-checked={done.value}
        label={t('common.done')}
        accessory={<CheckboxMark isChecked={done.value} />}
        onPress={() => done.setValue(!done.value)}
      />
      <SwitchRow
        label={t('entries.edit.keepPrivate')}
        hint={sharingHint ?? t('entries.edit.keepPrivateHint')}
        isOn={excluded.value}
        onChange={excluded.setValue}
      />
    </>
  );
}
