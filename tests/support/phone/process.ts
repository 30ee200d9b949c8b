import type {Events, Signal} from '../../../src/lib/signal';
import type {Ports} from '../../../src/services/ports';
import type {SqlConnection} from '../../../src/services/ports/storage';
import {never} from './link';

export interface Disk {
  /** Every write fails. */
  full: boolean;
  /** Called before and after each statement. It may throw, or kill the app. */
  onStatement?(sql: string, moment: 'before' | 'after'): void;
}

export const isWrite = (sql: string) =>
  /^\s*(INSERT|REPLACE|UPDATE|DELETE|CREATE)/.test(sql);

/** One run of the app. Once killed it hears nothing, and nothing that it calls has any effect or ever returns. */
export function createProcess(ports: Ports, disk: Disk) {
  const connections = new Set<SqlConnection>();
  const releases = new Set<() => void>();
  let alive = true;

  const mortal = <Port extends object>(port: Port) =>
    Object.fromEntries(
      Object.entries(port).map(([name, method]) => [
        name,
        (...args: unknown[]) =>
          alive ? method(...args).finally(() => alive || never()) : never(),
      ]),
    ) as Port;

  function held(release: () => void) {
    const letGo = () => {
      releases.delete(letGo);
      release();
    };
    releases.add(letGo);
    if (!alive) {
      letGo();
    }
    return letGo;
  }

  const subscribe =
    <T>(source: Events<T>['subscribe']) =>
    (listener: (value: T) => void) =>
      held(source(listener));
  const signal = <T>(source: Signal<T>): Signal<T> => ({
    get: source.get,
    subscribe: subscribe(source.subscribe),
  });

  async function open(name: string, key: string) {
    const connection = await ports.sql.open(name, key);
    connections.add(connection);
    return mortal<SqlConnection>({
      close: connection.close,
      async execute(sql, params) {
        disk.onStatement?.(sql, 'before');
        if (disk.full && isWrite(sql)) {
          throw new Error('database or disk is full');
        }
        const rows = await connection.execute(sql, params);
        disk.onStatement?.(sql, 'after');
        return rows;
      },
    });
  }

  const {backend, clock, push} = ports;
  return {
    ports: {
      ...ports,
      sql: mortal({...ports.sql, open}),
      secrets: mortal(ports.secrets),
      files: mortal(ports.files),
      photos: mortal(ports.photos),
      location: mortal(ports.location),
      connected: signal(ports.connected),
      visibility: signal(ports.visibility),
      push: push && {...push, onMessage: subscribe(push.onMessage)},
      clock: {
        ...clock,
        after(ms, task) {
          const cancel = held(
            clock.after(ms, () => {
              cancel();
              task();
            }),
          );
          return cancel;
        },
      },
      backend: {
        call: mortal(backend).call,
        auth: mortal(backend.auth),
        documentsFor: driverId => mortal(backend.documentsFor(driverId)),
        listeners: {
          reset: mortal(backend.listeners).reset,
          listen: (...args) =>
            alive ? held(backend.listeners.listen(...args)) : () => {},
        },
      },
    } satisfies Ports,
    kill() {
      alive = false;
      releases.forEach(release => release());
      // Closing rolls back an open transaction, as the next launch would.
      connections.forEach(connection => connection.close());
    },
  };
}
