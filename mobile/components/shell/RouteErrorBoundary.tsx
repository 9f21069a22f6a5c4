/** Logs a rendering error and shows the designed failure screen. */
import type { ErrorBoundaryProps } from 'expo-router';
import { useEffect } from 'react';
import { FailureScreen } from '@/components/feedback';
import { usePlatform } from '@/hooks/usePlatform';

export function RouteErrorBoundary({ error, retry }: ErrorBoundaryProps) {
  const { logger } = usePlatform();
  useEffect(() => logger.logError('render', error), [logger, error]);
  return <FailureScreen error={error} onRetry={() => void retry()} />;
}
