import * as lite from 'firebase/firestore/lite';
import {toStored} from '../../domain/time';
import type {Documents, Query, ServerDocument, Write} from '../ports/backend';
import {buildQuery} from './buildQuery';

function mapValues(
  fields: object,
  convert: (value: unknown) => unknown,
): lite.DocumentData {
  return Object.fromEntries(
    Object.entries(fields).map(([name, value]) => [name, convert(value)]),
  );
}

function encode({fields, stamp}: Write): lite.DocumentData {
  return {
    ...mapValues(toStored(fields), value =>
      value instanceof Uint8Array ? lite.Bytes.fromUint8Array(value) : value,
    ),
    ...Object.fromEntries(stamp.map(name => [name, lite.serverTimestamp()])),
  };
}

function decode(snapshot: lite.QueryDocumentSnapshot): ServerDocument {
  return {
    ...mapValues(snapshot.data(), value =>
      value instanceof lite.Bytes ? value.toUint8Array() : value,
    ),
    id: snapshot.id,
  };
}

/**
 * On the lite SDK, which has no cache. Offline, the full one answers a query with no documents,
 * and keeps a write to send later, over newer values and even in another driver's session.
 */
export function createDocuments(
  store: lite.Firestore,
  requireDriver: () => Promise<void>,
): Documents {
  const build = (query: Query): lite.Query =>
    buildQuery<lite.Firestore, lite.Query>(lite, store, query);
  return {
    async read(path) {
      await requireDriver();
      const snapshot = await lite.getDoc(lite.doc(store, path));
      return snapshot.exists() ? decode(snapshot) : null;
    },
    async query(query) {
      await requireDriver();
      return (await lite.getDocs(build(query))).docs.map(decode);
    },
    async count(query) {
      await requireDriver();
      return (await lite.getCount(build(query))).data().count;
    },
    async commit(writes) {
      await requireDriver();
      const batch = lite.writeBatch(store);
      for (const write of writes) {
        const target = lite.doc(store, write.path);
        if (write.mode === 'set') {
          batch.set(target, encode(write));
        } else {
          batch.update(target, encode(write));
        }
      }
      await batch.commit();
    },
  };
}
