export type Unsubscribe = () => void;

/** Something that happens. */
export interface Events<T> {
  subscribe(listener: (value: T) => void): Unsubscribe;
}

/** A value that changes. Subscribers hear changes only, not the current value. */
export interface Signal<T> extends Events<T> {
  get(): T;
}

export interface Emitter<T> extends Events<T> {
  emit(value: T): void;
}

export interface WritableSignal<T> extends Signal<T> {
  set(value: T): void;
}

export function createEmitter<T = void>(): Emitter<T> {
  const listeners = new Set<(value: T) => void>();
  return {
    subscribe(listener) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
    emit: value => [...listeners].forEach(listener => listener(value)),
  };
}

export function createSignal<T>(initial: T): WritableSignal<T> {
  const changes = createEmitter<T>();
  let current = initial;
  return {
    get: () => current,
    subscribe: changes.subscribe,
    set(value) {
      if (!Object.is(value, current)) {
        current = value;
        changes.emit(value);
      }
    },
  };
}
