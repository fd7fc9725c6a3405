import { useMemo, useState } from 'react';
import type { ListDetail } from '../../api/types';
import { filterItems, sortItems, type ItemFilter, type ItemOrder } from '../../utils/items';

function getFilters({ role, items }: ListDetail): ItemFilter[] {
  if (role === 'guest') {
    return ['all', 'available', 'mine'];
  }
  return items.some(item => item.isArchived) ? ['all', 'archived'] : ['all'];
}

/** The filter and order that the user chose for a list, and the items that result. */
export function useItemSelection(list: ListDetail) {
  const [chosenFilter, setFilter] = useState<ItemFilter>('all');
  const [chosenOrder, setOrder] = useState<ItemOrder>('position');
  const isHost = list.role !== 'guest';
  const filters = getFilters(list).map(filter => ({
    filter,
    itemCount: filterItems(list.items, filter, isHost).length,
  }));
  const hasChoice = filters.length > 1 && list.items.length > 0;
  const filter =
    hasChoice && filters.some(option => option.filter === chosenFilter) ? chosenFilter : 'all';
  const order = hasChoice ? chosenOrder : 'position';
  const items = useMemo(
    () => sortItems(filterItems(list.items, filter, isHost), order),
    [filter, isHost, list.items, order],
  );
  return { items, filters, hasChoice, filter, setFilter, order, setOrder };
}

export type ItemSelection = ReturnType<typeof useItemSelection>;
