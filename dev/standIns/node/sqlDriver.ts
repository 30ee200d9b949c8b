import {readdir, rm} from 'node:fs/promises';
import path from 'node:path';
import Sqlite from 'better-sqlite3-multiple-ciphers';
import type {SqlDriver, SqlRow} from '../../../src/services/ports/storage';
import {databaseFiles, databaseNames, unlockStatements} from '../sqlCipher';

/** The port promises plain bytes, and a `Buffer` differs from them in `slice` and in JSON. */
function withPlainBytes(row: SqlRow): SqlRow {
  return Object.fromEntries(
    Object.entries(row).map(([column, value]) => [
      column,
      Buffer.isBuffer(value) ? new Uint8Array(value) : value,
    ]),
  );
}

/** Real SQLCipher files in `folder`, which must exist. */
export function createNodeSqlDriver(folder: string): SqlDriver {
  return {
    async open(name, key) {
      const unlock = unlockStatements(key);
      const database = new Sqlite(path.join(folder, databaseFiles(name)[0]));
      unlock.forEach(statement => database.exec(statement));
      return {
        async execute(sql, params) {
          const statement = database.prepare<unknown[], SqlRow>(sql);
          if (statement.reader) {
            // Under Jest the addon's arrays belong to another realm, which Firestore rejects.
            return Array.from(statement.all(...params), withPlainBytes);
          }
          statement.run(...params);
          return [];
        },
        async close() {
          database.close();
        },
      };
    },
    async remove(name) {
      await Promise.all(
        databaseFiles(name).map(file =>
          rm(path.join(folder, file), {force: true}),
        ),
      );
    },
    list: async () => databaseNames(await readdir(folder)),
  };
}
