// Installs Expo's runtime, including the standard URL class, before any app module loads.
import 'expo';

import { AppRegistry } from 'react-native';

import { name as appName } from './app.json';
import { App } from './src/App';
import { serverUrl } from './src/config';
import { createDeviceServices } from './src/device/native';

// Created outside React because Android delivers notification events while no activity exists.
const device = createDeviceServices();

function Root() {
  return <App device={device} serverUrl={serverUrl} />;
}

AppRegistry.registerComponent(appName, () => Root);
