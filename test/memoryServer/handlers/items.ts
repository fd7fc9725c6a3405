import type { Schemas } from '../../../src/api/types';
import { requireHost, requireMember } from '../access';
import { HttpError, requirePermission, requireRow } from '../errors';
import { requireVisibleItem } from '../listViews';
import { publishListChanged } from '../live';
import type { Handlers } from '../operations';
import { applyChanges, type State, type StoredItem } from '../state';
import { appendItem, createNotices, deleteItem, formatPrice } from '../writes';
import { extractLink } from './links';

export function requireItem(state: State, itemId: string): StoredItem {
  return requireRow(state.items.find(({ id }) => id === itemId));
}

function createChangeNotices(state: State, before: StoredItem, after: StoredItem) {
  const reservedQty = state.reservations
    .filter(row => row.itemId === after.id)
    .reduce((sum, { qty }) => sum + qty, 0);
  const changes: [Schemas['NoticeKind'], boolean][] = [
    ['item_archived', after.isArchived && !before.isArchived],
    ['title_changed', after.title !== before.title],
    ['link_changed', after.sourceUrl !== before.sourceUrl],
    ['note_changed', after.note !== before.note],
    ['quantity_reduced', after.quantity < Math.min(before.quantity, reservedQty)],
  ];
  for (const [kind, hasOccurred] of changes) {
    if (hasOccurred) {
      createNotices(state, after, kind, kind === 'title_changed' ? before.title : undefined);
    }
  }
}

export const itemHandlers = {
  createItem({ state, user, path, body }) {
    const access = requireMember(state, user, path.id);
    requirePermission(access.isHost ? !body.isReservedByMe : !body.isTopWish);
    return appendItem(access, {
      ...body,
      sourceUrl: body.sourceUrl && extractLink(body.sourceUrl),
    });
  },

  copyItem({ state, user, path, body }) {
    const sourceAccess = requireMember(state, user, requireItem(state, path.id).listId);
    const original = requireVisibleItem(sourceAccess, path.id);
    return appendItem(requireHost(state, user, body.listId), {
      ...original,
      id: body.id,
      isTopWish: false,
    });
  },

  updateItem({ state, user, path, body }) {
    const item = requireItem(state, path.id);
    const access = requireHost(state, user, item.listId);
    const before = { ...item };
    const sourceUrl = body.sourceUrl ? extractLink(body.sourceUrl) : null;
    applyChanges(item, 'sourceUrl' in body ? { ...body, sourceUrl } : body);
    item.priceAmount = formatPrice(item.priceAmount);
    createChangeNotices(state, before, item);
    publishListChanged(access);
    return requireVisibleItem(access, item.id);
  },

  moveItem({ state, user, path, body }) {
    const item = requireItem(state, path.id);
    const access = requireHost(state, user, item.listId);
    state.items = state.items.filter(row => row !== item);
    state.items.splice(state.items.findIndex(({ id }) => id === body.afterItemId) + 1, 0, item);
    publishListChanged(access);
  },

  deleteItem({ state, user, path }) {
    const item = requireItem(state, path.id);
    const access = requireMember(state, user, item.listId);
    const { isAddedByMe, reservedQty } = requireVisibleItem(access, item.id);
    requirePermission(access.isHost || isAddedByMe);
    if (!access.isHost && reservedQty > 0) {
      throw new HttpError(409, 'item_reserved');
    }
    deleteItem(state, item);
    publishListChanged(access);
  },
} satisfies Partial<Handlers>;
