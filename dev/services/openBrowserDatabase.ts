import { get, set } from 'idb-keyval';
import initSqlJs from 'sql.js';
import wasmUrl from 'sql.js/dist/sql-wasm.wasm?url';
import type { SqlDriver } from '../../src/database/SqlDriver';
import { createSqlJsDriver } from './createSqlJsDriver';

const STORAGE_KEY = 'pagelight.sqlite';

/**
 * SQLite in WebAssembly, saved whole to IndexedDB after each commit. `?memory`
 * skips that, since a phone writes only the changed pages.
 */
export async function openBrowserDatabase(): Promise<SqlDriver> {
  const { Database } = await initSqlJs({ locateFile: () => wasmUrl });
  if (new URLSearchParams(location.search).has('memory')) {
    return createSqlJsDriver(new Database());
  }
  const database = new Database(await get<Uint8Array>(STORAGE_KEY));
  return createSqlJsDriver(database, () => set(STORAGE_KEY, database.export()));
}
