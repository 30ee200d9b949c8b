import type {Identity} from '../../domain/people';
import {coalesce} from '../../lib/coalesce';
import type {Unsubscribe} from '../../lib/signal';
import type {Database} from '../database/database';
import type {Ports} from '../ports';
import type {Core} from '../workspace/types';
import type {QueuedAction} from './action';
import {createConnection, type Connection} from './connection';
import {loadQueue, type Queue} from './queue';
import {createSender, type Sender} from './sender';
import {loadSyncStatus} from './status';
import type {SyncService} from './syncService';
import {createWatcher} from './watcher';

/** Everything between one driver's database and the server. Nothing is sent or asked before `start`. */
export interface SyncEngine extends Pick<Core, 'watch' | 'onCatchUp'> {
  service: SyncService;
  queue: Queue;
  connection: Connection;
  sender: Sender;
  start(): void;
  stop(): void;
}

function onResume({visibility}: Ports, task: () => void): Unsubscribe {
  let wasAway = visibility.get() === 'background';
  return visibility.subscribe(current => {
    if (current === 'active' && wasAway) {
      task();
    }
    wasAway = current === 'inactive' ? wasAway : current === 'background';
  });
}

export async function loadSyncEngine(
  ports: Ports,
  identity: Identity,
  database: Database,
): Promise<SyncEngine> {
  const {clock, push} = ports;
  const queue = await loadQueue(database, clock);
  const connection = createConnection(ports, identity.driverId);
  const sender = createSender({identity, clock, database, queue, connection});
  const watcher = createWatcher(ports, connection);
  const status = await loadSyncStatus({
    clock,
    database,
    queue,
    connection,
    sender,
  });
  const tasks: (() => Promise<unknown>)[] = [];
  let subscriptions: (Unsubscribe | undefined)[] = [];

  const catchUp = coalesce(async () => {
    if (connection.online.get()) {
      watcher.revive();
      await Promise.allSettled([
        connection.check(),
        ...tasks.map(task => task()),
      ]);
    }
  });

  /** A check that brings the connection back starts a catch-up by itself. */
  const nudge = (): Promise<unknown> =>
    connection.online.get() ? catchUp() : connection.check();

  /** A retried action keeps its attempts, so one more refusal shows it as failed again at once. */
  async function resend(
    matches: (action: QueuedAction) => boolean,
  ): Promise<void> {
    const failed = queue.actions
      .get()
      .filter(action => action.state === 'failed' && matches(action));
    for (const action of failed) {
      await database.transaction(tx =>
        queue.update(tx, action.id, {...action, state: 'pending'}),
      );
    }
  }

  return {
    queue,
    connection,
    sender,
    watch: watcher.watch,
    onCatchUp: task => tasks.push(task),
    service: {
      status,
      async syncNow() {
        await Promise.allSettled([
          resend(() => true),
          connection.online.get() || connection.check(),
        ]);
        await Promise.all([sender.flush(), catchUp()]);
        await sender.idle();
      },
      async retry(actionId) {
        await resend(({id}) => id === actionId);
        sender.flush();
      },
    },
    start() {
      subscriptions = [
        connection.online.subscribe(catchUp),
        onResume(ports, nudge),
        push?.onMessage(nudge),
      ];
      // Pushes only hasten what listeners and resuming do anyway.
      push?.register().catch(() => undefined);
      connection.start();
    },
    stop() {
      subscriptions.forEach(unsubscribe => unsubscribe?.());
      connection.close();
    },
  };
}
