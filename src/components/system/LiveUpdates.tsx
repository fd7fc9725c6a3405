import { useEffect, useRef } from 'react';
import { refetchAllQueries, subscribeToLiveEvents } from '../../features/liveThunks';
import { useCanSync } from '../../hooks/useCanSync';
import { useAppDispatch } from '../../store/hooks';

/** Keeps the live socket open while the app is in use, and refetches when use resumes. */
export function LiveUpdates() {
  const dispatch = useAppDispatch();
  const canSync = useCanSync();
  const wasPausedRef = useRef(false);

  useEffect(() => {
    if (!canSync) {
      wasPausedRef.current = true;
      return undefined;
    }
    // Some networks block WebSockets, so resuming cannot rely on the socket's own refetch.
    if (wasPausedRef.current) {
      dispatch(refetchAllQueries());
    }
    return dispatch(subscribeToLiveEvents());
  }, [canSync, dispatch]);

  return null;
}
