import { getTimeZone } from 'react-native-localize';
import { useCreateListMutation, useUpdateListMutation } from '../../api/listsApi';
import { useClientId } from '../../hooks/useClientId';
import { getChangedFields } from '../../utils/changedFields';
import { getListFields, type ListFields } from './listFields';

export function useSaveList() {
  const [createList] = useCreateListMutation();
  const [updateList] = useUpdateListMutation();
  const runWithClientId = useClientId();

  async function saveChanges(listId: string, previousFields: ListFields, fields: ListFields) {
    const changes = getChangedFields(previousFields, fields);
    if (Object.keys(changes).length > 0) {
      const data = changes.eventDate ? { ...changes, timeZone: getTimeZone() } : changes;
      await updateList({ listId, data }).unwrap();
    }
    return listId;
  }

  function saveNewList(fields: ListFields, sourceListId: string | undefined) {
    return runWithClientId(async (id, isRetry) => {
      const eventDate = fields.eventDate ?? undefined;
      const list = await createList({
        ...fields,
        id,
        eventDate,
        sourceListId,
        timeZone: getTimeZone(),
      }).unwrap();
      // An attempt that timed out may have been stored, without what the user has typed since.
      return isRetry ? saveChanges(list.id, getListFields(list), fields) : list.id;
    });
  }

  return { saveChanges, saveNewList };
}
