/** Tours of Settings, About, export, restore and delete-all. */
import {
  createPartnerRoom,
  downloadBackup,
  openBackupScreen,
  openDeleteAllDialog,
  pickBackup,
  suspendExport,
} from '@dev/e2e/support/backup';
import type { Tour } from './tour';

const ROOM_NAMES = { en: 'Book club', ko: '독서 모임' };

const tourSettings: Tour = async (phone, inspectScreen) => {
  const { page, t } = phone;
  await phone.openTab('settings');
  await page.getByText(t('settings.typefaceSample')).nth(2).waitFor();
  await inspectScreen('settings');

  await page.getByRole('button', { name: t('settings.summaryTime') }).click();
  await page.getByRole('radio', { name: '22:00' }).waitFor();
  await inspectScreen('summary-time');
  await page.getByRole('radio', { name: '22:00' }).click();

  await phone.getButton(t('settings.about.title')).click();
  await page.getByText(t('settings.about.onPhone.title')).waitFor();
  await inspectScreen('about');

  await page.getByText(t('settings.licenses.holidayCredit')).scrollIntoViewIfNeeded();
  await inspectScreen('licences');

  await page.getByRole('button', { name: t('settings.typefaces.serifA') }).click();
  await page.getByText('PREAMBLE').waitFor();
  await inspectScreen('font-licence');
  await phone.getButton(t('common.close')).click();

  await page.getByRole('button', { name: t('settings.licenses.libraries') }).click();
  await page.getByText('@babel/runtime').waitFor();
  await inspectScreen('libraries');
};

const tourExport: Tour = async (phone, inspectScreen) => {
  const { page, t } = phone;
  await page.evaluate(() => window.galpi.loadSampleDiary('small'));
  await openBackupScreen(phone);
  await inspectScreen('never-exported');

  const resumeExport = await suspendExport(phone);
  await phone.getButton(t('backup.export.start')).click();
  await page.locator('[role=progressbar][aria-valuenow]:not([aria-valuenow="0"])').waitFor();
  await inspectScreen('exporting');

  await resumeExport();
  await page.getByText(t('backup.export.readyTitle')).waitFor();
  await inspectScreen('ready');

  await phone.getButton(t('common.done')).click();
  await page.getByText(t('backup.kinds.retrospectives'), { exact: true }).waitFor();
  await inspectScreen('exported');

  await page.evaluate(() => {
    const { files } = window.galpi.services.context.platform;
    files.openWriter = () => Promise.reject(new Error('ENOSPC'));
  });
  await phone.getButton(t('backup.export.start')).click();
  await page.getByText(t('backup.export.failedTitle')).waitFor();
  await inspectScreen('disk-full');
};

const tourRestore: Tour = async (phone, inspectScreen) => {
  const { page, t } = phone;
  await page.evaluate(() => window.galpi.loadSampleDiary('small'));
  await createPartnerRoom(phone, ROOM_NAMES[phone.language]);
  await openBackupScreen(phone);
  const zip = await downloadBackup(phone);
  await phone.getButton(t('common.done')).click();
  await phone.addEntries([{}, {}]);

  await pickBackup(phone, { ...zip, buffer: zip.buffer.subarray(0, 1000) });
  await page.getByText(t('backup.problems.truncated')).waitFor();
  await inspectScreen('refused');

  await pickBackup(phone, zip, t('backup.import.pickAgain'));
  await page.getByText(t('backup.review.replace.title')).waitFor();
  await inspectScreen('review');

  await phone.runSql(
    "CREATE TRIGGER fail BEFORE INSERT ON entries BEGIN SELECT RAISE(ABORT, 'full'); END",
  );
  await phone.getButton(t('backup.review.replace.confirm')).click();
  await page.getByText(t('backup.review.commitFailed')).waitFor();
  await inspectScreen('commit-failed');

  await phone.runSql('DROP TRIGGER fail');
  await phone.getButton(t('backup.review.replace.confirm')).click();
  await page.getByText(t('backup.import.doneTitle')).waitFor();
  await inspectScreen('restored');
};

const tourDeleteAll: Tour = async (phone, inspectScreen) => {
  const { page, t } = phone;
  await createPartnerRoom(phone, ROOM_NAMES[phone.language]);
  await page.evaluate(() => window.galpi.setNetworkConnected(false));
  await openDeleteAllDialog(phone);
  await page.getByText(t('backup.deleteAll.title')).waitFor();
  await inspectScreen('question');

  await phone.getButton(t('backup.deleteAll.confirm')).click();
  await phone.getButton(t('backup.deleteAll.unreached.confirm')).waitFor();
  await inspectScreen('room-unreached');

  await phone.getButton(t('backup.deleteAll.unreached.confirm')).click();
  await page.getByRole('heading', { name: t('entries.firstRun.title') }).waitFor();
  await inspectScreen('deleted');
};

export const BACKUP_TOURS = {
  settings: tourSettings,
  export: tourExport,
  restore: tourRestore,
  'delete-all': tourDeleteAll,
};
