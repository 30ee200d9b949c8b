import type {SqlDriver} from '../../../src/services/ports/storage';
import {clearLocalStores, localStore} from './localStore';

/** Each run of `npm run dev` seeds new accounts, and would refuse the last run's driver as disabled. */
export async function eraseLastRun(sql: SqlDriver): Promise<void> {
  const run =
    document.querySelector<HTMLMetaElement>('meta[name=run]')?.content;
  const device = localStore('device');
  if (run && device.get('run') !== run) {
    await Promise.all((await sql.list()).map(name => sql.remove(name)));
    clearLocalStores();
    device.set('run', run);
  }
}
