import { scanCode } from '../../e2e/harness/actions';
import { arrangeSharedList } from '../../support/scenarios';
import { LONG } from '../sampleData';
import type { Scenes } from './types';

export const sharingScenes: Scenes = {
  async 'sharing a list'(app, { lena }) {
    await app.open(lena);
    await app.openCard('Birthday 40');
    await app.press('common.share');
    await app.capture('share');
    await app.pressInSheet('share.reset.action');
    await app.capture('share-reset-confirmation');
    await app.pressInSheet('common.cancel');
    await app.pressInSheet('share.save');
    await app.capture('share-save');
    await app.page.evaluate(() => {
      Object.assign(window.previewDevice.photoLibrary, { saveImage: async () => 'denied' });
    });
    await app.pressInSheet('share.saveConfirm');
    await app.page.getByText(app.t('share.saveDenied')).waitFor();
    await app.capture('share-save-denied');
  },

  async 'sharing a list with a long name'(app, { extremeHost }) {
    await app.open(extremeHost);
    await app.openCard(LONG.listName);
    await app.press('common.share');
    await app.pressInSheet('share.copy');
    await app.capture('share-extreme-copied');
  },

  async 'co-hosts'(app, { api }) {
    const { host, list } = await arrangeSharedList(api);
    await host.addCohost(list, await api.signIn('Tom'));
    await app.open(host);
    await app.openCard(list.name);
    await app.failRequests('**/members');
    await app.press('cohosts.title');
    await app.capture('cohosts-error');
    await app.stallRequests('**/members');
    await app.press('common.retry');
    await app.capture('cohosts-loading');
    await app.page.unrouteAll();
    await app.launch();
    await app.openCard(list.name);
    await app.press('cohosts.title');
    await app.capture('cohosts');
    await app.press('cohosts.createInvite');
    await app.capture('cohosts-invite');
    await app.closeSheet();
    await app.press('cohosts.remove');
    await app.capture('cohosts-remove-confirmation');
  },

  async 'opening an invite'(app, { api }) {
    const { host, guest, list, item } = await arrangeSharedList(api);
    await guest.reserveItem(item);
    const path = `/i/${(await host.createInvite(list)).token}`;
    await app.open(host, path);
    await app.capture('invite-already-host');
    await app.open(guest, path);
    await app.capture('invite');
    await api.setClockOffset(8);
    await app.launch(path);
    await app.capture('invite-expired');
  },

  async 'opening a used invite'(app, { api }) {
    const { host, guest, list } = await arrangeSharedList(api);
    const { token } = await host.createInvite(list);
    await guest.send('POST', `/invites/${token}/accept`);
    await app.open(await api.signIn('Nora'), `/i/${token}`);
    await app.capture('invite-used');
  },

  async 'joining without an answer'(app, { lena }) {
    const path = `/l/${'x'.repeat(21)}`;
    await app.prepare(lena);
    await app.failRequests('**/join/*');
    await app.launch(path);
    await app.capture('join-error');
    await app.stallRequests('**/join/*');
    await app.press('common.retry');
    await app.capture('join-loading');
  },

  async scanning(app, { lena }) {
    await app.open(lena, `/l/${'x'.repeat(21)}`);
    await app.capture('join-invalid-link');
    await app.press('join.scanAnother');
    await scanCode(app.page, 'A foreign code');
    await app.capture('scan-foreign-code');
    await app.press('common.close');
    await app.page.evaluate(() => {
      window.previewDevice.permissions.cameraPermission = 'denied';
    });
    await app.press('scan.title');
    await app.capture('scan-denied');
    await app.press('common.close');
    await app.page.evaluate(() => {
      window.previewDevice.permissions.cameraPermission = 'unavailable';
    });
    await app.press('scan.title');
    await app.capture('scan-unavailable');
  },
};
