import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

/**
 * Runs create calls with a client-generated id. The id is reused until a call for the same `target`
 * succeeds, so a retry after a timeout creates no duplicate.
 */
export function useClientId() {
  const [idsByTarget] = useState(() => new Map<string, string>());
  return async function runWithClientId<Result>(
    create: (id: string, isRetry: boolean) => Promise<Result>,
    target = '',
  ) {
    const previousId = idsByTarget.get(target);
    const id = previousId ?? randomUUID();
    idsByTarget.set(target, id);
    const result = await create(id, previousId !== undefined);
    idsByTarget.delete(target);
    return result;
  };
}
