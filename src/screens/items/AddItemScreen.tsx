import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Header } from '../../components/Header';
import { ListOptions } from '../../components/ListOptions';
import { LoadState } from '../../components/LoadState';
import { Screen, ScrollContent } from '../../components/Screen';
import { RowsSkeleton } from '../../components/Skeleton';
import { StatusView } from '../../components/StatusView';
import { showToast } from '../../components/system/ToastHost';
import { useIsOffline } from '../../hooks/useIsOffline';
import { usePendingLinkCleanup } from '../../hooks/usePendingLinkCleanup';
import { useHostedLists, useList } from '../../hooks/useResources';
import { replaceWithList } from '../../navigation/stackActions';
import type { ScreenProps } from '../../navigation/types';
import { ItemForm, type TargetList } from './ItemForm';
import { TargetListRow } from './TargetListRow';
import { useItemForm } from './useItemForm';
import { useSaveItem } from './useSaveItem';

/** Adds an item to `listId`, or adds `sharedText` from another app to a list that the user picks. */
export function AddItemScreen({ navigation, route }: ScreenProps<'AddItem'>) {
  const { t } = useTranslation();
  const { sharedText } = route.params;
  const isOffline = useIsOffline();
  const state = useItemForm();
  const { saveNewItem } = useSaveItem();
  const hostedLists = useHostedLists();
  const lists = hostedLists.data;
  const [chosenListId, setChosenListId] = useState(route.params.listId);
  const listId = chosenListId ?? (lists?.length === 1 ? lists[0]?.id : undefined);
  const listDetail = useList(listId);
  const list: TargetList | undefined = listDetail.data ?? lists?.find(({ id }) => id === listId);
  usePendingLinkCleanup(sharedText);

  // Detection starts at once, so that it finishes while the user picks a list.
  const detectSharedText = useEffectEvent((text: string) => {
    state.form.setValue('sourceUrl', text);
    state.detection.detectIfChanged();
  });
  useEffect(() => {
    if (sharedText !== undefined) {
      detectSharedText(sharedText);
    }
  }, [sharedText]);

  function handleSaved({ id, name }: TargetList) {
    navigation.dispatch(replaceWithList(id));
    showToast('success', t('itemForm.added', { name }));
  }

  function renderContent() {
    if (list) {
      return (
        <ItemForm
          state={state}
          list={list}
          onSave={(fields, isReservedByMe) => saveNewItem(list, fields, isReservedByMe)}
          onSaved={() => handleSaved(list)}
        >
          <TargetListRow list={list} hostedLists={lists ?? []} onChange={setChosenListId} />
        </ItemForm>
      );
    }
    if (listId || !lists) {
      return <LoadState resource={listId ? listDetail : hostedLists} skeleton={<RowsSkeleton />} />;
    }
    if (lists.length === 0) {
      return (
        <StatusView
          occasion="myself"
          title={t('itemForm.noListTitle')}
          message={t('itemForm.noListMessage')}
        >
          <Button
            icon="plus"
            label={t('listForm.newTitle')}
            isDisabled={isOffline}
            onPress={() => navigation.navigate('NewList', { returnsToCaller: true })}
          />
        </StatusView>
      );
    }
    return (
      <ScrollContent>
        <AppText role="heading" variant="title">
          {t('itemForm.chooseList')}
        </AppText>
        <ListOptions lists={lists} onSelect={({ id }) => setChosenListId(id)} />
      </ScrollContent>
    );
  }

  return <Screen header={<Header isModal title={t('list.addItem')} />}>{renderContent()}</Screen>;
}
