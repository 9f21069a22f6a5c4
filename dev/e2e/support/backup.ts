/** The owner's steps on the backup screen and in the delete-all dialog. */
import { readFile } from 'node:fs/promises';
import type { Phone } from './Phone';

interface ZipFile {
  name: string;
  buffer: Buffer;
}

export async function openBackupScreen(phone: Phone): Promise<void> {
  await phone.openTab('settings');
  await phone.page.getByRole('button', { name: phone.t('backup.row.value') }).click();
  await phone.page.getByText(phone.t('backup.kinds.retrospectives'), { exact: true }).waitFor();
}

/** Presses Export, and returns the file that the browser downloads. */
export async function downloadBackup(phone: Phone): Promise<ZipFile> {
  const downloadEvent = phone.page.waitForEvent('download');
  await phone.getButton(phone.t('backup.export.start')).click();
  const download = await downloadEvent;
  return { name: download.suggestedFilename(), buffer: await readFile(await download.path()) };
}

export async function pickBackup(
  phone: Phone,
  file: ZipFile,
  buttonName: string = phone.t('backup.import.start'),
): Promise<void> {
  const fileChooser = phone.page.waitForEvent('filechooser');
  await phone.getButton(buttonName).click();
  await (await fileChooser).setFiles({ ...file, mimeType: 'application/zip' });
}

export async function openDeleteAllDialog(phone: Phone): Promise<void> {
  await phone.openTab('settings');
  await phone.getButton(phone.t('backup.deleteAll.row')).click();
}

export async function deleteAllData(phone: Phone): Promise<void> {
  await openDeleteAllDialog(phone);
  await phone.getButton(phone.t('backup.deleteAll.confirm')).click();
  await phone.page.getByRole('heading', { name: phone.t('entries.firstRun.title') }).waitFor();
}

export async function createPartnerRoom({ page }: Phone, roomName: string): Promise<void> {
  await page.evaluate(async (name) => {
    const { rooms } = window.galpi.services;
    await rooms.confirmSharing(await rooms.createRoom({ kind: 'partner', name, label: 'Mina' }));
    await rooms.waitUntilIdle();
  }, roomName);
}

/** Holds the next export before its third photo, until the returned function is called. */
export async function suspendExport({ page }: Phone): Promise<() => Promise<void>> {
  const gate = await page.evaluateHandle(() => Promise.withResolvers<void>());
  await gate.evaluate(({ promise }) => {
    const { files } = window.galpi.services.context.platform;
    const openReader = files.openReader.bind(files);
    let openCount = 0;
    files.openReader = async (uri) => {
      openCount += 1;
      if (openCount > 2) await promise;
      return openReader(uri);
    };
  });
  return () =>
    gate.evaluate(({ resolve }) => {
      resolve();
      return window.galpi.services.backup.waitUntilIdle();
    });
}
