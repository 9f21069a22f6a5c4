/** Anthropic's Messages API, as `@anthropic-ai/sdk` 1.25 calls it. */
import { z } from 'zod';
import { SummarizerError } from '@/lib/ports/summarizers';
import { MAX_OUTPUT_TOKENS, type ProviderApi } from './httpSummarizer';

const API_VERSION = '2026-10-21';
/** Smallest first. Larger lines are never chosen, because the owner pays for each request. */
const MODEL_LINES = ['haiku', 'sonnet'];

const messageSchema = z.object({
  content: z.array(z.object({ type: z.string(), text: z.string().default('') })),
  stop_reason: z.string().nullable(),
});
const modelListSchema = z.object({
  data: z.array(z.object({ id: z.string(), line: z.string().nullable() })),
});
const lowCreditErrorSchema = z.object({
  error: z.object({ message: z.string().includes('credit balance') }),
});

export const claudeApi: ProviderApi = {
  baseUrl: 'https://api.anthropic.com',
  defaultModel: 'claude-haiku-5-5',
  modelListRequest: { url: '/v1/models', params: { limit: 100 } },

  buildHeaders: (apiKey) => ({
    Authorization: `Bearer ${apiKey}`,
    'anthropic-version': API_VERSION,
  }),

  buildGenerationRequest: (model, { instruction, data }) => ({
    method: 'POST',
    url: '/v1/messages',
    data: {
      model,
      max_tokens: MAX_OUTPUT_TOKENS,
      system: instruction,
      messages: [{ role: 'user', content: data }],
    },
  }),

  readAnswer(body) {
    const { content, stop_reason: stopReason } = messageSchema.parse(body);
    if (stopReason === 'refusal') throw new SummarizerError('refused');
    if (stopReason !== 'end_turn') throw new SummarizerError('truncated');
    return content
      .filter((block) => block.type === 'text')
      .map((block) => block.text)
      .join('');
  },

  // The API lists the newest models first.
  readModels(body) {
    const { data: models } = modelListSchema.parse(body);
    return MODEL_LINES.flatMap((line) => models.filter((model) => model.line === line)).map(
      (model) => model.id,
    );
  },

  // An account with no credit can be refused with status 400.
  readErrorReason: (body) =>
    lowCreditErrorSchema.safeParse(body).success ? 'accessDenied' : undefined,
};
