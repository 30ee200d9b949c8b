import {createEmitter} from '../../src/lib/signal';
import type {PushEvent, PushService} from '../../src/services/ports/device';

export interface PushFake extends PushService {
  /** Reaches the app only once it has registered. */
  emit(event: PushEvent): void;
}

export function createPushFake(): PushFake {
  const events = createEmitter<PushEvent>();
  let registered = false;
  return {
    async register() {
      registered = true;
    },
    onMessage: events.subscribe,
    emit(event) {
      if (registered) {
        events.emit(event);
      }
    },
  };
}
