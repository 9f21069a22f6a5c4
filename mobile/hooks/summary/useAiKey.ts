/** Reads, saves, tests and removes the AI key. */
import { useMutation, useQuery } from '@tanstack/react-query';
import { useServices } from '@/contexts/ServicesContext';
import { useToast } from '@/hooks/useToast';

/** The data is null while no key is stored. */
export function useAiKeyStatus() {
  const { aiKey } = useServices().summaries;
  return useQuery({
    queryKey: ['aiKeyStatus'],
    queryFn: aiKey.getKeyStatus,
    meta: { topics: ['settings'] },
  });
}

export function useSaveAiKey() {
  const { aiKey } = useServices().summaries;
  return useMutation({ mutationFn: aiKey.saveKey, onError: useToast().showSaveError });
}

export function useRemoveAiKey() {
  const { aiKey } = useServices().summaries;
  return useMutation({ mutationFn: aiKey.removeKey, onError: useToast().showSaveError });
}

export function useTestAiKey() {
  return useMutation({ mutationFn: useServices().summaries.aiKey.testKey });
}
