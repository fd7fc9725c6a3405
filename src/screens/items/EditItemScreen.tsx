import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';
import type { ScreenProps } from '../../navigation/types';
import { ItemForm } from './ItemForm';
import { useItemForm } from './useItemForm';
import { useSaveItem } from './useSaveItem';
import { WithItem, type LoadedItem } from './WithItem';

function EditItemForm({ list, item, onSaved }: LoadedItem & { onSaved(): void }) {
  const { t } = useTranslation();
  // Changes are measured against the item as it was opened, so that a co-host's edits stay.
  const [initialItem] = useState(item);
  const state = useItemForm(initialItem);
  const { saveChanges } = useSaveItem();
  return (
    <Screen header={<Header isModal title={t('itemForm.editTitle')} />}>
      <ItemForm
        state={state}
        list={list}
        itemId={item.id}
        onSave={fields => saveChanges(initialItem, fields)}
        onSaved={onSaved}
      />
    </Screen>
  );
}

export function EditItemScreen({ navigation, route }: ScreenProps<'EditItem'>) {
  return (
    <WithItem
      {...route.params}
      render={loaded => <EditItemForm {...loaded} onSaved={navigation.goBack} />}
    />
  );
}
