import { listNotifications, markNotificationsSeen, registerDevice } from '@risk-guardian/core/wire';
import { act, screen } from '@testing-library/react-native';
import * as Notifications from 'expo-notifications';
import { AppState, Platform } from 'react-native';

import { fakeServer } from '@/testing/fake-server';
import { fakeSocket } from '@/testing/fake-socket';
import { anAccount, NOW } from '@/testing/fixtures';
import { renderApp, settle, tap } from '@/testing/render-app';

const anAlert = (id, kind, title = kind) => ({
  id: String(id),
  kind,
  accountId: 'account-1',
  title,
  body: `Alert ${id}, at $9,549.00.`,
  at: NOW,
  isUrgent: true,
  isSeen: false,
});
const alert = anAlert(7, 'autoClose', 'Positions closed');

let unseen;
const seenIds = () => fakeServer.received(markNotificationsSeen).flatMap(({ body }) => body.ids);
const shownIds = () =>
  screen.queryAllByText(/^Alert \d/).map(({ children }) => /\d/.exec(children.join())[0]);

beforeEach(() => {
  unseen = [];
  AppState.currentState = 'active';
  Notifications.scheduleNotificationAsync.mockClear();
  Notifications.requestPermissionsAsync.mockClear();
  Notifications.getPermissionsAsync.mockResolvedValue({ granted: false });
  fakeServer.on(listNotifications, () => ({
    notifications: unseen,
    unseenCount: unseen.length,
    nextCursor: null,
  }));
  fakeServer.on(markNotificationsSeen, ({ body }) => {
    unseen = unseen.filter(({ id }) => !body.ids.includes(id));
    return {};
  });
  fakeServer.on(registerDevice, () => ({}));
});

async function arrive(...alerts) {
  for (const notification of alerts) {
    unseen = [notification, ...unseen];
    act(() => fakeSocket().deliver('notification', { notification }));
    await settle();
  }
}

test('missed alerts show worst first, and only those shown count as seen', async () => {
  const kinds = ['breach', 'autoClose', 'stopSet', 'lockout', 'protectionRestored'];
  unseen = kinds.map((kind, index) => anAlert(index + 1, kind)).reverse();
  await renderApp('/');
  expect(shownIds()).toEqual(['1', '2', '4']);
  expect(screen.getByText('Show 2 more alerts')).toBeTruthy();
  expect(seenIds()).toEqual([]);

  await tap('Got it');
  expect(screen.queryByText('While you were away')).toBeNull();
  expect(seenIds().sort()).toEqual(['1', '2', '4']);
  expect(screen.getByLabelText('2 unseen')).toBeTruthy();
});

test('a burst is shown one at a time, worst first, each seen only after its turn', async () => {
  await renderApp('/');
  await arrive(anAlert(1, 'autoClose'), anAlert(2, 'breach'), anAlert(3, 'protectionRestored'));
  const turns = [];
  for (let turn = 0; turn < 4; turn++) {
    turns.push([shownIds().join(), seenIds().join()]);
    await settle(5200);
  }
  expect(turns).toEqual([
    ['2', ''],
    ['1', '2'],
    ['3', '2,1'],
    ['', '2,1,3'],
  ]);
});

test('an alert that is put away gives its turn to the next, and leaves the screen as it is', async () => {
  await renderApp('/');
  await arrive(anAlert(1, 'autoClose'), anAlert(2, 'breach'));
  await tap('Put this alert away');
  expect([shownIds(), seenIds()]).toEqual([['1'], ['2']]);
  expect(screen.getByTestId('left-today')).toBeOnTheScreen();
});

test('good news that has been undone never has the last word', async () => {
  unseen = [anAlert(3, 'unprotected'), anAlert(2, 'protectionRestored'), anAlert(1, 'unprotected')];
  await renderApp('/');
  expect(shownIds()).toEqual(['3', '1']);
  await tap('Got it');
  expect(unseen).toEqual([]);
});

test('alerts sent while the server cannot store them each get a turn', async () => {
  await renderApp('/');
  act(() => {
    for (const kind of ['autoClose', 'breach'])
      fakeSocket().deliver('notification', { notification: anAlert(0, kind) });
  });
  await settle(5200);
  await settle();
  expect(screen.getByText('autoClose')).toBeTruthy();
  expect(seenIds()).toEqual([]);
});

test('a new phone on an armed account asks for permission', async () => {
  await renderApp('/');
  expect(Notifications.requestPermissionsAsync).toHaveBeenCalledTimes(1);
});

test('with nothing armed, permission is asked for only on arming', async () => {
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
  Notifications.requestPermissionsAsync.mockResolvedValue({ granted });
  await renderApp('/');
  AppState.currentState = 'background';
  await arrive(alert);
  expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledTimes(count);
  expect(screen.getByText('While you were away')).toBeTruthy();
  expect(fakeServer.received(registerDevice).at(-1)?.body).toEqual(
    granted ? { platform: Platform.OS, token: 'device-token' } : undefined,
  );
});
