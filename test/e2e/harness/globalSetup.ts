import { mkdir } from 'node:fs/promises';
import execa from 'execa';
import { buildGoServer } from '../../../dev/goServer';
import { resolvePath } from '../../../dev/paths';
import {
  createRunDirectory,
  deleteRunDirectory,
  getServerExecutablePath,
  resolveRunPath,
} from '../../support/runDirectory';

function buildPreviewBundle(outputPath: string) {
  const options = '--config dev/web/metro.config.js --platform web --dev false --minify'.split(' ');
  return execa('metro', ['build', 'dev/web/index.tsx', ...options, '--out', outputPath], {
    cwd: resolvePath(),
    preferLocal: true,
  });
}

/** Builds the server and the preview bundle once for all workers. */
export default async function buildStack() {
  await createRunDirectory();
  await mkdir(resolveRunPath('logs'));
  await mkdir(resolveRunPath('secrets'));
  await Promise.all([
    buildGoServer(getServerExecutablePath()),
    buildPreviewBundle(resolveRunPath('preview.js')),
  ]);
  return deleteRunDirectory;
}
