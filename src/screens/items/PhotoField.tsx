import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getErrorCode } from '../../api/errors';
import type { Occasion } from '../../api/types';
import { Badge } from '../../components/Badge';
import { Banner } from '../../components/Banner';
import { ItemImage } from '../../components/ItemImage';
import { useSheet } from '../../components/SheetProvider';
import { Touchable } from '../../components/Touchable';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { useHasLargeText } from '../../hooks/useIsCompact';
import { useIsOffline } from '../../hooks/useIsOffline';
import { radius, spacing, useStyles, type Colors } from '../../theme';
import { PhotoSourceSheet } from './PhotoSourceSheet';
import type { PhotoUpload } from './usePhotoUpload';

interface PhotoFieldProps {
  imageUrl: string;
  occasion: Occasion;
  upload: PhotoUpload;
  onRemove(): void;
}

function UploadError({ upload: { error, photo, run } }: { upload: PhotoUpload }) {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  if (!error || !photo) {
    return null;
  }
  const canRetry = !['image_too_large', 'image_unsupported'].includes(getErrorCode(error));
  return (
    <Banner
      icon="alert-circle-outline"
      tone="danger"
      title={t('photo.uploadFailed')}
      message={getErrorMessage(error)}
      action={canRetry ? { label: t('common.retry'), onPress: () => run(photo) } : undefined}
    />
  );
}

export function PhotoField({ imageUrl, occasion, upload, onRemove }: PhotoFieldProps) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const sheet = useSheet();
  const isOffline = useIsOffline();
  const hasLargeText = useHasLargeText();
  const percent = Math.round(upload.progress * 100);
  const actionLabel = t(imageUrl ? 'photo.change' : 'photo.add');
  const label = upload.isPending ? t('photo.uploading', { percent }) : actionLabel;
  const url = upload.isPending ? upload.photo?.uri : imageUrl;

  return (
    <>
      <Touchable
        aria-label={label}
        disabled={isOffline || upload.isPending}
        onPress={() =>
          sheet.open(
            <PhotoSourceSheet onPicked={upload.run} onRemove={imageUrl ? onRemove : undefined} />,
          )
        }
        style={styles.field}
      >
        <ItemImage
          url={url}
          occasion={occasion}
          artSize={72}
          isDimmed={upload.isPending}
          style={[styles.image, hasLargeText && styles.imageAboveLabel, !url && styles.emptyImage]}
        />
        <View style={styles.action}>
          <Badge tone="surface" icon="camera-outline" label={label} />
        </View>
        {upload.isPending && <View style={[styles.progress, { width: `${percent}%` }]} />}
      </Touchable>
      <UploadError upload={upload} />
    </>
  );
}

const createStyles = (colors: Colors) =>
  StyleSheet.create({
    field: { overflow: 'hidden', borderRadius: radius.card },
    image: { height: 156, padding: spacing.md },
    imageAboveLabel: { height: 204, paddingBottom: 60 },
    emptyImage: { backgroundColor: colors.surfaceInset },
    action: { position: 'absolute', right: 10, bottom: 10, maxWidth: '90%' },
    progress: { position: 'absolute', bottom: 0, height: 4, backgroundColor: colors.accent },
  });
