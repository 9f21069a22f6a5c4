/** The app's private files on expo-file-system. */
import { Directory, File, FileMode, Paths } from 'expo-file-system';
import type { FilePath, FileStore } from '@/lib/ports/storage';

function resolveSegments(path: FilePath): [Directory, ...string[]] {
  const [rootName, ...segments] = path.split('/');
  return [rootName === 'cache' ? Paths.cache : Paths.document, ...segments];
}

function resolveFile(path: FilePath): File {
  return new File(...resolveSegments(path));
}

function resolveDirectory(path: FilePath): Directory {
  return new Directory(...resolveSegments(path));
}

/** A `File` does not report a directory as existing, nor a `Directory` a file. */
function findExisting(path: FilePath): File | Directory | undefined {
  return [resolveDirectory(path), resolveFile(path)].find((candidate) => candidate.exists);
}

export const expoFileStore: FileStore = {
  resolveUri: async (path) => resolveFile(path).uri,
  exists: async (path) => findExisting(path) !== undefined,
  remove: async (path) => findExisting(path)?.delete(),

  async listDirectory(path) {
    const directory = resolveDirectory(path);
    return directory.exists ? directory.list().map((child) => child.name) : [];
  },

  async copyFile(sourceUri, destination) {
    const file = resolveFile(destination);
    file.parentDirectory.create({ intermediates: true, idempotent: true });
    await new File(sourceUri).copy(file, { overwrite: true });
  },

  async openReader(uri) {
    const file = new File(uri);
    const handle = file.open(FileMode.ReadOnly);
    return {
      size: file.size,
      async read(offset, length) {
        handle.offset = offset;
        return handle.readBytes(length);
      },
      close: async () => handle.close(),
    };
  },

  async openWriter(path) {
    const file = resolveFile(path);
    file.create({ intermediates: true, overwrite: true });
    const handle = file.open(FileMode.WriteOnly);
    return { append: async (bytes) => handle.writeBytes(bytes), close: async () => handle.close() };
  },
};
