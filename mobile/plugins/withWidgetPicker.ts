/** Localises what each system's widget picker shows: names, descriptions and previews. */
import { join } from 'node:path';
import {
  AndroidConfig,
  IOSConfig,
  withPlugins,
  withStringsXml,
  withXcodeProject,
  type ConfigPlugin,
} from 'expo/config-plugins';
import { WIDGET_NAMES } from '@/widgets/names';
import { NATIVE_LOCALES } from './nativeLocales';
import { withAndroidCopy, writeProjectFile } from './projectFiles';

/** The extension target that expo-widgets creates. */
const WIDGET_TARGET = 'ExpoWidgetsTarget';

/** The members in use of the `xcode` package's project, which has no types. */
interface XcodeProject {
  findTargetKey(name: string): string;
  addBuildPhase(files: string[], type: string, comment: string, targetUuid: string): void;
  buildPhase(comment: string, targetUuid: string): string | undefined;
}

/** `locales` writes only the translations; a phone in a third language reads these. */
const withAndroidDefaultStrings: ConfigPlugin = (config) =>
  withStringsXml(config, (mod) => {
    const items = Object.entries(NATIVE_LOCALES.en.android).map(([name, value]) =>
      AndroidConfig.Resources.buildResourceItem({ name, value }),
    );
    mod.modResults = AndroidConfig.Strings.setStringItem(items, mod.modResults);
    return mod;
  });

/** The widget library copies only the default previews, which are the English ones. */
const withKoreanPreviews: ConfigPlugin = (config) => {
  for (const name of WIDGET_NAMES) {
    config = withAndroidCopy(config, {
      source: `assets/widget-previews/ko/${name}.png`,
      path: `res/drawable-ko/${name.toLowerCase()}_preview.png`,
    });
  }
  return config;
};

/** WidgetKit uses the English text as the key into the extension's own `Localizable.strings`. */
function buildStringsFile(strings: typeof NATIVE_LOCALES.en.android): string {
  return (['widget_month_label', 'widget_month_summary'] as const)
    .map((name) => `"${NATIVE_LOCALES.en.android[name]}" = "${strings[name]}";\n`)
    .join('');
}

const withIosExtensionStrings: ConfigPlugin = (config) =>
  withXcodeProject(config, async (mod) => {
    const project = mod.modResults as XcodeProject;
    const targetUuid = project.findTargetKey(WIDGET_TARGET);
    if (!project.buildPhase('Resources', targetUuid)) {
      project.addBuildPhase([], 'PBXResourcesBuildPhase', 'Resources', targetUuid);
    }
    for (const [language, { android: strings }] of Object.entries(NATIVE_LOCALES)) {
      const filepath = `${language}.lproj/Localizable.strings`;
      const groupName = `${WIDGET_TARGET}/${language}.lproj`;
      await writeProjectFile(
        join(mod.modRequest.platformProjectRoot, WIDGET_TARGET, filepath),
        buildStringsFile(strings),
      );
      IOSConfig.XcodeUtils.ensureGroupRecursively(project, groupName);
      IOSConfig.XcodeUtils.addResourceFileToGroup({
        project,
        filepath,
        groupName,
        targetUuid,
        isBuildFile: true,
      });
    }
    return mod;
  });

const withWidgetPicker: ConfigPlugin = (config) =>
  withPlugins(config, [withAndroidDefaultStrings, withKoreanPreviews, withIosExtensionStrings]);

export default withWidgetPicker;
