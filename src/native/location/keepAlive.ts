import {AppRegistry} from 'react-native';
import KeepAliveAndroid from '../specs/NativeKeepAliveAndroid';

const TASK = 'KeepAlive';

interface KeepAlive {
  hold(): Promise<void>;
  release(): void;
}

/**
 * Off screen, Android runs JavaScript's timers, and so `fetch`, only while a
 * headless task is open. This task does nothing but stay open.
 */
export function createKeepAlive(): KeepAlive {
  let held = Promise.resolve();
  let release: (() => void) | undefined;
  AppRegistry.registerHeadlessTask(TASK, () => () => held);

  return {
    async hold() {
      held = new Promise(resolve => {
        release = resolve;
      });
      await KeepAliveAndroid?.startTask(TASK);
    },
    release: () => release?.(),
  };
}
