import { useEffect, useState } from 'react';
import { useDevice } from '../../device/DeviceContext';
import type { CameraPermission } from '../../device/types';
import { useAppSelector } from '../../store/hooks';

/** Requests the camera once, and notices when the user grants it in the system settings. */
export function useCameraPermission(): CameraPermission | undefined {
  const { permissions } = useDevice();
  const isForeground = useAppSelector(state => state.deviceStatus.isForeground);
  const [permission, setPermission] = useState<CameraPermission>();

  useEffect(() => {
    permissions.requestCamera().then(setPermission);
  }, [permissions]);

  useEffect(() => {
    if (isForeground && permission === 'denied') {
      permissions.isCameraGranted().then(isGranted => isGranted && setPermission('granted'));
    }
  }, [isForeground, permission, permissions]);

  return permission;
}
