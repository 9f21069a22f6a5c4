/** The real Gemini and Claude adapters against a local server. Plain Node gives them real sockets. */
import { inspect } from 'node:util';
import { createSummarizers } from '@/lib/platform/summarizers';
import { PROVIDER_RESPONSES } from './providerResponses';
import { startProviderServer } from './providerServer';
import { startTestPhone, stopTestPhones } from './testPhone';

const API_KEY = 'secret-test-key-1234567890';
const REQUEST = { apiKey: API_KEY, instruction: 'Rephrase.', data: '{"done":[]}' };
const TODAY = '2027-01-11';

let server;

async function startSummarizer(provider, ...replies) {
  server = await startProviderServer(replies);
  return createSummarizers({ [provider]: { baseUrl: server.baseUrl } })[provider];
}

function useFakeTimeouts() {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'] });
}

afterEach(async () => {
  jest.useRealTimers();
  server.stop();
  await stopTestPhones();
});

test('Claude gets a Messages request with no temperature', async () => {
  const claude = await startSummarizer('claude', PROVIDER_RESPONSES.claude.buildAnswer('Done.'));
  await claude.generateText(REQUEST);

  expect(server.requests).toMatchObject([
    {
      method: 'POST',
      url: '/v1/messages',
      headers: { authorization: `Bearer ${API_KEY}`, 'anthropic-version': '2026-10-21' },
    },
  ]);
  expect(JSON.parse(server.requests[0].body)).toEqual({
    model: 'claude-haiku-5-5',
    max_tokens: 2048,
    system: 'Rephrase.',
    messages: [{ role: 'user', content: '{"done":[]}' }],
  });
});

test('Gemini gets a generateContent request with the key in a header, not in the URL', async () => {
  const gemini = await startSummarizer('gemini', PROVIDER_RESPONSES.gemini.buildAnswer('Done.'));
  await gemini.generateText(REQUEST);

  expect(server.requests).toMatchObject([
    {
      method: 'POST',
      url: '/v1beta/models/gemini-flash-lite-latest:generateContent',
      headers: { 'x-goog-api-key': API_KEY },
    },
  ]);
  expect(JSON.parse(server.requests[0].body)).toEqual({
    systemInstruction: { parts: [{ text: 'Rephrase.' }] },
    contents: [{ role: 'user', parts: [{ text: '{"done":[]}' }] }],
    generationConfig: { maxOutputTokens: 2048 },
  });
});

describe.each([
  ['claude', 'claude-haiku-4-5'],
  ['gemini', 'gemini-3.5-flash-lite:'],
])('%s', (provider, replacementModel) => {
  const responses = PROVIDER_RESPONSES[provider];
  const answer = responses.buildAnswer('치과에 다녀왔다.');

  test('success: text blocks are joined, and thinking is left out', async () => {
    const summarizer = await startSummarizer(provider, answer);
    await expect(summarizer.generateText(REQUEST)).resolves.toBe('치과에 다녀왔다.');
  });

  test.each([
    ['a bad key', 'invalidKey', responses.badKey],
    ['no credit or an unsupported region', 'accessDenied', responses.noAccess],
    ['a rate limit', 'rateLimited', responses.rateLimit],
    ['an overload', 'serverError', responses.overload],
    ['a refusal', 'refused', responses.refusal],
    ['a blocked prompt', 'refused', responses.blockedPrompt],
    ['a cut-off answer', 'truncated', responses.cutOff],
    ['an empty answer', 'emptyAnswer', responses.empty],
    ['a body that is not JSON', 'invalidResponse', (response) => response.end('<html>Sign in')],
    ['a closed connection', 'network', (response) => response.destroy()],
  ])('%s fails with reason %s after one request', async (_name, reason, reply) => {
    const summarizer = await startSummarizer(provider, reply);
    await expect(summarizer.generateText(REQUEST)).rejects.toMatchObject({ reason });
    expect(server.requests).toHaveLength(1);
  });

  test('a retired model is replaced by the newest small one, for later calls too', async () => {
    const summarizer = await startSummarizer(
      provider,
      responses.retiredModel,
      responses.modelList,
      answer,
    );
    await summarizer.generateText(REQUEST);
    await summarizer.generateText(REQUEST);

    expect(server.requests.map(({ method }) => method)).toEqual(['POST', 'GET', 'POST', 'POST']);
    for (const { url, body } of server.requests.slice(2))
      expect(url + body).toContain(replacementModel);
  });

  test('a retired model with no replacement fails with reason modelUnavailable', async () => {
    const summarizer = await startSummarizer(
      provider,
      responses.retiredModel,
      responses.emptyModelList,
    );
    await expect(summarizer.generateText(REQUEST)).rejects.toMatchObject({
      reason: 'modelUnavailable',
    });
  });

  test('silence for 10 s fails with reason timeout', async () => {
    const summarizer = await startSummarizer(provider, () => jest.advanceTimersByTime(10_000));
    useFakeTimeouts();
    await expect(summarizer.generateText(REQUEST)).rejects.toMatchObject({ reason: 'timeout' });
  });

  test('an answer just inside 10 s is accepted', async () => {
    const summarizer = await startSummarizer(provider, (response) => {
      jest.advanceTimersByTime(9_999);
      response.end(JSON.stringify(answer.json));
    });
    useFakeTimeouts();
    await expect(summarizer.generateText(REQUEST)).resolves.toBe('치과에 다녀왔다.');
  });

  test('the 10 s include the replacement of a retired model', async () => {
    const sendLateNotFound = (response) => {
      jest.advanceTimersByTime(6_000);
      response.writeHead(404).end();
    };
    const summarizer = await startSummarizer(provider, sendLateNotFound, () =>
      jest.advanceTimersByTime(4_000),
    );
    useFakeTimeouts();
    await expect(summarizer.generateText(REQUEST)).rejects.toMatchObject({ reason: 'timeout' });
  });

  describe('behind the services', () => {
    const echoKey = { status: 401, json: { error: { message: `Invalid key ${API_KEY}` } } };

    async function startPhoneWithKey(reply) {
      const summarizer = await startSummarizer(provider, reply);
      const phone = await startTestPhone((platform) => {
        platform.summarizers[provider] = summarizer;
      });
      await phone.services.summaries.aiKey.saveKey({ provider, apiKey: API_KEY });
      await phone.addEntry({ text: 'Dentist', startMin: 840, done: true });
      return phone;
    }

    test.each([
      ['days', TODAY],
      ['months', '2027-01'],
    ])(
      'no memo, caption, undone entry, photo or date is in a request for %s',
      async (kind, period) => {
        const phone = await startPhoneWithKey(answer);
        const { diary, summaries } = phone.services;
        await phone.addEntry({ text: 'PRIVATE undone', startMin: 1137 });
        await diary.memos.saveMemo(TODAY, 'PRIVATE memo');
        phone.platform.photos.nextSelection = [{ name: 'PRIVATE.jpg', content: 'PRIVATE bytes' }];
        await diary.photoImporter.importFromPicker(TODAY);
        const [photo] = await diary.photos.listPhotos({ from: TODAY, to: TODAY });
        await diary.photos.saveCaption(photo.id, 'PRIVATE caption');

        await summaries[kind].generateText(period);

        const [{ body }] = server.requests;
        expect(body).toContain('Dentist');
        expect(body).not.toMatch(new RegExp(`PRIVATE|18:57|2027|${photo.id}`));
      },
    );

    test('a key that the provider echoes is in no error, result or log', async () => {
      const phone = await startPhoneWithKey(echoKey);
      const error = await phone.platform.summarizers[provider]
        .generateText(REQUEST)
        .catch((cause) => cause);
      const generation = await phone.services.summaries.days.generateText(TODAY);

      expect(generation.failure).toEqual({ provider, reason: 'invalidKey' });
      const output = inspect([error, generation, phone.platform.logger.loggedErrors], {
        depth: null,
        showHidden: true,
      });
      expect(output).not.toContain(API_KEY);
    });
  });
});
