import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useJoinListMutation } from '../../api/sharingApi';
import { Header } from '../../components/Header';
import { LoadState } from '../../components/LoadState';
import { Screen } from '../../components/Screen';
import { useIsOffline } from '../../hooks/useIsOffline';
import { usePendingLinkCleanup } from '../../hooks/usePendingLinkCleanup';
import { replaceWithList } from '../../navigation/stackActions';
import type { ScreenProps } from '../../navigation/types';
import { ListSkeleton } from '../lists/ListSkeleton';
import { getInvalidLinkCode, InvalidLinkView } from './InvalidLinkView';

/** Joins the list of a share link and then gives way to that list. */
export function JoinScreen({ navigation, route }: ScreenProps<'Join'>) {
  const { shareToken } = route.params;
  const isFocused = useIsFocused();
  const isOffline = useIsOffline();
  const [joinList, { data: list, error }] = useJoinListMutation();
  const invalidLinkCode = getInvalidLinkCode(error);
  usePendingLinkCleanup(shareToken);

  useEffect(() => {
    if (!isOffline) {
      joinList(shareToken);
    }
  }, [isOffline, joinList, shareToken]);

  // Another link may have opened a screen above this one, which must not be replaced.
  useEffect(() => {
    if (list && isFocused) {
      navigation.dispatch(replaceWithList(list.id));
    }
  }, [isFocused, list, navigation]);

  return (
    <Screen header={<Header isModal />}>
      {invalidLinkCode ? (
        <InvalidLinkView code={invalidLinkCode} />
      ) : (
        <LoadState
          resource={{ error, refetch: () => joinList(shareToken) }}
          skeleton={<ListSkeleton />}
        />
      )}
    </Screen>
  );
}
