/** Carries an unsaved entry to the Entry Edit route, keeping its text out of route parameters. */
import { createContext, useState, type ReactNode } from 'react';
import type { EntryDraft } from '@/lib/domain/entries';
import { useRequiredContext } from './useRequiredContext';

export interface NewEntryRequest {
  draft: EntryDraft;
  onSaved?: () => void;
}

type NewEntryState = [NewEntryRequest | null, (request: NewEntryRequest | null) => void];

const NewEntryContext = createContext<NewEntryState | null>(null);

export function NewEntryProvider({ children }: { children: ReactNode }) {
  const state = useState<NewEntryRequest | null>(null);
  return <NewEntryContext value={state}>{children}</NewEntryContext>;
}

export function useNewEntryRequest(): NewEntryState {
  return useRequiredContext(NewEntryContext, 'NewEntryProvider');
}
