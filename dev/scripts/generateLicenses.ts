/**
 * `npx tsx dev/scripts/generateLicenses.ts [export directory]`: writes the licence data that About
 * shows. The libraries are the app's dependencies and every package in the phone bundles' source
 * maps. Without the directory of an `expo export --source-maps`, it runs one.
 */
import { execFileSync } from 'node:child_process';
import { existsSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

interface Manifest {
  name: string;
  license: string;
  author?: string | { name: string };
  dependencies?: Record<string, string>;
}

const ROOT_DIRECTORY = join(__dirname, '..', '..');
const OUTPUT_PATH = join(ROOT_DIRECTORY, 'mobile/components/settings/licenses.json');
const PACKAGE_DIRECTORY_PATTERN = /^\/(.*node_modules\/(?:@[^/]+\/)?[^/]+)\//;
const LICENSE_FILE_PATTERN = /^(licen[cs]e|notice)/i;

/** Packages that are published without the licence file of their monorepo. */
const MONOREPO_LICENSES = [
  { namePattern: /^(@expo\/|expo-)/, path: 'node_modules/expo/LICENSE' },
  { namePattern: /^(@react-native\/|metro-)/, path: 'node_modules/react-native/LICENSE' },
];

const indexesByParagraph = new Map<string, number>();

function readText(path: string): string {
  return readFileSync(join(ROOT_DIRECTORY, path), 'utf8');
}

function readManifest(directory: string): Manifest {
  return JSON.parse(readText(`${directory}/package.json`)) as Manifest;
}

function findDependencyDirectory(name: string): string {
  const unhoistedDirectory = `mobile/node_modules/${name}`;
  const isUnhoisted = existsSync(join(ROOT_DIRECTORY, unhoistedDirectory));
  return isUnhoisted ? unhoistedDirectory : `node_modules/${name}`;
}

function exportBundles(): string {
  const outputDirectory = join(ROOT_DIRECTORY, 'dev/output/bundles');
  const flags = ['-p', 'android', '-p', 'ios', '--source-maps', '--no-bytecode', '--no-minify'];
  execFileSync('npx', ['expo', 'export', ...flags, '--output-dir', outputDirectory], {
    cwd: join(ROOT_DIRECTORY, 'mobile'),
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    stdio: 'inherit',
  });
  return outputDirectory;
}

function listBundledPackageDirectories(exportDirectory: string): string[] {
  return readdirSync(exportDirectory, { recursive: true, encoding: 'utf8' })
    .filter((path) => path.endsWith('.map'))
    .map((path) => readFileSync(join(exportDirectory, path), 'utf8'))
    .flatMap((json) => (JSON.parse(json) as { sources: string[] }).sources)
    .flatMap((source) => PACKAGE_DIRECTORY_PATTERN.exec(source)?.[1] ?? []);
}

function readLicenseText(directory: string): string {
  const fileNames = readdirSync(join(ROOT_DIRECTORY, directory)).filter((fileName) =>
    LICENSE_FILE_PATTERN.test(fileName),
  );
  if (fileNames.length > 0) {
    return fileNames.map((fileName) => readText(`${directory}/${fileName}`)).join('\n\n');
  }
  const { name, license, author = `the authors of ${name}` } = readManifest(directory);
  const monorepoLicense = MONOREPO_LICENSES.find(({ namePattern }) => namePattern.test(name));
  if (monorepoLicense) return readText(monorepoLicense.path);
  const holder = typeof author === 'string' ? author : author.name;
  return `Copyright ${holder}\n\nLicensed under ${license}: https://spdx.org/licenses/${license}`;
}

/** Unwraps hard line breaks and drops rules of dashes, so that the text fits any screen width. */
function splitParagraphs(text: string): string[] {
  return text
    .replace(/^\s*[-=]{3,}\s*$/gm, '\n')
    .split(/\n\s*\n/)
    .map((paragraph) => paragraph.replace(/\s+/g, ' ').trim())
    .filter((paragraph) => paragraph !== '');
}

function internParagraph(paragraph: string): number {
  const index = indexesByParagraph.get(paragraph) ?? indexesByParagraph.size;
  indexesByParagraph.set(paragraph, index);
  return index;
}

function buildCredit(license: string, text: string) {
  return { license, paragraphIndexes: splitParagraphs(text).map(internParagraph) };
}

function buildFontCredit(licensePath: string) {
  return buildCredit('OFL-1.1', readText(`node_modules/${licensePath}`));
}

function buildPackageCredit(directory: string) {
  const { name, license } = readManifest(directory);
  return { name, ...buildCredit(license, readLicenseText(directory)) };
}

function buildLibraryCredits(exportDirectory: string) {
  const dependencyNames = Object.keys(readManifest('mobile').dependencies ?? {});
  const directories = new Set([
    ...dependencyNames.map(findDependencyDirectory),
    ...listBundledPackageDirectories(exportDirectory),
  ]);
  const credits = [...directories].sort().map(buildPackageCredit);
  const creditsByName = new Map(credits.map((credit) => [credit.name, credit]));
  return [...creditsByName.values()].sort((left, right) =>
    left.name.localeCompare(right.name, 'en'),
  );
}

const credits = {
  typefaces: {
    serifA: buildFontCredit('@expo-google-fonts/gowun-batang/LICENSE_FONT'),
    serifB: buildFontCredit('@expo-google-fonts/nanum-myeongjo/LICENSE_FONT'),
    sans: buildFontCredit('pretendard/dist/LICENSE.txt'),
  },
  holidayData: [
    buildPackageCredit('node_modules/@hyunbinseo/holidays-kr'),
    buildPackageCredit('node_modules/korean-lunar-calendar'),
    // Only this package's data ships, not its ISC-licensed code.
    { ...buildPackageCredit('node_modules/date-holidays'), license: 'CC-BY-SA-4.0' },
  ],
  libraries: buildLibraryCredits(process.argv[2] ?? exportBundles()),
};

writeFileSync(
  OUTPUT_PATH,
  JSON.stringify({ ...credits, paragraphs: [...indexesByParagraph.keys()] }),
);
execFileSync('npx', ['prettier', '--write', OUTPUT_PATH], {
  cwd: ROOT_DIRECTORY,
  stdio: 'inherit',
});
