/**
 * Makes Gradle compile react-native-android-widget from a patched copy of its Java sources, and
 * removes the exported provider through which any app could read a widget's image.
 */
import { cp, readFile, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import {
  AndroidConfig,
  CodeGenerator,
  withAndroidManifest,
  withDangerousMod,
  withPlugins,
  withProjectBuildGradle,
  type ConfigPlugin,
} from 'expo/config-plugins';

const LIBRARY = 'react-native-android-widget';
const PATCHED_DIRECTORY = `patched/${LIBRARY}`;
const PATCHED_FILE = 'com/reactnativeandroidwidget/RNWidget.java';

const REPLACEMENTS: [original: string, replacement: string][] = [
  // The bitmap goes to the launcher inside the RemoteViews, so no file or provider holds it.
  ['Uri bitmapUri = saveBitmapToDisk(widgetId, "light", bitmap);', ''],
  [
    'setImageViewUri(R.id.rn_widget_image_light, bitmapUri)',
    'setImageViewBitmap(R.id.rn_widget_image_light, bitmap)',
  ],
  [
    'setImageViewUri(R.id.rn_widget_image_dark, bitmapUri)',
    'setImageViewBitmap(R.id.rn_widget_image_dark, bitmap)',
  ],
  // With the time as request code, click targets made in one millisecond cancel each other.
  ['(int) System.currentTimeMillis()', '(id + "/" + clickableView.getId()).hashCode()'],
  ['PendingIntent.FLAG_CANCEL_CURRENT', 'PendingIntent.FLAG_UPDATE_CURRENT'],
];

// Runs when the library applies the Android plugin, before it appends its other source directories.
const GRADLE_SNIPPET = `project(':${LIBRARY}') { library ->
  library.pluginManager.withPlugin('com.android.library') {
    library.android.sourceSets.main.java.srcDirs = [library.rootProject.file('${PATCHED_DIRECTORY}')]
  }
}`;

function patchSource(source: string): string {
  for (const [original, replacement] of REPLACEMENTS) {
    const matchCount = source.split(original).length - 1;
    if (matchCount !== 1) {
      throw new Error(
        `Expected 1 match of \`${original}\` in ${LIBRARY}'s ${PATCHED_FILE}, found ${matchCount}. Update REPLACEMENTS for the installed version.`,
      );
    }
    source = source.replace(original, replacement);
  }
  return source;
}

const withPatchedSources: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'android',
    async (mod) => {
      const libraryDirectory = dirname(require.resolve(`${LIBRARY}/package.json`));
      const outputDirectory = join(mod.modRequest.platformProjectRoot, PATCHED_DIRECTORY);
      await cp(join(libraryDirectory, 'android/src/main/java'), outputDirectory, {
        recursive: true,
      });
      const path = join(outputDirectory, PATCHED_FILE);
      await writeFile(path, patchSource(await readFile(path, 'utf8')));
      return mod;
    },
  ]);

const withPatchedSourceSet: ConfigPlugin = (config) =>
  withProjectBuildGradle(config, (mod) => {
    mod.modResults.contents = CodeGenerator.mergeContents({
      src: mod.modResults.contents,
      newSrc: GRADLE_SNIPPET,
      anchor: /apply plugin: "expo-root-project"/,
      offset: 0,
      tag: 'widget-library-patch',
      comment: '//',
    }).contents;
    return mod;
  });

const withoutImageProvider: ConfigPlugin = (config) =>
  withAndroidManifest(config, (mod) => {
    const attributes = {
      'android:name': 'com.reactnativeandroidwidget.RNWidgetImageProvider',
      'android:authorities': '${applicationId}.rnwidget.imageprovider',
      'tools:node': 'remove',
    };
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    // Expo's manifest type has no `provider`, and no other plugin adds one.
    Object.assign(application, { provider: [{ $: attributes }] });
    return mod;
  });

const withWidgetLibraryPatch: ConfigPlugin = (config) =>
  withPlugins(config, [withPatchedSources, withPatchedSourceSet, withoutImageProvider]);

export default withWidgetLibraryPatch;
