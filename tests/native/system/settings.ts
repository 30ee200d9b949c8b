import {provide} from './modules';

const COMPLETE = {
  FIREBASE_PROJECT_ID: 'demo-porchlight',
  FIREBASE_API_KEY: 'AIza'.padEnd(39, 'f'),
  GOOGLE_MAPS_API_KEY: 'AIza'.padEnd(39, 'm'),
  LOCATION_LICENSE_ANDROID: 'licence',
  LOCATION_LICENSE_IOS: 'licence',
};

/** What `.env` held at build time. */
export const settings: Record<string, string | undefined> = {};

beforeEach(() => {
  Object.assign(settings, COMPLETE);
});

provide('RNCConfigModule', {getConfig: () => ({config: settings})});
