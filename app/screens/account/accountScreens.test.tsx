import { act, fireEvent, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { createFakeServer, type FakeServer } from '@/dev/fakes/fakeServer';
import { renderApp } from '@/dev/testing/renderApp';
import { createAccount, createSyncDevice, type SyncDevice } from '@/dev/testing/syncDevice';
import { emitAppState, pressControl } from '@/dev/testing/userActions';
import { type Credentials, type ServerSession } from '@/services/account/accountApi';
import { ApiError } from '@/services/api/apiError';

let server: FakeServer;
let device: SyncDevice;
let credentials: Credentials;

const typeText = (label: string, text: string) =>
  act(async () => fireEvent.changeText(screen.getByLabelText(label), text));

async function openSignIn() {
  await renderApp(device);
  await pressControl('More');
  await pressControl(/^Account/);
  await pressControl('Sign in');
}

async function typeCredentials() {
  await typeText('Email', credentials.email);
  await typeText('Password', credentials.password);
}

beforeEach(async () => {
  jest.mocked(AppState.addEventListener).mockClear();
  server = createFakeServer();
  credentials = await createAccount(server);
  device = await createSyncDevice(server);
});

test('shows each error beside its field, and sends nothing', async () => {
  const signIn = jest.spyOn(device.services.accountApi, 'signIn');
  await openSignIn();
  await typeText('Email', 'sam@');
  await pressControl('Sign in');
  expect(screen.getByText('Enter a valid email address')).toBeTruthy();
  expect(screen.getByText('Enter your password')).toBeTruthy();
  expect(signIn).not.toHaveBeenCalled();
});

test('a double tap signs in once', async () => {
  const signIn = jest.spyOn(device.services.accountApi, 'signIn');
  await openSignIn();
  await typeCredentials();
  const button = screen.getByRole('button', { name: 'Sign in' });
  fireEvent.press(button);
  fireEvent.press(button);
  await screen.findByText('Progress backed up');
  expect(signIn).toHaveBeenCalledTimes(1);
});

test('says how long a rate limit lasts, until the next edit', async () => {
  const error = new ApiError('rate_limited', 'Too many requests', 130);
  jest.spyOn(device.services.accountApi, 'signIn').mockRejectedValue(error);
  await openSignIn();
  await typeCredentials();
  await pressControl('Sign in');
  expect(screen.getByText('Too many tries. Try again in 3 minutes.')).toBeTruthy();
  await typeText('Password', 'another');
  expect(screen.queryByText(/^Too many tries/)).toBeNull();
});

test('leaving the form before the reply cancels the sign-in', async () => {
  const session = await device.services.accountApi.signIn(credentials);
  let sendReply: (session: ServerSession) => void;
  const reply = new Promise<ServerSession>((resolve) => (sendReply = resolve));
  jest.spyOn(device.services.accountApi, 'signIn').mockReturnValue(reply);
  await openSignIn();
  await typeCredentials();
  await pressControl('Sign in');
  await pressControl('Back');
  await act(async () => sendReply(session));
  expect(device.services.tokenStore.getToken()).toBeNull();
});

test('keeps the digits of a pasted code', async () => {
  await openSignIn();
  await typeCredentials();
  await pressControl('Forgot password?');
  await pressControl('Send code');
  await typeText('Code', 'Code: 123 456.');
  expect(screen.getByLabelText('Code').props.value).toBe('123456');
});

test('resends a code once the cooldown has passed', async () => {
  await openSignIn();
  await typeCredentials();
  await pressControl('Forgot password?');
  await pressControl('Send code');
  const firstCode = server.getResetCode(credentials.email);
  expect(screen.getByRole('button', { name: /^Resend code in/ })).toBeDisabled();

  device.clock.advance(30_000);
  await screen.findByRole('button', { name: 'Resend code' }, { timeout: 20_000 });
  await pressControl('Resend code');
  expect(server.getResetCode(credentials.email)).not.toBe(firstCode);
});

test('syncs when the app returns to the foreground', async () => {
  await device.signIn(credentials);
  await renderApp(device);
  await act(async () => undefined);
  device.network.requestKinds.length = 0;
  await emitAppState('active');
  expect(device.network.requestKinds).toEqual(['pull']);
});

test('a signed-in reset keeps the learner on Settings while it waits for the server', async () => {
  await openSignIn();
  await typeCredentials();
  await pressControl('Sign in');
  await screen.findByText('Progress backed up');
  await pressControl('Back');
  await pressControl('Settings');
  jest.spyOn(device.services.syncApi, 'pullChanges').mockReturnValue(new Promise(() => undefined));

  await pressControl(/^Reset progress/);
  const [, confirmButton] = screen.getAllByRole('button', { name: 'Reset progress' });
  fireEvent.press(confirmButton);
  await screen.findByText('Resetting…');
  await pressControl('Back');

  expect(screen.getByText('Resetting…')).toBeOnTheScreen();
});
