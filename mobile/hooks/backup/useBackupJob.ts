/** A mutation with progress, which is cancelled by `reset` and when its screen closes. */
import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';
import type { JobOptions, PhotoProgress } from '@/lib/services/backup/job';

export function useBackupJob<Result, Input = void>(
  runJob: (options: JobOptions, input: Input) => Promise<Result>,
) {
  const controllerRef = useRef<AbortController | null>(null);
  const [progress, setProgress] = useState<PhotoProgress | null>(null);

  const mutation = useMutation({
    mutationFn(input: Input) {
      controllerRef.current?.abort();
      controllerRef.current = new AbortController();
      return runJob({ signal: controllerRef.current.signal, onProgress: setProgress }, input);
    },
  });

  useEffect(() => () => controllerRef.current?.abort(), []);

  function reset(): void {
    controllerRef.current?.abort();
    mutation.reset();
  }

  const start: typeof mutation.mutate = (...args) => {
    setProgress(null);
    mutation.mutate(...args);
  };

  const { isIdle, data: result, error } = mutation;
  return { isIdle, progress, result, error, start, reset };
}
