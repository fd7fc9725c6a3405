import { StackActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useDeleteListMutation, useRevealListMutation } from '../../api/listsApi';
import { ignoreNotFound } from '../../api/errors';
import { useRemoveMemberMutation } from '../../api/sharingApi';
import type { ListDetail } from '../../api/types';
import { Confirmation } from '../../components/Confirmation';
import { evictList } from '../../features/cache/cacheListeners';
import { useAppDispatch, useAppSelector } from '../../store/hooks';

/** Returns a function that removes the list from the device and goes back to the home screen. */
function useExitList(listId: string) {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  return function exitList() {
    navigation.dispatch(StackActions.popToTop());
    dispatch(evictList(listId));
  };
}

interface DeleteListConfirmationProps {
  list: ListDetail;
  /** Runs after the deletion, before the list's screens close. */
  onDeleted?(): void;
}

export function DeleteListConfirmation({ list, onDeleted }: DeleteListConfirmationProps) {
  const { t } = useTranslation();
  const [deleteList] = useDeleteListMutation();
  const exitList = useExitList(list.id);
  return (
    <Confirmation
      icon="trash-can-outline"
      title={t('list.delete.title', { name: list.name })}
      message={t('list.delete.message')}
      confirmLabel={t('common.delete')}
      onConfirm={async () => {
        await deleteList({ listId: list.id }).unwrap().catch(ignoreNotFound);
        onDeleted?.();
        exitList();
      }}
    />
  );
}

export function LeaveListConfirmation({ list }: { list: ListDetail }) {
  const { t } = useTranslation();
  const userId = useAppSelector(state => state.session.user?.id ?? '');
  const [removeMember] = useRemoveMemberMutation();
  const exitList = useExitList(list.id);
  return (
    <Confirmation
      icon="exit-to-app"
      title={t('list.leave.title', { name: list.name })}
      message={t(list.role === 'guest' ? 'list.leave.guestMessage' : 'list.leave.cohostMessage')}
      confirmLabel={t('list.leave.confirm')}
      onConfirm={() =>
        removeMember({ listId: list.id, userId }).unwrap().catch(ignoreNotFound).then(exitList)
      }
    />
  );
}

export function RevealConfirmation({ listId }: { listId: string }) {
  const { t } = useTranslation();
  const [revealList] = useRevealListMutation();
  return (
    <Confirmation
      icon="eye-outline"
      tone="accent"
      title={t('reveal.confirmTitle')}
      message={t('reveal.confirmMessage')}
      confirmLabel={t('reveal.confirm')}
      onConfirm={() => revealList({ listId }).unwrap()}
    />
  );
}
