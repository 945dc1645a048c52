import { editRules, listAccounts } from '@risk-guardian/core/wire';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { fakeServer } from '@/testing/fake-server';
import { fakeSocket } from '@/testing/fake-socket';
import { anAccount, NOW } from '@/testing/fixtures';
import { renderApp, settle } from '@/testing/render-app';

import { describeProtection } from './protection';
import { roomUnder } from './room';

const accountId = 'account-1';

test('check 1: without an account it offers to connect one', async () => {
  await renderApp('/', { accounts: [] });
  expect(screen.getByRole('button', { name: 'Connect account' })).toBeTruthy();
  expect(screen.getByText(/^Simulated/)).toBeTruthy();
});

test('what is left today follows the socket, and a lockout counts down on the server’s clock', async () => {
  await renderApp('/');
  expect(screen.getByText('Protected')).toBeTruthy();
  expect(screen.getByTestId('left-today')).toHaveTextContent('$500.00');

  act(() => {
    const figures = anAccount({ equity: '9700', remainingDD: '200', todayPnl: '-300' });
    fakeSocket().deliver('equity', { accountId, figures });
    const lockouts = [{ cause: 'cooldown', since: NOW, until: NOW + 30 * 60_000 }];
    fakeSocket().deliver('lockout', { accountId, lockouts });
  });
  await settle();
  expect(screen.getByTestId('left-today')).toHaveTextContent('$200.00');
  expect(screen.getByTestId('today-pnl')).toHaveTextContent('-$300.00');
  expect(screen.getByText(/^(30:0|29:5)\d$/)).toBeTruthy();
});

test('offline it keeps the figures, marks them stale, and refetches on return', async () => {
  await renderApp('/');
  act(() => fakeSocket().disconnect());
  expect(screen.getByTestId('stale-banner')).toBeTruthy();
  expect(screen.queryByText('Protected')).toBeNull();
  expect(screen.getByTestId('left-today')).toHaveTextContent('$500.00');

  fakeServer.on(listAccounts, () => ({ accounts: [anAccount({ remainingDD: '120' })] }));
  act(() => fakeSocket().connect());
  await settle();
  expect(screen.queryByTestId('stale-banner')).toBeNull();
  expect(screen.getByTestId('left-today')).toHaveTextContent('$120.00');
});

test('disarming asks first', async () => {
  fakeServer.on(editRules, ({ body }) => ({ rules: { ...anAccount().rules, ...body } }));
  await renderApp('/');
  for (const answer of ['Stay armed', 'Disarm']) {
    expect(fakeServer.received(editRules)).toEqual([]);
    fireEvent.press(screen.getByRole('switch', { name: 'Guard armed' }));
    await settle();
    fireEvent.press(screen.getByText(answer));
    await settle();
  }
  expect(fakeServer.received(editRules)).toMatchObject([{ body: { armed: false } }]);
});

test('a locked guard cannot be disarmed', async () => {
  const { rules, resetsAt } = anAccount();
  await renderApp('/', { accounts: [anAccount({ rules: { ...rules, lockedUntil: resetsAt } })] });
  expect(screen.getByRole('switch', { name: 'Guard armed' })).toBeDisabled();
  expect(screen.getByText(/^Locked until 01:00/)).toBeTruthy();
});

test.each([
  [{ isLive: false }, 'Not protected'],
  [{ protection: 'unprotected' }, 'Not protected'],
  [{ protection: 'noLimits' }, 'No limits set'],
  [{ protection: 'autoProtectOff' }, 'Auto-protect is off'],
  [{ protection: 'monitorOnly' }, 'Monitor only'],
])('%j is never called protected, and has a remedy', (changes, title) => {
  expect(describeProtection(anAccount(changes), 'live')).toMatchObject({ title, remedy: expect.anything() });
});

test('the last launch’s status is not passed off as current', () => {
  expect(describeProtection(anAccount(), 'awaited')).toMatchObject({ title: 'Checking', tone: 'muted' });
});

test.each([
  ['10200', { left: '500', share: 1, tone: 'success' }],
  ['9750', { left: '250', share: 0.5, tone: 'warning' }],
  ['9549', { left: '49', share: 0.098, tone: 'danger' }],
  ['9400', { left: '0', share: 0, tone: 'danger' }],
])('the daily gauge at an equity of %s', (equity, room) => {
  expect(roomUnder('dailyLoss', anAccount().limits.dailyLoss, equity)).toEqual({ ...room, lineShare: 0.1 });
});
