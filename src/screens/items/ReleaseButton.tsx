import { useTranslation } from 'react-i18next';
import { ignoreNotFound } from '../../api/errors';
import { useDeleteReservationMutation } from '../../api/reservationsApi';
import type { Item } from '../../api/types';
import { Button } from '../../components/Button';
import { Confirmation } from '../../components/Confirmation';
import { useSheet } from '../../components/SheetProvider';
import { useIsOffline } from '../../hooks/useIsOffline';
import { sumQty } from '../../utils/items';

function ReleaseConfirmation({ item }: { item: Item }) {
  const { t } = useTranslation();
  const [deleteReservation] = useDeleteReservationMutation();

  async function releaseReservations() {
    for (const { id } of item.reservations) {
      await deleteReservation({ listId: item.listId, itemId: item.id, reservationId: id })
        .unwrap()
        .catch(ignoreNotFound);
    }
  }

  return (
    <Confirmation
      icon="gift-off-outline"
      title={t('item.release.title')}
      message={t('item.release.message', { title: item.title })}
      cancelLabel={t('item.release.cancel')}
      confirmLabel={t('item.release.confirm')}
      onConfirm={releaseReservations}
    />
  );
}

/** Shows that the guest has reserved `item`, and releases it after a confirmation. */
export function ReleaseButton({ item, isSmall }: { item: Item; isSmall?: boolean }) {
  const { t } = useTranslation();
  const sheet = useSheet();
  const qty = sumQty(item.reservations);
  const label =
    item.quantity > 1 || qty > 1 ? t('item.reservedQtyByYou', { qty }) : t('item.reservedByYou');
  return (
    <Button
      variant="success"
      isSmall={isSmall}
      label={label}
      accessibilityLabel={`${label}: ${item.title}`}
      isDisabled={useIsOffline()}
      onPress={() => sheet.open(<ReleaseConfirmation item={item} />)}
    />
  );
}
