/** Below Hermes's limit of 256 Mi characters for one string. */
export const MAX_BACKUP_SIZE_BYTES = 200 * 1024 * 1024;
