import {TurboModuleRegistry, type TurboModule} from 'react-native';

export interface Spec extends TurboModule {
  /** Runs a registered headless task, under a wake lock, until it resolves. */
  startTask(name: string): Promise<void>;
}

/** `null` on iOS, where location updates keep JavaScript running. */
export default TurboModuleRegistry.get<Spec>('KeepAliveAndroid');
