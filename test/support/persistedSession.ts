import type { ApiUser } from '../../dev/ApiUser';

/** The storage entry that redux-persist holds once `user` has signed in. */
export function buildPersistedSession(user: ApiUser) {
  return {
    name: 'persist:session',
    value: JSON.stringify({ user: JSON.stringify(user.session.user) }),
  };
}
