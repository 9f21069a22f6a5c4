import { expect, test } from './support/fixtures';

const CREAM_PAPER = 'rgb(251, 247, 238)';
const NIGHT_PAPER = 'rgb(25, 26, 30)';

const getRadio = (phone, name) => phone.page.getByRole('radio', { name, exact: true });

test('a tone applies at once', async ({ phone }) => {
  await phone.openTab('settings');

  await getRadio(phone, 'Night').click();

  await expect(getRadio(phone, 'Night')).toBeChecked();
  await expect(phone.page.getByRole('tablist')).toHaveCSS('background-color', NIGHT_PAPER);
});

test('the next launch draws the chosen tone, with no flash of another', async ({ phone }) => {
  await phone.openTab('settings');
  await getRadio(phone, 'Night').click();
  await expect(getRadio(phone, 'Night')).toBeChecked();
  await phone.page.addInitScript(() => {
    window.drawnColors = new Set();
    new MutationObserver(() => {
      for (const element of document.querySelectorAll('#root *')) {
        window.drawnColors.add(element.style.backgroundColor);
      }
    }).observe(document, { subtree: true, childList: true, attributes: true });
  });

  await phone.openApp();
  await phone.getLineInput().waitFor();

  const drawnColors = await phone.page.evaluate(() => [...window.drawnColors]);
  expect(drawnColors).toContain(NIGHT_PAPER);
  expect(drawnColors).not.toContain(CREAM_PAPER);
});

test('a typeface applies at once', async ({ phone }) => {
  await phone.openTab('settings');

  await getRadio(phone, 'Nanum Myeongjo').click();

  await expect(phone.page.getByRole('heading', { name: 'Settings' })).toHaveCSS(
    'font-family',
    /NanumMyeongjo/,
  );
});

test('the summary time survives a restart', async ({ phone }) => {
  await phone.openTab('settings');
  await phone.getButton(/^Summary time/).click();
  await getRadio(phone, '22:00').click();
  await expect(phone.getButton(/^Summary time/)).toContainText('22:00');

  await phone.openApp('/settings');

  await expect(phone.getButton(/^Summary time/)).toContainText('22:00');
});

test('About shows the version', async ({ phone }) => {
  await phone.openTab('settings');

  await phone.getButton('About').click();

  await expect(phone.page.getByText(/^Version \d+\.\d+\.\d+$/)).toBeVisible();
});

test("About opens a typeface's licence", async ({ phone }) => {
  await phone.openApp('/settings/about');

  await phone.getButton(/^Pretendard/).click();

  await expect(phone.page.getByRole('dialog')).toContainText('SIL OPEN FONT LICENSE Version 1.1');
});
