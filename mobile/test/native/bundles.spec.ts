/** The release bundles that `expo export` makes, read through their source maps. */
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { CLI_TIMEOUT_MS, MOBILE_DIRECTORY, runExpoTool } from './expoCli';

// Hermes ships no compiler for Linux on Arm.
const BYTECODE_ARGS =
  process.platform === 'linux' && process.arch !== 'x64' ? ['--no-bytecode'] : [];

let outputDirectory;
let fileMetadata;

const readJson = (path) => JSON.parse(readFileSync(join(outputDirectory, path), 'utf8'));

/** Paths from the repository's root, such as `/mobile/index.ts`. */
const listSources = (platform) => readJson(`${fileMetadata[platform].bundle}.map`).sources;

beforeAll(() => {
  outputDirectory = mkdtempSync(join(tmpdir(), 'galpi-export-'));
  const args = [
    '-p',
    'android',
    '-p',
    'ios',
    '--source-maps',
    '--max-workers',
    '2',
    ...BYTECODE_ARGS,
  ];
  runExpoTool('cli', ['export', ...args, '--output-dir', outputDirectory], MOBILE_DIRECTORY);
  ({ fileMetadata } = readJson('metadata.json'));
}, CLI_TIMEOUT_MS);

afterAll(() => rmSync(outputDirectory, { recursive: true, force: true }));

describe.each([
  { platform: 'android', widgetHost: 'androidHost.tsx', otherLibrary: 'expo-widgets' },
  { platform: 'ios', widgetHost: 'iosHost.ts', otherLibrary: 'react-native-android-widget' },
])('the $platform bundle', ({ platform, widgetHost, otherLibrary }) => {
  test('holds the app on its real adapters', () => {
    expect(listSources(platform)).toEqual(
      expect.arrayContaining([
        '/mobile/index.ts',
        '/mobile/app/_layout.tsx',
        '/mobile/src/lib/platform/notificationScheduler.ts',
        `/mobile/src/lib/platform/widgets/${widgetHost}`,
      ]),
    );
  });

  test('holds nothing from dev/ or test/', () => {
    const ownSources = listSources(platform).filter((path) => !path.includes('/node_modules/'));

    expect(
      ownSources.filter((path) => /\/(dev|test|backend|plugins)\/|\.spec\./.test(path)),
    ).toEqual([]);
  });

  test(`holds nothing of ${otherLibrary}`, () => {
    expect(listSources(platform).filter((path) => path.includes(`/${otherLibrary}/`))).toEqual([]);
  });
});

test('the Android bundle does not repeat the fonts that the native project embeds', () => {
  expect(listSources('android').filter((path) => /gowun|nanum|pretendard/.test(path))).toEqual([]);
});
