import { DAY_MS, HOUR_MS, MINUTE_MS } from '@risk-guardian/core/values';
import * as wire from '@risk-guardian/core/wire';
import { expect, test } from 'vitest';
import { pastTrade } from '../testing/past-trades';
import { START, startTestServer } from '../testing/test-server';

async function coached(history = [], rules = {}) {
  const server = await startTestServer();
  const trader = await server.signUp();
  const account = await trader.connect({ history, rules });
  const call = (endpoint, input) => trader.call(endpoint, { params: account.params, ...input });
  return { server, trader, account, call };
}

const dayOfTrades = (daysAgo, ...profits) =>
  profits.map((profit, index) => pastTrade(START - daysAgo * DAY_MS + (index - 5) * HOUR_MS, profit));

test('sizing up after a loss shows as a cool-off until it ends', async () => {
  const { server, account, call } = await coached();
  expect(await call(wire.getCoach)).toMatchObject({ state: 'calm', coolOff: null, isArmed: true });
  const position = await account.act('open', { symbol: 'EURUSD', side: 'buy', volume: '1' });
  await account.quote('1.0995');
  await account.act('close', position);
  await account.order({ volume: '2' });
  expect(await call(wire.getCoach)).toMatchObject({
    state: 'coolingOff',
    lossesInARow: 1,
    coolOff: { until: START + 30 * MINUTE_MS },
  });
  expect((await call(wire.listReviews)).reviews[0].highlights).toContain(
    'The coach started 1 cooling-off period.',
  );
  await server.advance(HOUR_MS + 1);
  expect(await call(wire.getCoach)).toMatchObject({ state: 'calm', coolOff: null });
});

test('a review’s "max 3 trades" becomes the rule, is logged, and cannot loosen one', async () => {
  const { account, call } = await coached(dayOfTrades(1, 50, 20, 10, -60, -70));
  const suggestion = async () => (await call(wire.listReviews)).reviews[0].suggestion;
  const { rule, ...offered } = await suggestion();
  expect(offered).toMatchObject({ title: 'Max 3 trades a day', isInForce: false });

  await account.lock();
  expect((await call(wire.adoptSuggestion, { body: { rule } })).rules.maxTradesPerDay).toBe(3);
  expect((await account.events())[0]).toMatchObject({ kind: 'ruleChange', reason: 'review' });
  expect(await suggestion()).toMatchObject({ rule, isInForce: true });

  const unlocked = await coached([], { maxTradesPerDay: 2 });
  await expect(unlocked.call(wire.adoptSuggestion, { body: { rule } })).rejects.toMatchObject({
    status: 409,
  });
  expect((await unlocked.account.view()).rules.maxTradesPerDay).toBe(2);
});

test('reviews come a day at a time, newest first, with today’s marked as ongoing', async () => {
  const { call } = await coached([...dayOfTrades(5, 1), ...dayOfTrades(1, 2, 3), ...dayOfTrades(0, 4)]);
  const first = await call(wire.listReviews, { query: { limit: 2 } });
  expect(first.reviews).toMatchObject([
    { date: '2027-01-12', isOngoing: true, net: '4' },
    { date: '2027-01-11', isOngoing: false, net: '5', trades: 2 },
  ]);
  expect(await call(wire.listReviews, { query: { cursor: first.nextCursor } })).toMatchObject({
    reviews: [{ date: '2027-01-07' }],
    nextCursor: null,
  });
});

test('insights wait for enough trades', async () => {
  const history = (days) => Array.from({ length: days }, (_, day) => dayOfTrades(day + 1, 10, -4)).flat();
  expect(await (await coached(history(14))).call(wire.listInsights)).toEqual({
    insights: [],
    tradesRead: 28,
    tradesNeeded: 30,
  });
  expect((await (await coached(history(15))).call(wire.listInsights)).insights).toMatchObject([
    {
      kind: 'byTradeNumber',
      sampleSize: 30,
      groups: [
        { averageNet: '10.00', winPct: 100 },
        { averageNet: '-4.00', winPct: 0 },
      ],
    },
    { kind: 'byHour', sampleSize: 30 },
  ]);
});

test('plans are created, edited and deleted, by their owner alone', async () => {
  const server = await startTestServer();
  const [trader, other] = [await server.signUp(), await server.signUp()];
  const create = async (body) => (await trader.call(wire.createIfThenPlan, { body })).plan;
  const first = await create({ trigger: 'coolOff', action: ' Walk ' });
  const second = await create({ trigger: 'news', action: 'Wait', active: false });
  const params = { planId: first.id };

  await trader.call(wire.editIfThenPlan, { params, body: { active: false } });
  await trader.call(wire.editIfThenPlan, { params, body: {} });
  await expect(other.call(wire.editIfThenPlan, { params, body: { action: 'Mine' } })).rejects.toMatchObject({
    status: 404,
  });
  await expect(other.call(wire.deleteIfThenPlan, { params })).rejects.toMatchObject({ status: 404 });
  expect((await trader.request('POST', '/plans', { trigger: 'news', action: '  ' })).status).toBe(400);
  expect((await trader.call(wire.listIfThenPlans)).plans).toEqual([
    { ...first, action: 'Walk', active: false },
    second,
  ]);

  await trader.call(wire.deleteIfThenPlan, { params });
  expect((await trader.call(wire.listIfThenPlans)).plans).toEqual([second]);
  expect((await other.call(wire.listIfThenPlans)).plans).toEqual([]);
});
