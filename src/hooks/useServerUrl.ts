import { createContext, useContext } from 'react';

export const ServerUrlContext = createContext('');

export function useServerUrl(): string {
  return useContext(ServerUrlContext);
}
