import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { ListDetail } from '../../api/types';
import { RowGroup } from '../../components/Card';
import { Row } from '../../components/Row';
import { useSheet } from '../../components/SheetProvider';
import { SheetTitle } from '../../components/SheetTitle';
import { useIsOffline } from '../../hooks/useIsOffline';
import { filterItems, isAvailable } from '../../utils/items';
import { DeleteListConfirmation, LeaveListConfirmation } from './ListConfirmations';

export function ListMenu({ list }: { list: ListDetail }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const sheet = useSheet();
  const isOffline = useIsOffline();
  const isHost = list.role !== 'guest';

  function closeAndNavigate(navigate: () => void) {
    sheet.close();
    navigate();
  }

  return (
    <>
      <SheetTitle title={list.name} />
      <RowGroup>
        {isHost && filterItems(list.items, 'all', true).length > 1 && (
          <Row
            icon="swap-vertical"
            title={t('reorder.title')}
            isDisabled={isOffline}
            onPress={() =>
              closeAndNavigate(() => navigation.navigate('ReorderItems', { listId: list.id }))
            }
          />
        )}
        {isHost && list.isRevealed && list.items.some(isAvailable) && (
          <Row
            icon="playlist-plus"
            title={t('givers.startNewList')}
            isDisabled={isOffline}
            onPress={() =>
              closeAndNavigate(() => navigation.navigate('NewList', { sourceListId: list.id }))
            }
          />
        )}
        {!isHost && (
          <Row
            icon="gift-outline"
            title={t('gifts.title')}
            onPress={() => closeAndNavigate(() => navigation.navigate('MyGifts'))}
          />
        )}
        {list.role === 'owner' ? (
          <Row
            icon="trash-can-outline"
            tone="danger"
            title={t('list.delete.action')}
            isDisabled={isOffline}
            onPress={() => sheet.open(<DeleteListConfirmation list={list} />)}
          />
        ) : (
          <Row
            icon="exit-to-app"
            tone="danger"
            title={t('list.leave.action')}
            isDisabled={isOffline}
            onPress={() => sheet.open(<LeaveListConfirmation list={list} />)}
          />
        )}
      </RowGroup>
    </>
  );
}
