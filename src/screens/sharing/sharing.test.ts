import { act, screen } from '@testing-library/react-native';
import { api, device, renderApp } from '../../../test/app/harness';
import { holdNextResponse, loseNextResponse } from '../../../test/app/responses';
import {
  enterText,
  expectText,
  findButton,
  openLink,
  pressButtons,
  pressControl,
  renderList,
  setAppState,
  shareText,
} from '../../../test/app/steps';
import { arrangeSharedList } from '../../../test/support/scenarios';

const INVALID_LINK_TEXT = 'This link is no longer valid.';

describe('the share sheet', () => {
  async function openShareSheet() {
    const scenario = await arrangeSharedList(api);
    await renderList(scenario.host);
    await pressButtons('Share');
    return scenario;
  }

  it('copies the link', async () => {
    const { list } = await openShareSheet();

    await pressButtons('Copy link');

    await expectText('Copied');
    expect(await device.clipboard.readText()).toBe(list.shareUrl);
  });

  it('hands the link to the system share action', async () => {
    const { list } = await openShareSheet();

    await pressButtons('Share');

    expect(device.systemShare.shareText).toHaveBeenCalledWith(
      `Here is the wish list for “Birthday 40”: ${list.shareUrl}`,
    );
  });

  it('saves the QR code at print size', async () => {
    await openShareSheet();
    await pressButtons('Save QR as image');

    await pressControl('radio', /Plain code/);
    await pressButtons('Save image');

    await expectText('Saved to your photos.');
    expect(device.viewCapture.captureView).toHaveBeenCalledWith(expect.anything(), {
      pixelWidth: 1800,
      pixelHeight: 1800,
    });
  });

  it('offers the system settings when saving is denied', async () => {
    device.photoLibrary.saveImage.mockResolvedValue('denied');
    await openShareSheet();

    await pressButtons('Save QR as image', 'Save image', 'Open settings');

    expect(device.permissions.openSettingsCount).toBe(1);
  });

  it('reports a failed save', async () => {
    device.photoLibrary.saveImage.mockRejectedValue(new Error('The disk is full'));
    await openShareSheet();

    await pressButtons('Save QR as image', 'Save image');

    await expectText('The image couldn’t be saved. Try again.');
  });

  it('shows the new link after a confirmed reset', async () => {
    const { host, list } = await openShareSheet();
    await pressButtons('Reset link');
    await screen.findByText(/printed QR codes stop working/);

    await pressButtons('Reset link');

    await screen.findByText(/^This is your new link/);
    const { shareToken } = await host.getList(list);
    expect(shareToken).not.toBe(list.shareToken);
    await expectText(new RegExp(`${shareToken}$`));
  });
});

describe('a share link', () => {
  it('is refused after a reset', async () => {
    const { host, guest, list } = await arrangeSharedList(api);
    await host.resetLink(list);
    await openLink(list.shareUrl);

    await renderApp(guest);

    await expectText(INVALID_LINK_TEXT);
  });

  it('gives a host the host view', async () => {
    const { host, list } = await arrangeSharedList(api);
    await openLink(list.shareUrl);

    await renderApp(host);

    expect(await findButton('Co-hosts')).toBeOnTheScreen();
  });

  it('can be retried after a timeout', async () => {
    const { guest, list } = await arrangeSharedList(api);
    loseNextResponse('GET', /^\/join/);
    await openLink(list.shareUrl);
    await renderApp(guest);

    await pressButtons('Try again');

    await expectText('Teapot');
  });

  it('does not replace a screen that opened while it was loading', async () => {
    const { host, list } = await arrangeSharedList(api);
    const heldResponse = holdNextResponse('GET', /^\/join/);
    await openLink(list.shareUrl);
    await renderApp(host);
    const deliverResponse = await heldResponse;
    await shareText('https://shop.example/products/camera');

    deliverResponse();

    await enterText('Note', 'The blue one');
    expect(await screen.findByDisplayValue('Instant camera')).toBeOnTheScreen();
    expect(screen.queryByText('Discard your changes?')).toBeNull();
  });
});

describe('the scanner', () => {
  async function openScanner() {
    const { list } = await arrangeSharedList(api);
    await renderApp(await api.signIn('Jonas'));
    await pressButtons('Scan a QR code');
    return list.shareUrl ?? '';
  }

  it('opens the list once when the camera reports a code repeatedly', async () => {
    const shareUrl = await openScanner();

    await act(() => {
      device.scanCode(shareUrl);
      device.scanCode(shareUrl);
    });

    await screen.findByText('Teapot');
    await pressButtons('Back');
    await expectText('My lists');
  });

  it('says that another code is not a Wishbow code', async () => {
    await openScanner();

    await act(() => device.scanCode('WIFI:S:Garden;;'));

    await expectText('That isn’t a Wishbow code.');
  });

  it('explains a denied camera and offers the system settings', async () => {
    device.permissions.cameraPermission = 'denied';
    await openScanner();
    await screen.findByText('Camera access is off');

    await pressButtons('Open settings');

    expect(device.permissions.openSettingsCount).toBe(1);
  });

  it('starts once the camera is granted in the system settings', async () => {
    device.permissions.cameraPermission = 'denied';
    await openScanner();
    await screen.findByText('Camera access is off');
    await setAppState('background');

    device.permissions.cameraPermission = 'granted';
    await setAppState('active');

    await expectText(/^Point your camera/);
  });

  it('takes a pasted link on a device without a camera', async () => {
    device.permissions.cameraPermission = 'unavailable';
    await device.clipboard.writeText(await openScanner());
    await screen.findByText('No camera available');

    await pressButtons('Paste a link instead');

    await expectText('Teapot');
  });

  it('says when the clipboard holds no link', async () => {
    await openScanner();

    await pressButtons('Paste a link instead');

    await expectText(/^There is no Wishbow link on your clipboard/);
  });
});
