import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { size, spacing, useColors } from '../theme';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

interface HeaderProps {
  title?: string;
  /** Shows a close button instead of the back arrow. */
  isModal?: boolean;
  /** Puts the buttons on discs, which keep them visible on a photo's background in both themes. */
  isOverImage?: boolean;
  /** Adds the menu button. */
  onOpenMenu?(): void;
}

export function Header({ title, isModal = false, isOverImage = false, onOpenMenu }: HeaderProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const colors = useColors();
  const buttonStyle = isOverImage && { backgroundColor: colors.surface };
  return (
    <View style={[styles.header, isOverImage && styles.headerOverImage]}>
      <IconButton
        icon={isModal ? 'close' : 'arrow-left'}
        label={t(isModal ? 'common.close' : 'common.back')}
        onPress={navigation.goBack}
        style={buttonStyle}
      />
      <View style={styles.title}>
        {title ? (
          <AppText
            role="heading"
            variant="heading"
            align="center"
            numberOfLines={1}
            maxFontSizeMultiplier={1.3}
          >
            {title}
          </AppText>
        ) : null}
      </View>
      <View style={styles.trailing}>
        {onOpenMenu && (
          <IconButton
            icon="dots-horizontal"
            label={t('common.more')}
            onPress={onOpenMenu}
            style={buttonStyle}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: size.header,
    paddingHorizontal: 6,
  },
  headerOverImage: { paddingHorizontal: spacing.md },
  title: { flex: 1, paddingHorizontal: spacing.xs },
  trailing: { width: size.minTouchTarget },
});
