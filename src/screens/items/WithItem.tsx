import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Item, ListDetail } from '../../api/types';
import { Button } from '../../components/Button';
import { Header } from '../../components/Header';
import { LoadState } from '../../components/LoadState';
import { Screen } from '../../components/Screen';
import { Skeleton, SkeletonShape } from '../../components/Skeleton';
import { StatusView } from '../../components/StatusView';
import { useList } from '../../hooks/useResources';

export interface LoadedItem {
  list: ListDetail;
  item: Item;
  fetchedAt: number | undefined;
}

interface WithItemProps {
  listId: string;
  itemId: string;
  render(loaded: LoadedItem): ReactNode;
}

const skeleton = (
  <Skeleton>
    <SkeletonShape height={260} />
    <SkeletonShape width="70%" height={24} />
    <SkeletonShape width="30%" height={24} />
  </Skeleton>
);

/** Renders a screen for one item, or the screen that says why the item is not there. */
export function WithItem({ listId, itemId, render }: WithItemProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const resource = useList(listId);
  const list = resource.data;
  const item = list?.items.find(({ id }) => id === itemId);

  if (list && item) {
    return render({ list, item, fetchedAt: resource.fetchedAt });
  }
  return (
    <Screen header={<Header />}>
      {list ? (
        <StatusView
          icon="gift-off-outline"
          tone="warning"
          title={t('item.goneTitle')}
          message={t('item.goneMessage')}
        >
          <Button
            label={t('item.backToList')}
            onPress={() => navigation.dispatch(StackActions.popTo('ListDetail', { listId }))}
          />
        </StatusView>
      ) : (
        <LoadState resource={resource} skeleton={skeleton} />
      )}
    </Screen>
  );
}
