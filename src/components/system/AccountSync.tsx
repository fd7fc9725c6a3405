import { useEffect } from 'react';
import { useGetMeQuery, useUpdateMeMutation } from '../../api/accountApi';
import { useLanguage } from '../../i18n/useLanguage';

/** Refreshes the account, and tells the server which language to write reminders in. */
export function AccountSync() {
  const language = useLanguage();
  const { data: user } = useGetMeQuery();
  const [updateMe] = useUpdateMeMutation();

  useEffect(() => {
    if (user && user.language !== language) {
      updateMe({ language });
    }
  }, [language, updateMe, user]);

  return null;
}
