/** Generates a draft on request, and once on mount when nothing is saved yet. */
import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useToast } from '@/hooks/useToast';
import { hasSources, type DiaryText } from '@/lib/domain/summary/diaryText';
import type { TextPage } from '@/lib/services/summaries/textPage';
import type { TextService } from '@/lib/services/summaries/textService';
import { useAiKeyStatus, useDescribeAiFailure } from './useAiKey';

export function useTextDraft<Text extends DiaryText>(
  service: TextService<Text>,
  page: TextPage<Text>,
) {
  const { t } = useTranslation();
  const { showToast, showSaveError } = useToast();
  const describeFailure = useDescribeAiFailure();
  const hasKey = Boolean(useAiKeyStatus().data);
  const [draft, setDraft] = useState<Text | null>(null);

  const { mutate: generateDraft, isPending } = useMutation({
    mutationFn: () => service.generateText(page.period),
    onError: showSaveError,
    onSuccess({ draft: newDraft, failure }) {
      const isAlreadySaved = newDraft !== null && newDraft.text === page.saved?.text;
      setDraft(isAlreadySaved ? null : newDraft);
      if (failure) showToast(t('ai.fallback', { cause: describeFailure(failure) }));
    },
  });

  const shouldGenerateOnMount = useRef(page.saved === null);
  useEffect(() => {
    if (shouldGenerateOnMount.current) generateDraft();
    shouldGenerateOnMount.current = false;
  }, [generateDraft]);

  const shownText = draft ? service.refreshDraft(draft, page) : (page.saved ?? page.template);

  function regenerateText(): void {
    generateDraft(undefined, {
      onSuccess(generation) {
        if (generation.draft?.text === shownText.text) showToast(t('summary.upToDate'));
      },
    });
  }

  return {
    shownText,
    isWaitingForModel: isPending && hasKey && hasSources(page.records),
    regenerateText,
    clearDraft: () => setDraft(null),
  };
}
