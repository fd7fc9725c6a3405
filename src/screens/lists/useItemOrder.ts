import { useState } from 'react';
import { reorderItems } from 'react-native-reorderable-list';
import { useMoveItemMutation } from '../../api/itemsApi';
import type { Item, ListDetail } from '../../api/types';
import { filterItems } from '../../utils/items';

/** The order of a list's items. A move shows at once, and is undone if the server refuses it. */
export function useItemOrder(list: ListDetail) {
  const [moveItem, move] = useMoveItemMutation();
  const [pendingItems, setPendingItems] = useState<Item[] | null>(null);
  const items = pendingItems ?? filterItems(list.items, 'all', true);

  async function moveToIndex(fromIndex: number, toIndex: number) {
    const item = items[fromIndex];
    if (!item || fromIndex === toIndex) {
      return;
    }
    const newItems = reorderItems(items, fromIndex, toIndex);
    setPendingItems(newItems);
    await moveItem({
      listId: list.id,
      itemId: item.id,
      data: { afterItemId: newItems[toIndex - 1]?.id },
    });
    setPendingItems(null);
  }

  return { items, moveToIndex, isPending: pendingItems !== null, error: move.error };
}
