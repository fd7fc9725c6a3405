import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { RequestError } from '../../components/Hint';
import { useDevice } from '../../device/DeviceContext';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useIsOffline } from '../../hooks/useIsOffline';

/** Hands `text` to the system share action. */
export function ShareTextButton({ text }: { text: string }) {
  const { t } = useTranslation();
  const { systemShare } = useDevice();
  const share = useAsyncAction(() => systemShare.shareText(text));
  return (
    <>
      <Button
        icon="share-variant-outline"
        label={t('common.share')}
        isDisabled={useIsOffline()}
        onPress={share.run}
      />
      <RequestError error={share.error} />
    </>
  );
}
