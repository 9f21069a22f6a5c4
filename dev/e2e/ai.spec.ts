import { PROVIDER_RESPONSES } from '@/test/providerResponses';
import { expect, test } from './support/fixtures';
import {
  findSavedSummary,
  interceptProviders,
  storeAiKey,
  TEST_API_KEY,
} from './support/summaries';

const PROVIDERS = [
  { provider: 'gemini', name: 'Gemini', origin: 'https://generativelanguage.googleapis.com' },
  { provider: 'claude', name: 'Claude', origin: 'https://api.anthropic.com' },
];

async function closeDayWithKey(phone, provider, response) {
  const requests = await interceptProviders(phone, response);
  await storeAiKey(phone, provider);
  await phone.addEntries([{ text: 'Dentist', startMin: 540, done: true }]);
  await phone.getButton('Close the day').click();
  return requests;
}

for (const { provider, name, origin } of PROVIDERS) {
  const responses = PROVIDER_RESPONSES[provider];

  test(`acceptance check 7: AI failure fallback (${name})`, async ({ phone }) => {
    await closeDayWithKey(phone, provider, responses.badKey);

    await expect(phone.page.getByRole('status')).toContainText(`${name} didn’t accept the key.`);
    expect(await findSavedSummary(phone)).toMatchObject({
      text: 'Did: 9:00 Dentist.',
      source: 'template',
    });
  });

  test(`a ${name} key is saved, shown masked, and tested at its own provider`, async ({
    phone,
  }) => {
    const requests = await interceptProviders(phone, responses.buildAnswer('OK'));
    await phone.openApp('/settings/ai');
    await phone.page.getByRole('radio', { name }).click();
    await phone.page.getByLabel('API key').fill(TEST_API_KEY);
    await phone.getButton('Save').click();
    await expect(phone.page.getByText('••••••••7Qx2')).toBeVisible();

    await phone.getButton('Test key').click();

    await expect(phone.page.getByRole('alert')).toHaveText('The key works.');
    expect(requests.map((request) => new URL(request.url()).origin)).toEqual([origin]);
  });
}

test('a key that the provider echoes is in no toast or log', async ({ phone }) => {
  const logLines = [];
  phone.page.on('console', (message) => logLines.push(message.text()));

  await closeDayWithKey(phone, 'claude', {
    status: 401,
    json: { error: { message: `Bad key ${TEST_API_KEY}` } },
  });

  await expect(phone.page.getByRole('status')).toContainText('didn’t accept the key');
  expect([await phone.page.content(), ...logLines].join()).not.toContain(TEST_API_KEY);
});

test('a true answer is saved with source=ai, and reopening it makes no request', async ({
  phone,
}) => {
  const text = 'I saw the dentist at nine.';
  const requests = await closeDayWithKey(
    phone,
    'claude',
    PROVIDER_RESPONSES.claude.buildAnswer(text),
  );
  await expect(phone.page.getByText('Draft, rewritten by AI')).toBeVisible();

  await phone.getButton('Save').click();
  await phone.getButton(`Day summary: ${text}`).click();

  await expect(phone.page.getByText('Saved, rewritten by AI')).toBeVisible();
  expect(await findSavedSummary(phone)).toMatchObject({ text, source: 'ai' });
  expect(requests).toHaveLength(1);
});

test('an invented time saves the template, and the toast names the cause', async ({ phone }) => {
  await closeDayWithKey(
    phone,
    'gemini',
    PROVIDER_RESPONSES.gemini.buildAnswer('I saw the dentist at ten.'),
  );

  await expect(phone.page.getByRole('status')).toContainText(
    'mentioned a time that isn’t in your records',
  );
  expect(await findSavedSummary(phone)).toMatchObject({ source: 'template' });
});

test('silence saves the template, and the toast names the timeout', async ({ phone }) => {
  await closeDayWithKey(phone, 'gemini');

  await expect(phone.page.getByRole('status')).toContainText('didn’t answer within 10 seconds', {
    timeout: 40_000,
  });
  expect(await findSavedSummary(phone)).toMatchObject({ source: 'template' });
});

test('choosing a provider shows no error before a key is entered', async ({ phone }) => {
  await phone.openApp('/settings/ai');
  await phone.page.getByRole('radio', { name: 'Claude' }).click();
  await expect(phone.page.getByText('Claude Console')).toBeVisible();
  await expect(phone.page.getByRole('alert')).toBeHidden();
});

test('after the key is removed, Settings shows that none is set', async ({ phone }) => {
  await storeAiKey(phone, 'claude');
  await phone.openTab('settings');
  await phone.getButton(/^AI key.*Claude$/).click();

  await phone.getButton('Remove key').click();
  await phone.getButton('Remove').click();
  await expect(phone.page.getByLabel('API key')).toBeEmpty();
  await phone.getButton('Back').click();

  await expect(phone.getButton(/^AI key.*Not set$/)).toBeVisible();
});
