import { appendFileSync } from 'node:fs';
import { createServer } from 'node:http';
import express from 'express';
import { listenOnLoopback } from '../../../dev/httpServer';
import { startShop } from '../../../dev/shop/shopServer';
import { BUNDLE_ROUTE, createPreviewSite } from '../../../dev/web/previewSite';
import { findFreePort, startIsolatedServer } from '../../support/isolatedServer';
import { getServerExecutablePath, resolveRunPath } from '../../support/runDirectory';

function startPrebuiltPreview(serverUrl: string, shopUrl: string) {
  const site = express()
    .use((_request, response, next) => {
      // Like an installed app, the preview can then start without a connection.
      response.set('Cache-Control', 'max-age=3600');
      next();
    })
    .get(BUNDLE_ROUTE, (_request, response) =>
      response.sendFile('preview.js', { root: resolveRunPath() }),
    )
    .use(createPreviewSite({ serverUrl, shopUrl }));
  return listenOnLoopback(createServer(site), 0);
}

/** Starts a Go server, a preview and a demo shop on free ports. */
export async function startStack() {
  const port = await findFreePort();
  const shop = await startShop(0);
  const preview = await startPrebuiltPreview(`http://localhost:${port}`, shop.url);
  const server = await startIsolatedServer({
    executablePath: getServerExecutablePath(),
    port,
    previewUrl: preview.url,
    onOutput: text => appendFileSync(resolveRunPath('logs', String(process.pid)), text),
  });
  return {
    serverUrl: server.url,
    previewUrl: preview.url,
    shopUrl: shop.url,
    stop: () => Promise.all([server.stop(), preview.stop(), shop.stop()]),
  };
}

export type Stack = Awaited<ReturnType<typeof startStack>>;
