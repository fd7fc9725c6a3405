// Writes the app's API types and input limits from the server's OpenAPI file.
import { readFile, writeFile } from 'node:fs/promises';
import openapiTypeScript, { astToString } from 'openapi-typescript';
import { parse } from 'yaml';

const HEADER = '// Generated from server/api/openapi.yaml by `npm run generate`. Do not edit.\n\n';
const CONSTRAINT_KEYS = ['maxLength', 'minimum', 'maximum', 'enum'];

function collectConstraints(schemas) {
  const entries = Object.entries(schemas).map(([name, schema]) => [
    name,
    Object.fromEntries(Object.entries(schema).filter(([key]) => CONSTRAINT_KEYS.includes(key))),
  ]);
  return Object.fromEntries(entries.filter(([, constraints]) => Object.keys(constraints).length));
}

const contractUrl = new URL('../server/api/openapi.yaml', import.meta.url);
const contract = parse(await readFile(contractUrl, 'utf8'));
const types = astToString(await openapiTypeScript(contractUrl));
const constraints = JSON.stringify(collectConstraints(contract.components.schemas), null, 2);

await writeFile(new URL('../src/api/schema.gen.ts', import.meta.url), HEADER + types);
await writeFile(
  new URL('../src/api/constraints.gen.ts', import.meta.url),
  `${HEADER}export const constraints = ${constraints} as const;\n`,
);
