import { listNotifications, markNotificationsSeen, registerDevice } from '@risk-guardian/core/wire';
import { act, fireEvent, screen } from '@testing-library/react-native';
import * as Notifications from 'expo-notifications';
import { AppState, Platform } from 'react-native';

import { fakeServer } from '@/testing/fake-server';
import { fakeSocket } from '@/testing/fake-socket';
import { anAccount, NOW } from '@/testing/fixtures';
import { renderApp, settle } from '@/testing/render-app';

const alert = {
  id: '7',
  kind: 'autoClose',
  accountId: 'account-1',
  title: 'Positions closed',
  body: 'Equity reached $9,549.00.',
  at: NOW,
  isUrgent: true,
  isSeen: false,
};

let unseen;

beforeEach(() => {
  unseen = [];
  AppState.currentState = 'active';
  Notifications.scheduleNotificationAsync.mockClear();
  Notifications.getPermissionsAsync.mockResolvedValue({ granted: false });
  fakeServer.on(listNotifications, () => ({
    notifications: unseen,
    unseenCount: unseen.length,
    nextCursor: null,
  }));
  fakeServer.on(markNotificationsSeen, () => ({}));
  fakeServer.on(registerDevice, () => ({}));
});

async function arrive() {
  unseen = [alert];
  act(() => fakeSocket().deliver('notification', { notification: alert }));
  await settle();
}

test('a missed alert shows on opening, and counts as seen only once dismissed', async () => {
  unseen = [alert];
  await renderApp('/');
  expect(screen.getByText('Equity reached $9,549.00.')).toBeTruthy();
  expect(fakeServer.received(markNotificationsSeen)).toEqual([]);

  fireEvent.press(screen.getByText('Got it'));
  await settle();
  expect(screen.queryByText('While you were away')).toBeNull();
  expect(fakeServer.received(markNotificationsSeen)).toMatchObject([{ body: { upToId: '7' } }]);
});

test('with the app open, an alert is a banner and is not shown again as missed', async () => {
  await renderApp('/');
  await arrive();
  expect(screen.getByText('Positions closed')).toBeTruthy();
  expect(screen.queryByText('While you were away')).toBeNull();
  expect(fakeServer.received(markNotificationsSeen)).toHaveLength(1);
});

test('permission is asked for when the guard is armed, not at launch', async () => {
  const armed = anAccount();
  await renderApp('/', { accounts: [{ ...armed, rules: { ...armed.rules, armed: false } }] });
  expect(Notifications.requestPermissionsAsync).not.toHaveBeenCalled();

  act(() => fakeSocket().deliver('account', { accountId: armed.id, account: armed }));
  await settle();
  expect(Notifications.requestPermissionsAsync).toHaveBeenCalledTimes(1);
});

test.each([
  [true, 1],
  [false, 0],
])('in the background with permission %s, it makes %i system notifications', async (granted, count) => {
  Notifications.getPermissionsAsync.mockResolvedValue({ granted });
  await renderApp('/');
  AppState.currentState = 'background';
  await arrive();
  expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledTimes(count);
  expect(screen.getByText('While you were away')).toBeTruthy();
  expect(fakeServer.received(registerDevice).map(({ body }) => body)).toEqual(
    granted ? [{ platform: Platform.OS, token: 'device-token' }] : [],
  );
});
