import { screen, waitFor } from '@testing-library/react-native';
import { api, server, setOnline } from '../../../test/app/harness';
import { loseNextResponse } from '../../../test/app/responses';
import {
  expectText,
  findButton,
  openItem,
  pressButtons,
  pressControl,
  renderList,
} from '../../../test/app/steps';
import { arrangeSharedList } from '../../../test/support/scenarios';

const ERROR_TEXT = 'Something went wrong. Try again.';

async function openItemMenu() {
  await openItem();
  await pressButtons('More options');
}

async function arrangeItemMenu() {
  const scenario = await arrangeSharedList(api);
  await renderList(scenario.host);
  await openItemMenu();
  return scenario;
}

describe('the item menu', () => {
  it('marks a top wish', async () => {
    await arrangeItemMenu();

    await pressButtons('Mark as top wish');

    await expectText('Top wish');
  });

  it('moves an item to the archive', async () => {
    await arrangeItemMenu();

    await pressButtons(/^We already have this/);
    await screen.findByText('Guests can no longer reserve this.');
    await pressButtons('Back');

    expect(await screen.findByRole('radio', { name: 'Archived 1' })).toBeOnTheScreen();
    expect(screen.queryByText('Teapot')).toBeNull();
  });

  it('restores an archived item', async () => {
    const { host, item } = await arrangeSharedList(api);
    await host.updateItem(item, { isArchived: true });
    await renderList(host);
    await pressControl('radio', 'Archived 1');
    await openItemMenu();

    await pressButtons('Put back on the list');

    await expectText('Back on the list');
    expect(server.state.items).toMatchObject([{ isArchived: false }]);
  });

  it('reports a failure', async () => {
    await arrangeItemMenu();
    server.failRequests('updateItem');

    await pressButtons('Mark as top wish');

    await expectText(ERROR_TEXT);
  });

  it('disables every action while offline', async () => {
    await arrangeItemMenu();

    await setOnline(false);

    for (const name of [/^Mark as/, /^We already/, /^Copy to/, /^Delete item/]) {
      expect(await findButton(name)).toBeDisabled();
    }
  });

  it.each([
    ['an unreserved', false],
    ['a reserved', true],
  ])(
    'asks the same before deleting %s item ahead of the reveal',
    async (_description, isReserved) => {
      const { host, guest, item } = await arrangeSharedList(api);
      if (isReserved) {
        await guest.reserveItem(item);
      }
      await renderList(host);
      await openItemMenu();

      await pressButtons('Delete item');

      await expectText(/^If a guest has reserved it/);
    },
  );

  it('returns to the list after deleting', async () => {
    await arrangeItemMenu();

    await pressButtons('Delete item', 'Delete');

    await expectText('No wishes yet');
  });
});

describe('copying', () => {
  it("copies an item of someone else's list to one of the guest's own", async () => {
    const { guest } = await arrangeSharedList(api);
    const ownList = await guest.createList({ name: 'Just for me' });
    await renderList(guest);
    await openItemMenu();

    await pressButtons('Copy to one of my lists', /^Just for me/);

    await expectText('Copied to “Just for me”');
    expect((await guest.getList(ownList)).items).toMatchObject([{ title: 'Teapot' }]);
  });

  it('makes one copy when it is retried after a timeout', async () => {
    const { host } = await arrangeItemMenu();
    const otherList = await host.createList({ name: 'Christmas' });
    loseNextResponse('POST', /copies$/);
    await pressButtons('Copy to one of my lists', /^Christmas/);
    await screen.findByText('This is taking too long. Try again.');

    await pressButtons(/^Christmas/);

    await expectText('Copied to “Christmas”');
    expect((await host.getList(otherList)).items).toHaveLength(1);
  });

  it('says when there is no other list', async () => {
    await arrangeItemMenu();

    await pressButtons('Copy to one of my lists');

    await expectText(/^You have no other list yet/);
  });
});

describe('reordering', () => {
  const getTitles = () =>
    screen
      .getAllByRole('button', { name: /^Move: / })
      .map(button => button.props.accessibilityLabel.replace('Move: ', ''));

  async function arrangeReordering() {
    const { host, list } = await arrangeSharedList(api);
    await host.addItem(list, { title: 'Camera' });
    await host.addItem(list, { title: 'Candle' });
    await renderList(host);
    await pressButtons('More options', 'Reorder wishes');
  }

  it.each([
    ['Candle', 'Move to the top', ['Candle', 'Teapot', 'Camera']],
    ['Teapot', 'Move down', ['Camera', 'Teapot', 'Candle']],
  ])('moves %s with "%s"', async (title, move, expectedTitles) => {
    await arrangeReordering();

    await pressButtons(`Move: ${title}`, move);

    await waitFor(() => expect(server.state.items.map(item => item.title)).toEqual(expectedTitles));
    expect(getTitles()).toEqual(expectedTitles);
  });

  it('undoes a move that fails', async () => {
    await arrangeReordering();
    server.failRequests('moveItem');

    await pressButtons('Move: Candle', 'Move to the top');

    await expectText(ERROR_TEXT);
    await waitFor(() => expect(getTitles()).toEqual(['Teapot', 'Camera', 'Candle']));
  });

  it('is disabled while offline', async () => {
    await arrangeReordering();

    await setOnline(false);

    expect(await findButton('Move: Candle')).toBeDisabled();
  });
});
