import { TextDecoder } from 'node:util';
// The asm.js build, because the Jest setup removes WebAssembly.
import initSqlJs from 'sql.js/dist/sql-asm-memory-growth.js';
import {
  createSqlJsDriver,
  enableForeignKeys,
} from '../../dev/services/createSqlJsDriver';
import type { SqlDriver } from '../../src/database/SqlDriver';

export interface MemoryDriver extends SqlDriver {
  /** The file as the next launch would find it: without uncommitted writes. */
  exportBytes(): Uint8Array;
}

/** sql.js needs TextDecoder while it loads; the code under test must not see it. */
function loadSqlJs() {
  const previousTextDecoder = global.TextDecoder;
  global.TextDecoder = TextDecoder;
  const sqlJs = initSqlJs();
  global.TextDecoder = previousTextDecoder;
  return sqlJs;
}

export async function createMemoryDriver(
  bytes?: Uint8Array,
): Promise<MemoryDriver> {
  const { Database } = await loadSqlJs();
  // A copy, because sql.js writes into the array that it receives.
  const database = new Database(bytes && new Uint8Array(bytes));
  return {
    ...createSqlJsDriver(database),
    exportBytes() {
      const exportedBytes = database.export();
      enableForeignKeys(database);
      return exportedBytes;
    },
  };
}
