import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Confirmation } from '../components/Confirmation';
import { useSheet } from '../components/SheetProvider';

/** Asks before leaving a changed form. Call the returned function first to leave without asking. */
export function useDiscardGuard(hasChanges: boolean) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const sheet = useSheet();
  const isDisabledRef = useRef(false);

  usePreventRemove(hasChanges, ({ data }) => {
    const leaveScreen = () => navigation.dispatch(data.action);
    if (isDisabledRef.current) {
      leaveScreen();
      return;
    }
    sheet.open(
      <Confirmation
        icon="pencil-off-outline"
        title={t('form.discard.title')}
        message={t('form.discard.message')}
        cancelLabel={t('form.discard.cancel')}
        confirmLabel={t('form.discard.confirm')}
        isAvailableOffline
        onConfirm={leaveScreen}
      />,
    );
  });

  return function disableGuard() {
    isDisabledRef.current = true;
  };
}
