import type { Item } from '../api/types';

export type ItemFilter = 'all' | 'available' | 'mine' | 'archived';
export type ItemOrder = 'position' | 'priceAscending' | 'priceDescending';

export function getRemainingQty(item: Item): number {
  return Math.max(0, item.quantity - item.reservedQty);
}

export function sumQty(reservations: { qty: number }[]): number {
  return reservations.reduce((total, reservation) => total + reservation.qty, 0);
}

export function isAvailable(item: Item): boolean {
  return !item.isTaken && !item.isArchived;
}

/** A guest receives only their own reservations, and only archived items that they reserved. */
export function filterItems(items: Item[], filter: ItemFilter, isHost: boolean): Item[] {
  switch (filter) {
    case 'all':
      return isHost ? items.filter(item => !item.isArchived) : items;
    case 'available':
      return items.filter(isAvailable);
    case 'mine':
      return items.filter(item => item.reservations.length > 0);
    case 'archived':
      return items.filter(item => item.isArchived);
  }
}

/** Items without a price come last in both price orders. */
export function sortItems(items: Item[], order: ItemOrder): Item[] {
  if (order === 'position') {
    return items;
  }
  const direction = order === 'priceAscending' ? 1 : -1;
  const pricedItems = items
    .filter(item => item.priceAmount)
    .sort((first, second) => direction * (Number(first.priceAmount) - Number(second.priceAmount)));
  return [...pricedItems, ...items.filter(item => !item.priceAmount)];
}
