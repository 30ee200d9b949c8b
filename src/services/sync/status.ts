import {MINUTE} from '../../domain/time';
import {createEmitter, type Signal} from '../../lib/signal';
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

  // Worked out only when it is read, by which time every kind of action is defined.
  let current: SyncStatus | null = null;
  const get = (): SyncStatus => (current ??= describe());
  const changes = createEmitter();
  for (const source of [
    connection.online,
    sender.sending,
    queue.actions,
    lastAnswer,
  ]) {
    source.subscribe(() => {
      current = null;
      changes.emit();
    });
  }
  return {get, subscribe: listener => changes.subscribe(() => listener(get()))};
}
