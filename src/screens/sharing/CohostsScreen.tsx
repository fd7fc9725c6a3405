import { useTranslation } from 'react-i18next';
import {
  useCreateInviteMutation,
  useGetHostsQuery,
  useGetInvitesQuery,
} from '../../api/sharingApi';
import type { Host, Invite, ListDetail } from '../../api/types';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { RowGroup } from '../../components/Card';
import { Header } from '../../components/Header';
import { Hint, RequestError } from '../../components/Hint';
import { LoadState, RefreshErrorBanner } from '../../components/LoadState';
import { Row } from '../../components/Row';
import { Screen, ScrollContent } from '../../components/Screen';
import { Section } from '../../components/Section';
import { useSheet } from '../../components/SheetProvider';
import { RowsSkeleton } from '../../components/Skeleton';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useClientId } from '../../hooks/useClientId';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useRefreshControl } from '../../hooks/useRefreshControl';
import { useList, type Resource } from '../../hooks/useResources';
import type { ScreenProps } from '../../navigation/types';
import { countRemainingDays } from '../../utils/dates';
import { HostRow } from './HostRow';
import { InviteSheet } from './InviteSheet';

interface CohostsProps {
  list: ListDetail;
  hosts: Host[];
  invites: Invite[];
  resource: Resource<unknown>;
}

function Cohosts({ list, hosts, invites, resource }: CohostsProps) {
  const { t } = useTranslation();
  const sheet = useSheet();
  const isOffline = useIsOffline();
  const refreshControl = useRefreshControl(resource.refetch);
  const [createInvite] = useCreateInviteMutation();
  const runWithClientId = useClientId();
  const showInviteSheet = (invite: Invite) =>
    sheet.open(<InviteSheet invite={invite} listName={list.name} />);
  const creation = useAsyncAction(async () => {
    showInviteSheet(
      await runWithClientId(id => createInvite({ listId: list.id, data: { id } }).unwrap()),
    );
  });

  return (
    <ScrollContent refreshControl={refreshControl}>
      <RefreshErrorBanner resource={resource} />
      <AppText color="textSecondary">{t('cohosts.intro')}</AppText>
      <RowGroup>
        {hosts.map(host => (
          <HostRow key={host.userId} list={list} host={host} />
        ))}
      </RowGroup>
      <Section title={t('cohosts.openInvites')}>
        {invites.length === 0 ? (
          <Hint icon="link-variant" text={t('cohosts.noInvites')} />
        ) : (
          <RowGroup>
            {invites.map(invite => (
              <Row
                key={invite.id}
                icon="link-variant"
                title={t('cohosts.inviteLink')}
                subtitle={t('cohosts.inviteValidity', {
                  count: countRemainingDays(invite.expiresAt),
                })}
                trailingIcon="share-variant-outline"
                isDisabled={isOffline}
                onPress={() => showInviteSheet(invite)}
              />
            ))}
          </RowGroup>
        )}
      </Section>
      <Button
        variant="tinted"
        icon="account-plus-outline"
        label={t('cohosts.createInvite')}
        isDisabled={isOffline}
        isPending={creation.isPending}
        onPress={creation.run}
      />
      <RequestError error={creation.error} />
    </ScrollContent>
  );
}

export function CohostsScreen({ route }: ScreenProps<'Cohosts'>) {
  const { t } = useTranslation();
  const { listId } = route.params;
  const list = useList(listId);
  const hosts = useGetHostsQuery(listId);
  const invites = useGetInvitesQuery(listId);
  const resource = {
    error: hosts.error ?? invites.error ?? list.error,
    refetch: () => Promise.all([list.refetch(), hosts.refetch(), invites.refetch()]),
  };

  return (
    <Screen header={<Header title={t('cohosts.title')} />}>
      {list.data && list.data.role !== 'guest' && hosts.data && invites.data ? (
        <Cohosts list={list.data} hosts={hosts.data} invites={invites.data} resource={resource} />
      ) : (
        <LoadState resource={resource} skeleton={<RowsSkeleton />} />
      )}
    </Screen>
  );
}
