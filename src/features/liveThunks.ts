import { ALL_TAGS, baseApi, getListTags } from '../api/baseApi';
import { connectLiveSocket } from '../api/liveSocket';
import type { Schemas } from '../api/types';
import type { Unsubscribe } from '../device/types';
import type { AppThunk } from '../store/createStore';
import { evictList } from './cache/cacheListeners';
import { showReminder } from './notificationThunks';

const { invalidateTags } = baseApi.util;

export function refetchAllQueries() {
  return invalidateTags([...ALL_TAGS]);
}

function handleLiveEvent({ type, listId, reminder }: Schemas['LiveEvent']): AppThunk {
  return async dispatch => {
    if (type === 'access_lost') {
      await dispatch(evictList(listId));
    } else if (type === 'reservations_changed') {
      dispatch(invalidateTags([{ type: 'List', id: listId }]));
    } else {
      dispatch(invalidateTags([...getListTags(listId)]));
    }
    if (reminder) {
      await dispatch(showReminder(reminder));
    }
  };
}

export function subscribeToLiveEvents(): AppThunk<Unsubscribe | undefined> {
  return (dispatch, _getState, { serverUrl, sessionToken }) => {
    const token = sessionToken.getToken();
    if (!token) {
      return undefined;
    }
    return connectLiveSocket({
      serverUrl,
      token,
      // Events are not replayed, so anything may have changed while the socket was closed.
      onOpen: () => dispatch(refetchAllQueries()),
      onEvent: event => dispatch(handleLiveEvent(event)),
      // The request shows whether the session has ended or the server is unreachable.
      onClose: () => dispatch(invalidateTags(['Account'])),
    });
  };
}
