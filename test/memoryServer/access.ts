import type { Schemas } from '../../src/api/types';
import { requirePermission, requireRow } from './errors';
import type { State, StoredList, User } from './state';

/** One member's access to one list. */
export interface Access {
  state: State;
  user: User;
  list: StoredList;
  role: Schemas['Role'];
  isHost: boolean;
  isRevealed: boolean;
}

export function findAccess(state: State, user: User, listId: string): Access | undefined {
  const list = state.lists.find(({ id }) => id === listId);
  const role = state.memberships.find(row => row.listId === listId && row.userId === user.id)?.role;
  if (!list || !role) {
    return undefined;
  }
  const isRevealed = list.revealAt !== undefined && list.revealAt <= state.getNow();
  return { state, user, list, role, isHost: role !== 'guest', isRevealed };
}

export function requireMember(state: State, user: User, listId: string): Access {
  return requireRow(findAccess(state, user, listId));
}

export function requireHost(state: State, user: User, listId: string): Access {
  const access = requireMember(state, user, listId);
  requirePermission(access.isHost);
  return access;
}

/** Returns the user's lists in the order of the home screen. */
export function findAllAccess(state: State, user: User): Access[] {
  const today = state.getNow().slice(0, 10);
  const all = state.lists.flatMap(list => findAccess(state, user, list.id) ?? []);
  const dated = all
    .filter(({ list }) => list.eventDate)
    .sort((first, second) => getDate(first).localeCompare(getDate(second)));
  return [
    ...dated.filter(access => getDate(access) >= today),
    ...dated.filter(access => getDate(access) < today).reverse(),
    ...all.filter(({ list }) => !list.eventDate).reverse(),
  ];
}

function getDate({ list }: Access): string {
  return list.eventDate ?? '';
}

export function findDisplayName(state: State, userId: string | undefined): string | undefined {
  return state.users.find(({ id }) => id === userId)?.displayName;
}

export function getOwnerName(state: State, list: StoredList): string {
  return requireRow(findDisplayName(state, list.ownerId));
}
