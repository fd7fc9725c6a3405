import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { size, spacing } from '../theme';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

interface HeaderProps {
  title?: string;
  /** Shows a close button instead of the back arrow. */
  isModal?: boolean;
  trailing?: ReactNode;
}

export function Header({ title, isModal = false, trailing }: HeaderProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View style={styles.header}>
      <IconButton
        icon={isModal ? 'close' : 'arrow-left'}
        label={t(isModal ? 'common.close' : 'common.back')}
        onPress={navigation.goBack}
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
      <View style={styles.trailing}>{trailing}</View>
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
  title: { flex: 1, paddingHorizontal: spacing.xs },
  trailing: { width: size.minTouchTarget },
});
