import { randomBytes } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir, userInfo } from 'node:os';
import path from 'node:path';
import getPort from 'get-port';
import { Client } from 'pg';
import { startGoServer } from '../../dev/goServer';

const ADMIN_DATABASE_URL = process.env.TEST_DATABASE_URL ?? 'postgres://127.0.0.1:5432/postgres';

interface IsolatedServerOptions {
  executablePath: string;
  port?: number;
  previewUrl?: string;
  onOutput(text: string): void;
}

async function dropDatabase(name: string) {
  // pg reads the default user from $USER, which can be unset. The Go server asks the system.
  process.env.PGUSER ??= userInfo().username;
  const client = new Client(ADMIN_DATABASE_URL);
  await client.connect();
  await client.query(`DROP DATABASE IF EXISTS ${client.escapeIdentifier(name)} WITH (FORCE)`);
  await client.end();
}

export function findFreePort(): Promise<number> {
  return getPort({ host: '127.0.0.1' });
}

/** Starts the Go server with its own port, database and image directory, which `stop` deletes. */
export async function startIsolatedServer(options: IsolatedServerOptions) {
  const port = options.port ?? (await findFreePort());
  const url = `http://localhost:${port}`;
  const imageDirectory = await mkdtemp(path.join(tmpdir(), 'wishbow-images-'));
  const databaseName = `wishbow_test_${randomBytes(6).toString('hex')}`;
  const databaseUrl = new URL(ADMIN_DATABASE_URL);
  databaseUrl.pathname = databaseName;

  const server = await startGoServer({
    executablePath: options.executablePath,
    onOutput: options.onOutput,
    environment: {
      DATABASE_URL: databaseUrl.href,
      DATABASE_MAX_CONNECTIONS: '4',
      HTTP_ADDRESS: `127.0.0.1:${port}`,
      PUBLIC_URL: url,
      PREVIEW_URL: options.previewUrl ?? url,
      IMAGE_DIRECTORY: imageDirectory,
      LOG_LEVEL: 'debug',
    },
  });
  return {
    url,
    async stop() {
      await server.stop();
      await dropDatabase(databaseName);
      await rm(imageDirectory, { recursive: true });
    },
  };
}
