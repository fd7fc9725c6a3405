// The entry point of `npm run dev`. execa ends the child processes when this process ends.
import execa from 'execa';
import getPort from 'get-port';
import { buildGoServer, startGoServer } from './goServer';
import { resolvePath } from './paths';
import { waitUntilReady } from './readiness';
import { seedOnce } from './seed/seed';
import { TEST_LOGINS } from './seed/testLogins';
import { startShop } from './shop/shopServer';
import { startMetroPreview } from './web/metroPreview';

const SERVER_EXECUTABLE = resolvePath(
  '.dev',
  process.platform === 'win32' ? 'server.exe' : 'server',
);

async function readFreePort(variable: string, defaultPort: number): Promise<number> {
  const port = Number(process.env[variable] ?? defaultPort);
  if ((await getPort({ port, host: '127.0.0.1' })) !== port) {
    throw new Error(`Port ${port} is in use: stop the program that uses it, or set ${variable}.`);
  }
  return port;
}

function printSummary(addresses: Record<string, string>) {
  console.log('\nWishbow is running. Ctrl-C stops it.\n');
  for (const [name, url] of Object.entries(addresses)) {
    console.log(`  ${name.padEnd(20)}${url}`);
  }
  console.log('\nTest logins (the preview shows the sign-in code):\n');
  for (const { email, description } of Object.values(TEST_LOGINS)) {
    console.log(`  ${email.padEnd(20)}${description}`);
  }
  console.log();
}

async function runDevEnvironment() {
  const serverPort = await readFreePort('SERVER_PORT', 8080);
  const metroPort = await readFreePort('METRO_PORT', 8081);
  const previewPort = await readFreePort('PREVIEW_PORT', 8082);
  const shopPort = await readFreePort('SHOP_PORT', 8083);
  const serverUrl = process.env.PUBLIC_URL ?? `http://localhost:${serverPort}`;

  console.log('Building the server…');
  await buildGoServer(SERVER_EXECUTABLE);
  const server = await startGoServer({
    executablePath: SERVER_EXECUTABLE,
    environment: {
      HTTP_ADDRESS: process.env.HTTP_ADDRESS ?? `127.0.0.1:${serverPort}`,
      PUBLIC_URL: serverUrl,
      PREVIEW_URL: `http://localhost:${previewPort}`,
      LOG_LEVEL: process.env.LOG_LEVEL ?? 'warn',
    },
    onOutput: text => process.stdout.write(text),
  });

  const metro = execa('react-native', ['start', '--no-interactive', '--port', String(metroPort)], {
    cwd: resolvePath(),
    preferLocal: true,
    stdio: ['ignore', 'inherit', 'inherit'],
    reject: false,
  });
  const shop = await startShop(shopPort);
  const metroUrl = `http://localhost:${metroPort}`;
  const [preview, isMetroReady] = await Promise.all([
    startMetroPreview(previewPort, { serverUrl, shopUrl: shop.url }),
    waitUntilReady(`${metroUrl}/status`, metro),
    seedOnce(serverUrl, shop.url),
  ]);
  if (!isMetroReady) {
    throw new Error('Metro did not start.');
  }
  printSummary({
    'Browser preview': preview.url,
    Server: serverUrl,
    'Metro for phones': metroUrl,
    'Demo shop': shop.url,
  });

  const stoppedName = await Promise.race([
    server.exit.then(() => 'The server'),
    metro.then(() => 'Metro'),
  ]);
  throw new Error(`${stoppedName} stopped unexpectedly.`);
}

runDevEnvironment().catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});
