/** The file store on a real directory. */
import { existsSync, statSync } from 'node:fs';
import { copyFile, mkdir, open, readdir, rm } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';
import type { FilePath, FileStore } from '@/lib/ports/storage';

export function createNodeFileStore(rootDirectory: string): FileStore {
  const resolvePath = (path: FilePath) => join(rootDirectory, path);

  async function prepareDestination(path: FilePath): Promise<string> {
    await mkdir(dirname(resolvePath(path)), { recursive: true });
    return resolvePath(path);
  }

  return {
    resolveUri: async (path) => pathToFileURL(resolvePath(path)).href,
    exists: async (path) => existsSync(resolvePath(path)),
    async listDirectory(path) {
      const stats = statSync(resolvePath(path), { throwIfNoEntry: false });
      return stats?.isDirectory() ? readdir(resolvePath(path)) : [];
    },
    remove: (path) => rm(resolvePath(path), { recursive: true, force: true }),
    copyFile: async (sourceUri, destination) =>
      copyFile(fileURLToPath(sourceUri), await prepareDestination(destination)),

    async openReader(uri) {
      const handle = await open(fileURLToPath(uri), 'r');
      return {
        size: (await handle.stat()).size,
        async read(offset, length) {
          const { buffer, bytesRead } = await handle.read(
            new Uint8Array(length),
            0,
            length,
            offset,
          );
          return buffer.subarray(0, bytesRead);
        },
        close: () => handle.close(),
      };
    },

    async openWriter(path) {
      const handle = await open(await prepareDestination(path), 'w');
      return { append: (bytes) => handle.appendFile(bytes), close: () => handle.close() };
    },
  };
}
