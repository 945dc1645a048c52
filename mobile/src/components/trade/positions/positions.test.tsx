import { plainVerdict } from '@risk-guardian/core/orders';
import { closeAll, closePosition, moveStops, previewClose } from '@risk-guardian/core/wire';
import { act, screen, within } from '@testing-library/react-native';

import { fakeServer } from '@/testing/fake-server';
import { fakeSocket } from '@/testing/fake-socket';
import { anAccount, NOW } from '@/testing/fixtures';
import { aPosition } from '@/testing/market-fixtures';
import { settle } from '@/testing/render-app';
import { delayAnswers, openTrade, PLACED, press, type } from '@/testing/trade-screen';

const REJECTED = plainVerdict('error', 'brokerRejected', 'The market is closed.');
const PENDING = { ...aPosition({ id: 'order-1' }), type: 'limit', price: '1.099', placedAt: NOW };
const bodies = (endpoint) => fakeServer.received(endpoint).map(({ body }) => body);
const withRules = (rules) => ({ ...anAccount().rules, ...rules });

test('moving a target leaves the stop out of the request', async () => {
  fakeServer.on(moveStops, () => PLACED);
  await openTrade(anAccount({ positions: [aPosition()] }));
  await press('Move SL/TP');
  type('Take-profit', '1.104');
  await press('Save');
  expect(fakeServer.received(moveStops).map(({ body }) => body)).toEqual([{ tp: '1.104' }]);
});

test('a stop is moved by a distance from the open price, and a change of unit alone changes nothing', async () => {
  fakeServer.on(moveStops, () => PLACED);
  await openTrade(anAccount({ positions: [aPosition()] }));
  await press('Move SL/TP');
  await press('Stop-loss unit: Price');
  await press(/^Money/);
  expect(screen.getByLabelText('Stop-loss')).toHaveDisplayValue('200');
  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  type('Stop-loss', '50');
  await press('Save');
  expect(bodies(moveStops)).toEqual([{ sl: '1.0995' }]);
});

test('a first stop far outside the risk rule passes, and is not called within the rules', async () => {
  const rules = withRules({ riskPerTradePct: '1' });
  await openTrade(anAccount({ rules, positions: [aPosition({ sl: null })] }));
  await press('Move SL/TP');
  type('Stop-loss', '1.08');
  expect(screen.getByText('Passes, with a warning')).toBeOnTheScreen();
  expect(screen.getByText(/risks \$2,000\.00/)).toBeOnTheScreen();
});

test.each([
  ['Close', () => press('Close 1.00 lots'), 'Not closed'],
  ['Move SL/TP', () => (type('Stop-loss', '1.099'), press('Save')), 'Not changed'],
])(
  '%s that fails after its sheet is dismissed is told, and stands on the position',
  async (task, send, title) => {
    fakeServer.on(closePosition, () => REJECTED);
    fakeServer.on(moveStops, () => REJECTED);
    await openTrade(anAccount({ positions: [aPosition()] }));
    await press(task);
    delayAnswers(3000);
    await send();
    await press('Dismiss');
    await settle(3000);
    expect(screen.getAllByText(title)).toHaveLength(2);
    await settle(60_000);
    expect(within(screen.getByLabelText('Buy 1.00 EURUSD')).getByText(title)).toBeOnTheScreen();
    await press('Got it');
    expect(screen.queryByText(title)).toBeNull();
  },
);

test('a slow answer does not shut the sheet that was opened since', async () => {
  fakeServer.on(closePosition, () => PLACED);
  await openTrade(anAccount({ positions: [aPosition()] }));
  await press('Close');
  delayAnswers(3000);
  await press('Close 1.00 lots');
  await press('Dismiss');
  await press('Move SL/TP');
  await settle(3000);
  expect(screen.getByLabelText('Stop-loss')).toBeOnTheScreen();
});

test('a partial close without an answer keeps its id when its sheet is opened again', async () => {
  fakeServer.on(closePosition, () => plainVerdict('error', 'unconfirmed', 'Not known yet.'));
  await openTrade(anAccount({ positions: [aPosition()] }));
  await press('Close');
  type('Volume to close', '0.005');
  expect(screen.getByText(/smallest size/)).toBeOnTheScreen();
  type('Volume to close', '0.4');
  await press('Close 0.40 lots');
  await press('Dismiss');
  await press('Close');
  await press('Ask again');
  const [first, second] = bodies(closePosition);
  expect(second).toEqual({ id: first.id, volume: '0.4' });
});

test('the sheet of a pending order says when the order fills', async () => {
  await openTrade(anAccount({ orders: [PENDING] }));
  await press('Edit');
  const filled = { accountId: 'account-1', positions: [aPosition({ id: PENDING.id })], orders: [] };
  act(() => fakeSocket().deliver('position', filled));
  await settle();
  expect(screen.getByText('This order has filled')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Save' })).toBeNull();
});

test('Close all cancels pending orders unless they are kept, and warns of a blackout first', async () => {
  fakeServer.on(closeAll, () => PLACED);
  fakeServer.on(previewClose, () => ({ warnings: [{ code: 'newsWindow', message: 'Inside a blackout.' }] }));
  const rules = withRules({ newsBlackoutMinutes: 2 });
  await openTrade(anAccount({ rules, positions: [aPosition()], orders: [PENDING] }));
  await press('Close all');
  expect(within(screen.getByLabelText('Close all')).getByText('Inside a blackout.')).toBeOnTheScreen();
  await press('Close 1 position, cancel 1 order');
  await press('Close all');
  await press('Cancel the pending order too', 'checkbox');
  await press('Close 1 position');
  expect(bodies(closeAll)).toEqual([{ cancelOrders: true }, { cancelOrders: false }]);
});

test('an idea’s positions show together, with their loss against the cap and who set each stop', async () => {
  const positions = [
    aPosition({ id: 'a', profit: '-120' }),
    aPosition({ id: 'b', symbol: 'GBPUSD', profit: '-5' }),
    aPosition({ id: 'c', volume: '2', profit: '40' }),
  ];
  const legs = ['a', 'c'].map((positionId) => ({ positionId, commissionPaid: '0' }));
  const ideas = [{ symbol: 'EURUSD', side: 'buy', since: NOW, legs, closedLoss: '80', until: null }];
  const stops = [{ positionId: 'c', setBy: 'guard', graceEndsAt: null, willBeFitted: false }];
  await openTrade(anAccount({ rules: withRules({ maxIdeaLoss: '1000' }), positions, ideas, stops }));
  expect(screen.getByText('$200.00 of $1,000')).toBeOnTheScreen();
  const order = screen.getAllByLabelText(/^Buy [\d.]+ \w+$/).map(({ props }) => props['aria-label']);
  expect(order).toEqual(['Buy 1.00 EURUSD', 'Buy 2.00 EURUSD', 'Buy 1.00 GBPUSD']);
  expect(within(screen.getByLabelText('Buy 2.00 EURUSD')).getByText(/set by the guard/)).toBeOnTheScreen();
});

test('without the link, a frozen result is not shown as the present one', async () => {
  await openTrade(anAccount({ isLive: false, positions: [aPosition({ profit: '-12' })] }));
  await press('Close');
  expect(screen.queryByText(/-\$12\.00|left before auto-protect/)).toBeNull();
  expect(screen.getByRole('button', { name: 'Close 1.00 lots' })).toBeEnabled();
});

test('offline, neither the room nor a flat account is stated as a fact', async () => {
  await openTrade();
  expect(screen.getByText('$450.00 left before auto-protect')).toBeOnTheScreen();
  act(() => fakeSocket().disconnect());
  expect(screen.queryByText(/left before auto-protect|Nothing is open/)).toBeNull();
  expect(screen.getByText('Nothing was open when last seen.')).toBeOnTheScreen();
});

test('equity at the stops has no figure while something lacks a stop', async () => {
  const held = { positions: [aPosition({ sl: null })], orders: [{ ...PENDING, sl: null }] };
  await openTrade(anAccount({ ...held, equityAtStops: '9988' }));
  expect(screen.getByText('No stop-loss on 1 position and 1 pending order.')).toBeOnTheScreen();
  expect(screen.queryByText('$9,988.00')).toBeNull();
});

test('a close that the guard cannot make is told above the positions', async () => {
  const warnings = [{ code: 'stillClosing', message: 'Still closing: buy 1 EURUSD.' }];
  await openTrade(anAccount({ warnings, positions: [aPosition()] }));
  expect(screen.getByText('Still closing: buy 1 EURUSD.')).toBeOnTheScreen();
});
