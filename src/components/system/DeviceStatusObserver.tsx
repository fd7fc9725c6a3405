import NetInfo from '@react-native-community/netinfo';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState } from 'react-native';
import { deviceStatusChanged } from '../../features/deviceStatusSlice';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useServerUrl } from '../../hooks/useServerUrl';
import { useAppDispatch } from '../../store/hooks';

/** Mirrors the server's reachability and the app's foreground state into the store. */
export function DeviceStatusObserver() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const serverUrl = useServerUrl();
  useAnnouncement(useIsOffline() ? t('offline.label') : undefined);

  useEffect(() => {
    // NetInfo's default reachability URL belongs to a third party.
    NetInfo.configure({
      reachabilityUrl: `${serverUrl}/healthz`,
      reachabilityTest: async response => response.ok,
      useNativeReachability: false,
    });
    return NetInfo.addEventListener(({ isInternetReachable }) => {
      // The value is null while a check is running.
      if (typeof isInternetReachable === 'boolean') {
        dispatch(deviceStatusChanged({ isOffline: !isInternetReachable }));
      }
    });
  }, [dispatch, serverUrl]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', appState => {
      dispatch(deviceStatusChanged({ isForeground: appState !== 'background' }));
      if (appState === 'active') {
        // iOS reports no network changes to a suspended app.
        NetInfo.refresh();
      }
    });
    return () => subscription.remove();
  }, [dispatch]);

  return null;
}
