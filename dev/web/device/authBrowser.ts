import type { AuthBrowser } from '../../../src/device/types';

const POLL_INTERVAL_MS = 200;
const redirectUri = `${location.origin}/auth-callback`;

/** Returns the empty string while `popup` shows another origin, whose location is unreadable. */
function readPopupUrl(popup: Window): string {
  try {
    return popup.location.href;
  } catch {
    return '';
  }
}

export const authBrowser: AuthBrowser = {
  redirectUri,
  async openAuthSession(url) {
    const popup = window.open(url, '_blank', 'popup,width=420,height=640');
    if (!popup) {
      throw new Error('The browser blocked the sign-in popup');
    }
    // No event reports that a cross-origin popup has closed.
    return new Promise(resolve => {
      const timer = setInterval(() => {
        const popupUrl = readPopupUrl(popup);
        const isComplete = popupUrl.startsWith(redirectUri);
        if (isComplete || popup.closed) {
          clearInterval(timer);
          popup.close();
          resolve(isComplete ? popupUrl : null);
        }
      }, POLL_INTERVAL_MS);
    });
  },
};
