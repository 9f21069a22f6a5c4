/** Streams one file out of a zip, and verifies its size and CRC-32. */
import { buf as updateCrc } from 'crc-32';
import { Inflate } from 'fflate';
import { BackupError } from '@/lib/domain/backup/problems';
import type { FileReadHandle } from '@/lib/ports/storage';
import type { Checkpoint } from '@/lib/services/backup/checkpoint';
import type { ZipEntry } from './directory';
import { assertStructure, getUint16, LOCAL_HEADER, readRecord } from './records';

const STORED_METHOD = 0;
const DEFLATE_METHOD = 8;

/** Deflate expands by up to 1,032 times, so this also bounds the memory of one decoded chunk. */
const CHUNK_BYTES = 64 * 1024;

type ChunkDecoder = (chunk: Uint8Array, isLast: boolean) => Uint8Array[];

function createCorruptFileError(entry: ZipEntry, cause?: unknown): BackupError {
  return new BackupError({ reason: 'corruptFile', fileName: entry.name }, { cause });
}

function createDecoder(entry: ZipEntry): ChunkDecoder {
  if (entry.isEncrypted) throw new BackupError({ reason: 'encrypted' });
  if (entry.method === STORED_METHOD) return (chunk) => [chunk];
  if (entry.method !== DEFLATE_METHOD) throw new BackupError({ reason: 'unsupportedCompression' });

  const inflatedChunks: Uint8Array[] = [];
  const inflate = new Inflate((chunk) => inflatedChunks.push(chunk));
  return (chunk, isLast) => {
    try {
      inflate.push(chunk, isLast);
    } catch (error) {
      throw createCorruptFileError(entry, error);
    }
    return inflatedChunks.splice(0);
  };
}

async function findContentOffset(file: FileReadHandle, entry: ZipEntry): Promise<number> {
  const header = await readRecord(file, entry.headerOffset, LOCAL_HEADER);
  const nameLength = getUint16(header, LOCAL_HEADER.nameLength);
  const extraLength = getUint16(header, LOCAL_HEADER.extraLength);
  return entry.headerOffset + LOCAL_HEADER.length + nameLength + extraLength;
}

/** The chunks given to `onChunk` are unverified until the returned promise resolves. */
export async function extractEntry(
  file: FileReadHandle,
  entry: ZipEntry,
  checkpoint: Checkpoint,
  onChunk: (chunk: Uint8Array) => Promise<void> | void,
): Promise<void> {
  const decodeChunk = createDecoder(entry);
  const startOffset = await findContentOffset(file, entry);
  const endOffset = startOffset + entry.compressedSize;
  assertStructure(endOffset <= file.size);

  let size = 0;
  let crc = 0;
  for (let offset = startOffset; offset < endOffset; offset += CHUNK_BYTES) {
    const length = Math.min(CHUNK_BYTES, endOffset - offset);
    const isLast = offset + length === endOffset;
    for (const chunk of decodeChunk(await file.read(offset, length), isLast)) {
      size += chunk.length;
      if (size > entry.size) throw createCorruptFileError(entry);
      crc = updateCrc(chunk, crc);
      await onChunk(chunk);
    }
    await checkpoint();
  }
  const unsignedCrc = crc >>> 0;
  if (size !== entry.size || unsignedCrc !== entry.crc) throw createCorruptFileError(entry);
}
