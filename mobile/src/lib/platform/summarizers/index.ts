/** The real adapters for language models. They import no native module, so they run anywhere. */
import type { AiProvider } from '@/lib/domain/summary/providers';
import type { Summarizers } from '@/lib/ports/summarizers';
import { claudeApi } from './claudeApi';
import { geminiApi } from './geminiApi';
import { createHttpSummarizer, type HttpSummarizerOptions } from './httpSummarizer';

export function createSummarizers(
  options: Partial<Record<AiProvider, HttpSummarizerOptions>> = {},
): Summarizers {
  return {
    gemini: createHttpSummarizer(geminiApi, options.gemini),
    claude: createHttpSummarizer(claudeApi, options.claude),
  };
}
