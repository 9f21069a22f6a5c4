/** Loads a stored entry into Entry Edit. */
import { useTranslation } from 'react-i18next';
import { PageMessage, QueryFallback } from '@/components/feedback';
import { ModalScreen } from '@/components/ui';
import { useEntrySnapshot } from '@/hooks/useEntries';
import { EntryEditor } from './EntryEditor';

export function StoredEntryEditor({ entryId }: { entryId: string }) {
  const { t } = useTranslation();
  const query = useEntrySnapshot(entryId);
  if (query.data) return <EntryEditor entryId={entryId} draft={query.data} />;
  return (
    <ModalScreen title={t('entries.edit.title')}>
      {query.isSuccess ? (
        <PageMessage title={t('entries.edit.missingTitle')} body={t('entries.edit.missingBody')} />
      ) : (
        <QueryFallback query={query} />
      )}
    </ModalScreen>
  );
}
