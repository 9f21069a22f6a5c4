import {
  createPartnerRoom,
  deleteAllData,
  downloadBackup,
  openBackupScreen,
  openDeleteAllDialog,
} from './support/backup';
import { expect, test } from './support/fixtures';

const MARKER = 'marzipan';

/** The localStorage keys and the files, SQLite's included, that contain `MARKER`. */
function findTraces(phone) {
  return phone.page.evaluate(async (marker) => {
    const traces = Object.keys(localStorage).filter((key) => localStorage[key].includes(marker));
    const directories = [await navigator.storage.getDirectory()];
    for (const directory of directories) {
      for await (const handle of directory.values()) {
        if (handle.kind === 'directory') directories.push(handle);
        else if ((await (await handle.getFile()).text()).includes(marker))
          traces.push(directory.name);
      }
    }
    return traces;
  }, MARKER);
}

async function confirmWhileOffline(phone) {
  await phone.addEntries([{ startMin: 900 }]);
  await createPartnerRoom(phone, 'Book club');
  await phone.page.evaluate(() => window.galpi.setNetworkConnected(false));
  await openDeleteAllDialog(phone);
  await phone.getButton('Delete everything').click();
  await phone.page.getByText('A room couldn’t be reached').waitFor();
}

test("delete-all leaves none of the owner's words in any file or store", async ({ phone }) => {
  await phone.submitLine(`${MARKER} at 3pm`);
  await createPartnerRoom(phone, MARKER);
  await openBackupScreen(phone);
  await downloadBackup(phone);
  await phone.getButton('Back').click();
  expect(await findTraces(phone)).toEqual(
    expect.arrayContaining(['expo-sqlite', 'backup-export', 'galpi-dev.system']),
  );

  await deleteAllData(phone);

  expect(await findTraces(phone)).toEqual([]);
});

test('delete-all clears a line that was typed but not saved', async ({ phone }) => {
  await phone.getLineInput().fill(MARKER);

  await deleteAllData(phone);

  await expect(phone.getLineInput()).toHaveValue('');
});

test('an entry written after delete-all survives a restart', async ({ phone }) => {
  await phone.addEntries([{ text: 'Before' }]);
  await deleteAllData(phone);

  await phone.submitLine('Groceries');
  await phone.page.getByRole('listitem').waitFor();
  await phone.openApp();

  expect(await phone.listEntries()).toMatchObject([{ text: 'Groceries' }]);
});

test('Cancel deletes nothing', async ({ phone }) => {
  await phone.addEntries([{}]);
  await openDeleteAllDialog(phone);

  await phone.getButton('Cancel').click();

  await expect(phone.page.getByRole('dialog')).toBeHidden();
  expect(await phone.listEntries()).toHaveLength(1);
});

test('an unreachable room is named, with how long its copy stays', async ({ phone }) => {
  await confirmWhileOffline(phone);

  await expect(phone.page.getByRole('dialog')).toContainText(/“Book club”.*up to 35 days/);
  expect(await phone.listEntries()).toHaveLength(1);
});

test('Retry deletes once the room can be reached', async ({ phone }) => {
  await confirmWhileOffline(phone);
  await phone.page.evaluate(() => window.galpi.setNetworkConnected(true));

  await phone.getButton('Retry').click();

  await expect.poll(() => phone.listEntries()).toEqual([]);
});

test('"Delete anyway" deletes without a network', async ({ phone }) => {
  await confirmWhileOffline(phone);

  await phone.getButton('Delete anyway').click();

  await expect.poll(() => phone.listEntries()).toEqual([]);
});
