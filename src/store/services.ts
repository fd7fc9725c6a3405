import type { AxiosInstance } from 'axios';
import type { DeviceServices } from '../device/types';
import type { SessionToken } from './sessionToken';

/** The extra argument of thunks and endpoints. */
export interface StoreServices {
  device: DeviceServices;
  httpClient: AxiosInstance;
  serverUrl: string;
  sessionToken: SessionToken;
}
