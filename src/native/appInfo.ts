import {getBuildNumber, getVersion} from 'react-native-device-info';
import {getLocales, uses24HourClock} from 'react-native-localize';
import type {AppInfo} from '../services/ports/device';

export const appInfo: AppInfo = {
  version: getVersion(),
  build: getBuildNumber(),
  languages: () => getLocales().map(locale => locale.languageTag),
  uses24HourClock,
};
