import {paths} from '../../domain/paths';
import {SECOND} from '../../domain/time';
import {coalesce} from '../../lib/coalesce';
import {withDeadline} from '../../lib/deadline';
import {
  createEmitter,
  createSignal,
  type Events,
  type Signal,
  type Unsubscribe,
} from '../../lib/signal';
import {errorCode, isDenied} from '../firebase/errors';
import type {Ports} from '../ports';
import type {Documents, ServerDocument} from '../ports/backend';
import type {SessionEnd} from '../session/types';
import {createRequests} from './requests';

const VERIFY_DEADLINE = 15 * SECOND;
const REPROBE = {step: 5 * SECOND, longest: 30 * SECOND};

/** Whether the server answers, and still accepts this driver. A read of the driver's own document decides both. */
export interface Connection {
  documents: Documents;
  /** False until `start`, and for good once the session has ended. */
  online: Signal<boolean>;
  answers: Events<void>;
  /** The driver's document, each time that a check finds it active. */
  drivers: Events<ServerDocument>;
  ended: Events<SessionEnd>;
  /** Asks the server afresh, and resolves `online`. Never rejects. */
  check(): Promise<boolean>;
  start(): void;
  close(): void;
}

function questionsSession(error: unknown): boolean {
  return /^(permission-denied|unauthenticated|auth\/(?!network))/.test(
    errorCode(error),
  );
}

export function createConnection(
  {backend, clock, connected}: Ports,
  driverId: string,
): Connection {
  const online = createSignal(false);
  const requests = createRequests(
    backend.documentsFor(driverId),
    clock,
    online.get,
  );
  const drivers = createEmitter<ServerDocument>();
  const ended = createEmitter<SessionEnd>();
  let stopFollowing: Unsubscribe | null = null;
  let cancelReprobe: Unsubscribe | undefined;
  let silences = 0;
  let networkChanges = 0;

  const hasNetwork = (): boolean => stopFollowing !== null && connected.get();

  async function readDriver(): Promise<ServerDocument | SessionEnd> {
    const driver = await requests.probe(paths.driver(driverId));
    return driver?.active === true ? driver : 'disabled';
  }

  /** Rejects when the server gave no answer: a failed network never ends a session. */
  async function askServer(): Promise<ServerDocument | SessionEnd> {
    try {
      return await readDriver();
    } catch (error) {
      if (!questionsSession(error)) {
        throw error;
      }
    }
    const verdict = await withDeadline(
      clock,
      VERIFY_DEADLINE,
      backend.auth.verify(driverId),
    );
    // A new token that is refused as well has lost the driver role.
    return verdict === 'valid'
      ? readDriver().catch(error =>
          isDenied(error) ? 'disabled' : Promise.reject(error),
        )
      : verdict;
  }

  function setOnline(value: boolean): void {
    cancelReprobe?.();
    silences = value ? 0 : silences + 1;
    online.set(value);
    if (!value) {
      requests.abandon();
    }
    if (!value && hasNetwork()) {
      cancelReprobe = clock.after(
        Math.min(silences * REPROBE.step, REPROBE.longest),
        check,
      );
    }
  }

  /** A new network is trusted until it fails, so that the backlog leaves without waiting for a probe. */
  function followNetwork(): void {
    networkChanges += 1;
    setOnline(hasNetwork());
  }

  function close(): void {
    stopFollowing?.();
    stopFollowing = null;
    followNetwork();
  }

  const check = coalesce(async (): Promise<boolean> => {
    if (!hasNetwork()) {
      return false;
    }
    const askedOn = networkChanges;
    const answer = await askServer().catch(() => null);
    if (askedOn !== networkChanges) {
      return online.get();
    }
    if (typeof answer === 'string') {
      close();
      ended.emit(answer);
    } else {
      setOnline(answer !== null);
      if (answer) {
        drivers.emit(answer);
      }
    }
    return online.get();
  });

  requests.doubts.subscribe(() => online.get() && check());

  return {
    documents: requests.documents,
    answers: requests.answers,
    online,
    drivers,
    ended,
    check,
    close,
    start() {
      stopFollowing = connected.subscribe(followNetwork);
      followNetwork();
    },
  };
}
