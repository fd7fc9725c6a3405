// Writes that several handlers share.
import { randomUUID } from 'node:crypto';
import type { Schemas } from '../../src/api/types';
import type { Access } from './access';
import { requireVisibleItem } from './listViews';
import { publishEvent, publishListChanged } from './live';
import type { Membership, State, StoredItem, StoredReservation } from './state';

export function formatPrice(amount: string | undefined): string | undefined {
  return amount && Number(amount).toFixed(2);
}

/** Returns the existing item when `fields.id` is already on the list. */
export function appendItem(access: Access, fields: Schemas['ItemCreation']): Schemas['Item'] {
  const {
    id = randomUUID(),
    title,
    imageUrl,
    currency,
    sourceUrl,
    note = '',
    quantity = 1,
    isTopWish = false,
  } = fields;
  if (!access.state.items.some(row => row.id === id)) {
    access.state.items.push({
      id,
      listId: access.list.id,
      title,
      imageUrl: imageUrl || undefined,
      priceAmount: formatPrice(fields.priceAmount),
      currency,
      sourceUrl: sourceUrl || undefined,
      note,
      quantity,
      isTopWish,
      isArchived: false,
      createdAt: access.state.getNow(),
      addedBy: access.user.id,
      isAddedByGuest: !access.isHost,
    });
    if (fields.isReservedByMe) {
      insertReservation(access, id, { qty: quantity });
    }
    publishListChanged(access);
  }
  return requireVisibleItem(access, id);
}

export function insertReservation(
  { state, user, list }: Access,
  itemId: string,
  { id = randomUUID(), qty }: Schemas['ReservationCreation'],
): StoredReservation {
  const reservation = {
    id,
    itemId,
    qty,
    listId: list.id,
    userId: user.id,
    isBought: false,
    isThanked: false,
    createdAt: state.getNow(),
  };
  state.reservations.push(reservation);
  return reservation;
}

/** Gives each guest who reserved `item` a notice, which replaces their earlier one of that kind. */
export function createNotices(
  state: State,
  item: StoredItem,
  kind: Schemas['NoticeKind'],
  previousTitle?: string,
) {
  const guestIds = state.reservations
    .filter(row => row.itemId === item.id)
    .flatMap(row => row.userId ?? []);
  state.notices = state.notices.filter(row => row.itemId !== item.id || row.kind !== kind);
  for (const userId of new Set(guestIds)) {
    state.notices.push({
      id: randomUUID(),
      kind,
      userId,
      listId: item.listId,
      itemId: item.id,
      itemTitle: item.title,
      previousTitle,
      createdAt: state.getNow(),
    });
  }
}

export function deleteItem(state: State, item: StoredItem) {
  createNotices(state, item, 'item_deleted');
  state.notices.filter(row => row.itemId === item.id).forEach(row => delete row.itemId);
  state.reservations = state.reservations.filter(row => row.itemId !== item.id);
  state.items = state.items.filter(row => row !== item);
}

/** Deletes the membership, reservations and notices that `userId` has on `listId`. */
export function deleteMemberRows(state: State, listId: string, userId: string) {
  const isRetained = (row: { listId: string; userId?: string }) =>
    row.listId !== listId || row.userId !== userId;
  state.memberships = state.memberships.filter(isRetained);
  state.reservations = state.reservations.filter(isRetained);
  state.notices = state.notices.filter(isRetained);
}

export function revokeAccess(state: State, isRevoked: (membership: Membership) => boolean) {
  publishEvent(state, 'access_lost', state.memberships.filter(isRevoked));
  state.memberships = state.memberships.filter(row => !isRevoked(row));
}

/** The rows of the list remain, but each read starts from a membership or from `state.lists`. */
export function deleteList(state: State, listId: string) {
  revokeAccess(state, row => row.listId === listId);
  state.lists = state.lists.filter(({ id }) => id !== listId);
}
