/** The iOS project that `expo prebuild` writes. */
import plist from '@expo/plist';
import { CLI_TIMEOUT_MS } from './expoCli';
import { prebuildProject, runAutolinking } from './prebuild';

const APP_GROUP = 'group.app.galpi.diary';

let project;
let infoPlist;

const readPlist = (path) => plist.parse(project.readText(path));

beforeAll(() => {
  project = prebuildProject('ios');
  infoPlist = readPlist('Galpi/Info.plist');
}, CLI_TIMEOUT_MS);

afterAll(() => project.remove());

describe('backup', () => {
  test('the subscriber that excludes the data directories is linked', () => {
    const { modules } = runAutolinking('resolve', 'apple');

    expect(modules.flatMap((module) => module.appDelegateSubscribers)).toContain(
      'BackupExclusionSubscriber',
    );
  });

  test('the subscriber can find the app group', () => {
    expect(infoPlist.ExpoWidgetsAppGroupIdentifier).toBe(APP_GROUP);
  });
});

describe('permissions', () => {
  test.each(['Galpi', 'ExpoWidgetsTarget'])(
    'the only entitlement of %s is the app group',
    (target) => {
      expect(readPlist(`${target}/${target}.entitlements`)).toEqual({
        'com.apple.security.application-groups': [APP_GROUP],
      });
    },
  );

  test('usage strings cover the camera, photos and the dev client only', () => {
    expect(Object.keys(infoPlist).filter((key) => key.endsWith('UsageDescription'))).toEqual([
      'NSCameraUsageDescription',
      'NSLocalNetworkUsageDescription',
      'NSPhotoLibraryUsageDescription',
    ]);
  });

  test('a build phase removes the usage string of the dev client from a release', () => {
    expect(project.readText('Galpi.xcodeproj/project.pbxproj')).toContain(
      'Delete :NSLocalNetworkUsageDescription',
    );
  });

  test.each(['UIBackgroundModes', 'NSSupportsLiveActivities', 'UIFileSharingEnabled'])(
    '%s is absent',
    (key) => {
      expect(infoPlist).not.toHaveProperty(key);
    },
  );
});

test.each(['CFBundleDisplayName', 'NSCameraUsageDescription', 'NSPhotoLibraryUsageDescription'])(
  '%s is translated into Korean',
  (key) => {
    expect(project.readText('Galpi/Supporting/ko.lproj/InfoPlist.strings')).toMatch(
      new RegExp(`${key} = "[가-힣]`),
    );
  },
);

describe('the widget', () => {
  test('is offered in three sizes', () => {
    expect(project.readText('ExpoWidgetsTarget/MonthWidget.swift')).toContain(
      '.supportedFamilies([.systemSmall, .systemMedium, .systemLarge])',
    );
  });

  test.each(['configurationDisplayName', 'description'])(
    'has its %s translated into Korean',
    (modifier) => {
      const source = project.readText('ExpoWidgetsTarget/MonthWidget.swift');
      const [, key] = source.match(new RegExp(`\\.${modifier}\\((".+")\\)`));

      expect(project.readText('ExpoWidgetsTarget/ko.lproj/Localizable.strings')).toContain(
        `${key} = "오늘`,
      );
    },
  );
});
