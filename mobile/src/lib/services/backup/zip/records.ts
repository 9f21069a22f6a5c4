/** The fixed-size records of a zip (PKWARE's APPNOTE, section 4.3), with their fields' offsets. */
import { BackupError } from '@/lib/domain/backup/problems';
import type { FileReadHandle } from '@/lib/ports/storage';

interface RecordLayout {
  signature: number;
  length: number;
}

export const LOCAL_HEADER = { signature: 0x04034b50, length: 30, nameLength: 26, extraLength: 28 };

export const CENTRAL_HEADER = {
  signature: 0x02014b50,
  length: 46,
  flags: 8,
  method: 10,
  crc: 16,
  compressedSize: 20,
  size: 24,
  nameLength: 28,
  extraLength: 30,
  commentLength: 32,
  headerOffset: 42,
};

export const END_RECORD = {
  signature: 0x06054b50,
  length: 22,
  entryCount: 10,
  directorySize: 12,
  directoryOffset: 16,
};

export const ZIP64_LOCATOR = { signature: 0x07064b50, length: 20, endRecordOffset: 8 };

export const ZIP64_END_RECORD = {
  signature: 0x06064b50,
  length: 56,
  entryCount: 32,
  directorySize: 40,
  directoryOffset: 48,
};

export function getUint16(view: DataView, offset: number): number {
  return view.getUint16(offset, true);
}

export function getUint32(view: DataView, offset: number): number {
  return view.getUint32(offset, true);
}

export function getUint64(view: DataView, offset: number): number {
  return getUint32(view, offset) + getUint32(view, offset + 4) * 2 ** 32;
}

export function hasRecord(view: DataView, offset: number, layout: RecordLayout): boolean {
  const isInBounds = offset >= 0 && offset + layout.length <= view.byteLength;
  return isInBounds && getUint32(view, offset) === layout.signature;
}

export function assertStructure(isValid: boolean): asserts isValid {
  if (!isValid) throw new BackupError({ reason: 'corruptDirectory' });
}

export function sliceView(view: DataView, offset: number, length: number): DataView {
  assertStructure(offset + length <= view.byteLength);
  return new DataView(view.buffer, view.byteOffset + offset, length);
}

export async function readView(
  file: FileReadHandle,
  offset: number,
  length: number,
): Promise<DataView> {
  assertStructure(offset + length <= file.size);
  const bytes = await file.read(offset, length);
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
}

export async function readRecord(
  file: FileReadHandle,
  offset: number,
  layout: RecordLayout,
): Promise<DataView> {
  const view = await readView(file, offset, layout.length);
  assertStructure(hasRecord(view, 0, layout));
  return view;
}
