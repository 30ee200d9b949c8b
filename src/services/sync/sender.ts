import type {Identity} from '../../domain/people';
import {
  createEmitter,
  createSignal,
  type Events,
  type Signal,
  type Unsubscribe,
} from '../../lib/signal';
import type {Database} from '../database/database';
import {errorCode} from '../firebase/errors';
import type {Clock} from '../ports/device';
import type {QueuedAction} from './action';
import {backoffAfter, MAX_ATTEMPTS} from './backoff';
import type {Connection} from './connection';
import {deliver, type Outcome} from './courier';
import {nextBatch, nextTransfers, type Backlog, type Parcel} from './planner';
import type {Queue} from './queue';

/** Each has its own allowance, so that a message never waits behind a photo. */
const AT_ONCE = {batches: 4, transfers: 3};

export interface Sender {
  sending: Signal<boolean>;
  /** An action was dropped, for any reason. */
  drops: Events<void>;
  /** A change was dropped because dispatch changed its stop or route. */
  conflicts: Events<void>;
  /** Resolves when nothing is on its way. */
  idle(): Promise<void>;
  /** Skips every backoff, and resolves when nothing more can be sent. */
  flush(): Promise<void>;
}

interface SenderParts {
  identity: Identity;
  clock: Clock;
  database: Database;
  queue: Queue;
  connection: Connection;
}

/** Sends whatever is ready whenever the connection is online. */
export function createSender({
  identity,
  clock,
  database,
  queue,
  connection,
}: SenderParts): Sender {
  const sending = createSignal(false);
  const drops = createEmitter();
  const conflicts = createEmitter();
  const trips = {
    batches: new Set<Promise<void>>(),
    transfers: new Set<Promise<void>>(),
  };
  const travelling = new Set<string>();
  const resting = new Map<string, Unsubscribe>();
  const companyLimits = new WeakMap<QueuedAction, number>();
  const announced = new WeakSet<QueuedAction>();
  let outages = 0;
  let pumpIsDue = false;

  const backlog = (): Backlog => ({
    actions: queue.actions.get(),
    kindOf: queue.kindOf,
    isHeld: ({id}) => travelling.has(id) || resting.has(id),
    companyLimit: action =>
      action.attempts > 0 ? 1 : (companyLimits.get(action) ?? Infinity),
  });

  function rest({id, attempts}: QueuedAction): void {
    resting.get(id)?.();
    const wake = (): void => {
      resting.delete(id);
      pump();
    };
    resting.set(id, clock.after(backoffAfter(attempts + 1), wake));
  }

  /** Several steps on one stop fall to the same change by dispatch. The driver hears of it once. */
  function announce({action, kind}: Parcel): void {
    if (!announced.has(action)) {
      const lane = kind.lane(action);
      queue.actions
        .get()
        .filter(other => queue.kindOf(other).lane(other) === lane)
        .forEach(other => announced.add(other));
      conflicts.emit();
    }
  }

  async function charge(
    action: QueuedAction,
    lastError: string,
  ): Promise<void> {
    const attempts = action.attempts + 1;
    const state = attempts < MAX_ATTEMPTS ? 'pending' : 'failed';
    await database.transaction(tx =>
      queue.update(tx, action.id, {attempts, lastError, state}),
    );
    rest(action);
  }

  async function settle(parcels: Parcel[], outcome: Outcome): Promise<void> {
    const actions = parcels.map(({action}) => action);
    if (outcome.result === 'arrived') {
      await database.transaction(tx => queue.confirm(tx, outcome.ids));
    } else if (outcome.result === 'split') {
      actions.forEach(action =>
        companyLimits.set(action, Math.ceil(actions.length / 2)),
      );
    } else if (outcome.result === 'unexplained') {
      await Promise.all(actions.map(action => charge(action, outcome.code)));
    } else {
      await database.transaction(tx =>
        queue.remove(
          tx,
          actions.map(({id}) => id),
        ),
      );
      drops.emit();
      if (outcome.result === 'conflict') {
        parcels.forEach(announce);
      }
    }
  }

  async function travel(
    parcels: Parcel[],
    send: () => Promise<Outcome>,
  ): Promise<void> {
    const outagesBefore = outages;
    const outcome = await send().catch(
      async (error): Promise<Outcome | null> => {
        // A failure that the network or the session explains costs no attempt.
        if (
          outages !== outagesBefore ||
          !(await connection.check()) ||
          outages !== outagesBefore
        ) {
          return null;
        }
        return parcels.length > 1
          ? {result: 'split'}
          : {result: 'unexplained', code: errorCode(error)};
      },
    );
    if (outcome) {
      // With a full disk the actions stay queued, and are settled by their receipts later.
      await settle(parcels, outcome).catch(
        () =>
          connection.online.get() &&
          parcels.forEach(({action}) => rest(action)),
      );
    }
  }

  function launch(
    pool: Set<Promise<void>>,
    parcels: Parcel[],
    send: () => Promise<Outcome>,
  ): void {
    parcels.forEach(({action}) => travelling.add(action.id));
    const trip = travel(parcels, send).finally(() => {
      parcels.forEach(({action}) => travelling.delete(action.id));
      pool.delete(trip);
      pump();
    });
    pool.add(trip);
  }

  function launchReady(): void {
    while (trips.batches.size < AT_ONCE.batches) {
      const batch = nextBatch(backlog());
      if (batch.length === 0) {
        break;
      }
      launch(trips.batches, batch, () =>
        deliver(connection.documents, identity, batch),
      );
    }
    for (const parcel of nextTransfers(
      backlog(),
      AT_ONCE.transfers - trips.transfers.size,
    )) {
      launch(trips.transfers, [parcel], async () => {
        await parcel.kind.transfer(parcel.action);
        return {result: 'arrived', ids: [parcel.action.id]};
      });
    }
  }

  function pump(): void {
    pumpIsDue = false;
    if (connection.online.get()) {
      launchReady();
    }
    sending.set(trips.batches.size + trips.transfers.size > 0);
  }

  async function idle(): Promise<void> {
    while (sending.get()) {
      await Promise.all([...trips.batches, ...trips.transfers]);
    }
  }

  function flush(): Promise<void> {
    resting.forEach(cancel => cancel());
    resting.clear();
    pump();
    return idle();
  }

  // Waits a tick, so that all that one transaction queued leaves together.
  queue.actions.subscribe(() => {
    if (!pumpIsDue) {
      pumpIsDue = true;
      queueMicrotask(pump);
    }
  });
  connection.online.subscribe(online => {
    outages += online ? 0 : 1;
    flush();
  });

  return {sending, drops, conflicts, idle, flush};
}
