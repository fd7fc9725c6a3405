import { APP_SCHEME } from '../config';
import type { PendingLink } from '../features/pendingLinkSlice';

// These functions use patterns because React Native's URL class differs from the standard one.

const APP_SCHEME_PREFIX = `${APP_SCHEME}:/`;
const TOKEN_LINK_PATTERN = /([\w.:-]{1,260}\/?)\/([li])\/([\w-]{1,21})/gi;

export function stripScheme(url: string): string {
  return url.replace(/^https?:\/\/(www\.)?/i, '');
}

export function getHost(url: string): string {
  return stripScheme(url).replace(/[/?#].*$/, '');
}

export function getQueryParameter(url: string, name: string): string | null {
  return new URLSearchParams(/\?([^#]*)/.exec(url)?.[1] ?? '').get(name);
}

/** Finds a share or invite link of the server at `serverUrl` in scanned, pasted or shared text. */
export function findWishbowLink(text: string, serverUrl: string): PendingLink | null {
  const knownPrefixes = [APP_SCHEME_PREFIX, getHost(serverUrl).toLowerCase()];
  for (const [, prefix = '', segment = '', token = ''] of text.matchAll(TOKEN_LINK_PATTERN)) {
    if (knownPrefixes.includes(prefix.toLowerCase().replace(/^www\./, ''))) {
      return { kind: segment.toLowerCase() === 'l' ? 'shareToken' : 'inviteToken', value: token };
    }
  }
  return null;
}

/** Compares links that the server has cleaned, ignoring the scheme, `www.` and a trailing slash. */
export function isSameLink(first: string, second: string): boolean {
  const normalizeLink = (url: string) => stripScheme(url).replace(/\/(?=$|[?#])/, '');
  return normalizeLink(first) === normalizeLink(second);
}
