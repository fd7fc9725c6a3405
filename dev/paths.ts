import path from 'node:path';

/** Resolves `segments` against the repository root. */
export function resolvePath(...segments: string[]): string {
  return path.resolve(__dirname, '..', ...segments);
}
