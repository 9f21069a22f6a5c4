/** The paper tone and the type scale in use. */
import { createContext, useMemo, type ReactNode } from 'react';
import { Tones, type ToneColors } from '@/constants/Tones';
import { buildTypeScale, type TypeScale } from '@/constants/Type';
import type { PaperTone, Typeface } from '@/schemas/settings';
import { useRequiredContext } from './useRequiredContext';

interface Theme {
  colors: ToneColors;
  typeScale: TypeScale;
  isNight: boolean;
}

interface ThemeProviderProps {
  paperTone: PaperTone;
  /** Its font files must already be loaded. */
  typeface: Typeface;
  children: ReactNode;
}

const ThemeContext = createContext<Theme | null>(null);

export function ThemeProvider({ paperTone, typeface, children }: ThemeProviderProps) {
  const theme = useMemo(
    () => ({
      colors: Tones[paperTone],
      typeScale: buildTypeScale(typeface),
      isNight: paperTone === 'night',
    }),
    [paperTone, typeface],
  );
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}

export function useTheme(): Theme {
  return useRequiredContext(ThemeContext, 'ThemeProvider');
}
