import {AsyncLocalStorage} from 'node:async_hooks';

/** Answers one HTTP request of the Firebase SDK. `forward` sends the same bytes on, however late and however often. */
export type Wire = (forward: () => Promise<Response>) => Promise<Response>;

const wires = new AsyncLocalStorage<Wire>();
const direct = globalThis.fetch;

// On a phone Auth looks `fetch` up for each request. Its Node build keeps the one that it finds when
// it loads, so this file must load first.
globalThis.fetch = (...request) => globalThis.fetch(...request);
require('firebase/auth');

globalThis.fetch = (...request) => {
  const forward = () => direct(...request);
  return wires.getStore()?.(forward) ?? forward();
};

/** Hands every HTTP request that `work` leads to over to `wire`. */
export const overWire = <T>(wire: Wire, work: () => T) => wires.run(wire, work);

const page = (type: string, body: string) => async () =>
  new Response(body, {status: 200, headers: {'Content-Type': type}});

/** What captive portals and web filters answer to any request. */
export const PORTALS = {
  html: page('text/html', '<!doctype html><h1>Guest Wi-Fi</h1>'),
  json: page('application/json', '{"captive": true}'),
  blank: page('text/plain', ''),
} satisfies Record<string, Wire>;
