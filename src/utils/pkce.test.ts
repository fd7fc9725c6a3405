import { createHash } from 'node:crypto';
import { createPkcePair } from './pkce';

const createPairs = () => Promise.all(Array.from({ length: 50 }, createPkcePair));

it('creates a verifier of the form that RFC 7636 requires', async () => {
  expect((await createPkcePair()).codeVerifier).toMatch(/^[\w.~-]{43,128}$/);
});

it('derives each challenge as the unpadded base64url SHA-256 digest', async () => {
  const pairs = await createPairs();

  expect(pairs.map(pair => pair.codeChallenge)).toEqual(
    pairs.map(pair => createHash('sha256').update(pair.codeVerifier).digest('base64url')),
  );
});

it('creates a new verifier each time', async () => {
  const pairs = await createPairs();

  expect(new Set(pairs.map(pair => pair.codeVerifier)).size).toBe(pairs.length);
});
