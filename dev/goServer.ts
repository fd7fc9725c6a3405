import { setTimeout } from 'node:timers/promises';
import execa from 'execa';
import which from 'which';
import { resolvePath } from './paths';

const READINESS_POLL_INTERVAL_MS = 100;

export interface GoServerOptions {
  executablePath: string;
  /** The variables of `server/dev/settings.go`. */
  environment: { HTTP_ADDRESS: string } & Record<string, string>;
  /** Receives the server's stdout and stderr. */
  onOutput(text: string): void;
}

/** Compiles the server's dev entry point. */
export async function buildGoServer(executablePath: string) {
  if (!(await which('go', { nothrow: true }))) {
    throw new Error('Go is not on PATH: install Go 1.26 or later from https://go.dev/dl/.');
  }
  await execa('go', ['build', '-o', executablePath, './dev'], { cwd: resolvePath('server') });
}

function isReady(httpAddress: string): Promise<boolean> {
  return fetch(`http://${httpAddress}/readyz`).then(
    response => response.ok,
    () => false,
  );
}

/**
 * Resolves once the server accepts requests, or rejects with the message that it exited with.
 * The server ends with the calling process.
 */
export async function startGoServer({ executablePath, environment, onOutput }: GoServerOptions) {
  const child = execa(executablePath, {
    cwd: resolvePath('server'),
    env: { ...process.env, ...environment },
    all: true,
    buffer: false,
    reject: false,
  });
  let startupOutput = '';
  let handleOutput = (text: string) => {
    startupOutput += text;
  };
  child.all?.on('data', chunk => handleOutput(String(chunk)));

  let hasExited = false;
  const exit = child.then(() => {
    hasExited = true;
  });
  while (!(await isReady(environment.HTTP_ADDRESS))) {
    if (hasExited) {
      throw new Error(`The server did not start: ${startupOutput.trim()}`);
    }
    await setTimeout(READINESS_POLL_INTERVAL_MS);
  }
  onOutput(startupOutput);
  handleOutput = onOutput;

  return {
    exit,
    async stop() {
      child.kill();
      await exit;
    },
  };
}
