import {
  acceptable,
  apiLevel,
  granted,
  prompts,
  system,
} from '../../tests/native/system/permissions';
import {Platform} from 'react-native';
import {isLocationPrecise, permissions} from './permissions';

const named = (name: string) => `${Platform.OS}.permission.${name}`;

test('checking never prompts, and asking reports the driver’s answer', async () => {
  expect(await permissions.isGranted('camera')).toBe(false);
  expect(prompts).toEqual([]);
  expect(await permissions.request('camera')).toBe(false);

  acceptable.add(named('CAMERA'));
  expect(await permissions.request('camera')).toBe(true);
  expect(await permissions.isGranted('camera')).toBe(true);
});

test('opens the app’s own page in the settings', async () => {
  await permissions.openSettings();
  expect(system.openSettings).toHaveBeenCalledWith('application');
});

if (Platform.OS === 'android') {
  const [FINE, COARSE, BACKGROUND] = ['FINE', 'COARSE', 'BACKGROUND'].map(
    kind => named(`ACCESS_${kind}_LOCATION`),
  );

  test('fine and coarse are asked together, and coarse alone is approximate', async () => {
    acceptable.add(COARSE);
    expect(await permissions.request('location')).toBe(true);
    expect(prompts).toEqual([[FINE, COARSE]]);
    expect(await isLocationPrecise()).toBe(false);
    granted.add(FINE);
    expect(await isLocationPrecise()).toBe(true);
  });

  test('background location brings a prompt for notifications, which may be refused', async () => {
    acceptable.add(BACKGROUND);
    expect(await permissions.request('backgroundLocation')).toBe(true);
    expect(prompts).toEqual([[BACKGROUND], [named('POST_NOTIFICATIONS')]]);
  });

  test('before Android 10, location includes the background', async () => {
    granted.add(FINE);
    expect(await permissions.isGranted('backgroundLocation')).toBe(false);
    apiLevel.mockReturnValue(28);
    expect(await permissions.isGranted('backgroundLocation')).toBe(true);
  });
} else {
  test('“while using” is location without the background', async () => {
    acceptable.add(named('LOCATION_WHEN_IN_USE'));
    expect(await permissions.request('location')).toBe(true);
    expect(await permissions.request('backgroundLocation')).toBe(false);
    expect(prompts.at(-1)).toEqual([named('LOCATION_ALWAYS')]);
  });

  test('reduced accuracy is approximate', async () => {
    expect(await isLocationPrecise()).toBe(true);
    system.checkLocationAccuracy.mockResolvedValueOnce('reduced');
    expect(await isLocationPrecise()).toBe(false);
  });
}
