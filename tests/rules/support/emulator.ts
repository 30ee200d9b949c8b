import {isDeepStrictEqual} from 'node:util';
import {
  initializeTestEnvironment,
  type RulesTestEnvironment,
} from '@firebase/rules-unit-testing';
import {deleteApp, initializeApp} from 'firebase/app';
import * as lite from 'firebase/firestore/lite';
import {HOST, stackPorts} from '../../../dev/stack/addresses';
import {RULES} from '../../support/rules';
import {
  but,
  nameOf,
  set,
  type Case,
  type Doc,
  type Listing,
  type Request,
} from './case';
import {CAST, type Person, type Who} from './cast';
import {staff} from './serverDocs';

/** The emulator lets this token past the rules, as the Admin SDK is. */
const SERVER_TOKEN = 'owner';

export interface RulesProject {
  load(rules: string): Promise<unknown>;
  /** Rejects on any failure but a refusal by the rules. One call at a time. */
  isAllowed(
    who: Who,
    attempt: Pick<Case, 'given' | 'request'>,
  ): Promise<boolean>;
  close(): Promise<void>;
}

function toQuery(
  store: lite.Firestore,
  {collection, group, where = [], anyOf = []}: Listing,
): lite.Query {
  const [all, some] = [where, anyOf].map(conditions =>
    conditions.map(condition => lite.where(...condition)),
  );
  return lite.query(
    group
      ? lite.collectionGroup(store, collection)
      : lite.collection(store, collection),
    lite.and(...all, lite.or(...some)),
  );
}

function send(store: lite.Firestore, request: Request): Promise<unknown> {
  if ('get' in request) {
    return lite.getDoc(lite.doc(store, request.get));
  }
  if ('list' in request) {
    return lite.getDocs(toQuery(store, request.list));
  }
  const batch = lite.writeBatch(store);
  for (const change of request.commit) {
    const ref = lite.doc(store, change.path);
    if (change.mode === 'delete') {
      batch.delete(ref);
    } else {
      batch[change.mode](ref, change.fields);
    }
  }
  return batch.commit();
}

/** A project of its own in the running emulator, reached through the SDK that the phone writes with. */
export async function openRulesProject(): Promise<RulesProject> {
  const projectId = `demo-rules-${process.pid}`;
  const port = stackPorts.firestore;
  const load = (rules: string): Promise<RulesTestEnvironment> =>
    initializeTestEnvironment({
      projectId,
      firestore: {host: HOST, port, rules},
    });
  const environment = await load(RULES);
  const stores = new Map<string, lite.Firestore>();
  // What the project is known to hold. Most attempts are refused, and leave it fit for the next.
  let stored: Doc[] | null = null;
  lite.setLogLevel('silent');

  function storeFor(token: Person['token'] | string): lite.Firestore {
    const name = JSON.stringify(token);
    let store = stores.get(name);
    if (!store) {
      store = lite.getFirestore(initializeApp({projectId}, name));
      lite.connectFirestoreEmulator(store, HOST, port, {
        mockUserToken: token ?? undefined,
      });
      stores.set(name, store);
    }
    return store;
  }

  async function hold(docs: Doc[]): Promise<void> {
    if (!isDeepStrictEqual(docs, stored)) {
      stored = null;
      await environment.clearFirestore();
      await send(storeFor(SERVER_TOKEN), set(...docs));
    }
  }

  return {
    load,
    async isAllowed(who, {given, request}) {
      const {token, account}: Person = CAST[who];
      const docs = [
        ...given,
        ...staff.map(doc =>
          nameOf(doc.path) === token?.sub ? but(doc, {...account}) : doc,
        ),
      ];
      await hold(docs);
      stored = null;
      const allowed = await send(storeFor(token), request).then(
        () => true,
        error =>
          error.code === 'permission-denied' ? false : Promise.reject(error),
      );
      stored = allowed && 'commit' in request ? null : docs;
      return allowed;
    },
    async close() {
      await environment.clearFirestore();
      await Promise.all(
        [...stores.values()].map(store => deleteApp(store.app)),
      );
    },
  };
}
