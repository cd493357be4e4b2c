import {
  NitroSQLite,
  open,
  type NitroSQLiteConnection,
} from 'react-native-nitro-sqlite';
import { createSerialDriver } from '../../database/createSerialDriver';
import type { SqlDriver, SqlValue } from '../../database/SqlDriver';
import { excludeFromBackup, getDocumentDirectory } from './fileSystem';

/** A directory of its own, so that the backup exclusion covers the journal too. */
const DATABASE_LOCATION = { name: 'pagelight.sqlite', location: 'database' };

let driverPromise: Promise<SqlDriver> | null = null;

function openConnection(): NitroSQLiteConnection {
  try {
    return open(DATABASE_LOCATION);
  } catch (error) {
    if (!String(error).includes('already open')) {
      throw error;
    }
    // The native connection outlives a JavaScript reload.
    NitroSQLite.native.close(DATABASE_LOCATION.name);
    return open(DATABASE_LOCATION);
  }
}

/**
 * The library's own `transaction` is not used: it converts the operation's
 * error to NitroSQLiteError, blocks the JavaScript thread during COMMIT, and
 * does not roll back when COMMIT fails.
 */
function createDriver(connection: NitroSQLiteConnection): SqlDriver {
  return createSerialDriver({
    async execute<Row>(sql: string, parameters?: SqlValue[]) {
      const { rows } = await connection.executeAsync(sql, parameters);
      return rows._array as Row[];
    },
  });
}

async function openDriver(): Promise<SqlDriver> {
  const connection = openConnection();
  try {
    await connection.executeAsync('PRAGMA foreign_keys = ON');
    // Before Android 13, SQLite finds no directory for its temporary files, and
    // a large write such as a restore fails with "disk I/O error".
    await connection.executeAsync('PRAGMA temp_store = MEMORY');
    await excludeFromBackup(
      `${getDocumentDirectory()}/${DATABASE_LOCATION.location}`,
    );
    return createDriver(connection);
  } catch (error) {
    connection.close();
    throw error;
  }
}

/** Every call shares one connection; a call after a failure opens a new one. */
export function openDatabase(): Promise<SqlDriver> {
  driverPromise ??= openDriver().catch(error => {
    driverPromise = null;
    throw error;
  });
  return driverPromise;
}
