import type {Unsubscribe} from '../../lib/signal';

/** A document's fields with its `id`. Parse it with a schema from `domain/`. */
export type ServerDocument = {id: string} & Record<string, unknown>;

/** An instant is compared as a `Date`. */
export type Condition = [
  field: string,
  operator: '==' | '<' | '<=' | '>' | '>=' | 'in',
  value: unknown,
];

/** A query as data, so that a test can hold it against `firestore.indexes.json`. */
export interface Query {
  collection: string;
  where?: Condition[];
  /** At least one of these holds, as well as all of `where`. */
  anyOf?: Condition[];
  orderBy?: [field: string, direction: 'asc' | 'desc'][];
  /** One value for each `orderBy` field. */
  startAfter?: unknown[];
  limit?: number;
}

export interface Write {
  path: string;
  /** `set` writes the whole document; `update` changes only the given fields. */
  mode: 'set' | 'update';
  /** In domain form: instants are stored as timestamps, and a `Uint8Array` as bytes. */
  fields: Record<string, unknown>;
  /** The fields that take the server's time. */
  stamp: string[];
}

/** Requests that the server answers, or that reject. Nothing is cached or sent later. */
export interface Documents {
  read(path: string): Promise<ServerDocument | null>;
  query(query: Query): Promise<ServerDocument[]>;
  count(query: Query): Promise<number>;
  /** All of the writes or none. */
  commit(writes: Write[]): Promise<void>;
}

export interface Snapshot {
  /** Everything that matches now. */
  documents: ServerDocument[];
}

export interface Listeners {
  /** Reports only what the server has confirmed. After `onError` the listener is dead. */
  listen(
    query: Query,
    onSnapshot: (snapshot: Snapshot) => void,
    onError: (error: unknown) => void,
  ): Unsubscribe;
  /** Ends every listener and drops what they held in memory. `listen` works again afterwards. */
  reset(): Promise<void>;
}

export type SessionVerdict = 'valid' | 'expired' | 'disabled';

export interface Authentication {
  signIn(customToken: string): Promise<void>;
  /** Clears the stored tokens. Needs no network. */
  signOut(): Promise<void>;
  /** Asks the server for a new token for this driver. Rejects when it cannot be reached. */
  verify(driverId: string): Promise<SessionVerdict>;
}

/** Firebase, as the services use it. Deadlines and retries are the caller's. */
export interface Backend {
  auth: Authentication;
  /** Rejects each request unless that driver is the one signed in. */
  documentsFor(driverId: string): Documents;
  listeners: Listeners;
  /** Calls a Cloud Function. A refusal rejects with the function's `code` and `details`. */
  call(name: string, data: unknown): Promise<unknown>;
}
