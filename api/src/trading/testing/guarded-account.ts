import { EURUSD } from '../../testing/scripted-account';
import { START, startTestServer } from '../../testing/test-server';

export const GOLD = {
  ...EURUSD,
  name: 'XAUUSD',
  baseCurrency: 'XAU',
  digits: 2,
  tickSize: '0.01',
  contractSize: '100',
  bid: '2500',
  ask: '2500',
};

export const iso = (at) => new Date(at).toISOString();

/** A closed one-lot EURUSD trade, `hoursAgo` before the test's start. */
export function pastTrade(profit, hoursAgo, fields = {}) {
  const closeAt = START - hoursAgo * 3_600_000;
  return {
    symbol: 'EURUSD',
    side: 'buy',
    volume: '1',
    profit,
    openAt: iso(closeAt - 60_000),
    closeAt: iso(closeAt),
    ...fields,
  };
}

/** A server with one armed 10,000 USD account that can trade EURUSD at 1.1 and gold at 2,500. */
export async function guardedAccount(rules = {}, broker = {}) {
  const server = await startTestServer();
  const trader = await server.signUp();
  const account = await trader.connect({ rules, symbols: [EURUSD, GOLD], ...broker });
  const positionPath = async () => `${account.path}/positions/${(await account.view()).positions[0].id}`;
  return Object.assign(account, {
    server,
    openElsewhere: (fields) => account.act('open', { symbol: 'EURUSD', side: 'buy', volume: '1', ...fields }),
    moveStops: async (stops) => trader.ok('PATCH', await positionPath(), stops),
    close: async (body = {}) => trader.ok('POST', `${await positionPath()}/close`, body),
    logged: async (kind) => (await account.events()).filter((event) => event.kind === kind),
    alerts: async () => (await trader.ok('GET', '/notifications')).notifications.map(({ kind }) => kind),
    heldAtBroker: async () =>
      (await account.atBroker()).positions.map(({ symbol, volume }) => `${volume} ${symbol}`),
    lockoutCauses: async () => (await account.view()).lockouts.map(({ cause }) => cause),
  });
}
