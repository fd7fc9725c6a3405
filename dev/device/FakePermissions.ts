import type { CameraPermission, Permissions } from '../../src/device/types';

export class FakePermissions implements Permissions {
  /** The result of each camera request. */
  cameraPermission: CameraPermission = 'granted';
  openSettingsCount = 0;

  async isCameraGranted() {
    return this.cameraPermission === 'granted';
  }

  async requestCamera() {
    return this.cameraPermission;
  }

  async openSystemSettings() {
    this.openSettingsCount += 1;
  }
}
