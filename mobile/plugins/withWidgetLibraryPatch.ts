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
const JAVA_PACKAGE_DIRECTORY = 'com/reactnativeandroidwidget';

interface Replacement {
  fileName: string;
  original: string;
  replacement: string;
  expectedCount?: number;
}

const REPLACEMENTS: Replacement[] = [
  // The bitmap goes to the launcher inside the RemoteViews, so no file or provider holds it.
  {
    fileName: 'RNWidget.java',
    original: 'Uri bitmapUri = saveBitmapToDisk(widgetId, "light", bitmap);',
    replacement: '',
  },
  ...['light', 'dark'].map((mode) => ({
    fileName: 'RNWidget.java',
    original: `setImageViewUri(R.id.rn_widget_image_${mode}, bitmapUri)`,
    replacement: `setImageViewBitmap(R.id.rn_widget_image_${mode}, bitmap)`,
  })),
  // With the time as request code, click targets made in one millisecond cancel each other.
  {
    fileName: 'RNWidget.java',
    original: '(int) System.currentTimeMillis()',
    replacement: '(id + "/" + clickableView.getId()).hashCode()',
  },
  {
    fileName: 'RNWidget.java',
    original: 'PendingIntent.FLAG_CANCEL_CURRENT',
    replacement: 'PendingIntent.FLAG_UPDATE_CURRENT',
  },
  // A phone's launcher is in portrait, also when a redraw happens behind an app in landscape.
  {
    fileName: 'RNWidgetUtil.java',
    original: '== ORIENTATION_PORTRAIT;',
    replacement:
      '== ORIENTATION_PORTRAIT || context.getResources().getConfiguration().smallestScreenWidthDp < 600;',
    expectedCount: 2,
  },
];

// Runs when the library applies the Android plugin, before it appends its other source directories.
const GRADLE_SNIPPET = `project(':${LIBRARY}') { library ->
  library.pluginManager.withPlugin('com.android.library') {
    library.android.sourceSets.main.java.srcDirs = [library.rootProject.file('${PATCHED_DIRECTORY}')]
  }
}`;

async function applyReplacement(
  sourceDirectory: string,
  { fileName, original, replacement, expectedCount = 1 }: Replacement,
): Promise<void> {
  const path = join(sourceDirectory, JAVA_PACKAGE_DIRECTORY, fileName);
  const source = await readFile(path, 'utf8');
  const matchCount = source.split(original).length - 1;
  if (matchCount !== expectedCount) {
    throw new Error(
      `Expected ${expectedCount} of \`${original}\` in ${LIBRARY}'s ${fileName}, found ${matchCount}. Update REPLACEMENTS for the installed version.`,
    );
  }
  await writeFile(path, source.replaceAll(original, replacement));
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
      for (const replacement of REPLACEMENTS) await applyReplacement(outputDirectory, replacement);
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
