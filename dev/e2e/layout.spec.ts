import { Spacing } from '@/constants/Layout';
import { expect, test } from './support/fixtures';

/** Text has as little room at this width as on a 320 px phone at 1.3 times the font size. */
const LARGE_TEXT_EQUIVALENT_WIDTH = 260;

/** The number of lines that the first word of the element's text spans. */
function countFirstWordLines(locator) {
  return locator.evaluate((element) => {
    const range = document.createRange();
    range.setStart(element.firstChild, 0);
    range.setEnd(element.firstChild, element.textContent.split(' ')[0].length);
    return range.getClientRects().length;
  });
}

test('a toast stays above a footer with two rows of buttons', async ({ phone }) => {
  await phone.getButton('Close the day').click();
  const button = phone.getButton('Regenerate');
  const toast = phone.page.getByRole('status').filter({ hasText: 'already matches' });
  const buttonTop = (await button.boundingBox()).y;

  await expect(async () => {
    await button.dispatchEvent('click');
    const { y, height } = await toast.boundingBox();
    expect(y + height).toBeLessThanOrEqual(buttonTop);
  }).toPass({ timeout: 20_000 });
});

test("a long value does not break a word of its row's label", async ({ launchPhone }) => {
  const phone = await launchPhone({ width: LARGE_TEXT_EQUIVALENT_WIDTH });

  await phone.openTab('settings');

  expect(await countFirstWordLines(phone.page.getByText('Holiday country'))).toBe(1);
});

test('a tall sheet stays off the top edge of a phone with no top inset', async ({ phone }) => {
  const { page } = phone;
  const devTools = await page.context().newCDPSession(page);
  await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets: { top: 0 } });
  await phone.openTab('settings');
  await phone.getButton('About').click();

  await page.getByRole('button', { name: 'Gowun Batang' }).click();
  await phone.getButton('Close').click({ trial: true });

  // The button is `Spacing.lg` below the top of the sheet.
  const sheetTop = (await phone.getButton('Close').boundingBox()).y - Spacing.lg;
  expect(sheetTop).toBeGreaterThan(0);
});
