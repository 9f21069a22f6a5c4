/** Errors that a screen explains to the owner. */

/** The database was written by a later release. It is left untouched. */
export class NewerDatabaseError extends Error {
  override name = 'NewerDatabaseError';

  constructor(storedVersion: number, supportedVersion: number) {
    super(`Database schema version ${storedVersion} exceeds supported version ${supportedVersion}`);
  }
}
