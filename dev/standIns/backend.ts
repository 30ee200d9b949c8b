import {deleteApp, initializeApp} from 'firebase/app';
import {
  connectAuthEmulator,
  inMemoryPersistence,
  initializeAuth,
  type Persistence,
} from 'firebase/auth';
import * as live from 'firebase/firestore';
import * as lite from 'firebase/firestore/lite';
import {connectFunctionsEmulator, getFunctions} from 'firebase/functions';
import {newId} from '../../src/lib/newId';
import {createBackend} from '../../src/services/firebase/backend';
import type {Backend} from '../../src/services/ports/backend';
import {HOST, PROJECT_ID, stackPorts} from '../stack/addresses';

export interface EmulatorOptions {
  projectId?: string;
  host?: string;
  ports?: Record<'auth' | 'firestore' | 'functions', number>;
  /** Where the tokens are kept. In memory by default. */
  persistence?: Persistence;
}

export interface EmulatedBackend extends Backend {
  close(): Promise<void>;
}

/** The app's real backend on its own copy of the Firebase SDKs, pointed at the emulators. */
export function createEmulatedBackend({
  projectId = PROJECT_ID,
  host = HOST,
  ports = stackPorts,
  persistence = inMemoryPersistence,
}: EmulatorOptions = {}): EmulatedBackend {
  const app = initializeApp({projectId, apiKey: 'emulator'}, newId());

  const auth = initializeAuth(app, {persistence});
  connectAuthEmulator(auth, `http://${host}:${ports.auth}`, {
    disableWarnings: true,
  });
  const functions = getFunctions(app);
  connectFunctionsEmulator(functions, host, ports.functions);
  const store = lite.getFirestore(app);
  lite.connectFirestoreEmulator(store, host, ports.firestore);

  function openLiveStore(): live.Firestore {
    const liveStore = live.getFirestore(app);
    live.connectFirestoreEmulator(liveStore, host, ports.firestore);
    return liveStore;
  }

  return {
    ...createBackend({auth, functions, store, openLiveStore}),
    close: () => deleteApp(app),
  };
}
