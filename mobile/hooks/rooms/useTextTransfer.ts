/** Copies, pastes and shares text, and says so when the system refuses. */
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { usePlatform } from '@/hooks/usePlatform';
import { useToast } from '@/hooks/useToast';

export function useCopyText(): (text: string) => void {
  const { t } = useTranslation();
  const { showToast } = useToast();
  return useMutation({
    mutationFn: usePlatform().invites.clipboard.writeText,
    onSuccess: () => showToast(t('rooms.transfer.copied')),
    onError: () => showToast(t('rooms.transfer.copyFailed')),
  }).mutate;
}

export function useShareText(): (text: string) => void {
  const { t } = useTranslation();
  const { showToast } = useToast();
  return useMutation({
    mutationFn: usePlatform().invites.shareText,
    onError: () => showToast(t('rooms.transfer.shareFailed')),
  }).mutate;
}

export function usePasteText(onPaste: (text: string) => void): () => void {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const reportEmptyClipboard = () => showToast(t('rooms.transfer.nothingToPaste'));
  const pasting = useMutation({
    mutationFn: usePlatform().invites.clipboard.readText,
    onSuccess: (text) => (text.trim() === '' ? reportEmptyClipboard() : onPaste(text)),
    onError: reportEmptyClipboard,
  });
  return () => pasting.mutate();
}
