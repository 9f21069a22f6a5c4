import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { createBackupPorts } from '.';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-image', () => ({
  Image: { clearMemoryCache: jest.fn(), clearDiskCache: jest.fn() },
}));
jest.mock('expo-keep-awake');
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const ports = createBackupPorts();

afterEach(() => jest.restoreAllMocks());

describe('pickZip', () => {
  const pickedFile = new File(Paths.document, 'picked.zip');

  async function pickAndCopy(reportedSize = 7) {
    pickedFile.write('content');
    const asset = { uri: pickedFile.uri, name: 'backup.zip', size: reportedSize };
    getDocumentAsync.mockResolvedValue({ canceled: false, assets: [asset] });
    await (await ports.pickZip()).copyTo('cache/import/copy.zip');
  }

  it('resolves to null when the picker is closed', async () => {
    getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

    expect(await ports.pickZip()).toBeNull();
  });

  it("copies the file itself, not on the picker's main thread", async () => {
    await pickAndCopy();

    expect(new File(Paths.cache, 'import/copy.zip').textSync()).toBe('content');
    expect(getDocumentAsync.mock.lastCall).toMatchObject([{ copyToCacheDirectory: false }]);
  });

  it("deletes iOS's temporary copy", async () => {
    jest.replaceProperty(Platform, 'OS', 'ios');

    await pickAndCopy();

    expect(pickedFile.exists).toBe(false);
  });

  it("keeps the owner's original on Android", async () => {
    jest.replaceProperty(Platform, 'OS', 'android');

    await pickAndCopy();

    expect(pickedFile.exists).toBe(true);
  });

  it('fails when the copy is shorter than the reported size', async () => {
    await expect(pickAndCopy(5000)).rejects.toThrow('Copied 7 of 5000 bytes');
  });
});

it('shares a file URI as a zip', async () => {
  await ports.shareZip('cache/export/backup.zip');

  expect(shareAsync).toHaveBeenCalledWith(`${Paths.cache.uri}export/backup.zip`, {
    mimeType: 'application/zip',
    UTI: 'public.zip-archive',
  });
});

it('releases the wake lock that it acquired', async () => {
  await ports.setKeepAwake(true);
  await ports.setKeepAwake(false);

  expect(activateKeepAwakeAsync.mock.calls).toEqual([['backup']]);
  expect(deactivateKeepAwake.mock.calls).toEqual([['backup']]);
});

it('clears both image caches', async () => {
  await ports.clearImageCaches();

  expect(Image.clearMemoryCache).toHaveBeenCalled();
  expect(Image.clearDiskCache).toHaveBeenCalled();
});
