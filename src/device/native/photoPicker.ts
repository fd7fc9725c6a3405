import {
  type ImagePickerResponse,
  launchCamera,
  launchImageLibrary,
  type OptionsCommon,
} from 'react-native-image-picker';

import type { PhotoPicker, PhotoPickResult } from '../types';
import { permissions } from './permissions';

const MAX_SIDE_PIXELS = 2048;

// A quality below 1 makes both platforms re-encode the photo, which converts HEIC to JPEG.
const PICKER_OPTIONS: OptionsCommon = {
  mediaType: 'photo',
  quality: 0.8,
  maxWidth: MAX_SIDE_PIXELS,
  maxHeight: MAX_SIDE_PIXELS,
  assetRepresentationMode: 'compatible',
};

function toPickResult(response: ImagePickerResponse): PhotoPickResult {
  if (response.didCancel) {
    return { status: 'cancelled' };
  }
  if (response.errorCode === 'permission') {
    return { status: 'denied' };
  }
  if (response.errorCode === 'camera_unavailable') {
    return { status: 'unavailable' };
  }

  const asset = response.assets?.[0];
  if (asset?.uri === undefined) {
    throw new Error(
      `Image picker returned no asset: ${response.errorMessage ?? response.errorCode}`,
    );
  }
  // `asset.type` can be the nonstandard image/jpg, or image/heic for a file that now holds JPEG data.
  const format = asset.type === 'image/png' ? 'png' : 'jpeg';
  return {
    status: 'picked',
    photo: {
      uri: asset.uri,
      byteCount: asset.fileSize ?? 0,
      formPart: { uri: asset.uri, name: `photo.${format}`, type: `image/${format}` },
    },
  };
}

export const photoPicker: PhotoPicker = {
  async pickPhoto(source) {
    if (source === 'library') {
      return toPickResult(await launchImageLibrary(PICKER_OPTIONS));
    }
    // Android refuses the camera intent of an app that declares CAMERA without holding it.
    const permission = await permissions.requestCamera();
    if (permission !== 'granted') {
      return { status: permission };
    }
    return toPickResult(await launchCamera(PICKER_OPTIONS));
  },
};
