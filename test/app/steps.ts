// What a user does in the app that `renderApp` has launched.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import { AppState, type AppStateStatus } from 'react-native';
import type { ApiUser } from '../../dev/ApiUser';
import { api, device, renderApp } from './harness';

type Name = string | RegExp;

export function findButton(name: Name) {
  return screen.findByRole('button', { name });
}

/** Presses the topmost enabled control with `name`, so a sheet's comes before the screen's. */
export async function pressControl(role: 'button' | 'checkbox' | 'radio' | 'switch', name: Name) {
  const controls = await screen.findAllByRole(role, { name, disabled: false });
  await userEvent.press(controls[controls.length - 1]!);
}

export async function pressButtons(...names: Name[]) {
  for (const name of names) {
    await pressControl('button', name);
  }
}

/** Replaces the text of a field and leaves the field. */
export async function enterText(label: string, text: string) {
  await userEvent.paste(await screen.findByLabelText(label), text);
}

export async function pickDate(isoDate: string) {
  await pressButtons(/^Date:/);
  await enterText('Date', isoDate);
  await pressButtons('Done');
}

export async function expectText(text: Name) {
  await waitFor(() => expect(screen.getAllByText(text)[0]).toBeOnTheScreen());
}

export async function expectTextToDisappear(text: Name) {
  await waitFor(() => expect(screen.queryAllByText(text).length).toBe(0));
}

export async function signInByEmail(email: string) {
  await enterText('Email', email);
  await pressButtons('Send me a code');
  await screen.findByText('Check your email');
  await enterText('Code', await api.readSignInCode(email));
}

export async function openList(name = 'Birthday 40') {
  await userEvent.press(await screen.findByText(name));
  await screen.findByRole('heading', { name });
}

/** Launches the app as `user` and opens "Birthday 40". */
export async function renderList(user: ApiUser) {
  await renderApp(user);
  await openList();
}

export async function openItem(title = 'Teapot') {
  await userEvent.press(await screen.findByText(title));
  await screen.findByRole('heading', { name: title });
}

export async function openLink(url: string | undefined) {
  await act(() => device.incomingContent.openLink(url ?? ''));
}

export async function shareText(text: string) {
  await act(() => device.incomingContent.shareText(text));
}

export async function setAppState(appState: AppStateStatus) {
  const { calls } = jest.mocked(AppState.addEventListener).mock;
  const listeners = calls.filter(([type]) => type === 'change').map(([, listener]) => listener);
  await act(() => listeners.forEach(listener => listener(appState)));
}

/** Returns all values in the device's unencrypted storage as one string. */
export async function readStorage(): Promise<string> {
  const keys = await AsyncStorage.getAllKeys();
  return (await Promise.all(keys.map(key => AsyncStorage.getItem(key)))).join();
}

/** The app persists its state shortly after it renders. Call this before `restartApp`. */
export async function waitUntilStored(text: string | undefined) {
  await waitFor(async () => expect(await readStorage()).toContain(text));
}

afterEach(() => jest.mocked(AppState.addEventListener).mockClear());
