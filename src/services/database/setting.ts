import {createSignal, type Signal} from '../../lib/signal';
import type {Reader, Transaction} from './database';

/** One small JSON value in the driver's database. */
export interface Setting<T> extends Signal<T> {
  save(tx: Transaction, value: T): Promise<void>;
}

export async function loadSetting<T>(
  reader: Reader,
  name: string,
  initial: T,
): Promise<Setting<T>> {
  const [row] = await reader.all<{value: string}>(
    'SELECT value FROM settings WHERE name = ?',
    [name],
  );
  const current = createSignal<T>(row ? JSON.parse(row.value) : initial);
  return {
    get: current.get,
    subscribe: current.subscribe,
    async save(tx, value) {
      await tx.run('REPLACE INTO settings (name, value) VALUES (?, ?)', [
        name,
        JSON.stringify(value),
      ]);
      tx.afterCommit(() => current.set(value));
    },
  };
}
