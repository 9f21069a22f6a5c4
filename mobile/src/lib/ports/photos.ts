/** The system's photo picker and JPEG encoder. */

export interface PickedPhoto {
  /** A temporary copy, in the original's format and with its metadata. */
  uri: string;
  /** The original's file name, when the system reveals it. */
  name: string | null;
  pixelCount: number;
}

export interface JpegOptions {
  /** The limit for the longer edge, in pixels. A smaller image is not enlarged. */
  maxEdge: number;
  /** From 0 to 1. */
  quality: number;
  /** When known, it lets the encoder avoid decoding a very large source at full size. */
  sourcePixelCount?: number;
}

export class ImageDecodeError extends Error {
  override name = 'ImageDecodeError';

  constructor(cause: unknown) {
    super('The file at sourceUri cannot be decoded as an image', { cause });
  }
}

export interface PhotoPorts {
  /** Resolves to an empty list when the picker is cancelled. */
  pickPhotos(maxCount: number): Promise<PickedPhoto[]>;
  /** Returns, once, the photos that were picked while Android had destroyed the app's activity. */
  takePendingPhotos(): Promise<PickedPhoto[]>;
  /**
   * Writes an upright JPEG with no metadata to a temporary file and returns its URI.
   * Rejects with `ImageDecodeError` when `sourceUri` is not a readable image.
   */
  encodeJpeg(sourceUri: string, options: JpegOptions): Promise<string>;
  /** Deletes a file that one of the other methods returned. */
  deleteTemporaryFile(uri: string): Promise<void>;
}
