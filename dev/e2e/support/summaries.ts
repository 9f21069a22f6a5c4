/** Answers the language-model requests of a phone, and reads what it saved. */
import type { Request } from '@playwright/test';
import type { AiProvider } from '@/lib/domain/summary/providers';
import type { ProviderResponse } from '@/test/providerResponses';
import type { Phone } from './Phone';

export const TEST_API_KEY = 'not-a-real-key-0000-7Qx2';

const LOCAL_HOSTS = ['', 'localhost', '127.0.0.1'];

/**
 * Intercepts every request to another host, and returns the growing list of them. With no
 * `response` they stay unanswered. A later call takes precedence.
 */
export async function interceptProviders(
  { page }: Phone,
  response?: ProviderResponse,
): Promise<Request[]> {
  const requests: Request[] = [];
  await page.route(
    (url) => !LOCAL_HOSTS.includes(url.hostname),
    async (route) => {
      requests.push(route.request());
      if (response) await route.fulfill(response);
    },
  );
  return requests;
}

export async function storeAiKey({ page }: Phone, provider: AiProvider): Promise<void> {
  await page.evaluate((key) => window.galpi.services.summaries.aiKey.saveKey(key), {
    provider,
    apiKey: TEST_API_KEY,
  });
}

export function findSavedSummary({ page }: Phone, date = '2027-01-11') {
  return page.evaluate(
    async (period) => (await window.galpi.services.summaries.days.readPage(period)).saved,
    date,
  );
}
