import { getDateInDays } from '../../../dev/dates';
import type { Scenes } from './types';

export const homeScenes: Scenes = {
  async 'home with lists'(app, { lena }) {
    await app.open(lena);
    await app.capture('home');
    await app.goOffline();
    await app.capture('home-offline');
  },

  async 'home with extreme content'(app, { extremeHost, extremeGuest }) {
    await app.open(extremeHost);
    await app.capture('home-extreme');
    await app.open(extremeGuest);
    await app.capture('home-extreme-guest-notices');
  },

  async 'home without lists'(app, { api }) {
    await app.prepare(await api.signIn('Nora'));
    await app.stallRequests('**/lists');
    await app.launch();
    await app.capture('home-loading');
    await app.failRequests('**/lists');
    await app.launch();
    await app.capture('home-error');
    await app.page.unrouteAll();
    await app.press('common.retry');
    await app.capture('home-empty');
  },

  async 'home with a reminder and no notification permission'(app, { api }) {
    const host = await api.signIn('Nora');
    await host.send('PATCH', '/me', { language: app.language });
    await host.createList({ eventDate: getDateInDays(15) });
    await api.setClockOffset(2);
    await app.open(host);
    await app.capture('home-reminder');
    await app.failRequests('**/lists');
    await app.launch();
    await app.capture('home-refresh-error');
  },
};
