import {Mutex} from 'async-mutex';
import type {Unsubscribe} from '../../lib/signal';
import type {Ports} from '../ports';
import type {Core} from '../workspace/types';
import {backoffAfter} from './backoff';
import type {Connection} from './connection';

interface Watcher extends Pick<Core, 'watch'> {
  /** Attaches again each listener that has failed, or whose query has changed. */
  revive(): void;
}

export function createWatcher(
  {backend: {listeners}, clock}: Ports,
  connection: Connection,
): Watcher {
  const watches = new Set<() => void>();
  const revive = (): void => watches.forEach(align => align());

  connection.online.subscribe(online => {
    revive();
    if (!online) {
      // The SDK would otherwise keep a dead stream, or wait out its own backoff when the network returns.
      listeners.reset().catch(() => undefined);
    }
  });

  return {
    revive,
    watch(query, onSnapshot) {
      const turns = new Mutex();
      let attachedTo: string | null = null;
      // Ends the listener, or the wait before the next one.
      let release: Unsubscribe | undefined;
      let failures = 0;

      function detach(): void {
        release?.();
        [release, attachedTo] = [undefined, null];
      }

      function attach(): void {
        const wanted = query();
        const isCurrent = (): boolean => release === unlisten;
        const fail = (): void => {
          if (isCurrent()) {
            detach();
            failures += 1;
            release = clock.after(backoffAfter(failures), align);
            connection.check();
          }
        };
        const unlisten = listeners.listen(
          wanted,
          snapshot =>
            turns.runExclusive(async () => {
              if (isCurrent()) {
                await onSnapshot(snapshot).then(() => (failures = 0), fail);
              }
            }),
          fail,
        );
        [release, attachedTo] = [unlisten, JSON.stringify(wanted)];
      }

      function align(): void {
        if (!connection.online.get()) {
          detach();
        } else if (attachedTo !== JSON.stringify(query())) {
          detach();
          attach();
        }
      }

      watches.add(align);
      align();
      return () => {
        watches.delete(align);
        detach();
      };
    },
  };
}
