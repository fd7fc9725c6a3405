import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Art } from '../../components/Art';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { useIsCompact } from '../../hooks/useIsCompact';
import { size, spacing } from '../../theme';

function MyGiftsButton() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const props = {
    icon: 'gift-outline',
    label: t('gifts.title'),
    onPress: () => navigation.navigate('MyGifts'),
  } as const;
  return useIsCompact() ? <IconButton {...props} /> : <Button variant="link" isSmall {...props} />;
}

export function HomeHeader({ hasJoinedLists }: { hasJoinedLists: boolean }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View style={styles.header}>
      <View style={styles.bar}>
        <View style={styles.logo}>
          <Art name="logo" size={32} />
        </View>
        {hasJoinedLists && <MyGiftsButton />}
        <IconButton
          icon="qrcode-scan"
          iconSize={22}
          label={t('scan.title')}
          onPress={() => navigation.navigate('Scan')}
        />
        <IconButton
          icon="cog-outline"
          label={t('settings.title')}
          onPress={() => navigation.navigate('Settings')}
        />
      </View>
      <AppText role="heading" variant="display">
        {t('home.title')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { paddingLeft: spacing.lg, paddingRight: 6, paddingBottom: spacing.sm },
  bar: { flexDirection: 'row', alignItems: 'center', minHeight: size.header },
  logo: { flex: 1 },
});
