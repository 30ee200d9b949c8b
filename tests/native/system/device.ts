import {provide} from './modules';

export const deviceInfo = provide('RNDeviceInfo', {
  appVersion: '1.2.3',
  buildNumber: '45',
  isLocationEnabled: jest.fn(async () => true),
});

export const localize = provide('RNLocalize', {
  getLocales: jest.fn(() => [{languageTag: 'en-US'}]),
  getTimeZone: () => 'America/Chicago',
  uses24HourClock: jest.fn(() => false),
});

export const vibrator = provide('RNHapticFeedback', {trigger: jest.fn()});

provide('RNCNetInfo', {
  configure() {},
  getCurrentState: async () => ({type: 'wifi', isConnected: true}),
});
