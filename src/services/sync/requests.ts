import {SECOND} from '../../domain/time';
import {CodedError} from '../../lib/codedError';
import {withDeadline} from '../../lib/deadline';
import {createEmitter, type Events, type Unsubscribe} from '../../lib/signal';
import type {Documents, ServerDocument, Write} from '../ports/backend';
import type {Clock} from '../ports/device';

const DEADLINES = {probe: 10 * SECOND, small: 20 * SECOND, query: 60 * SECOND};

/** Deadlines stretch for the uploads in the way, as if the link ran at 32 kbit/s. */
const MS_PER_BYTE = 1 / 3;

/** A request that has heard nothing for this long raises a doubt, well before its deadline. */
const PATIENCE = 5 * SECOND;

/** Firestore requests under deadlines, which the lite SDK does not have. */
interface Requests {
  documents: Documents;
  /** A read that goes out even while offline, and raises no doubt. */
  probe(path: string): Promise<ServerDocument | null>;
  answers: Events<void>;
  /** A request failed, or the server has gone quiet. */
  doubts: Events<void>;
  /** Rejects every request that is still waiting. */
  abandon(): void;
}

function uploadBytes(writes: Write[]): number {
  return writes
    .flatMap(write => Object.values(write.fields))
    .reduce<number>(
      (sum, value) => sum + (value instanceof Uint8Array ? value.length : 0),
      0,
    );
}

export function createRequests(
  server: Documents,
  clock: Clock,
  isOnline: () => boolean,
): Requests {
  const answers = createEmitter();
  const doubts = createEmitter();
  const abandoned = createEmitter<Error>();
  const offline = (): Error =>
    new CodedError('unavailable', 'The phone is offline');
  let bytesInFlight = 0;
  let answered = 0;

  async function timed<T>(deadline: number, request: Promise<T>): Promise<T> {
    let release: Unsubscribe | undefined;
    const unlessAbandoned = new Promise<T>((resolve, reject) => {
      release = abandoned.subscribe(reject);
      request.then(resolve, reject);
    });
    const result = await withDeadline(
      clock,
      deadline + bytesInFlight * MS_PER_BYTE,
      unlessAbandoned,
    ).finally(release);
    answered += 1;
    answers.emit();
    return result;
  }

  async function send<T>(
    deadline: number,
    request: () => Promise<T>,
    bytes: number = 0,
  ): Promise<T> {
    if (!isOnline()) {
      throw offline();
    }
    const answeredBefore = answered;
    const cancelDoubt = clock.after(
      PATIENCE,
      () => answered === answeredBefore && doubts.emit(),
    );
    bytesInFlight += bytes;
    try {
      return await timed(deadline, request());
    } catch (error) {
      doubts.emit();
      throw error;
    } finally {
      bytesInFlight -= bytes;
      cancelDoubt();
    }
  }

  return {
    answers,
    doubts,
    abandon: () => abandoned.emit(offline()),
    probe: path => timed(DEADLINES.probe, server.read(path)),
    documents: {
      read: path => send(DEADLINES.small, () => server.read(path)),
      count: query => send(DEADLINES.small, () => server.count(query)),
      query: query => send(DEADLINES.query, () => server.query(query)),
      commit: writes =>
        send(DEADLINES.small, () => server.commit(writes), uploadBytes(writes)),
    },
  };
}
