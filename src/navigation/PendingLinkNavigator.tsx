import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useSheet } from '../components/SheetProvider';
import { linkHandled } from '../features/pendingLinkSlice';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { pushIfNotCurrent } from './stackActions';

/** Opens the screen of the pending link. The screen clears the link when it closes. */
export function PendingLinkNavigator() {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const sheet = useSheet();
  const link = useAppSelector(state => state.pendingLink.link);

  useEffect(() => {
    if (!link) {
      return;
    }
    sheet.close();
    switch (link.kind) {
      case 'shareToken':
        navigation.dispatch(pushIfNotCurrent('Join', { shareToken: link.value }));
        break;
      case 'inviteToken':
        navigation.dispatch(pushIfNotCurrent('Invite', { token: link.value }));
        break;
      case 'sharedText':
        navigation.dispatch(pushIfNotCurrent('AddItem', { sharedText: link.value }));
        break;
      case 'listId':
        navigation.dispatch(pushIfNotCurrent('ListDetail', { listId: link.value }));
        dispatch(linkHandled(link.value));
        break;
    }
  }, [dispatch, link, navigation, sheet]);

  return null;
}
