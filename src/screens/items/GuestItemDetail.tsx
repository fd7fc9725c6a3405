import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Stepper } from '../../components/form/Stepper';
import { GuestRevealHint } from '../../components/GuestRevealHint';
import { PopOnChange } from '../../components/PopOnChange';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useIsOffline } from '../../hooks/useIsOffline';
import { spacing } from '../../theme';
import { getRemainingQty, isAvailable } from '../../utils/items';
import { ItemDetailLayout } from './ItemDetailLayout';
import { ReleaseButton } from './ReleaseButton';
import { useReserve } from './useReserve';
import type { LoadedItem } from './WithItem';

export function GuestItemDetail(props: LoadedItem) {
  const { t } = useTranslation();
  const { list, item } = props;
  const isOffline = useIsOffline();
  const [chosenQty, setChosenQty] = useState(1);
  const reserve = useReserve(item);
  const remainingQty = getRemainingQty(item);
  const qty = Math.min(chosenQty, remainingQty);
  const hasReservation = item.reservations.length > 0;
  const reservation = useAsyncAction(async () => {
    await reserve(qty);
    setChosenQty(1);
  });

  const reserveButton = (
    <Button
      variant={hasReservation ? 'tinted' : 'primary'}
      icon="gift-outline"
      label={hasReservation ? t('item.reserveMore', { qty }) : t('item.reserve')}
      isDisabled={isOffline || !isAvailable(item)}
      isPending={reservation.isPending}
      onPress={reservation.run}
    />
  );

  return (
    <ItemDetailLayout
      {...props}
      error={reservation.error}
      primaryAction={
        <PopOnChange value={hasReservation}>
          {hasReservation ? <ReleaseButton item={item} /> : reserveButton}
        </PopOnChange>
      }
    >
      {isAvailable(item) && remainingQty > 1 && (
        <View style={styles.quantityRow}>
          <AppText variant="bodyStrong" style={styles.question}>
            {t(hasReservation ? 'item.howManyMore' : 'item.howMany')}
          </AppText>
          <Stepper
            label={t('itemForm.quantity')}
            value={qty}
            max={remainingQty}
            onChange={setChosenQty}
          />
        </View>
      )}
      {/* Not in the footer, where a double tap on Reserve would reserve twice. */}
      {hasReservation && isAvailable(item) && reserveButton}
      <GuestRevealHint list={list} />
    </ItemDetailLayout>
  );
}

const styles = StyleSheet.create({
  quantityRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  question: { flex: 1 },
});
