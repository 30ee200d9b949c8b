import {wrap} from 'comlink';
import type {SqlDriver} from '../../../src/services/ports/storage';

/** Real SQLCipher files in the browser's private file system, which only a worker can open. */
export function createBrowserSqlDriver(): SqlDriver {
  const worker = wrap<SqlDriver>(
    new Worker(new URL('./sqlWorker.ts', import.meta.url), {type: 'module'}),
  );
  // Plain objects, since a proxy answers to any property that React or Redux looks for.
  return {
    async open(name, key) {
      const connection = await worker.open(name, key);
      return {
        execute: (sql, params) => connection.execute(sql, params),
        close: () => connection.close(),
      };
    },
    remove: name => worker.remove(name),
    list: () => worker.list(),
  };
}
