import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormatters } from '../../hooks/useFormatters';
import { useIsOffline } from '../../hooks/useIsOffline';
import { spacing, useStyles, type Colors } from '../../theme';
import { AppText } from '../AppText';
import { Icon } from '../Icon';

export function OfflineBar({ fetchedAt }: { fetchedAt: number | undefined }) {
  const { t } = useTranslation();
  const { formatTimestamp } = useFormatters();
  const styles = useStyles(createStyles);
  if (!useIsOffline()) {
    return null;
  }
  return (
    <View role="status" style={styles.bar}>
      <Icon name="cloud-off-outline" size={16} color="warning" />
      <AppText variant="badge" color="warning" style={styles.text}>
        {fetchedAt ? t('offline.since', { time: formatTimestamp(fetchedAt) }) : t('offline.label')}
      </AppText>
    </View>
  );
}

const createStyles = (colors: Colors) =>
  StyleSheet.create({
    bar: {
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: spacing.sm,
      paddingHorizontal: spacing.lg,
      paddingVertical: spacing.sm,
      backgroundColor: colors.warningTint,
    },
    text: { flexShrink: 1 },
  });
