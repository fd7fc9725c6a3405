import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Item } from '../../api/types';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Hint } from '../../components/Hint';
import { useFormatters } from '../../hooks/useFormatters';
import { spacing } from '../../theme';
import { getHost } from '../../utils/links';
import { ItemBadges } from './ItemBadges';

const MAX_LARGE_TITLE_LENGTH = 70;

export function ItemFacts({ item, isHost }: { item: Item; isHost: boolean }) {
  const { t } = useTranslation();
  const { formatPrice } = useFormatters();
  const isTitleLarge = item.title.length <= MAX_LARGE_TITLE_LENGTH;
  return (
    <>
      <View style={styles.heading}>
        {item.sourceUrl ? (
          <AppText variant="overline" color="textTertiary" numberOfLines={1}>
            {getHost(item.sourceUrl)}
          </AppText>
        ) : null}
        <AppText role="heading" variant={isTitleLarge ? 'title' : 'heading'} selectable>
          {item.title}
        </AppText>
        <View style={styles.priceRow}>
          {item.priceAmount ? (
            <AppText variant="title" color="accent" style={styles.price}>
              {formatPrice(item.priceAmount, item.currency)}
            </AppText>
          ) : null}
          <View style={styles.badges}>
            <ItemBadges item={item} isHost={isHost} tone="neutral" />
          </View>
        </View>
      </View>
      {item.note ? (
        <Card style={styles.note}>
          <AppText color="textSecondary" selectable>
            {item.note}
          </AppText>
        </Card>
      ) : null}
      {item.addedByGuestName ? (
        <Hint
          icon="account-plus-outline"
          text={t('item.addedBy', { name: item.addedByGuestName })}
        />
      ) : null}
      {!isHost && item.isAddedByMe && (
        <Hint icon="account-plus-outline" text={t('item.addedByYou')} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  heading: { gap: 6 },
  priceRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 6, marginTop: 2 },
  price: { flexGrow: 1 },
  badges: { flexDirection: 'row', flexWrap: 'wrap', maxWidth: '100%', gap: 6 },
  note: { paddingHorizontal: 14, paddingVertical: spacing.md },
});
