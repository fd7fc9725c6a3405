import { baseApi } from './baseApi';
import type { Schemas } from './types';

export const authApi = baseApi.injectEndpoints({
  endpoints: build => ({
    getAuthProviders: build.query<Schemas['AuthProvider'][], void>({
      query: () => ({ url: '/auth/providers' }),
    }),
    requestSignInCode: build.mutation<Schemas['SignInChallenge'], Schemas['SignInCodeRequest']>({
      query: data => ({ method: 'POST', url: '/auth/code', data }),
    }),
    verifySignInCode: build.mutation<Schemas['Session'], Schemas['SignInCodeVerification']>({
      query: data => ({ method: 'POST', url: '/auth/verify', data }),
    }),
    exchangeOAuthCode: build.mutation<Schemas['Session'], Schemas['OAuthExchange']>({
      query: data => ({ method: 'POST', url: '/auth/oauth/exchange', data }),
    }),
    deleteSession: build.mutation<void, void>({
      query: () => ({ method: 'DELETE', url: '/auth/session' }),
    }),
  }),
});

export const { useGetAuthProvidersQuery, useRequestSignInCodeMutation } = authApi;
