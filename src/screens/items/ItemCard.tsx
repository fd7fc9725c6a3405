import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Item, Occasion } from '../../api/types';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ItemImage } from '../../components/ItemImage';
import { PopOnChange } from '../../components/PopOnChange';
import { showToast } from '../../components/system/ToastHost';
import { Touchable } from '../../components/Touchable';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { useFormatters } from '../../hooks/useFormatters';
import { useHasLargeText } from '../../hooks/useIsCompact';
import { useIsOffline } from '../../hooks/useIsOffline';
import { spacing } from '../../theme';
import { isAvailable } from '../../utils/items';
import { ItemBadges, ReservedByBadge } from './ItemBadges';
import { ReleaseButton } from './ReleaseButton';
import { useReserve } from './useReserve';

// A longer price does not fit on one line of a narrow card.
const MAX_LARGE_PRICE_LENGTH = 13;

interface ItemCardProps {
  item: Item;
  occasion: Occasion;
  isHost: boolean;
  isRevealed: boolean;
}

function GuestAction({ item }: { item: Item }) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const getErrorMessage = useErrorMessage();
  const reserve = useReserve(item);
  // A toast, because the Available filter removes the card of an item that was just taken.
  const reservation = useAsyncAction(() =>
    reserve(1).catch(error => showToast('error', getErrorMessage(error))),
  );

  if (item.reservations.length > 0) {
    return <ReleaseButton item={item} isSmall />;
  }
  return (
    <Button
      isSmall
      label={t('item.reserve')}
      accessibilityLabel={`${t('item.reserve')}: ${item.title}`}
      isDisabled={isOffline || !isAvailable(item)}
      isPending={reservation.isPending}
      onPress={reservation.run}
    />
  );
}

export const ItemCard = memo(function ItemCardView({
  item,
  occasion,
  isHost,
  isRevealed,
}: ItemCardProps) {
  const navigation = useNavigation();
  const { formatPrice } = useFormatters();
  const hasLargeText = useHasLargeText();
  const price = item.priceAmount && formatPrice(item.priceAmount, item.currency);
  const hasReservations = item.reservations.length > 0;
  const isDimmed = item.isArchived || (!isHost && item.isTaken && !hasReservations);

  return (
    <Card style={styles.card}>
      <Touchable
        onPress={() => navigation.navigate('ItemDetail', { listId: item.listId, itemId: item.id })}
        style={styles.card}
      >
        <ItemImage
          url={item.thumbnailUrl}
          occasion={occasion}
          artSize={80}
          isDimmed={isDimmed}
          style={[styles.image, hasLargeText && styles.fullWidthImage]}
        />
        <View style={styles.text}>
          <AppText variant="cardTitle" numberOfLines={2} android_hyphenationFrequency="normal">
            {item.title}
          </AppText>
          {price ? (
            <AppText variant={price.length > MAX_LARGE_PRICE_LENGTH ? 'badge' : 'bodyStrong'}>
              {price}
            </AppText>
          ) : null}
        </View>
        <View style={styles.badges}>
          <ItemBadges item={item} isHost={isHost} tone="surface" />
        </View>
      </Touchable>
      {/* The key resets the pending state when the grid reuses this card for another item. */}
      <PopOnChange key={item.id} value={hasReservations}>
        {(!isHost || isRevealed) && (
          <View style={[styles.action, isHost && styles.hostAction]}>
            {isHost ? <ReservedByBadge item={item} /> : <GuestAction item={item} />}
          </View>
        )}
      </PopOnChange>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { flexGrow: 1 },
  image: { height: 132, padding: 10 },
  fullWidthImage: { height: 220 },
  badges: {
    position: 'absolute',
    top: spacing.sm,
    left: spacing.sm,
    right: spacing.sm,
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.xs,
  },
  text: {
    flexGrow: 1,
    justifyContent: 'space-between',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: 10,
  },
  action: { marginTop: -2, paddingHorizontal: spacing.md, paddingBottom: spacing.md },
  hostAction: { alignItems: 'flex-start' },
});
