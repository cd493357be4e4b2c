/** A later release wrote the database. It is left unchanged. */
export class NewerDatabaseError extends Error {
  constructor(databaseVersion: number, supportedVersion: number) {
    super(
      `user_version must be at most ${supportedVersion}, got ${databaseVersion}`,
    );
    this.name = 'NewerDatabaseError';
  }
}
