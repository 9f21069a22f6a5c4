/** Entry Edit for a stored entry. */
import { useLocalSearchParams } from 'expo-router';
import { StoredEntryEditor } from '@/components/entry-edit';

export default function EntryRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <StoredEntryEditor key={id} entryId={id} />;
}
