import {pingSchema} from '../../domain/location';
import {MINUTE, SECOND} from '../../domain/time';
import {
  createEmitter,
  createSignal,
  type Events,
  type Signal,
  type Unsubscribe,
} from '../../lib/signal';
import type {Ports} from '../ports';
import type {Fix, LocationRequest} from '../ports/location';
import {timeApart} from './sampling';

const STALL_AFTER = 2 * MINUTE;
const WARM_UP = 30 * SECOND;

const fixSchema = pingSchema.omit({routeId: true});

type FeedRequest = Omit<LocationRequest, 'onFix'>;

export interface FeedState {
  position: Fix | null;
  stalled: boolean;
  lastFixAt: number | null;
}

const IDLE: FeedState = {position: null, stalled: false, lastFixAt: null};

interface FixFeed {
  state: Signal<FeedState>;
  /** Only sound fixes, and only from the request that is running. */
  fixes: Events<Fix>;
  /** Starts, changes or, with `null`, stops the source. Asking for what already runs does nothing. */
  run(request: FeedRequest | null): Promise<void>;
  /** Has the next `run` start a stalled source afresh. */
  revive(): void;
}

export function createFixFeed({location, clock}: Ports): FixFeed {
  const state = createSignal(IDLE);
  const fixes = createEmitter<Fix>();
  // Unknown at launch, when a task may be left from the last one, and after the source has failed.
  let running: string | undefined;
  let generation = 0;
  let cancelWatchdog: Unsubscribe | undefined;

  function stall(): void {
    state.set({...state.get(), position: null, stalled: true});
  }

  function expectFix(): void {
    cancelWatchdog?.();
    cancelWatchdog = clock.after(STALL_AFTER, stall);
  }

  function start(
    request: FeedRequest,
    isCurrent: () => boolean,
  ): Promise<void> {
    const startedAt = clock.now();
    // A phone opens with its last known place, which may be from before the driver agreed. Only
    // the first moments are screened, so that a clock running ahead of GPS time loses nothing more.
    const isCached = (fix: Fix): boolean =>
      fix.recordedAt < startedAt && timeApart(startedAt, clock.now()) < WARM_UP;
    expectFix();
    return location.start({
      ...request,
      onFix(reported) {
        const {data: fix} = fixSchema.safeParse({
          ...reported,
          recordedAt: Math.floor(reported.recordedAt),
        });
        if (fix && isCurrent() && !isCached(fix)) {
          expectFix();
          state.set({position: fix, stalled: false, lastFixAt: clock.now()});
          fixes.emit(fix);
        }
      },
    });
  }

  function stop(): Promise<void> {
    cancelWatchdog?.();
    state.set(IDLE);
    return location.stop();
  }

  return {
    state,
    fixes,
    async run(request) {
      const wanted = JSON.stringify(request);
      if (wanted === running) {
        return;
      }
      running = wanted;
      const mine = ++generation;
      const isCurrent = (): boolean => mine === generation;
      try {
        await (request ? start(request, isCurrent) : stop());
      } catch {
        if (isCurrent()) {
          running = undefined;
          state.set({...IDLE, stalled: request !== null});
        }
      }
    },
    revive() {
      if (state.get().stalled) {
        running = undefined;
      }
    },
  };
}
