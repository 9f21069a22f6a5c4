/** A tour walks a fresh phone through screens and states, for screenshots and accessibility checks. */
import type { Phone } from '@dev/e2e/support/Phone';

/** Calls `inspectScreen` at each state, once that state is on screen. Must work in both languages. */
export type Tour = (
  phone: Phone,
  inspectScreen: (stateName: string) => Promise<void>,
) => Promise<void>;
