import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ignoreNotFound } from '../../api/errors';
import { useDeleteItemMutation, useUpdateItemMutation } from '../../api/itemsApi';
import type { Item, ListDetail, Schemas } from '../../api/types';
import { RowGroup } from '../../components/Card';
import { Confirmation } from '../../components/Confirmation';
import { RequestError } from '../../components/Hint';
import { Row } from '../../components/Row';
import { useSheet } from '../../components/SheetProvider';
import { SheetTitle } from '../../components/SheetTitle';
import { showToast } from '../../components/system/ToastHost';
import { useIsOffline } from '../../hooks/useIsOffline';
import { CopyItemSheet } from './CopyItemSheet';

interface ItemMenuProps {
  list: ListDetail;
  item: Item;
}

/** Before the reveal a host gets the same text for every item, so that it gives no hint. */
function getDeleteMessageKey({ list, item }: ItemMenuProps) {
  if (list.role !== 'guest' && !list.isRevealed) {
    return 'item.delete.secretMessage';
  }
  return item.reservedQty > 0 ? 'item.delete.reservedMessage' : 'item.delete.message';
}

function DeleteItemConfirmation({ list, item }: ItemMenuProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [deleteItem] = useDeleteItemMutation();
  return (
    <Confirmation
      icon="trash-can-outline"
      title={t('item.delete.title')}
      message={t(getDeleteMessageKey({ list, item }))}
      confirmLabel={t('common.delete')}
      onConfirm={async () => {
        await deleteItem({ listId: list.id, itemId: item.id }).unwrap().catch(ignoreNotFound);
        navigation.goBack();
      }}
    />
  );
}

export function ItemMenu({ list, item }: ItemMenuProps) {
  const { t } = useTranslation();
  const sheet = useSheet();
  const isOffline = useIsOffline();
  const [updateItem, update] = useUpdateItemMutation();
  const isHost = list.role !== 'guest';
  const isDeletionBlocked = !isHost && item.reservedQty > 0;
  const pendingChanges = update.isLoading ? update.originalArgs?.data : undefined;

  async function saveChanges(data: Schemas['ItemUpdate'], feedback?: string) {
    const { error } = await updateItem({ listId: list.id, itemId: item.id, data });
    if (!error) {
      sheet.close();
      if (feedback) {
        showToast('success', feedback);
      }
    }
  }

  return (
    <>
      <SheetTitle title={item.title} />
      <RowGroup>
        {isHost && (
          <Row
            icon={item.isTopWish ? 'heart-off-outline' : 'heart-outline'}
            title={t(item.isTopWish ? 'item.unmarkTopWish' : 'item.markTopWish')}
            trailingIcon={null}
            isDisabled={isOffline}
            isPending={pendingChanges?.isTopWish !== undefined}
            onPress={() => saveChanges({ isTopWish: !item.isTopWish })}
          />
        )}
        {isHost && (
          <Row
            icon={item.isArchived ? 'archive-arrow-up-outline' : 'archive-outline'}
            title={t(item.isArchived ? 'item.restore' : 'item.archive')}
            subtitle={item.isArchived ? undefined : t('item.archiveExplanation')}
            trailingIcon={null}
            isDisabled={isOffline}
            isPending={pendingChanges?.isArchived !== undefined}
            onPress={() =>
              saveChanges(
                { isArchived: !item.isArchived },
                t(item.isArchived ? 'item.restored' : 'item.archivedFeedback'),
              )
            }
          />
        )}
        <Row
          icon="content-copy"
          title={t('item.copy.action')}
          isDisabled={isOffline}
          onPress={() => sheet.open(<CopyItemSheet item={item} />)}
        />
        {(isHost || item.isAddedByMe) && (
          <Row
            icon="trash-can-outline"
            tone="danger"
            title={t('item.delete.action')}
            subtitle={isDeletionBlocked ? t('errors.item_reserved') : undefined}
            isDisabled={isOffline || isDeletionBlocked}
            onPress={() => sheet.open(<DeleteItemConfirmation list={list} item={item} />)}
          />
        )}
      </RowGroup>
      <RequestError error={update.error} />
    </>
  );
}
