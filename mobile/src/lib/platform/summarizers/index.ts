/** The real adapters for language models. */
import type { Summarizers } from '@/lib/ports/summarizers';

export function createSummarizers(): Summarizers {
  return {};
}
