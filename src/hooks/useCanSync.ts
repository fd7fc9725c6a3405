import { useAppSelector } from '../store/hooks';

/** Whether the app is in the foreground and the server is reachable. */
export function useCanSync(): boolean {
  return useAppSelector(({ deviceStatus }) => deviceStatus.isForeground && !deviceStatus.isOffline);
}
