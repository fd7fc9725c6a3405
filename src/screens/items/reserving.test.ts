import { screen, waitFor } from '@testing-library/react-native';
import { api, server } from '../../../test/app/harness';
import { loseNextResponse } from '../../../test/app/responses';
import {
  enterText,
  expectText,
  expectTextToDisappear,
  findButton,
  openItem,
  openLink,
  pressButtons,
  pressControl,
  renderList,
} from '../../../test/app/steps';
import { arrangeGuest, arrangeSharedList } from '../../../test/support/scenarios';

const RELEASE_BUTTON = /eserved by you – Release/;

describe('reserving', () => {
  it('takes one tap on the list', async () => {
    await renderList((await arrangeSharedList(api)).guest);

    await pressButtons('Reserve: Teapot');

    await expectText('Reserved by you – Release');
  });

  it('says "Just taken by someone else." when another guest was faster', async () => {
    await renderList((await arrangeSharedList(api)).guest);
    server.failRequests('createReservation', 409, 'item_taken');

    await pressButtons('Reserve: Teapot');

    await expectText('Just taken by someone else.');
  });

  it('reserves part of a quantity', async () => {
    await renderList((await arrangeSharedList(api, { item: { quantity: 3 } })).guest);
    await openItem();

    await pressButtons(/^Increase/, 'Reserve');

    await expectText('1 of 3 left');
    await expectText('2 reserved by you – Release');
  });

  it('reserves once when it is retried after a timeout', async () => {
    await renderList((await arrangeSharedList(api, { item: { quantity: 3 } })).guest);
    server.failRequests('getList');
    loseNextResponse('POST', /reservations$/);
    await pressButtons('Reserve: Teapot');
    await screen.findByText('This is taking too long. Try again.');

    await pressButtons('Reserve: Teapot');

    await expectText('1 reserved by you – Release');
    expect(server.state.reservations).toHaveLength(1);
  });

  it('reserves more once a reservation that timed out is shown', async () => {
    await renderList((await arrangeSharedList(api, { item: { quantity: 3 } })).guest);
    await openItem();
    loseNextResponse('POST', /reservations$/);
    await pressButtons('Reserve');

    await pressButtons('Reserve 1 more');

    await expectText('2 reserved by you – Release');
  });
});

describe('releasing', () => {
  async function arrangeReservation() {
    const { guest, item } = await arrangeSharedList(api, { item: { quantity: 3 } });
    await guest.reserveItem(item);
    await guest.reserveItem(item);
    await renderList(guest);
  }

  it('asks first', async () => {
    await arrangeReservation();

    await pressButtons(RELEASE_BUTTON);

    await expectText('Release your reservation?');
    expect(server.state.reservations).toHaveLength(2);
  });

  it("frees all of the guest's quantity", async () => {
    await arrangeReservation();

    await pressButtons(RELEASE_BUTTON, 'Release');

    await expectText('3 of 3 left');
  });

  it('reports a failure that arrives after its sheet has closed', async () => {
    await arrangeReservation();
    const resumeRequests = server.pauseRequests('deleteReservation');
    loseNextResponse('DELETE', /reservations/);
    await pressButtons(RELEASE_BUTTON, 'Release');
    await openLink(`wishbow://l/${server.state.lists[0]?.shareToken}`);
    await expectTextToDisappear('Release your reservation?');
    await waitFor(() => expect(server.getRequestBodies('deleteReservation')).toHaveLength(1));

    resumeRequests();

    await expectText('This is taking too long. Try again.');
  });

  it('can be retried after a timeout', async () => {
    await arrangeReservation();
    loseNextResponse('DELETE', /reservations/);
    await pressButtons(RELEASE_BUTTON, 'Release');
    await screen.findByText('This is taking too long. Try again.');

    await pressButtons('Release');

    await expectText('3 of 3 left');
  });
});

describe('filtering', () => {
  const getTitles = () =>
    screen.getAllByText(/^(Teapot|Camera|Candle)$/).map(text => text.props.children);

  /** Jonas has the teapot, Mira has the camera, and the candle is available. */
  async function arrangeItems() {
    const { host, guest, list, item } = await arrangeSharedList(api);
    await (await arrangeGuest(api, list, 'Jonas')).reserveItem(item);
    await guest.reserveItem(await host.addItem(list, { title: 'Camera' }));
    await host.addItem(list, { title: 'Candle' });
    await renderList(guest);
  }

  it.each([
    ['Available 1', ['Candle']],
    ['Mine 1', ['Camera']],
  ])('shows the items of "%s"', async (filter, expectedTitles) => {
    await arrangeItems();

    await pressControl('radio', filter);

    await waitFor(() => expect(getTitles()).toEqual(expectedTitles));
  });

  it('says when nothing is reserved yet', async () => {
    await renderList((await arrangeSharedList(api)).guest);

    await pressControl('radio', 'Mine 0');

    await expectText('Nothing reserved yet');
  });

  it('says when everything is taken', async () => {
    const { guest, item } = await arrangeSharedList(api);
    await guest.reserveItem(item);
    await renderList(guest);

    await pressControl('radio', 'Available 0');

    await expectText('Everything is taken');
  });
});

describe("a guest's item", () => {
  it('says that the hosts will see it', async () => {
    await renderList((await arrangeSharedList(api)).guest);

    await pressButtons('Add an item');

    await expectText(/^Lena and any co-hosts will see this item/);
  });

  it('is reserved in the same step with "I’m giving this"', async () => {
    await renderList((await arrangeSharedList(api)).guest);
    await pressButtons('Add an item');
    await enterText('Title', 'Boat trip');

    await pressControl('switch', /^I’m giving this/);
    await pressButtons('Save item');

    expect(await findButton('Reserved by you – Release: Boat trip')).toBeOnTheScreen();
  });

  it('is saved once, with the latest text, when it is retried after a timeout', async () => {
    await renderList((await arrangeSharedList(api)).guest);
    await pressButtons('Add an item');
    await enterText('Title', 'Boat');
    await pressControl('switch', /^I’m giving this/);
    loseNextResponse('POST', /items$/);
    await pressButtons('Save item');
    await screen.findByText('This is taking too long. Try again.');

    await enterText('Title', 'Boat trip');
    await pressButtons('Save item');

    await findButton('Reserved by you – Release: Boat trip');
    expect(server.state.items.map(item => item.title)).toEqual(['Teapot', 'Boat trip']);
  });

  it('keeps the stored attempt, and so its image, until the replacement is stored', async () => {
    await renderList((await arrangeSharedList(api)).guest);
    await pressButtons('Add an item');
    await enterText('Title', 'Boat');
    loseNextResponse('POST', /items$/);
    await pressButtons('Save item');
    await screen.findByText('This is taking too long. Try again.');
    await enterText('Title', 'Boat trip');
    server.failRequests('deleteItem');

    await pressButtons('Save item');

    await expectText('Something went wrong. Try again.');
    expect(server.state.items.map(item => item.title)).toEqual(['Teapot', 'Boat', 'Boat trip']);
  });

  it('cannot be deleted once it is reserved', async () => {
    const { guest, list } = await arrangeSharedList(api);
    await guest.addItem(list, { title: 'Boat trip', isReservedByMe: true });
    await renderList(guest);
    await openItem('Boat trip');

    await pressButtons('More options');

    expect(await findButton(/^Delete item/)).toBeDisabled();
  });
});

it('releases the reservations of a guest who leaves the list', async () => {
  const { guest, item } = await arrangeSharedList(api);
  await guest.reserveItem(item);
  await renderList(guest);

  await pressButtons('More options', 'Leave list', 'Leave');

  await expectText('No lists yet');
  expect(server.state.reservations).toEqual([]);
});
