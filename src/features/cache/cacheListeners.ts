import { Image } from 'expo-image';
import { baseApi, getListTags } from '../../api/baseApi';
import { getErrorCode } from '../../api/errors';
import { listsApi } from '../../api/listsApi';
import type { ListDetail } from '../../api/types';
import type { AppStartListening, AppThunk } from '../../store/createStore';
import { listEvicted } from './cacheSlice';
import type { CacheState } from './cacheState';
import { isListDetailResponse } from './queryReducers';

// Further images are cached when they scroll into view, which spares a guest's mobile data.
const MAX_PREFETCHED_IMAGES_PER_LIST = 100;

function getThumbnailUrls(list: ListDetail | undefined): string[] {
  const urls = list?.items.flatMap(item => item.thumbnailUrl ?? []) ?? [];
  return urls.slice(0, MAX_PREFETCHED_IMAGES_PER_LIST);
}

async function prefetchImages(urls: string[]) {
  await Promise.all(urls.map(url => Image.prefetch(url, 'disk')));
}

function getCachedRoles(cache: CacheState) {
  const details = Object.values(cache.listDetails).map(entry => entry.data);
  return new Map([...(cache.lists?.data ?? []), ...details].map(list => [list.id, list.role]));
}

function removeImagesAndNotifications(listId: string): AppThunk {
  return async (_dispatch, getState, { device }) => {
    await Promise.allSettled([
      device.pushGateway.cancelListNotifications(listId),
      Image.clearMemoryCache(),
      Image.clearDiskCache(),
    ]);
    // expo-image cannot remove single images, so the other lists' images are fetched again.
    const entries = Object.values(getState().cache.listDetails);
    await prefetchImages(entries.flatMap(entry => getThumbnailUrls(entry.data)));
  };
}

/** Removes a list from the device, then refetches whatever the user can still see of it. */
export function evictList(listId: string): AppThunk {
  return async dispatch => {
    dispatch(listEvicted(listId));
    dispatch(baseApi.util.invalidateTags([...getListTags(listId)]));
    await dispatch(removeImagesAndNotifications(listId));
  };
}

export function startCacheListeners(startListening: AppStartListening) {
  startListening({
    matcher: listsApi.endpoints.getList.matchRejected,
    effect: async (action, { dispatch, getState }) => {
      const listId = action.meta.arg.originalArgs;
      const isCached = getCachedRoles(getState().cache).has(listId);
      if (isCached && getErrorCode(action.payload) === 'not_found') {
        await dispatch(evictList(listId));
      }
    },
  });

  startListening({
    matcher: listsApi.endpoints.getLists.matchFulfilled,
    effect: (action, { dispatch, getOriginalState }) => {
      const state = getOriginalState();
      const { startedTimeStamp = 0 } = listsApi.endpoints.getLists.select()(state);
      const currentRoles = new Map(action.payload.map(list => [list.id, list.role]));
      for (const [listId, cachedRole] of getCachedRoles(state.cache)) {
        // A list that was joined or created during this request is missing from its response.
        const isNewerThanResponse =
          (state.cache.listDetails[listId]?.fetchedAt ?? 0) >= startedTimeStamp;
        if (currentRoles.get(listId) !== cachedRole && !isNewerThanResponse) {
          dispatch(evictList(listId));
        }
      }
    },
  });

  startListening({
    matcher: isListDetailResponse,
    effect: async ({ payload: list }, { getOriginalState }) => {
      const knownUrls = getThumbnailUrls(getOriginalState().cache.listDetails[list.id]?.data);
      await prefetchImages(getThumbnailUrls(list).filter(url => !knownUrls.includes(url)));
    },
  });
}
