import Sqlite from 'better-sqlite3-multiple-ciphers';
import {unlockStatements} from '../../../dev/standIns/sqlCipher';
import {provide} from './modules';

export const engine = {hasCipher: true};

beforeEach(() => {
  engine.hasCipher = true;
});

/** op-sqlite returns a blob as an `ArrayBuffer`. */
function asReturned(row: object) {
  return Object.fromEntries(
    Object.entries(row).map(([column, value]) => [
      column,
      Buffer.isBuffer(value) ? Uint8Array.from(value).buffer : value,
    ]),
  );
}

function open({location, name, encryptionKey}: Record<string, string>) {
  const database = new Sqlite(`${location}/${name}`);
  if (engine.hasCipher) {
    unlockStatements(encryptionKey).forEach(sql => database.exec(sql));
  }
  function executeSync(sql: string, params: unknown[] = []) {
    if (sql === 'PRAGMA cipher_version') {
      return {rows: engine.hasCipher ? [{cipher_version: '4'}] : []};
    }
    const statement = database.prepare<unknown[], object>(sql);
    if (statement.reader) {
      return {rows: statement.all(...params).map(asReturned)};
    }
    statement.run(...params);
    return {rows: []};
  }
  return {
    executeSync,
    execute: async (sql: string, params: unknown[]) => executeSync(sql, params),
    close: () => database.close(),
  };
}

provide('OPSQLite', {});
Object.assign(globalThis, {__OPSQLiteProxy: {open}});
