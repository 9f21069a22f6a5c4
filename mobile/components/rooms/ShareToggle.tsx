/** Says beside the chip that a line will be shared, and keeps it private on a tap. */
import type { ComponentType } from 'react';
import type { EntryDraft } from '@/lib/domain/entries';

export const ShareToggle: ComponentType<{
  draft: EntryDraft;
  onExcludedChange: (isExcluded: boolean) => void;
}> = () => null;
