import { Zip, ZipPassThrough } from 'fflate';
import { listZipEntries } from './directory';
import { extractEntry } from './extract';
import { createZipWriter } from './writer';

const skipCheckpoint = async () => {};

/** A file that is the concatenation of `chunks`. One chunk may occur many times. */
function createVirtualFile(chunks) {
  return {
    size: chunks.reduce((size, chunk) => size + chunk.length, 0),
    async read(offset, length) {
      const parts = [];
      let start = offset;
      for (const chunk of chunks) {
        if (start + length > 0) parts.push(chunk.subarray(Math.max(start, 0), start + length));
        start -= chunk.length;
      }
      return Buffer.concat(parts.filter((part) => part.length > 0));
    },
  };
}

it('extracts a file that starts past 4 GiB', async () => {
  const chunks = [];
  const zip = new Zip((_error, chunk) => chunks.push(chunk));
  // Added as a raw stream, which spares the test a checksum over 5 GiB.
  const padding = { filename: 'padding', compression: 0, crc: 0, size: 5 * 2 ** 30 };
  const mebibyte = new Uint8Array(2 ** 20);
  zip.add(padding);
  for (let size = 0; size < padding.size; size += mebibyte.length)
    padding.ondata(null, mebibyte, false);
  padding.ondata(null, new Uint8Array(), true);
  const lastFile = new ZipPassThrough('last.txt');
  zip.add(lastFile);
  lastFile.push(Buffer.from('past the limit'), true);
  zip.end();
  const file = createVirtualFile(chunks);

  const [, entry] = await listZipEntries(file, skipCheckpoint);
  const extractedChunks = [];
  await extractEntry(file, entry, skipCheckpoint, (chunk) => void extractedChunks.push(chunk));

  expect(Buffer.concat(extractedChunks).toString()).toBe('past the limit');
});

it('writes and lists more than 65,535 files', async () => {
  const chunks = [];
  const writer = createZipWriter(
    { append: async (chunk) => chunks.push(chunk) },
    0,
    skipCheckpoint,
  );
  for (let index = 0; index < 65_536; index += 1)
    await writer.addFile(`${index}`, new Uint8Array());
  await writer.finish();

  expect(await listZipEntries(createVirtualFile(chunks), skipCheckpoint)).toHaveLength(65_536);
});
