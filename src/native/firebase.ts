import {initializeApp, type FirebaseOptions} from 'firebase/app';
import {
  getReactNativePersistence,
  initializeAuth,
  type Persistence,
} from 'firebase/auth';
import {getFirestore as getLiveStore} from 'firebase/firestore';
import {getFirestore} from 'firebase/firestore/lite';
import {getFunctions} from 'firebase/functions';
import {systemClock} from '../lib/systemClock';
import {createBackend} from '../services/firebase/backend';
import {createTokenStorage} from '../services/firebase/tokenStorage';
import type {Backend} from '../services/ports/backend';
import {secrets} from './secrets';

export function keychainPersistence(): Persistence {
  return getReactNativePersistence(createTokenStorage(secrets, systemClock));
}

export function connectFirebase(project: FirebaseOptions): Backend {
  const app = initializeApp(project);
  return createBackend({
    auth: initializeAuth(app, {persistence: keychainPersistence()}),
    functions: getFunctions(app),
    store: getFirestore(app),
    openLiveStore: () => getLiveStore(app),
  });
}
