/** The preview's keys in `localStorage`, which the app's frame and the side panel share. */
export const STORAGE_KEYS = {
  sessionToken: 'preview:sessionToken',
  email: 'preview:email',
  signInCode: 'preview:signInCode',
};
