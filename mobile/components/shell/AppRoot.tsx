/** Launches the services behind the splash screen, then shows the routes or why it could not. */
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect, useState, type ReactNode } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { FailureScreen } from '@/components/feedback';
import { ServicesProvider } from '@/contexts/ServicesContext';
import { ThemeProvider } from '@/contexts/ThemeContext';
import type { Services } from '@/lib/services';
import { DEFAULT_SETTINGS } from '@/schemas/settings';
import { SettingsTheme } from './SettingsTheme';

interface AppRootProps {
  launchServices: () => Promise<Services>;
  children: ReactNode;
}

type LaunchResult = { services: Services } | { error: unknown };

export function AppRoot({ launchServices, children }: AppRootProps) {
  const [result, setResult] = useState<LaunchResult | null>(null);

  useEffect(() => {
    if (result) {
      hideSplashScreen();
      return;
    }
    launchServices().then(
      (services) => setResult({ services }),
      (error: unknown) => setResult({ error }),
    );
  }, [result, launchServices]);

  if (!result) return null;
  if ('error' in result) {
    return (
      <SafeAreaProvider>
        <ThemeProvider paperTone={DEFAULT_SETTINGS.paperTone} typeface="sans">
          <FailureScreen error={result.error} onRetry={() => setResult(null)} />
        </ThemeProvider>
      </SafeAreaProvider>
    );
  }
  return (
    <ServicesProvider services={result.services}>
      <SettingsTheme>{children}</SettingsTheme>
    </ServicesProvider>
  );
}
