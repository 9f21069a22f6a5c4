/** The sentence in Entry Edit that says how an entry will be shared. */
import type { EntryDraft } from '@/lib/domain/entries';

export const useSharingHint: (draft: EntryDraft) => string | undefined = () => undefined;
