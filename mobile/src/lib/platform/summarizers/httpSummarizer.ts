/** What both providers share: the timeout, status codes, and replacing a retired model. */
import axios, { type AxiosRequestConfig } from 'axios';
import { ZodError } from 'zod';
import type { AiFailureReason } from '@/lib/domain/summary/providers';
import { SummarizerError, type Summarizer, type SummarizerRequest } from '@/lib/ports/summarizers';

/** Thinking counts towards the limit, so it is far above the length of an answer. */
export const MAX_OUTPUT_TOKENS = 2048;

/** Covers a whole `generateText` call, including the replacement of a retired model. */
const TIMEOUT_MS = 10_000;
const MIN_SERVER_ERROR_STATUS = 500;
const REASONS_BY_STATUS: Partial<Record<number, AiFailureReason>> = {
  401: 'invalidKey',
  402: 'accessDenied',
  403: 'accessDenied',
  404: 'modelUnavailable',
  429: 'rateLimited',
};

/** One provider's HTTP API. Its readers throw a `ZodError` for a body of another shape. */
export interface ProviderApi {
  baseUrl: string;
  defaultModel: string;
  modelListRequest: AxiosRequestConfig;
  buildHeaders(apiKey: string): Record<string, string>;
  buildGenerationRequest(model: string, request: SummarizerRequest): AxiosRequestConfig;
  /** Throws a `SummarizerError` for an answer that was refused or cut off. */
  readAnswer(body: unknown): string;
  /** The usable models of a model list, most suitable first. */
  readModels(body: unknown): string[];
  /** The reason for an error that its status code does not identify. */
  readErrorReason(body: unknown): AiFailureReason | undefined;
}

export interface HttpSummarizerOptions {
  baseUrl?: string;
  headers?: Record<string, string>;
}

function getFailureReason(api: ProviderApi, error: unknown): AiFailureReason {
  if (error instanceof SummarizerError) return error.reason;
  if (error instanceof ZodError) return 'invalidResponse';
  if (axios.isCancel(error)) return 'timeout';
  const response = axios.isAxiosError<unknown>(error) ? error.response : undefined;
  if (!response) return 'network';
  if (response.status >= MIN_SERVER_ERROR_STATUS) return 'serverError';
  return (
    api.readErrorReason(response.data) ?? REASONS_BY_STATUS[response.status] ?? 'invalidResponse'
  );
}

export function createHttpSummarizer(
  api: ProviderApi,
  { baseUrl = api.baseUrl, headers }: HttpSummarizerOptions = {},
): Summarizer {
  const client = axios.create({
    baseURL: baseUrl,
    headers,
    maxRedirects: 0,
    withCredentials: false,
  });
  let model = api.defaultModel;

  async function requestAnswer(request: SummarizerRequest, signal: AbortSignal): Promise<string> {
    async function sendRequest(config: AxiosRequestConfig): Promise<unknown> {
      const keyHeaders = api.buildHeaders(request.apiKey);
      return (await client.request<unknown>({ ...config, headers: keyHeaders, signal })).data;
    }

    try {
      return api.readAnswer(await sendRequest(api.buildGenerationRequest(model, request)));
    } catch (error) {
      if (getFailureReason(api, error) !== 'modelUnavailable') throw error;
      const models = api.readModels(await sendRequest(api.modelListRequest));
      const replacement = models.find((candidate) => candidate !== model);
      if (replacement === undefined) throw error;
      model = replacement;
      return api.readAnswer(await sendRequest(api.buildGenerationRequest(model, request)));
    }
  }

  return {
    async generateText(request) {
      // axios's `timeout` applies to one request, and does not end a response that trickles in.
      const controller = new AbortController();
      const timer = setTimeout(() => controller.abort(), TIMEOUT_MS);
      try {
        const answer = (await requestAnswer(request, controller.signal)).trim();
        if (answer === '') throw new SummarizerError('emptyAnswer');
        return answer;
      } catch (error) {
        throw new SummarizerError(getFailureReason(api, error));
      } finally {
        clearTimeout(timer);
      }
    },
  };
}
