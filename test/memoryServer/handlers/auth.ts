import { createHash, randomInt, randomUUID } from 'node:crypto';
import type { Schemas } from '../../../src/api/types';
import { HttpError } from '../errors';
import { endSessions } from '../live';
import type { Handlers } from '../operations';
import { generateToken, type State } from '../state';

const OAUTH_FAILURE_URL = 'wishbow://auth?error=oauth_failed';

function startSession(state: State, email: string): Schemas['Session'] {
  const existingUser = state.users.find(row => row.email === email);
  const user = existingUser ?? {
    id: randomUUID(),
    email,
    displayName: email.replace(/[^a-z].*/, '').replace(/^./, letter => letter.toUpperCase()),
    language: 'en',
    remindersEnabled: true,
    createdAt: state.getNow(),
  };
  if (!existingUser) {
    state.users.push(user);
  }
  const token = generateToken();
  state.sessions.push({ token, userId: user.id, pushToken: null });
  return { token, user, isNewUser: !existingUser };
}

export const authHandlers = {
  requestSignInCode({ state, body }) {
    const email = body.email.trim().toLowerCase();
    if (!/^[^\s@]+@[^\s@]+\.[^\s@]+$/.test(email)) {
      throw new HttpError(400, 'invalid_email');
    }
    const challenge = { id: randomUUID(), email, code: String(randomInt(100_000, 1_000_000)) };
    state.challenges.push(challenge);
    return { challengeId: challenge.id };
  },

  verifySignInCode({ state, body }) {
    const challenge = state.challenges.find(({ id }) => id === body.challengeId);
    if (!challenge) {
      throw new HttpError(400, 'code_expired');
    }
    if (challenge.code !== body.code.replaceAll(' ', '')) {
      throw new HttpError(400, 'code_incorrect');
    }
    state.challenges = state.challenges.filter(row => row !== challenge);
    return startSession(state, challenge.email);
  },

  getAuthProviders: () => [
    { id: 'apple', name: 'Apple' },
    { id: 'google', name: 'Google' },
  ],

  // There is no provider page: the start route approves `<provider>@example.com` at once.
  startOAuth({ state, path, query }) {
    const code = generateToken();
    state.oauthGrants.push({ code, codeChallenge: query.codeChallenge, provider: path.provider });
    return `${query.redirectUri}?code=${code}`;
  },
  completeOAuth: () => OAUTH_FAILURE_URL,
  completeOAuthFormPost: () => OAUTH_FAILURE_URL,

  exchangeOAuthCode({ state, body }) {
    const digest = createHash('sha256').update(body.codeVerifier).digest('base64url');
    const grant = state.oauthGrants.find(
      row => row.code === body.code && row.codeChallenge === digest,
    );
    if (!grant) {
      throw new HttpError(400, 'oauth_failed');
    }
    return startSession(state, `${grant.provider}@example.com`);
  },

  deleteSession: ({ state, token }) => endSessions(state, session => session.token === token),
} satisfies Partial<Handlers>;
