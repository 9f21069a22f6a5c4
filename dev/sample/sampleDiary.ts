/** Fills the app with a sample diary. */
import type { Services } from '@/lib/services';
import { buildDraft } from '@/test/builders';

export async function loadSampleDiary(services: Services): Promise<void> {
  await services.entries.saveEntry({ draft: buildDraft() });
}
