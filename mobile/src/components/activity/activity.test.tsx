import { listEvents } from '@risk-guardian/core/wire';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { fakeServer } from '@/testing/fake-server';
import { fakeSocket } from '@/testing/fake-socket';
import { NOW } from '@/testing/fixtures';
import { renderApp, settle } from '@/testing/render-app';

const blocked = {
  id: '1',
  kind: 'blocked',
  reason: 'stopLoss',
  message: 'Stop-loss required',
  at: NOW,
  detail: {},
};

function autoClose(closedAfterMs, changes = {}) {
  const isOpen = closedAfterMs === null;
  const close = { positionId: '9', symbol: 'EURUSD', side: 'buy', volume: '1', attempts: 2, sentAfterMs: 1 };
  const outcome = isOpen
    ? { price: null, net: null, problem: 'Requote' }
    : { price: '1.09549', net: '-451', problem: null };
  const receipt = {
    line: '9550',
    floor: '9500',
    equity: '9549',
    closes: [{ ...close, ...outcome, closedAfterMs }],
    cancelledOrders: 0,
    flatAfterMs: closedAfterMs,
    balanceBefore: '10000',
    balanceAfter: isOpen ? null : '9549',
    gaveUpAfterMs: null,
    isFittedStop: false,
    ...changes,
  };
  return {
    id: '2',
    kind: 'autoClose',
    reason: 'dailyLoss',
    message: 'Closed 1 position.',
    at: NOW,
    detail: { receipt },
  };
}

test('it reads the next page at the end of the list, and filters on the server', async () => {
  fakeServer.on(listEvents, ({ query }) =>
    query.kind || query.cursor
      ? { events: [blocked], nextCursor: null }
      : { events: [autoClose(80)], nextCursor: '2' },
  );
  await renderApp('/activity');
  await settle();
  expect(screen.getByText('Closed 1 position.')).toBeTruthy();
  expect(screen.getByText('Stop-loss required')).toBeTruthy();

  fireEvent.press(screen.getByText('Blocks'));
  await settle();
  expect(fakeServer.received(listEvents).at(-1).query).toMatchObject({ kind: 'blocked' });
  expect(screen.queryByText('Closed 1 position.')).toBeNull();
});

test('an open receipt fills in as the close lands', async () => {
  let event = autoClose(null);
  fakeServer.on(listEvents, () => ({ events: [event], nextCursor: null }));
  await renderApp('/activity');
  fireEvent.press(screen.getByText('Closed 1 position.'));
  await settle();
  expect(screen.getByText('Requote')).toBeTruthy();

  event = autoClose(1200);
  act(() => fakeSocket().deliver('guardEvent', { accountId: 'account-1', event }));
  await settle();
  expect(screen.getByText('Filled at 1.09549 · sent after 1 ms · closed after 1.2 s · 2 tries')).toBeTruthy();
});

async function openOnly(event) {
  fakeServer.on(listEvents, () => ({ events: [event], nextCursor: null }));
  await renderApp('/activity');
  fireEvent.press(screen.getByText(event.message));
  await settle();
}

test('a close that no level of equity caused shows no line or floor', async () => {
  await openOnly(autoClose(80, { line: null, floor: null }));
  expect(screen.getByText('Balance before')).toBeTruthy();
  expect(screen.queryByText(/Floor|Auto-protect line|tripped/)).toBeNull();
});

test.each([
  [{ flatAfterMs: 900 }, 'All closed after'],
  [{ gaveUpAfterMs: 900 }, 'Left open'],
])('a receipt with %j no longer says that something is being closed', async (changes, words) => {
  await openOnly(autoClose(null, changes));
  expect(screen.getByText(words)).toBeTruthy();
  expect(screen.queryByText(/Still (open|closing)/)).toBeNull();
});

test.each([
  ['risk', 1],
  ['coolOff', 0],
])('an order blocked for %s names the largest size %i times', async (reason, times) => {
  const order = { symbol: 'EURUSD', side: 'buy', type: 'market', volume: '5' };
  await openOnly({ ...blocked, reason, detail: { order, maxAllowedVolume: '4.02' } });
  expect(screen.getByText('5 EURUSD')).toBeTruthy();
  expect(screen.queryAllByText('4.02')).toHaveLength(times);
});

test('a stop that the guard set shows the old one and the new', async () => {
  const stop = { positionId: '9', symbol: 'EURUSD', from: null, to: '1.0955' };
  await openOnly({
    ...blocked,
    kind: 'stopSet',
    reason: 'dailyLoss',
    message: 'Set a stop.',
    detail: { stop },
  });
  expect(screen.getByText('None')).toBeTruthy();
  expect(screen.getByText('1.0955')).toBeTruthy();
});
