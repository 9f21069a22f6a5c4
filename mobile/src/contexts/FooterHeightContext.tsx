/** Tracks the heights of the mounted screens' pinned footers, so that a toast can stay above them. */
import {
  createContext,
  use,
  useEffect,
  useId,
  useState,
  type Dispatch,
  type ReactNode,
  type SetStateAction,
} from 'react';

interface Footer {
  id: string;
  height: number;
}

const MaxFooterHeightContext = createContext(0);
// The default does nothing: the failure screen renders outside the provider, where no toast shows.
const SetFootersContext = createContext<Dispatch<SetStateAction<Footer[]>>>(() => {});

export function FooterHeightProvider({ children }: { children: ReactNode }) {
  const [footers, setFooters] = useState<Footer[]>([]);
  const maxHeight = Math.max(0, ...footers.map((footer) => footer.height));
  return (
    <SetFootersContext value={setFooters}>
      <MaxFooterHeightContext value={maxHeight}>{children}</MaxFooterHeightContext>
    </SetFootersContext>
  );
}

export function useRegisterFooterHeight(height: number): void {
  const id = useId();
  const setFooters = use(SetFootersContext);
  useEffect(() => {
    if (height === 0) return;
    setFooters((footers) => [...footers, { id, height }]);
    return () => setFooters((footers) => footers.filter((footer) => footer.id !== id));
  }, [id, height, setFooters]);
}

/** Includes the screens lower in the stack, because a toast outlasts going back to one. */
export function useMaxFooterHeight(): number {
  return use(MaxFooterHeightContext);
}
