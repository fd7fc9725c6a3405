import { screen } from '@testing-library/react-native';
import { api, device, renderApp, server } from '../../../test/app/harness';
import { loseNextResponse } from '../../../test/app/responses';
import {
  expectText,
  expectTextToDisappear,
  findButton,
  openLink,
  pressButtons,
  renderList,
} from '../../../test/app/steps';
import { arrangeSharedList } from '../../../test/support/scenarios';

async function arrangeCohost() {
  const scenario = await arrangeSharedList(api);
  const cohost = await api.signIn('Tom');
  await scenario.host.addCohost(scenario.list, cohost);
  return { ...scenario, cohost };
}

async function arrangeInvite() {
  const scenario = await arrangeSharedList(api);
  const invite = await scenario.host.createInvite(scenario.list);
  return { ...scenario, invite };
}

describe('the co-hosts screen', () => {
  it('creates an invite and copies its link', async () => {
    await renderList((await arrangeSharedList(api)).host);

    await pressButtons('Co-hosts', 'Create invite', 'Copy link');

    expect(await device.clipboard.readText()).toBe(server.state.invites[0]?.url);
    await expectText('Works once · 7 days left');
  });

  it('creates one invite when it is retried after a timeout', async () => {
    await renderList((await arrangeSharedList(api)).host);
    loseNextResponse('POST', /invites$/);
    await pressButtons('Co-hosts', 'Create invite');
    await screen.findByText('This is taking too long. Try again.');

    await pressButtons('Create invite');

    await findButton('Copy link');
    expect(server.state.invites).toHaveLength(1);
  });

  it('revokes an invite', async () => {
    await renderList((await arrangeInvite()).host);

    await pressButtons('Co-hosts', /^Invite link/, 'Revoke invite');

    await expectText(/^None right now/);
  });

  it('removes a co-host after a confirmation', async () => {
    await renderList((await arrangeCohost()).host);

    await pressButtons('Co-hosts', 'Remove: Tom', 'Remove');

    await expectTextToDisappear('Tom');
  });

  it('lets a co-host leave', async () => {
    await renderList((await arrangeCohost()).cohost);

    await pressButtons('Co-hosts', 'Leave list', 'Leave');

    await expectText('No lists yet');
  });
});

describe('a co-host', () => {
  it('cannot remove the owner', async () => {
    await renderList((await arrangeCohost()).cohost);

    await pressButtons('Co-hosts');

    await expectText('Lena');
    expect(screen.queryByRole('button', { name: /^Remove/ })).toBeNull();
  });

  it.each(['More options', 'Edit'])('is not offered to delete the list under "%s"', async name => {
    await renderList((await arrangeCohost()).cohost);

    await pressButtons(name);

    await expectText(/^(Leave|Edit) list$/);
    expect(screen.queryByText('Delete list')).toBeNull();
  });
});

describe('an invite', () => {
  it('leads to the host view once it is accepted', async () => {
    await openLink((await arrangeInvite()).invite.url);
    await renderApp(await api.signIn('Tom'));

    await pressButtons('Accept invite');

    expect(await findButton('Add item')).toBeEnabled();
  });

  it('stays unused after "Not now"', async () => {
    await openLink((await arrangeInvite()).invite.url);
    await renderApp(await api.signIn('Tom'));

    await pressButtons('Not now');

    await expectText('No lists yet');
    expect(server.state.invites).toMatchObject([{ isUsed: false }]);
  });

  it('warns a guest about their reservations', async () => {
    const { guest, item, invite } = await arrangeInvite();
    await guest.reserveItem(item);
    await openLink(invite.url);

    await renderApp(guest);

    await expectText('If you accept, your reservation on this list is released.');
  });

  it('tells a host that they need none', async () => {
    const { host, invite } = await arrangeInvite();
    await openLink(invite.url);

    await renderApp(host);

    await expectText(/^You already host this list/);
  });

  it('says that it has expired on day 8', async () => {
    const { guest, invite } = await arrangeInvite();
    await api.setClockOffset(7.5);
    await openLink(invite.url);

    await renderApp(guest);

    await expectText('This invite has expired.');
  });

  it('says that it has been used', async () => {
    const { guest, invite } = await arrangeInvite();
    await (await api.signIn('Tom')).send('POST', `/invites/${invite.token}/accept`);
    await openLink(invite.url);

    await renderApp(guest);

    await expectText('This invite has already been used.');
  });

  it('says that an unknown token is not valid', async () => {
    await openLink('wishbow://i/unknown');

    await renderApp(await api.signIn('Tom'));

    await expectText('This link is no longer valid.');
  });
});
