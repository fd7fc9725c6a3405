// Installs Expo's runtime, which must load before any other module.
import 'expo';

import { createRoot } from 'react-dom/client';
import { createPreviewDevice } from './device';
import { emitLaunchContent } from './device/launchContent';
import { simulateFontScale } from './fontScale';
import { DesktopPage } from './frame/DesktopPage';
import './globals';
import { PhoneApp } from './PhoneApp';
import { observeCodeRequests } from './signInCode';

const MIN_DESKTOP_WIDTH = 820;

function createDesktopPage() {
  const appUrl = new URL(location.href);
  // A browser may refuse a frame that has the URL of its parent.
  appUrl.searchParams.set('framed', '');
  history.replaceState(null, '', '/');
  document.getElementById('splash')?.remove();
  return <DesktopPage appUrl={appUrl.href} shopUrl={window.previewConfig.shopUrl} />;
}

function createPhoneApp() {
  const { serverUrl } = window.previewConfig;
  const fontScale = new URLSearchParams(location.search).get('fontScale');
  if (fontScale) {
    simulateFontScale(Number(fontScale));
  }
  window.previewDevice = createPreviewDevice();
  emitLaunchContent(window.previewDevice.incomingContent, serverUrl);
  observeCodeRequests(serverUrl);
  return <PhoneApp device={window.previewDevice} serverUrl={serverUrl} />;
}

const container = document.body.appendChild(document.createElement('div'));
container.id = 'root';
createRoot(container).render(
  window.innerWidth >= MIN_DESKTOP_WIDTH ? createDesktopPage() : createPhoneApp(),
);
