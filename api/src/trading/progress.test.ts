import { DAY_MS, HOUR_MS } from '@risk-guardian/core/values';
import { describe, expect, test } from 'vitest';
import { START } from '../testing/test-server';
import { guardedAccount, iso, pastTrade } from './testing/guarded-account';

const pastCash = (amount, hoursAgo) => ({ amount, at: iso(START - hoursAgo * HOUR_MS) });

async function trade(account, from, to) {
  await account.quote(from);
  const { id } = await account.openElsewhere();
  await account.quote(to);
  await account.act('close', { id });
}

describe('payouts', () => {
  const trailing = { maxDrawdown: '600', drawdownType: 'trailing' };
  const history = [
    pastTrade('900', 200),
    pastCash('-700', 150),
    pastTrade('300', 100),
    pastTrade('-150', 50),
  ];

  test.each([
    [{ maxDrawdown: '1000' }, '9000'],
    [{ maxDrawdown: '1000', afterPayout: 'floorToStart' }, '10000'],
    [trailing, '10300'],
    [{ ...trailing, afterPayout: 'trailRestarts' }, '9900'],
    [{ ...trailing, afterPayout: 'trailRestarts', trailOn: 'endOfDayBalance' }, '9900'],
  ])(
    'under %j, a payout in history leaves the floor at %s, also after a restart',
    async (rules, drawdownFloor) => {
      const account = await guardedAccount(rules, { history });
      expect(await account.view()).toMatchObject({ drawdownFloor });
      await account.server.restart();
      expect(await account.view()).toMatchObject({ drawdownFloor });
    },
  );

  test('a restarted trail rises with what comes after the payout, and a new sync does not undo it', async () => {
    const rules = { ...trailing, trailOn: 'equity', afterPayout: 'trailRestarts' };
    const account = await guardedAccount(rules);
    await trade(account, '1.1', '1.108');
    await account.act('cash', { amount: '-800' });
    await account.openElsewhere();
    await account.quote('1.109');
    for (const up of [false, true]) await account.act('link', { up });
    await account.server.advance(5000);
    expect(await account.view()).toMatchObject({ isLive: true, drawdownFloor: '9500', lockouts: [] });
  });

  test.each([
    ['Dividend EURUSD', { dailyUsed: '120', closedToday: '-120', drawdownFloor: '9000' }],
    ['Profit removal', { dailyUsed: '0', closedToday: '0', drawdownFloor: '9000' }],
    ['Payout less fee', { dailyUsed: '0', closedToday: '0', drawdownFloor: '10000' }],
  ])('money taken out as "%s" gives %j', async (comment, figures) => {
    const rules = { dailyLossLimit: '500', maxDrawdown: '1000', afterPayout: 'floorToStart' };
    const account = await guardedAccount(rules, { history: [pastTrade('900', 50)] });
    await account.act('cash', { amount: '-120', comment });
    expect(await account.view()).toMatchObject(figures);
  });

  test('a deposit is no profit, to pay out or to pass with', async () => {
    const account = await guardedAccount(
      { phaseTarget: '1000' },
      { history: [pastTrade('300.5', 50), pastCash('400', 40)] },
    );
    await account.act('cash', { amount: '2000' });
    expect(await account.view()).toMatchObject({
      safePayout: '300',
      challenge: { profit: '300.5', isPassed: false },
    });
  });
});

test('credit lifts no trailing floor, and taking it back is no loss', async () => {
  const account = await guardedAccount({
    dailyLossLimit: '500',
    maxDrawdown: '1000',
    drawdownType: 'trailing',
    trailOn: 'equity',
  });
  await account.openElsewhere();
  await account.act('credit', { amount: '2000' });
  await account.quote('1.101');
  await account.server.advance(DAY_MS);
  await account.act('credit', { amount: '-2000' });
  expect(await account.view()).toMatchObject({
    equity: '10100',
    dayStart: '10100',
    drawdownFloor: '9100',
    lockouts: [],
  });
  expect(await account.heldAtBroker()).toEqual(['1 EURUSD']);
});

describe('passing', () => {
  const passes = async (account) => (await account.alerts()).filter((kind) => kind === 'passed').length;

  test('is told once, when the account is flat, and is kept through a restart and a later loss', async () => {
    const account = await guardedAccount(
      { phaseTarget: '1000', minTradingDays: 3 },
      { history: [pastTrade('600', 100), pastTrade('500', 50)] },
    );
    await account.openElsewhere();
    expect((await account.view()).challenge).toMatchObject({
      tradingDays: 3,
      bestDay: '600',
      isPassed: false,
    });
    await account.close();
    await account.server.restart();
    await trade(account, '1.1', '1.098');
    expect((await account.view()).challenge).toMatchObject({ profit: '900', isPassed: true });
    expect(await passes(account)).toBe(1);
    await account.setRules({ phaseTarget: '2000' });
    expect((await account.view()).challenge.isPassed).toBe(false);
  });

  test('days are counted again under another clock, and survive the archive', async () => {
    // These close at 22:00 and 02:00 UTC: two days in UTC, and one from 17:00 in New York.
    const hoursAgo = (time) => (START - Date.parse(time)) / HOUR_MS;
    const history = ['2027-01-04T22:30:00Z', '2027-01-05T02:00:00Z'].map((time) =>
      pastTrade('100', hoursAgo(time)),
    );
    const account = await guardedAccount({ phaseTarget: '1000' }, { history });
    expect((await account.view()).challenge).toMatchObject({ tradingDays: 2, bestDay: '100' });
    await account.setRules({ resetTimezone: 'America/New_York', resetTime: '17:00', confirmClose: true });
    await trade(account, '1.1', '1.1005');
    await account.server.advance(4 * DAY_MS);
    await account.server.restart();
    expect((await account.view()).challenge).toMatchObject({ profit: '250', tradingDays: 2, bestDay: '200' });
  });

  test('the next phase on the same login starts from nothing, and the firm’s reset of the balance is no payout', async () => {
    const history = [200, 150, 100, 50].map((hoursAgo) => pastTrade('300', hoursAgo));
    const account = await guardedAccount({ presetId: 'ftmo:2-step:phase-1:10000' }, { history });
    expect(await passes(account)).toBe(1);
    await account.setRules({ presetId: 'ftmo:2-step:phase-2:10000', afterPayout: 'floorToStart' });
    expect((await account.view()).challenge).toMatchObject({ profit: '0', tradingDays: 0, isPassed: false });
    await account.server.advance(HOUR_MS);
    await account.act('cash', { amount: '-1200' });
    await account.server.advance(HOUR_MS);
    await trade(account, '1.1', '1.101');
    await account.server.restart();
    expect(await account.view()).toMatchObject({
      drawdownFloor: '9000',
      lockouts: [],
      challenge: { profit: '100', tradingDays: 1 },
    });
  });
});

test('the curve gives each day’s last balance, each of today’s deals, the floor and the target', async () => {
  const history = [pastTrade('500', 100), pastTrade('-200', 99), pastCash('-100', 60)];
  const account = await guardedAccount({ maxDrawdown: '1000', phaseTarget: '800' }, { history });
  await account.server.advance(3 * DAY_MS);
  await trade(account, '1.1', '1.1004');
  const curve = (range) => account.trader.ok('GET', `${account.path}/balance-curve?range=${range}`);
  const balances = async (range) => (await curve(range)).points.map(({ balance }) => balance);
  expect(await curve('all')).toMatchObject({ floor: '9000', target: '10800', isEstimated: false });
  expect(await balances('all')).toEqual(['10000', '10300', '10200', '10240', '10240']);
  expect(await balances('today')).toEqual(['10200', '10240', '10240']);
  expect((await curve('month')).points[0]).toEqual({ at: iso(START - 27 * DAY_MS), balance: '10000' });
});

describe('with the link down', () => {
  const gaps = ({ server }) =>
    server.db.read.selectFrom('unwatched').select(['from_at', 'until_at']).execute();

  test('floors stay known over a reset', async () => {
    const account = await guardedAccount({ dailyLossLimit: '500', maxDrawdown: '1000' });
    await trade(account, '1.1', '1.098');
    await account.act('link', { up: false });
    await account.server.advance(DAY_MS);
    expect(await account.view()).toMatchObject({ isLive: false, dailyFloor: '9300', drawdownFloor: '9000' });
    expect(await gaps(account)).toEqual([{ from_at: START, until_at: null }]);
  });

  test.each([
    [
      'lost past its floor is a breach on that day',
      false,
      [{ reason: 'dailyLoss', at: iso(START + DAY_MS) }],
    ],
    ['whose loss an open winner may have covered is none', true, []],
  ])('a day %s', async (_name, holdsGold, breaches) => {
    const account = await guardedAccount({ dailyLossLimit: '500' });
    await account.act('link', { up: false });
    await account.server.advance(DAY_MS);
    if (holdsGold) await account.openElsewhere({ symbol: 'XAUUSD' });
    await trade(account, '1.1', '1.092');
    await account.server.advance(3 * DAY_MS);
    for (const up of [true, false, true]) await account.act('link', { up });
    await account.server.advance(5000);
    expect(await account.logged('breach')).toMatchObject(breaches);
    expect(await gaps(account)).toMatchObject([{ from_at: START, until_at: expect.any(Number) }]);
  });
});

test('the alert of a pass says that a pending order could undo it', async () => {
  const account = await guardedAccount({ phaseTarget: '500' });
  await account.order({ type: 'limit', price: '1.05' });
  await account.order({ tp: '1.105' });
  await account.quote('1.105');
  const { notifications } = await account.trader.ok('GET', '/notifications');
  expect(notifications).toMatchObject([{ kind: 'passed', body: expect.stringContaining('pending order') }]);
});
