/** Google's Gemini API, as `@google/genai` 2.32 calls it. */
import { z } from 'zod';
import { SummarizerError } from '@/lib/ports/summarizers';
import { MAX_OUTPUT_TOKENS, type ProviderApi } from './httpSummarizer';

/** Stable Flash models only: a further suffix marks a preview, image or speech model. */
const TEXT_MODEL_PATTERN = /^models\/(gemini-(\d+(?:\.\d+)?)-flash(-lite)?)$/;

const partSchema = z.object({ text: z.string().default(''), thought: z.boolean().optional() });
const candidateSchema = z.object({
  content: z.object({ parts: z.array(partSchema).optional() }).optional(),
  finishReason: z.string().optional(),
});
const responseSchema = z.object({
  candidates: z.array(candidateSchema).default([]),
  promptFeedback: z.object({ blockReason: z.string().optional() }).optional(),
});
const modelListSchema = z.object({
  models: z
    .array(
      z.object({ name: z.string(), supportedGenerationMethods: z.array(z.string()).default([]) }),
    )
    .default([]),
});
const errorSchema = z.object({
  error: z.object({
    status: z.string(),
    details: z.array(z.object({ reason: z.string().optional() })).default([]),
  }),
});

function parseModelName(name: string) {
  const [, id, version, liteSuffix] = TEXT_MODEL_PATTERN.exec(name) ?? [];
  return id === undefined ? [] : [{ id, version: Number(version), sizeRank: liteSuffix ? 0 : 1 }];
}

export const geminiApi: ProviderApi = {
  baseUrl: 'https://generativelanguage.googleapis.com',
  defaultModel: 'gemini-flash-lite-latest',
  modelListRequest: { url: '/v1beta/models', params: { pageSize: 1000 } },

  buildHeaders: (apiKey) => ({ 'x-goog-api-key': apiKey }),

  buildGenerationRequest: (model, { instruction, data }) => ({
    method: 'POST',
    url: `/v1beta/models/${model}:generateContent`,
    data: {
      systemInstruction: { parts: [{ text: instruction }] },
      contents: [{ role: 'user', parts: [{ text: data }] }],
      generationConfig: { maxOutputTokens: MAX_OUTPUT_TOKENS },
    },
  }),

  readAnswer(body) {
    const { candidates, promptFeedback } = responseSchema.parse(body);
    const [candidate] = candidates;
    if (promptFeedback?.blockReason) throw new SummarizerError('refused');
    if (!candidate) return '';
    const { finishReason, content } = candidate;
    if (!finishReason || finishReason === 'MAX_TOKENS') throw new SummarizerError('truncated');
    if (finishReason !== 'STOP') throw new SummarizerError('refused');
    return (content?.parts ?? [])
      .filter((part) => !part.thought)
      .map((part) => part.text)
      .join('');
  },

  readModels(body) {
    const { models } = modelListSchema.parse(body);
    return models
      .filter((model) => model.supportedGenerationMethods.includes('generateContent'))
      .flatMap((model) => parseModelName(model.name))
      .sort((first, second) => first.sizeRank - second.sizeRank || second.version - first.version)
      .map((model) => model.id);
  },

  // Both an invalid key and an unsupported region have status 400.
  readErrorReason(body) {
    const error = errorSchema.safeParse(body).data?.error;
    if (error?.details.some((detail) => detail.reason === 'API_KEY_INVALID')) return 'invalidKey';
    return error?.status === 'FAILED_PRECONDITION' ? 'accessDenied' : undefined;
  },
};
