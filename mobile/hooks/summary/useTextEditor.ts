/** The state of Day Summary and of the retrospective: a draft or a saved text, and edits to it. */
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useServices } from '@/contexts/ServicesContext';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useToast } from '@/hooks/useToast';
import type { DiaryText } from '@/lib/domain/summary/diaryText';
import type { TextPage } from '@/lib/services/summaries/textPage';
import type { TextService } from '@/lib/services/summaries/textService';
import { diaryTextSchema, type DiaryTextError } from '@/schemas/diaryText';
import { useTextDraft } from './useTextDraft';
import type { RetrospectivePage, SummaryPage } from './useTextPages';

function useTextEditor<Text extends DiaryText>(service: TextService<Text>, page: TextPage<Text>) {
  const { clearDraft, ...draftState } = useTextDraft(service, page);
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
