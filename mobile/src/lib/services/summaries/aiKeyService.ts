/** The owner's AI key. It is stored under its provider's name, so no other provider can get it. */
import { PROVIDERS, type AiFailure, type AiProvider } from '@/lib/domain/summary/providers';
import { SummarizerError } from '@/lib/ports/summarizers';
import type { ServiceContext } from '@/lib/services/context';
import { aiKeySchema, type AiKey } from '@/schemas/aiKey';

export interface AiKeyStatus {
  provider: AiProvider;
  maskedKey: string;
}

const MASK = '••••••••';
const VISIBLE_SUFFIX_LENGTH = 4;
const MIN_LENGTH_FOR_SUFFIX = 16;
const TEST_PROMPT = { instruction: 'Reply with the single word OK.', data: '{}' };

function getSecretName(provider: AiProvider): string {
  return `galpi.ai.${provider}`;
}

function maskKey(apiKey: string): string {
  return apiKey.length < MIN_LENGTH_FOR_SUFFIX ? MASK : MASK + apiKey.slice(-VISIBLE_SUFFIX_LENGTH);
}

export function createAiKeyService({ platform, secrets, settings }: ServiceContext) {
  async function findKey(): Promise<AiKey | null> {
    const provider = settings.getSettings().aiProvider;
    if (provider === 'none') return null;
    const apiKey = await secrets.getSecret(getSecretName(provider));
    return apiKey === null ? null : { provider, apiKey };
  }

  async function getKeyStatus(): Promise<AiKeyStatus | null> {
    const key = await findKey();
    return key && { provider: key.provider, maskedKey: maskKey(key.apiKey) };
  }

  async function removeSecrets(providers: readonly AiProvider[]): Promise<void> {
    for (const provider of providers) await secrets.removeSecret(getSecretName(provider));
  }

  /** Replaces any stored key. Makes no request. */
  async function saveKey(key: AiKey): Promise<void> {
    const { provider, apiKey } = aiKeySchema.parse(key);
    await secrets.setSecret(getSecretName(provider), apiKey);
    await settings.updateSettings({ aiProvider: provider });
    await removeSecrets(PROVIDERS.filter((candidate) => candidate !== provider));
  }

  async function removeKey(): Promise<void> {
    await removeSecrets(PROVIDERS);
    await settings.updateSettings({ aiProvider: 'none' });
  }

  /** Runs a tiny generation with `typedKey`, or else the stored key. Returns null on success. */
  async function testKey(typedKey?: AiKey): Promise<AiFailure | null> {
    const { provider, apiKey } = aiKeySchema.parse(typedKey ?? (await findKey()));
    try {
      await platform.summarizers[provider].generateText({ ...TEST_PROMPT, apiKey });
      return null;
    } catch (error) {
      if (error instanceof SummarizerError) return { provider, reason: error.reason };
      throw error;
    }
  }

  return { findKey, getKeyStatus, saveKey, removeKey, testKey };
}

export type AiKeyService = ReturnType<typeof createAiKeyService>;
