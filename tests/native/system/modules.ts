import {NativeModules} from 'react-native';

/** Stands in for a library's Kotlin or Swift half, so that its real JavaScript runs. Import it first. */
export function provide<T extends object>(name: string, module: T): T {
  NativeModules[name] = Object.assign(module, {
    addListener() {},
    removeListeners() {},
  });
  return module;
}
