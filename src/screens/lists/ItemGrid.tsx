import { FlashList } from '@shopify/flash-list';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Item, ListDetail } from '../../api/types';
import { RefreshErrorBanner } from '../../components/LoadState';
import { StatusMessage } from '../../components/StatusView';
import { useBottomPadding } from '../../hooks/useBottomPadding';
import { useHasLargeText, useIsCompact } from '../../hooks/useIsCompact';
import { useRefreshControl } from '../../hooks/useRefreshControl';
import type { Resource } from '../../hooks/useResources';
import { spacing, useColors } from '../../theme';
import type { ItemFilter } from '../../utils/items';
import { ItemCard } from '../items/ItemCard';
import { FilterBar } from './FilterBar';
import { GuestPanel } from './GuestPanel';
import { HostPanel } from './HostPanel';
import { ListHero } from './ListHero';
import { useItemSelection } from './useItemSelection';

const CELL_PADDING = spacing.md / 2;
const GRID_PADDING = spacing.lg - CELL_PADDING;

interface ItemGridProps {
  list: ListDetail;
  resource: Resource<unknown>;
  onScroll(offsetY: number): void;
}

function EmptyGrid({ filter, isHost }: { filter: ItemFilter; isHost: boolean }) {
  const { t } = useTranslation();
  const isCompact = useIsCompact();
  const roleKey = isHost ? 'host' : 'guest';
  const isFiltered = filter === 'available' || filter === 'mine';
  const key = isFiltered ? filter : roleKey;
  return (
    <View style={isFiltered && styles.emptyFilter}>
      <StatusMessage
        icon="gift-outline"
        isSmall={isCompact}
        title={t(`list.empty.${key}.title`)}
        message={t(`list.empty.${key}.message`)}
      />
    </View>
  );
}

export function ItemGrid({ list, resource, onScroll }: ItemGridProps) {
  const colors = useColors();
  const paddingBottom = useBottomPadding({ hasFloatingButton: true });
  const columnCount = useHasLargeText() ? 1 : 2;
  const refreshControl = useRefreshControl(resource.refetch);
  const selection = useItemSelection(list);
  const isHost = list.role !== 'guest';
  const { occasion, isRevealed } = list;

  const renderItem = useCallback(
    ({ item }: { item: Item }) => (
      <View style={styles.cell}>
        <ItemCard item={item} occasion={occasion} isHost={isHost} isRevealed={isRevealed} />
      </View>
    ),
    [isHost, isRevealed, occasion],
  );

  return (
    <FlashList
      data={selection.items}
      keyExtractor={item => item.id}
      renderItem={renderItem}
      numColumns={columnCount}
      // The default would scroll along with an item that a filter or a sort order moves.
      maintainVisibleContentPosition={{ disabled: true }}
      refreshControl={refreshControl}
      onScroll={event => onScroll(event.nativeEvent.contentOffset.y)}
      contentContainerStyle={[
        styles.content,
        { paddingBottom, backgroundColor: colors.background },
      ]}
      ListEmptyComponent={<EmptyGrid filter={selection.filter} isHost={isHost} />}
      ListHeaderComponent={
        <View style={styles.header}>
          <ListHero list={list} />
          <View style={styles.panel}>
            <RefreshErrorBanner resource={resource} />
            {isHost ? <HostPanel list={list} /> : <GuestPanel list={list} />}
            {selection.hasChoice && <FilterBar selection={selection} />}
          </View>
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: GRID_PADDING },
  header: { marginHorizontal: -GRID_PADDING },
  panel: {
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    paddingBottom: CELL_PADDING,
  },
  emptyFilter: { marginTop: spacing.xl },
  cell: { flexGrow: 1, padding: CELL_PADDING },
});
