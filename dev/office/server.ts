import {getApps, initializeApp} from 'firebase-admin/app';
import {createServer, type Server} from '../../functions/operations';
import {emulatorEnvironment, PROJECT_ID} from '../stack/addresses';

/** The Admin SDK on the local emulators, whatever project the shell points at. */
export function emulatedServer(): Server {
  Object.assign(process.env, emulatorEnvironment);
  const app = getApps().find(({name}) => name === PROJECT_ID);
  return createServer(
    app ?? initializeApp({projectId: PROJECT_ID}, PROJECT_ID),
  );
}
