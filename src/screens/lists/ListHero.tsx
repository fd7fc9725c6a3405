import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { ListDetail } from '../../api/types';
import { AppText } from '../../components/AppText';
import { Art } from '../../components/Art';
import { Badge } from '../../components/Badge';
import { useHasLargeText, useIsCompact } from '../../hooks/useIsCompact';
import { useListTexts } from '../../hooks/useListTexts';
import { radius, spacing, useColors, type TextVariant } from '../../theme';
import { getLongestWordLength } from '../../utils/words';

// About the number of characters that fit beside the art.
const MAX_LINE_LENGTH = 24;
const MAX_WORD_LENGTH = 13;

function getNameVariant(name: string, isCompact: boolean): TextVariant {
  const isShort = name.length <= MAX_LINE_LENGTH && getLongestWordLength(name) <= MAX_WORD_LENGTH;
  if (isCompact) {
    return isShort ? 'title' : 'heading';
  }
  return isShort ? 'display' : 'title';
}

export function ListHero({ list }: { list: ListDetail }) {
  const { t } = useTranslation();
  const colors = useColors();
  const isCompact = useIsCompact();
  const hasLargeText = useHasLargeText();
  const { getDateText, getStatusText } = useListTexts();
  const statusText = getStatusText(list);
  const isGuest = list.role === 'guest';
  const occasion = t(`occasions.${list.occasion}`);
  const hasMoodInOverline =
    !isGuest && !isCompact && occasion.length + (list.mood?.length ?? 0) <= MAX_LINE_LENGTH;
  const overlineParts = [
    occasion,
    isGuest && t('lists.from', { ownerName: list.ownerName }),
    hasMoodInOverline && list.mood,
  ];

  return (
    <View style={[styles.hero, { backgroundColor: colors.occasionTint[list.occasion] }]}>
      <View style={styles.text}>
        <AppText variant="overline" color="textSecondary">
          {overlineParts.filter(Boolean).join(' · ')}
        </AppText>
        <AppText role="heading" variant={getNameVariant(list.name, isCompact)}>
          {list.name}
        </AppText>
        {!hasMoodInOverline && list.mood ? (
          <AppText variant="cardTitle" color="textSecondary">
            {list.mood}
          </AppText>
        ) : null}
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
