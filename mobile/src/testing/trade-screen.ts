import { plainVerdict } from '@risk-guardian/core/orders';
import {
  getOrderContext,
  getServer,
  listCandles,
  listIfThenPlans,
  listSymbols,
} from '@risk-guardian/core/wire';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { http } from '@/api/call';

import { fakeServer } from './fake-server';
import { fakeSocket } from './fake-socket';
import { anAccount, NOW } from './fixtures';
import { aContext, aQuote, EURUSD } from './market-fixtures';
import { renderApp, settle, tap as press } from './render-app';

export { press };

export const PLACED = plainVerdict('placed', null, 'Placed.');

export const type = (label, text) => fireEvent.changeText(screen.getByLabelText(label), text);

/** Waits out a pause in typing, after which a price must have been drawn. */
export async function stream(price) {
  act(() => fakeSocket().deliver('quotes', { accountId: 'account-1', quotes: [aQuote(price, NOW + 1)] }));
  await settle(260);
}

export async function openTrade(account = anAccount(), context = {}) {
  fakeServer.on(listSymbols, () => ({ symbols: [EURUSD] }));
  fakeServer.on(getOrderContext, () => aContext(context));
  fakeServer.on(listCandles, () => ({
    candles: [{ at: NOW, open: '1.1', high: '1.1', low: '1.1', close: '1.1' }],
  }));
  fakeServer.on(listIfThenPlans, () => ({
    plans: [
      { id: 'walk', trigger: 'drawdown', action: 'Walk round the block', active: true },
      { id: 'tea', trigger: 'cooldown', action: 'Make tea', active: true },
    ],
  }));
  const openedAt = Date.now();
  await renderApp('/trade', { accounts: [account] });
  fakeServer.on(getServer, () => ({
    mode: 'sandbox',
    version: '0.1.0',
    serverTime: NOW + Date.now() - openedAt,
  }));
}

/** For the rest of the test. */
export function delayAnswers(delayMs) {
  http.interceptors.response.use((answer) => new Promise((resolve) => setTimeout(resolve, delayMs, answer)));
}

afterEach(() => http.interceptors.response.clear());

export async function openTicket(context = {}) {
  await openTrade(anAccount(context.rules && { rules: context.rules }), context);
  await press('Buy 1.10000');
}
