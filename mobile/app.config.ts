/** The native configuration, from which `expo prebuild` writes the Android and iOS projects. */
import 'tsx/cjs';
import type { ExpoConfig } from 'expo/config';
import { version } from './package.json';
import { ANDROID_PERMISSIONS, BLOCKED_ANDROID_PERMISSIONS } from './plugins/androidPermissions';
import { NATIVE_LOCALES } from './plugins/nativeLocales';
import { ANDROID_WIDGETS, IOS_WIDGETS } from './plugins/widgetDefinitions';
import { Tones } from './src/constants/Tones';

const APP_ID = 'app.galpi.diary';
/** Raise it for each upload to a store. */
const BUILD_NUMBER = 1;

const { cream, night } = Tones;
const englishStrings = NATIVE_LOCALES.en.ios;

/** The files of `FontFiles.ts`; see `FontFiles.android.ts`. */
const ANDROID_FONTS = [
  '@expo-google-fonts/gowun-batang/400Regular/GowunBatang_400Regular.ttf',
  '@expo-google-fonts/gowun-batang/700Bold/GowunBatang_700Bold.ttf',
  '@expo-google-fonts/nanum-myeongjo/400Regular/NanumMyeongjo_400Regular.ttf',
  '@expo-google-fonts/nanum-myeongjo/700Bold/NanumMyeongjo_700Bold.ttf',
  'pretendard/dist/public/static/Pretendard-Regular.otf',
  'pretendard/dist/public/static/Pretendard-Medium.otf',
  'pretendard/dist/public/static/Pretendard-SemiBold.otf',
];

const config: ExpoConfig = {
  name: englishStrings.CFBundleDisplayName,
  slug: 'galpi',
  version,
  scheme: 'galpi',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  backgroundColor: cream.paper,
  primaryColor: cream.accent,
  icon: './assets/icon.png',
  locales: NATIVE_LOCALES,
  ios: {
    bundleIdentifier: APP_ID,
    buildNumber: String(BUILD_NUMBER),
    icon: {
      light: './assets/icon.png',
      dark: './assets/icon-dark.png',
      tinted: './assets/icon-tinted.png',
    },
  },
  android: {
    package: APP_ID,
    versionCode: BUILD_NUMBER,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon-monochrome.png',
      backgroundColor: cream.paper,
    },
    permissions: ANDROID_PERMISSIONS,
    blockedPermissions: BLOCKED_ANDROID_PERMISSIONS,
  },
  // Edits to a file run in reverse order, so the local plugins see what the libraries wrote.
  plugins: [
    './plugins/withMinimalPermissions',
    './plugins/withDataExtractionRules',
    './plugins/withToneThemes',
    './plugins/withLatestIntent',
    './plugins/withWidgetLibraryPatch',
    './plugins/withWidgetRefresh',
    './plugins/withWidgetPicker',
    ['expo-router', { sitemap: false }],
    ['expo-dev-client', { addGeneratedScheme: false }],
    ['expo-font', { android: { fonts: ANDROID_FONTS } }],
    ['expo-localization', { supportedLocales: Object.keys(NATIVE_LOCALES), supportsRTL: false }],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: cream.accent }],
    ['expo-secure-store', { configureAndroidBackup: false, faceIDPermission: false }],
    [
      'expo-camera',
      {
        cameraPermission: englishStrings.NSCameraUsageDescription,
        microphonePermission: false,
        recordAudioAndroid: false,
      },
    ],
    [
      'expo-image-picker',
      {
        photosPermission: englishStrings.NSPhotoLibraryUsageDescription,
        microphonePermission: false,
      },
    ],
    [
      'expo-splash-screen',
      {
        image: './assets/splash.png',
        imageWidth: 64,
        backgroundColor: cream.paper,
        ios: { dark: { image: './assets/splash-night.png', backgroundColor: night.paper } },
      },
    ],
    ['react-native-android-widget', { widgets: ANDROID_WIDGETS }],
    [
      'expo-widgets',
      {
        bundleIdentifier: `${APP_ID}.widgets`,
        groupIdentifier: `group.${APP_ID}`,
        widgets: IOS_WIDGETS,
      },
    ],
  ],
};

export default config;
