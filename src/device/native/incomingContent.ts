import { Linking } from 'react-native';
import ReceiveSharingIntent from 'react-native-receive-sharing-intent';

import { APP_SCHEME } from '../../config';
import type { IncomingContent } from '../types';
import { AUTH_REDIRECT_URI } from './authBrowser';
import { createBufferedEmitter } from './bufferedEmitter';

// The iOS share extension opens the app with this URL, which react-native-receive-sharing-intent handles.
const SHARE_EXTENSION_URL_PREFIX = `${APP_SCHEME}://dataUrl`;

/** Text that starts with "http" arrives as `weblink`, and any other text as `text`. */
interface SharedEntry {
  text: string | null;
  weblink: string | null;
}

function isAppLink(url: string): boolean {
  return !url.startsWith(SHARE_EXTENSION_URL_PREFIX) && !url.startsWith(AUTH_REDIRECT_URI);
}

export function createIncomingContent(): IncomingContent {
  const links = createBufferedEmitter<string>(listenForLinks);
  const shares = createBufferedEmitter<string>(listenForShares);

  function handleUrl(url: string | null | undefined) {
    if (url && isAppLink(url)) {
      links.emit(url);
    }
  }

  function listenForLinks() {
    Linking.addEventListener('url', event => handleUrl(event.url));
    Linking.getInitialURL().then(handleUrl, (error: unknown) =>
      console.warn('Linking.getInitialURL failed', error),
    );
  }

  function handleSharedEntries(entries: SharedEntry[]) {
    for (const entry of entries) {
      const text = entry.text ?? entry.weblink;
      if (text) {
        shares.emit(text);
      }
    }
  }

  // The library cannot remove a handler, and its clearReceivedFiles() stops all later shares.
  function listenForShares() {
    ReceiveSharingIntent.getReceivedFiles(
      handleSharedEntries,
      (error: unknown) => console.warn('ReceiveSharingIntent.getReceivedFiles failed', error),
      APP_SCHEME,
    );
  }

  return { subscribeToLinks: links.subscribe, subscribeToShares: shares.subscribe };
}
