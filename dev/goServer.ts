import execa from 'execa';
import which from 'which';
import { resolvePath } from './paths';
import { waitUntilReady } from './readiness';

interface GoServerOptions {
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

  const exit = child.then(() => {});
  if (!(await waitUntilReady(`http://${environment.HTTP_ADDRESS}/readyz`, exit))) {
    throw new Error(`The server did not start: ${startupOutput.trim()}`);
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
