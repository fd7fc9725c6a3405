import { useEffect } from 'react';
import { useGetMeQuery, useUpdateMeMutation } from '../../api/accountApi';
import { reservationsApi } from '../../api/reservationsApi';
import { useLanguage } from '../../i18n/useLanguage';

/** Refreshes the account's data, and tells the server which language to write reminders in. */
export function AccountSync() {
  const language = useLanguage();
  const { data: user } = useGetMeQuery();
  const [updateMe] = useUpdateMeMutation();
  // Keeps My gifts current, so that it can be read offline without having been opened.
  reservationsApi.endpoints.getMyReservations.useQuerySubscription();

  useEffect(() => {
    if (user && user.language !== language) {
      updateMe({ language });
    }
  }, [language, updateMe, user]);

  return null;
}
