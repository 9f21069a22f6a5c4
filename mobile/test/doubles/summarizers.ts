/** The test doubles for language models. */
import type { Summarizers } from '@/lib/ports/summarizers';

export function createSummarizerDoubles(): Summarizers {
  return {};
}
