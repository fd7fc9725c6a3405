import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { ListSummary } from '../../api/types';
import { AppText } from '../../components/AppText';
import { Art } from '../../components/Art';
import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { ItemThumbnail } from '../../components/ItemImage';
import { Touchable } from '../../components/Touchable';
import { useHasLargeText, useIsCompact } from '../../hooks/useIsCompact';
import { useListTexts } from '../../hooks/useListTexts';
import { spacing, useColors } from '../../theme';

/** The large card of the user's next list. */
export function FeaturedListCard({ list }: { list: ListSummary }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const colors = useColors();
  const isCompact = useIsCompact();
  const hasLargeText = useHasLargeText();
  const { getDateText, getStatusText } = useListTexts();
  const statusText = getStatusText(list);

  return (
    <Touchable onPress={() => navigation.navigate('ListDetail', { listId: list.id })}>
      <Card>
        <View style={[styles.top, { backgroundColor: colors.occasionTint[list.occasion] }]}>
          <View style={styles.text}>
            <View style={styles.badges}>
              {statusText && <Badge tone="surface" label={statusText} />}
              {list.role === 'cohost' && <Badge tone="surface" label={t('roles.cohost')} />}
            </View>
            <AppText variant="title" numberOfLines={2}>
              {list.name}
            </AppText>
            <AppText variant="caption" color="textSecondary">
              {[getDateText(list, 'long'), list.mood]
                .filter(Boolean)
                .join(isCompact ? '\n' : ' · ')}
            </AppText>
          </View>
          {!hasLargeText && <Art name={list.occasion} size={isCompact ? 76 : 104} />}
        </View>
        <View style={styles.bottom}>
          {list.thumbnailUrls.slice(0, isCompact ? 3 : 4).map((url, index) => (
            <ItemThumbnail key={index} url={url} occasion={list.occasion} />
          ))}
          <AppText
            variant="label"
            color="textSecondary"
            align={list.thumbnailUrls.length > 0 ? 'right' : undefined}
            style={styles.count}
          >
            {t('lists.wishCount', { count: list.itemCount })}
          </AppText>
        </View>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  top: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  text: { flex: 1, paddingVertical: spacing.xs },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: 6, marginBottom: spacing.sm },
  bottom: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  count: { flexGrow: 1 },
});
