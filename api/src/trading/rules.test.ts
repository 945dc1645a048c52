import { HOUR_MS } from '@risk-guardian/core/values';
import { expect, test, vi } from 'vitest';
import { guardedAccount, pastTrade } from './testing/guarded-account';

const correct = (account, body) => account.trader.ok('PATCH', `${account.path}/baseline`, body);

test('under a lock, an edit that loosens anything is refused whole, until the reset', async () => {
  const account = await guardedAccount({ riskPerTradePct: '1', minRR: '2' });
  await account.lock();
  await account.server.restart();
  const { body } = await account.trader.request('PATCH', `${account.path}/rules`, {
    riskPerTradePct: '0.5',
    minRR: '1',
  });
  expect(body.error).toMatchObject({ code: 'rulesLocked', fields: ['minRR'] });
  expect((await account.view()).rules.riskPerTradePct).toBe('1');
  await account.server.advance(14 * HOUR_MS);
  expect((await account.setRules({ minRR: '1' })).rules).toMatchObject({ minRR: '1', lockedUntil: null });
  expect((await account.logged('ruleChange'))[0]).toMatchObject({
    message: 'Minimum reward-to-risk: 2 → 1.',
    detail: { changes: [{ from: '2', to: '1' }] },
  });
});

test('an edit made offline is judged against the rules it arrives at', async () => {
  const account = await guardedAccount({ dailyLossLimit: '300' });
  const { status } = await account.trader.request('PATCH', `${account.path}/rules?only=tighten`, {
    dailyLossLimit: '400',
  });
  expect(status).toBe(409);
});

// It is 10:00 UTC, which is 11:00 in Prague.
const MORNING = [{ days: [2], start: '09:30', end: '10:30' }];
const FTMO = 'ftmo:2-step:funded:10000';

test('a preset on another clock leaves the sessions at their hours, and logs their zone', async () => {
  const account = await guardedAccount({ sessions: MORNING });
  const { rules } = await account.setRules({ presetId: FTMO });
  expect(rules).toMatchObject({ resetTimezone: 'Europe/Prague', sessions: MORNING, sessionTimezone: 'UTC' });
  expect((await account.logged('ruleChange'))[0].message).toContain(
    'Session time zone: the reset zone → UTC.',
  );
  expect(await account.order({ volume: '0.01', sl: '1.09' })).toMatchObject({ result: 'placed' });
  await account.server.advance(HOUR_MS);
  expect(await account.order({ volume: '0.01' })).toMatchObject({ reason: 'session' });
});

test('under a lock, a preset passes with sessions set only if the clock stays', async () => {
  const account = await guardedAccount({ sessions: MORNING, startBalance: '10000' });
  await account.lock();
  await expect(account.setRules({ presetId: FTMO })).rejects.toMatchObject({ code: 'rulesLocked' });
  for (const edit of [
    { presetId: 'generic:3-daily-6-static:any:10000' },
    {
      presetId: FTMO,
      resetTimezone: 'UTC',
      dailyLossLimit: '3',
      dayStartBasis: 'higher',
      maxDrawdown: '600',
    },
  ]) {
    expect((await account.setRules(edit)).rules).toMatchObject({
      resetTimezone: 'UTC',
      sessionTimezone: null,
    });
  }
});

test('an edit that cannot be stored changes nothing', async () => {
  const account = await guardedAccount({ dailyLossLimit: '300' });
  const write = vi.spyOn(account.server.db, 'write').mockRejectedValue(new Error('disk full'));
  await expect(account.setRules({ dailyLossLimit: '900' })).rejects.toMatchObject({ code: 'unavailable' });
  write.mockRestore();
  expect((await account.view()).dailyFloor).toBe('9700');
});

test('loosening in a lockout is a rule break, and the lockout keeps its end', async () => {
  const account = await guardedAccount({ cooldownMinutes: 45 });
  await account.order();
  await account.quote('1.0999');
  await account.close();
  await account.setRules({ cooldownMinutes: null });
  expect(await account.logged('ruleBreak')).toMatchObject([{ reason: 'loosened' }]);
  expect((await account.order()).until).toBe('2027-01-12T10:45:00.000Z');
});

test('a change of clock rebuilds the day and the end-of-day peak from history', async () => {
  const history = [pastTrade('900', 110), pastTrade('-700', 107), pastTrade('-150', 11)];
  const account = await guardedAccount({ dailyLossLimit: '500' }, { history });
  expect(await account.view()).toMatchObject({ dayStart: '10050', tradesToday: 0 });
  const newYork = { resetTimezone: 'America/New_York', resetTime: '17:00' };
  await account.setRules({
    ...newYork,
    maxDrawdown: '2000',
    drawdownType: 'trailing',
    trailOn: 'endOfDayBalance',
  });
  expect(await account.view()).toMatchObject({
    dayStart: '10200',
    dailyUsed: '150',
    tradesToday: 1,
    drawdownFloor: '8900',
  });
  await account.setRules({ resetTimezone: 'UTC', resetTime: '00:00' });
  expect((await account.view()).drawdownFloor).toBe('8900');
});

test('a reset that was missed is estimated, and under a lock can only be corrected upwards', async () => {
  const account = await guardedAccount({ dailyLossLimit: '900' });
  await account.order();
  await account.quote('1.102');
  await account.act('link', { up: false });
  await account.server.advance(20 * HOUR_MS);
  await account.act('link', { up: true });
  expect(await account.view()).toMatchObject({
    dayStart: '10000',
    warnings: expect.arrayContaining([expect.objectContaining({ code: 'dayStartEstimated' })]),
  });

  await account.lock();
  await expect(correct(account, { dayStart: '9999' })).rejects.toMatchObject({ code: 'rulesLocked' });
  await expect(correct(account, { dayStart: '11100' })).rejects.toMatchObject({ code: 'confirmClose' });
  await correct(account, { dayStart: '10200' });
  await account.server.restart();
  const view = await account.view();
  expect(view.dailyFloor).toBe('9300');
  expect(view.warnings.map(({ code }) => code)).not.toContain('dayStartEstimated');
});

test('a peak corrected downwards, though not under the start balance, stays so after a resync', async () => {
  const account = await guardedAccount(
    { maxDrawdown: '2000', drawdownType: 'trailing' },
    { history: [pastTrade('900', 3), pastTrade('-800', 2)] },
  );
  await expect(correct(account, { peak: '9200' })).rejects.toThrow('under the start balance of $10,000.00');
  await correct(account, { peak: '10500' });
  await account.server.restart();
  expect((await account.view()).drawdownFloor).toBe('8500');
});

test.each([
  ['closedBalance', 'equity'],
  ['endOfDayBalance', 'closedBalance'],
])('a corrected %s peak holds when a locked drawdown moves on to %s', async (trailOn, stricter) => {
  const account = await guardedAccount({ maxDrawdown: '1000', drawdownType: 'trailing', trailOn });
  await correct(account, { peak: '10700' });
  await account.lock();
  await account.setRules({ trailOn: stricter });
  expect((await account.view()).drawdownFloor).toBe('9700');
});

test('a correction made in an outage hides no peak that was reached in it', async () => {
  const account = await guardedAccount({ maxDrawdown: '2000', drawdownType: 'trailing' });
  await account.lock();
  await account.act('link', { up: false });
  for (const price of ['1.109', '1.101']) {
    const { id } = await account.openElsewhere();
    await account.quote(price);
    await account.act('close', { id });
  }
  await account.server.advance(1000);
  await correct(account, { peak: '10000' });
  await expect(correct(account, { dayStart: '10200' })).rejects.toMatchObject({ code: 'unavailable' });
  await account.act('link', { up: true });
  expect(await account.view()).toMatchObject({ balance: '10100', drawdownFloor: '8900' });
});

test('correcting one peak does not cut the history of the end-of-day peak', async () => {
  const history = [pastTrade('600', 100), pastTrade('300', 51), pastTrade('-800', 50)];
  const account = await guardedAccount({ maxDrawdown: '2000', drawdownType: 'trailing' }, { history });
  await correct(account, { peak: '10850' });
  await account.setRules({ trailOn: 'endOfDayBalance' });
  expect((await account.view()).drawdownFloor).toBe('8600');
});

test('a change of clock that is not confirmed leaves the end-of-day peak alone', async () => {
  const history = [pastTrade('900', 110), pastTrade('-900', 107)];
  const account = await guardedAccount(
    { maxDrawdown: '900', drawdownType: 'trailing', trailOn: 'endOfDayBalance' },
    { history },
  );
  await account.order();
  await expect(
    account.setRules({ resetTimezone: 'America/New_York', resetTime: '17:00' }),
  ).rejects.toMatchObject({ code: 'confirmClose' });
  await account.quote('1.0999');
  await account.server.restart();
  expect(await account.view()).toMatchObject({ drawdownFloor: '9100', positions: { length: 1 } });
});

test('a correction downwards in a lockout is a rule break', async () => {
  const account = await guardedAccount({ dailyLossLimit: '500' });
  await account.order();
  await account.quote('1.0952');
  await correct(account, { dayStart: '10001' });
  await correct(account, { dayStart: '9600' });
  expect(await account.logged('ruleBreak')).toMatchObject([
    { message: 'Loosened during a lockout: Today’s start.' },
  ]);
});

test('an edit of another rule does not excuse a trade made in an outage', async () => {
  const account = await guardedAccount({ sessions: [{ days: [1], start: '09:00', end: '10:00' }] });
  await account.act('link', { up: false });
  await account.openElsewhere();
  await account.server.advance(10_000);
  await account.setRules({ minRR: '2' });
  await account.act('link', { up: true });
  expect(await account.logged('ruleBreak')).toMatchObject([{ reason: 'session' }]);
});

test('a long history gives the same figures and journal after a restart', async () => {
  const history = Array.from({ length: 400 }, (_, index) =>
    pastTrade(index < 250 ? '4' : '-3', 400 - index, { commission: '-1' }),
  );
  const account = await guardedAccount({ maxDrawdown: '1000', drawdownType: 'trailing' }, { history });
  const shown = async () => {
    const { drawdownFloor, dayStart, tradesToday } = await account.view();
    const { length } = await account.server.db.read.selectFrom('trades').select('id').execute();
    return {
      drawdownFloor,
      dayStart,
      tradesToday,
      length,
      ...account.server.parts.guards.get(account.id).coachState(),
    };
  };
  const before = await shown();
  expect(before).toMatchObject({
    drawdownFloor: '9750',
    tradesToday: 9,
    length: 400,
    lossesInARow: 150,
    hourlyThreshold: 4,
  });
  await account.server.restart();
  expect(await shown()).toEqual(before);
});
