import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { Paths } from 'expo-file-system';
import { createNodeFileStore } from '@/test/doubles/files';
import { expoFileStore } from './fileStore';

const nodeDirectory = mkdtempSync(join(tmpdir(), 'galpi-files-'));
afterAll(() => rmSync(nodeDirectory, { recursive: true }));

it("maps the two roots to the system's directories", async () => {
  expect(await expoFileStore.resolveUri('documents/a/b.jpg')).toBe(`${Paths.document.uri}a/b.jpg`);
  expect(await expoFileStore.resolveUri('cache/b.zip')).toBe(`${Paths.cache.uri}b.zip`);
});

describe.each([
  ['the adapter', expoFileStore],
  ['the test double', createNodeFileStore(nodeDirectory)],
])('%s', (_name, files) => {
  const PATH = 'cache/outer/inner/file.bin';

  async function writeChunks(path, ...chunks) {
    const writer = await files.openWriter(path);
    for (const chunk of chunks) await writer.append(Uint8Array.from(chunk));
    await writer.close();
  }

  async function readBytes(path, offset = 0, length = undefined) {
    const reader = await files.openReader(await files.resolveUri(path));
    const bytes = await reader.read(offset, length ?? reader.size);
    await reader.close();
    return [...bytes];
  }

  beforeEach(() => writeChunks(PATH, [1, 2], [3, 4]));
  afterEach(() => files.remove('cache/outer'));

  it('appends chunks in order', async () => {
    expect(await readBytes(PATH)).toEqual([1, 2, 3, 4]);
  });

  it('reads at an offset', async () => {
    expect(await readBytes(PATH, 1, 2)).toEqual([2, 3]);
  });

  it('reads fewer bytes at the end of the file', async () => {
    expect(await readBytes(PATH, 3, 10)).toEqual([4]);
  });

  it('replaces a longer file when writing', async () => {
    await writeChunks(PATH, [9]);

    expect(await readBytes(PATH)).toEqual([9]);
  });

  it('fails to open a missing file', async () => {
    await expect(readBytes('cache/outer/missing.bin')).rejects.toBeDefined();
  });

  it('copies into a directory that does not exist yet', async () => {
    await files.copyFile(await files.resolveUri(PATH), 'cache/outer/new/copy.bin');

    expect(await readBytes('cache/outer/new/copy.bin')).toEqual([1, 2, 3, 4]);
  });

  it('copies over an existing file', async () => {
    await writeChunks('cache/outer/source.bin', [9]);

    await files.copyFile(await files.resolveUri('cache/outer/source.bin'), PATH);

    expect(await readBytes(PATH)).toEqual([9]);
  });

  it.each([
    ['cache/', ['outer']],
    ['cache/outer/inner', ['file.bin']],
    ['cache/missing', []],
    [PATH, []],
  ])('lists %s as %j', async (path, expected) => {
    expect(await files.listDirectory(path)).toEqual(expected);
  });

  it.each([PATH, 'cache/outer'])('removes %s', async (path) => {
    expect(await files.exists(path)).toBe(true);

    await files.remove(path);

    expect(await files.exists(path)).toBe(false);
  });

  it('ignores the removal of a missing path', async () => {
    await expect(files.remove('cache/missing')).resolves.toBeUndefined();
  });
});
