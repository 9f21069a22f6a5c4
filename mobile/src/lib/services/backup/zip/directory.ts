/**
 * Reads a zip's central directory, Zip64 included. fflate has no reader for this: `unzipSync` needs
 * the whole zip in memory, and `Unzip` ends a stored file at the first `50 4B 07 08` in its content.
 */
import {
  assertCountWithin,
  assertSizeWithin,
  MAX_ZIP_DIRECTORY_BYTES,
  MAX_ZIP_ENTRIES,
} from '@/lib/domain/backup/limits';
import { BackupError } from '@/lib/domain/backup/problems';
import type { FileReadHandle } from '@/lib/ports/storage';
import type { Checkpoint } from '@/lib/services/backup/checkpoint';
import {
  assertStructure,
  CENTRAL_HEADER,
  END_RECORD,
  getUint16,
  getUint32,
  getUint64,
  hasRecord,
  LOCAL_HEADER,
  readRecord,
  readView,
  sliceView,
  ZIP64_END_RECORD,
  ZIP64_LOCATOR,
} from './records';

export interface ZipEntry {
  name: string;
  isEncrypted: boolean;
  method: number;
  crc: number;
  size: number;
  compressedSize: number;
  headerOffset: number;
}

interface DirectoryLocation {
  entryCount: number;
  size: number;
  offset: number;
}

const MAX_COMMENT_BYTES = 0xffff;
const MAX_TAIL_BYTES = ZIP64_LOCATOR.length + END_RECORD.length + MAX_COMMENT_BYTES;
const ENCRYPTED_FLAG = 1;
const EXTRA_HEADER_BYTES = 4;
const ZIP64_EXTRA_ID = 1;
const ZIP64_SENTINEL = 0xffffffff;
const ZIP64_VALUE_BYTES = 8;

async function locateDirectory(file: FileReadHandle): Promise<DirectoryLocation> {
  const tailLength = Math.min(file.size, MAX_TAIL_BYTES);
  const tail = await readView(file, file.size - tailLength, tailLength);
  let endOffset = tailLength - END_RECORD.length;
  while (endOffset >= 0 && !hasRecord(tail, endOffset, END_RECORD)) endOffset -= 1;
  if (endOffset < 0) {
    const head = await readView(file, 0, Math.min(file.size, LOCAL_HEADER.length));
    const isTruncated = file.size === 0 || hasRecord(head, 0, LOCAL_HEADER);
    throw new BackupError({ reason: isTruncated ? 'truncated' : 'notZip' });
  }

  const locatorOffset = endOffset - ZIP64_LOCATOR.length;
  if (!hasRecord(tail, locatorOffset, ZIP64_LOCATOR)) {
    return {
      entryCount: getUint16(tail, endOffset + END_RECORD.entryCount),
      size: getUint32(tail, endOffset + END_RECORD.directorySize),
      offset: getUint32(tail, endOffset + END_RECORD.directoryOffset),
    };
  }
  const recordOffset = getUint64(tail, locatorOffset + ZIP64_LOCATOR.endRecordOffset);
  const record = await readRecord(file, recordOffset, ZIP64_END_RECORD);
  return {
    entryCount: getUint64(record, ZIP64_END_RECORD.entryCount),
    size: getUint64(record, ZIP64_END_RECORD.directorySize),
    offset: getUint64(record, ZIP64_END_RECORD.directoryOffset),
  };
}

function findZip64Extra(extras: DataView): DataView | null {
  let offset = 0;
  while (offset + EXTRA_HEADER_BYTES <= extras.byteLength) {
    const id = getUint16(extras, offset);
    const length = getUint16(extras, offset + 2);
    if (id === ZIP64_EXTRA_ID) return sliceView(extras, offset + EXTRA_HEADER_BYTES, length);
    offset += EXTRA_HEADER_BYTES + length;
  }
  return null;
}

/** `extra` holds a 64-bit value for each field of `entry` that is the sentinel, in this order. */
function applyZip64Extra(entry: ZipEntry, extra: DataView): void {
  let offset = 0;
  for (const field of ['size', 'compressedSize', 'headerOffset'] as const) {
    if (entry[field] !== ZIP64_SENTINEL) continue;
    entry[field] = getUint64(sliceView(extra, offset, ZIP64_VALUE_BYTES), 0);
    offset += ZIP64_VALUE_BYTES;
  }
}

function parseEntry(directory: DataView, offset: number): { entry: ZipEntry; nextOffset: number } {
  assertStructure(hasRecord(directory, offset, CENTRAL_HEADER));
  const header = sliceView(directory, offset, CENTRAL_HEADER.length);
  const nameOffset = offset + CENTRAL_HEADER.length;
  const name = sliceView(directory, nameOffset, getUint16(header, CENTRAL_HEADER.nameLength));
  const extrasOffset = nameOffset + name.byteLength;
  const extras = sliceView(directory, extrasOffset, getUint16(header, CENTRAL_HEADER.extraLength));

  const entry: ZipEntry = {
    name: new TextDecoder().decode(name),
    isEncrypted: (getUint16(header, CENTRAL_HEADER.flags) & ENCRYPTED_FLAG) !== 0,
    method: getUint16(header, CENTRAL_HEADER.method),
    crc: getUint32(header, CENTRAL_HEADER.crc),
    size: getUint32(header, CENTRAL_HEADER.size),
    compressedSize: getUint32(header, CENTRAL_HEADER.compressedSize),
    headerOffset: getUint32(header, CENTRAL_HEADER.headerOffset),
  };
  const zip64Extra = findZip64Extra(extras);
  if (zip64Extra) applyZip64Extra(entry, zip64Extra);

  const commentLength = getUint16(header, CENTRAL_HEADER.commentLength);
  return { entry, nextOffset: extrasOffset + extras.byteLength + commentLength };
}

export async function listZipEntries(
  file: FileReadHandle,
  checkpoint: Checkpoint,
): Promise<ZipEntry[]> {
  const location = await locateDirectory(file);
  assertStructure(location.offset + location.size <= file.size);
  assertCountWithin(location.entryCount, MAX_ZIP_ENTRIES);
  assertSizeWithin(location.size, MAX_ZIP_DIRECTORY_BYTES);

  const directory = await readView(file, location.offset, location.size);
  const entries: ZipEntry[] = [];
  let offset = 0;
  while (entries.length < location.entryCount) {
    const { entry, nextOffset } = parseEntry(directory, offset);
    entries.push(entry);
    offset = nextOffset;
    await checkpoint();
  }
  assertStructure(offset === location.size);
  return entries;
}
