/** The file store's stand-in, on the browser's origin-private file system. */
import type { FilePath, FileStore } from '@/lib/ports/storage';

function splitPath(path: FilePath): { parentPath: string; name: string } {
  const separatorIndex = path.lastIndexOf('/');
  return { parentPath: path.slice(0, separatorIndex), name: path.slice(separatorIndex + 1) };
}

async function openDirectory(path: string, create = false): Promise<FileSystemDirectoryHandle> {
  let directory = await navigator.storage.getDirectory();
  for (const name of path.split('/').filter(Boolean)) {
    directory = await directory.getDirectoryHandle(name, { create });
  }
  return directory;
}

async function openFile(path: FilePath, create = false): Promise<FileSystemFileHandle> {
  const { parentPath, name } = splitPath(path);
  return (await openDirectory(parentPath, create)).getFileHandle(name, { create });
}

async function fetchBlob(uri: string): Promise<Blob> {
  return (await fetch(uri)).blob();
}

/** Resolves to undefined when the path does not exist or is of the other kind. */
async function ignoreMissing<Result>(operation: Promise<Result>): Promise<Result | undefined> {
  try {
    return await operation;
  } catch (error) {
    const isMissing =
      error instanceof DOMException && ['NotFoundError', 'TypeMismatchError'].includes(error.name);
    if (isMissing) return undefined;
    throw error;
  }
}

const objectUrlsByVersion = new Map<string, string>();

/** As on the phone, an unchanged file keeps its URI, so an image view does not reload it. */
function getObjectUrl(path: FilePath, file: File): string {
  const version = `${path}:${file.lastModified}:${file.size}`;
  const url = objectUrlsByVersion.get(version) ?? URL.createObjectURL(file);
  objectUrlsByVersion.set(version, url);
  return url;
}

export const fileStoreStandIn: FileStore = {
  async resolveUri(path) {
    // As on the phone, a missing file still has a URI, and reading it fails.
    const handle = await ignoreMissing(openFile(path));
    return handle ? getObjectUrl(path, await handle.getFile()) : `blob:${location.origin}/missing`;
  },

  async exists(path) {
    return Boolean(
      (await ignoreMissing(openFile(path))) ?? (await ignoreMissing(openDirectory(path))),
    );
  },

  async listDirectory(path) {
    const directory = await ignoreMissing(openDirectory(path));
    return directory ? Array.fromAsync(directory.keys()) : [];
  },

  async remove(path) {
    const { parentPath, name } = splitPath(path);
    const parent = await ignoreMissing(openDirectory(parentPath));
    if (parent) await ignoreMissing(parent.removeEntry(name, { recursive: true }));
  },

  async copyFile(sourceUri, destination) {
    const blob = await fetchBlob(sourceUri);
    await blob.stream().pipeTo(await (await openFile(destination, true)).createWritable());
  },

  async openReader(uri) {
    const blob = await fetchBlob(uri);
    return {
      size: blob.size,
      read: async (offset, length) =>
        new Uint8Array(await blob.slice(offset, offset + length).arrayBuffer()),
      close: async () => {},
    };
  },

  async openWriter(path) {
    const stream = await (await openFile(path, true)).createWritable();
    return { append: (bytes) => stream.write(new Uint8Array(bytes)), close: () => stream.close() };
  },
};
