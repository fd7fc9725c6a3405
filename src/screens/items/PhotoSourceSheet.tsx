import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { RowGroup } from '../../components/Card';
import { ErrorHint, RequestError } from '../../components/Hint';
import { Row } from '../../components/Row';
import { useSheet } from '../../components/SheetProvider';
import { SheetTitle } from '../../components/SheetTitle';
import { useDevice } from '../../device/DeviceContext';
import type { PhotoPickResult, PhotoSource, PickedPhoto } from '../../device/types';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useOpenSettingsAction } from '../../hooks/useOpenSettingsAction';

interface PhotoSourceSheetProps {
  onPicked(photo: PickedPhoto): void;
  /** Absent when there is no photo to remove. */
  onRemove?(): void;
}

export function PhotoSourceSheet({ onPicked, onRemove }: PhotoSourceSheetProps) {
  const { t } = useTranslation();
  const { photoPicker } = useDevice();
  const openSettingsAction = useOpenSettingsAction();
  const sheet = useSheet();
  const [status, setStatus] = useState<PhotoPickResult['status']>();

  // The sheet closes afterwards, because iOS cannot present the picker while a modal is closing.
  const pick = useAsyncAction(async (source: PhotoSource) => {
    const result = await photoPicker.pickPhoto(source);
    setStatus(result.status);
    if (result.status === 'picked') {
      sheet.close();
      onPicked(result.photo);
    }
  });

  return (
    <>
      <SheetTitle title={t('photo.title')} />
      <RowGroup>
        <Row icon="camera-outline" title={t('photo.take')} onPress={() => pick.run('camera')} />
        <Row icon="image-outline" title={t('photo.choose')} onPress={() => pick.run('library')} />
        {onRemove && (
          <Row
            icon="trash-can-outline"
            tone="danger"
            title={t('photo.remove')}
            trailingIcon={null}
            onPress={() => {
              sheet.close();
              onRemove();
            }}
          />
        )}
      </RowGroup>
      {status === 'denied' && (
        <Banner
          icon="camera-off-outline"
          tone="warning"
          message={t('photo.denied')}
          action={openSettingsAction}
        />
      )}
      {status === 'unavailable' && <ErrorHint text={t('photo.unavailable')} />}
      <RequestError error={pick.error} />
    </>
  );
}
