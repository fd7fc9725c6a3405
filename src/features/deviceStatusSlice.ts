import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { NotificationPermission } from '../device/types';

interface DeviceStatusState {
  isOffline: boolean;
  isForeground: boolean;
  /** Null until it has been read. */
  notificationPermission: NotificationPermission | null;
}

const initialState: DeviceStatusState = {
  isOffline: false,
  isForeground: true,
  notificationPermission: null,
};

export const deviceStatusSlice = createSlice({
  name: 'deviceStatus',
  initialState,
  reducers: {
    deviceStatusChanged(state, action: PayloadAction<Partial<DeviceStatusState>>) {
      Object.assign(state, action.payload);
    },
  },
});

export const { deviceStatusChanged } = deviceStatusSlice.actions;
