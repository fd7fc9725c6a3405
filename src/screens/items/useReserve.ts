import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import { useCreateReservationMutation } from '../../api/reservationsApi';
import type { Item } from '../../api/types';
import { useClientId } from '../../hooks/useClientId';

/** Returns a function that reserves `qty` of `item`, and rejects when the server refuses. */
export function useReserve(item: Item) {
  const { t } = useTranslation();
  const [createReservation] = useCreateReservationMutation();
  const runWithClientId = useClientId();
  return async function reserve(qty: number) {
    // Once the item shows a reservation whose response was lost, the next call is no retry of it.
    const target = item.reservations.map(({ id }) => id).join();
    await runWithClientId(
      id => createReservation({ listId: item.listId, itemId: item.id, data: { id, qty } }).unwrap(),
      target,
    );
    AccessibilityInfo.announceForAccessibility(
      t('item.reservedAnnouncement', { title: item.title }),
    );
  };
}
