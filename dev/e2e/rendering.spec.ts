import { expect, test } from './support/fixtures';
import { installRenderRecorder, recordRenders } from './support/renderRecorder';

test.beforeEach(async ({ phone }) => {
  await phone.addEntries([
    { text: 'Dentist', startMin: 840 },
    { text: 'Yoga', startMin: 1140 },
  ]);
  await installRenderRecorder(phone);
  await phone.openTab('calendar');
  await phone.openTab('records');
  await phone.openTab('today');
  // A new minute also renders the list, so the clock stands still.
  await phone.page.evaluate(() => {
    const { clock } = window.galpi.services.context.platform;
    const frozenTime = clock.now();
    clock.now = () => frozenTime;
  });
});

test('a key press draws only the line and its chip', async ({ phone }) => {
  await phone.getLineInput().fill('내일 3');

  const renders = await recordRenders(phone, phone.page.getByTestId('quick-entry'), () =>
    phone.page.keyboard.insertText('시'),
  );

  expect(renders.insideCount).toBeGreaterThan(0);
  expect(renders.outsideTexts).toEqual([]);
});

test('a tick draws only its row', async ({ phone }) => {
  const row = phone.page.getByRole('listitem').filter({ hasText: 'Dentist' });
  const checkbox = row.getByRole('checkbox');
  // In a browser the Today tab renders when it loses the pointer and the focus.
  await checkbox.hover();
  await checkbox.focus();

  const renders = await recordRenders(phone, row, () => checkbox.click());

  expect(renders.insideCount).toBeGreaterThan(0);
  // The list's own element gets a new `children` prop; the other row does not render.
  expect(renders.outsideTexts).toEqual([await phone.page.getByRole('list').textContent()]);
});
