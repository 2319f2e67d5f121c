import { useSyncExternalStore } from 'react';

export interface Store<T> {
  update(change: (value: T) => T): void;
  useValue(): T;
}

/** State that code outside React sets and a host component shows. */
export function createStore<T>(initial: T): Store<T> {
  let value = initial;
  const listeners = new Set<() => void>();
  const subscribe = (listener: () => void): (() => void) => {
    listeners.add(listener);
    return () => listeners.delete(listener);
  };
  return {
    update(change) {
      value = change(value);
      for (const listener of listeners) listener();
    },
    useValue: () => useSyncExternalStore(subscribe, () => value),
  };
}
