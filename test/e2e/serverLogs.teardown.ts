import { readdir, readFile } from 'node:fs/promises';
import { expect, test } from '@playwright/test';
import { resolveRunPath } from '../support/runDirectory';

async function readLines(directory: string): Promise<string[]> {
  const names = await readdir(resolveRunPath(directory));
  const texts = await Promise.all(
    names.map(name => readFile(resolveRunPath(directory, name), 'utf8')),
  );
  return texts.flatMap(text => text.split('\n')).filter(Boolean);
}

/** A six-digit code also occurs by chance within ids, timestamps and durations. */
function containsSecret(logs: string, secret: string): boolean {
  return /^\d+$/.test(secret)
    ? new RegExp(`(?<![\\w.])${secret}(?!\\w)`).test(logs)
    : logs.includes(secret);
}

test('the server logs of the whole run hold no token, code, address or list content', async () => {
  const logs = (await readLines('logs')).join('\n');
  const secrets = [...new Set(await readLines('secrets'))];

  expect(logs).toContain('/auth/');
  expect(secrets).not.toEqual([]);
  expect(secrets.filter(secret => containsSecret(logs, secret))).toEqual([]);
  expect(logs).not.toMatch(/[\w.]+(@|%40)[\w.]+|eyJ[\w-]+\./);
});
