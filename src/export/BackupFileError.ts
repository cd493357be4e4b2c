export type BackupFileErrorCode =
  | 'damaged'
  | 'too-large'
  | 'newer-version'
  | 'not-a-backup';

/** A failure caused by a backup or shared quiz file, which the learner can act on. */
export class BackupFileError extends Error {
  readonly code: BackupFileErrorCode;

  constructor(
    code: BackupFileErrorCode,
    message: string,
    options?: ErrorOptions,
  ) {
    super(message, options);
    this.name = 'BackupFileError';
    this.code = code;
  }
}
