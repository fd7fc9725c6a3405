/**
 * Returns a function that clears each timeout and interval set since this call.
 * It avoids `jest.spyOn`, because Testing Library takes a mocked `setTimeout` for fake timers.
 */
export function trackTimeouts(): () => void {
  const { setTimeout, setInterval } = globalThis;
  const timeouts: NodeJS.Timeout[] = [];
  const handler: ProxyHandler<typeof setTimeout> = {
    apply(target, thisValue, callArguments) {
      const timeout = Reflect.apply(target, thisValue, callArguments);
      timeouts.push(timeout);
      return timeout;
    },
  };
  Object.assign(globalThis, {
    setTimeout: new Proxy(setTimeout, handler),
    setInterval: new Proxy(setInterval, handler),
  });
  return () => {
    Object.assign(globalThis, { setTimeout, setInterval });
    timeouts.forEach(timeout => clearTimeout(timeout));
  };
}
