import type { Schemas } from '../../src/api/types';
import { findDisplayName, getOwnerName, type Access } from './access';
import { requireRow } from './errors';
import type { StoredItem } from './state';

function buildItem(access: Access, row: StoredItem, position: number): Schemas['Item'] {
  const { state, user, isHost, isRevealed } = access;
  const { addedBy, isAddedByGuest, ...fields } = row;
  const reservations =
    isHost && !isRevealed ? [] : state.reservations.filter(({ itemId }) => itemId === row.id);
  const reservedQty = reservations.reduce((sum, { qty }) => sum + qty, 0);
  const item = {
    ...fields,
    position,
    thumbnailUrl: row.imageUrl?.replace('.jpg', '-thumbnail.jpg'),
    isAddedByMe: addedBy === user.id,
    reservedQty,
    isTaken: reservedQty >= row.quantity,
  };
  if (!isHost) {
    const ownReservations = reservations.filter(({ userId }) => userId === user.id);
    return { ...item, reservations: ownReservations.map(({ id, qty }) => ({ id, qty })) };
  }
  return {
    ...item,
    addedBy,
    addedByGuestName: isAddedByGuest ? findDisplayName(state, addedBy) : undefined,
    reservations: reservations.map(({ id, qty, userId, isThanked }) => ({
      id,
      qty,
      isThanked,
      guestId: userId,
      guestName: findDisplayName(state, userId),
    })),
  };
}

export function buildItems(access: Access): Schemas['Item'][] {
  return access.state.items
    .filter(row => row.listId === access.list.id)
    .map((row, position) => buildItem(access, row, position))
    .filter(item => access.isHost || !item.isArchived || item.reservations.length > 0);
}

export function requireVisibleItem(access: Access, itemId: string): Schemas['Item'] {
  return requireRow(buildItems(access).find(({ id }) => id === itemId));
}

export function countOwnReservedItems({
  state,
  user,
  list,
}: Pick<Access, 'state' | 'user' | 'list'>): number {
  const reservations = state.reservations.filter(
    row => row.listId === list.id && row.userId === user.id,
  );
  return new Set(reservations.map(({ itemId }) => itemId)).size;
}

function buildListFields({ state, list, role, isRevealed }: Access) {
  const { id, name, occasion, mood, eventDate, timeZone, revealAt, createdAt } = list;
  const ownerName = getOwnerName(state, list);
  return {
    id,
    name,
    occasion,
    mood,
    eventDate,
    timeZone,
    revealAt,
    createdAt,
    isRevealed,
    role,
    ownerName,
  };
}

export function buildListDetail(access: Access): Schemas['ListDetail'] {
  const { updatedAt, message, ownerId, shareToken } = access.list;
  const hostFields = { ownerId, shareToken, shareUrl: `${access.state.url}/l/${shareToken}` };
  return {
    ...buildListFields(access),
    ...(access.isHost && hostFields),
    updatedAt,
    message,
    items: buildItems(access),
  };
}

export function buildListSummary(access: Access): Schemas['ListSummary'] {
  const items = buildItems(access).filter(item => !item.isArchived);
  const cohosts = access.state.memberships.filter(
    row => row.listId === access.list.id && row.role === 'cohost',
  );
  return {
    ...buildListFields(access),
    itemCount: items.length,
    thumbnailUrls: items.flatMap(item => item.thumbnailUrl ?? []).slice(0, 4),
    myReservationCount: countOwnReservedItems(access),
    cohostCount: cohosts.length,
  };
}
