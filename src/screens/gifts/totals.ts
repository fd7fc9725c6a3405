import type { MyReservation } from '../../api/types';
import { groupBy } from '../../utils/groupBy';

function getCents({ item, qty }: MyReservation): number {
  return Math.round(Number(item.priceAmount) * 100) * qty;
}

/** Sums price × qty for each currency. Items without a price are left out. */
export function getTotals(reservations: MyReservation[]) {
  const pricedReservations = reservations.filter(({ item }) => item.priceAmount);
  return groupBy(pricedReservations, ({ item }) => item.currency).map(group => ({
    currency: group[0].item.currency,
    amount: group.reduce((cents, reservation) => cents + getCents(reservation), 0) / 100,
  }));
}
