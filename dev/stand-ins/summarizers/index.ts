/** The browser uses the real language-model adapters. */
import { createSummarizers } from '@/lib/platform/summarizers';
import type { Summarizers } from '@/lib/ports/summarizers';

export function createDevSummarizers(): Summarizers {
  // Anthropic allows a cross-origin request only with this header. A phone has no origin.
  const headers = { 'anthropic-dangerous-direct-browser-access': 'true' };
  return createSummarizers({ claude: { headers } });
}
