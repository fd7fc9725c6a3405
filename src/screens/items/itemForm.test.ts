import { screen, waitFor } from '@testing-library/react-native';
import { api, device, server, setOnline } from '../../../test/app/harness';
import { holdNextResponse, loseNextResponse } from '../../../test/app/responses';
import {
  enterText,
  expectText,
  expectTextToDisappear,
  findButton,
  openItem,
  pressButtons,
  renderList,
} from '../../../test/app/steps';
import { arrangeSharedList } from '../../../test/support/scenarios';
import type { Schemas } from '../../api/types';

const CAMERA_URL = 'https://shop.example/products/camera';
const FAILURE_TEXT = "Couldn't read details.";

async function openNewItem() {
  const scenario = await arrangeSharedList(api);
  await renderList(scenario.host);
  await pressButtons('Add item');
  return scenario;
}

async function openEditor(item: Partial<Schemas['ItemCreation']>) {
  const scenario = await arrangeSharedList(api, { item });
  await renderList(scenario.host);
  await openItem(scenario.item.title);
  await pressButtons('Edit');
}

async function saveItem() {
  await pressButtons('Save item');
  await expectTextToDisappear('Save item');
}

async function expectFieldValue(label: string, expectedValue: string) {
  await waitFor(() => expect(screen.getByLabelText(label)).toHaveDisplayValue(expectedValue));
}

describe('link detection', () => {
  it('fills in the title, image and price from text around a link', async () => {
    await openNewItem();
    await device.clipboard.writeText(`Look at this ${CAMERA_URL} !`);

    await pressButtons('Paste');
    await expectFieldValue('Title', 'Instant camera');
    await saveItem();

    expect(server.state.items.at(-1)).toMatchObject({
      sourceUrl: CAMERA_URL,
      imageUrl: expect.stringContaining('/images/'),
      priceAmount: '89.99',
      currency: 'EUR',
    });
  });

  it('does not overwrite what the user types meanwhile', async () => {
    await openNewItem();
    const resumeRequests = server.pauseRequests('unfurlLink');
    await enterText('Link', CAMERA_URL);
    await enterText('Title', 'The blue one');

    resumeRequests();

    await expectFieldValue('Price', '89.99');
    await expectFieldValue('Title', 'The blue one');
  });

  it('replaces the details of the previous link', async () => {
    await openNewItem();
    await enterText('Link', CAMERA_URL);
    await expectFieldValue('Title', 'Instant camera');

    await enterText('Link', 'https://shop.example/products/headphones');

    await expectFieldValue('Title', 'Wireless headphones');
    await expectFieldValue('Price', '179.00');
  });

  it('ignores a late response for the previous link', async () => {
    await openNewItem();
    const heldResponse = holdNextResponse('POST', /unfurl/);
    await enterText('Link', CAMERA_URL);
    const deliverResponse = await heldResponse;
    await enterText('Link', 'https://shop.example/products/headphones');
    await expectFieldValue('Title', 'Wireless headphones');

    deliverResponse();
    await saveItem();

    expect(server.state.items.at(-1)?.title).toBe('Wireless headphones');
  });

  it('allows manual entry when the page has no details', async () => {
    await openNewItem();
    await enterText('Link', 'shop.example/blocked');
    await screen.findByText(FAILURE_TEXT);

    await enterText('Title', 'Picnic basket');
    await saveItem();

    expect(server.state.items.at(-1)).toMatchObject({
      title: 'Picnic basket',
      sourceUrl: 'https://shop.example/blocked',
    });
  });

  it('can be retried after a timeout', async () => {
    await openNewItem();
    loseNextResponse('POST', /unfurl/);
    await enterText('Link', CAMERA_URL);
    await screen.findByText(FAILURE_TEXT);

    await pressButtons('Try again');

    await expectFieldValue('Title', 'Instant camera');
  });

  it('rejects another scheme with "Not a web link."', async () => {
    await openNewItem();

    await enterText('Link', 'ftp://shop.example/camera');

    await expectText('Not a web link.');
  });

  it('says that a link is already on the list, and still saves it', async () => {
    const { host, list } = await openNewItem();
    await host.addItemFromLink(list, CAMERA_URL);
    await enterText('Link', CAMERA_URL);
    await screen.findByText('Already on this list');
    await expectFieldValue('Title', 'Instant camera');

    await saveItem();

    expect(server.state.items.filter(item => item.sourceUrl === CAMERA_URL)).toHaveLength(2);
  });
});

describe('saving', () => {
  it('shows the error of a price beside its field', async () => {
    await openNewItem();
    await enterText('Title', 'Bicycle');
    await enterText('Price', '1.299');

    await pressButtons('Save item');

    await expectText(/^This could be thousands or decimals/);
  });

  it('takes the currency from a pasted price', async () => {
    await openNewItem();
    await enterText('Title', 'Bicycle');
    await enterText('Price', 'CHF 1’299.–');

    await saveItem();

    expect(server.state.items.at(-1)).toMatchObject({ priceAmount: '1299.00', currency: 'CHF' });
  });

  it('creates one item, with the latest text, when it is retried after a timeout', async () => {
    await openNewItem();
    await enterText('Title', 'Bike');
    loseNextResponse('POST', /items$/);
    await pressButtons('Save item');
    await screen.findByText('This is taking too long. Try again.');

    await enterText('Title', 'Bicycle');
    await saveItem();

    expect(server.state.items.map(item => item.title)).toEqual(['Teapot', 'Bicycle']);
  });

  it.each(['Kühlbox Größe L', 'Drive 2.5" & <case>'])(
    'leaves the title %s and the price unchanged over two edits',
    async title => {
      await openEditor({ title, priceAmount: '1299.00', currency: 'EUR' });

      await enterText('Note', 'Blue');
      await saveItem();
      await pressButtons('Edit');
      await enterText('Note', 'Green');
      await saveItem();

      await expectText(title);
      expect(server.getRequestBodies('updateItem')).toEqual([{ note: 'Blue' }, { note: 'Green' }]);
    },
  );

  it('clears a removed price together with its currency', async () => {
    await openEditor({ priceAmount: '42.50', currency: 'EUR' });
    await enterText('Price', '');

    await saveItem();

    expect(server.getRequestBodies('updateItem')).toEqual([{ priceAmount: null, currency: null }]);
  });

  it('is disabled while offline, and the text stays', async () => {
    await openNewItem();
    await enterText('Title', 'Bicycle');

    await setOnline(false);

    expect(await findButton('Save item')).toBeDisabled();
    await expectFieldValue('Title', 'Bicycle');
  });

  it('asks before a changed form is closed', async () => {
    await openNewItem();
    await enterText('Title', 'Bicycle');

    await pressButtons('Close');

    await expectText('Discard your changes?');
  });
});

describe('a photo', () => {
  it('shows its progress and blocks saving while it uploads', async () => {
    await openNewItem();
    const heldResponse = holdNextResponse('POST', /images/);

    await pressButtons('Add photo', 'Choose from your photos');
    await heldResponse;

    await expectText('Uploading 100%');
    expect(await findButton('Save item')).toBeDisabled();
  });

  it('is saved with the item after a failed upload is retried', async () => {
    await openNewItem();
    await enterText('Title', 'Bicycle');
    loseNextResponse('POST', /images/);
    await pressButtons('Add photo', 'Take a photo', 'Try again');
    await findButton('Change photo');

    await saveItem();

    expect(server.state.items.at(-1)?.imageUrl).toContain('/images/');
  });

  it('offers the system settings when the camera is denied', async () => {
    device.photoPicker.pickPhoto.mockResolvedValue({ status: 'denied' });
    await openNewItem();

    await pressButtons('Add photo', 'Take a photo', 'Open settings');

    expect(device.permissions.openSettingsCount).toBe(1);
  });

  it('is refused without an upload when it exceeds 15 MiB', async () => {
    const photo = { uri: 'file:///photo.jpg', byteCount: 15 * 2 ** 20 + 1, formPart: new Blob([]) };
    device.photoPicker.pickPhoto.mockResolvedValue({ status: 'picked', photo });
    await openNewItem();

    await pressButtons('Add photo', 'Choose from your photos');

    await expectText(/^A photo can have up to 15/);
    expect(server.getRequestBodies('uploadImage')).toEqual([]);
  });
});
