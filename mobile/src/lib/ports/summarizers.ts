/** The port for language models. */
import type { AiFailureReason, AiProvider } from '@/lib/domain/summary/providers';

export interface SummarizerRequest {
  apiKey: string;
  /** The system prompt. It holds nothing that the owner wrote. */
  instruction: string;
  /** The user message: one JSON document. */
  data: string;
}

export interface Summarizer {
  /** Resolves with a complete, non-empty answer, or rejects with a `SummarizerError`. */
  generateText(request: SummarizerRequest): Promise<string>;
}

export type Summarizers = Record<AiProvider, Summarizer>;

/** Has no `cause`, because an HTTP client's error holds the key and the request body. */
export class SummarizerError extends Error {
  override name = 'SummarizerError';

  constructor(readonly reason: AiFailureReason) {
    super(`Summarizer request failed with reason ${reason}`);
  }
}
