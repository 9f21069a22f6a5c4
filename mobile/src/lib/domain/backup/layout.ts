/** Where a backup's files are inside its zip, also after another tool has packed them again. */
import { BackupError } from './problems';

export const DATA_FILE_NAME = 'data.json';

const UNSAFE_PATH_PATTERN = /^\/|^[a-z]:|(^|\/)\.\.(\/|$)/i;

export function getPhotoEntryName(fileName: string): string {
  return `photos/${fileName}`;
}

interface BackupLayout<Entry> {
  dataEntry: Entry;
  /** Throws when the zip lacks the photo. */
  requirePhotoEntry: (fileName: string) => Entry;
}

function indexFilesByPath<Entry extends { name: string }>(entries: Entry[]): Map<string, Entry> {
  const entriesByPath = new Map<string, Entry>();
  for (const entry of entries) {
    // Windows PowerShell separates with backslashes.
    const path = entry.name.replaceAll('\\', '/');
    if (path.endsWith('/')) continue;
    if (UNSAFE_PATH_PATTERN.test(path)) {
      throw new BackupError({ reason: 'unsafeName', fileName: entry.name });
    }
    if (entriesByPath.has(path)) throw new BackupError({ reason: 'corruptDirectory' });
    entriesByPath.set(path, entry);
  }
  return entriesByPath;
}

/** The backup's root is the directory of the zip's only `data.json`. Other files are ignored. */
export function resolveLayout<Entry extends { name: string }>(
  entries: Entry[],
): BackupLayout<Entry> {
  const entriesByPath = indexFilesByPath(entries);
  const [dataFile, ...otherDataFiles] = [...entriesByPath].filter(
    ([path]) => path === DATA_FILE_NAME || path.endsWith(`/${DATA_FILE_NAME}`),
  );
  if (!dataFile) throw new BackupError({ reason: 'notBackup' });
  if (otherDataFiles.length > 0) throw new BackupError({ reason: 'multipleBackups' });

  const [dataPath, dataEntry] = dataFile;
  const rootPrefix = dataPath.slice(0, -DATA_FILE_NAME.length);
  return {
    dataEntry,
    requirePhotoEntry(fileName) {
      const entry = entriesByPath.get(rootPrefix + getPhotoEntryName(fileName));
      if (!entry) throw new BackupError({ reason: 'missingPhoto', fileName });
      return entry;
    },
  };
}
