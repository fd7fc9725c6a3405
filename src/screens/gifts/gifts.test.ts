import { Linking } from 'react-native';
import { screen } from '@testing-library/react-native';
import { api, renderApp, restartApp, server, setOnline } from '../../../test/app/harness';
import {
  enterText,
  expectText,
  expectTextToDisappear,
  findButton,
  pressButtons,
  pressControl,
  renderList,
  waitUntilStored,
} from '../../../test/app/steps';
import { arrangeGuest, arrangeSharedList } from '../../../test/support/scenarios';

const ERROR_TEXT = 'Something went wrong. Try again.';
const SHOP_URL = 'https://shop.example/teapot';

/** Mira has reserved two of three teapots at 42.50 EUR each. */
async function arrangeReservation() {
  const scenario = await arrangeSharedList(api, {
    item: { priceAmount: '42.50', currency: 'EUR', quantity: 3, sourceUrl: SHOP_URL },
  });
  await scenario.guest.reserveItem(scenario.item, 2);
  return scenario;
}

describe('My gifts', () => {
  async function openMyGifts() {
    await renderApp((await arrangeReservation()).guest);
    await pressButtons('My gifts');
  }

  it('shows a total for each currency and counts the gifts without a price', async () => {
    const { host, guest, list } = await arrangeReservation();
    await guest.reserveItem(await host.addItem(list, { priceAmount: '0.10', currency: 'EUR' }));
    await guest.reserveItem(await host.addItem(list, { priceAmount: '20.00', currency: 'GBP' }));
    await guest.reserveItem(await host.addItem(list));
    await renderApp(guest);

    await pressButtons('My gifts');

    await expectText('€85.10 £20.00');
    await expectText('0 of 4 bought · 1 without a price');
  });

  it('opens the shop', async () => {
    jest.mocked(Linking.openURL).mockResolvedValue(undefined);
    await openMyGifts();

    await pressButtons('Open in shop: Teapot');

    expect(Linking.openURL).toHaveBeenCalledWith(SHOP_URL);
  });

  it('ticks a gift as bought', async () => {
    await openMyGifts();

    await pressControl('checkbox', 'Bought: Teapot');

    await expectText('1 of 1 bought');
  });

  it('leaves a gift unticked when the request fails', async () => {
    await openMyGifts();
    server.failRequests('updateReservation');

    await pressControl('checkbox', 'Bought: Teapot');

    await expectText(ERROR_TEXT);
    expect(screen.getByRole('checkbox')).not.toBeChecked();
  });

  it('is readable offline without having been opened before', async () => {
    await renderList((await arrangeSharedList(api)).guest);
    await pressButtons('Reserve: Teapot');
    await waitUntilStored('isBought');
    await setOnline(false);

    await restartApp();
    await pressButtons('My gifts');

    expect(await screen.findByRole('checkbox', { name: 'Bought: Teapot' })).toBeDisabled();
  });

  it('says when nothing is reserved', async () => {
    await renderApp((await arrangeSharedList(api)).guest);

    await pressButtons('My gifts');

    await expectText('No gifts reserved yet');
  });

  it('reports a failed load', async () => {
    server.failRequests('getMyReservations');

    await openMyGifts();

    await expectText('That didn’t load');
  });
});

describe('a notice', () => {
  const ARCHIVED_TEXT = '“Teapot”, which you reserved, is no longer needed.';

  async function arrangeNotice() {
    const { host, guest, item } = await arrangeReservation();
    await host.updateItem(item, { isArchived: true });
    await renderApp(guest);
    await screen.findByText(ARCHIVED_TEXT);
  }

  it('appears at home when a reserved item is renamed', async () => {
    const { host, guest, item } = await arrangeReservation();
    await renderApp(guest);
    await screen.findByText('Birthday 40');

    await host.updateItem(item, { title: 'Kettle' });

    await expectText('“Teapot”, which you reserved, is now called “Kettle”.');
  });

  it('also appears in My gifts', async () => {
    await arrangeNotice();

    await pressButtons('My gifts');

    await screen.findByText('0 of 1 bought');
    expect(screen.getByText(ARCHIVED_TEXT)).toBeOnTheScreen();
  });

  it('goes once it is dismissed', async () => {
    await arrangeNotice();

    await pressButtons('Dismiss');

    await expectTextToDisappear(ARCHIVED_TEXT);
    expect(server.state.notices).toEqual([]);
  });

  it('stays when dismissing fails', async () => {
    await arrangeNotice();
    server.failRequests('dismissNotice');

    await pressButtons('Dismiss');

    await expectText(ERROR_TEXT);
    expect(screen.getByText(ARCHIVED_TEXT)).toBeOnTheScreen();
  });

  it('cannot be dismissed offline', async () => {
    await arrangeNotice();

    await setOnline(false);

    expect(await findButton('Dismiss')).toBeDisabled();
  });
});

describe('the reveal', () => {
  it('shows names only after "Reveal now" is confirmed', async () => {
    await renderList((await arrangeReservation()).host);
    await pressButtons('Reveal now');
    expect(screen.queryByText(/Mira|Reserved|left$/)).toBeNull();

    await pressButtons('Reveal');

    await expectText('Reserved · Mira');
  });

  it('marks the items that nobody has reserved', async () => {
    const { host, list } = await arrangeSharedList(api);
    await host.revealList(list);

    await renderList(host);

    await expectText('Not reserved');
  });

  it('shows a deleted account as "a guest"', async () => {
    const { host, guest, list } = await arrangeReservation();
    await guest.send('DELETE', '/me');
    await host.revealList(list);

    await renderList(host);

    await expectText('Reserved · a guest');
  });
});

describe('who reserved what', () => {
  async function openGivers({ host, list }: Awaited<ReturnType<typeof arrangeSharedList>>) {
    await host.revealList(list);
    await renderList(host);
    await pressButtons(/^See who reserved what/);
  }

  it('groups by guest, and keeps guests with the same name apart', async () => {
    const scenario = await arrangeReservation();
    const { host, guest, list, item } = scenario;
    await guest.reserveItem(await host.addItem(list, { title: 'Camera' }));
    const namesake = await arrangeGuest(api, list, 'Jonas');
    await namesake.send('PATCH', '/me', { displayName: 'Mira' });
    await namesake.reserveItem(item);

    await openGivers(scenario);

    expect(await screen.findAllByRole('checkbox', { name: 'Thanked: Mira' })).toHaveLength(2);
    await expectText('4 gifts from 2 guests');
  });

  it('marks an archived gift as "Archived"', async () => {
    const scenario = await arrangeReservation();
    await scenario.host.updateItem(scenario.item, { isArchived: true });

    await openGivers(scenario);

    await expectText('2 × €42.50 · Archived');
  });

  it('ticks a guest as thanked', async () => {
    await openGivers(await arrangeReservation());

    await pressControl('checkbox', 'Thanked: Mira');

    await expectText('1 of 1 thanked');
  });

  it('reports a tick that fails', async () => {
    await openGivers(await arrangeReservation());
    server.failRequests('setThanked');

    await pressControl('checkbox', 'Thanked: Mira');

    await expectText(ERROR_TEXT);
  });

  it('is read-only offline', async () => {
    await openGivers(await arrangeReservation());

    await setOnline(false);

    expect(await screen.findByRole('checkbox', { name: 'Thanked: Mira' })).toBeDisabled();
    expect(await findButton('Start a new list from what’s left')).toBeDisabled();
  });

  it('says when nobody has reserved', async () => {
    await openGivers(await arrangeSharedList(api));

    await expectText(/^Guests can still reserve/);
  });

  it('starts a new list from what is left', async () => {
    await openGivers(await arrangeReservation());
    await pressButtons('Start a new list from what’s left');
    await enterText('Name', 'Birthday 41');

    await pressButtons('Create list');

    await screen.findByRole('heading', { name: 'Birthday 41' });
    await expectText('Teapot');
  });
});
