/** The state of Day Summary and of the retrospective: a draft or a saved text, and edits to it. */
import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '@/contexts/ServicesContext';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useToast } from '@/hooks/useToast';
import { hasSources, type DiaryText } from '@/lib/domain/summary/diaryText';
import type { TextPage } from '@/lib/services/summaries/textPage';
import type { TextService } from '@/lib/services/summaries/textService';
import { diaryTextSchema, type DiaryTextError } from '@/schemas/diaryText';
import { useAiKeyStatus, useDescribeAiFailure } from './useAiKey';
import type { RetrospectivePage, SummaryPage } from './useTextPages';

/** Generates a draft on request, and once on mount when nothing is saved yet. */
function useDraft<Text extends DiaryText>(service: TextService<Text>, page: TextPage<Text>) {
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

function useTextEditor<Text extends DiaryText>(service: TextService<Text>, page: TextPage<Text>) {
  const { clearDraft, ...draftState } = useDraft(service, page);
  const { shownText } = draftState;
  const { showSaveError } = useToast();
  /** Null while the owner is not editing. */
  const [typedText, setTypedText] = useState<string | null>(null);
  const [errorKey, setErrorKey] = useState<DiaryTextError>();
  const isSaved = shownText === page.saved;
  const hasTypedChanges = typedText !== null && typedText.trim() !== shownText.text;
  // A template draft can be rebuilt; a model's draft would cost another request.
  const guard = useDiscardGuard(hasTypedChanges || (!isSaved && shownText.source === 'ai'));

  function changeTypedText(text: string | null): void {
    setTypedText(text);
    setErrorKey(undefined);
  }

  const saving = useMutation({
    mutationFn: () =>
      hasTypedChanges
        ? service.saveEdit(page.period, { text: typedText, source: shownText.source })
        : service.saveDraft(page.period, shownText),
  });
  const deleting = useMutation({
    mutationFn: () => service.deleteText(page.period),
    onError: showSaveError,
  });

  // The draft stays until the query delivers the saved text, so the old text never flashes.
  const [savedAt, setSavedAt] = useState(page.saved?.createdAt);
  if (savedAt !== page.saved?.createdAt) {
    setSavedAt(page.saved?.createdAt);
    clearDraft();
    if (!saving.isIdle) changeTypedText(null);
  }

  function saveText(onSuccess: () => void): void {
    const issue = hasTypedChanges
      ? diaryTextSchema.safeParse(typedText).error?.issues[0]
      : undefined;
    if (issue) setErrorKey(issue.message as DiaryTextError);
    else saving.mutate(undefined, { onSuccess });
  }

  return {
    ...draftState,
    isSaved,
    sourceChange: service.getSourceChange(shownText, page),
    typedText,
    hasTypedChanges,
    changeTypedText,
    errorKey,
    guard,
    saveText,
    isSaving: saving.isPending,
    hasSaveFailed: saving.isError,
    deleteText: () => deleting.mutate(undefined, { onSuccess: guard.leaveScreen }),
  };
}

export type TextEditor = ReturnType<typeof useTextEditor<DiaryText>>;

export function useSummaryEditor(page: SummaryPage) {
  return useTextEditor(useServices().summaries.days, page);
}

export function useRetrospectiveEditor(page: RetrospectivePage) {
  return useTextEditor(useServices().summaries.months, page);
}
