import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Header } from '../../components/Header';
import { ErrorHint } from '../../components/Hint';
import { Screen, useContentStyle } from '../../components/Screen';
import { StatusView } from '../../components/StatusView';
import { useDevice } from '../../device/DeviceContext';
import { linkReceived } from '../../features/pendingLinkSlice';
import { useOpenSettingsAction } from '../../hooks/useOpenSettingsAction';
import { useServerUrl } from '../../hooks/useServerUrl';
import type { ScreenProps } from '../../navigation/types';
import { useAppDispatch } from '../../store/hooks';
import { darkColors, qrColors, radius } from '../../theme';
import { findWishbowLink } from '../../utils/links';
import { useCameraPermission } from './useCameraPermission';

export function ScanScreen({ navigation }: ScreenProps<'Scan'>) {
  const { t } = useTranslation();
  const { clipboard, QrScanner } = useDevice();
  const openSettingsAction = useOpenSettingsAction();
  const dispatch = useAppDispatch();
  const serverUrl = useServerUrl();
  const contentStyle = useContentStyle();
  const isFocused = useIsFocused();
  const permission = useCameraPermission();
  const [errorText, setErrorText] = useState<string>();

  function openLink(text: string, invalidText: string) {
    const link = findWishbowLink(text, serverUrl);
    setErrorText(link ? undefined : invalidText);
    // The scanner reports a code repeatedly, also while this screen is closing.
    if (link && navigation.isFocused()) {
      navigation.goBack();
      dispatch(linkReceived(link));
    }
  }

  const pasteControls = (
    <>
      <ErrorHint text={errorText} />
      <Button
        variant="secondary"
        icon="content-paste"
        label={t('scan.paste')}
        onPress={async () => openLink(await clipboard.readText(), t('scan.invalidPaste'))}
      />
    </>
  );

  return (
    <Screen header={<Header isModal title={t('scan.title')} />}>
      {permission === 'denied' || permission === 'unavailable' ? (
        <StatusView
          icon="camera-off-outline"
          tone="warning"
          title={t(`scan.${permission}.title`)}
          message={t(`scan.${permission}.message`)}
        >
          {permission === 'denied' && <Button icon="cog-outline" {...openSettingsAction} />}
          {pasteControls}
        </StatusView>
      ) : (
        <View style={[styles.content, contentStyle]}>
          <View style={styles.camera}>
            {permission === 'granted' && isFocused && (
              <QrScanner onScan={text => openLink(text, t('scan.foreignCode'))} />
            )}
            <View style={styles.overlay}>
              <View style={styles.viewfinder} />
            </View>
          </View>
          <AppText color="textSecondary" align="center">
            {t('scan.instruction')}
          </AppText>
          {pasteControls}
        </View>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  camera: {
    flex: 1,
    overflow: 'hidden',
    borderRadius: radius.sheet,
    backgroundColor: darkColors.surfaceInset,
  },
  overlay: {
    position: 'absolute',
    width: '100%',
    height: '100%',
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  viewfinder: {
    width: '64%',
    aspectRatio: 1,
    borderWidth: 3,
    borderColor: qrColors.background,
    borderRadius: radius.sheet,
  },
});
