import { DAY_MS, HOUR_MS } from '@risk-guardian/core/values';
import { expect, test } from 'vitest';
import { guardedAccount, pastTrade } from './testing/guarded-account';

const DAILY = { dailyLossLimit: '400', autoProtectBufferPct: '25' };

test('on the line it closes, cancels, locks out, tells, and keeps a receipt', async () => {
  const account = await guardedAccount(DAILY);
  await account.openElsewhere({ symbol: 'XAUUSD' });
  await account.order();
  await account.order({ type: 'stop', price: '1.2' });
  await account.quote('1.09701');
  expect(await account.heldAtBroker()).toHaveLength(2);
  await account.quote('1.097');

  expect(await account.atBroker()).toMatchObject({ balance: '9700', positions: [], orders: [] });
  const [{ detail }, ...others] = await account.logged('autoClose');
  expect(others).toEqual([]);
  expect(detail.receipt).toMatchObject({
    line: '9700',
    floor: '9600',
    equity: '9700',
    cancelledOrders: 1,
    balanceAfter: '9700',
  });
  expect(detail.receipt.closes).toContainEqual(
    expect.objectContaining({ symbol: 'EURUSD', price: '1.097', net: '-300', attempts: 1 }),
  );
  expect((await account.view()).lockouts).toMatchObject([
    { cause: 'dailyLoss', until: '2027-01-13T00:00:00.000Z' },
  ]);
  expect((await account.server.mailTo(account.trader.email)).at(-1).subject).toContain('Auto-protect');
});

test('a close that keeps failing is told of, survives a restart and a reset, and spares the next day’s trades', async () => {
  const account = await guardedAccount(DAILY);
  await account.openElsewhere({ symbol: 'XAUUSD' });
  await account.order();
  await account.act('market', { symbol: 'XAUUSD', open: false });
  await account.quote('1.0969');
  await account.server.advance(6000);
  expect(await account.alerts()).toContain('closeFailing');
  expect((await account.view()).warnings).toContainEqual({
    code: 'stillClosing',
    message: expect.stringContaining('XAUUSD'),
  });

  await account.server.restart();
  await account.server.advance(15 * HOUR_MS);
  await account.order({ volume: '0.1' });
  await account.act('market', { symbol: 'XAUUSD', open: true });
  await account.server.advance(1000);
  expect(await account.heldAtBroker()).toEqual(['0.1 EURUSD']);
  expect(await account.logged('autoClose')).toHaveLength(1);
});

test('a flat account at the line is locked out with no auto-close, once', async () => {
  const account = await guardedAccount({ maxDrawdown: '1000' }, { history: [pastTrade('-960', 30)] });
  expect(await account.lockoutCauses()).toEqual(['drawdown']);
  await account.server.advance(24 * HOUR_MS);
  await account.server.restart();
  expect(await account.lockoutCauses()).toEqual([]);
  expect(await account.logged('autoClose')).toEqual([]);
  await account.openElsewhere();
  expect(await account.heldAtBroker()).toEqual([]);
});

test('in its lockout, new positions are closed only while armed, even with equity back above the line', async () => {
  const account = await guardedAccount(DAILY);
  await account.order();
  await account.quote('1.097');
  await account.setRules({ dailyLossLimit: '2000' });
  await account.openElsewhere();
  expect(await account.heldAtBroker()).toEqual([]);
  await account.setRules({ armed: false });
  await account.openElsewhere();
  expect(await account.heldAtBroker()).toEqual(['1 EURUSD']);
  await expect(account.setRules({ armed: true })).rejects.toMatchObject({ code: 'confirmClose' });
});

test('a floor touched is one breach a day, with auto-protect off too', async () => {
  const account = await guardedAccount({ ...DAILY, autoProtect: false });
  await account.order();
  for (const price of ['1.096', '1.1', '1.095']) await account.quote(price);
  expect(await account.logged('breach')).toMatchObject([{ reason: 'dailyLoss' }]);
  expect(await account.heldAtBroker()).toHaveLength(1);
});

test('an account left below its floor has a new breach only on a day with trading, or after a recovery', async () => {
  const account = await guardedAccount({ maxDrawdown: '1000' });
  const breachesAfter = async (days) => {
    await account.server.advance(days * DAY_MS);
    return (await account.logged('breach')).length;
  };
  await account.order();
  await account.quote('1.085');
  expect(await breachesAfter(14)).toBe(1);
  expect((await account.trader.ok('GET', `${account.path}/discipline`)).reports).toHaveLength(1);
  await account.openElsewhere();
  expect(await breachesAfter(1)).toBe(2);
  await account.act('cash', { amount: '1500' });
  await account.act('cash', { amount: '-1500', comment: 'fee' });
  expect(await breachesAfter(1)).toBe(3);
});

test('deposits and payouts shift the day, and a payout lowers no peak', async () => {
  const account = await guardedAccount({ ...DAILY, maxDrawdown: '3000', drawdownType: 'trailing' });
  await account.order();
  await account.act('cash', { amount: '1000' });
  await account.act('cash', { amount: '-2000' });
  await account.server.restart();
  expect(await account.view()).toMatchObject({
    dayStart: '9000',
    todayPnl: '0',
    drawdownFloor: '8000',
    lockouts: [],
  });
  expect(await account.heldAtBroker()).toHaveLength(1);
});

test('an equity peak moves the line at once and outlasts a restart', async () => {
  const account = await guardedAccount({
    maxDrawdown: '500',
    drawdownType: 'trailing',
    trailOn: 'equity',
    autoProtectBufferPct: '20',
  });
  await account.order();
  await account.quote('1.107');
  await account.quote('1.104');
  await account.server.restart();
  expect((await account.view()).drawdownFloor).toBe('10200');
  await account.quote('1.103');
  expect(await account.atBroker()).toMatchObject({ balance: '10300', positions: [] });
});

test('tomorrow’s end-of-day floor is judged in the last five minutes', async () => {
  const rules = { maxDrawdown: '1000', drawdownType: 'trailing', trailOn: 'endOfDayBalance' };
  const account = await guardedAccount(rules, { history: [pastTrade('800', 1)] });
  await account.order();
  await account.quote('1.09');
  await account.server.moveTo('2027-01-12T23:54:59Z');
  expect(await account.alerts()).toContain('resetRisk');
  expect(await account.heldAtBroker()).toHaveLength(1);
  await account.server.advance(1000);
  expect(await account.logged('autoClose')).toMatchObject([{ reason: 'resetRisk' }]);
  await account.server.advance(HOUR_MS);
  expect(await account.view()).toMatchObject({ drawdownFloor: '9000', lockouts: [] });
});

test('thirty seconds without the link is told once, and so is its return', async () => {
  const account = await guardedAccount(DAILY);
  await account.act('link', { up: false });
  await account.server.advance(29_999);
  expect(await account.alerts()).toEqual([]);
  await account.server.advance(HOUR_MS);
  expect((await account.view()).protection).toBe('unprotected');
  await account.act('link', { up: true });
  expect(await account.alerts()).toEqual(['protectionRestored', 'unprotected']);
});

test('an investor password is warned once and closes nothing', async () => {
  const account = await guardedAccount(DAILY, { asInvestor: true });
  await account.openElsewhere();
  for (const price of ['1.0969', '1.0968']) await account.quote(price);
  expect(await account.alerts()).toEqual(['limitNear']);
  expect(await account.heldAtBroker()).toHaveLength(1);
});

test('with an investor password, the warning of the reset promises no close, even in the last minutes', async () => {
  const broker = { asInvestor: true, history: [pastTrade('300', 2)] };
  const account = await guardedAccount({ ...DAILY, dayStartBasis: 'balance' }, broker);
  await account.server.moveTo('2027-01-12T23:57:00Z');
  await account.openElsewhere();
  await account.quote('1.096');
  const { notifications } = await account.trader.ok('GET', '/notifications');
  expect(notifications).toMatchObject([{ kind: 'resetRisk', body: expect.not.stringContaining('closes') }]);
});

test('the alert at half the limit says what is left before auto-protect fires', async () => {
  const account = await guardedAccount(DAILY);
  await account.order();
  await account.quote('1.098');
  const { notifications } = await account.trader.ok('GET', '/notifications');
  expect(notifications[0].body).toBe('Equity is $9,800.00, which leaves $100.00 before auto-protect fires.');
});
