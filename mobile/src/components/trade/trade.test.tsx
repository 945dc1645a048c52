import { judgeOrder, plainVerdict } from '@risk-guardian/core/orders';
import {
  closePosition,
  getOrderContext,
  listCandles,
  listIfThenPlans,
  listSymbols,
  moveStops,
  placeOrder,
  RequestError,
} from '@risk-guardian/core/wire';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';

import { fakeServer } from '@/testing/fake-server';
import { fakeSocket } from '@/testing/fake-socket';
import { anAccount, NOW } from '@/testing/fixtures';
import { aContext, aPosition, aQuote, EURUSD } from '@/testing/market-fixtures';
import { renderApp, settle } from '@/testing/render-app';

const PLACED = plainVerdict('placed', null, 'Placed.');
const press = (name) => fireEvent.press(screen.getByRole('button', { name }));
const type = (label, text) => fireEvent.changeText(screen.getByLabelText(label), text);
const sentIds = () => fakeServer.received(placeOrder).map(({ body }) => body.id);

async function openTrade(account = anAccount()) {
  fakeServer.on(listSymbols, () => ({ symbols: [EURUSD] }));
  fakeServer.on(getOrderContext, () => aContext());
  fakeServer.on(listCandles, () => ({
    candles: [{ at: NOW, open: '1.1', high: '1.1', low: '1.1', close: '1.1' }],
  }));
  fakeServer.on(listIfThenPlans, () => ({
    plans: [{ id: 'plan', trigger: 'drawdown', action: 'Walk round the block', active: true }],
  }));
  await renderApp('/trade', { accounts: [account] });
}

async function openTicket() {
  await openTrade();
  press('Buy 1.10000');
  await settle(500);
}

test('typing and streamed prices are judged on the phone', async () => {
  await openTicket();
  const asked = fakeServer.requests.length;
  type('Stop-loss', '1,098');
  type('Volume', '2,5');
  expect(screen.getByText('Risk 5.00%')).toBeOnTheScreen();
  expect(screen.getByText('Within your rules.')).toBeOnTheScreen();

  act(() => fakeSocket().deliver('quotes', { accountId: 'account-1', quotes: [aQuote('1.1005', NOW + 1)] }));
  await settle(4);
  expect(screen.getByText('Would be refused · Remaining drawdown')).toBeOnTheScreen();
  press('Use 2.00 lots');
  expect(screen.getByLabelText('Volume')).toHaveDisplayValue('2.00');
  expect(fakeServer.requests).toHaveLength(asked);
});

test('an order that would be refused is still sent, and its refusal brings up the plan', async () => {
  fakeServer.on(placeOrder, ({ body }) => judgeOrder(body, aContext()));
  await openTicket();
  type('Stop-loss', '1.098');
  type('Volume', '3');
  press('Buy 3.00 EURUSD');
  await settle(500);
  expect(screen.getByText('Order refused')).toBeOnTheScreen();
  expect(screen.getByText('Walk round the block')).toBeOnTheScreen();

  press('Use 2.50 lots');
  expect(screen.getByRole('button', { name: 'Buy 2.50 EURUSD' })).toBeDisabled();
  await settle(500);
  press('Buy 2.50 EURUSD');
  await settle(500);
  expect(new Set(sentIds()).size).toBe(2);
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
  press('Buy 0.01 EURUSD');
  await settle(10_000);
  const tries = sentIds().length;
  fakeServer.isReachable = true;
  await settle(60_000);
  expect(sentIds()).toHaveLength(tries);
  expect(screen.getByText('No answer yet')).toBeOnTheScreen();

  press('Ask again');
  await settle(500);
  expect(screen.getByText(/^Order placed/)).toBeOnTheScreen();
  expect(sentIds()).toEqual(Array(tries + 1).fill(sentIds()[0]));
});

test('an unconfirmed order is asked about until the broker settles it', async () => {
  const answers = [plainVerdict('error', 'unconfirmed', 'Not known yet.'), PLACED];
  fakeServer.on(placeOrder, () => answers.shift());
  await openTicket();
  press('Buy 0.01 EURUSD');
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
  press('Buy 0.40 EURUSD');
  await settle(500);
  expect(screen.getByText('Too many orders. Wait a minute.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Buy 0.40 EURUSD' })).toBeEnabled();
});

test('offline and locked out, the ticket is disabled and a close is still sent', async () => {
  fakeServer.on(closePosition, () => PLACED);
  const lockouts = [{ cause: 'coolOff', since: NOW, until: NOW + 600_000 }];
  await openTrade(anAccount({ positions: [aPosition()], lockouts, isLive: false }));
  act(() => fakeSocket().disconnect());
  press('Buy 1.10000');
  await settle(500);
  expect(screen.getByRole('button', { name: 'Buy 0.01 EURUSD' })).toBeDisabled();
  press('Dismiss');

  press('Close');
  press('Close 1.00 lots');
  await settle(500);
  expect(fakeServer.received(closePosition).map(({ body }) => body)).toEqual([{}]);
});

test('with the broker’s link down, old prices are not judged', async () => {
  await openTrade(anAccount({ isLive: false }));
  press('Buy 1.10000');
  await settle(500);
  expect(screen.getByText('Guard unavailable')).toBeOnTheScreen();
  expect(screen.queryByText('Within your rules.')).toBeNull();
});

test('moving a target leaves the stop out of the request', async () => {
  fakeServer.on(moveStops, () => PLACED);
  await openTrade(anAccount({ positions: [aPosition()] }));
  press('Move SL/TP');
  type('Take-profit', '1.104');
  press('Save');
  await settle(500);
  expect(fakeServer.received(moveStops).map(({ body }) => body)).toEqual([{ tp: '1.104' }]);
});

test('with the keyboard up, a refusal keeps its name and gives up its explanation', async () => {
  await openTicket();
  type('Stop-loss', '1.098');
  type('Volume', '3');
  act(() => DeviceEventEmitter.emit('keyboardDidShow', { endCoordinates: { height: 260 } }));
  expect(screen.getByText('Would be refused · Remaining drawdown')).toBeOnTheScreen();
  expect(screen.queryByText(/The largest size allowed/)).toBeNull();
  act(() => DeviceEventEmitter.emit('keyboardDidHide', {}));
  expect(screen.getByText(/The largest size allowed/)).toBeOnTheScreen();
});
