import { judgeOrder, plainVerdict } from '@risk-guardian/core/orders';
import { closePosition, placeOrder, RequestError } from '@risk-guardian/core/wire';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';

import { fakeServer } from '@/testing/fake-server';
import { fakeSocket } from '@/testing/fake-socket';
import { anAccount, NOW } from '@/testing/fixtures';
import { aContext, aPosition, aQuote } from '@/testing/market-fixtures';
import { settle } from '@/testing/render-app';
import { openTicket, openTrade, PLACED, press, stream, type } from '@/testing/trade-screen';

const sentIds = () => fakeServer.received(placeOrder).map(({ body }) => body.id);

test('typing and streamed prices are judged on the phone', async () => {
  await openTicket();
  const asked = fakeServer.requests.length;
  type('Stop-loss', '1,098');
  type('Volume', '2,2');
  expect(screen.getByText('Risk 4.40%')).toBeOnTheScreen();
  expect(screen.getByText('Within your rules.')).toBeOnTheScreen();

  await stream('1.1005');
  expect(screen.getByText('Would be refused · Loss limit')).toBeOnTheScreen();
  await press('Use 2.00 lots');
  expect(screen.getByLabelText('Volume')).toHaveDisplayValue('2.00');
  await stream('1.1');
  expect(screen.getByLabelText('Volume')).toHaveDisplayValue('2.50');
  expect(fakeServer.requests).toHaveLength(asked);
});

test('an order that would be refused is still sent, and its refusal brings up the plan', async () => {
  fakeServer.on(placeOrder, ({ body }) => judgeOrder(body, aContext()));
  await openTicket();
  type('Stop-loss', '1.098');
  type('Volume', '3');
  await press('Buy 3.00 EURUSD');
  expect(screen.getByText('Order refused')).toBeOnTheScreen();
  expect(screen.getByText('Walk round the block')).toBeOnTheScreen();

  expect(screen.getByRole('button', { name: 'Buy 2.50 lots instead' })).toBeOnTheScreen();

  await stream('1.1005');
  fakeServer.on(placeOrder, () => ({ ...PLACED, volume: '1.96' }));
  await press('Buy 2.00 lots instead');
  expect(fakeServer.received(placeOrder).map(({ body }) => [body.volume, body.shrinkToFit])).toEqual([
    ['3', undefined],
    ['2', true],
  ]);
  expect(new Set(sentIds()).size).toBe(2);
  expect(screen.getByText('Order placed · Buy 1.96 EURUSD')).toBeOnTheScreen();
});

test.each([
  ['it has no stop', {}, 'Passes, with a warning'],
  ['the guard is disarmed', { rules: { ...anAccount().rules, armed: false } }, /^Disarmed/],
  [
    'the coach would refuse it',
    {
      coolOffTriggers: [{ kind: 'revenge', from: NOW, until: NOW + 600_000, minVolume: '0.01', message: '' }],
    },
    'Would be refused · Coach',
  ],
  [
    'the phase is passed',
    { hasPassed: true, rules: { ...anAccount().rules, phaseTarget: '800' } },
    'Phase passed',
  ],
  ['it could lose the target', { targetBalance: '10000' }, /Your profit target is met/],
])('an order is not called within the rules when %s', async (_, context, shown) => {
  await openTicket(context);
  expect(screen.getByText(shown)).toBeOnTheScreen();
  expect(screen.queryByText('Within your rules.')).toBeNull();
});

test('the ticket shows margin, and names the cap that sets the largest size', async () => {
  const rules = { ...anAccount().rules, maxIdeaLoss: '200' };
  await openTicket({ rules, usedMargin: '1000', quote: { ...aQuote(), marginPerLot: '1100' } });
  type('Stop-loss', '1.098');
  await press('Largest', 'checkbox');
  expect(screen.getByLabelText('Volume')).toHaveDisplayValue('1.00');
  expect(screen.getByText('Largest size set by your cap on one idea’s loss')).toBeOnTheScreen();
  expect(screen.getByText('Margin $1,100.00 of $9,000 free')).toBeOnTheScreen();
});

test('a lockout shows its plan, and its refusal gives way to the ticket when it ends', async () => {
  const lockouts = [{ cause: 'cooldown', since: NOW, until: NOW + 20_000 }];
  fakeServer.on(placeOrder, ({ body }) => judgeOrder(body, aContext({ lockouts })));
  await openTrade(anAccount({ lockouts }));
  await press('Buy 1.10000');
  expect(screen.getByText('Make tea')).toBeOnTheScreen();
  await press('Buy 0.01 EURUSD');
  expect(screen.getByText('Order refused')).toBeOnTheScreen();
  await settle(24_000);
  expect(screen.queryByText('Order refused')).toBeNull();
  expect(screen.getByLabelText('Volume')).toBeOnTheScreen();
});

test('disarmed, nothing speaks of a lockout', async () => {
  const lockouts = [{ cause: 'cooldown', since: NOW, until: NOW + 600_000 }];
  await openTrade(anAccount({ lockouts, rules: { ...anAccount().rules, armed: false } }));
  await press('Buy 1.10000');
  expect(screen.queryByText(/cooldown|Make tea|Ends in/)).toBeNull();
});

test('after an order sized by risk, the next ticket opens without an error', async () => {
  fakeServer.on(placeOrder, () => PLACED);
  await openTicket();
  type('Stop-loss', '1.098');
  type('Or size by risk', '1');
  await press('Buy 0.50 EURUSD');
  await press('Buy 1.10000');
  expect(screen.getByText('Set a stop-loss, and the size follows from your risk.')).toBeOnTheScreen();
  expect(screen.queryByRole('alert')).toBeNull();
  expect(screen.queryByText('Correct the marked field.')).toBeNull();
});

test('a double tap is one order', async () => {
  fakeServer.on(placeOrder, () => PLACED);
  await openTicket();
  const submit = screen.getByRole('button', { name: 'Buy 0.01 EURUSD' });
  act(() => {
    fireEvent.press(submit);
    fireEvent.press(submit);
  });
  await settle(500);
  expect(sentIds()).toHaveLength(1);
  expect(screen.getByText(/^Order placed/)).toBeOnTheScreen();
});

test('an order without an answer keeps its id, and is not sent late without a tap', async () => {
  fakeServer.on(placeOrder, () => PLACED);
  await openTicket();
  fakeServer.isReachable = false;
  await press('Buy 0.01 EURUSD');
  await settle(10_000);
  const tries = sentIds().length;
  fakeServer.isReachable = true;
  await settle(60_000);
  expect(sentIds()).toHaveLength(tries);
  expect(screen.getByText('No answer yet')).toBeOnTheScreen();

  expect(screen.getByText(/too old to be sent now/)).toBeOnTheScreen();
  await press('Ask again');
  const expiries = fakeServer.received(placeOrder).map(({ body }) => body.expiresAt);
  expect(new Set(expiries).size).toBe(1);
  expect(expiries[0] - NOW).toBeLessThan(60_000);
  expect(screen.getByText(/^Order placed/)).toBeOnTheScreen();
  expect(sentIds()).toEqual(Array(tries + 1).fill(sentIds()[0]));
});

test('an unconfirmed order is asked about until the broker settles it', async () => {
  const answers = [plainVerdict('error', 'unconfirmed', 'Not known yet.'), PLACED];
  fakeServer.on(placeOrder, () => answers.shift());
  await openTicket();
  await press('Buy 0.01 EURUSD');
  await settle(3000);
  expect(sentIds()).toEqual([sentIds()[0], sentIds()[0]]);
  expect(screen.getByText(/^Order placed/)).toBeOnTheScreen();
});

test('a request that is turned down keeps what was typed', async () => {
  fakeServer.on(placeOrder, () => {
    throw new RequestError('rateLimited', 'Too many orders. Wait a minute.');
  });
  await openTicket();
  type('Volume', '0.4');
  await press('Buy 0.40 EURUSD');
  expect(screen.getByText('Too many orders. Wait a minute.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Buy 0.40 EURUSD' })).toBeEnabled();
});

test('offline and locked out, the ticket is disabled and a close is still sent', async () => {
  fakeServer.on(closePosition, () => PLACED);
  const lockouts = [{ cause: 'coolOff', since: NOW, until: NOW + 600_000 }];
  await openTrade(anAccount({ positions: [aPosition()], lockouts, isLive: false }));
  act(() => fakeSocket().disconnect());
  await press('Buy 1.10000');
  expect(screen.getByRole('button', { name: 'Buy 0.01 EURUSD' })).toBeDisabled();
  await press('Dismiss');

  await press('Close');
  await press('Close 1.00 lots');
  expect(fakeServer.received(closePosition).map(({ body }) => body)).toEqual([{}]);
});

test('with the broker’s link down, old prices are not judged', async () => {
  await openTrade(anAccount({ isLive: false }));
  await press('Buy 1.10000');
  expect(screen.getByText('Guard unavailable')).toBeOnTheScreen();
  expect(screen.queryByText('Within your rules.')).toBeNull();
});

test('with the keyboard up, a refusal keeps its name and gives up its explanation', async () => {
  await openTicket();
  type('Stop-loss', '1.098');
  type('Volume', '3');
  act(() => DeviceEventEmitter.emit('keyboardDidShow', { endCoordinates: { height: 260 } }));
  expect(screen.getByText('Would be refused · Loss limit')).toBeOnTheScreen();
  expect(screen.queryByText(/The largest size allowed/)).toBeNull();
  act(() => DeviceEventEmitter.emit('keyboardDidHide', {}));
  expect(screen.getByText(/The largest size allowed/)).toBeOnTheScreen();
});
