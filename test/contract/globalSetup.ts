import { buildGoServer } from '../../dev/goServer';
import { createRunDirectory, getServerExecutablePath } from '../support/runDirectory';

export default async function buildServer() {
  await createRunDirectory();
  await buildGoServer(getServerExecutablePath());
}
