import loadSqlite, {
  type SAHPoolUtil,
  type Sqlite3Static,
} from '@evolu/sqlite-wasm';
import {expose, proxy} from 'comlink';
import type {
  SqlConnection,
  SqlDriver,
  SqlRow,
} from '../../../src/services/ports/storage';
import {databaseFiles, databaseNames, unlockStatements} from '../sqlCipher';

/** The package's types leave out what Multiple Ciphers adds. */
interface CipherApi {
  sqlite3mc_vfs_create(base: string, makeDefault: number): number;
}

const RETRY_MS = 50;
/** A new database, its journal and temporary files. */
const SPARE_FILES = 4;

/** After a reload the last worker holds the files a moment longer, and a pool that fails to open deletes itself. */
async function released(handle: FileSystemHandle): Promise<void> {
  if (handle instanceof FileSystemDirectoryHandle) {
    for await (const entry of handle.values()) {
      await released(entry);
    }
  } else if (handle instanceof FileSystemFileHandle) {
    try {
      await (await handle.createWritable()).abort();
    } catch (error) {
      if ((error as Error).name !== 'NoModificationAllowedError') {
        throw error;
      }
      await new Promise(resolve => setTimeout(resolve, RETRY_MS));
      await released(handle);
    }
  }
}

async function load(): Promise<{sqlite: Sqlite3Static; pool: SAHPoolUtil}> {
  const [sqlite] = await Promise.all([
    loadSqlite(),
    navigator.storage.getDirectory().then(released),
  ]);
  const pool = await sqlite.installOpfsSAHPoolVfs({});
  (sqlite.capi as unknown as CipherApi).sqlite3mc_vfs_create('opfs-sahpool', 0);
  return {sqlite, pool};
}

const loaded = load();

expose({
  async open(name, key) {
    const unlock = unlockStatements(key);
    const {sqlite, pool} = await loaded;
    await pool.reserveMinimumCapacity(pool.getFileCount() + SPARE_FILES);
    const database = new sqlite.oo1.DB(
      `/${databaseFiles(name)[0]}`,
      'c',
      'multipleciphers-opfs-sahpool',
    );
    unlock.forEach(statement => database.exec(statement));
    return proxy<SqlConnection>({
      execute: async (sql, params) =>
        database.selectObjects(
          sql,
          params.length > 0 ? [...params] : undefined,
        ) as SqlRow[],
      close: async () => database.close(),
    });
  },
  async remove(name) {
    const {pool} = await loaded;
    databaseFiles(name).forEach(file => pool.unlink(`/${file}`));
  },
  async list() {
    const {pool} = await loaded;
    return databaseNames(pool.getFileNames().map(path => path.slice(1)));
  },
} satisfies SqlDriver);
