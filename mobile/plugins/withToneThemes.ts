/** Android themes in the paper tones: a splash theme for each, and the accent of system dialogs. */
import {
  AndroidConfig,
  withAndroidColors,
  withAndroidColorsNight,
  withAndroidStyles,
  type ConfigPlugin,
} from 'expo/config-plugins';
import { RIBBON_PATH } from '@/constants/Ribbon';
import { Tones, type ToneColors } from '@/constants/Tones';
import { withAndroidFile } from './projectFiles';

const { Colors, Styles } = AndroidConfig;

/** The style that expo-splash-screen writes. */
const SPLASH_THEME = 'Theme.App.SplashScreen';

/** The ribbon, 64 dp tall, in the middle of the 288 dp square of a splash icon. */
function buildSplashIcon(color: string): string {
  return `<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="288dp" android:height="288dp"
    android:viewportWidth="72" android:viewportHeight="72">
  <group android:translateX="31" android:translateY="28">
    <path android:pathData="${RIBBON_PATH}" android:fillColor="${color}" />
  </group>
</vector>
`;
}

/** `modules/splash-theme` selects one of these at run time. */
const withSplashTheme: ConfigPlugin<[string, ToneColors]> = (config, [tone, colors]) => {
  const parent = { name: `${SPLASH_THEME}.${tone}`, parent: SPLASH_THEME };
  const items = {
    windowSplashScreenBackground: colors.paper,
    windowSplashScreenAnimatedIcon: `@drawable/splash_icon_${tone}`,
  };
  config = withAndroidFile(config, {
    path: `res/drawable/splash_icon_${tone}.xml`,
    contents: buildSplashIcon(colors.accent),
  });
  return withAndroidStyles(config, (mod) => {
    for (const [name, value] of Object.entries(items)) {
      mod.modResults = Styles.assignStylesValue(mod.modResults, { add: true, parent, name, value });
    }
    return mod;
  });
};

/** Without it, the date picker and the text handles are AppCompat's teal. */
const withAccentColor: ConfigPlugin = (config) => {
  const name = 'colorAccent';
  config = withAndroidColors(config, (mod) => {
    mod.modResults = Colors.assignColorValue(mod.modResults, { name, value: Tones.cream.accent });
    return mod;
  });
  config = withAndroidColorsNight(config, (mod) => {
    mod.modResults = Colors.assignColorValue(mod.modResults, { name, value: Tones.night.accent });
    return mod;
  });
  return withAndroidStyles(config, (mod) => {
    mod.modResults = Styles.assignStylesValue(mod.modResults, {
      add: true,
      parent: Styles.getAppThemeGroup(),
      name,
      value: `@color/${name}`,
    });
    return mod;
  });
};

const withToneThemes: ConfigPlugin = (config) => {
  for (const tone of Object.entries(Tones)) config = withSplashTheme(config, tone);
  return withAccentColor(config);
};

export default withToneThemes;
