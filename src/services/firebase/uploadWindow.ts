import {SECOND} from '../../domain/time';
import type {Clock} from '../ports/device';

/**
 * Four chunks fill a 5 Mbit/s link with a 300 ms round trip, and are all that a message can find
 * ahead of it there. They also leave one of Android's five connections to a host free.
 */
const WIDEST = 4;
const AT_FIRST = 3;

/** A chunk that takes longer than this has found a queue, and so would a message. */
const SLOW = 2 * SECOND;

type Request = () => Promise<void>;

interface UploadWindow {
  /** Starts no more after a failure, and rejects once those under way have settled. */
  sendAll(requests: Request[]): Promise<void>;
}

/** Runs requests in the order given, as many at once as the link carries without delay. */
export function createUploadWindow(clock: Pick<Clock, 'now'>): UploadWindow {
  const waiting: (() => void)[] = [];
  let width = AT_FIRST;
  let inFlight = 0;

  function admit(): void {
    while (inFlight < width && waiting.length > 0) {
      inFlight += 1;
      waiting.shift()?.();
    }
  }

  async function sendInTurn(
    request: Request,
    failures: unknown[],
  ): Promise<void> {
    await new Promise<void>(resolve => {
      waiting.push(resolve);
      admit();
    });
    try {
      if (failures.length === 0) {
        const startedAt = clock.now();
        await request();
        const slow = clock.now() - startedAt > SLOW;
        width = slow ? Math.ceil(width / 2) : Math.min(width + 1, WIDEST);
      }
    } catch (error) {
      failures.push(error);
      width = 1;
    }
    inFlight -= 1;
    admit();
  }

  return {
    async sendAll(requests) {
      const failures: unknown[] = [];
      await Promise.all(requests.map(request => sendInTurn(request, failures)));
      if (failures.length > 0) {
        throw failures[0];
      }
    },
  };
}
