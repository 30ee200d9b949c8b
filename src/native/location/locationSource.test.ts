import {deviceInfo} from '../../../tests/native/system/device';
import {
  background,
  foreground,
  openTasks,
} from '../../../tests/native/system/gps';
import '../../../tests/native/system/permissions';
import {setImmediate as settle} from 'node:timers/promises';
import {DeviceEventEmitter, Platform} from 'react-native';
import {LogLevel, PersistMode} from 'react-native-background-geolocation';
import {createSignal} from '../../lib/signal';
import type {Visibility} from '../../services/ports/device';
import {createLocationSource} from './locationSource';

const android = Platform.OS === 'android';
const AT = '2027-01-07T15:00:00.000Z';
const coords = {latitude: 44.98, longitude: -93.27, accuracy: 8, speed: 12};
const fix = {
  lat: 44.98,
  lng: -93.27,
  accuracyM: 8,
  speedMps: 12,
  recordedAt: Date.parse(AT),
};
const notification = {title: 'Sharing', text: 'Dispatch can see you'};

const visibility = createSignal<Visibility>('active');
const source = createLocationSource(visibility);
const onFix = jest.fn();
const start = (mode: 'foreground' | 'background') =>
  source.start({mode, notification, onFix});

function reportFromBoth() {
  DeviceEventEmitter.emit('location', {coords, timestamp: AT});
  DeviceEventEmitter.emit('geolocationDidChange', {
    coords,
    timestamp: Date.parse(AT),
  });
}

async function leaveAndReturn() {
  visibility.set('background');
  visibility.set('active');
  await settle();
}

afterEach(async () => {
  await source.stop();
  jest.clearAllMocks();
});

test('a foreground request replaces a background one, and never shows a dialog', async () => {
  await start('background');
  await start('foreground');
  reportFromBoth();
  expect(onFix.mock.calls).toEqual([[fix]]);
  expect(background.stop).toHaveBeenCalled();
  expect(foreground.startObserving.mock.lastCall[0]).toMatchObject({
    distanceFilter: 0,
    showLocationDialog: false,
    forceRequestLocation: true,
  });

  await source.stop();
  expect(foreground.stopObserving).toHaveBeenCalled();
});

test('in the background, samples and errors are dropped and speed -1 is unknown', async () => {
  await start('background');
  DeviceEventEmitter.emit('location', {coords, timestamp: AT, sample: true});
  DeviceEventEmitter.emit('location', {error: 408});
  DeviceEventEmitter.emit('location', {
    coords: {...coords, speed: -1},
    timestamp: AT,
  });
  expect(onFix.mock.calls).toEqual([[{...fix, speedMps: null}]]);
});

test('the background library stores, logs and uploads nothing', async () => {
  await start('background');
  const [config] = background.ready.mock.lastCall;
  expect(config).toMatchObject({
    persistence: {persistMode: PersistMode.None},
    logger: {logLevel: LogLevel.Off},
    app: {notification, stopOnTerminate: true, startOnBoot: false},
  });
  expect(config.http).toBeUndefined();
});

test('stopping ends a task from an earlier launch, and erases the library’s stores', async () => {
  await source.stop();
  expect(background.stop).toHaveBeenCalledTimes(1);
  expect(background.destroyLocations).toHaveBeenCalledTimes(1);
  expect(background.destroyLog).toHaveBeenCalledTimes(1);
});

test('a stop waits its turn behind a start, but not for a first fix', async () => {
  background.changePace.mockReturnValueOnce(new Promise(() => {}));
  await Promise.all([start('background'), source.stop()]);
  reportFromBoth();
  expect(background.changePace).toHaveBeenCalledWith(true);
  expect(background.stop.mock.invocationCallOrder[0]).toBeGreaterThan(
    background.changePace.mock.invocationCallOrder[0],
  );
  expect(onFix).not.toHaveBeenCalled();
});

test('a start that fails rejects, and the next one works', async () => {
  background.start.mockRejectedValueOnce(new Error('Permission denied'));
  await expect(start('background')).rejects.toThrow('Permission denied');
  await start('background');
  reportFromBoth();
  expect(onFix.mock.calls).toEqual([[fix]]);
});

test('Android alone holds one headless task open, for as long as it shares', async () => {
  await start('background');
  await leaveAndReturn();
  expect(openTasks.size).toBe(android ? 1 : 0);
  await source.stop();
  await settle();
  expect(openTasks.size).toBe(0);
});

test('Android alone restarts the library on its return to the screen, unless stopped', async () => {
  await start('background');
  await leaveAndReturn();
  await source.stop();
  await leaveAndReturn();
  expect(background.start).toHaveBeenCalledTimes(android ? 2 : 1);
});

test('reports whether location services are on', async () => {
  expect(await source.servicesEnabled()).toBe(true);
  deviceInfo.isLocationEnabled.mockResolvedValueOnce(false);
  expect(await source.servicesEnabled()).toBe(false);
});
