/** The height of the focused screen's pinned footer, which toasts stay above. */
import { createContext, use, useState, type ReactNode } from 'react';

type FooterHeightState = [number, (height: number) => void];

// Outside the provider there is no toast to move.
const FooterHeightContext = createContext<FooterHeightState>([0, () => {}]);

export function FooterHeightProvider({ children }: { children: ReactNode }) {
  const state = useState(0);
  return <FooterHeightContext value={state}>{children}</FooterHeightContext>;
}

export function useFooterHeight(): FooterHeightState {
  return use(FooterHeightContext);
}
