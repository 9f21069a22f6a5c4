/** Upload bodies over HTTP: content type, envelope header, and size. */
import fc from 'fast-check';
import { gzipSync } from 'node:zlib';
import { createEnvelope, createMember, KIB, MIB } from '../../test/members';
import { fetchEnvelope, getRoom, putBlob } from '../../test/relayClient';
import { startRelayInstance, startRelayProcess } from '../../test/relayProcess';
import { openUpload, uploadBeforeReading } from '../../test/streamingUpload';

let relay;
let member;
beforeAll(async () => {
  relay = await startRelayProcess();
});
beforeEach(() => {
  member = createMember();
});
afterAll(() => relay.stop());

describe('a malformed upload', () => {
  it.each([
    ['an empty body', Buffer.alloc(0)],
    ['only the version byte', Buffer.from([1])],
    ['one byte under 4 KiB', createEnvelope(1, 4 * KIB - 1)],
    ['one byte over 4 KiB', createEnvelope(1, 4 * KIB + 1)],
    ['2 KiB', createEnvelope(1, 2 * KIB)],
    ['12 KiB', createEnvelope(1, 12 * KIB)],
    ['version 0', createEnvelope().fill(0, 0, 1)],
    ['version 2', createEnvelope().fill(2, 0, 1)],
    ['sequence 2^53', createEnvelope(2n ** 53n)],
    ['sequence 2^64 - 1', createEnvelope(2n ** 64n - 1n)],
  ])('gets 400 for %s and stores nothing', async (_name, body) => {
    await putBlob(relay, member, body).expect(400);
    await getRoom(relay, member.roomId).expect(404);
  });

  it.each(['application/json', 'text/plain', 'multipart/form-data', '*/*', ';;=', ''])(
    'gets 400 for Content-Type "%s"',
    async (contentType) => {
      const upload = openUpload(relay, member, { 'Content-Type': contentType });
      upload.request.end(createEnvelope());
      expect(await upload.status).toBe(400);
    },
  );

  it('gets 400 for a compressed body', async () => {
    await putBlob(relay, member, gzipSync(createEnvelope()))
      .set('Content-Encoding', 'gzip')
      .expect(400, /Content-Encoding/);
  });

  it('gets 400 for a Content-Length that is not a number', async () => {
    expect(await openUpload(relay, member, { 'Content-Length': '4k' }).status).toBe(400);
  });

  it('gets 400 for arbitrary bytes', async () => {
    await fc.assert(
      fc.asyncProperty(fc.uint8Array({ maxLength: 4 * KIB - 1, size: 'max' }), async (bytes) => {
        await putBlob(relay, member, Buffer.from(bytes)).expect(400);
      }),
      { seed: 20270108, numRuns: 50 },
    );
  });

  it('stores nothing when the client disconnects after a prefix of a valid size', async () => {
    const upload = openUpload(relay, member, { 'Content-Length': 8 * KIB });
    upload.request.write(createEnvelope(9), () => upload.request.destroy());
    await expect(upload.status).rejects.toThrow('socket hang up');
    await putBlob(relay, member, createEnvelope(1)).expect(204);
  });
});

describe('a valid upload', () => {
  it('may be chunked', async () => {
    const envelope = createEnvelope();
    const upload = openUpload(relay, member);
    upload.request.write(envelope.subarray(0, 5));
    upload.request.end(envelope.subarray(5));
    expect(await upload.status).toBe(204);
    expect(await fetchEnvelope(relay, member)).toEqual(envelope);
  });

  it('may have parameters and any letter case in its Content-Type', async () => {
    await putBlob(relay, member)
      .set('Content-Type', 'Application/Octet-Stream; charset=utf-8')
      .expect(204);
  });
});

describe('an oversized upload', () => {
  it('gets 413 at one byte over 128 KiB', async () => {
    await putBlob(relay, member, createEnvelope(1, 128 * KIB + 1)).expect(413);
  });

  it('gets 413 from its Content-Length, before the body is sent', async () => {
    const upload = openUpload(relay, member, { 'Content-Length': 1024 * MIB });
    expect(await upload.status).toBe(413);
    upload.request.destroy();
  });

  it('gets 413 when chunked, before the body has ended', async () => {
    const upload = openUpload(relay, member);
    upload.request.write(createEnvelope(1, 128 * KIB + 1));
    expect(await upload.status).toBe(413);
    upload.request.destroy();
  });

  it('gets 413, not a connection reset, in a client that reads only after sending', async () => {
    const response = await uploadBeforeReading(relay, member, 32);
    expect(response).toMatch(/^HTTP\/1.1 413 /);
  });

  it('is not held in memory', async () => {
    const instance = await startRelayInstance(relay.databaseUrl, {
      NODE_OPTIONS: `--require "${require.resolve('../../test/reportPeakMemory')}"`,
    });
    const response = await uploadBeforeReading(instance, member, 512).finally(instance.terminate);

    expect(response).toMatch(/^HTTP\/1.1 413 /);
    const [, peakBytes] = /Peak memory: (\d+)/.exec(instance.getOutput());
    expect(Number(peakBytes)).toBeLessThan(384 * MIB);
  });
});
