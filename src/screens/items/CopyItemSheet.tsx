import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useCopyItemMutation } from '../../api/itemsApi';
import type { Item, ListSummary } from '../../api/types';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { RequestError } from '../../components/Hint';
import { ListOptions } from '../../components/ListOptions';
import { useSheet } from '../../components/SheetProvider';
import { SheetTitle } from '../../components/SheetTitle';
import { Skeleton, SkeletonRow } from '../../components/Skeleton';
import { showToast } from '../../components/system/ToastHost';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useClientId } from '../../hooks/useClientId';
import { useHostedLists } from '../../hooks/useResources';

export function CopyItemSheet({ item }: { item: Item }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const sheet = useSheet();
  const hostedLists = useHostedLists();
  const targetLists = hostedLists.data?.filter(list => list.id !== item.listId);
  const [copyItem, request] = useCopyItemMutation();
  const runWithClientId = useClientId();

  const copy = useAsyncAction(async (list: ListSummary) => {
    await runWithClientId(
      id => copyItem({ id, itemId: item.id, listId: list.id }).unwrap(),
      list.id,
    );
    sheet.close();
    showToast('success', t('item.copy.done', { name: list.name }));
  });

  function openNewList() {
    sheet.close();
    navigation.navigate('NewList', { returnsToCaller: true });
  }

  return (
    <>
      <SheetTitle title={t('item.copy.title')} />
      <RequestError error={copy.error} />
      {!targetLists && Boolean(hostedLists.error) && (
        <>
          <RequestError error={hostedLists.error} />
          <Button icon="refresh" label={t('common.retry')} onPress={hostedLists.refetch} />
        </>
      )}
      {!targetLists && !hostedLists.error && (
        <Skeleton isInSheet>
          <SkeletonRow />
          <SkeletonRow />
        </Skeleton>
      )}
      {targetLists?.length === 0 && (
        <>
          <AppText color="textSecondary" align="center">
            {t('item.copy.noLists')}
          </AppText>
          <Button icon="plus" label={t('listForm.newTitle')} onPress={openNewList} />
        </>
      )}
      {targetLists && targetLists.length > 0 && (
        <ListOptions
          lists={targetLists}
          pendingListId={copy.isPending ? request.originalArgs?.listId : undefined}
          onSelect={copy.run}
        />
      )}
    </>
  );
}
