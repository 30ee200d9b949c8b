import type {FirebaseOptions} from 'firebase/app';
import {Platform} from 'react-native';
import Config from 'react-native-config';

const GOOGLE_KEY = /^AIza[\w-]{35}$/;
const LICENCE = /^\S+$/;

const FORMS = {
  FIREBASE_PROJECT_ID: /^[a-z][a-z\d-]{4,28}[a-z\d]$/,
  FIREBASE_API_KEY: GOOGLE_KEY,
  GOOGLE_MAPS_API_KEY: GOOGLE_KEY,
  LOCATION_LICENSE_ANDROID: LICENCE,
  LOCATION_LICENSE_IOS: LICENCE,
};

type Name = keyof typeof FORMS;

/** A line of `.env`, as it stood when the app was built. */
function setting(name: Name): string {
  return Config[name]?.trim() ?? '';
}

/** The names of the settings that this platform needs and that are missing or malformed. */
export function faultySettings(): string[] {
  const android = Platform.OS === 'android';
  const needed: Name[] = [
    'FIREBASE_PROJECT_ID',
    'FIREBASE_API_KEY',
    android ? 'LOCATION_LICENSE_ANDROID' : 'LOCATION_LICENSE_IOS',
  ];
  if (android && canDrawMap()) {
    needed.push('GOOGLE_MAPS_API_KEY');
  }
  return needed.filter(name => !FORMS[name].test(setting(name)));
}

export function firebaseProject(): FirebaseOptions {
  return {
    projectId: setting('FIREBASE_PROJECT_ID'),
    apiKey: setting('FIREBASE_API_KEY'),
  };
}

/** iOS draws Apple's map. Google's crashes the app without a key. */
export function canDrawMap(): boolean {
  return Platform.OS !== 'android' || setting('GOOGLE_MAPS_API_KEY') !== '';
}
