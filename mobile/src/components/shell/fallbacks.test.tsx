import { getTrade, listTrades } from '@risk-guardian/core/wire';
import { act, screen } from '@testing-library/react-native';

import { queryClient } from '@/api/cache';
import { confirm, DOUBLE_TAP_MS } from '@/components/ui';
import { fakeServer } from '@/testing/fake-server';
import { fakeSocket } from '@/testing/fake-socket';
import { aPage, aTrade } from '@/testing/journal-fixtures';
import { renderApp, settle, tap } from '@/testing/render-app';

test('an unknown address leads to the Dashboard', async () => {
  const app = await renderApp('/no-such-screen');
  expect(app.getPathname()).toBe('/');
});

test('signed out, it leads to Welcome, and so does Back from a screen opened by a link', async () => {
  const unknown = await renderApp('/no-such-screen', { signedIn: false });
  expect(unknown.getPathname()).toBe('/welcome');
  unknown.unmount();

  const linked = await renderApp('/sign-in', { signedIn: false });
  await tap('Back');
  expect(linked.getPathname()).toBe('/welcome');
});

describe('an answer that a screen cannot draw', () => {
  async function spoil(url) {
    jest.spyOn(console, 'error').mockImplementation(() => undefined);
    fakeServer.on(getTrade, () => ({ trade: aTrade('a') }));
    fakeServer.on(listTrades, () => aPage([aTrade('a')]));
    const app = await renderApp(url);
    act(() => {
      queryClient.setQueriesData({ queryKey: [getTrade.path] }, { trade: {} });
      queryClient.setQueriesData({ queryKey: [listTrades.path] }, { pages: [{}], pageParams: [null] });
    });
    await settle();
    expect(screen.getByText('The app hit a fault')).toBeOnTheScreen();
    return app;
  }

  test('leaves the tab bar, and is dropped on Reload', async () => {
    await spoil('/journal');
    expect(screen.getByRole('tab', { name: 'Trade' })).toBeOnTheScreen();
    await tap('Reload');
    expect(screen.getByText('+$91.50')).toBeOnTheScreen();
  });

  test('leaves a way back from a pushed screen', async () => {
    const app = await spoil('/journal/a');
    await tap('Go back');
    expect(app.getPathname()).toBe('/');
  });
});

test('a fault in a question, which lies over every route, does not blank the app', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  await renderApp('/settings');
  act(() => void confirm({ title: {}, message: '', confirmLabel: '' }));
  expect(screen.getByText('The app hit a fault')).toBeOnTheScreen();
  await settle(DOUBLE_TAP_MS);
  await tap('Reload');
  expect(screen.getByRole('tab', { name: 'Trade' })).toBeOnTheScreen();
});

test('offline, the strip says what was last known and when, and promises nothing', async () => {
  await renderApp('/settings');
  act(() => fakeSocket().disconnect());
  expect(screen.getByTestId('stale-banner')).toHaveTextContent(
    /When last seen, Wed 4 Mar, 11:00: Protected\.$/,
  );
});
