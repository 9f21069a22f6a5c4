import {
  deleteAllData,
  downloadBackup,
  openBackupScreen,
  pickBackup,
  suspendExport,
} from './support/backup';
import { expect, test } from './support/fixtures';
import { addPhotos, listPhotos } from './support/photos';

/** Each photo's record with the bytes of its file. */
async function readPhotos(phone) {
  return phone.page.evaluate(
    (photos) =>
      Promise.all(
        photos.map(async (photo) => {
          const uri = await window.galpi.services.diary.photos.resolvePhotoUri(photo.fileName);
          const content = await (await fetch(uri)).arrayBuffer();
          return { ...photo, bytes: new Uint8Array(content).join() };
        }),
      ),
    await listPhotos(phone),
  );
}

async function listEntryTexts(phone) {
  return (await phone.listEntries()).map((entry) => entry.text);
}

/** Leaves the backup screen open, on a diary that has one entry more than the returned zip. */
async function exportThenAddEntry(phone) {
  await phone.addEntries([{ text: 'Before' }]);
  await openBackupScreen(phone);
  const zip = await downloadBackup(phone);
  await phone.getButton('Done').click();
  await phone.addEntries([{ text: 'After' }]);
  return zip;
}

test('acceptance check 12: Backup round trip', async ({ phone }) => {
  for (const line of ['장보기', '2~4시 회의', '내일 3시 병원', 'Call Mum at 7pm', '1/20 치과']) {
    await phone.submitLine(line);
  }
  await addPhotos(phone, 2);
  const entries = await phone.listEntries();
  const photos = await readPhotos(phone);
  const alarms = await phone.listAlarms();
  expect([entries.length, photos.length, alarms.length]).toEqual([5, 2, 3]);

  await openBackupScreen(phone);
  const zip = await downloadBackup(phone);
  await phone.getButton('Back').click();
  await deleteAllData(phone);
  expect([await phone.listEntries(), await listPhotos(phone)]).toEqual([[], []]);
  await openBackupScreen(phone);
  await pickBackup(phone, zip);
  await phone.getButton('Restore').click();
  await phone.getButton('Go to Today').click();

  await expect(phone.page.getByText('장보기')).toBeVisible();
  await expect(phone.getButton(/^Photo \d/)).toHaveCount(2);
  expect(await phone.listEntries()).toEqual(entries);
  expect(await readPhotos(phone)).toEqual(photos);
  expect(await phone.listAlarms()).toEqual(alarms);
});

test('Settings shows the date of the last export', async ({ phone }) => {
  await openBackupScreen(phone);
  await downloadBackup(phone);
  await phone.getButton('Back').click();

  await expect(phone.getButton(/^Backup/)).toContainText('Last exported Jan 11, 2027');
});

test('Cancel stops an export, and none is recorded', async ({ phone }) => {
  await phone.page.evaluate(() => window.galpi.loadSampleDiary('small'));
  await openBackupScreen(phone);
  const resumeExport = await suspendExport(phone);
  await phone.getButton('Export a backup').click();
  await expect(phone.page.getByText(/^Photo 2 of \d+$/)).toBeVisible();

  await phone.getButton('Cancel').click();
  await resumeExport();

  await expect(phone.page.getByText('No backup yet')).toBeVisible();
});

test('an export says how many photos it could not read', async ({ phone }) => {
  await addPhotos(phone, 2);
  const [{ fileName }] = await listPhotos(phone);
  await phone.page.evaluate(
    (path) => window.galpi.services.context.platform.files.remove(path),
    `documents/photos/initial/${fileName}`,
  );
  await openBackupScreen(phone);

  await downloadBackup(phone);

  await expect(phone.page.getByRole('alert')).toContainText('1 photo couldn’t be read');
});

test('a restore shows the backup beside what it will replace', async ({ phone }) => {
  await pickBackup(phone, await exportThenAddEntry(phone));

  await expect(phone.page.getByLabel('Entries: 2 on this phone, 1 in the backup')).toBeVisible();
  await expect(phone.page.getByText('1 entry was written or changed after')).toBeVisible();
});

test('declining the restore keeps the diary', async ({ phone }) => {
  await pickBackup(phone, await exportThenAddEntry(phone));
  await phone.page.getByText('Replace your diary?').waitFor();

  await phone.getButton('Cancel').click();

  await expect(phone.getButton('Export a backup')).toBeVisible();
  expect(await listEntryTexts(phone)).toEqual(['Before', 'After']);
});

test('pressing Replace twice restores once, with no error', async ({ phone }) => {
  await pickBackup(phone, await exportThenAddEntry(phone));

  await phone.getButton('Replace with this backup').evaluate((button) => {
    button.click();
    button.click();
  });

  await expect(phone.page.getByText('Your diary is back')).toBeVisible();
  expect(await listEntryTexts(phone)).toEqual(['Before']);
});

test('a damaged zip changes nothing, and the message names the cause', async ({ phone }) => {
  const zip = await exportThenAddEntry(phone);
  zip.buffer[zip.buffer.indexOf('Before')] ^= 1;

  await pickBackup(phone, zip);

  await expect(phone.page.getByText('“data.json” inside the zip is damaged.')).toBeVisible();
  expect(await listEntryTexts(phone)).toEqual(['Before', 'After']);
});
