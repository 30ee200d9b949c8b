import {settings} from '../../tests/native/system/settings';
import {readFileSync} from 'node:fs';
import {parseEnv} from 'node:util';
import {Platform} from 'react-native';
import {canDrawMap, faultySettings, firebaseProject} from './settings';

test('.env.example lists every setting, and left blank names those this platform needs', () => {
  const example = parseEnv(readFileSync('.env.example', 'utf8'));
  expect(Object.keys(example).sort()).toEqual(Object.keys(settings).sort());
  Object.assign(settings, example);
  expect(faultySettings()).toEqual([
    'FIREBASE_PROJECT_ID',
    'FIREBASE_API_KEY',
    `LOCATION_LICENSE_${Platform.OS.toUpperCase()}`,
  ]);
});

test('stray spaces and Windows line endings do not matter', () => {
  settings.FIREBASE_PROJECT_ID = ' lakeside-medical\r';
  expect(faultySettings()).toEqual([]);
  expect(firebaseProject().projectId).toBe('lakeside-medical');
});

test('only Android’s map needs a key, which is optional but must be well formed', () => {
  expect(canDrawMap()).toBe(true);
  settings.GOOGLE_MAPS_API_KEY = '';
  expect(canDrawMap()).toBe(Platform.OS === 'ios');
  expect(faultySettings()).toEqual([]);
  settings.GOOGLE_MAPS_API_KEY = 'later';
  expect(faultySettings()).toEqual(
    Platform.select({android: ['GOOGLE_MAPS_API_KEY'], ios: []}),
  );
});
