import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import type { ListDetail } from '../../api/types';
import { Button } from '../../components/Button';
import { Header } from '../../components/Header';
import { LoadState, RefreshErrorBanner } from '../../components/LoadState';
import { Screen, useContentStyle } from '../../components/Screen';
import { RowsSkeleton } from '../../components/Skeleton';
import { StatusView } from '../../components/StatusView';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useRefreshControl } from '../../hooks/useRefreshControl';
import { useList, type Resource } from '../../hooks/useResources';
import type { ScreenProps } from '../../navigation/types';
import { isAvailable } from '../../utils/items';
import { GiverCard } from './GiverCard';
import { describeGivers, getGivers } from './givers';
import { SummaryCard } from './SummaryCard';

function StartNewListButton({ list }: { list: ListDetail }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  return (
    list.items.some(isAvailable) && (
      <Button
        variant="tinted"
        icon="playlist-plus"
        label={t('givers.startNewList')}
        isDisabled={isOffline}
        onPress={() => navigation.navigate('NewList', { sourceListId: list.id })}
      />
    )
  );
}

function Givers({ list, resource }: { list: ListDetail; resource: Resource<unknown> }) {
  const { t } = useTranslation();
  const contentStyle = useContentStyle();
  const refreshControl = useRefreshControl(resource.refetch);
  const givers = useMemo(() => getGivers(list.items), [list.items]);
  const thankedCount = givers.filter(giver => giver.isThanked).length;

  if (!list.isRevealed) {
    return (
      <StatusView icon="eye-off-outline" title={list.name} message={t('errors.not_revealed')} />
    );
  }
  if (givers.length === 0) {
    return (
      <StatusView
        occasion={list.occasion}
        title={t('givers.emptyTitle')}
        message={t('givers.emptyMessage')}
      >
        <StartNewListButton list={list} />
      </StatusView>
    );
  }
  return (
    <FlatList
      data={givers}
      renderItem={({ item: giver }) => <GiverCard list={list} giver={giver} />}
      refreshControl={refreshControl}
      contentContainerStyle={contentStyle}
      ListHeaderComponentStyle={{ gap: contentStyle.gap }}
      ListHeaderComponent={
        <>
          <RefreshErrorBanner resource={resource} />
          <SummaryCard
            occasion={list.occasion}
            overline={list.name}
            headline={describeGivers(t, givers)}
            caption={t('givers.progress', { thankedCount, giverCount: givers.length })}
          />
        </>
      }
      ListFooterComponent={<StartNewListButton list={list} />}
    />
  );
}

export function GiversScreen({ route }: ScreenProps<'Givers'>) {
  const { t } = useTranslation();
  const resource = useList(route.params.listId);
  return (
    <Screen header={<Header title={t('givers.title')} />} fetchedAt={resource.fetchedAt}>
      {resource.data ? (
        <Givers list={resource.data} resource={resource} />
      ) : (
        <LoadState resource={resource} skeleton={<RowsSkeleton hasSummaryCard />} />
      )}
    </Screen>
  );
}
