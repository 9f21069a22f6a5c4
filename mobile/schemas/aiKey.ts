/** The rules for an AI key. Each message is a key under `ai.errors` in the locales. */
import { z } from 'zod';
import { PROVIDERS, type AiProvider } from '@/lib/domain/summary/providers';

/** A key is sent as a header value, so it must be printable ASCII. */
const KEY_PATTERN = /^[\x21-\x7E]{1,500}$/;
/** What a copied key brings along: line breaks, invisible characters and quotation marks. */
const PASTE_ARTIFACTS = /[\r\n\p{Cf}"'`‘’“”]/gu;
/** The prefixes of keys that another company issued. */
const FOREIGN_KEY_PATTERNS: Record<AiProvider, RegExp> = {
  gemini: /^sk-/i,
  claude: /^(AIza|AQ\.|sk-proj-)/i,
};

export const aiKeySchema = z
  .object({
    provider: z.enum(PROVIDERS),
    apiKey: z
      .string()
      .overwrite((text) => text.replace(PASTE_ARTIFACTS, ''))
      .trim()
      .min(1, { error: 'keyRequired', abort: true })
      .regex(KEY_PATTERN, 'keyMalformed'),
  })
  .refine(({ provider, apiKey }) => !FOREIGN_KEY_PATTERNS[provider].test(apiKey), {
    path: ['apiKey'],
    error: 'wrongProvider',
  });

export type AiKey = z.infer<typeof aiKeySchema>;
export type AiKeyError = 'keyRequired' | 'keyMalformed' | 'wrongProvider';
