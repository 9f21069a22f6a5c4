/** How file sizes and the reasons for refusing a backup are written. */
import type { TFunction } from 'i18next';
import { GIGABYTE, KILOBYTE, MEGABYTE } from '@/lib/domain/backup/limits';
import type { BackupProblem } from '@/lib/domain/backup/problems';

export function formatByteCount(byteCount: number): string {
  if (byteCount < MEGABYTE) return `${Math.ceil(byteCount / KILOBYTE)} KB`;
  const [unitBytes, unit] = byteCount < GIGABYTE ? [MEGABYTE, 'MB'] : [GIGABYTE, 'GB'];
  return `${Number((byteCount / unitBytes).toFixed(1))} ${unit}`;
}

export function describeProblem(problem: BackupProblem, t: TFunction): string {
  const replace =
    problem.reason === 'tooLarge' ? { maxSize: formatByteCount(problem.maxBytes) } : problem;
  return t(`backup.problems.${problem.reason}`, { replace });
}
