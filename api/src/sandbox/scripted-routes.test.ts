import { DAY_MS } from '@risk-guardian/core/values';
import { createSimulatedAccount } from '@risk-guardian/core/wire';
import { expect, test } from 'vitest';
import { START, startTestServer } from '../testing/test-server';

const BUY = { symbol: 'EURUSD', side: 'buy', volume: '1' };

async function connected(fields) {
  const server = await startTestServer();
  const trader = await server.signUp();
  return { server, trader, account: await trader.connect(fields) };
}

test('an action answers only once the guard has reacted to it', async () => {
  const { server, account } = await connected({ rules: { dailyLossLimit: '500' } });
  await account.act('open', BUY);
  await account.quote('1.0952');
  expect(server.bridge.broker.account(account.login).positions()).toEqual([]);
});

test('quotes stay fresh over a jump of days with a position held', async () => {
  const { server, trader, account } = await connected({ rules: { dailyLossLimit: '500' } });
  await account.order();
  await server.advance(2 * DAY_MS);
  expect(await account.order()).toMatchObject({ result: 'placed' });
  expect((await trader.ok('GET', '/notifications')).notifications).toEqual([]);
});

test('requotes and a lost reply each happen as often as asked', async () => {
  const { account } = await connected();
  const { id } = await account.act('open', { ...BUY, volume: '2' });
  const close = (volume) => account.trader.ok('POST', `${account.path}/positions/${id}/close`, { volume });
  await account.act('rejectCloses', { count: 1 });
  expect(await close('0.5')).toMatchObject({ result: 'error', reason: 'brokerRejected' });
  await account.act('loseNextReply');
  await close('0.5');
  expect(await close('0.5')).toMatchObject({ result: 'placed' });
  expect((await account.atBroker()).positions).toMatchObject([{ volume: '1' }]);
});

test('what a script gets wrong is refused with its cause', async () => {
  const { server, account } = await connected();
  await expect(server.moveTo(START - 1)).rejects.toThrow('moves only forward');
  await expect(account.quote('1', 'NOPE')).rejects.toThrow('no symbol NOPE');
  await expect(account.act('open', { ...BUY, sl: '1.2' })).rejects.toThrow('stop-loss');
  await expect(account.act('close', { id: '1' })).rejects.toMatchObject({ status: 404 });
  await expect(server.ok('GET', '/sandbox/accounts/1')).rejects.toMatchObject({ status: 404 });
  await expect(server.openAtBroker({ login: account.login })).rejects.toMatchObject({ status: 409 });
  await expect(
    server.openAtBroker({ history: [{ amount: '5', at: '2030-01-01T00:00:00Z' }] }),
  ).rejects.toThrow('future');
});

test('one call opens a simulated account, with the history asked for', async () => {
  const server = await startTestServer();
  const trader = await server.signUp();
  const at = START - 90 * DAY_MS;
  const history = [{ ...BUY, side: 'sell', openAt: at, closeAt: at + 1000, profit: '250' }];
  const id = await trader.connectTo(await trader.call(createSimulatedAccount, { body: { history } }));
  await server.settle();
  expect(await trader.ok('GET', `/accounts/${id}`)).toMatchObject({
    balance: '100250',
    rules: { startBalance: '100000' },
  });
  expect((await trader.ok('GET', `/accounts/${id}/trades`)).trades).toMatchObject([
    { closePrice: '1.09750', net: '250' },
  ]);
  await expect(server.call(createSimulatedAccount, { body: {} })).rejects.toMatchObject({ status: 401 });
});

test('a stop is moved from the terminal, credit counts in equity, and only the guard’s requests are counted', async () => {
  const { account } = await connected();
  const { id } = await account.act('open', { ...BUY, tp: '1.2' });
  await account.act('modify', { id, sl: '1.09' });
  await account.act('credit', { amount: '2000' });
  expect(await account.atBroker()).toMatchObject({
    balance: '10000',
    equity: '12000',
    positions: [{ sl: '1.09', tp: '1.2' }],
    requests: 0,
  });
  await account.act('automation', { allowed: false });
  expect(await account.order()).toMatchObject({ reason: 'brokerRejected' });
  await account.act('automation', { allowed: true });
  await account.order();
  expect(await account.atBroker()).toMatchObject({ positions: [{}, {}], requests: 2 });
});
