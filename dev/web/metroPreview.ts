import { createServer } from 'node:http';
import { createConnectMiddleware, loadConfig } from 'metro';
import { listenOnLoopback } from '../httpServer';
import { resolvePath } from '../paths';
import type { PreviewConfig } from './globals';
import { createPreviewSite } from './previewSite';

/** Serves the preview with a bundle that Metro rebuilds when a source file changes. */
export async function startMetroPreview(port: number, config: PreviewConfig) {
  const metroConfig = await loadConfig({ config: resolvePath('dev/web/metro.config.js'), port });
  const metro = await createConnectMiddleware(metroConfig);
  const server = createServer(createPreviewSite(config).use(metro.middleware));
  metro.attachHmrServer(server);
  return listenOnLoopback(server, port);
}
