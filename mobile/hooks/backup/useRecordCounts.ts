/** How many records of each kind the diary holds. */
import { useQuery } from '@tanstack/react-query';
import { useServices } from '@/contexts/ServicesContext';
import { RECORD_KINDS } from '@/lib/domain/backup/diary';

export function useRecordCounts() {
  const { backup } = useServices();
  return useQuery({
    queryKey: ['recordCounts'],
    queryFn: backup.countRecords,
    meta: { topics: RECORD_KINDS },
  });
}
