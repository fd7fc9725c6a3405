import type { Unsubscribe } from '../../src/device/types';

/** Delivers each value once. A value emitted without a listener goes to the next subscriber. */
export function createEmitter<Value>() {
  const listeners = new Set<(value: Value) => void>();
  const pendingValues: Value[] = [];
  return {
    emit(value: Value) {
      if (listeners.size === 0) {
        pendingValues.push(value);
      }
      listeners.forEach(listener => listener(value));
    },
    subscribe(listener: (value: Value) => void): Unsubscribe {
      listeners.add(listener);
      pendingValues.splice(0).forEach(value => listener(value));
      return () => listeners.delete(listener);
    },
  };
}
