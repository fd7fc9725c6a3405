import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PixelRatio, StyleSheet, View, type ViewInstance } from 'react-native';
import type { ListDetail } from '../../api/types';
import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { ErrorHint, Hint } from '../../components/Hint';
import { Icon } from '../../components/Icon';
import { SheetTitle } from '../../components/SheetTitle';
import { Touchable } from '../../components/Touchable';
import { useDevice } from '../../device/DeviceContext';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useOpenSettingsAction } from '../../hooks/useOpenSettingsAction';
import { radius, spacing, useStyles, type Colors } from '../../theme';
import { PRINT_SIZES, PrintableQr, type PrintLayout } from './PrintableQr';

const LAYOUTS: PrintLayout[] = ['card', 'plain'];
const PREVIEW_WIDTH = 280;
const PREVIEW_SCALE = 0.38;

interface SaveQrSheetProps {
  list: ListDetail;
  url: string;
  onBack(): void;
}

export function SaveQrSheet({ list, url, onBack }: SaveQrSheetProps) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const { photoLibrary, viewCapture } = useDevice();
  const openSettingsAction = useOpenSettingsAction();
  const printViewRef = useRef<ViewInstance>(null);
  const [layout, setLayout] = useState<PrintLayout>('card');
  const [outcome, setOutcome] = useState<'saved' | 'denied'>();
  const printSize = PRINT_SIZES[layout];

  const save = useAsyncAction(async () => {
    setOutcome(undefined);
    setOutcome(
      await photoLibrary.saveImage(await viewCapture.captureView(printViewRef, printSize)),
    );
  });

  return (
    <>
      <SheetTitle title={t('share.save')} />
      <View role="radiogroup" aria-label={t('share.save')} style={styles.options}>
        {LAYOUTS.map(option => (
          <Touchable
            key={option}
            role="radio"
            aria-checked={option === layout}
            onPress={() => {
              setLayout(option);
              setOutcome(undefined);
            }}
            style={[styles.option, option === layout && styles.selectedOption]}
          >
            <View aria-hidden style={styles.preview}>
              <View style={styles.previewContent}>
                <PrintableQr layout={option} list={list} url={url} width={PREVIEW_WIDTH} />
              </View>
            </View>
            <AppText variant="label" align="center">
              {t(`share.layouts.${option}.title`)}
            </AppText>
            <AppText
              variant="caption"
              color="textSecondary"
              align="center"
              style={styles.explanation}
            >
              {t(`share.layouts.${option}.message`)}
            </AppText>
            <Icon
              name={option === layout ? 'check-circle' : 'circle-outline'}
              color={option === layout ? 'accent' : 'textTertiary'}
            />
          </Touchable>
        ))}
      </View>
      {outcome === 'saved' ? (
        <Hint icon="check-circle" color="success" text={t('share.saved')} isAlert />
      ) : (
        <Hint icon="printer-outline" text={t('share.printHint')} />
      )}
      {outcome === 'denied' && (
        <Banner
          icon="image-off-outline"
          tone="warning"
          message={t('share.saveDenied')}
          action={openSettingsAction}
        />
      )}
      <ErrorHint text={save.error ? t('share.saveFailed') : undefined} />
      <ButtonRow>
        <Button variant="secondary" label={t('common.back')} onPress={onBack} />
        <Button
          icon="tray-arrow-down"
          label={t('share.saveConfirm')}
          isPending={save.isPending}
          onPress={save.run}
        />
      </ButtonRow>
      <View
        aria-hidden
        style={[styles.offScreen, { width: printSize.pixelWidth / PixelRatio.get() }]}
      >
        <View ref={printViewRef} collapsable={false} style={styles.printView}>
          <PrintableQr
            layout={layout}
            list={list}
            url={url}
            width={printSize.pixelWidth / PixelRatio.get()}
          />
        </View>
      </View>
    </>
  );
}

const createStyles = (colors: Colors) =>
  StyleSheet.create({
    options: { flexDirection: 'row', gap: spacing.md },
    option: {
      flex: 1,
      alignItems: 'center',
      gap: spacing.xs,
      paddingHorizontal: spacing.sm,
      paddingVertical: spacing.md,
      borderWidth: 2,
      borderColor: colors.border,
      borderRadius: radius.card,
    },
    selectedOption: { borderColor: colors.accent },
    preview: {
      width: PREVIEW_WIDTH * PREVIEW_SCALE,
      height: 150,
      alignItems: 'center',
      justifyContent: 'center',
      overflow: 'hidden',
      marginBottom: spacing.xs,
    },
    previewContent: { position: 'absolute', transform: [{ scale: PREVIEW_SCALE }] },
    explanation: { flexGrow: 1 },
    offScreen: { position: 'absolute', right: '200%', bottom: 0 },
    printView: { alignSelf: 'flex-start' },
  });
