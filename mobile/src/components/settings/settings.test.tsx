import { pendingOrder } from '@risk-guardian/core/market';
import {
  deleteMe,
  editMe,
  getEntitlement,
  getMe,
  listPlans,
  previewResetZone,
  RequestError,
} from '@risk-guardian/core/wire';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { useSignInState } from '@/api/sign-in-state';
import { anEntitlement, localCatalogue } from '@/lib/billing/testing/fixtures';
import { fakeServer } from '@/testing/fake-server';
import { fakeSocket } from '@/testing/fake-socket';
import { anAccount, aUser } from '@/testing/fixtures';
import { renderApp, tap } from '@/testing/render-app';

beforeEach(() => {
  fakeServer.on(listPlans, () => localCatalogue());
  fakeServer.on(getEntitlement, () => anEntitlement({ isTrial: true }));
});

it('shows the subscription', async () => {
  await renderApp('/settings');
  expect(screen.getByText('Yearly plan')).toBeOnTheScreen();
  expect(screen.getByText('Free trial until 11 Mar 2026')).toBeOnTheScreen();
});

it('offers the phone’s zone, and names an account whose reset did not move', async () => {
  await renderApp('/settings');
  fakeServer.on(previewResetZone, () => ({ accounts: [] }));
  fakeServer.on(editMe, ({ body }) => {
    fakeServer.on(getMe, () => aUser(body));
    return {
      ...aUser(body),
      unmovedAccounts: [{ accountId: 'account-1', label: '100001', reason: 'locked' }],
    };
  });
  await tap(/Time zone/);
  await tap(/This phone’s time zone/);
  expect(screen.getByText('Europe/Berlin')).toBeOnTheScreen();
  expect(
    screen.getByText('100001 keeps its reset while its rules are locked, and follows afterwards.'),
  ).toBeOnTheScreen();
});

it('puts a switch back, and says so, when its change is refused', async () => {
  fakeServer.on(editMe, () => {
    throw new RequestError('unavailable', 'The database is down.');
  });
  await renderApp('/settings');
  await tap('E-mail alerts', 'switch');
  expect(screen.getByText('Not saved')).toBeOnTheScreen();
  expect(screen.getByRole('switch', { name: 'E-mail alerts' })).toBeChecked();
});

it('reads a setting again when its change may have been made', async () => {
  await renderApp('/settings');
  fakeServer.on(editMe, ({ body }) => {
    fakeServer.on(getMe, () => aUser(body));
    throw new RequestError('internal', 'Failed after saving.');
  });
  await tap('E-mail alerts', 'switch');
  expect(screen.getByText('Not confirmed')).toBeOnTheScreen();
  expect(screen.getByRole('switch', { name: 'E-mail alerts' })).not.toBeChecked();
});

it('says how protected each account is, and offline that this is not known', async () => {
  await renderApp('/settings');
  expect(screen.getByText('Protected')).toBeOnTheScreen();
  act(() => fakeSocket().disconnect());
  expect(screen.getByText('Status unknown')).toBeOnTheScreen();
});

it('deletes the user only with the right password', async () => {
  fakeServer.on(deleteMe, ({ body }) => {
    if (body.password !== 'right') throw new RequestError('wrongPassword', 'That is not your password.');
    return {};
  });
  await renderApp('/settings/delete');
  await tap('Delete everything');
  expect(screen.getByText('Password is required')).toBeOnTheScreen();

  fireEvent.changeText(screen.getByLabelText('Password'), 'wrong');
  await tap('Delete everything');
  expect(screen.getByText('That is not your password.')).toBeOnTheScreen();
  expect(useSignInState.getState().token).not.toBeNull();

  fireEvent.changeText(screen.getByLabelText('Password'), 'right');
  await tap('Delete everything');
  expect(useSignInState.getState().token).toBeNull();
});

it('warns of pending orders before the user is deleted', async () => {
  const order = pendingOrder.parse({
    id: '1',
    symbol: 'EURUSD',
    side: 'buy',
    type: 'limit',
    volume: '1',
    price: '1.09',
    sl: null,
    tp: null,
    clientId: null,
    placedAt: '2026-03-04T09:00:00Z',
  });
  await renderApp('/settings/delete', { accounts: [anAccount({ orders: [order] })] });
  expect(screen.getByText(/You have pending orders/)).toBeOnTheScreen();
});
