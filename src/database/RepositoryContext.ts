import type { SqlDriver } from './SqlDriver';

export interface RepositoryContext {
  driver: SqlDriver;
  getCurrentTime(): Date;
  createId(): string;
}
