import {MINUTE} from '../../domain/time';
import {createSignal, type Signal} from '../../lib/signal';
import type {Database} from '../database/database';
import {loadSetting} from '../database/setting';
import type {Clock} from '../ports/device';
import type {Connection} from './connection';
import type {Queue} from './queue';
import type {Sender} from './sender';
import type {SyncStatus} from './syncService';

interface StatusParts {
  clock: Clock;
  database: Database;
  queue: Queue;
  connection: Connection;
  sender: Sender;
}

/** When the server last answered. It is shown to the minute, so it is saved no more often. */
async function loadLastAnswer({
  clock,
  database,
  connection,
}: StatusParts): Promise<Signal<number | null>> {
  const saved = await loadSetting<number | null>(
    database,
    'lastSyncedAt',
    null,
  );
  let savedMinute: number | null = null;
  connection.answers.subscribe(() => {
    const now = clock.now();
    const minute = Math.floor(now / MINUTE);
    if (minute !== savedMinute) {
      savedMinute = minute;
      database
        .transaction(tx => saved.save(tx, now))
        .catch(() => (savedMinute = null));
    }
  });
  return saved;
}

export async function loadSyncStatus(
  parts: StatusParts,
): Promise<Signal<SyncStatus>> {
  const {queue, connection, sender} = parts;
  const lastAnswer = await loadLastAnswer(parts);

  const describe = (): SyncStatus => ({
    online: connection.online.get(),
    sending: sender.sending.get(),
    pending: queue.actions.get().length,
    pendingByType: queue.countByType(),
    failed: queue.actions
      .get()
      .filter(action => action.state === 'failed')
      .map(action => ({
        id: action.id,
        type: action.type,
        stopId: queue.kindOf(action).stopId?.(action) ?? null,
      })),
    lastSyncedAt: lastAnswer.get(),
  });

  const status = createSignal(describe());
  [connection.online, sender.sending, queue.actions, lastAnswer].forEach(
    source => source.subscribe(() => status.set(describe())),
  );
  return status;
}
