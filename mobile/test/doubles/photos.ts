/** A scripted picker, and an encoder that copies bytes between real files. */
import { randomUUID } from 'node:crypto';
import { readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';
import { ImageDecodeError, type PhotoPorts, type PickedPhoto } from '@/lib/ports/photos';

/** A file in the phone's photo library. Empty `content` cannot be decoded. */
interface LibraryFile {
  name: string | null;
  content: string | Uint8Array;
}

interface PhotoDoubles extends PhotoPorts {
  /** What the next `pickPhotos` call returns. */
  nextSelection: LibraryFile[];
  /** What the next `takePendingPhotos` call returns. */
  pendingSelection: LibraryFile[];
  /** The temporary files that have not been deleted. */
  temporaryUris: Set<string>;
}

export function createPhotoDoubles(): PhotoDoubles {
  async function writeTemporaryFile(content: LibraryFile['content']): Promise<string> {
    const path = join(tmpdir(), `galpi-photo-${randomUUID()}`);
    await writeFile(path, content);
    const uri = pathToFileURL(path).href;
    doubles.temporaryUris.add(uri);
    return uri;
  }

  function copySelection(files: LibraryFile[]): Promise<PickedPhoto[]> {
    return Promise.all(
      files.map(async ({ name, content }) => ({
        name,
        pixelCount: 1,
        uri: await writeTemporaryFile(content),
      })),
    );
  }

  const doubles: PhotoDoubles = {
    nextSelection: [],
    pendingSelection: [],
    temporaryUris: new Set(),
    pickPhotos: () => copySelection(doubles.nextSelection.splice(0)),
    takePendingPhotos: () => copySelection(doubles.pendingSelection.splice(0)),

    async encodeJpeg(sourceUri) {
      const content = await readFile(fileURLToPath(sourceUri));
      if (content.length === 0) throw new ImageDecodeError('The file is empty');
      return writeTemporaryFile(content);
    },

    async deleteTemporaryFile(uri) {
      await rm(fileURLToPath(uri));
      doubles.temporaryUris.delete(uri);
    },
  };
  return doubles;
}
