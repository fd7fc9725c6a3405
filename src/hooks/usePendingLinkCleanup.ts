import { useEffect } from 'react';
import { linkHandled } from '../features/pendingLinkSlice';
import { selectIsSignedIn } from '../features/sessionSlice';
import { useAppStore } from '../store/hooks';

/**
 * Clears the pending link `value` when its screen closes. If the screen closes because the session
 * ended, the link stays and opens again after sign-in.
 */
export function usePendingLinkCleanup(value: string | undefined) {
  const store = useAppStore();
  useEffect(
    () => () => {
      if (value !== undefined && selectIsSignedIn(store.getState())) {
        store.dispatch(linkHandled(value));
      }
    },
    [store, value],
  );
}
