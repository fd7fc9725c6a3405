import type { PhotoPicker } from '../../../src/device/types';

export const photoPicker: PhotoPicker = {
  pickPhoto(source) {
    const input = document.createElement('input');
    input.type = 'file';
    input.accept = 'image/*';
    if (source === 'camera') {
      input.capture = 'environment';
    }
    return new Promise(resolve => {
      function resolveSelection() {
        const file = input.files?.[0];
        if (!file) {
          resolve({ status: 'cancelled' });
          return;
        }
        const photo = { uri: URL.createObjectURL(file), byteCount: file.size, formPart: file };
        resolve({ status: 'picked', photo });
      }
      input.addEventListener('change', resolveSelection);
      input.addEventListener('cancel', resolveSelection);
      input.click();
    });
  },
};
