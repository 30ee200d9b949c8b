import {Platform} from 'react-native';
import {provide} from './modules';

/** The system's own names for what is granted, and for what the driver would grant if asked. */
export const granted = new Set<string>();
export const acceptable = new Set<string>();
/** Each prompt, as the names it asked for together. */
export const prompts: string[][] = [];

const ANDROID_16 = 36;
export const apiLevel = jest
  .spyOn(Platform, 'Version', 'get')
  .mockReturnValue(ANDROID_16);

beforeEach(() => {
  granted.clear();
  acceptable.clear();
  prompts.length = 0;
  apiLevel.mockReturnValue(ANDROID_16);
});

const check = (name: string) => (granted.has(name) ? 'granted' : 'denied');
const checkMultiple = async (names: string[]) =>
  Object.fromEntries(names.map(name => [name, check(name)]));

function requestMultiple(names: string[]) {
  prompts.push(names);
  names.filter(name => acceptable.has(name)).forEach(name => granted.add(name));
  return checkMultiple(names);
}

export const system = provide('RNPermissions', {
  check,
  checkMultiple,
  request: async (name: string) => (await requestMultiple([name]))[name],
  requestMultiple,
  checkLocationAccuracy: jest.fn(async () => 'full'),
  openSettings: jest.fn(),
});
