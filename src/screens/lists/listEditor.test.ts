import { getTimeZone } from 'react-native-localize';
import { screen } from '@testing-library/react-native';
import { getDateInDays } from '../../../dev/dates';
import { api, renderApp, server, setOnline } from '../../../test/app/harness';
import { loseNextResponse } from '../../../test/app/responses';
import {
  enterText,
  expectText,
  expectTextToDisappear,
  openLink,
  pickDate,
  pressButtons,
  renderList,
  waitUntilStored,
} from '../../../test/app/steps';
import { arrangeSharedList } from '../../../test/support/scenarios';

const DISCARD_TITLE = 'Discard your changes?';

async function openNewList() {
  await renderApp(await api.signIn('Lena'));
  await pressButtons('Create');
}

async function openEditor({ isRevealed = false } = {}) {
  const scenario = await arrangeSharedList(api, { list: { eventDate: getDateInDays(30) } });
  if (isRevealed) {
    await scenario.host.revealList(scenario.list);
  }
  await renderList(scenario.host);
  await pressButtons('Edit');
  return scenario;
}

async function expectUpdates(expectedBodies: object[]) {
  await expectTextToDisappear('Edit list');
  expect(server.getRequestBodies('updateList')).toEqual(expectedBodies);
}

describe('a new list', () => {
  it("is saved with trimmed text and the device's time zone, and then opens", async () => {
    await openNewList();
    await enterText('Name', ' Birthday 40 ');
    await pickDate(getDateInDays(30));

    await pressButtons('Create list');

    await expectText('In 30 days');
    expect(server.getRequestBodies('createList')).toMatchObject([
      { name: 'Birthday 40', eventDate: getDateInDays(30), timeZone: getTimeZone() },
    ]);
  });

  it.each([
    ['an empty name', '', 'Give your list a name.'],
    ['a name that is too long', '🎁'.repeat(81), 'Use at most 80 characters. This has 81.'],
  ])('is refused with %s', async (_description, name, expectedText) => {
    await openNewList();
    await enterText('Name', name);

    await pressButtons('Create list');

    await expectText(expectedText);
    expect(server.state.lists).toEqual([]);
  });

  it('keeps its content when the server refuses it', async () => {
    await openNewList();
    await enterText('Name', 'Birthday 40');
    server.failRequests('createList', 409, 'list_limit_reached');

    await pressButtons('Create list');

    await expectText(/^You can own up to 200 lists/);
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Birthday 40');
  });

  it('is created once, with the latest text, when it is retried after a timeout', async () => {
    await openNewList();
    await enterText('Name', 'Birthday');
    loseNextResponse('POST', /^\/lists$/);
    await pressButtons('Create list');
    await screen.findByText('This is taking too long. Try again.');

    await enterText('Name', 'Birthday 40');
    await pressButtons('Create list');

    await screen.findByRole('heading', { name: 'Birthday 40' });
    expect(server.state.lists).toMatchObject([{ name: 'Birthday 40' }]);
  });
});

describe('an edit', () => {
  it('sends only the changed field, also after a co-host has changed another', async () => {
    const { host, list } = await openEditor();
    await host.send('PATCH', `/lists/${list.id}`, { message: 'See you there' });
    await waitUntilStored('See you there');
    await enterText('Mood', 'Garden party');

    await pressButtons('Save changes');

    await expectUpdates([{ message: 'See you there' }, { mood: 'Garden party' }]);
  });

  it('sends nothing without a change', async () => {
    await openEditor();

    await pressButtons('Save changes');

    await expectUpdates([]);
  });

  it('removes the date', async () => {
    await openEditor();

    await pressButtons('Remove date', 'Save changes');

    await expectUpdates([{ eventDate: null }]);
  });

  it('asks before a past date reveals the list', async () => {
    await openEditor();
    await pickDate(getDateInDays(-2));

    await pressButtons('Save changes');

    await expectText('This date has passed');
    expect(server.getRequestBodies('updateList')).toEqual([]);
  });

  it('hides a revealed list again after a confirmation', async () => {
    await openEditor({ isRevealed: true });
    await pickDate(getDateInDays(40));

    await pressButtons('Save changes', 'Save and hide');

    await expectUpdates([{ eventDate: getDateInDays(40), timeZone: getTimeZone() }]);
  });

  it('does not ask when a revealed list keeps its date', async () => {
    await openEditor({ isRevealed: true });
    await enterText('Name', 'Party');

    await pressButtons('Save changes');

    await expectUpdates([{ name: 'Party' }]);
  });
});

describe('leaving the editor', () => {
  it('does not ask without a change', async () => {
    await openEditor();

    await pressButtons('Close');

    await expectText('Teapot');
  });

  it('keeps the text on "Keep editing"', async () => {
    await openEditor();
    await enterText('Name', 'Party');

    await pressButtons('Close', 'Keep editing');

    await expectTextToDisappear(DISCARD_TITLE);
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Party');
  });

  it('drops the text on "Discard", also while offline', async () => {
    await openEditor();
    await enterText('Name', 'Party');
    await setOnline(false);

    await pressButtons('Close', 'Discard');

    await expectUpdates([]);
  });

  it('goes home without a second question after deleting the list', async () => {
    await openEditor();
    await enterText('Name', 'Party');

    await pressButtons('Delete list', 'Delete');

    await expectText('No lists yet');
  });

  it('keeps a changed form open below a link to the same list', async () => {
    const { list } = await openEditor();
    await enterText('Name', 'Party');

    await openLink(list.shareUrl);

    await screen.findByText('Teapot');
    await pressButtons('Back');
    expect(await screen.findByLabelText('Name')).toHaveDisplayValue('Party');
  });
});
