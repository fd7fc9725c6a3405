import type { PickedPhoto } from '../../src/device/types';
import type { PreviewDevice } from './device';

export interface PreviewConfig {
  serverUrl: string;
  shopUrl: string;
}

declare global {
  // The DOM typings hide React Native's FormData, which also accepts a file descriptor.
  interface FormData {
    append(name: string, value: PickedPhoto['formPart']): void;
  }

  interface Window {
    /** Set by `/config.js`, so that one bundle works with any server. */
    previewConfig: PreviewConfig;
    /** The stand-ins of the running app, for the side panel and for browser tests. */
    previewDevice: PreviewDevice;
  }
}
