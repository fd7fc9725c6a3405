import { useTranslation } from 'react-i18next';
import { useGetAuthProvidersQuery } from '../../api/authApi';
import type { Schemas } from '../../api/types';
import { Button } from '../../components/Button';
import { RequestError } from '../../components/Hint';
import type { IconName } from '../../components/Icon';
import { signInWithProvider } from '../../features/sessionThunks';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useAppDispatch } from '../../store/hooks';

const ICON_BY_PROVIDER_ID: Record<string, IconName> = {
  apple: 'apple',
  google: 'google',
  microsoft: 'microsoft',
};

function ProviderButton({ provider }: { provider: Schemas['AuthProvider'] }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isOffline = useIsOffline();
  const signIn = useAsyncAction(() => dispatch(signInWithProvider(provider.id)));
  return (
    <>
      <Button
        variant="secondary"
        icon={ICON_BY_PROVIDER_ID[provider.id] ?? 'account-circle-outline'}
        isIconRequired
        label={t('signIn.continueWith', { provider: provider.name })}
        isDisabled={isOffline}
        isPending={signIn.isPending}
        onPress={signIn.run}
      />
      <RequestError error={signIn.error} />
    </>
  );
}

export function ProviderButtons() {
  const { data: providers = [] } = useGetAuthProvidersQuery(undefined, { skip: useIsOffline() });
  return providers.map(provider => <ProviderButton key={provider.id} provider={provider} />);
}
