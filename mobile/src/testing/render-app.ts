import { getMe, getServer, listAccounts, listNotifications } from '@risk-guardian/core/wire';
import { act, cleanup, fireEvent, screen } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';

import { useReachability } from '@/api/reachability';
import { endSession, useSignInState } from '@/api/sign-in-state';
import { DOUBLE_TAP_MS } from '@/components/ui/tap-shield';

import { fakeServer } from './fake-server';
import { anAccount, aUser, NOW } from './fixtures';

/** Opens the real routes at `url`, signed in unless told. Set a screen's own answers with `fakeServer.on` first. */
export async function renderApp(
  url: string,
  { user = aUser(), accounts = [anAccount()], signedIn = true } = {},
) {
  fakeServer.on(getServer, () => ({ mode: 'sandbox', version: '0.1.0', serverTime: NOW }));
  fakeServer.on(getMe, () => user);
  fakeServer.on(listAccounts, () => ({ accounts }));
  if (signedIn) useSignInState.setState({ token: 'test-token', isNew: false });
  const app = renderRouter('./src/app', { initialUrl: url });
  await settle();
  return app;
}

/** Lets answers arrive and timers run. */
export async function settle(durationMs = 100) {
  for (let step = 0; step < 4; step++) await act(() => jest.advanceTimersByTimeAsync(durationMs / 4));
}

/** Presses a control by its name, and waits until the next tap would not count as its double. */
export async function tap(name: string | RegExp, role = 'button') {
  fireEvent.press(screen.getByRole(role, { name }));
  await settle(0);
  await settle(DOUBLE_TAP_MS);
}

beforeEach(() => {
  jest.useFakeTimers();
  fakeServer.reset();
  fakeServer.on(listNotifications, () => ({ notifications: [], unseenCount: 0, nextCursor: null }));
});

afterEach(async () => {
  cleanup();
  // The cache is saved on a timer, which must fire before the cache is erased for the next test.
  await jest.advanceTimersByTimeAsync(5000);
  endSession();
  useReachability.setState({ requestsFail: false, socketDown: false });
});
