import { useEffect } from 'react';
import { useDevice } from '../../device/DeviceContext';
import { linkReceived } from '../../features/pendingLinkSlice';
import { useServerUrl } from '../../hooks/useServerUrl';
import { useAppDispatch } from '../../store/hooks';
import { findWishbowLink } from '../../utils/links';

/** Records opened links, shared text and pressed notifications as the pending link. */
export function IncomingContentObserver() {
  const { incomingContent, pushGateway } = useDevice();
  const dispatch = useAppDispatch();
  const serverUrl = useServerUrl();

  useEffect(() => {
    const unsubscribeFunctions = [
      incomingContent.subscribeToLinks(url => {
        const link = findWishbowLink(url, serverUrl);
        if (link) {
          dispatch(linkReceived(link));
        }
      }),
      incomingContent.subscribeToShares(text => {
        dispatch(
          linkReceived(findWishbowLink(text, serverUrl) ?? { kind: 'sharedText', value: text }),
        );
      }),
      pushGateway.subscribeToPresses(listId => {
        dispatch(linkReceived({ kind: 'listId', value: listId }));
      }),
    ];
    return () => unsubscribeFunctions.forEach(unsubscribe => unsubscribe());
  }, [dispatch, incomingContent, pushGateway, serverUrl]);

  return null;
}
