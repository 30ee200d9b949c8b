import {Mutex} from 'async-mutex';
import type {SqlConnection, SqlRow, SqlValue} from '../ports/storage';

export interface Reader {
  all<Row = SqlRow>(sql: string, params?: readonly SqlValue[]): Promise<Row[]>;
}

export interface Transaction extends Reader {
  run(sql: string, params?: readonly SqlValue[]): Promise<void>;
  /** Runs once the commit is on disk and before any other transaction starts. Publish changes here. */
  afterCommit(effect: () => void): void;
}

export interface Database extends Reader {
  /** Transactions and reads take turns, so inside `work` use only `tx`: the database itself would deadlock. */
  transaction<T>(work: (tx: Transaction) => Promise<T>): Promise<T>;
  close(): Promise<void>;
}

export function createDatabase(connection: SqlConnection): Database {
  const turns = new Mutex();
  let closed = false;

  async function all<Row>(
    sql: string,
    params: readonly SqlValue[] = [],
  ): Promise<Row[]> {
    if (closed) {
      throw new Error('The database is closed');
    }
    return (await connection.execute(sql, params)) as Row[];
  }

  async function run(sql: string, params?: readonly SqlValue[]): Promise<void> {
    await all(sql, params);
  }

  async function transact<T>(
    work: (tx: Transaction) => Promise<T>,
  ): Promise<T> {
    const effects: (() => void)[] = [];
    let result: T;
    try {
      await run('BEGIN IMMEDIATE');
      result = await work({
        all,
        run,
        afterCommit: effect => effects.push(effect),
      });
      await run('COMMIT');
    } catch (error) {
      // After a full disk SQLite may have rolled back already, and then refuses to again.
      await run('ROLLBACK').catch(() => undefined);
      throw error;
    }
    effects.forEach(effect => effect());
    return result;
  }

  return {
    all: <Row>(sql: string, params?: readonly SqlValue[]) =>
      turns.runExclusive(() => all<Row>(sql, params)),
    transaction: work => turns.runExclusive(() => transact(work)),
    close: () =>
      turns.runExclusive(async () => {
        if (!closed) {
          closed = true;
          await connection.close();
        }
      }),
  };
}
