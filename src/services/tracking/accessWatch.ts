import {Mutex} from 'async-mutex';
import {createSignal, type Signal} from '../../lib/signal';
import type {Ports} from '../ports';
import {isRevoked, readAccess, type Access} from './access';
import type {ConsentKeeper} from './consent';

interface AccessWatch extends Signal<Access | null> {
  /** Reads the phone's settings again, and ends sharing if the location permission is gone. */
  check(): Promise<void>;
}

export function watchAccess(ports: Ports, consent: ConsentKeeper): AccessWatch {
  const current = createSignal<Access | null>(null);
  // One reading at a time, so that one from before a prompt is never applied after a later one.
  const turns = new Mutex();

  async function check(): Promise<void> {
    const access = await readAccess(ports);
    const {period, blocked} = consent.choice.get();
    const ended =
      period && isRevoked(access) ? consent.end('permission_revoked') : null;
    current.set(access);
    await ended;
    if (blocked && access.background) {
      // Only the driver's own tap turns sharing on, so a permission granted later leaves it off.
      await consent.note({blocked: false});
    }
  }

  return {
    get: current.get,
    subscribe: current.subscribe,
    check: () => turns.runExclusive(check),
  };
}
