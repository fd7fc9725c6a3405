import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import type { ListSummary } from '../../api/types';
import { Button } from '../../components/Button';
import { FloatingButton } from '../../components/FloatingButton';
import { LoadState, RefreshErrorBanner } from '../../components/LoadState';
import { NoticeBanners } from '../../components/NoticeBanners';
import { Screen, useContentStyle } from '../../components/Screen';
import { Section } from '../../components/Section';
import { Skeleton, SkeletonShape, SkeletonRow } from '../../components/Skeleton';
import { StatusView } from '../../components/StatusView';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useRefreshControl } from '../../hooks/useRefreshControl';
import { useLists, type Resource } from '../../hooks/useResources';
import type { ScreenProps } from '../../navigation/types';
import { spacing } from '../../theme';
import { FeaturedListCard } from './FeaturedListCard';
import { HomeHeader } from './HomeHeader';
import { ListCard } from './ListCard';
import { ReminderBanners } from './ReminderBanners';

const MAX_NOTICE_COUNT = 3;

const skeleton = (
  <Skeleton>
    <SkeletonShape height={192} />
    <SkeletonRow tileSize={64} />
    <SkeletonRow tileSize={64} />
    <SkeletonRow tileSize={64} />
  </Skeleton>
);

function ListCards({ lists, resource }: { lists: ListSummary[]; resource: Resource<unknown> }) {
  const { t } = useTranslation();
  const contentStyle = useContentStyle({ hasFloatingButton: true });
  const refreshControl = useRefreshControl(resource.refetch);
  const hostedLists = lists.filter(list => list.role !== 'guest');
  const joinedLists = lists.filter(list => list.role === 'guest');

  function renderList({ item: list }: { item: ListSummary }) {
    if (list === joinedLists[0]) {
      return (
        <Section title={t('home.joined')}>
          <ListCard list={list} />
        </Section>
      );
    }
    return list === hostedLists[0] ? <FeaturedListCard list={list} /> : <ListCard list={list} />;
  }

  return (
    <FlatList
      data={[...hostedLists, ...joinedLists]}
      renderItem={renderList}
      refreshControl={refreshControl}
      contentContainerStyle={contentStyle}
      ListHeaderComponentStyle={styles.banners}
      ListHeaderComponent={
        <>
          <RefreshErrorBanner resource={resource} />
          <ReminderBanners />
          <NoticeBanners maxCount={MAX_NOTICE_COUNT} />
          <View />
        </>
      }
    />
  );
}

export function HomeScreen({ navigation }: ScreenProps<'Home'>) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const resource = useLists();
  const refreshControl = useRefreshControl(resource.refetch);
  const lists = resource.data;
  const hasJoinedLists = lists?.some(list => list.role === 'guest') ?? false;
  const openNewList = () => navigation.navigate('NewList');

  return (
    <Screen header={<HomeHeader hasJoinedLists={hasJoinedLists} />} fetchedAt={resource.fetchedAt}>
      {!lists && <LoadState resource={resource} skeleton={skeleton} />}
      {lists?.length === 0 && (
        <StatusView
          occasion="myself"
          title={t('home.emptyTitle')}
          message={t('home.emptyMessage')}
          refreshControl={refreshControl}
        >
          <Button
            icon="plus"
            label={t('home.create')}
            isDisabled={isOffline}
            onPress={openNewList}
          />
          <Button
            variant="secondary"
            icon="qrcode-scan"
            label={t('home.scan')}
            onPress={() => navigation.navigate('Scan')}
          />
        </StatusView>
      )}
      {lists && lists.length > 0 && (
        <>
          <ListCards lists={lists} resource={resource} />
          <FloatingButton
            label={t('listForm.newTitle')}
            isDisabled={isOffline}
            onPress={openNewList}
          />
        </>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  // The margin cancels the list's gap. The empty view at the end restores it after a banner.
  banners: { gap: spacing.md, marginBottom: -spacing.md },
});
