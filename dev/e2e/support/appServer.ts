/** Builds the dev entry's production bundle and serves it, unless `GALPI_APP_URL` names a running one. */
import { execSync } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { join } from 'node:path';
import sirv from 'sirv';

const DEV_DIRECTORY = join(__dirname, '../..');

export async function startAppServer(): Promise<{ url: string; stop: () => void }> {
  const runningAppUrl = process.env.GALPI_APP_URL;
  if (runningAppUrl) return { url: runningAppUrl, stop: () => {} };

  execSync('npm run -s build', { cwd: DEV_DIRECTORY });
  const server = createServer(
    sirv(join(DEV_DIRECTORY, 'dist'), { single: true, etag: true }),
  ).listen(0, '127.0.0.1');
  await once(server, 'listening');
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    stop: () => server.close(),
  };
}
