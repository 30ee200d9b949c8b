import * as live from 'firebase/firestore';
import type {Listeners, ServerDocument} from '../ports/backend';
import {buildQuery} from './buildQuery';

/** The full SDK only listens. It is opened on first use, since a terminated one cannot start again. */
export function createListeners(openStore: () => live.Firestore): Listeners {
  let store: live.Firestore | null = null;
  return {
    listen(query, onSnapshot, onError) {
      store ??= openStore();
      const decoded = new Map<string, ServerDocument>();

      function decode(snapshot: live.QueryDocumentSnapshot): ServerDocument {
        const document = decoded.get(snapshot.id) ?? {
          ...snapshot.data(),
          id: snapshot.id,
        };
        decoded.set(snapshot.id, document);
        return document;
      }

      return live.onSnapshot(
        buildQuery<live.Firestore, live.Query>(live, store, query),
        // Without these, the server's confirmation of a cached result would go unreported.
        {includeMetadataChanges: true},
        snapshot => {
          snapshot
            .docChanges()
            .forEach(change => decoded.delete(change.doc.id));
          if (!snapshot.metadata.fromCache) {
            onSnapshot({documents: snapshot.docs.map(decode)});
          }
        },
        onError,
      );
    },
    async reset() {
      const open = store;
      store = null;
      if (open) {
        await live.terminate(open);
      }
    },
  };
}
