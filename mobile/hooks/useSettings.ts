/** Reads and changes the non-secret settings. */
import { useMutation } from '@tanstack/react-query';
import { useServices } from '@/contexts/ServicesContext';
import type { Settings } from '@/schemas/settings';
import { useToast } from './useToast';
import { useTopicValue } from './useTopicValue';

export function useSettings(): Settings {
  return useTopicValue('settings', useServices().context.settings.getSettings);
}

export function useUpdateSettings() {
  const { settings } = useServices().context;
  const { showSaveError } = useToast();
  return useMutation({ mutationFn: settings.updateSettings, onError: showSaveError });
}
