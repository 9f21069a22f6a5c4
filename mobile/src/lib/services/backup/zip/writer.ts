/** Streams uncompressed files into a zip. Photos are compressed already. */
import { Zip, ZipPassThrough } from 'fflate';
import type { FileWriteHandle } from '@/lib/ports/storage';
import type { Checkpoint } from '@/lib/services/backup/checkpoint';

const CHUNK_BYTES = 256 * 1024;

// fflate throws for a date outside these years, and a phone's clock can be anywhere.
const MIN_MODIFIED_AT = Date.UTC(1980, 0, 2);
const MAX_MODIFIED_AT = Date.UTC(2099, 11, 30);

export interface ZipWriter {
  addFile(name: string, content: Uint8Array): Promise<void>;
  /** Writes the central directory. */
  finish(): Promise<void>;
}

export function createZipWriter(
  output: FileWriteHandle,
  modifiedAt: number,
  checkpoint: Checkpoint,
): ZipWriter {
  const pendingChunks: Uint8Array[] = [];
  const zip = new Zip((error, chunk) => {
    if (error) throw error;
    pendingChunks.push(chunk);
  });

  async function flushChunks(): Promise<void> {
    for (const chunk of pendingChunks.splice(0)) await output.append(chunk);
    await checkpoint();
  }

  return {
    async addFile(name, content) {
      const entry = new ZipPassThrough(name);
      entry.mtime = Math.min(Math.max(modifiedAt, MIN_MODIFIED_AT), MAX_MODIFIED_AT);
      zip.add(entry);
      let offset = 0;
      do {
        const endOffset = offset + CHUNK_BYTES;
        entry.push(content.subarray(offset, endOffset), endOffset >= content.length);
        await flushChunks();
        offset = endOffset;
      } while (offset < content.length);
    },

    async finish() {
      zip.end();
      await flushChunks();
    },
  };
}
