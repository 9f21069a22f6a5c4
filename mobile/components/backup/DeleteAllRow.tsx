/** The Settings row that opens the delete-all question. */
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FormRow } from '@/components/form';
import { Icon } from '@/components/ui';
import { DeleteAllDialog } from './DeleteAllDialog';

export function DeleteAllRow() {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <FormRow
        label={t('backup.deleteAll.row')}
        labelColor="danger"
        accessory={<Icon icon={Trash} color="danger" />}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <DeleteAllDialog onClose={() => setIsOpen(false)} />}
    </>
  );
}
