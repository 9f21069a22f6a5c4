/** What the widgets' snapshot holds. */
import { startTestPhone, stopTestPhones } from '@/test/testPhone';

let phone;

beforeEach(async () => {
  phone = await startTestPhone();
});
afterEach(stopTestPhones);

async function waitForPage() {
  await phone.services.widgets.waitUntilIdle();
  return phone.platform.widgets.snapshot.pages[0];
}

test('lists undone tasks by time, then done ones', async () => {
  await phone.addEntry({ text: 'Run', startMin: 540, done: true });
  await phone.addEntry({ text: 'Call', startMin: 1140 });
  await phone.addEntry({ text: 'Stamps' });

  expect((await waitForPage()).tasks).toEqual([
    { title: 'Stamps', time: 'All day', done: false },
    { title: 'Call', time: '19:00', done: false },
    { title: 'Run', time: '9:00', done: true },
  ]);
});

test('words the page in the language of the phone', async () => {
  phone.platform.locale.getLanguage = () => 'ko';
  phone.platform.lifecycle.enterForeground();

  expect(await waitForPage()).toMatchObject({
    dateLabel: '1월 11일',
    weekdayLabel: '월요일',
    emptyText: '오늘은 일정이 없어요.',
    month: { weekdayLabels: [...'일월화수목금토'] },
  });
});

test.each([
  [0, 'SMTWTFS', '2026-12-27'],
  [1, 'MTWTFSS', '2026-12-28'],
  [6, 'SSMTWTF', '2026-12-26'],
])('starts the grid on weekday %i', async (firstWeekday, labels, firstDate) => {
  phone.platform.locale.getFirstWeekday = () => firstWeekday;

  const { month } = await waitForPage();

  expect([month.weekdayLabels.join(''), month.weeks[0][0].date]).toEqual([labels, firstDate]);
});

test.each([
  ['auto', ['2027-01-01']],
  ['US', ['2027-01-01', '2027-01-18']],
  ['none', []],
])('marks the holidays of the country setting %s', async (holidayCountry, expectedDates) => {
  await phone.services.context.settings.updateSettings({ holidayCountry });

  const cells = (await waitForPage()).month.weeks.flat().filter((cell) => cell.isInMonth);

  expect(cells.filter((cell) => cell.holidayName).map((cell) => cell.date)).toEqual(expectedDates);
});

test('cuts a long title to one line without splitting a surrogate pair', async () => {
  await phone.addEntry({ text: `ab\n${'🎁'.repeat(200)}` });

  expect((await waitForPage()).tasks[0].title).toBe(`ab ${'🎁'.repeat(77)}`);
});

test('describes a day to a screen reader', async () => {
  await phone.addEntry({ text: 'Call', date: '2027-01-02', startMin: 1140 });
  for (let index = 0; index < 4; index++) {
    await phone.addEntry({ text: 'Run', date: '2027-01-02', done: true });
  }

  const cell = (await waitForPage()).month.weeks[0].at(-1);

  expect(cell.link.accessibilityLabel).toBe(
    'Sat, Jan 2, 19:00 Call, Run (done), Run (done), 2 more',
  );
});
