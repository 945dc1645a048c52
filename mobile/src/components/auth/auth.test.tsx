import { RequestError, signIn, signUp, verifyCode } from '@risk-guardian/core/wire';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { savedToken } from '@/storage/secrets';
import { fakeServer } from '@/testing/fake-server';
import { fakeSocket } from '@/testing/fake-socket';
import { aUser } from '@/testing/fixtures';
import { renderApp, settle, tap } from '@/testing/render-app';

async function submit(button, email, password) {
  fireEvent.changeText(screen.getByLabelText('E-mail'), email);
  fireEvent.changeText(screen.getByLabelText('Password'), password);
  await tap(button);
}

async function enter(code) {
  fireEvent.changeText(screen.getByLabelText('Code'), code);
  await settle();
}

beforeEach(() => {
  fakeServer.on(signUp, () => ({ attemptId: 'attempt-1', codeLength: 6 }));
  fakeServer.on(signIn, () => ({ attemptId: 'attempt-1', codeLength: 6 }));
  fakeServer.on(verifyCode, ({ body }) => {
    if (body.code !== '123456' || body.attemptId !== 'attempt-1')
      throw new RequestError('invalid', 'Wrong code.');
    return { token: 'fresh-token' };
  });
});

test('signed out, any member screen leads to Welcome and its risk disclosure', async () => {
  await renderApp('/activity', { signedIn: false });
  expect(screen.getByText('Risk disclosure')).toBeTruthy();
});

test('signing up checks the fields, then the code, keeps the token and opens the Paywall', async () => {
  const app = await renderApp('/sign-up', {
    signedIn: false,
    user: aUser({ entitlementActive: false }),
    accounts: [],
  });
  await submit('Create account', 'trader@example.com', 'short');
  expect(screen.getByText('Password must be at least 10 characters')).toBeTruthy();

  await submit('Create account', ' Trader@Example.com ', 'long enough now');
  expect(fakeServer.received(signUp)).toMatchObject([
    { body: { email: 'trader@example.com', resetTimezone: 'Europe/Berlin' } },
  ]);
  expect(screen.getByText(/printed in the terminal/)).toBeTruthy();

  await enter('000000');
  expect(screen.getByText('Wrong code.')).toBeTruthy();
  await enter('');
  await enter('123456');
  expect(savedToken.read()).toBe('fresh-token');
  expect(app.getPathname()).toBe('/paywall');
});

test('a subscriber without an account is led on to Connect', async () => {
  const app = await renderApp('/sign-in', { signedIn: false, accounts: [] });
  await submit('Continue', 'trader@example.com', 'any');
  await enter('123456');
  expect(app.getPathname()).toBe('/connect');
});

test('a session that the server ends returns to Sign in', async () => {
  const app = await renderApp('/');
  act(() => fakeSocket().refuse('unauthorized'));
  await settle();
  expect(app.getPathname()).toBe('/sign-in');
  expect(savedToken.read()).toBeNull();
});

test.each(['/', '/trade', '/activity', '/connect'])(
  'without a subscription, %s opens the Paywall',
  async (url) => {
    const app = await renderApp(url, { user: aUser({ entitlementActive: false }) });
    expect(app.getPathname()).toBe('/paywall');
  },
);

test('a long code is taken with the spaces that the mail has', async () => {
  fakeServer.on(signIn, () => ({ attemptId: 'attempt-1', codeLength: 12 }));
  await renderApp('/sign-in', { signedIn: false });
  await submit('Continue', 'trader@example.com', 'any');
  await enter('1234 56');
  await enter('1234 5678 9012');
  expect(fakeServer.received(verifyCode)).toMatchObject([{ body: { code: '123456789012' } }]);
});
