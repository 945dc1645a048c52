import { expect, test } from 'vitest';
import { startTestServer } from '../testing/test-server';

const BUY = { type: 'open', symbol: 'EURUSD', side: 'buy', volume: '1' };

async function simulated() {
  const server = await startTestServer();
  const trader = await server.signUp();
  const account = await trader.connect({ rules: { dailyLossLimit: '500', autoProtectBufferPct: '10' } });
  const simulate = (body) => trader.ok('POST', `${account.path}/simulation`, body);
  return { server, trader, account, simulate };
}

test('a trade made past the guard is closed by it when the price is moved against it', async () => {
  const { server, account, simulate } = await simulated();
  expect(await simulate(BUY)).toMatchObject({ positions: [{ volume: '1', clientId: null }] });
  expect(await simulate({ type: 'movePrice', symbol: 'EURUSD', by: '-0.002' })).toMatchObject({
    equity: '9800',
  });
  await simulate({ type: 'movePrice', symbol: 'EURUSD', by: '-0.0026' });
  await server.advance(1000);
  expect(await account.view()).toMatchObject({
    balance: '9540',
    positions: [],
    lockouts: [{ cause: 'dailyLoss' }],
  });
});

test('with the link cut the broker goes on, and the guard does not see it', async () => {
  const { server, trader, account, simulate } = await simulated();
  await simulate({ type: 'link', up: false });
  await simulate(BUY);
  await server.advance(31_000);
  expect(await trader.ok('GET', `${account.path}/simulation`)).toMatchObject({
    isLinkUp: false,
    positions: [{}],
  });
  expect(await account.view()).toMatchObject({ protection: 'unprotected', positions: [] });
  expect(await simulate({ type: 'link', up: true })).toMatchObject({ isLinkUp: true });
});

test.each([
  ['EURUSD', '-0.6', 'half its price'],
  ['EURUSD', '0.000001', 'steps of 0.00001'],
  ['NONE', '1', 'no symbol NONE'],
])('a move of %s by %s is refused', async (symbol, by, message) => {
  const { simulate } = await simulated();
  await expect(simulate({ type: 'movePrice', symbol, by })).rejects.toThrow(message);
});

test('naming another trader’s login gives no hold on their account', async () => {
  const { server, account } = await simulated();
  const victim = await server.openAtBroker();
  const other = await server.signUp();
  await expect(other.ok('POST', `${account.path}/simulation`, BUY)).rejects.toMatchObject({ status: 404 });
  const { id } = await other.ok('POST', '/accounts', { ...victim, password: 'guess' });
  await expect(other.ok('POST', `/accounts/${id}/simulation`, BUY)).rejects.toMatchObject({ status: 409 });
});
