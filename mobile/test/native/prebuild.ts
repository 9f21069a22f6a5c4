/** Generates a native project in a temporary copy of the app. */
import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, relative } from 'node:path';
import { MOBILE_DIRECTORY, runExpoTool } from './expoCli';

const GENERATED_DIRECTORIES = ['node_modules', 'android', 'ios', 'dist', '.expo'];

export function prebuildProject(platform: 'android' | 'ios') {
  const workspaceDirectory = mkdtempSync(join(tmpdir(), 'galpi-prebuild-'));
  const appDirectory = join(workspaceDirectory, 'mobile');
  cpSync(MOBILE_DIRECTORY, appDirectory, {
    recursive: true,
    filter: (source) => !GENERATED_DIRECTORIES.includes(relative(MOBILE_DIRECTORY, source)),
  });
  for (const path of ['node_modules', '../node_modules']) {
    const target = join(MOBILE_DIRECTORY, path);
    if (existsSync(target)) symlinkSync(target, join(appDirectory, path), 'junction');
  }
  runExpoTool('cli', ['prebuild', '--no-install', '--platform', platform], appDirectory);

  const resolvePath = (path: string) => join(appDirectory, platform, path);
  return {
    resolvePath,
    readText: (path: string) => readFileSync(resolvePath(path), 'utf8'),
    remove: () => rmSync(workspaceDirectory, { recursive: true }),
  };
}

/** The native packages that a build links: Expo's modules, or React Native's. */
export function runAutolinking(
  command: 'resolve' | 'react-native-config',
  platform: string,
): unknown {
  const args = [command, '--platform', platform, '--json'];
  return JSON.parse(runExpoTool('autolinking', args, MOBILE_DIRECTORY));
}
