import '../../tests/native/system/device';
import {network} from '../../tests/native/system/firebase';
import NetInfo from '@react-native-community/netinfo';
import {AppState, DeviceEventEmitter} from 'react-native';
import {watchConnection, watchVisibility} from './signals';

test('only a definite “no network” is offline, and no outside host is probed', async () => {
  const connected = watchConnection();
  await NetInfo.fetch();
  const seen = [false, null, false, true].map(isConnected => {
    DeviceEventEmitter.emit('netInfo.networkStatusDidChange', {isConnected});
    return connected.get();
  });
  expect(seen).toEqual([false, true, false, true]);
  expect(network).not.toHaveBeenCalled();
});

test('visibility follows the app’s state, and an unknown state is on screen', () => {
  AppState.currentState = 'unknown';
  const visibility = watchVisibility();
  const [, report] = jest.mocked(AppState.addEventListener).mock.lastCall;
  expect(visibility.get()).toBe('active');
  for (const state of ['inactive', 'background', 'active'] as const) {
    report(state);
    expect(visibility.get()).toBe(state);
  }
});
