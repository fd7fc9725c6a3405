import express from 'express';
import { resolvePath } from '../paths';
import type { PreviewConfig } from './globals';

export const BUNDLE_ROUTE = '/dev/web/index.bundle';

/** Serves everything of the preview except its bundle. */
export function createPreviewSite(config: PreviewConfig) {
  const site = express();
  site.use(express.static(resolvePath('dev/web/public')));
  site.use(express.static(resolvePath('assets')));
  site.use(
    '/fonts',
    express.static(
      resolvePath('node_modules/@react-native-vector-icons/material-design-icons/fonts'),
    ),
  );
  site.get('/config.js', (_request, response) => {
    response.type('js').send(`window.previewConfig = ${JSON.stringify(config)};`);
  });
  site.get(['/l/:token', '/i/:token'], (_request, response) => {
    response.sendFile('index.html', { root: resolvePath('dev/web/public') });
  });
  site.get('/auth-callback', (_request, response) => {
    response.send('Returning to Wishbow…');
  });
  return site;
}
