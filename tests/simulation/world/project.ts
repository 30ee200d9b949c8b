import {initializeTestEnvironment} from '@firebase/rules-unit-testing';
import {deleteApp, initializeApp} from 'firebase-admin/app';
import {getFirestore} from 'firebase-admin/firestore';
import {emulatedServer} from '../../../dev/office/server';
import {HOST, stackPorts} from '../../../dev/stack/addresses';
import {RULES} from '../../support/rules';
import {unique} from '../../support/office';

/** A Firestore project that no other test sees, with its own copy of the rules. Accounts are the stack's. */
export async function openProject(rules = RULES) {
  const id = unique('demo-simulation');
  const load = () =>
    initializeTestEnvironment({
      projectId: id,
      firestore: {host: HOST, port: stackPorts.firestore, rules},
    });
  const environment = await load();
  const app = initializeApp({projectId: id}, id);
  return {
    id,
    server: {...emulatedServer(), db: getFirestore(app)},
    async clear() {
      // The emulator's queries slow down with every document that it holds.
      await environment.clearFirestore();
      // It also keeps each evaluation of the rules until they are loaded again, and would run out of memory.
      await load();
    },
    close: () => deleteApp(app),
  };
}

export type Project = Awaited<ReturnType<typeof openProject>>;
