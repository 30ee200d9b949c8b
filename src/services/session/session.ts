import {Mutex} from 'async-mutex';
import {createSignal} from '../../lib/signal';
import {errorCode} from '../firebase/errors';
import {eraseTokens} from '../firebase/tokenStorage';
import type {Ports} from '../ports';
import type {Profile} from '../workspace/types';
import {openWorkspace, type OpenWorkspace} from '../workspace/workspace';
import {purgeRefused, wipeIdleOthers} from './lockedDatabases';
import {createSignInCalls} from './signInCalls';
import type {Session, SessionEnd, SessionState} from './types';
import {createVault, KEY_LOST} from './vault';

export function createSession(ports: Ports): Session {
  const {backend, files, location, secrets} = ports;
  const vault = createVault(ports);
  const calls = createSignInCalls(ports);
  const state = createSignal<SessionState>({phase: 'starting'});
  const turns = new Mutex();
  let current: OpenWorkspace | null = null;

  async function enter(driverId: string, granted?: Profile): Promise<void> {
    const open = await openWorkspace(
      ports,
      await vault.open(driverId),
      granted,
    );
    current = open;
    if (granted) {
      await vault.writeRecord({driverId, standing: 'active'});
    }
    open.ended.subscribe(reason =>
      turns.runExclusive(() =>
        current === open ? lock(open, reason) : undefined,
      ),
    );
    open.start();
    state.set({phase: 'signedIn', workspace: open.workspace});
  }

  async function leave(): Promise<void> {
    const open = current;
    current = null;
    await open?.close();
  }

  /** If a step fails or is interrupted, the next launch meets the same refusal and comes here again. */
  async function lock(open: OpenWorkspace, reason: SessionEnd): Promise<void> {
    state.set({phase: 'signedOut', ended: reason});
    await Promise.allSettled([
      open.workspace.tracking.turnOff('session_ended'),
      reason === 'disabled' && open.purge(),
    ]);
    await Promise.allSettled([
      leave(),
      vault.writeRecord({
        driverId: open.workspace.identity.driverId,
        standing: reason,
      }),
      backend.auth.signOut(),
    ]);
  }

  /** A file that will not go now is swept at the next launch. */
  const sweep = (): Promise<void> => files.sweep().catch(() => undefined);

  /** Auth is told last, because it makes even a sign-out wait for its first call to the network. */
  async function wipe(driverId?: string): Promise<void> {
    if (driverId !== undefined) {
      await vault.wipe(driverId);
    }
    await Promise.all([sweep(), eraseTokens(secrets)]);
    state.set({phase: 'signedOut', ended: null});
    await backend.auth.signOut();
    await vault.writeRecord(null);
  }

  async function launch(): Promise<void> {
    const [record] = await Promise.all([vault.readRecord(), sweep()]);
    // On iOS the keychain outlives an uninstall, and the database does not.
    const hasDatabase =
      record !== null && (await vault.drivers()).includes(record.driverId);
    if (hasDatabase && record.standing === 'active') {
      return enter(record.driverId);
    }
    // The location task can outlive the process, and tokens a sign-in that was cut short.
    Promise.allSettled([location.stop(), backend.auth.signOut()]);
    if (record === null) {
      state.set({phase: 'signedOut', ended: null});
    } else if (
      hasDatabase &&
      (record.standing === 'expired' || record.standing === 'disabled')
    ) {
      state.set({phase: 'signedOut', ended: record.standing});
    } else {
      await wipe(record.driverId);
    }
  }

  async function signOut(discard: boolean): Promise<boolean> {
    // A database that will not open may hold anything.
    if (!discard && (current?.hasUnsentWork() ?? true)) {
      return false;
    }
    // With an unreadable record there is no telling whose database to erase, so all of them stay.
    const driverId =
      current?.workspace.identity.driverId ??
      (await vault.readRecord().catch(() => null))?.driverId;
    if (driverId !== undefined) {
      await vault.writeRecord({driverId, standing: 'leaving'});
    }
    state.set({phase: 'starting'});
    await current?.takeLeave();
    await leave()
      .then(() => wipe(driverId))
      .catch(becomeUnavailable);
    return true;
  }

  function becomeUnavailable(): void {
    state.set({phase: 'unavailable'});
  }

  /** A lost key would refuse every sign-in, so it leads to where the driver can retry or start over. */
  async function admit(granted: Profile): Promise<void> {
    const driverId = granted.driver.id;
    await wipeIdleOthers(ports, vault, driverId);
    try {
      await enter(driverId, granted);
    } catch (error) {
      if (errorCode(error) !== KEY_LOST) {
        throw error;
      }
      await vault.writeRecord({driverId, standing: 'active'});
      becomeUnavailable();
    }
  }

  return {
    state,
    start: () =>
      turns.runExclusive(() =>
        current ? undefined : launch().catch(becomeUnavailable),
      ),
    stop: () =>
      turns.runExclusive(() => {
        state.set({phase: 'starting'});
        return leave();
      }),
    signOut: ({discard}) => turns.runExclusive(() => signOut(discard)),
    requestCode: email =>
      turns.runExclusive(async () => {
        const problem = await calls.requestCode(email);
        if (problem?.reason === 'no_account' && !current) {
          await purgeRefused(ports, vault, email).catch(() => undefined);
        }
        return problem;
      }),
    submitCode: (email, code) =>
      turns.runExclusive(async () => {
        const answer = current ? null : await calls.redeemCode(email, code);
        if (answer === null || 'reason' in answer) {
          return answer;
        }
        try {
          await admit(answer);
          return null;
        } catch {
          await Promise.allSettled([leave(), backend.auth.signOut()]);
          return {reason: 'storage'};
        }
      }),
  };
}
