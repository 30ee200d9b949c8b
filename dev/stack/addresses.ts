import firebaseConfig from '../../firebase.json';

/** The `demo-` prefix keeps every Firebase tool away from hosted services. */
export const PROJECT_ID = 'demo-porchlight';
export const HOST = '127.0.0.1';

const MAX_OFFSET = 50_000;
const offset = Number(process.env.PORCHLIGHT_PORT_OFFSET ?? 0);
if (!Number.isInteger(offset) || offset < 0 || offset > MAX_OFFSET) {
  throw new Error(
    `PORCHLIGHT_PORT_OFFSET must be a whole number from 0 to ${MAX_OFFSET}.`,
  );
}

const {auth, firestore, functions} = firebaseConfig.emulators;

/** Every port of the local stack. `PORCHLIGHT_PORT_OFFSET` moves them all, so stacks can run side by side. */
export const stackPorts = {
  auth: auth.port + offset,
  firestore: firestore.port + offset,
  functions: functions.port + offset,
  websocket: 9150 + offset,
  hub: 4400 + offset,
  logging: 4500 + offset,
  eventarc: 9299 + offset,
  tasks: 9499 + offset,
  smtp: 2525 + offset,
  translation: 5305 + offset,
  control: 5406 + offset,
};

/** Where `npm run dev`, and the acceptance tests, serve the app. */
export const webPorts = {dev: 5173 + offset, acceptance: 4173 + offset};

export const addresses = {
  control: `http://${HOST}:${stackPorts.control}`,
  functions: `http://${HOST}:${stackPorts.functions}/${PROJECT_ID}/us-central1`,
  dev: `http://${HOST}:${webPorts.dev}`,
  acceptance: `http://${HOST}:${webPorts.acceptance}`,
};

/** Points the Admin SDK and the rules-testing library at the emulators. */
export const emulatorEnvironment = {
  GCLOUD_PROJECT: PROJECT_ID,
  FIRESTORE_EMULATOR_HOST: `${HOST}:${stackPorts.firestore}`,
  FIREBASE_AUTH_EMULATOR_HOST: `${HOST}:${stackPorts.auth}`,
  METADATA_SERVER_DETECTION: 'none',
};
