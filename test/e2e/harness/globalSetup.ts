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

/** Builds the server and the preview bundle once for all workers. */
export default async function buildStack() {
  await createRunDirectory();
  await mkdir(resolveRunPath('logs'));
  await mkdir(resolveRunPath('secrets'));
  await Promise.all([
    buildGoServer(getServerExecutablePath()),
    execa('tsx', ['dev/web/buildBundle.ts', resolveRunPath('preview.js')], {
      cwd: resolvePath(),
      preferLocal: true,
    }),
  ]);
  return deleteRunDirectory;
}
