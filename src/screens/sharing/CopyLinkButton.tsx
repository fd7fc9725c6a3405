import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { ControlFrame } from '../../components/form/Field';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { useDevice } from '../../device/DeviceContext';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useIsOffline } from '../../hooks/useIsOffline';
import { fonts, spacing } from '../../theme';
import { stripScheme } from '../../utils/links';

export function CopyLinkButton({ url }: { url: string }) {
  const { t } = useTranslation();
  const { clipboard } = useDevice();
  const isOffline = useIsOffline();
  const [copiedUrl, setCopiedUrl] = useState<string>();
  const isCopied = copiedUrl === url;
  useAnnouncement(isCopied ? t('share.copied') : undefined);

  async function copyLink() {
    await clipboard.writeText(url);
    setCopiedUrl(url);
  }

  return (
    <Touchable aria-label={t('share.copy')} disabled={isOffline} onPress={copyLink}>
      <ControlFrame style={styles.frame}>
        <AppText color="textSecondary" numberOfLines={1} style={styles.url}>
          {stripScheme(url)}
        </AppText>
        {isCopied && (
          <AppText variant="label" color="success">
            {t('share.copied')}
          </AppText>
        )}
        <Icon
          name={isCopied ? 'check' : 'content-copy'}
          color={isCopied ? 'success' : 'textPrimary'}
        />
      </ControlFrame>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  frame: { gap: spacing.sm, paddingHorizontal: 14 },
  url: { flex: 1, fontFamily: fonts.monospace, fontSize: 13 },
});
