import type { DeviceServices } from '../../../src/device/types';
import { FakeIncomingContent } from '../../device/FakeIncomingContent';
import { FakePermissions } from '../../device/FakePermissions';
import { FakePushGateway } from '../../device/FakePushGateway';
import { clearSignInCode } from '../signInCode';
import { STORAGE_KEYS } from '../storageKeys';
import { authBrowser } from './authBrowser';
import { DatePicker } from './DatePicker';
import { downloadFile } from './downloads';
import { photoPicker } from './photoPicker';
import { QrScanner } from './QrScanner';
import { showSystemBanner } from './systemBanner';
import { viewCapture } from './viewCapture';

export function createPreviewDevice() {
  const pushGateway = new FakePushGateway();
  pushGateway.onDisplay = ({ title, body, listId }) =>
    showSystemBanner(title, body, () => pushGateway.pressNotification(listId));

  return {
    tokenStore: {
      readToken: async () => localStorage.getItem(STORAGE_KEYS.sessionToken),
      async writeToken(token) {
        localStorage.setItem(STORAGE_KEYS.sessionToken, token);
        clearSignInCode();
      },
      clearToken: async () => localStorage.removeItem(STORAGE_KEYS.sessionToken),
    },
    pushGateway,
    permissions: new FakePermissions(),
    QrScanner,
    DatePicker,
    clipboard: {
      readText: () => navigator.clipboard.readText(),
      writeText: text => navigator.clipboard.writeText(text),
    },
    systemShare: {
      shareText: async text =>
        showSystemBanner('Shared. Click to copy.', text, () => navigator.clipboard.writeText(text)),
      shareJsonFile: async ({ name, content }) =>
        downloadFile(name, `data:application/json,${encodeURIComponent(content)}`),
    },
    viewCapture,
    photoLibrary: {
      async saveImage(uri) {
        downloadFile('wishbow.png', uri);
        return 'saved';
      },
    },
    photoPicker,
    incomingContent: new FakeIncomingContent(),
    authBrowser,
    splashScreen: { hideSplash: async () => document.getElementById('splash')?.remove() },
  } satisfies DeviceServices;
}

export type PreviewDevice = ReturnType<typeof createPreviewDevice>;
