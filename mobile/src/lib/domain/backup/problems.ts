/** Why a file is refused as a backup. Each `reason` is a key under `backup.problems` in the locales. */

export type BackupProblem =
  | { reason: 'unreadable' | 'notZip' | 'truncated' | 'corruptDirectory' }
  | { reason: 'encrypted' | 'unsupportedCompression' }
  | { reason: 'notBackup' | 'multipleBackups' | 'invalidJson' | 'newerSchema' }
  | { reason: 'unsafeName' | 'corruptFile' | 'missingPhoto'; fileName: string }
  | { reason: 'invalidField' | 'duplicateField'; fieldPath: string }
  | { reason: 'tooManyItems'; maxCount: number }
  | { reason: 'tooLarge'; maxBytes: number };

/** The message holds only the reason, because a file name can be the owner's text. */
export class BackupError extends Error {
  override name = 'BackupError';
  readonly problem: BackupProblem;

  constructor(problem: BackupProblem, options?: ErrorOptions) {
    super(`Backup rejected with reason ${problem.reason}`, options);
    this.problem = problem;
  }
}
