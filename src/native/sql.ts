import {open, type DB, type Scalar} from '@op-engineering/op-sqlite';
import RNFS from 'react-native-fs';
import type {SqlConnection, SqlDriver, SqlRow} from '../services/ports/storage';

/** Worked out at each launch, because iOS moves the app's container. */
const FOLDER = `${RNFS.DocumentDirectoryPath}/databases`;
const EXTENSION = '.db';

function prepareFolder(): Promise<void> {
  return RNFS.mkdir(FOLDER, {NSURLIsExcludedFromBackupKey: true});
}

async function listFiles(): Promise<string[]> {
  await prepareFolder();
  return (await RNFS.readDir(FOLDER)).map(file => file.name);
}

function toRow(row: Record<string, Scalar>): SqlRow {
  for (const [column, value] of Object.entries(row)) {
    if (value instanceof ArrayBuffer) {
      row[column] = new Uint8Array(value);
    }
  }
  return row as SqlRow;
}

function toConnection(db: DB): SqlConnection {
  return {
    execute: async (statement, params) =>
      (await db.execute(statement, [...params])).rows.map(toRow),
    close: () => db.closeAsync(),
  };
}

export const sql: SqlDriver = {
  async open(name, key) {
    if (key === '') {
      throw new Error('A database needs a key');
    }
    await prepareFolder();
    // The key reaches `sqlite3_key_v2` as it is, so the raw form `x'…'` needs no quoting.
    const db = open({
      name: name + EXTENSION,
      location: FOLDER,
      encryptionKey: key,
    });
    // Plain SQLite ignores the key. The engine is asked, not `isSQLCipher()`,
    // which reports a build flag: iOS links the system's SQLite as well.
    if (db.executeSync('PRAGMA cipher_version').rows.length === 0) {
      db.close();
      throw new Error('This build has no SQLCipher');
    }
    return toConnection(db);
  },
  async remove(name) {
    const own = (await listFiles()).filter(file =>
      file.startsWith(name + EXTENSION),
    );
    // Journals first: if this is cut short, `list` still reports the database.
    for (const file of own.sort().reverse()) {
      await RNFS.unlink(`${FOLDER}/${file}`);
    }
  },
  async list() {
    return (await listFiles())
      .filter(file => file.endsWith(EXTENSION))
      .map(file => file.slice(0, -EXTENSION.length));
  },
};
