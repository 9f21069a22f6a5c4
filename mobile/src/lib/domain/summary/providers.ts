/** The language-model providers, and the ways in which a request to one can fail. */
import type { Settings } from '@/schemas/settings';

export type AiProvider = Exclude<Settings['aiProvider'], 'none'>;

export const PROVIDERS = ['gemini', 'claude'] as const satisfies AiProvider[];
export const PROVIDER_NAMES: Record<AiProvider, string> = { gemini: 'Gemini', claude: 'Claude' };

export type AiFailureReason =
  | 'invalidKey'
  | 'accessDenied'
  | 'rateLimited'
  | 'modelUnavailable'
  | 'serverError'
  | 'refused'
  | 'truncated'
  | 'emptyAnswer'
  | 'invalidResponse'
  | 'network'
  | 'timeout'
  | 'unsupportedTime'
  | 'unsupportedCount';

export interface AiFailure {
  provider: AiProvider;
  reason: AiFailureReason;
}
