import {localize} from '../../tests/native/system/device';
import {appInfo} from './appInfo';

test('reports the installed build, and the phone’s settings as they are now', () => {
  localize.getLocales.mockReturnValue([
    {languageTag: 'es-MX'},
    {languageTag: 'en-US'},
  ]);
  localize.uses24HourClock.mockReturnValue(true);
  expect(appInfo).toMatchObject({version: '1.2.3', build: '45'});
  expect(appInfo.languages()).toEqual(['es-MX', 'en-US']);
  expect(appInfo.uses24HourClock()).toBe(true);
});
