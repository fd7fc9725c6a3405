import type { FakeIncomingContent } from '../../device/FakeIncomingContent';

/** Turns `/l/<token>` and `/i/<token>` into an incoming link, and `/?share=<text>` into a share. */
export function emitLaunchContent(incomingContent: FakeIncomingContent, serverUrl: string) {
  const { pathname, searchParams } = new URL(location.href);
  const sharedText = searchParams.get('share');
  if (/^\/[li]\//.test(pathname)) {
    incomingContent.openLink(serverUrl + pathname);
  } else if (sharedText) {
    incomingContent.shareText(sharedText);
  }
  // A reload must not deliver the content again.
  history.replaceState(null, '', '/');
}
