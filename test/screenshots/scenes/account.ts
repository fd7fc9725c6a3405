import type { Scenes } from './types';

export const accountScenes: Scenes = {
  async 'signing in'(app, { api }) {
    const email = api.getEmail('Nora');
    await app.open();
    // The preview shows the code that the e-mail would carry.
    await app.page.addStyleTag({ content: '.sign-in-code-badge { display: none }' });
    await app.capture('sign-in');
    await app.fill('signIn.email', 'nora@');
    await app.press('signIn.sendCode');
    await app.capture('sign-in-invalid-email');
    await app.fill('signIn.email', email);
    await app.press('signIn.sendCode');
    await app.fill('signInCode.label', '123');
    await app.capture('sign-in-code');
    const code = await api.readSignInCode(email);
    await app.fill('signInCode.label', code === '000000' ? '111111' : '000000');
    await app.capture('sign-in-code-incorrect');
    await app.fill('signInCode.label', code);
    await app.capture('sign-in-name');
  },

  async 'signing in with a pending link'(app) {
    await app.open(undefined, `/l/${'x'.repeat(21)}`);
    await app.capture('sign-in-pending-link');
    await app.goOffline();
    await app.capture('sign-in-offline');
  },

  async settings(app, { lena }) {
    await app.open(lena);
    await app.press('settings.title');
    await app.capture('settings');
    await app.press('settings.language');
    await app.capture('settings-language');
    await app.closeSheet();
    await app.press('settings.deletion.action');
    await app.capture('settings-delete-account');
    await app.closeSheet();
    await app.press('settings.signOut.action');
    await app.capture('settings-sign-out');
    await app.closeSheet();
    await app.goOffline();
    await app.capture('settings-offline');
  },

  async 'settings with a failed export'(app, { lena }) {
    await app.open(lena);
    await app.press('settings.title');
    await app.failRequests('**/me/export');
    await app.press('settings.export');
    await app.capture('settings-export-error');
  },

  async 'settings with a long name'(app, { extremeHost }) {
    await app.open(extremeHost);
    await app.press('settings.title');
    await app.capture('settings-extreme');
    await app.openCard(extremeHost.session.user.displayName);
    await app.capture('settings-name');
  },
};
