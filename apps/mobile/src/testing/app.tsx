import { join } from 'node:path';
import { configure, render, screen, userEvent, waitFor } from '@testing-library/react-native';
import { ExpoRoot } from 'expo-router';
import { requireContext } from 'expo-router/internal/testing';
import { Linking } from 'react-native';
import { PASSWORD } from './member';

configure({ asyncUtilTimeout: 20_000 });

const user = userEvent.setup();

/** Starts the app with its real routes. */
export function launch() {
  render(<ExpoRoot context={requireContext(join(__dirname, '../app'))} location="/" />);
  // Replies and socket frames arrive when they will, as on a phone, not inside `act`.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
}

/** The last match is in the sheet, if one is open. */
export const find = async (role, name) =>
  (await screen.findAllByRole(role, { name, disabled: false, busy: false })).at(-1);
export const see = (text) => screen.findAllByText(text);
export const press = async (name, role = 'button') => user.press(await find(role, name));

export async function fill(label, text) {
  const field = await waitFor(() => {
    const input = screen.getAllByLabelText(label).findLast(({ type }) => type === 'TextInput');
    if (!input) throw new Error(`No field is labelled ${label}`);
    return input;
  });
  await user.paste(field, text);
}

export async function signIn({ email }) {
  await press('Sign in');
  await fill('E-mail address', email);
  await fill('Password', PASSWORD);
  await press('Sign in');
}

/** What the system does when a link is tapped while the app is running. */
export async function tapLink(url) {
  const [, listener] = jest.mocked(Linking.addEventListener).mock.lastCall;
  await listener({ url });
}
