import type { Schemas } from '../../../src/api/types';
import { requireMember } from '../access';
import { HttpError, requirePermission, requireRow } from '../errors';
import { requireVisibleItem } from '../listViews';
import { publishReservationsChanged } from '../live';
import type { Handlers } from '../operations';
import { applyChanges, type State, type StoredReservation, type User } from '../state';
import { insertReservation } from '../writes';
import { requireItem } from './items';

function buildReservation({
  id,
  itemId,
  qty,
  isBought,
  createdAt,
}: StoredReservation): Schemas['Reservation'] {
  return { id, itemId, qty, isBought, createdAt };
}

function findOwnReservation(state: State, user: User, reservationId: string | undefined) {
  return state.reservations.find(row => row.id === reservationId && row.userId === user.id);
}

export const reservationHandlers = {
  createReservation({ state, user, path, body }) {
    const access = requireMember(state, user, requireItem(state, path.id).listId);
    requirePermission(!access.isHost);
    const existingReservation = findOwnReservation(state, user, body.id);
    if (existingReservation) {
      return buildReservation(existingReservation);
    }
    const item = requireVisibleItem(access, path.id);
    if (item.isArchived || item.reservedQty + body.qty > item.quantity) {
      throw new HttpError(409, 'item_taken');
    }
    const reservation = insertReservation(access, item.id, body);
    publishReservationsChanged(access);
    return buildReservation(reservation);
  },

  updateReservation({ state, user, path, body }) {
    const reservation = requireRow(findOwnReservation(state, user, path.id));
    requireMember(state, user, reservation.listId);
    return buildReservation(applyChanges(reservation, body));
  },

  deleteReservation({ state, user, path }) {
    const reservation = requireRow(findOwnReservation(state, user, path.id));
    const access = requireMember(state, user, reservation.listId);
    state.reservations = state.reservations.filter(row => row !== reservation);
    publishReservationsChanged(access);
  },
} satisfies Partial<Handlers>;
