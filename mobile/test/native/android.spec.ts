/** The Android project that `expo prebuild` writes, with the manifests that its libraries merge in. */
import { existsSync, readdirSync } from 'node:fs';
import { join, parse } from 'node:path';
import { AndroidConfig, XML } from 'expo/config-plugins';
import { Tones } from '@/constants/Tones';
import { FontFamilies } from '@/constants/Type';
import { WIDGET_NAMES } from '@/widgets/names';
import { CLI_TIMEOUT_MS } from './expoCli';
import { prebuildProject, runAutolinking } from './prebuild';

const PATCHED_SOURCE =
  'patched/react-native-android-widget/com/reactnativeandroidwidget/RNWidget.java';

let project;
let expoModules;
let manifests;
let application;

const readXml = (path) => XML.readXMLAsync({ path: project.resolvePath(`app/src/main/${path}`) });
const getName = (element) => element.$['android:name'];
const findByName = (elements, name) => elements.find((element) => getName(element) === name);

async function readStrings(directory) {
  const { resources } = await readXml(`res/${directory}/strings.xml`);
  return AndroidConfig.Resources.getResourceItemsAsObject(resources.string);
}

/** A name with a leading dot is relative to the package of its manifest. */
function qualifyName(element, manifest) {
  const name = getName(element).replace(/^\./, `${manifest.$.package ?? ''}.`);
  return { $: { ...element.$, 'android:name': name } };
}

/** The elements of all manifests, without those that the app's manifest removes. */
function mergeElements(selectElements) {
  const elements = manifests.flatMap((manifest) =>
    (selectElements(manifest) ?? []).map((element) => qualifyName(element, manifest)),
  );
  const removedNames = elements.filter(({ $ }) => $['tools:node'] === 'remove').map(getName);
  return elements.filter((element) => !removedNames.includes(getName(element)));
}

beforeAll(async () => {
  project = prebuildProject('android');
  expoModules = runAutolinking('resolve', 'android').modules;
  const { dependencies } = runAutolinking('react-native-config', 'android');
  const libraryPaths = [
    ...expoModules.flatMap((module) => module.projects),
    ...Object.values(dependencies).map((dependency) => dependency.platforms.android),
  ].map(({ sourceDir }) => join(sourceDir, 'src/main/AndroidManifest.xml'));
  const documents = await Promise.all([
    readXml('AndroidManifest.xml'),
    ...libraryPaths.filter(existsSync).map((path) => XML.readXMLAsync({ path })),
  ]);
  manifests = documents.map((document) => document.manifest);
  [application] = manifests[0].application;
}, CLI_TIMEOUT_MS);

afterAll(() => project.remove());

describe('backup', () => {
  test('is off in the manifest', () => {
    expect(application.$).toMatchObject({
      'android:allowBackup': 'false',
      'android:fullBackupContent': 'false',
      'android:dataExtractionRules': '@xml/data_extraction_rules',
    });
  });

  test.each(['cloud-backup', 'device-transfer'])(
    '%s excludes every storage domain',
    async (mode) => {
      const [rules] = (await readXml('res/xml/data_extraction_rules.xml'))['data-extraction-rules'][
        mode
      ];

      expect(rules.include).toBeUndefined();
      for (const domain of ['root', 'file', 'database', 'sharedpref', 'external']) {
        expect(rules.exclude).toContainEqual({ $: { domain, path: '.' } });
      }
    },
  );
});

describe('permissions', () => {
  test('are only those in use', () => {
    const names = mergeElements((manifest) => manifest['uses-permission']).map(getName);

    expect([...new Set(names)].sort()).toEqual([
      'android.permission.ACCESS_NETWORK_STATE',
      'android.permission.CAMERA',
      'android.permission.INTERNET',
      'android.permission.POST_NOTIFICATIONS',
      'android.permission.RECEIVE_BOOT_COMPLETED',
      'android.permission.SCHEDULE_EXACT_ALARM',
      'android.permission.USE_EXACT_ALARM',
      'android.permission.VIBRATE',
    ]);
  });

  test('limit SCHEDULE_EXACT_ALARM to API level 32', () => {
    const permission = findByName(
      manifests[0]['uses-permission'],
      'android.permission.SCHEDULE_EXACT_ALARM',
    );

    expect(permission.$['android:maxSdkVersion']).toBe('32');
  });
});

test('other apps can reach no component except the main activity', () => {
  const components = ['activity', 'provider', 'receiver', 'service'].flatMap((tag) =>
    mergeElements((manifest) => manifest.application?.[0][tag]),
  );

  expect(components.filter(({ $ }) => $['android:exported'] === 'true').map(getName)).toEqual([
    '.MainActivity',
  ]);
});

test('the QR scanner has no telemetry backend', () => {
  const service = application.service.find((element) =>
    getName(element).endsWith('TransportBackendDiscovery'),
  );

  expect(service.$['tools:node']).toBe('remove');
});

describe('widgets', () => {
  test.each(WIDGET_NAMES)('%s is registered, with a periodic update', async (name) => {
    const receiver = findByName(application.receiver, `.widget.${name}`);
    const resource = receiver['meta-data'][0].$['android:resource'];

    const info = await readXml(`res/${resource.slice(1)}.xml`);

    expect(info['appwidget-provider'].$['android:updatePeriodMillis']).toBe('1800000');
  });

  test.each(WIDGET_NAMES)('%s has a label in English and in Korean', async (name) => {
    const key = findByName(application.receiver, `.widget.${name}`).$['android:label'].replace(
      '@string/',
      '',
    );

    expect((await readStrings('values'))[key]).toContain('Today');
    expect((await readStrings('values-b+ko'))[key]).toContain('오늘');
  });

  test('the midnight receiver is declared, scheduled and names every widget', () => {
    const source = project.readText(
      'app/src/main/java/app/galpi/widgets/WidgetRefreshReceiver.java',
    );

    expect(application.receiver.map(getName)).toContain('app.galpi.widgets.WidgetRefreshReceiver');
    expect(project.readText('app/src/main/java/app/galpi/diary/MainApplication.kt')).toContain(
      'scheduleMidnightAlarm(this)',
    );
    for (const name of WIDGET_NAMES) expect(source).toContain(`"${name}"`);
  });

  test('Gradle compiles the patched copy of the library', () => {
    expect(project.readText('build.gradle')).toContain(
      "file('patched/react-native-android-widget')",
    );
  });

  test('the image reaches the launcher as a bitmap, not as a file', () => {
    const source = project.readText(PATCHED_SOURCE);

    expect(source).toContain('setImageViewBitmap(R.id.rn_widget_image_light, bitmap)');
    expect(source).not.toContain('bitmapUri');
  });

  test('click targets do not take their identity from the clock', () => {
    expect(project.readText(PATCHED_SOURCE)).not.toContain('currentTimeMillis');
  });

  test('their links open the app', () => {
    const filters = findByName(application.activity, '.MainActivity')['intent-filter'];

    expect(filters.flatMap((filter) => filter.data ?? [])).toEqual([
      { $: { 'android:scheme': 'galpi' } },
    ]);
  });
});

describe('identity', () => {
  test('the name follows the language', async () => {
    expect((await readStrings('values')).app_name).toBe('Galpi');
    expect((await readStrings('values-b+ko')).app_name).toContain('갈피');
  });

  test('each font family is embedded under its own name', () => {
    const fileNames = readdirSync(project.resolvePath('app/src/main/assets/fonts'));

    expect(fileNames.map((fileName) => parse(fileName).name).sort()).toEqual(
      Object.values(FontFamilies).flatMap(Object.values).sort(),
    );
  });

  test.each(Object.keys(Tones))('%s has a splash theme on its paper', async (tone) => {
    const styles = await readXml('res/values/styles.xml');

    const items = AndroidConfig.Styles.getStylesGroupAsObject(styles, {
      name: `Theme.App.SplashScreen.${tone}`,
    });

    expect(items.windowSplashScreenBackground).toBe(Tones[tone].paper);
  });

  test('the module that selects the splash theme is linked', () => {
    expect(expoModules.map((module) => module.packageName)).toContain('splash-theme');
  });
});

test('the activity stores a link that arrives after process death', () => {
  const source = project.readText('app/src/main/java/app/galpi/diary/MainActivity.kt');

  expect(source).toMatch(/class MainActivity[^}]+override fun onNewIntent[^}]+setIntent\(intent\)/);
});
