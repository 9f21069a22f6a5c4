/** Reads an uploaded envelope and checks its unencrypted header. */
import { BadRequestException, PayloadTooLargeException } from '@nestjs/common';
import type { Request } from 'express';
import getRawBody, { type RawBodyError } from 'raw-body';

export const ENVELOPE_CONTENT_TYPE = 'application/octet-stream';

const VERSION = 1;
const SEQUENCE_OFFSET = 1;
const KIB = 1024;
const SIZES_KIB = [4, 8, 16, 32, 64, 128];
const MAX_SIZE_KIB = Math.max(...SIZES_KIB);

export type Envelope = {
  sequence: number;
  /** The whole envelope, header included. */
  ciphertext: Buffer;
};

function parseEnvelope(bytes: Buffer): Envelope {
  if (!SIZES_KIB.includes(bytes.length / KIB)) {
    throw new BadRequestException(`The envelope size must be one of ${SIZES_KIB.join(', ')} KiB`);
  }
  if (bytes[0] !== VERSION) {
    throw new BadRequestException(`The envelope version must be ${VERSION}`);
  }
  const sequence = Number(bytes.readBigUInt64BE(SEQUENCE_OFFSET));
  if (!Number.isSafeInteger(sequence)) {
    throw new BadRequestException('The sequence number must be below 2^53');
  }
  return { sequence, ciphertext: bytes };
}

function throwBodyError(error: RawBodyError): never {
  throw error.type === 'entity.too.large'
    ? new PayloadTooLargeException(`The envelope must be at most ${MAX_SIZE_KIB} KiB`)
    : new BadRequestException('The request body is incomplete');
}

export async function readEnvelope(request: Request): Promise<Envelope> {
  if (!request.is(ENVELOPE_CONTENT_TYPE)) {
    throw new BadRequestException(`A body of Content-Type ${ENVELOPE_CONTENT_TYPE} is required`);
  }
  if ((request.headers['content-encoding'] ?? 'identity').toLowerCase() !== 'identity') {
    throw new BadRequestException('Content-Encoding is not supported');
  }
  // `express.raw()` would wait for the end of an oversized body before refusing it.
  const options = { length: request.headers['content-length'], limit: MAX_SIZE_KIB * KIB };
  return parseEnvelope(await getRawBody(request, options).catch(throwBodyError));
}
