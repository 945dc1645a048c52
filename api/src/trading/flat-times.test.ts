import { expect, test } from 'vitest';
import { guardedAccount } from './testing/guarded-account';

const NEWS = {
  flatBeforeNews: true,
  newsBlackoutMinutes: 2,
  dailyLossLimit: '400',
  autoProtectBufferPct: '25',
};

async function beforeNews(rules = {}, times = ['13:30']) {
  const account = await guardedAccount({ ...NEWS, ...rules });
  const events = times.map((time) => ({
    currency: 'EUR',
    title: `Rates ${time}`,
    impact: 'high',
    at: `2027-01-12T${time}:00Z`,
  }));
  await account.server.ok('POST', '/sandbox/news', { events });
  return Object.assign(account, { at: (time) => account.server.moveTo(`2027-01-12T${time}Z`) });
}
const count = async (account, kind) => (await account.alerts()).filter((one) => one === kind).length;

test('a run of events is one window: told once, closed once, and what it does not affect stays', async () => {
  const account = await beforeNews({ armed: false }, ['13:30', '13:34']);
  await account.openElsewhere();
  await account.openElsewhere({ symbol: 'XAUUSD', volume: '0.1' });
  expect((await account.view()).nextClose).toEqual({
    reason: 'news',
    at: '2027-01-12T13:27:00.000Z',
    symbols: ['EURUSD'],
  });
  await account.at('13:20:00');
  await account.server.restart();
  await account.at('13:40:00');
  expect(await count(account, 'flatSoon')).toBe(1);
  expect(await account.logged('autoClose')).toMatchObject([
    { reason: 'news', at: '2027-01-12T13:27:00.000Z', detail: { receipt: { line: null } } },
  ]);
  expect([await account.heldAtBroker(), await account.lockoutCauses()]).toEqual([['0.1 XAUUSD'], []]);
});

test('what is opened in the first minute is closed, and after it left alone until a line is reached', async () => {
  const account = await beforeNews({ closeOutsideTrades: true });
  await account.at('13:27:30');
  await account.openElsewhere();
  expect(await account.heldAtBroker()).toEqual([]);
  await account.at('13:28:00');
  await account.openElsewhere();
  await account.act('pend', { symbol: 'EURUSD', side: 'buy', volume: '1', orderType: 'stop', price: '1.2' });
  await account.at('13:31:00');
  expect(await account.atBroker()).toMatchObject({ positions: [{}], orders: [{}] });
  expect(await count(account, 'notFlat')).toBe(1);
  await account.quote('1.097');
  expect(await account.atBroker()).toMatchObject({ positions: [], orders: [] });
});

test('a close that is refused all through the first minute is given up, and its receipt says so', async () => {
  const account = await beforeNews();
  await account.order();
  await account.act('rejectCloses', { count: 1000 });
  await account.at('13:28:00');
  const { requests } = await account.atBroker();
  await account.act('rejectCloses', { count: 0 });
  await account.at('13:40:00');
  expect(await account.atBroker()).toMatchObject({ positions: [{}], requests });
  expect(await account.logged('autoClose')).toMatchObject([
    { detail: { receipt: { gaveUpAfterMs: 60_000, flatAfterMs: null } } },
  ]);
  expect((await account.view()).warnings.map(({ code }) => code)).not.toContain('stillClosing');
});

test('with auto-protect off holders are told that nothing will be closed, and the app’s orders go before the blackout', async () => {
  const account = await beforeNews({ autoProtect: false });
  await account.order();
  await account.order({ type: 'limit', price: '1.05' });
  await account.at('13:27:00');
  const { notifications } = await account.trader.ok('GET', '/notifications');
  expect(notifications.find(({ kind }) => kind === 'flatSoon').body).toContain('will not close');
  expect(await account.atBroker()).toMatchObject({ positions: [{}], orders: [] });
});

test('a position opened over the weekend is closed at once', async () => {
  const account = await guardedAccount({ flatBeforeBreaks: true, armed: false });
  await account.server.moveTo('2027-01-16T12:00:00Z');
  await account.openElsewhere();
  expect(await account.heldAtBroker()).toEqual([]);
  expect(await account.logged('autoClose')).toMatchObject([{ reason: 'marketBreak' }]);
});

test('today’s and tomorrow’s blackouts are merged, and one that has ended is gone', async () => {
  const account = await beforeNews({ newsBlackoutMinutes: 15 }, ['10:05', '13:30', '13:55']);
  await account.at('10:20:01');
  const { blackouts, nextBlackout } = await account.view();
  const run = { from: '2027-01-12T13:15:00.000Z', until: '2027-01-12T14:10:00.000Z' };
  expect([blackouts, nextBlackout]).toMatchObject([[{ ...run, events: [{}, {}] }], run]);
});

test('a pending order from the app ends with its session', async () => {
  const account = await guardedAccount({ sessions: [{ days: [2], start: '08:00', end: '11:00' }] });
  await account.order({ type: 'limit', price: '1.05' });
  await account.server.moveTo('2027-01-12T11:00:00Z');
  expect(await account.logged('orderCancelled')).toMatchObject([
    { reason: 'session', at: '2027-01-12T11:00:00.000Z' },
  ]);
});

test('in a blackout a missing stop is set on the line, and the risk rule waits for the end', async () => {
  const account = await beforeNews({ protectiveStops: true, riskPerTradePct: '1' });
  await account.at('13:29:00');
  await account.openElsewhere();
  await account.quote('1.0985');
  await account.at('13:32:00');
  expect((await account.atBroker()).positions).toMatchObject([{ sl: '1.097' }]);
  await account.at('13:32:01');
  expect(await account.logged('autoClose')).toMatchObject([{ reason: 'risk' }]);
});

test('a trade made elsewhere in a blackout is said to be closed after it, and is', async () => {
  const account = await beforeNews({ closeOutsideTrades: true });
  await account.at('13:29:00');
  await account.openElsewhere();
  expect((await account.logged('ruleBreak'))[0].message).toContain('will close it after the blackout');
  await account.at('13:32:01');
  expect(await account.heldAtBroker()).toEqual([]);
});
