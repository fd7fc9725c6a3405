import type { Unsubscribe } from '../types';

interface BufferedEmitter<T> {
  emit(value: T): void;
  subscribe(listener: (value: T) => void): Unsubscribe;
}

/**
 * Creates an emitter that holds values while it has no listener and delivers them to the next one.
 * `onFirstSubscribe` runs once, to connect the source of the values.
 */
export function createBufferedEmitter<T>(onFirstSubscribe: () => void): BufferedEmitter<T> {
  const listeners = new Set<(value: T) => void>();
  const bufferedValues: T[] = [];
  let hasSubscribed = false;

  return {
    emit(value) {
      if (listeners.size === 0) {
        bufferedValues.push(value);
      }
      listeners.forEach(listener => listener(value));
    },

    subscribe(listener) {
      listeners.add(listener);
      bufferedValues.splice(0).forEach(value => listener(value));
      if (!hasSubscribed) {
        hasSubscribed = true;
        onFirstSubscribe();
      }
      return () => {
        listeners.delete(listener);
      };
    },
  };
}
