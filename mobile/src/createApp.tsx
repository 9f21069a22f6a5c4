/** Builds the root component on the platform that an entry point hands in. */
import { loadAsync } from 'expo-font';
import type { ComponentType } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { AppRoot } from '@/components/shell';
import { FontFiles } from '@/constants/FontFiles';
import type { Platform } from '@/lib/ports/platform';
import { startServices, type Services } from '@/lib/services';
import { readSettings } from '@/lib/services/settingsService';
import { createI18n } from '@/locales';
import { Routes } from './Routes';

/** Loads the label face and the chosen one. A font that fails must not keep the diary closed. */
async function loadInitialFonts({ settingsStore, logger }: Platform): Promise<void> {
  try {
    const { typeface } = await readSettings(settingsStore);
    await loadAsync({ ...FontFiles.sans, ...FontFiles[typeface] });
  } catch (error) {
    logger.logError('load fonts', error);
  }
}

export function createApp(
  platform: Platform,
  onLaunched?: (services: Services) => void,
): ComponentType {
  const i18n = createI18n(platform.locale.getLanguage());
  // Android can remount the root in a running process, and the services must start only once.
  let currentLaunch: Promise<Services> | null = null;

  async function attemptLaunch(): Promise<Services> {
    try {
      const [services] = await Promise.all([
        startServices(platform, i18n),
        loadInitialFonts(platform),
      ]);
      onLaunched?.(services);
      return services;
    } catch (error) {
      platform.logger.logError('launch', error);
      currentLaunch = null;
      throw error;
    }
  }

  function launchServices(): Promise<Services> {
    currentLaunch ??= attemptLaunch();
    return currentLaunch;
  }

  return function App() {
    return (
      <GestureHandlerRootView>
        <KeyboardProvider>
          <I18nextProvider i18n={i18n}>
            <AppRoot launchServices={launchServices}>
              <Routes />
            </AppRoot>
          </I18nextProvider>
        </KeyboardProvider>
      </GestureHandlerRootView>
    );
  };
}
