import { isAnyOf, type ActionReducerMapBuilder } from '@reduxjs/toolkit';
import { itemsApi } from '../../api/itemsApi';
import type { CacheState } from './cacheState';

const { copyItem, createItem, deleteItem, moveItem, updateItem } = itemsApi.endpoints;

/** Applies confirmed item writes, so that they show before the list is refetched. */
export function addItemReducers(builder: ActionReducerMapBuilder<CacheState>) {
  builder
    .addMatcher(
      isAnyOf(createItem.matchFulfilled, updateItem.matchFulfilled, copyItem.matchFulfilled),
      (state, { payload: savedItem }) => {
        const items = state.listDetails[savedItem.listId]?.data.items;
        if (items) {
          const index = items.findIndex(item => item.id === savedItem.id);
          items[index === -1 ? items.length : index] = savedItem;
        }
      },
    )
    .addMatcher(deleteItem.matchFulfilled, (state, action) => {
      const { listId, itemId } = action.meta.arg.originalArgs;
      const list = state.listDetails[listId]?.data;
      if (list) {
        list.items = list.items.filter(item => item.id !== itemId);
      }
    })
    .addMatcher(moveItem.matchFulfilled, (state, action) => {
      const { listId, itemId, data } = action.meta.arg.originalArgs;
      const items = state.listDetails[listId]?.data.items ?? [];
      const fromIndex = items.findIndex(item => item.id === itemId);
      if (fromIndex !== -1) {
        const movedItems = items.splice(fromIndex, 1);
        const toIndex = items.findIndex(item => item.id === data.afterItemId) + 1;
        items.splice(toIndex, 0, ...movedItems);
      }
    });
}
