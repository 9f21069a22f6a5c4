/** Tours of closing the day, the AI key and the retrospective. */
import { PROVIDER_RESPONSES } from '@/test/providerResponses';
import type { Phone } from '@dev/e2e/support/Phone';
import { addPhotos } from '@dev/e2e/support/photos';
import { interceptProviders, storeAiKey, TEST_API_KEY } from '@dev/e2e/support/summaries';
import type { Tour } from './tour';

const TEXTS = {
  en: {
    run: 'Morning run',
    meeting: 'Team meeting',
    call: 'Call Mum',
    edit: 'A cold, bright run, and the meeting ended early for once.',
  },
  ko: {
    run: '아침 달리기',
    meeting: '팀 회의',
    call: '엄마께 전화',
    edit: '찬 공기를 가르며 달렸다. 회의가 웬일로 일찍 끝나서 천천히 걸어왔다.',
  },
};

async function scrollToHeading({ page }: Phone, name: string): Promise<void> {
  await page.getByRole('heading', { name }).evaluate((heading) => heading.scrollIntoView());
}

const tourSummary: Tour = async (phone, inspectScreen) => {
  const { page, t } = phone;
  const texts = TEXTS[phone.language];
  await phone.addEntries([
    { text: texts.run, startMin: 540, done: true },
    { text: texts.meeting, startMin: 840, done: true },
    { text: texts.call, startMin: 1140, alarmOffsetMin: null },
    { text: texts.run, date: '2027-01-10', done: true },
  ]);
  await addPhotos(phone, 2);
  await phone.getButton(t('summary.close.yesterday.title')).waitFor();
  await inspectScreen('before-summary-hour');

  await phone.setTime('2027-01-11T21:12:00+09:00');
  await phone.getButton(t('summary.close.today.action')).waitFor();
  await inspectScreen('close-card');

  await phone.getButton(t('summary.close.today.action')).click();
  await page.getByText(t('summary.status.draft.template')).waitFor();
  await page.locator('img:visible').nth(1).waitFor();
  await inspectScreen('draft');

  await phone.getButton(t('common.edit')).click();
  await page.getByRole('textbox', { name: t('summary.text') }).fill(texts.edit);
  await inspectScreen('editing');

  await phone.getButton(t('common.save')).click();
  await page.getByRole('checkbox', { name: texts.meeting }).click();
  await page.getByRole('checkbox', { name: texts.meeting, checked: false }).waitFor();
  await phone.getButton(t('summary.openSaved', { text: texts.edit })).waitFor();
  await inspectScreen('closed');

  await phone.getButton(t('summary.openSaved', { text: texts.edit })).click();
  await phone.getButton(t('summary.regenerate')).click();
  await page.getByText(t('summary.replace.title')).waitFor();
  await inspectScreen('replace-question');

  await interceptProviders(phone);
  await storeAiKey(phone, 'gemini');
  await phone.openApp('/summary/2027-01-10');
  await page.getByText(t('summary.status.generating')).waitFor();
  await inspectScreen('waiting-for-model');

  await interceptProviders(phone, PROVIDER_RESPONSES.gemini.badKey);
  await phone.addEntries([{ text: texts.call, date: '2027-01-09', done: true }]);
  await phone.openApp('/summary/2027-01-09');
  await page.getByText(t('summary.status.saved.template')).waitFor();
  await inspectScreen('model-failed');

  await phone.openApp('/summary/2027-01-01');
  await page.getByText(t('summary.template.quiet')).waitFor();
  await inspectScreen('quiet-day');

  await phone.openApp('/summary/2027-01-20');
  await page.getByText(t('summary.future.title')).waitFor();
  await inspectScreen('future-day');

  await phone.setTime('2027-01-13T00:20:00+09:00');
  await phone.openApp();
  await phone.getButton(t('summary.close.yesterday.action')).waitFor();
  await inspectScreen('close-yesterday');
};

const tourAiKey: Tour = async (phone, inspectScreen) => {
  const { page, t } = phone;
  const keyInput = page.getByLabel(t('ai.key'));
  await interceptProviders(phone, PROVIDER_RESPONSES.gemini.badKey);
  await phone.openApp('/settings/ai');
  await keyInput.waitFor();
  await inspectScreen('no-key');

  await keyInput.fill(`sk-ant-${TEST_API_KEY}`);
  await phone.getButton(t('ai.test')).click();
  await page.getByRole('alert').waitFor();
  await inspectScreen('wrong-provider');

  await keyInput.fill(TEST_API_KEY);
  await phone.getButton(t('ai.test')).click();
  await page.getByText(t('ai.failures.invalidKey', { provider: 'Gemini' })).waitFor();
  await inspectScreen('test-failed');

  await interceptProviders(phone, PROVIDER_RESPONSES.gemini.buildAnswer('OK'));
  await phone.getButton(t('common.save')).click();
  await phone.getButton(t('ai.replace')).waitFor();
  await phone.getButton(t('ai.test')).click();
  await page.getByText(t('ai.testPassed')).waitFor();
  await inspectScreen('stored-key');
};

const tourRetrospective: Tour = async (phone, inspectScreen) => {
  const { page, t } = phone;
  await page.evaluate(() => window.galpi.loadSampleDiary('small'));
  await phone.openApp('/retrospective/2026-12');
  await page.locator('img:visible').nth(8).waitFor();
  await inspectScreen('cover');

  await scrollToHeading(phone, t('retrospective.prose'));
  await inspectScreen('prose');

  await phone.getButton(t('common.save')).click();
  await page.getByText(t('summary.status.saved.template')).waitFor();
  await page.getByText(t('retrospective.saved')).waitFor({ state: 'hidden' });
  await scrollToHeading(phone, t('retrospective.busiestWeekday'));
  await inspectScreen('weekdays-and-highlights');

  await scrollToHeading(phone, t('retrospective.days.title'));
  await inspectScreen('days');

  await scrollToHeading(phone, t('retrospective.photos'));
  await inspectScreen('photos');

  await phone.openApp('/retrospective/2026-01');
  await page.locator('img:visible').first().waitFor();
  await inspectScreen('one-photo');

  await phone.addEntries([{ text: TEXTS[phone.language].run, date: '2025-09-03', done: true }]);
  await phone.openApp('/retrospective/2025-09');
  await page.getByText(t('retrospective.highlights')).waitFor();
  await inspectScreen('one-entry');

  await phone.openApp('/retrospective/2025-03');
  await page.getByText(t('retrospective.template.quiet')).waitFor();
  await inspectScreen('empty-month');
};

export const SUMMARY_TOURS = {
  summary: tourSummary,
  'ai-key': tourAiKey,
  retrospective: tourRetrospective,
};
