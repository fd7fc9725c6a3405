import type { TFunction } from 'i18next';
import type { Item } from '../../api/types';
import { groupBy } from '../../utils/groupBy';
import { sumQty } from '../../utils/items';

export interface Giver {
  id: string;
  /** Undefined when the guest has deleted their account. */
  name: string | undefined;
  gifts: { item: Item; qty: number }[];
  reservationIds: string[];
  isThanked: boolean;
}

/** Regroups the reservations that a host sees after the reveal by guest, named guests first. */
export function getGivers(items: Item[]): Giver[] {
  const reservations = items.flatMap(item =>
    item.reservations.map(reservation => ({ ...reservation, item })),
  );
  return groupBy(reservations, ({ guestId, id }) => guestId ?? id)
    .map(group => ({
      id: group[0].guestId ?? group[0].id,
      name: group[0].guestName,
      gifts: groupBy(group, ({ item }) => item.id).map(itemGroup => ({
        item: itemGroup[0].item,
        qty: sumQty(itemGroup),
      })),
      reservationIds: group.map(({ id }) => id),
      isThanked: group.every(({ isThanked }) => isThanked),
    }))
    .sort(
      (first, second) =>
        Number(!first.name) - Number(!second.name) ||
        (first.name ?? '').localeCompare(second.name ?? ''),
    );
}

export function describeGivers(t: TFunction, givers: Giver[]): string {
  if (givers.length === 0) {
    return t('givers.emptyTitle');
  }
  return t('givers.summary', {
    gifts: t('givers.giftCount', { count: sumQty(givers.flatMap(giver => giver.gifts)) }),
    guests: t('givers.guestCount', { count: givers.length }),
  });
}
