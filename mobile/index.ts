/** The phone's entry point: builds the real platform and hands it to the app. */
import { registerRootComponent } from 'expo';
import * as SplashScreen from 'expo-splash-screen';
import { MOTION_DURATION_MS } from '@/constants/Layout';
import { createApp } from '@/createApp';
import { createPhonePlatform } from '@/lib/platform';
import { createAppearanceReconciler } from '@/lib/platform/systemAppearance';

void SplashScreen.preventAutoHideAsync();
SplashScreen.setOptions({ fade: true, duration: MOTION_DURATION_MS });

registerRootComponent(
  createApp(createPhonePlatform(), ({ context }) => createAppearanceReconciler(context).start()),
);
