import {launch} from './system/launch';
import {screen} from '@testing-library/react-native';
import {getApps} from 'firebase/app';
import {localize} from './system/device';
import {settings} from './system/settings';

test('a build with faulty settings names them, in the phone’s language, and connects to nothing', () => {
  settings.FIREBASE_PROJECT_ID = undefined;
  settings.FIREBASE_API_KEY = 'paste it here';
  localize.getLocales.mockReturnValue([{languageTag: 'es-MX'}]);

  launch(() => require('../../index'));

  expect(screen.getByText('Esta versión no está configurada')).toBeVisible();
  expect(
    screen.getByText(/FIREBASE_PROJECT_ID, FIREBASE_API_KEY/),
  ).toBeVisible();
  expect(getApps()).toEqual([]);
});
