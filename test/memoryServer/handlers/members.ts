import { randomUUID } from 'node:crypto';
import type { Schemas } from '../../../src/api/types';
import { findAccess, findDisplayName, getOwnerName, requireHost, requireMember } from '../access';
import { HttpError, requirePermission, requireRow } from '../errors';
import { buildListDetail, countOwnReservedItems } from '../listViews';
import { publishEvent, publishListChanged, publishReservationsChanged } from '../live';
import type { Handlers } from '../operations';
import { generateToken, type State, type StoredInvite, type User } from '../state';
import { deleteMemberRows } from '../writes';

const INVITE_LIFETIME_MS = 7 * 24 * 3_600_000;

function buildInvite({ id, token, url, expiresAt }: StoredInvite): Schemas['Invite'] {
  return { id, token, url, expiresAt };
}

function requireInvite(state: State, token: string): StoredInvite {
  return requireRow(
    state.invites.find(row => row.token === token),
    'link_invalid',
  );
}

function requireAcceptableInvite(state: State, user: User, token: string) {
  const invite = requireInvite(state, token);
  const list = requireRow(
    state.lists.find(({ id }) => id === invite.listId),
    'link_invalid',
  );
  const isHost = findAccess(state, user, list.id)?.isHost ?? false;
  if (!isHost && (invite.isUsed || invite.expiresAt <= state.getNow())) {
    throw new HttpError(410, invite.isUsed ? 'invite_used' : 'invite_expired');
  }
  return { invite, list, isHost };
}

export const memberHandlers = {
  joinList({ state, user, path }) {
    const list = requireRow(
      state.lists.find(row => row.shareToken === path.shareToken),
      'link_invalid',
    );
    if (!findAccess(state, user, list.id)) {
      state.memberships.push({
        listId: list.id,
        userId: user.id,
        role: 'guest',
        joinedAt: state.getNow(),
      });
    }
    return buildListDetail(requireMember(state, user, list.id));
  },

  getHosts({ state, user, path }) {
    requireHost(state, user, path.id);
    return state.memberships
      .filter(row => row.listId === path.id && row.role !== 'guest')
      .map(({ userId, role, joinedAt }) => ({
        userId,
        role,
        joinedAt,
        displayName: requireRow(findDisplayName(state, userId)),
      }));
  },

  removeMember({ state, user, path }) {
    const access = requireMember(state, user, path.id);
    const isLeaving = path.userId === user.id;
    requirePermission(access.isHost || isLeaving);
    const member = requireRow(
      state.memberships.find(
        row =>
          row.listId === path.id &&
          row.userId === path.userId &&
          (isLeaving || row.role !== 'guest'),
      ),
    );
    requirePermission(member.role !== 'owner');
    deleteMemberRows(state, path.id, path.userId);
    publishEvent(state, 'access_lost', [member]);
    if (member.role === 'guest') {
      publishReservationsChanged(access);
    } else {
      state.invites = state.invites.filter(row => row.listId !== path.id || row.isUsed);
      publishListChanged(access);
    }
  },

  getInvites({ state, user, path }) {
    requireHost(state, user, path.id);
    return state.invites
      .filter(row => row.listId === path.id && !row.isUsed && row.expiresAt > state.getNow())
      .map(buildInvite);
  },

  createInvite({ state, user, path, body: { id = randomUUID() } }) {
    requireHost(state, user, path.id);
    if (!state.invites.some(row => row.id === id)) {
      const token = generateToken();
      const expiresAt = new Date(Date.parse(state.getNow()) + INVITE_LIFETIME_MS).toISOString();
      state.invites.push({
        id,
        token,
        url: `${state.url}/i/${token}`,
        expiresAt,
        listId: path.id,
        isUsed: false,
      });
    }
    return buildInvite(requireRow(state.invites.find(row => row.id === id)));
  },

  getInvitePreview({ state, user, path }) {
    const { invite, list, isHost } = requireAcceptableInvite(state, user, path.token);
    return {
      listId: list.id,
      listName: list.name,
      occasion: list.occasion,
      eventDate: list.eventDate,
      ownerName: getOwnerName(state, list),
      expiresAt: invite.expiresAt,
      isHost,
      myReservationCount: countOwnReservedItems({ state, user, list }),
    };
  },

  acceptInvite({ state, user, path }) {
    const { invite, list, isHost } = requireAcceptableInvite(state, user, path.token);
    if (!isHost) {
      invite.isUsed = true;
      deleteMemberRows(state, list.id, user.id);
      state.memberships.push({
        listId: list.id,
        userId: user.id,
        role: 'cohost',
        joinedAt: state.getNow(),
      });
      publishListChanged({ state, list });
    }
    return buildListDetail(requireMember(state, user, list.id));
  },

  revokeInvite({ state, user, path }) {
    const invite = requireInvite(state, path.token);
    requireHost(state, user, invite.listId);
    if (invite.isUsed) {
      throw new HttpError(410, 'invite_used');
    }
    state.invites = state.invites.filter(row => row !== invite);
  },
} satisfies Partial<Handlers>;
