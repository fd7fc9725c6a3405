import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { getDateInDays } from '../../dev/dates';
import { api, device, renderApp, restartApp, server } from '../../test/app/harness';
import {
  enterText,
  expectText,
  pickDate,
  pressButtons,
  pressControl,
  readStorage,
  setAppState,
  waitUntilStored,
} from '../../test/app/steps';
import { arrangeSharedList } from '../../test/support/scenarios';

const D14_TEXT = 'Reminder d14 for Birthday 40';

const arrangeDatedList = (dayCount = 30) =>
  arrangeSharedList(api, { list: { eventDate: getDateInDays(dayCount) } });

async function expectScheduledCount(expectedCount: number) {
  await waitFor(() =>
    expect(device.pushGateway.scheduledNotifications).toHaveLength(expectedCount),
  );
}

async function createList(eventDate?: string) {
  await renderApp(await api.signIn('Lena'));
  await pressButtons('Create');
  await enterText('Name', 'Birthday 40');
  if (eventDate) {
    await pickDate(eventDate);
  }
  await pressButtons('Create list');
  await screen.findByRole('heading', { name: 'Birthday 40' });
}

describe('the notification permission', () => {
  it('is not requested at launch', async () => {
    const { host } = await arrangeDatedList();

    await renderApp(host);

    await waitFor(() =>
      expect(server.getRequestBodies('setPushToken')).toEqual([{ pushToken: null }]),
    );
    expect(device.pushGateway.promptCount).toBe(0);
  });

  it('is not requested for a list without a date', async () => {
    await createList();

    expect(device.pushGateway.promptCount).toBe(0);
  });

  it('is requested when a dated list is saved', async () => {
    await createList(getDateInDays(30));

    await expectScheduledCount(3);
    expect(device.pushGateway.promptCount).toBe(1);
  });

  it('is requested when reminders are turned on', async () => {
    const { host } = await arrangeDatedList();
    host.session.user = await host.send('PATCH', '/me', { remindersEnabled: false });
    await renderApp(host);
    await pressButtons('Settings');

    await pressControl('switch', /^Reminders/);

    await expectScheduledCount(3);
    expect(device.pushGateway.promptCount).toBe(1);
  });

  it('is noticed when it was granted in the system settings', async () => {
    device.pushGateway.permission = 'denied';
    await renderApp((await arrangeDatedList()).host);
    await screen.findByText('Birthday 40');
    await setAppState('background');

    device.pushGateway.permission = 'granted';
    await setAppState('active');

    await expectScheduledCount(3);
  });
});

describe('with permission', () => {
  beforeEach(() => {
    device.pushGateway.permission = 'granted';
  });

  it('schedules each reminder under its id and time', async () => {
    const { host } = await arrangeDatedList();
    const reminders = await host.send<{ id: string; sendAt: string }[]>('GET', '/me/reminders');

    await renderApp(host);

    await expectScheduledCount(3);
    expect(device.pushGateway.scheduledNotifications).toMatchObject(
      reminders.map(({ id, sendAt }) => ({ id, timestamp: Date.parse(sendAt) })),
    );
  });

  it('cancels the notifications when the date is removed elsewhere', async () => {
    const { host, list } = await arrangeDatedList();
    await renderApp(host);
    await expectScheduledCount(3);

    await host.send('PATCH', `/lists/${list.id}`, { eventDate: null });

    await expectScheduledCount(0);
  });

  it('cancels the notifications when reminders are turned off', async () => {
    await renderApp((await arrangeDatedList()).host);
    await expectScheduledCount(3);
    await pressButtons('Settings');

    await pressControl('switch', /^Reminders/);

    await expectScheduledCount(0);
  });

  it('schedules again at the next sync after a failure', async () => {
    const warn = jest.spyOn(console, 'warn').mockImplementation();
    device.pushGateway.isFailing = true;
    await renderApp((await arrangeDatedList()).host);
    await waitUntilStored(D14_TEXT);
    await setAppState('background');

    device.pushGateway.isFailing = false;
    await setAppState('active');

    await expectScheduledCount(3);
    warn.mockRestore();
  });

  it('shows a reminder that the server delivers', async () => {
    await renderApp((await arrangeDatedList()).host);
    await waitFor(() => expect(server.state.sockets.size).toBe(1));
    await waitFor(() => expect(server.state.sessions.some(row => row.pushToken)).toBe(true));

    await api.setClockOffset(18);

    await waitFor(() =>
      expect(device.pushGateway.displayedNotifications).toMatchObject([{ body: D14_TEXT }]),
    );
  });

  it('opens the list of the notification that launched the app', async () => {
    const { host, list } = await arrangeDatedList();
    device.pushGateway.pressNotification(list.id);

    await renderApp(host);

    await expectText('Teapot');
  });
});

describe('with denied permission', () => {
  async function arrangeDueReminder() {
    device.pushGateway.permission = 'denied';
    const { host } = await arrangeDatedList();
    await api.setClockOffset(18);
    await renderApp(host);
    return screen.findByText(D14_TEXT);
  }

  it('shows a due reminder as a banner that opens its list', async () => {
    const banner = await arrangeDueReminder();

    await userEvent.press(banner);

    await expectText('Teapot');
  });

  it('keeps a dismissed banner hidden after a restart', async () => {
    await arrangeDueReminder();
    await pressButtons('Dismiss');
    await waitFor(async () => expect(await readStorage()).toMatch(/dismissedReminderIds":"\[\\"/));

    await restartApp();

    await expectText('Birthday 40');
    expect(screen.queryByText(D14_TEXT)).toBeNull();
  });

  it('offers the system settings', async () => {
    await arrangeDueReminder();

    await pressButtons('Settings', 'Open settings');

    expect(device.permissions.openSettingsCount).toBe(1);
  });
});
