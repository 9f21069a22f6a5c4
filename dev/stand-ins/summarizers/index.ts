/** The browser stand-ins for language models. */
import type { Summarizers } from '@/lib/ports/summarizers';

export function createDevSummarizers(): Summarizers {
  return {};
}
