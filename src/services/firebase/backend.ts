import type {Auth} from 'firebase/auth';
import * as live from 'firebase/firestore';
import * as lite from 'firebase/firestore/lite';
import {httpsCallable, type Functions} from 'firebase/functions';
import {CodedError} from '../../lib/codedError';
import type {Backend} from '../ports/backend';
import {createAuthentication, signedInAs} from './authentication';
import {refusePortalReplies} from './portalReplies';
import {createDocuments} from './documents';
import {createListeners} from './listeners';

/** One Firebase app's services, already pointed at their project. */
interface FirebaseServices {
  auth: Auth;
  functions: Functions;
  store: lite.Firestore;
  openLiveStore(): live.Firestore;
}

export function createBackend({
  auth,
  functions,
  store,
  openLiveStore,
}: FirebaseServices): Backend {
  // By default a failed request is logged whole, with its patient data.
  lite.setLogLevel('silent');
  live.setLogLevel('silent');
  refusePortalReplies();
  return {
    auth: createAuthentication(auth),
    listeners: createListeners(openLiveStore),
    documentsFor: driverId =>
      createDocuments(store, async () => {
        if (!(await signedInAs(auth, driverId))) {
          throw new CodedError(
            'unauthenticated',
            'This driver is not signed in',
          );
        }
      }),
    call: async (name, data) =>
      (await httpsCallable(functions, name)(data)).data,
  };
}
