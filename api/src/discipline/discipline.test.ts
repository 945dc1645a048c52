import { getDiscipline } from '@risk-guardian/core/wire';
import { expect, test } from 'vitest';
import { pastTrade, tradeElsewhere } from '../testing/past-trades';
import { startTestServer } from '../testing/test-server';

test('days, streak and grade follow what the guard saw since the account was connected', async () => {
  const server = await startTestServer();
  const trader = await server.signUp();
  const history = [pastTrade('2027-01-11T12:00Z', 0)];
  const account = await trader.connect({ history, rules: { dailyLossLimit: '500', requireSL: true } });
  const discipline = () => trader.call(getDiscipline, { params: account.params });
  expect(await discipline()).toMatchObject({ days: [], reports: [], streak: 0, certificate: null });

  expect(await account.order()).toMatchObject({ reason: 'stopLoss' });
  await account.setRules({ requireSL: false });

  await server.moveTo('2027-01-13T10:00Z');
  await account.act('open', { symbol: 'EURUSD', side: 'buy', volume: '1' });
  await account.quote('1.094');

  await server.moveTo('2027-01-14T10:00Z');
  expect(await account.order({ volume: '0.001' })).toMatchObject({ reason: 'invalid' });
  await tradeElsewhere(account);

  await server.moveTo('2027-01-18T10:00Z');
  await account.act('open', { symbol: 'EURUSD', side: 'buy', volume: '0.1' });
  await server.moveTo('2027-01-20T10:00Z');

  expect(await discipline()).toMatchObject({
    today: '2027-01-20',
    streak: 2,
    days: [
      { date: '2027-01-12', clean: false, blocks: 1, trades: 0 },
      { date: '2027-01-13', clean: false, breaches: 1, netPnl: '-600' },
      { date: '2027-01-14', clean: true, trades: 1 },
      { date: '2027-01-18', clean: true, trades: 0 },
    ],
    reports: [
      { weekStart: '2027-01-18', isOngoing: true, score: 100 },
      { weekStart: '2027-01-11', isOngoing: false, score: 65, grade: 'D' },
    ],
    certificate: { streak: 2, cleanDays: 2, tradingDays: 4, grade: 'D' },
  });
});

test('every one of a long run of events at one instant is counted', async () => {
  const trader = await (await startTestServer()).signUp();
  const account = await trader.connect({ rules: { requireSL: true } });
  await Promise.all(Array.from({ length: 205 }, () => account.order()));
  expect((await trader.call(getDiscipline, { params: account.params })).days).toMatchObject([
    { blocks: 205 },
  ]);
});

test('a day that was not watched is broken if history shows a break, and otherwise counts for nothing', async () => {
  const server = await startTestServer();
  const trader = await server.signUp();
  const account = await trader.connect({ rules: { dailyLossLimit: '500' } });
  await tradeElsewhere(account);
  await account.act('link', { up: false });

  await server.moveTo('2027-01-13T10:00Z');
  const position = await account.act('open', { symbol: 'EURUSD', side: 'buy', volume: '1' });
  await account.quote('1.092');
  await account.act('close', position);
  await server.moveTo('2027-01-14T10:00Z');
  await tradeElsewhere(account);
  await server.moveTo('2027-01-15T10:00Z');
  await account.act('link', { up: true });
  await server.advance(60_000);
  await tradeElsewhere(account);

  const discipline = await trader.call(getDiscipline, { params: account.params });
  expect(discipline).toMatchObject({
    days: [
      { date: '2027-01-12', clean: true },
      { date: '2027-01-13', clean: false, netPnl: '-800' },
      { date: '2027-01-15', clean: true },
    ],
    unwatchedDays: ['2027-01-14'],
    streak: 0,
  });
  expect(discipline.reports[0].summary).toBe(
    '2 of 3 trading days clean. 1 breach. Not counted: 1 day of trading that the guard did not watch.',
  );
});

test('a loss past the limit while the subscription had lapsed is no clean day after renewal', async () => {
  const server = await startTestServer();
  const trader = await server.signUp();
  const account = await trader.connect({ rules: { dailyLossLimit: '500' } });
  await trader.ok('DELETE', '/billing/local-subscription');
  await server.moveTo('2027-01-13T10:00Z');
  expect((await account.view()).protectionReasons).toMatchObject([{ code: 'lapsed' }]);
  const position = await account.act('open', { symbol: 'EURUSD', side: 'buy', volume: '1' });
  await account.quote('1.092');
  await account.act('close', position);

  await server.moveTo('2027-01-15T10:00Z');
  await trader.ok('POST', '/billing/purchases', { planId: 'monthly' });
  await server.advance(60_000);
  expect(await trader.call(getDiscipline, { params: account.params })).toMatchObject({
    days: [{ date: '2027-01-13', clean: false, netPnl: '-800' }],
    reports: [{ grade: 'C' }],
  });
});
