import { setTimeout } from 'node:timers/promises';

const POLL_INTERVAL_MS = 100;

function isResponding(url: string): Promise<boolean> {
  return fetch(url).then(
    response => response.ok,
    () => false,
  );
}

/** Resolves to true once `url` answers with a 2xx status, or to false once `processExit` resolves. */
export async function waitUntilReady(url: string, processExit: Promise<unknown>): Promise<boolean> {
  let hasExited = false;
  processExit.then(() => (hasExited = true));
  while (!hasExited) {
    if (await isResponding(url)) {
      return true;
    }
    await setTimeout(POLL_INTERVAL_MS);
  }
  return false;
}
