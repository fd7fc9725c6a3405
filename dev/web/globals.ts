import type { PreviewDevice } from './device';

export interface PreviewConfig {
  serverUrl: string;
  shopUrl: string;
}

declare global {
  interface Window {
    /** Set by `/config.js`, so that one bundle works with any server. */
    previewConfig: PreviewConfig;
    /** The stand-ins of the running app, for the side panel and for browser tests. */
    previewDevice: PreviewDevice;
  }
}
