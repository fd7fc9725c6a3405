import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import ReorderableList from 'react-native-reorderable-list';
import type { ListDetail } from '../../api/types';
import { AppText } from '../../components/AppText';
import { Header } from '../../components/Header';
import { RequestError } from '../../components/Hint';
import { LoadState } from '../../components/LoadState';
import { Screen } from '../../components/Screen';
import { RowsSkeleton } from '../../components/Skeleton';
import { StatusMessage } from '../../components/StatusView';
import { useBottomPadding } from '../../hooks/useBottomPadding';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useList } from '../../hooks/useResources';
import type { ScreenProps } from '../../navigation/types';
import { spacing } from '../../theme';
import { ReorderRow } from './ReorderRow';
import { useItemOrder } from './useItemOrder';

const DRAG_THRESHOLD = 4;

function ReorderableItems({ list }: { list: ListDetail }) {
  const { t } = useTranslation();
  const paddingBottom = useBottomPadding();
  const isOffline = useIsOffline();
  const { items, moveToIndex, isPending, error } = useItemOrder(list);
  // The library's default gesture also activates sideways, which blocks swiping back.
  const [panGesture] = useState(() =>
    Gesture.Pan().activeOffsetY([-DRAG_THRESHOLD, DRAG_THRESHOLD]),
  );
  return (
    <>
      <View style={styles.intro}>
        <AppText color="textSecondary">{t('reorder.message')}</AppText>
        <RequestError error={error} />
      </View>
      <ReorderableList
        data={items}
        // While the rows are disabled, a keyboard needs the list itself to be focusable to scroll it.
        tabIndex={isOffline ? 0 : undefined}
        // @ts-expect-error The library needs the builder gesture, which Gesture Handler 3 types as LegacyPanGesture.
        panGesture={panGesture}
        keyExtractor={item => item.id}
        onReorder={({ from, to }) => moveToIndex(from, to)}
        contentContainerStyle={[styles.content, { paddingBottom }]}
        ListEmptyComponent={
          <StatusMessage
            icon="gift-outline"
            title={t('list.empty.host.title')}
            message={t('list.empty.host.message')}
          />
        }
        renderItem={({ item, index }) => (
          <ReorderRow
            item={item}
            occasion={list.occasion}
            index={index}
            itemCount={items.length}
            isDisabled={isOffline || isPending}
            onMove={toIndex => moveToIndex(index, toIndex)}
          />
        )}
      />
    </>
  );
}

export function ReorderItemsScreen({ route }: ScreenProps<'ReorderItems'>) {
  const { t } = useTranslation();
  const resource = useList(route.params.listId);
  return (
    <Screen header={<Header title={t('reorder.title')} />} fetchedAt={resource.fetchedAt}>
      {resource.data ? (
        <ReorderableItems list={resource.data} />
      ) : (
        <LoadState resource={resource} skeleton={<RowsSkeleton />} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  intro: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
  },
  content: { paddingHorizontal: spacing.lg },
});
