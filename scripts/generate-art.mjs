// Bundles the SVG files in assets/art as strings, which react-native-svg draws.
import { readdir, readFile, writeFile } from 'node:fs/promises';
import { basename } from 'node:path';

const artDirectory = new URL('../assets/art/', import.meta.url);
const artByName = {};
for (const fileName of (await readdir(artDirectory)).sort()) {
  const svg = await readFile(new URL(fileName, artDirectory), 'utf8');
  artByName[basename(fileName, '.svg')] = svg.replace(/>\s+/g, '>');
}

await writeFile(
  new URL('../src/theme/art.gen.ts', import.meta.url),
  '// Generated from assets/art by `npm run generate`. Do not edit.\n\n' +
    `export const artByName = ${JSON.stringify(artByName, null, 2)};\n`,
);
