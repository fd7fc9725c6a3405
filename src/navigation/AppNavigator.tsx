import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { SheetProvider, useSheet } from '../components/SheetProvider';
import { AccountSync } from '../components/system/AccountSync';
import { LiveUpdates } from '../components/system/LiveUpdates';
import { ReminderSync } from '../components/system/ReminderSync';
import { useDevice } from '../device/DeviceContext';
import { isChallengeActive, selectIsSignedIn } from '../features/sessionSlice';
import { useAppSelector, useAppStore } from '../store/hooks';
import { useColors, useIsDark } from '../theme';
import { PendingLinkNavigator } from './PendingLinkNavigator';
import { RootStack } from './RootStack';

const SIGN_IN_CODE_STATE = { routes: [{ name: 'SignIn' }, { name: 'SignInCode' }] };

function useNavigationTheme() {
  const colors = useColors();
  const baseTheme = useIsDark() ? DarkTheme : DefaultTheme;
  return { ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } };
}

function SignedInEffects() {
  const sheet = useSheet();
  // An open sheet must not outlive the session.
  useEffect(() => sheet.close, [sheet]);
  return (
    <>
      <PendingLinkNavigator />
      <LiveUpdates />
      <AccountSync />
      <ReminderSync />
    </>
  );
}

export function AppNavigator() {
  const { splashScreen } = useDevice();
  const theme = useNavigationTheme();
  const store = useAppStore();
  const isSignedIn = useAppSelector(selectIsSignedIn);
  const [isReady, setIsReady] = useState(false);
  // The system may have closed the app while the user was reading the code in their mail.
  const [initialState] = useState(() =>
    isChallengeActive(store.getState().session.challenge) ? SIGN_IN_CODE_STATE : undefined,
  );

  function handleReady() {
    setIsReady(true);
    splashScreen.hideSplash();
  }

  return (
    <NavigationContainer
      theme={theme}
      initialState={initialState}
      documentTitle={{ enabled: false }}
      onReady={handleReady}
    >
      <SheetProvider>
        <RootStack />
        {isReady && isSignedIn && <SignedInEffects />}
      </SheetProvider>
    </NavigationContainer>
  );
}
