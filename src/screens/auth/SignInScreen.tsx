import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { AppText } from '../../components/AppText';
import { Art } from '../../components/Art';
import { Screen, useContentStyle } from '../../components/Screen';
import { Touchable } from '../../components/Touchable';
import { useIsCompact } from '../../hooks/useIsCompact';
import { useServerUrl } from '../../hooks/useServerUrl';
import { size, spacing } from '../../theme';
import { openUrl } from '../../utils/openUrl';
import { EmailForm } from './EmailForm';
import { OccasionCollage } from './OccasionCollage';
import { PendingLinkBanner } from './PendingLinkBanner';
import { ProviderButtons } from './ProviderButtons';

// Keeps the button under the e-mail field above the keyboard.
const KEYBOARD_CLEARANCE = 2 * size.control;

export function SignInScreen() {
  const { t } = useTranslation();
  const serverUrl = useServerUrl();
  const isCompact = useIsCompact();
  const contentStyle = useContentStyle();
  return (
    <Screen>
      <KeyboardAwareScrollView
        bottomOffset={KEYBOARD_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[contentStyle, styles.content]}
      >
        <OccasionCollage />
        <View style={styles.brand}>
          <Art name="logo" size={28} />
          <AppText variant="heading">{t('common.appName')}</AppText>
        </View>
        <AppText role="heading" variant={isCompact ? 'title' : 'display'} style={styles.headline}>
          {t('signIn.headline')}
        </AppText>
        <PendingLinkBanner />
        <EmailForm />
        <ProviderButtons />
        <Touchable
          role="link"
          onPress={() => openUrl(`${serverUrl}/privacy`)}
          style={styles.privacy}
        >
          <AppText variant="caption" color="textTertiary" align="center">
            {`${t('signIn.promise')} `}
            <AppText variant="caption" color="textTertiary" style={styles.underline}>
              {t('settings.privacy')}
            </AppText>
          </AppText>
        </Touchable>
      </KeyboardAwareScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.xl },
  brand: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, marginTop: spacing.xs },
  headline: { marginBottom: spacing.xs },
  privacy: { minHeight: size.minTouchTarget, justifyContent: 'center' },
  underline: { textDecorationLine: 'underline' },
});
