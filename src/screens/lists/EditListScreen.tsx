import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ListDetail } from '../../api/types';
import { Button } from '../../components/Button';
import { Header } from '../../components/Header';
import { LoadState } from '../../components/LoadState';
import { Screen } from '../../components/Screen';
import { useSheet } from '../../components/SheetProvider';
import { RowsSkeleton } from '../../components/Skeleton';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useList } from '../../hooks/useResources';
import type { ScreenProps } from '../../navigation/types';
import { DeleteListConfirmation } from './ListConfirmations';
import { getListFields } from './listFields';
import { ListForm } from './ListForm';
import { useSaveList } from './useSaveList';

function EditListForm({ list, onSaved }: { list: ListDetail; onSaved(): void }) {
  const { t } = useTranslation();
  const sheet = useSheet();
  const isOffline = useIsOffline();
  const { saveChanges } = useSaveList();
  // Changes are measured against the list as it was opened, so that a co-host's edits stay.
  const [initialFields] = useState(() => getListFields(list));
  return (
    <ListForm
      initialFields={initialFields}
      isRevealed={list.isRevealed}
      submitLabel={t('common.saveChanges')}
      onSave={fields => saveChanges(list.id, initialFields, fields)}
      onSaved={onSaved}
      renderExitAction={disableGuard =>
        list.role === 'owner' && (
          <Button
            variant="danger"
            icon="trash-can-outline"
            label={t('list.delete.action')}
            isDisabled={isOffline}
            onPress={() =>
              sheet.open(<DeleteListConfirmation list={list} onDeleted={disableGuard} />)
            }
          />
        )
      }
    />
  );
}

export function EditListScreen({ navigation, route }: ScreenProps<'EditList'>) {
  const { t } = useTranslation();
  const resource = useList(route.params.listId);
  return (
    <Screen header={<Header isModal title={t('listForm.editTitle')} />}>
      {resource.data ? (
        <EditListForm list={resource.data} onSaved={navigation.goBack} />
      ) : (
        <LoadState resource={resource} skeleton={<RowsSkeleton />} />
      )}
    </Screen>
  );
}
