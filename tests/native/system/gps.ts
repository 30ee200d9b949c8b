import {AppRegistry, Platform} from 'react-native';
import {provide} from './modules';

export const foreground = provide('RNFusedLocation', {
  startObserving: jest.fn(),
  stopObserving: jest.fn(),
});

const command = () => jest.fn().mockResolvedValue({});

export const background = provide('RNBackgroundGeolocation', {
  ready: command(),
  start: command(),
  changePace: command(),
  stop: command(),
  destroyLocations: command(),
  destroyLog: command(),
});

/** The headless tasks that have begun and not ended. Android's timers run off screen while there is one. */
export const openTasks = new Set<number>();

if (Platform.OS === 'android') {
  let lastId = 0;
  provide('HeadlessJsTaskSupport', {
    notifyTaskFinished: (id: number) => openTasks.delete(id),
  });
  provide('KeepAliveAndroid', {
    async startTask(name: string) {
      openTasks.add(++lastId);
      AppRegistry.startHeadlessTask(lastId, name, {});
    },
  });
}
