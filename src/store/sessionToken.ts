import type { TokenStore } from '../device/types';

/** The session token: stored only in `tokenStore`, and held in memory for each request. */
export function createSessionToken(tokenStore: TokenStore) {
  let token: string | null = null;
  return {
    getToken: () => token,
    async loadToken() {
      token = await tokenStore.readToken();
      return token;
    },
    async writeToken(newToken: string) {
      await tokenStore.writeToken(newToken);
      token = newToken;
    },
    async clearToken() {
      token = null;
      await tokenStore.clearToken();
    },
  };
}

export type SessionToken = ReturnType<typeof createSessionToken>;
