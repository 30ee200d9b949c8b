import {Mutex} from 'async-mutex';
import {LIMITS} from '../../domain/limits';
import {SECOND} from '../../domain/time';
import type {Unsubscribe} from '../../lib/signal';
import type {Fix} from '../ports/location';
import type {Core} from '../workspace/types';
import type {PingLog} from './pingLog';
import {isSampleDue, timeApart} from './sampling';

const BATCH_INTERVAL = 30 * SECOND;

/** Thins fixes to pings, and queues those when a batch is full or within 30 s. */
interface Batcher {
  take(fix: Fix, routeId: string | null): void;
  /** Queues whatever waits, without waiting out the interval. */
  hurry(): Promise<void>;
  /** Forgets the last sample, so that the next fix is sent at once. */
  reset(): void;
  close(): void;
}

export function createBatcher(
  {ports: {clock}, online}: Core,
  log: PingLog,
): Batcher {
  const turns = new Mutex();
  let lastSample: Fix | null = null;
  let lastQueuedAt: number | null = null;
  // Not known until the first round, since pings may be left from the last launch.
  let waiting = Infinity;
  let cancelTimer: Unsubscribe | undefined;
  let closed = false;

  function isDue(): boolean {
    // Pings that cannot leave stay out of the queue, so its count shows only the driver's own work.
    if (
      closed ||
      waiting === 0 ||
      !online.get() ||
      log.batches.get().length > 0
    ) {
      return false;
    }
    return (
      waiting >= LIMITS.pingsPerBatch ||
      lastQueuedAt === null ||
      timeApart(lastQueuedAt, clock.now()) >= BATCH_INTERVAL
    );
  }

  async function queueIfDue(): Promise<void> {
    if (!isDue()) {
      return;
    }
    const {moved, left} = await log.queueRound();
    waiting = left;
    if (moved > 0 && left === 0 && !closed) {
      lastQueuedAt = clock.now();
      cancelTimer?.();
      cancelTimer = clock.after(BATCH_INTERVAL, hurry);
    }
  }

  /** On a full disk a ping is lost or stays stored, and the next fix tries again. */
  function inTurn(work: () => Promise<void>): Promise<void> {
    return turns.runExclusive(work).catch(() => undefined);
  }

  function hurry(): Promise<void> {
    lastQueuedAt = null;
    return inTurn(queueIfDue);
  }

  const subscriptions = [online, log.batches].map(signal =>
    signal.subscribe(() => inTurn(queueIfDue)),
  );

  return {
    hurry,
    take(fix, routeId) {
      const isSample = isSampleDue(lastSample, fix);
      lastSample = isSample ? fix : lastSample;
      // Every fix looks at the clock, because timers may not run while the app is in the background.
      inTurn(async () => {
        if (isSample) {
          waiting = await log.store({...fix, routeId});
        }
        await queueIfDue();
      });
    },
    reset() {
      turns.cancel();
      lastSample = null;
      lastQueuedAt = null;
    },
    close() {
      closed = true;
      turns.cancel();
      cancelTimer?.();
      subscriptions.forEach(unsubscribe => unsubscribe());
    },
  };
}
