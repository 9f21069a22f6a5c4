/** HTTP responses in the shapes that each provider's official SDK declares. */

export interface ProviderResponse {
  status: number;
  json: object;
}

function buildClaudeMessage(text: string, stopReason = 'end_turn'): ProviderResponse {
  const content = [
    { type: 'thinking', thinking: 'Planning 7 sentences.', signature: 'c2ln' },
    ...splitInTwo(text).map((part) => ({ type: 'text', text: part, citations: null })),
  ];
  return {
    status: 200,
    json: { id: 'msg_1', type: 'message', role: 'assistant', content, stop_reason: stopReason },
  };
}

function buildClaudeError(status: number, type: string, message: string): ProviderResponse {
  return { status, json: { type: 'error', error: { type, message }, request_id: 'req_1' } };
}

function buildGeminiCandidate(text: string, finishReason = 'STOP'): ProviderResponse {
  const parts = [
    { text: 'Planning 7 sentences.', thought: true },
    ...splitInTwo(text).map((part) => ({ text: part })),
  ];
  return {
    status: 200,
    json: { candidates: [{ content: { role: 'model', parts }, finishReason }] },
  };
}

function buildGeminiError(code: number, status: string, reason?: string): ProviderResponse {
  const details = reason && [{ '@type': 'type.googleapis.com/google.rpc.ErrorInfo', reason }];
  return { status: code, json: { error: { code, message: 'Request failed.', status, details } } };
}

/** Both providers may deliver one text in several blocks. */
function splitInTwo(text: string): string[] {
  return [text.slice(0, 1), text.slice(1)];
}

export const PROVIDER_RESPONSES = {
  claude: {
    buildAnswer: buildClaudeMessage,
    badKey: buildClaudeError(401, 'authentication_error', 'Invalid API key'),
    noAccess: buildClaudeError(400, 'invalid_request_error', 'Your credit balance is too low.'),
    rateLimit: buildClaudeError(429, 'rate_limit_error', 'Rate limit exceeded'),
    overload: buildClaudeError(529, 'overloaded_error', 'Overloaded'),
    retiredModel: buildClaudeError(404, 'not_found_error', 'model: claude-haiku-5-5'),
    refusal: buildClaudeMessage('I went', 'refusal'),
    blockedPrompt: buildClaudeMessage('', 'refusal'),
    cutOff: buildClaudeMessage('I went to the', 'max_tokens'),
    empty: buildClaudeMessage(' \n'),
    emptyModelList: { status: 200, json: { data: [], has_more: false } },
    modelList: {
      status: 200,
      json: {
        data: [
          { id: 'claude-opus-5-6', line: 'opus' },
          { id: 'claude-sonnet-5-6', line: 'sonnet' },
          { id: 'claude-haiku-5-5', line: 'haiku' },
          { id: 'claude-haiku-4-5', line: 'haiku' },
        ],
        has_more: false,
      },
    },
  },
  gemini: {
    buildAnswer: buildGeminiCandidate,
    badKey: buildGeminiError(400, 'INVALID_ARGUMENT', 'API_KEY_INVALID'),
    noAccess: buildGeminiError(400, 'FAILED_PRECONDITION'),
    rateLimit: buildGeminiError(429, 'RESOURCE_EXHAUSTED'),
    overload: buildGeminiError(503, 'UNAVAILABLE'),
    retiredModel: buildGeminiError(404, 'NOT_FOUND'),
    refusal: { status: 200, json: { candidates: [{ finishReason: 'SAFETY' }] } },
    blockedPrompt: { status: 200, json: { promptFeedback: { blockReason: 'PROHIBITED_CONTENT' } } },
    cutOff: buildGeminiCandidate('I went to the', 'MAX_TOKENS'),
    empty: {
      status: 200,
      json: { candidates: [{ content: { role: 'model' }, finishReason: 'STOP' }] },
    },
    emptyModelList: { status: 200, json: {} },
    modelList: {
      status: 200,
      json: {
        models: [
          'gemini-2.5-flash-lite',
          'gemini-3.1-pro-preview',
          'gemini-3.5-flash-lite',
          'gemini-3.8-flash',
          'gemini-3.8-flash-lite-tts',
        ].map((id) => ({ name: `models/${id}`, supportedGenerationMethods: ['generateContent'] })),
      },
    },
  },
};
