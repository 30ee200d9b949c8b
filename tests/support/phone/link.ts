import assert from 'node:assert';
import {setImmediate as nextTurn} from 'node:timers/promises';
import {CodedError} from '../../../src/lib/codedError';
import type {Backend, Query, Write} from '../../../src/services/ports/backend';
import {eventually} from '../eventually';

export type Request =
  | {op: 'read'; path: string}
  | {op: 'query' | 'count' | 'listen'; query: Query}
  | {op: 'commit'; writes: Write[]}
  | {op: 'call'; name: string; data: unknown}
  | {op: 'signIn' | 'verify'};

/** Stands between the app and the server. `send` may be called late, twice or never. */
export type Interceptor = (
  request: Request,
  send: () => Promise<unknown>,
) => Promise<unknown>;

export const never = <T>() => new Promise<T>(() => {});

const LOCK_TIMED_OUT = /Transaction lock timeout|Service call error/;

/** A busy emulator soon gives up on a lock. The app would back off, and a test's clock stands still. */
const outwaitingLocks = (
  commit: () => Promise<void>,
  tries = 5,
): Promise<void> =>
  commit().catch(error =>
    tries > 1 && LOCK_TIMED_OUT.test(error.message)
      ? outwaitingLocks(commit, tries - 1)
      : Promise.reject(error),
  );

/** The way from one phone to the server, and the faults on it. It outlasts restarts. */
export function createLink(network: () => 'online' | 'offline' | 'silent') {
  const interceptors = new Set<Interceptor>();
  const requests: Request[] = [];
  const atServer = new Set<Promise<unknown>>();
  const unanswered = new Set<Query>();
  let expired = false;

  function track<T>(answer: Promise<T>) {
    atServer.add(answer);
    return answer.finally(() => atServer.delete(answer));
  }

  async function carry<T>(request: Request, send: () => Promise<T>) {
    requests.push(request);
    if (network() === 'offline') {
      throw new CodedError('unknown', 'No network');
    }
    if (network() === 'silent') {
      return never<T>();
    }
    const chain = [...interceptors].reduce<() => Promise<unknown>>(
      (next, intercept) => () => intercept(request, next),
      () => track(send()),
    );
    return (await chain()) as T;
  }

  // The emulators accept expired and revoked tokens, so the refusal is played here.
  const withToken = <T>(request: Request, send: () => Promise<T>) =>
    carry(request, () =>
      expired
        ? Promise.reject(new CodedError('auth/user-token-expired', 'Expired'))
        : send(),
    );

  function attach(real: Backend): Backend {
    return {
      call: (name, data) =>
        carry({op: 'call', name, data}, () => real.call(name, data)),
      auth: {
        signOut: real.auth.signOut,
        async signIn(token) {
          await carry({op: 'signIn'}, () => real.auth.signIn(token));
          expired = false;
        },
        verify: driverId =>
          carry({op: 'verify'}, async () =>
            expired ? 'expired' : real.auth.verify(driverId),
          ),
      },
      documentsFor(driverId) {
        const documents = real.documentsFor(driverId);
        return {
          read: path =>
            withToken({op: 'read', path}, () => documents.read(path)),
          query: query =>
            withToken({op: 'query', query}, () => documents.query(query)),
          count: query =>
            withToken({op: 'count', query}, () => documents.count(query)),
          commit: writes =>
            withToken({op: 'commit', writes}, () =>
              outwaitingLocks(() => documents.commit(writes)),
            ),
        };
      },
      listeners: {
        reset: real.listeners.reset,
        listen(query, onSnapshot, onError) {
          let wanted = true;
          let unlisten = () => {};
          withToken({op: 'listen', query}, async () => {
            if (wanted) {
              unanswered.add(query);
              unlisten = real.listeners.listen(
                query,
                snapshot => {
                  unanswered.delete(query);
                  // A stream that loses a snapshot is broken, and says so.
                  return network() === 'online' && !expired
                    ? onSnapshot(snapshot)
                    : onError(new CodedError('unavailable', 'Broken'));
                },
                onError,
              );
            }
          }).catch(onError);
          return () => {
            wanted = false;
            unanswered.delete(query);
            unlisten();
          };
        },
      },
    };
  }

  return {
    attach,
    /** Everything that the app has tried to send or ask, oldest first. */
    requests,
    /** Waits until the server has answered all that reached it. Moving the clock before then would time requests out. */
    async quiet() {
      await nextTurn();
      while (atServer.size > 0) {
        await Promise.allSettled(atServer);
        await nextTurn();
      }
    },
    /** Waits until each listener has heard from the server. The emulator can miss a write that races one's start. */
    listening: () => eventually(() => assert.equal(unanswered.size, 0)),
    /** Returns the way to take the interceptor out again. */
    intercept(interceptor: Interceptor) {
      interceptors.add(interceptor);
      return () => {
        interceptors.delete(interceptor);
      };
    },
    /** The server refuses this phone's tokens until the next sign-in. */
    expireSession() {
      expired = true;
    },
  };
}
