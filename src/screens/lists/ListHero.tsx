import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { ListDetail } from '../../api/types';
import { AppText } from '../../components/AppText';
import { Art } from '../../components/Art';
import { Badge } from '../../components/Badge';
import { useHasLargeText, useIsCompact } from '../../hooks/useIsCompact';
import { useListTexts } from '../../hooks/useListTexts';
import { radius, spacing, useColors } from '../../theme';

const MAX_DISPLAY_NAME_LENGTH = 24;

export function ListHero({ list }: { list: ListDetail }) {
  const { t } = useTranslation();
  const colors = useColors();
  const isCompact = useIsCompact();
  const hasLargeText = useHasLargeText();
  const { getDateText, getStatusText } = useListTexts();
  const statusText = getStatusText(list);
  const origin = list.role === 'guest' && t('lists.from', { ownerName: list.ownerName });
  const isNameLarge = !isCompact && list.name.length <= MAX_DISPLAY_NAME_LENGTH;

  return (
    <View style={[styles.hero, { backgroundColor: colors.occasionTint[list.occasion] }]}>
      <View style={styles.text}>
        <AppText variant="overline" color="textSecondary">
          {[t(`occasions.${list.occasion}`), list.mood, origin].filter(Boolean).join(' · ')}
        </AppText>
        <AppText role="heading" variant={isNameLarge ? 'display' : 'title'}>
          {list.name}
        </AppText>
        <View style={styles.dateRow}>
          {statusText && <Badge tone="surface" label={statusText} />}
          <AppText variant="caption" color="textSecondary">
            {getDateText(list, 'long')}
          </AppText>
        </View>
      </View>
      {!hasLargeText && <Art name={list.occasion} size={isCompact ? 80 : 112} />}
    </View>
  );
}

const styles = StyleSheet.create({
  hero: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.lg,
    borderBottomLeftRadius: radius.sheet,
    borderBottomRightRadius: radius.sheet,
  },
  text: { flex: 1, gap: spacing.xs },
  dateRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
    marginTop: 2,
  },
});
