import {
  useCreateItemMutation,
  useDeleteItemMutation,
  useUpdateItemMutation,
} from '../../api/itemsApi';
import { useDeleteReservationMutation } from '../../api/reservationsApi';
import type { Item, ListSummary, Schemas } from '../../api/types';
import { useClientId } from '../../hooks/useClientId';
import { getChangedFields } from '../../utils/changedFields';
import { getItemFields, type ItemFields } from './itemFields';

function matchesGuestForm(item: Item, fields: ItemFields, isReservedByMe: boolean): boolean {
  const changes = getChangedFields(getItemFields(item), fields);
  const hasReservation = item.reservations.length > 0;
  return Object.keys(changes).length === 0 && hasReservation === isReservedByMe;
}

export function useSaveItem() {
  const [createItem] = useCreateItemMutation();
  const [updateItem] = useUpdateItemMutation();
  const [deleteItem] = useDeleteItemMutation();
  const [deleteReservation] = useDeleteReservationMutation();
  const runWithClientId = useClientId();

  async function saveChanges(previousItem: Item, fields: ItemFields) {
    const data = getChangedFields(getItemFields(previousItem), fields);
    if (Object.keys(data).length > 0) {
      await updateItem({ listId: previousItem.listId, itemId: previousItem.id, data }).unwrap();
    }
  }

  /** A guest cannot edit an item. Creating before deleting keeps the image in use on the server. */
  function replaceGuestItem(item: Item, data: Schemas['ItemCreation']) {
    const { id: itemId, listId, reservations } = item;
    return runWithClientId(async id => {
      await createItem({ listId, data: { ...data, id } }).unwrap();
      for (const { id: reservationId } of reservations) {
        await deleteReservation({ listId, itemId, reservationId }).unwrap();
      }
      await deleteItem({ listId, itemId }).unwrap();
    }, itemId);
  }

  function saveNewItem(
    list: Pick<ListSummary, 'id' | 'role'>,
    fields: ItemFields,
    isReservedByMe: boolean,
  ) {
    const isHost = list.role !== 'guest';
    return runWithClientId(async (id, isRetry) => {
      const data = {
        ...fields,
        id,
        sourceUrl: fields.sourceUrl ?? undefined,
        imageUrl: fields.imageUrl ?? undefined,
        priceAmount: fields.priceAmount ?? undefined,
        currency: fields.currency ?? undefined,
        isTopWish: isHost ? fields.isTopWish : undefined,
        isReservedByMe: isHost ? undefined : isReservedByMe,
      };
      const item = await createItem({ listId: list.id, data }).unwrap();
      // An attempt that timed out may have been stored, without what the user has typed since.
      if (isRetry && isHost) {
        await saveChanges(item, fields);
      } else if (isRetry && !matchesGuestForm(item, fields, isReservedByMe)) {
        await replaceGuestItem(item, data);
      }
    }, list.id);
  }

  return { saveChanges, saveNewItem };
}
