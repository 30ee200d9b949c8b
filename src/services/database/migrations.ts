import type {SqlDriver} from '../ports/storage';
import {createDatabase, type Database} from './database';
import {CORE_TABLES} from './schema/core';
import {MESSAGE_TABLES} from './schema/messages';
import {PROOF_TABLES} from './schema/proof';
import {TRACKING_TABLES} from './schema/tracking';

/** Entry N takes a file from format N to N + 1. A released entry never changes: add another. */
export const MIGRATIONS: readonly string[][] = [
  [...CORE_TABLES, ...PROOF_TABLES, ...MESSAGE_TABLES, ...TRACKING_TABLES],
];

async function migrate(
  database: Database,
  migrations: readonly string[][],
): Promise<void> {
  const [row] = await database.all<{user_version: number}>(
    'PRAGMA user_version',
  );
  const format = row?.user_version ?? 0;
  if (format > migrations.length) {
    throw new Error('The database was written by a newer release');
  }
  if (format < migrations.length) {
    await database.transaction(async tx => {
      for (const statement of migrations.slice(format).flat()) {
        await tx.run(statement);
      }
      await tx.run(`PRAGMA user_version = ${migrations.length}`);
    });
  }
}

export async function openDatabase(
  sql: SqlDriver,
  name: string,
  key: string,
  migrations: readonly string[][] = MIGRATIONS,
): Promise<Database> {
  const database = createDatabase(await sql.open(name, key));
  try {
    await database.all('PRAGMA journal_mode = WAL');
    // "Saved" must survive a dead battery, so every commit reaches the disk.
    await database.all('PRAGMA synchronous = FULL');
    // SQLCipher does not encrypt every kind of temporary file.
    await database.all('PRAGMA temp_store = MEMORY');
    await migrate(database, migrations);
    return database;
  } catch (error) {
    await database.close();
    throw error;
  }
}
