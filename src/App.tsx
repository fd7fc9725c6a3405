import { useEffect, useState, type PropsWithChildren } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import {
  SafeAreaInsetsContext,
  SafeAreaProvider,
  type EdgeInsets,
} from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';
import { DeviceStatusObserver } from './components/system/DeviceStatusObserver';
import { ErrorBoundary } from './components/system/ErrorBoundary';
import { IncomingContentObserver } from './components/system/IncomingContentObserver';
import { ToastHost } from './components/system/ToastHost';
import { DeviceContext } from './device/DeviceContext';
import type { DeviceServices } from './device/types';
import { ServerUrlContext } from './hooks/useServerUrl';
import { LocaleProvider } from './i18n/LocaleProvider';
import { AppNavigator } from './navigation/AppNavigator';
import { createStore, type AppStore } from './store/createStore';
import { ThemeProvider } from './theme';

interface AppProps {
  device: DeviceServices;
  serverUrl: string;
  /** Replaces the measured insets. */
  safeAreaInsets?: EdgeInsets;
}

function InsetsProvider({ insets, children }: PropsWithChildren<{ insets?: EdgeInsets }>) {
  return (
    <SafeAreaProvider>
      {insets ? <SafeAreaInsetsContext value={insets}>{children}</SafeAreaInsetsContext> : children}
    </SafeAreaProvider>
  );
}

export function App({ device, serverUrl, safeAreaInsets }: AppProps) {
  const [store, setStore] = useState<AppStore | null>(null);
  useEffect(() => {
    createStore(device, serverUrl).then(setStore);
  }, [device, serverUrl]);

  // The native splash screen stays up until the navigator is ready.
  if (!store) {
    return null;
  }
  return (
    <GestureHandlerRootView>
      <StoreProvider store={store}>
        <DeviceContext value={device}>
          <ServerUrlContext value={serverUrl}>
            <InsetsProvider insets={safeAreaInsets}>
              <KeyboardProvider>
                <LocaleProvider>
                  <ThemeProvider>
                    <DeviceStatusObserver />
                    <IncomingContentObserver />
                    <ErrorBoundary>
                      <AppNavigator />
                    </ErrorBoundary>
                    <ToastHost />
                  </ThemeProvider>
                </LocaleProvider>
              </KeyboardProvider>
            </InsetsProvider>
          </ServerUrlContext>
        </DeviceContext>
      </StoreProvider>
    </GestureHandlerRootView>
  );
}
