import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { getErrorCode } from '../api/errors';
import { useAsyncAction } from '../hooks/useAsyncAction';
import { useErrorMessage } from '../hooks/useErrorMessage';
import { useIsOffline } from '../hooks/useIsOffline';
import type { Resource } from '../hooks/useResources';
import { Banner } from './Banner';
import { Button } from './Button';
import { GoHomeButton } from './GoHomeButton';
import { StatusView } from './StatusView';

type LoadOutcome = Pick<Resource<unknown>, 'error' | 'refetch'>;

/** What a screen shows while it has no data: its skeleton, or why loading failed. */
export function LoadState({ resource, skeleton }: { resource: LoadOutcome; skeleton: ReactNode }) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const getErrorMessage = useErrorMessage();
  const retry = useAsyncAction(async () => resource.refetch());

  if (retry.isPending || (!resource.error && !isOffline)) {
    return skeleton;
  }
  if (['not_found', 'forbidden'].includes(getErrorCode(resource.error))) {
    return (
      <StatusView
        icon="link-variant-off"
        tone="warning"
        title={t('load.goneTitle')}
        message={t('load.goneMessage')}
      >
        <GoHomeButton />
      </StatusView>
    );
  }
  return (
    <StatusView
      icon={isOffline ? 'cloud-off-outline' : 'alert-circle-outline'}
      tone="warning"
      title={t(isOffline ? 'load.offlineTitle' : 'load.errorTitle')}
      message={isOffline ? t('load.offlineMessage') : getErrorMessage(resource.error)}
    >
      <Button label={t('common.retry')} icon="refresh" onPress={retry.run} />
    </StatusView>
  );
}

/** Says that cached data could not be refreshed. While offline, the Offline bar says so instead. */
export function RefreshErrorBanner({ resource }: { resource: LoadOutcome }) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const retry = useAsyncAction(async () => resource.refetch());
  if ((!resource.error && !retry.isPending) || isOffline) {
    return null;
  }
  return (
    <Banner
      icon="alert-circle-outline"
      tone="warning"
      message={t('load.refreshFailed')}
      action={{ label: t('common.retry'), onPress: retry.run, isPending: retry.isPending }}
    />
  );
}
