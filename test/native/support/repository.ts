import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync } from 'node:fs';
import os from 'node:os';
import path from 'node:path';

import { DOMParser } from '@xmldom/xmldom';
import plist from 'plist';

export const ROOT_DIRECTORY = path.resolve(__dirname, '../../..');

export function resolvePath(relativePath: string): string {
  return path.resolve(ROOT_DIRECTORY, relativePath);
}

export function readText(relativePath: string): string {
  return readFileSync(resolvePath(relativePath), 'utf8');
}

export function readJson<T>(relativePath: string): T {
  return JSON.parse(readText(relativePath)) as T;
}

/** Throws for malformed XML, which the parser would otherwise only log. */
export function readXml(relativePath: string) {
  const errorHandler = (_level: string, message: unknown) => {
    throw new Error(`${relativePath}: ${message}`);
  };
  return new DOMParser({ errorHandler }).parseFromString(readText(relativePath), 'text/xml');
}

export function readPlist<T = Record<string, unknown>>(relativePath: string): T {
  return plist.parse(readText(relativePath)) as T;
}

/** Returns the first capture group of `pattern` in the file. */
export function extractValue(relativePath: string, pattern: RegExp): string {
  const value = readText(relativePath).match(pattern)?.[1];
  if (value === undefined) {
    throw new Error(`${relativePath} does not match ${pattern}`);
  }
  return value;
}

/** Returns the standard output, and throws for a non-zero exit status. */
export function runCommand(
  command: string,
  args: string[],
  env: Record<string, string> = {},
): string {
  return execFileSync(command, args, {
    cwd: ROOT_DIRECTORY,
    env: { ...process.env, ...env },
    encoding: 'utf8',
    maxBuffer: 64 * 1024 * 1024,
    stdio: 'pipe',
  });
}

/** Lists the files under `directory` that Git does not ignore, so build output is left out. */
export function listFiles(directory: string): string[] {
  const args = ['ls-files', '--cached', '--others', '--exclude-standard', directory];
  return runCommand('git', args).trim().split('\n');
}

export function createTemporaryDirectory(): string {
  return mkdtempSync(path.join(os.tmpdir(), 'wishbow-native-'));
}
