import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

// Jest and Playwright pass the variables that their global set-up defines to each worker.
const VARIABLE = 'WISHBOW_TEST_RUN_DIRECTORY';

/** Creates the temporary directory for the builds and logs of one test run. */
export async function createRunDirectory() {
  process.env[VARIABLE] = await mkdtemp(path.join(tmpdir(), 'wishbow-test-'));
}

export function resolveRunPath(...segments: string[]): string {
  const directory = process.env[VARIABLE];
  if (!directory) {
    throw new Error(`${VARIABLE} is unset: the global set-up has not run`);
  }
  return path.join(directory, ...segments);
}

export function getServerExecutablePath(): string {
  return resolveRunPath(process.platform === 'win32' ? 'server.exe' : 'server');
}

export function deleteRunDirectory() {
  return rm(resolveRunPath(), { recursive: true });
}
