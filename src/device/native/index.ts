import type { DeviceServices } from '../types';
import { authBrowser } from './authBrowser';
import { clipboard } from './clipboard';
import { DatePicker } from './DatePicker';
import { createIncomingContent } from './incomingContent';
import { permissions } from './permissions';
import { photoLibrary } from './photoLibrary';
import { photoPicker } from './photoPicker';
import { createPushGateway } from './pushGateway';
import { QrScanner } from './QrScanner';
import { splashScreen } from './splashScreen';
import { createSystemShare } from './systemShare';
import { tokenStore } from './tokenStore';
import { viewCapture } from './viewCapture';

/** Call once per JavaScript runtime: the services register listeners that are never removed. */
export function createDeviceServices(): DeviceServices {
  return {
    tokenStore,
    pushGateway: createPushGateway(),
    permissions,
    QrScanner,
    DatePicker,
    clipboard,
    systemShare: createSystemShare(),
    viewCapture,
    photoLibrary,
    photoPicker,
    incomingContent: createIncomingContent(),
    authBrowser,
    splashScreen,
  };
}
