// Importing this module gives each test of the file an empty server, device and storage.
import AsyncStorage from '@react-native-async-storage/async-storage';
import NetInfo, {
  type NetInfoChangeHandler,
  type NetInfoState,
} from '@react-native-community/netinfo';
import { act, cleanup, configure, render, screen } from '@testing-library/react-native';
import type { ApiUser } from '../../../dev/ApiUser';
import { App } from '../../../src/App';
import { startMemoryServer, type MemoryServer } from '../../memoryServer';
import { buildPersistedSession } from '../../support/persistedSession';
import { TestApi } from '../../support/TestApi';
import { createFakeDevice, type FakeDevice } from './fakeDevice';
import { trackTimeouts } from './timeouts';

export let server: MemoryServer;
export let api: TestApi;
export let device: FakeDevice;

const networkListeners = new Set<NetInfoChangeHandler>();
let networkState: NetInfoState;
let clearTimeouts: () => void;

configure({ asyncUtilTimeout: 20_000 });

jest.mocked(NetInfo.addEventListener).mockImplementation(listener => {
  networkListeners.add(listener);
  listener(networkState);
  return () => networkListeners.delete(listener);
});

beforeEach(async () => {
  // Responses arrive over real sockets at any time, so React cannot require `act` around them.
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
  clearTimeouts = trackTimeouts();
  await AsyncStorage.clear();
  server = await startMemoryServer();
  api = new TestApi(server.url);
  device = createFakeDevice();
  await setOnline(true);
});

afterEach(async () => {
  await cleanup();
  await server.stop();
  // Responses that were already sent reach the closed app in the next turn of the event loop.
  await new Promise(resolve => setImmediate(resolve));
  // Left running, timers would keep the process alive and persist state into the next test.
  clearTimeouts();
});

/** Launches the app, signed in as `user` if given. Find the first element with `findBy…`. */
export async function renderApp(user?: ApiUser) {
  if (user) {
    const { name, value } = buildPersistedSession(user);
    await AsyncStorage.setItem(name, value);
    await device.tokenStore.writeToken(user.session.token);
  }
  await render(<App device={device} serverUrl={server.url} />);
}

/** Closes the app and launches it again with what it has stored. */
export async function restartApp() {
  await screen.unmount();
  await renderApp();
}

/** Connects or disconnects the device. Arranging through `api` also needs the connection. */
export async function setOnline(isOnline: boolean) {
  server.setReachable(isOnline);
  networkState = { isConnected: isOnline, isInternetReachable: isOnline } as NetInfoState;
  await act(() => networkListeners.forEach(listener => listener(networkState)));
}
