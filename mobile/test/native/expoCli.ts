/** Runs Expo's command-line tools offline, whatever the user and the state of their home directory. */
import { execFileSync } from 'node:child_process';
import { mkdirSync } from 'node:fs';
import { devNull, tmpdir } from 'node:os';
import { join } from 'node:path';

export const MOBILE_DIRECTORY = join(__dirname, '../..');

/** A cold export of both platforms takes minutes on a loaded machine. */
export const CLI_TIMEOUT_MS = 20 * 60_000;

/** Metro's cache persists here. It is per user, because one user cannot write to another's. */
const CACHE_DIRECTORY = join(tmpdir(), `galpi-expo-${process.getuid?.() ?? 'user'}`);

/** `tool` is one of the `bin` files of the `expo` package. Returns its standard output. */
export function runExpoTool(tool: 'cli' | 'autolinking', args: string[], cwd: string): string {
  mkdirSync(CACHE_DIRECTORY, { recursive: true });
  return execFileSync(process.execPath, [require.resolve(`expo/bin/${tool}`), ...args], {
    cwd,
    encoding: 'utf8',
    stdio: 'pipe',
    timeout: CLI_TIMEOUT_MS,
    env: {
      PATH: process.env.PATH,
      HOME: CACHE_DIRECTORY,
      TMPDIR: CACHE_DIRECTORY,
      // The default is inside the checkout, which may be read-only.
      LOG_EVENTS: devNull,
      NODE_ENV: 'production',
      CI: '1',
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_UNSTABLE_HEADLESS: '1',
    },
  });
}
