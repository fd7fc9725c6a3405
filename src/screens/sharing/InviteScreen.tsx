import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useAcceptInviteMutation, useGetInvitePreviewQuery } from '../../api/sharingApi';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Header } from '../../components/Header';
import { Hint, RequestError } from '../../components/Hint';
import { LoadState } from '../../components/LoadState';
import { Screen } from '../../components/Screen';
import { RowsSkeleton } from '../../components/Skeleton';
import { StatusView } from '../../components/StatusView';
import { useIsOffline } from '../../hooks/useIsOffline';
import { usePendingLinkCleanup } from '../../hooks/usePendingLinkCleanup';
import { replaceWithList } from '../../navigation/stackActions';
import type { ScreenProps } from '../../navigation/types';
import { getInvalidLinkCode, InvalidLinkView } from './InvalidLinkView';

export function InviteScreen({ navigation, route }: ScreenProps<'Invite'>) {
  const { t } = useTranslation();
  const { token } = route.params;
  const isOffline = useIsOffline();
  const preview = useGetInvitePreviewQuery(token);
  const [acceptInvite, acceptance] = useAcceptInviteMutation();
  const invite = preview.data;
  const invalidLinkCode = getInvalidLinkCode(preview.error ?? acceptance.error);
  usePendingLinkCleanup(token);

  useEffect(() => {
    if (acceptance.data) {
      navigation.dispatch(replaceWithList(acceptance.data.id));
    }
  }, [acceptance.data, navigation]);

  function renderContent() {
    if (invalidLinkCode) {
      return <InvalidLinkView code={invalidLinkCode} />;
    }
    if (!invite) {
      return <LoadState resource={preview} skeleton={<RowsSkeleton />} />;
    }
    if (invite.isHost) {
      return (
        <StatusView
          occasion={invite.occasion}
          title={invite.listName}
          message={t('invite.alreadyHost')}
        >
          <Button
            label={t('invite.openList')}
            onPress={() => navigation.dispatch(replaceWithList(invite.listId))}
          />
        </StatusView>
      );
    }
    return (
      <StatusView
        occasion={invite.occasion}
        title={invite.listName}
        message={t('invite.message', { ownerName: invite.ownerName })}
      >
        <Hint icon="eye-off-outline" text={t('invite.secrecy')} />
        {invite.myReservationCount > 0 && (
          <Banner
            icon="alert-outline"
            tone="warning"
            message={t('invite.losesReservations', { count: invite.myReservationCount })}
          />
        )}
        <RequestError error={acceptance.error} />
        <Button
          label={t('invite.accept')}
          isDisabled={isOffline}
          isPending={acceptance.isLoading}
          onPress={() => acceptInvite(token)}
        />
        <Button variant="secondary" label={t('invite.decline')} onPress={navigation.goBack} />
      </StatusView>
    );
  }

  return <Screen header={<Header isModal title={t('invite.title')} />}>{renderContent()}</Screen>;
}
