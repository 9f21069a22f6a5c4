/** Loads a typeface's font files on demand. */
import { isLoaded, loadAsync } from 'expo-font';
import { useEffect, useState } from 'react';
import { FontFiles } from '@/constants/FontFiles';
import type { Typeface } from '@/schemas/settings';
import { usePlatform } from './usePlatform';

function isTypefaceLoaded(typeface: Typeface): boolean {
  return Object.keys(FontFiles[typeface]).every((family) => isLoaded(family));
}

/** Returns `typeface` once it can be drawn, and until then the last one that could. */
export function useLoadedTypeface(typeface: Typeface): Typeface {
  const { logger } = usePlatform();
  const [loadedTypeface, setLoadedTypeface] = useState(() =>
    isTypefaceLoaded(typeface) ? typeface : 'sans',
  );

  useEffect(() => {
    let isCurrent = true;
    loadAsync(FontFiles[typeface]).then(
      () => {
        if (isCurrent) setLoadedTypeface(typeface);
      },
      (error: unknown) => logger.logError('load typeface', error),
    );
    return () => {
      isCurrent = false;
    };
  }, [typeface, logger]);

  return loadedTypeface;
}
