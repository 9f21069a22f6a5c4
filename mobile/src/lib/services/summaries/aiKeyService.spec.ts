import { startTestPhone, stopTestPhones } from '@/test/testPhone';

const CLAUDE_KEY = { provider: 'claude', apiKey: 'sk-ant-test-0000-abcd' };
const GEMINI_KEY = { provider: 'gemini', apiKey: 'AIza-test-0000-wxyz' };

let phone, aiKey;

const readValues = (store) => [...store.values.values()].join();

beforeEach(async () => {
  phone = await startTestPhone();
  ({ aiKey } = phone.services.summaries);
});
afterEach(stopTestPhones);

test('a key is kept in the secure store and not in the settings', async () => {
  await aiKey.saveKey(CLAUDE_KEY);
  expect(readValues(phone.platform.secretStore)).toContain(CLAUDE_KEY.apiKey);
  expect(readValues(phone.platform.settingsStore)).not.toContain(CLAUDE_KEY.apiKey);
});

test('saving a key makes no request', async () => {
  await aiKey.saveKey(CLAUDE_KEY);
  expect(phone.platform.summarizers.claude.requests).toEqual([]);
});

test.each([
  [CLAUDE_KEY.apiKey, '••••••••abcd'],
  ['short', '••••••••'],
])('the key %s is masked as %s', async (apiKey, maskedKey) => {
  await aiKey.saveKey({ provider: 'claude', apiKey });
  expect(await aiKey.getKeyStatus()).toEqual({ provider: 'claude', maskedKey });
});

test.each([
  ' sk-ant-test-0000-abcd\n',
  '“sk-ant-test-0000-abcd”',
  'sk-ant-test-\u200B0000-\r\nabcd',
])('the pasted text %j is stored as the clean key', async (apiKey) => {
  await aiKey.saveKey({ provider: 'claude', apiKey });
  expect(await aiKey.findKey()).toEqual(CLAUDE_KEY);
});

test.each([
  [' ', 'keyRequired'],
  ['my key is abc', 'keyMalformed'],
  ['내키', 'keyMalformed'],
  [GEMINI_KEY.apiKey, 'wrongProvider'],
])('the text %j is refused with %s, and the stored key stays', async (apiKey, errorKey) => {
  await aiKey.saveKey(CLAUDE_KEY);
  await expect(aiKey.saveKey({ provider: 'claude', apiKey })).rejects.toThrow(errorKey);
  expect(await aiKey.findKey()).toEqual(CLAUDE_KEY);
});

test('a Claude key is not tested against Gemini', async () => {
  await expect(aiKey.testKey({ ...CLAUDE_KEY, provider: 'gemini' })).rejects.toThrow(
    'wrongProvider',
  );
  expect(phone.platform.summarizers.gemini.requests).toEqual([]);
});

test('a stored key is not sent when the provider setting names the other provider', async () => {
  await aiKey.saveKey(CLAUDE_KEY);
  await phone.services.context.settings.updateSettings({ aiProvider: 'gemini' });
  await phone.addEntry({ done: true });

  await phone.services.summaries.days.generateText('2027-01-11');

  expect(phone.platform.summarizers.gemini.requests).toEqual([]);
});

test('a key for the other provider erases the earlier key', async () => {
  await aiKey.saveKey(CLAUDE_KEY);
  await aiKey.saveKey(GEMINI_KEY);
  expect(await aiKey.findKey()).toEqual(GEMINI_KEY);
  expect(readValues(phone.platform.secretStore)).not.toContain(CLAUDE_KEY.apiKey);
});

test('a removed key is erased', async () => {
  await aiKey.saveKey(CLAUDE_KEY);
  await aiKey.removeKey();
  expect(await aiKey.getKeyStatus()).toBeNull();
  expect(readValues(phone.platform.secretStore)).not.toContain(CLAUDE_KEY.apiKey);
});

test('a key test sends the stored key and no diary data', async () => {
  await phone.addEntry({ done: true });
  await aiKey.saveKey(CLAUDE_KEY);
  phone.platform.summarizers.claude.setAnswer('OK');

  expect(await aiKey.testKey()).toBeNull();
  expect(phone.platform.summarizers.claude.requests).toMatchObject([
    { apiKey: CLAUDE_KEY.apiKey, data: '{}' },
  ]);
});
