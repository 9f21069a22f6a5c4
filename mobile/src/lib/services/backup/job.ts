/** Runs an export or an import check, with progress and cancellation. */
import type { Logger } from '@/lib/ports/device';
import type { Platform } from '@/lib/ports/platform';
import { createCheckpoint, type Checkpoint } from './checkpoint';

export interface PhotoProgress {
  completedCount: number;
  totalCount: number;
}

export interface JobOptions {
  signal?: AbortSignal;
  onProgress?: (progress: PhotoProgress) => void;
}

export interface Job {
  checkpoint: Checkpoint;
  reportProgress: (progress: PhotoProgress) => void;
}

/** For a step whose failure must not change the outcome. Logs it, and returns whether it succeeded. */
export async function attemptStep(
  logger: Logger,
  operation: string,
  step: () => Promise<unknown>,
): Promise<boolean> {
  try {
    await step();
    return true;
  } catch (error) {
    logger.logError(operation, error);
    return false;
  }
}

/** Resolves to null when `task` stops because `signal` was aborted. */
export async function runJob<Result>(
  { backup, clock, logger }: Platform,
  { signal, onProgress }: JobOptions,
  task: (job: Job) => Promise<Result>,
): Promise<Result | null> {
  await attemptStep(logger, 'acquire wake lock', () => backup.setKeepAwake(true));
  try {
    return await task({
      checkpoint: createCheckpoint(clock, signal),
      reportProgress: (progress) => onProgress?.(progress),
    });
  } catch (error) {
    if (signal?.aborted) return null;
    throw error;
  } finally {
    await attemptStep(logger, 'release wake lock', () => backup.setKeepAwake(false));
  }
}
