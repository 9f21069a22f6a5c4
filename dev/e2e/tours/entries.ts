/** Tours of Today, Entry Edit, the calendar and the failure screens. */
import { expect } from '@playwright/test';
import type { Phone } from '@dev/e2e/support/Phone';
import type { Tour } from './tour';

const TEXTS = {
  en: {
    line: 'Clinic tomorrow at 3',
    books: 'Return library books',
    run: 'Morning run',
    meeting: 'Team meeting',
    call: 'Call Mum',
    long: 'Pick up the 🎂 cake, candles and that enormous card from the shop by the station before it closes',
  },
  ko: {
    line: '내일 3시 병원',
    books: '도서관 책 반납',
    run: '아침 달리기',
    meeting: '팀 회의',
    call: '엄마께 전화',
    long: '역 앞 가게가 문 닫기 전에 들러서 🎂 케이크랑 초, 그리고 커다란 생일 카드까지 잊지 말고 찾아오기',
  },
};

async function addSampleEntries(phone: Phone): Promise<void> {
  const texts = TEXTS[phone.language];
  await phone.addEntries([
    { text: texts.books },
    { text: texts.run, startMin: 540, done: true },
    { text: texts.meeting, startMin: 840, endMin: 960, alarmOffsetMin: 30 },
    { text: texts.call, startMin: 1140, alarmOffsetMin: null, excludedFromShare: true },
    { text: texts.long, date: '2027-01-14', startMin: 1320, endMin: 1560 },
    ...['04', '18', '25'].map((day) => ({
      text: texts.call,
      date: `2027-01-${day}`,
      done: day === '04',
    })),
    ...['14', '20', '27'].map((day) => ({
      text: texts.run,
      date: `2027-01-${day}`,
      startMin: 420,
    })),
  ]);
  await expect(phone.page.getByRole('listitem')).toHaveCount(4);
}

const tourToday: Tour = async (phone, inspectScreen) => {
  const { page, t } = phone;
  await page.getByText(t('entries.firstRun.title')).waitFor();
  await inspectScreen('first-run');

  await addSampleEntries(phone);
  await phone.getLineInput().fill(TEXTS[phone.language].line);
  await inspectScreen('typing');

  await page.evaluate(() => window.galpi.setAlarmPermission('denied'));
  await phone.getLineInput().press('Enter');
  await phone.getButton(t('common.undo')).waitFor();
  await inspectScreen('saved-with-alarms-blocked');

  await phone.runSql(
    "CREATE TRIGGER fail BEFORE INSERT ON entries BEGIN SELECT RAISE(FAIL, 'full'); END",
  );
  await phone.getLineInput().fill(TEXTS[phone.language].line);
  await phone.getLineInput().press('Enter');
  await page.getByText(t('entries.line.saveFailed')).waitFor();
  await inspectScreen('save-failed');
};

const tourEntryEdit: Tour = async (phone, inspectScreen) => {
  const { page, t } = phone;
  await addSampleEntries(phone);
  await phone.getButton(/^14:00/).click();
  await phone.getButton(t('common.save')).waitFor();
  await inspectScreen('form');

  await phone.getButton(t('entries.copy.title')).click();
  await page.getByRole('checkbox', { name: /13/ }).click();
  await page.getByRole('checkbox', { name: /15/ }).click();
  await inspectScreen('copy-days');
  await phone.getButton(t('entries.copy.confirm', { count: 2 })).click();

  await phone.getButton(`${t('entries.edit.end')} 16:00`).click();
  await page.locator('input[type=time]').fill('13:00');
  await phone.getButton(t('common.done')).click();
  await page.getByText(t('entries.errors.endBeforeStart')).waitFor();
  await inspectScreen('invalid-end');

  await phone.getButton(t('common.close')).click();
  await page.getByText(t('common.discard.title')).waitFor();
  await inspectScreen('discard');
};

const tourCalendar: Tour = async (phone, inspectScreen) => {
  const { page, t } = phone;
  await addSampleEntries(phone);
  await phone.openTab('calendar');
  await page.getByText('+1').waitFor();
  await inspectScreen('month');

  await phone.getButton(/🎂/).click();
  await expect(page.getByRole('listitem')).toHaveCount(2);
  await inspectScreen('day');
  await phone.getButton(t('common.back')).click();

  await phone.getButton(t('calendar.nextMonth')).click();
  await inspectScreen('empty-month');

  await phone.getButton(/2027/).click();
  await expect(page.getByRole('radio').last()).toBeInViewport({ ratio: 1 });
  await inspectScreen('month-picker');
};

const tourFailures: Tour = async (phone, inspectScreen) => {
  const { page, t } = phone;
  await phone.openApp('/day/2027-02-30');
  await page.getByText(t('common.notFound.title')).waitFor();
  await inspectScreen('not-found');

  await phone.runSql('ALTER TABLE entries RENAME TO unreadable_entries');
  await phone.openApp();
  await page.getByText(t('common.loadFailed.title')).waitFor();
  await inspectScreen('load-failed');

  await phone.runSql('PRAGMA user_version = 999');
  await page.reload();
  await page.getByText(t('common.newerDatabase.title')).waitFor();
  await inspectScreen('newer-database');
};

export const ENTRY_TOURS = {
  today: tourToday,
  'entry-edit': tourEntryEdit,
  calendar: tourCalendar,
  failures: tourFailures,
};
