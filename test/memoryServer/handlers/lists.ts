import { randomUUID } from 'node:crypto';
import { DateTime } from 'luxon';
import { TIME_ZONE } from '../../../dev/dates';
import { findAccess, findAllAccess, requireHost, requireMember, type Access } from '../access';
import { HttpError, requirePermission } from '../errors';
import { buildItems, buildListDetail, buildListSummary } from '../listViews';
import { publishListChanged } from '../live';
import type { Handlers } from '../operations';
import { applyChanges, generateToken, type StoredList } from '../state';
import { appendItem, deleteList, revokeAccess } from '../writes';

function computeRevealAt({ eventDate, timeZone }: Pick<StoredList, 'eventDate' | 'timeZone'>) {
  return (
    eventDate &&
    DateTime.fromISO(eventDate, { zone: timeZone }).plus({ days: 1 }).toJSDate().toISOString()
  );
}

function requireRevealed(access: Access): Access {
  if (!access.isRevealed) {
    throw new HttpError(409, 'not_revealed');
  }
  return access;
}

function changeList(access: Access, changes: Partial<StoredList>) {
  const { state, user, list } = access;
  Object.assign(list, changes, { updatedAt: state.getNow() });
  publishListChanged(access);
  return buildListDetail(requireMember(state, user, list.id));
}

export const listHandlers = {
  getLists: ({ state, user }) => findAllAccess(state, user).map(buildListSummary),
  getList: ({ state, user, path }) => buildListDetail(requireMember(state, user, path.id)),

  createList({ state, user, body }) {
    const {
      id = randomUUID(),
      timeZone = TIME_ZONE,
      mood = '',
      message = '',
      sourceListId,
      ...fields
    } = body;
    const existingAccess = findAccess(state, user, id);
    if (existingAccess) {
      return buildListDetail(existingAccess);
    }
    const sourceItems = sourceListId
      ? buildItems(requireRevealed(requireHost(state, user, sourceListId)))
      : [];
    const now = state.getNow();
    state.lists.push({
      ...fields,
      id,
      timeZone,
      mood,
      message,
      revealAt: computeRevealAt({ ...fields, timeZone }),
      ownerId: user.id,
      shareToken: generateToken(),
      createdAt: now,
      updatedAt: now,
    });
    state.memberships.push({ listId: id, userId: user.id, role: 'owner', joinedAt: now });
    const access = requireMember(state, user, id);
    for (const item of sourceItems.filter(({ isTaken, isArchived }) => !isTaken && !isArchived)) {
      appendItem(access, { ...item, id: undefined, quantity: item.quantity - item.reservedQty });
    }
    return buildListDetail(access);
  },

  updateList({ state, user, path, body: { timeZone, ...fields } }) {
    const access = requireHost(state, user, path.id);
    const changedList = applyChanges({ ...access.list }, fields);
    if (changedList.eventDate !== access.list.eventDate) {
      changedList.timeZone = timeZone ?? changedList.timeZone;
      changedList.revealAt = computeRevealAt(changedList);
    }
    return changeList(access, changedList);
  },

  deleteList({ state, user, path }) {
    requirePermission(requireMember(state, user, path.id).role === 'owner');
    deleteList(state, path.id);
  },

  revealList({ state, user, path }) {
    const access = requireHost(state, user, path.id);
    return changeList(access, access.isRevealed ? {} : { revealAt: state.getNow() });
  },

  resetShareToken({ state, user, path }) {
    const access = requireHost(state, user, path.id);
    revokeAccess(state, row => row.listId === path.id && row.role === 'guest');
    return changeList(access, { shareToken: generateToken() });
  },

  setThanked({ state, user, path, body }) {
    requireRevealed(requireHost(state, user, path.id));
    for (const reservation of state.reservations) {
      if (reservation.listId === path.id && body.reservationIds.includes(reservation.id)) {
        reservation.isThanked = body.isThanked;
      }
    }
  },
} satisfies Partial<Handlers>;
