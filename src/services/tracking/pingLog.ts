import {LIMITS} from '../../domain/limits';
import type {Ping, PingBatch} from '../../domain/location';
import {paths} from '../../domain/paths';
import {chunk} from '../../lib/chunk';
import type {Signal} from '../../lib/signal';
import type {Transaction} from '../database/database';
import {loadSetting} from '../database/setting';
import type {QueuedAction} from '../sync/action';
import type {Core} from '../workspace/types';
import {SHARING_LANE, type ConsentKeeper} from './consent';
import {PING_LIFETIME, unexpired} from './sampling';
import {pingWrites} from './writes';

/** A long backlog enters the queue in rounds, so that it never crowds out the driver's work. */
const PINGS_PER_ROUND = 10 * LIMITS.pingsPerBatch;

type Batch = Omit<PingBatch, 'expiresAt'>;

interface Activity {
  lastPingAt: number | null;
  lastSentAt: number | null;
}

const NO_ACTIVITY: Activity = {lastPingAt: null, lastSentAt: null};

/** The unsent pings: first rows in a table, then batches in the queue. */
export interface PingLog {
  activity: Signal<Activity>;
  batches: Signal<readonly unknown[]>;
  /** Resolves how many pings wait for a batch. Stores nothing if sharing ends first. */
  store(ping: Ping): Promise<number>;
  /** Moves one round of the oldest pings to the queue. Resolves how many it moved, and how many are left. */
  queueRound(): Promise<{moved: number; left: number}>;
  dropExpired(): Promise<void>;
  erase(tx: Transaction): Promise<void>;
}

async function countPings(tx: Transaction): Promise<number> {
  const [row] = await tx.all<{count: number}>(
    'SELECT COUNT(*) AS count FROM pings',
  );
  return row?.count ?? 0;
}

export async function loadPingLog(
  core: Core,
  consent: ConsentKeeper,
): Promise<PingLog> {
  const {database, identity} = core;
  const {clock} = core.ports;
  const activity = await loadSetting(database, 'sharingActivity', NO_ACTIVITY);
  const runningPeriod = (): string | undefined =>
    consent.choice.get().period?.id;
  const pathOf = ({id}: QueuedAction): string =>
    paths.own(identity.driverId, 'pingBatches', id);
  const sendable = ({payload}: QueuedAction<Batch>): Ping[] =>
    payload.periodId === runningPeriod()
      ? unexpired(payload.pings, clock.now())
      : [];

  const outbox = core.queue.define<Batch>({
    type: 'ping_batch',
    lane: () => SHARING_LANE,
    writes: action =>
      pingWrites(
        identity,
        pathOf(action),
        action.payload.periodId,
        sendable(action),
      ),
    lookups: () => [paths.consent(identity.driverId)],
    evidence: pathOf,
    async diagnose(action) {
      await consent.checkServer();
      return sendable(action).length > 0 ? 'unexplained' : 'superseded';
    },
    async confirm(tx, actions) {
      if (actions.flatMap(sendable).length > 0) {
        await activity.save(tx, {...activity.get(), lastSentAt: clock.now()});
      }
    },
  });

  function withdraw(
    tx: Transaction,
    actions: readonly QueuedAction[],
  ): Promise<void> {
    return outbox.withdraw(
      tx,
      actions.map(action => action.id),
    );
  }

  return {
    activity,
    batches: outbox.waiting,
    store(ping) {
      const periodId = runningPeriod();
      return database.transaction(async tx => {
        if (periodId !== undefined && periodId === runningPeriod()) {
          await tx.run('INSERT INTO pings (recordedAt, body) VALUES (?, ?)', [
            ping.recordedAt,
            JSON.stringify(ping),
          ]);
          await activity.save(tx, {...activity.get(), lastPingAt: clock.now()});
        }
        return countPings(tx);
      });
    },
    queueRound: () =>
      database.transaction(async tx => {
        const periodId = runningPeriod();
        if (periodId === undefined) {
          return {moved: 0, left: 0};
        }
        const rows = await tx.all<{position: number; body: string}>(
          'SELECT position, body FROM pings ORDER BY position LIMIT ?',
          [PINGS_PER_ROUND],
        );
        const round = Array.from(rows, (row): Ping => JSON.parse(row.body));
        for (const pings of chunk(round, LIMITS.pingsPerBatch)) {
          await outbox.add(tx, {periodId, pings});
        }
        await tx.run('DELETE FROM pings WHERE position <= ?', [
          rows.at(-1)?.position ?? 0,
        ]);
        return {moved: rows.length, left: await countPings(tx)};
      }),
    dropExpired: () =>
      database.transaction(async tx => {
        await tx.run('DELETE FROM pings WHERE abs(recordedAt - ?) > ?', [
          clock.now(),
          PING_LIFETIME,
        ]);
        await withdraw(
          tx,
          outbox.waiting.get().filter(action => sendable(action).length === 0),
        );
      }),
    async erase(tx) {
      await tx.run('DELETE FROM pings');
      await withdraw(tx, outbox.waiting.get());
      await activity.save(tx, NO_ACTIVITY);
    },
  };
}
