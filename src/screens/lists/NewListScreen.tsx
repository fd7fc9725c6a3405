import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';
import type { ScreenProps } from '../../navigation/types';
import { useAppSelector } from '../../store/hooks';
import { isAvailable } from '../../utils/items';
import { EMPTY_LIST_FIELDS } from './listFields';
import { ListForm } from './ListForm';
import { useSaveList } from './useSaveList';

export function NewListScreen({ navigation, route }: ScreenProps<'NewList'>) {
  const { t } = useTranslation();
  const { sourceListId, returnsToCaller } = route.params ?? {};
  const sourceList = useAppSelector(state =>
    sourceListId ? state.cache.listDetails[sourceListId]?.data : undefined,
  );
  const { saveNewList } = useSaveList();

  return (
    <Screen header={<Header isModal title={t('listForm.newTitle')} />}>
      <ListForm
        initialFields={EMPTY_LIST_FIELDS}
        isRevealed={false}
        submitLabel={t('listForm.create')}
        onSave={fields => saveNewList(fields, sourceListId)}
        onSaved={listId =>
          returnsToCaller ? navigation.goBack() : navigation.replace('ListDetail', { listId })
        }
      >
        {sourceList && (
          <Banner
            icon="content-copy"
            message={t('listForm.copyHint', {
              count: sourceList.items.filter(isAvailable).length,
              name: sourceList.name,
            })}
          />
        )}
      </ListForm>
    </Screen>
  );
}
