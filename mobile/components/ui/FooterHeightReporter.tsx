/** Publishes a footer's height for as long as its screen has the focus. */
import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { useFooterHeight } from '@/contexts/FooterHeightContext';

export function FooterHeightReporter({ height }: { height: number }) {
  const [, setFooterHeight] = useFooterHeight();
  useFocusEffect(
    useCallback(() => {
      setFooterHeight(height);
      return () => setFooterHeight(0);
    }, [height, setFooterHeight]),
  );
  return null;
}
