import { readFileSync } from 'node:fs';
import { TextDecoder } from 'node:util';
import { runInNewContext } from 'node:vm';
import initSqlJs from 'sql.js/dist/sql-wasm.js';
import { createSqlJsDriver } from '../../dev/services/createSqlJsDriver';
import type { SqlDriver } from '../../src/database/SqlDriver';

export interface MemoryDriver extends SqlDriver {
  /** The database file. Throws during a write transaction. */
  exportBytes(): Uint8Array;
}

/**
 * The Jest setup removes two globals that sql.js needs while it loads. They
 * return for this synchronous call only, so the code under test never sees them.
 */
function loadSqlJs() {
  const WebAssembly = runInNewContext('WebAssembly');
  const missingGlobals = Object.entries({ TextDecoder, WebAssembly }).filter(
    ([name]) => !(name in global),
  );
  Object.assign(global, Object.fromEntries(missingGlobals));
  const sqlJs = initSqlJs({
    instantiateWasm(imports, onInstance) {
      const wasm = readFileSync(require.resolve('sql.js/dist/sql-wasm.wasm'));
      onInstance(
        new WebAssembly.Instance(new WebAssembly.Module(wasm), imports),
      );
      return {};
    },
  });
  missingGlobals.forEach(([name]) => delete global[name]);
  return sqlJs;
}

export async function createMemoryDriver(
  bytes?: Uint8Array,
  onCommit?: () => Promise<void>,
): Promise<MemoryDriver> {
  const { Database } = await loadSqlJs();
  // A copy, because sql.js writes into the array that it receives.
  const database = new Database(bytes && new Uint8Array(bytes));
  return {
    ...createSqlJsDriver(database, onCommit),
    exportBytes: () => database.export(),
  };
}
