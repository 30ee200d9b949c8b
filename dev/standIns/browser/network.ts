import {createSignal, type Signal} from '../../../src/lib/signal';
import type {DeviceSettings} from '../deviceSettings';

export type Send = (request: Request) => Promise<Response>;

const lost = (): Error => new TypeError('Failed to fetch');

/** A link that follows the phone's network setting, and the browser's own offline state. */
export function createNetwork(
  settings: Signal<DeviceSettings>,
  send: Send,
): {fetch: Send; connected: Signal<boolean>} {
  const state = createSignal<DeviceSettings['network']>('online');
  const connected = createSignal(true);
  let link = new AbortController();

  state.subscribe(now => {
    // Changing networks breaks every open connection.
    link.abort(lost());
    link = new AbortController();
    connected.set(now !== 'offline');
  });
  const update = (): void =>
    state.set(navigator.onLine ? settings.get().network : 'offline');
  settings.subscribe(update);
  window.addEventListener('online', update);
  window.addEventListener('offline', update);
  update();

  return {
    connected,
    async fetch(request) {
      const signal = AbortSignal.any([request.signal, link.signal]);
      switch (state.get()) {
        case 'online':
          return send(new Request(request, {signal}));
        case 'offline':
          throw lost();
        case 'silent':
          return new Promise((_answer, fail) =>
            signal.addEventListener('abort', () => fail(signal.reason)),
          );
      }
    },
  };
}
