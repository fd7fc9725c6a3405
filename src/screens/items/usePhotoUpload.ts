import { useState } from 'react';
import type { ApiError } from '../../api/errors';
import { useUploadImageMutation } from '../../api/itemsApi';
import { MAX_IMAGE_BYTE_COUNT } from '../../constants/limits';
import type { PickedPhoto } from '../../device/types';
import { useAsyncAction } from '../../hooks/useAsyncAction';

export function usePhotoUpload(onUploaded: (imageUrl: string) => void) {
  const [uploadImage] = useUploadImageMutation();
  const [photo, setPhoto] = useState<PickedPhoto>();
  const [progress, setProgress] = useState(0);

  const upload = useAsyncAction(async (newPhoto: PickedPhoto) => {
    setPhoto(newPhoto);
    setProgress(0);
    if (newPhoto.byteCount > MAX_IMAGE_BYTE_COUNT) {
      return Promise.reject({ code: 'image_too_large' } satisfies ApiError);
    }
    const { imageUrl } = await uploadImage({ photo: newPhoto, onProgress: setProgress }).unwrap();
    onUploaded(imageUrl);
  });

  return { ...upload, photo, progress };
}

export type PhotoUpload = ReturnType<typeof usePhotoUpload>;
