import { findAllAccess } from '../access';
import { buildMyReservations, buildNotices, buildReminders } from '../accountViews';
import { requireRow } from '../errors';
import { buildItems, buildListDetail, buildListSummary } from '../listViews';
import { endSessions, publishListChanged } from '../live';
import type { Handlers } from '../operations';
import { applyChanges } from '../state';
import { deleteItem, deleteList } from '../writes';

export const accountHandlers = {
  getMe: ({ user }) => user,
  updateMe: ({ user, body }) => applyChanges(user, body),
  getReminders: ({ state, user }) => buildReminders(state, user),
  getMyReservations: ({ state, user }) => buildMyReservations(state, user),
  getNotices: ({ state, user }) => buildNotices(state, user),

  setPushToken({ state, token, body }) {
    requireRow(state.sessions.find(row => row.token === token)).pushToken = body.pushToken;
  },

  dismissNotice({ state, user, path }) {
    const notice = requireRow(
      state.notices.find(row => row.id === path.id && row.userId === user.id),
    );
    state.notices = state.notices.filter(row => row !== notice);
  },

  exportMe({ state, user }) {
    const allAccess = findAllAccess(state, user);
    const guestAccess = allAccess.filter(({ isHost }) => !isHost);
    return {
      exportedAt: state.getNow(),
      user,
      hostedLists: allAccess.filter(({ isHost }) => isHost).map(buildListDetail),
      joinedLists: guestAccess.map(buildListSummary),
      addedItems: guestAccess.flatMap(buildItems).filter(item => item.isAddedByMe),
      reservations: buildMyReservations(state, user),
      notices: buildNotices(state, user),
      reminders: buildReminders(state, user),
    };
  },

  deleteMe({ state, user }) {
    const allAccess = findAllAccess(state, user);
    endSessions(state, ({ userId }) => userId === user.id);
    state.lists.filter(row => row.ownerId === user.id).forEach(row => deleteList(state, row.id));
    state.items.filter(row => row.addedBy === user.id).forEach(row => deleteItem(state, row));
    state.reservations.filter(row => row.userId === user.id).forEach(row => delete row.userId);
    state.memberships = state.memberships.filter(row => row.userId !== user.id);
    state.users = state.users.filter(row => row !== user);
    allAccess.forEach(publishListChanged);
  },
} satisfies Partial<Handlers>;
