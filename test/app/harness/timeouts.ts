/**
 * Returns a function that clears each timeout set since this call.
 * It avoids `jest.spyOn`, because Testing Library takes a mocked `setTimeout` for fake timers.
 */
export function trackTimeouts(): () => void {
  const originalSetTimeout = globalThis.setTimeout;
  const timeouts: NodeJS.Timeout[] = [];
  globalThis.setTimeout = new Proxy(originalSetTimeout, {
    apply(target, thisValue, callArguments) {
      const timeout = Reflect.apply(target, thisValue, callArguments);
      timeouts.push(timeout);
      return timeout;
    },
  });
  return () => {
    globalThis.setTimeout = originalSetTimeout;
    timeouts.forEach(timeout => clearTimeout(timeout));
  };
}
