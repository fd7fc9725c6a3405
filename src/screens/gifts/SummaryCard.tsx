import { StyleSheet, View } from 'react-native';
import type { Occasion } from '../../api/types';
import { AppText } from '../../components/AppText';
import { Art } from '../../components/Art';
import { useHasLargeText } from '../../hooks/useIsCompact';
import { radius, spacing, useColors } from '../../theme';
import { getLongestWordLength } from '../../utils/words';

// A longer amount does not fit beside the art.
const MAX_WORD_LENGTH = 12;

interface SummaryCardProps {
  occasion: Occasion;
  overline: string;
  headline: string;
  caption: string;
}

export function SummaryCard({ occasion, overline, headline, caption }: SummaryCardProps) {
  const backgroundColor = useColors().occasionTint[occasion];
  const hasLargeText = useHasLargeText();
  const hasLongWord = getLongestWordLength(headline) > MAX_WORD_LENGTH;
  return (
    <View style={[styles.card, { backgroundColor }]}>
      <View style={styles.text}>
        <AppText variant="overline" color="textSecondary" numberOfLines={2}>
          {overline}
        </AppText>
        <AppText variant="title">{headline}</AppText>
        <AppText variant="caption" color="textSecondary">
          {caption}
        </AppText>
      </View>
      {!hasLargeText && !hasLongWord && <Art name={occasion} size={76} />}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.lg,
    borderRadius: radius.card,
  },
  text: { flex: 1, gap: spacing.xs },
});
