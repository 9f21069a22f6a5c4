/** Adds files to the generated native projects. */
import { cp, mkdir, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { withDangerousMod, type ConfigPlugin } from 'expo/config-plugins';

/** Each `path` of an Android file is relative to this directory. */
const ANDROID_MAIN_DIRECTORY = 'android/app/src/main';

export async function writeProjectFile(path: string, contents: string): Promise<void> {
  await mkdir(dirname(path), { recursive: true });
  await writeFile(path, contents);
}

export const withAndroidFile: ConfigPlugin<{ path: string; contents: string }> = (config, file) =>
  withDangerousMod(config, [
    'android',
    async (mod) => {
      const { projectRoot } = mod.modRequest;
      await writeProjectFile(join(projectRoot, ANDROID_MAIN_DIRECTORY, file.path), file.contents);
      return mod;
    },
  ]);

/** `source` is relative to the project root. */
export const withAndroidCopy: ConfigPlugin<{ path: string; source: string }> = (config, file) =>
  withDangerousMod(config, [
    'android',
    async (mod) => {
      const { projectRoot } = mod.modRequest;
      await cp(
        join(projectRoot, file.source),
        join(projectRoot, ANDROID_MAIN_DIRECTORY, file.path),
      );
      return mod;
    },
  ]);
