/** Entry Edit for the unsaved entry that `useOpenNewEntry` hands over. */
import { EntryEditor } from '@/components/entry-edit';
import { NotFoundScreen } from '@/components/feedback';
import { useNewEntryRequest } from '@/contexts/NewEntryContext';

export default function NewEntryRoute() {
  const [request] = useNewEntryRequest();
  return request ? <EntryEditor {...request} /> : <NotFoundScreen />;
}
