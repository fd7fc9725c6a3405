import { serverUrl as debugServerUrl } from './debug.json';
import { serverUrl as releaseServerUrl } from './release.json';

/** The server's PUBLIC_URL. Gradle and Xcode read the same files and use its host as the link domain. */
export const serverUrl: string = __DEV__ ? debugServerUrl : releaseServerUrl;

/** The URL scheme that AndroidManifest.xml and Wishbow.xcconfig register. */
export const APP_SCHEME = 'wishbow';
