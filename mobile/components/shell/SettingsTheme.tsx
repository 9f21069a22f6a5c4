/** Applies the chosen tone and typeface to the screens and to the system bars. */
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, type ReactNode } from 'react';
import { Tones } from '@/constants/Tones';
import { ThemeProvider } from '@/contexts/ThemeContext';
import { useLoadedTypeface } from '@/hooks/useLoadedTypeface';
import { useSettings } from '@/hooks/useSettings';

export function SettingsTheme({ children }: { children: ReactNode }) {
  const { paperTone, typeface } = useSettings();
  const loadedTypeface = useLoadedTypeface(typeface);

  // The root view shows through during screen transitions.
  useEffect(() => void setBackgroundColorAsync(Tones[paperTone].paper), [paperTone]);

  return (
    <ThemeProvider paperTone={paperTone} typeface={loadedTypeface}>
      <StatusBar style={paperTone === 'night' ? 'light' : 'dark'} />
      {children}
    </ThemeProvider>
  );
}
