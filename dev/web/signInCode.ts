import { useSyncExternalStore } from 'react';
import { STORAGE_KEYS } from './storageKeys';

// The browser dispatches `storage` events only to other documents.
function notifyOwnDocument() {
  window.dispatchEvent(new Event('storage'));
}

async function loadSignInCode(serverUrl: string) {
  const email = localStorage.getItem(STORAGE_KEYS.email) ?? '';
  const response = await fetch(`${serverUrl}/dev/sign-in-code?email=${encodeURIComponent(email)}`);
  if (response.ok) {
    const { code }: { code: string } = await response.json();
    localStorage.setItem(STORAGE_KEYS.signInCode, code);
    notifyOwnDocument();
  }
}

/** Stands in for a mail app: after each code request, reads the code of the last typed address. */
export function observeCodeRequests(serverUrl: string) {
  document.addEventListener('input', ({ target }) => {
    if (target instanceof HTMLInputElement && [target.type, target.inputMode].includes('email')) {
      localStorage.setItem(STORAGE_KEYS.email, target.value);
    }
  });
  new PerformanceObserver(entries => {
    if (entries.getEntriesByName(`${serverUrl}/auth/code`).length > 0) {
      loadSignInCode(serverUrl).catch(console.error);
    }
  }).observe({ type: 'resource' });
}

export function clearSignInCode() {
  localStorage.removeItem(STORAGE_KEYS.signInCode);
  notifyOwnDocument();
}

function subscribeToStorage(listener: () => void) {
  window.addEventListener('storage', listener);
  return () => window.removeEventListener('storage', listener);
}

export function useSignInCode(): string | null {
  return useSyncExternalStore(subscribeToStorage, () =>
    localStorage.getItem(STORAGE_KEYS.signInCode),
  );
}
