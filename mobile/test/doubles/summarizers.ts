/** Language models that record their requests and answer as a test tells them to. */
import type { AiFailureReason } from '@/lib/domain/summary/providers';
import { SummarizerError, type SummarizerRequest } from '@/lib/ports/summarizers';

function createRecordingSummarizer() {
  const requests: SummarizerRequest[] = [];
  let outcome: string | SummarizerError = new SummarizerError('network');
  return {
    requests,
    setAnswer: (answer: string) => void (outcome = answer),
    setFailure: (reason: AiFailureReason) => void (outcome = new SummarizerError(reason)),
    async generateText(request: SummarizerRequest): Promise<string> {
      requests.push(request);
      if (outcome instanceof SummarizerError) throw outcome;
      return outcome;
    },
  };
}

export function createSummarizerDoubles() {
  return { gemini: createRecordingSummarizer(), claude: createRecordingSummarizer() };
}
